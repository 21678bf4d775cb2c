// Preloaded into the Firebase CLI. With --inspect-functions it tells the worker which function to run over IPC,
// then sends the request over HTTP. On a reused connection the request can overtake that message and run the
// previous function. A new connection must be accepted first, which gives the message time to be read.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });

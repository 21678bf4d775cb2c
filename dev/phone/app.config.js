const { name, slug, version, scheme } = require('../../app.json').expo;

// The development client is built from the root's app.json. This project only serves its JavaScript.
module.exports = { name, slug, version, scheme, platforms: ['ios', 'android'] };

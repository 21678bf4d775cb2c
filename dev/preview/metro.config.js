const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');
const createMetroConfig = require('../../createMetroConfig');

const resolveFromRoot = (directory) => path.resolve(__dirname, '../..', directory);

/** Files that the browser fetches by URL. Metro's asset server supports no range requests, which PMTiles needs. */
const STATIC_DIRECTORIES = {
  markets: 'build/markets',
  glyphs: 'packages/client/assets/glyphs',
  maplibre: 'node_modules/maplibre-gl/dist',
  lottie: 'node_modules/@lottiefiles/dotlottie-web/dist',
  inter: 'node_modules/@fontsource-variable/inter',
};

const config = createMetroConfig(__dirname);
const enhanceMiddleware = config.server.enhanceMiddleware ?? ((middleware) => middleware);

config.server.enhanceMiddleware = (metroMiddleware, server) => {
  const app = connect();
  for (const [name, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(`/static/${name}`, serveStatic(resolveFromRoot(directory)));
  }
  app.use('/static', (_request, response) => response.writeHead(404).end());
  return app.use(enhanceMiddleware(metroMiddleware, server));
};

module.exports = config;

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.dirname(__dirname)];

config.server.enhanceMiddleware = (metroMiddleware) => {
  const { createPrintMiddleware } = tsx.require('./server/print-middleware.ts', __filename);
  const printMiddleware = createPrintMiddleware();
  return (request, response, next) =>
    printMiddleware(request, response, () => metroMiddleware(request, response, next));
};

module.exports = config;

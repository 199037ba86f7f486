const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../metro.config');

/** Returns the Metro configuration of the web project in `projectRoot`, with the app's transforms. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.cacheVersion = appConfig.cacheVersion;
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts = appConfig.resolver.sourceExts;
  config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
  return config;
};

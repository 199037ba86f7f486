const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's cache key omits the app manifest, which a transform inlines.
config.cacheVersion = require('./package.json').version;
config.resolver.sourceExts.push('sql');
// Inline requires evaluate a module at its first use, which keeps unopened screens out of launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

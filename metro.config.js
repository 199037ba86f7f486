const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** These modules evaluate their imports at once, so that `useEditorPreload` loads those too. */
const EAGER_MODULE_PATTERN =
  /^(components\/(editor\/|ui\/Form)|domain\/(input\/|workout\/workout(SavePlan|Evaluation)))/;

const clientDirectory = path.join(__dirname, 'client');
const blockList = Object.fromEntries(
  readdirSync(clientDirectory, { recursive: true })
    .filter((file) => EAGER_MODULE_PATTERN.test(file.replaceAll('\\', '/')))
    .map((file) => [path.join(clientDirectory, file), true]),
);

const config = getDefaultConfig(__dirname);

// Metro's cache key omits the app manifest, which a transform inlines.
config.cacheVersion = require('./package.json').version;
config.resolver.sourceExts.push('sql');
// Inline requires evaluate a module at its first use, which keeps unopened screens out of launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// With inline requires, a module is evaluated when one of its exports is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

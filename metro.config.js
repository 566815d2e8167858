const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inlineRequires a module runs on first use, so a launch runs only what Learn needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

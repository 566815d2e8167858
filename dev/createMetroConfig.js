const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const productionConfig = require('../metro.config');

/** The Metro config of an entry that has its own project root. It transforms as production does. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
  return config;
};

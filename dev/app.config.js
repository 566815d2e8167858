const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });
const { name, slug, version, orientation, userInterfaceStyle, extra } = exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};

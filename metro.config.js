const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const settings = require('./phone.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise a cached file would carry the last build's server address into this one.
  cacheVersion: JSON.stringify(settings),
});

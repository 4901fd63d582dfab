const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the bundle, so a new one must not meet old output.
  cacheVersion: `server:${process.env.CHALKWEEK_SERVER_URL}`,
});

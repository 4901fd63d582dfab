const preset = require('@react-native/jest-preset');

/** Every test runs as each phone, so that browser-only code cannot slip in. */
const onPlatform = platform => ({
  ...preset,
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src'],
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/src/test/nativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/test/freshDevice.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation)',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 180_000,
  maxWorkers: 2,
};

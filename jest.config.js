const { availableParallelism } = require('node:os');

// Not UTC, so that the tests tell local time from the server's time.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
];

module.exports = {
  // The first test of a file also loads the app, which is slow without Jest's transform cache.
  testTimeout: 120_000,
  // Jest's default leaves one core free, which halves the speed on two cores.
  maxWorkers: Math.max(availableParallelism() - 1, 2),
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};

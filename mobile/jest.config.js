const { availableParallelism } = require('node:os');

// Without this, jest-expo replaces `fetch` with a stub, and tests could not call the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone far from the district's shows any time that is formatted in the device's zone.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@native-html',
  '@jsamr',
  'react-freeze',
  '@tanstack',
  '@formatjs',
  'supercluster',
  'kdbush',
  'stringify-entities',
  'character-entities',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    // Render counts are the same on both platforms.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['renderCounts'],
    resolver: '<rootDir>/tests/support/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/configureTests.js'],
    setupFiles: [
      '<rootDir>/tests/support/limitToHermes.js',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/mockNativeModules.js',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default, one less than the core count, would leave half of a two-core machine idle.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};

const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/'],
  modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist|media)/'],
  transformIgnorePatterns,
  // renderRouter calls jest.useFakeTimers(), but an app that talks to a real server needs real ones.
  // hrtime is left to be faked, because with nothing left Jest fakes everything.
  fakeTimers: {
    doNotFake: [
      'Date',
      'performance',
      'nextTick',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The tests talk to the real server, so these two need their Node builds.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
};

module.exports = {
  globalSetup: '<rootDir>/test/support/jestGlobalSetup.ts',
  globalTeardown: '<rootDir>/test/support/jestGlobalTeardown.ts',
  // With two cores, the default would run every file in one process that keeps growing.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Only the component tree and the device adapters differ between the platforms.
      testMatch: [
        '<rootDir>/test/acceptance/**/*.test.ts?(x)',
        '<rootDir>/services/device/**/*.test.ts?(x)',
      ],
    },
  ],
};

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@gluestack-ui',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@domain/(.*)$': '<rootDir>/backend/src/domain/$1' },
  resolver: '<rootDir>/test/jestResolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

function createComponentProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/lib/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/lib/'],
    },
    createComponentProject('android'),
    createComponentProject('ios'),
  ],
};

const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'victory-',
  'd3-',
  'delaun',
  'robust-predicates',
  'internmap',
  'react-redux',
  '@reduxjs',
  'immer',
  'kysely',
  'react-error-boundary',
  'clipper2-ts',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/map', '<rootDir>/dev', '<rootDir>/scripts'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/createTemporaryDirectory.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/__tests__/*.test.ts'],
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      testMatch: ['**/__tests__/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setupUiLibraries.ts'],
    },
  ],
};

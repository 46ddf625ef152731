// Daylight-saving tests need a zone that observes it.
process.env.TZ = 'America/New_York';

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Test directories for code that imports no React Native module. */
const NODE_TEST_DIRECTORIES = ['unit/core', 'unit/storage', 'unit/scripts', 'server', 'config'].map(
  (directory) => `<rootDir>/test/${directory}/`,
);

const createPlatformProject = (platform) => ({
  displayName: platform,
  clearMocks: true,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpNativeTests.ts'],
  moduleNameMapper: { ...SOURCE_ALIAS, '^immer$': require.resolve('immer') },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      moduleNameMapper: SOURCE_ALIAS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

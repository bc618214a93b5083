const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const testEnvironment = '<rootDir>/test/support/environment.js';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    // Metro passes the same caller, so the tests run the React Compiler's output.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns,
    setupFiles: ['<rootDir>/test/support/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment,
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    // The store imports no React Native, and Vitest runs it against the real server.
    testPathIgnorePatterns: ['<rootDir>/src/store/'],
    setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/nativeMocks.ts'],
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60_000,
};

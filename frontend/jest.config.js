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

/** Files of those packages that are already CommonJS. */
const COMPILED_FILE_PATTERNS = [
  '/lib/commonjs/.+\\.js$',
  '/react-native/Libraries/Renderer/implementations/',
  '/expo/virtual/streams\\.js$',
];

/** Returns Babel options under which a test loads only the packages that its screens use. */
function createBabelOptions(platform) {
  return {
    // Without `engine`, the preset also compiles classes and arrow functions, which is much slower.
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
    configFile: false,
    presets: [['babel-preset-expo', { lazyImports: true, worklets: false, reanimated: false }]],
    plugins: ['react-native-paper/babel'],
  };
}

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    // The store imports no React Native, and Vitest runs it against the real server.
    testPathIgnorePatterns: ['<rootDir>/src/store/'],
    setupFilesAfterEnv: [
      '<rootDir>/src/__tests__/support/nativeMocks.ts',
      '<rootDir>/src/__tests__/support/testingLibrarySetup.ts',
    ],
    transform: { '\\.[jt]sx?$': ['babel-jest', createBabelOptions(platform)] },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...COMPILED_FILE_PATTERNS,
    ],
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60_000,
};

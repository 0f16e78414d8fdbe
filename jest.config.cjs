const expoPreset = require('jest-expo/jest-preset');

const TRANSFORMED_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  '(@)?firebase',
  '@exodus/bytes',
  '@sentry/react-native',
  '@shopify/react-native-skia',
  'standard-navigation',
  'whatwg-url-minimum',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './__tests__/support/SkiaEnvironment.cjs',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  // These run on the emulators, with jest.server.config.cjs.
  testPathIgnorePatterns: ['/__tests__/(functions|rules|dev/backend)/'],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./__tests__/support/setUpTests.js'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 60_000,
};

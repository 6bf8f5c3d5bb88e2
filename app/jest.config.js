const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  '@notifee',
  'uuid',
  'uqr',
  'immer',
  'react-redux',
  '@reduxjs',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  globalSetup: './tests/support/start-server.js',
  globalTeardown: './tests/support/stop-server.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './tests/support/native-mocks.js',
    './tests/support/store-mocks.js',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  // On a cold cache every worker would compile all of React Native for itself.
  maxWorkers: 1,
  transform: {'\\.m?[jt]sx?$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}]},
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
  // Under Node, axios must use its HTTP adapter to reach the real server.
  moduleNameMapper: {'^axios$': require.resolve('axios')},
  testTimeout: 120_000,
};

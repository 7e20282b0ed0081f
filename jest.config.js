const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'expo[^/]*',
  '@expo[^/]*',
  '@gorhom',
  '@formatjs',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide-react-native',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test', 'scripts', 'dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: './test/environment.js',
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: {
    '\\.(m?js|jsx|tsx?)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

const preset = require('jest-expo/jest-preset');

// The automatic end and the default rally name depend on local time.
process.env.TZ = 'Europe/Paris';

const [defaultPattern, ...otherPatterns] = preset.transformIgnorePatterns;
const ES_MODULE_PACKAGES = ['immer', 'react-redux', 'react-error-boundary', 'use-debounce'];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // With a cold cache, the first test of a file also waits for Babel.
  testTimeout: 120_000,
  transformIgnorePatterns: [
    defaultPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};

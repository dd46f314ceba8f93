const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|bench|scripts)/',
  message: 'Production code must not import development code.',
};
const DEVICE_ADAPTERS = {
  regex: '^\\..*/device(/|$)',
  message: 'Only an entry point imports src/device/; use the services object.',
};
const PLATFORM_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native|@react-navigation|@reduxjs)',
  message: 'Core modules must run without React Native, Expo and Redux.',
};
const UI_LAYERS = {
  regex: '^\\..*/(screens|components|hooks)(/|$)',
  message: 'Imports point from screens to redux to core modules.',
};
const REDUX_LAYER = { ...UI_LAYERS, regex: '^\\..*/redux(/|$)' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'coverage/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['*.config.js', 'scripts/**', 'bench/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js'], [DEVELOPMENT_CODE]),
  restrictImports(['App.js', 'src/**'], [DEVELOPMENT_CODE, DEVICE_ADAPTERS]),
  restrictImports(['src/redux/**'], [DEVELOPMENT_CODE, DEVICE_ADAPTERS, UI_LAYERS]),
  restrictImports(
    ['src/{tripmeter,regularity,database,export,places,format,route}/**'],
    [DEVELOPMENT_CODE, DEVICE_ADAPTERS, PLATFORM_PACKAGES, UI_LAYERS, REDUX_LAYER],
  ),
]);

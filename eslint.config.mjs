import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|e2e|scripts)/',
  message: 'Release code must not import development or test code.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(@dr\\.pogodin/|@notifee/|@react-native-async-storage/|@react-native-community/netinfo|' +
    'expo-(crypto|keep-awake|document-picker)|' +
    'react-native-(bootsplash|keychain|localize|nitro-sound|permissions|share))',
  message: 'Only its adapter in src/services may import a native library.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const USER_INTERFACE = {
  regex: '/(screens|components|navigation)/',
  message: 'The store and storage layers must not import the user interface.',
};
const OUTSIDE_DOMAIN = {
  regex: '^(react|@react|@reduxjs|expo|i18next)|^(\\.\\./){2,}(?!domain/)',
  message: 'The domain imports no React, Redux, service or content module.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'build', '.expo', '**/generated'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { ...reactHooks.configs.flat.recommended, files: ['{src,dev}/**/*.{ts,tsx}'] },
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // `require` inside a function defers evaluation of a JSON file until it is needed.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes does not provide it.',
          }),
        ),
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], [DEVELOPMENT_CODE, NATIVE_LIBRARIES, ICON_BARREL]),
  restrictImports(['src/services/**'], [DEVELOPMENT_CODE, USER_INTERFACE]),
  restrictImports(['src/{store,storage}/**'], [DEVELOPMENT_CODE, NATIVE_LIBRARIES, USER_INTERFACE]),
  restrictImports(['src/domain/**'], [DEVELOPMENT_CODE, NATIVE_LIBRARIES, OUTSIDE_DOMAIN]),
);

import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { TEXT_RESTRICTIONS } from './scripts/textRules.js';

const FIREBASE_IMPORTS = [
  'firebase/*',
  'firebase-admin',
  'firebase-admin/*',
  'firebase-functions',
  'firebase-functions/*',
];

const forbidImports = (target, from, message) => ({ target, from, message });

const IMPORT_BOUNDARIES = [
  forbidImports(
    ['./src', './functions', './scripts', './index.js'],
    ['./dev', './tests', './benchmarks'],
    'Production code runs with dev/ deleted.',
  ),
  forbidImports('./functions', './src', 'The deployed functions do not include src/.'),
  { ...forbidImports('./src', './functions', 'The app shares only the domain rules.'), except: ['./domain'] },
  forbidImports(
    './functions/domain',
    ['./functions/services', './functions/handlers'],
    'Imports go handlers → services → domain.',
  ),
  forbidImports('./functions/services', './functions/handlers', 'Imports go handlers → services → domain.'),
  forbidImports(
    ['./src/components', './src/hooks', './src/context'],
    ['./src/screens', './src/navigation'],
    'Imports go screens → components and hooks.',
  ),
  forbidImports(
    ['./src/hooks', './src/context'],
    './src/components',
    'Components use hooks, never the reverse.',
  ),
  forbidImports(
    ['./src/stores', './src/services', './src/utils', './src/printing'],
    ['./src/screens', './src/navigation', './src/components', './src/hooks', './src/context'],
    'Stores, services and utils do not depend on React code.',
  ),
  forbidImports(['./src/services', './src/utils'], './src/stores', 'Imports go stores → services.'),
  forbidImports('./src/utils', './src/services', 'Utils are pure.'),
];

export default defineConfig([
  { ignores: ['dist/', 'screenshots/', 'assets/generated/', '**/.local/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      // The import plugin's resolver does not read package `exports` maps, so it checks project files only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['src/**', 'functions/domain/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: FIREBASE_IMPORTS,
          paths: [{ name: 'react', importNames: ['memo'], message: 'Use withLanguageUpdates.' }],
        },
      ],
    },
  },
  { files: ['src/**', 'functions/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'] } },
  {
    files: ['src/**', 'functions/**'],
    ignores: ['functions/domain/catalogues/**'],
    rules: { 'no-restricted-syntax': ['error', ...TEXT_RESTRICTIONS] },
  },
  {
    files: ['functions/**', 'dev/**', 'scripts/**', 'tests/**', 'benchmarks/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'benchmarks/**'], languageOptions: { globals: globals.jest } },
]);

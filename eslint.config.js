const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');
const typescript = require('typescript-eslint');

const NODE = { regex: '^node:', message: 'The app does not run on Node.' };
const DEVICE = {
  regex: '^(react|expo|@react-|@expo|@shopify|@maplibre|@modules|@xstate/react)',
  message: 'Only src/platform and src/ui may use React, Expo or native modules.',
};

/** What each folder may not import. docs/architecture.md gives the reasons. */
const borders = {
  './cli': ['./tools', './dev', './test', './scripts', './src/app', './src/platform', './src/ui'],
  './dev': ['./tools', './test'],
  './tools': ['./test'],
  './src': ['./cli', './tools', './dev', './test', './plugins', './scripts'],
  './src/!(app)/**': ['./src/app'],
  './src/engine': [
    './src/i18n',
    './src/look',
    './src/runtime',
    './src/platform',
    './src/ui',
    './assets',
  ],
  './src/engine/believe': ['./src/engine/place', './src/engine/measure', './src/engine/advise'],
  './src/engine/place': ['./src/engine/measure', './src/engine/advise'],
  './src/engine/measure': ['./src/engine/advise'],
  './src/i18n': ['./src/runtime', './src/platform', './src/ui'],
  './src/look': ['./src/runtime', './src/platform', './src/ui'],
  './src/runtime': ['./src/platform', './src/ui'],
  './src/platform': ['./src/ui'],
  './src/ui': ['./src/platform'],
};

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.expo', 'public/vendor', 'coverage', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(borders).map(([target, from]) => ({ target, from })) },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@modules}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and each one parses every imported package again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { patterns: [NODE] }] } },
  {
    files: ['src/{engine,i18n,look,runtime}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE, DEVICE] }] },
  },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Date', 'performance', 'setTimeout', 'setInterval', 'fetch', 'crypto', 'console'],
      ],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    ignores: ['test/{browser,screenshots}/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
  prettier,
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_DIRECTORIES = ['./test', './e2e'];
const REACT_DIRECTORIES = ['./app', './components', './hooks', './contexts'];
const PURE_DIRECTORIES = ['./domain', './constants', './locales'];

/** Each zone forbids the files in `target` to import from `from`. See docs/architecture.md. */
const LAYER_ZONES = [
  { target: '.', from: TEST_DIRECTORIES },
  { target: './components', from: './app' },
  { target: ['./hooks', './contexts'], from: ['./app', './components'] },
  { target: './stores', from: REACT_DIRECTORIES },
  { target: ['./integrations', ...PURE_DIRECTORIES], from: [...REACT_DIRECTORIES, './stores'] },
  { target: ['./stores', './integrations', './domain'], from: ['./constants', './locales'] },
  { target: PURE_DIRECTORIES, from: './integrations', except: ['./api/generated'] },
];

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '.expo', 'integrations/api/generated']),
  expoConfig,
  {
    settings: {
      // tsconfig.json leaves the tests out, so its `@/` alias is given to the resolver here.
      'import/resolver': { typescript: { alias: { '@': [__dirname] } } },
    },
    rules: {
      'no-console': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**', '**/*.test.*', '*.config.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Import lodash/<function>, which keeps the bundle small.' },
        { name: '@expo/vector-icons', message: 'Import the Ionicons path, to bundle one font.' },
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

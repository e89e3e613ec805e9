const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = [
  ['./dev', './e2e', './test', './scripts'],
  ['./app', './index.ts', './App.tsx', './registerApp.tsx'],
  ['./features'],
  ['./components', './contexts'],
  ['./services', './theme', './locales'],
  ['./packages'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', '**/*.generated.*', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@copriti/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // tsc reports these, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_IN_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
        { object: 'router', property: 'push', message: 'Use router.navigate: a double tap pushes twice.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['scripts/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'zod',
          message: 'Import zod/v3: Metro bundles and evaluates every locale of the main entry.',
        },
      ],
    },
  },
]);

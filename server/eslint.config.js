import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['dist']),
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.ts'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Pixel loops index typed arrays within bounds that the compiler cannot prove.
    files: ['src/radar/**', 'src/radarFrames/**', 'bench/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['test/**/*.ts'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['src/**', 'migrations/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', '@copriti/core/testing'] }],
    },
  },
]);

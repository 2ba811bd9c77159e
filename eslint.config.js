const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', 'e2e/**', 'playwright.config.ts'];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'test-results', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'id-length': ['error', { exceptions: ['_', 'x', 'y'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from the dev entry instead.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: 'Import "zod/v3", which is much smaller in the bundle.' },
          ],
          patterns: [
            {
              regex: '^(\\./|(\\.\\./)+)(dev|test|e2e|server)(/|$)',
              message: 'Production code must not import from dev, test, e2e or server.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);

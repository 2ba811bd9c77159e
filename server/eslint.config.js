import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TOOLING_DIRECTORIES = ['dev', 'test', 'eval', 'benchmark'];
const FEATURE_DIRECTORIES = [
  'account',
  'auth',
  'billing',
  'conversions',
  'database',
  'http',
  'pages',
  'sharing',
];

function forbidImports(files, directories, packageNames = []) {
  const pattern = {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: `${files} must not import from ${directories.join(', ')}.`,
  };
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern], paths: packageNames }] },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    files: ['**/*.ts'],
    ignores: ['test/**', 'vitest.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  forbidImports('src/**', TOOLING_DIRECTORIES),
  forbidImports(
    'src/generation/**',
    [...TOOLING_DIRECTORIES, ...FEATURE_DIRECTORIES],
    ['express', 'pg'],
  ),
  forbidImports(
    'src/formula/**',
    [...TOOLING_DIRECTORIES, ...FEATURE_DIRECTORIES, 'generation'],
    ['express', 'pg', 'ai'],
  ),
);

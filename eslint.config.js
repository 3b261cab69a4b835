const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

/** Imports point down this list, never up. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['store'],
  ['utils', 'constants'],
];
const APP_SOURCE = [...LAYERS.flat(), 'index.ts', 'registerApp.tsx'];

const importZones = [
  ...LAYERS.flatMap((target, index) =>
    LAYERS.slice(0, index)
      .flat()
      .map((from) => ({ target, from, except: ['./api/generated/api.schemas.ts'] })),
  ),
  { target: APP_SOURCE, from: 'server', except: ['./src/domain'] },
  { target: [...APP_SOURCE, 'server/src'], from: ['dev', 'test', 'server/dev', 'server/test'] },
  { target: 'server/src/domain', from: '.', except: ['./server/src/domain'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'services/api/generated']),
  expoConfig,
  {
    // TypeScript checks these itself, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      // An adapter over a synchronous API is async so that it rejects instead of throwing.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);

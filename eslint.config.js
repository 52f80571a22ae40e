import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const ENTRY_POINTS = ['app/index.ts', 'server/src/main.ts'];
const COMPOSING_FEATURES = ['editor-console', 'group-page', 'my-page', 'organizer-tools', 'review-queue'];

const WORKSPACE_ZONES = [
  { target: './contract', from: ['./app', './server'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: ['./app', './contract', './server'], from: ['./bench', './dev', './test'] },
  { target: ['./app/src/api', './app/src/ports', './app/src/ui'], from: './app/src/features' },
];
const ADAPTER_ZONES = [
  { target: ['./app/src/*.*', './app/src/!(adapters)/**'], from: './app/src/adapters' },
  { target: ['./server/src/*.*', './server/src/!(adapters)/**'], from: './server/src/adapters' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'server/src/database/schema.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { module: 'readonly', process: 'readonly', require: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['app/**', 'dev/{browser,phone}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['./tsconfig.node.json', './tsconfig.app.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: [...WORKSPACE_ZONES, ...ADAPTER_ZONES] }],
    },
  },
  { files: ENTRY_POINTS, rules: { 'import-x/no-restricted-paths': ['error', { zones: WORKSPACE_ZONES }] } },
  {
    ignores: ['contract/src/schema.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'arktype', message: 'Import from @wind-band/contract/schema.' },
      ],
    },
  },
  {
    files: ['app/src/features/**'],
    ignores: COMPOSING_FEATURES.map((name) => `app/src/features/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `/(${COMPOSING_FEATURES.join('|')})/`,
              message: 'A feature must not import a feature that composes others.',
            },
          ],
        },
      ],
    },
  },
);

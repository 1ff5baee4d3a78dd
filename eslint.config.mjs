import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidWorkspaces(...workspaces) {
  return {
    regex: `^(@kinbough/|(\\.\\./)+)(${workspaces.join('|')})/`,
    message: 'Imports run one way: test → dev → frontend and backend → core.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on phones, which have no Node API.',
};
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react|styled-components|zustand)',
  message: 'core is plain TypeScript.',
};

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/'] },
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'frontend/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // The test runners resolve the `@/` alias, which no tsconfig declares for test files.
  { files: TEST_FILES, rules: { 'import/no-unresolved': ['error', { ignore: ['^@/'] }] } },
  restrictImports(
    ['core/**'],
    [forbidWorkspaces('frontend', 'backend', 'dev', 'test'), NODE_IMPORTS, UI_IMPORTS],
  ),
  restrictImports(
    ['frontend/{app,src}/**', 'frontend/index*.ts'],
    [forbidWorkspaces('backend', 'dev', 'test'), NODE_IMPORTS],
  ),
  restrictImports(['backend/**'], [forbidWorkspaces('frontend', 'dev', 'test')]),
  restrictImports(['dev/**'], [forbidWorkspaces('test')]),
  {
    files: ['core/**', 'frontend/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'It is slow in Hermes; reuse one Intl.Collator.' },
      ],
    },
  },
]);

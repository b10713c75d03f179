import javascript from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A feature imports only the features before it, so the feature graph has no cycle. */
const FEATURE_ORDER = [
  'auth',
  'safety',
  'places',
  'search',
  'family',
  'saved-places',
  'map',
  'photos',
  'reviews',
  'trips',
  'suggestions',
  'planner',
  'notifications',
  'chat',
  'community',
  'moderation',
  'account',
  'profile',
];

const featureZones = FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
  target: `app/src/features/${feature}`,
  from: FEATURE_ORDER.slice(index + 1).map((laterFeature) => `app/src/features/${laterFeature}`),
  message: `Feature "${feature}" may import only the features before it in FEATURE_ORDER.`,
}));

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'benchmarks'];

const layerZones = [
  { target: 'packages/domain', from: ['app', 'functions', 'scripts', ...DEVELOPMENT_DIRECTORIES] },
  { target: 'app', from: ['functions', 'scripts', ...DEVELOPMENT_DIRECTORIES] },
  { target: 'functions', from: ['app', 'scripts', ...DEVELOPMENT_DIRECTORIES] },
  { target: 'scripts', from: ['app', ...DEVELOPMENT_DIRECTORIES] },
  {
    target: ['components', 'illustrations', 'theme', 'services', 'i18n', 'format'].map(
      (name) => `app/src/${name}`,
    ),
    from: 'app/src/features',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/lib', '**/generated', '**/.expo', '.cache', 'dev/.data', 'test-results']),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['app/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/src/**', 'packages/domain/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'] },
  },
  {
    files: ['packages/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|firebase|node:)' }] }] },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);

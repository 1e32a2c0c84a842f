import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SHARED_DIRECTORIES = ['utils', 'constants', 'locales'];

// The directories that each directory may import. See docs/architecture.md.
const ALLOWED_IMPORTS = {
  'index.js': ['start.js', 'services'],
  'start.js': ['app', 'screens', 'contexts', 'store', 'live', ...SHARED_DIRECTORIES],
  app: ['screens', 'components', 'hooks', 'contexts', ...SHARED_DIRECTORIES],
  screens: ['components', 'hooks', 'contexts', 'store', ...SHARED_DIRECTORIES],
  components: ['contexts', ...SHARED_DIRECTORIES],
  hooks: ['contexts', 'store', 'live', ...SHARED_DIRECTORIES],
  contexts: SHARED_DIRECTORIES,
  store: SHARED_DIRECTORIES,
  live: SHARED_DIRECTORIES,
  services: SHARED_DIRECTORIES,
  utils: SHARED_DIRECTORIES,
  constants: [],
  locales: [],
  gateway: [],
};

const ALL_TARGETS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench'];

const restrictedZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: ALL_TARGETS.filter((other) => other !== target && !allowed.includes(other)),
}));

export default [
  { ignores: ['**/dist', '**/.expo', '**/ios', '**/android', 'dev/public', 'test-results'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'react/prop-types': 'off',
    },
  },
  {
    ignores: ['test/e2e/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { require: 'readonly', requestAnimationFrame: 'readonly' } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['live/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '*redux*'] }] },
  },
  {
    files: ['gateway/**', 'config/**', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'test/**', 'bench/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { 'no-console': 'off' },
  },
];

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each folder may import only from those after it.
const FLOW = ['app', 'components', 'hooks', 'controllers', 'store', 'core'];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

const zones = [
  ...FLOW.slice(1).map((folder, index) => ({
    target: `./src/${folder}`,
    from: inSrc(FLOW.slice(0, index + 1)),
    message: `Imports flow ${FLOW.join(' → ')}.`,
  })),
  {
    target: inSrc([...FLOW, 'contexts']),
    from: inSrc(['services', 'api']),
    message: 'Only the entry points construct services. Take them from the context or the thunk.',
  },
  {
    target: inSrc(['services', 'api', 'contexts', 'types', 'constants', 'theme']),
    from: inSrc(['app', 'components', 'hooks', 'controllers', 'store']),
    message: 'Services and shared definitions know nothing of the interface or the store.',
  },
  {
    target: ['./src', './index.ts', './index.web.ts'],
    from: ['./server', './dev', './test', './bench'],
  },
  { target: './server/src', from: ['./src', './dev', './test', './bench'] },
];

const PURE_CORE = 'core is pure: take time, ids and platform calls as arguments.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '.cache/', 'public/', '.expo/', 'android/', 'ios/', 'test-results/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,server/src,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|redux)', message: PURE_CORE }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: PURE_CORE },
        { object: 'Date', property: 'now', message: PURE_CORE },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even an empty one.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

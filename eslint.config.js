const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import from those after it, and never from those before.
const LAYERS = [
  ['tests', 'bench'],
  ['dev'],
  ['index.ts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['stores'],
  ['device'],
  ['locales', 'constants', 'assets'],
  ['domain'],
];
const APP = LAYERS.slice(2).flat();
const BELOW_REACT = ['services', 'stores', 'domain', 'backend'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'backend', from: LAYERS.flat().filter((folder) => folder !== 'domain') },
  { target: APP, from: 'backend' },
  { target: 'dev', from: 'index.ts' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // tsc checks these, far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: BELOW_REACT.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo)($|[-/])', message: 'Reach the phone through device/.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    // Playwright reads a fixture's needs from this pattern, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);

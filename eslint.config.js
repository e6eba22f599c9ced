const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'core'];
const SHIPPED = [...LAYERS, 'constants', 'modules', 'widgets', 'functions/src', 'index.ts'];
const READER = ['results', 'choices', 'candidates', 'page', 'slots', 'dates', 'words', 'learned', 'text'].map(
  (stage) => `core/reading/${stage}`,
);
const OUTSIDE_THE_READER = [...SHIPPED, ...readdirSync(`${__dirname}/core`).map((name) => `core/${name}`)].filter(
  (path) => path !== 'core' && path !== 'core/reading',
);
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: 'modules' },
  { target: 'functions/src', from: LAYERS.slice(0, -1) },
  { target: SHIPPED, from: ['dev', 'test'] },
  { target: OUTSIDE_THE_READER, from: 'core/reading', except: ['./read-text.ts'] },
  ...READER.slice(1).map((stage, index) => ({ target: stage, from: READER.slice(0, index + 1) })),
];

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'functions/lib', 'ios', 'android'] },
  expo,
  {
    // The type checker covers these, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*', '@react-*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core/ has no clock: take `now` as an argument.',
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);

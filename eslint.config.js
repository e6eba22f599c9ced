const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// In each of these lists, a folder may import only those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'core'];
const FOLDERS = {
  components:
    'today weekly settings sign-in capture speech inbox photo cloud account review editor timeline search alerts calendars item ui',
  stores: 'account sync shares photo capture schedule calendars cloud alerts plan',
  services: 'sync calendars shares speech photo reader cloud storage',
  core: 'account backup sync shares search photo editor weekly capture language-model reading ics calendars cloud timeline alerts schedule links series model time',
  'core/reading': 'results choices candidates page slots dates words learned text',
  'functions/src': 'account sign-in calendar parse files pdf photo shared',
};

const SHIPPED = [...LAYERS, 'constants', 'modules', 'widgets', 'functions/src', 'index.ts'];
const OUTSIDE_THE_READER = [...SHIPPED, ...readdirSync(`${__dirname}/core`).map((name) => `core/${name}`)].filter(
  (path) => path !== 'core' && path !== 'core/reading',
);
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const oneWay = (folders) => folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));

const zones = [
  ...oneWay(LAYERS),
  ...Object.entries(FOLDERS).flatMap(([parent, names]) => oneWay(names.split(' ').map((name) => `${parent}/${name}`))),
  { target: LAYERS, from: 'modules' },
  { target: 'functions/src', from: LAYERS.slice(0, -1) },
  { target: SHIPPED, from: ['dev', 'test'] },
  {
    target: OUTSIDE_THE_READER,
    from: 'core/reading',
    except: ['./read-text.ts', './learned/clues.ts', './learned/packing.ts'],
  },
  { target: 'stores', from: 'services/navigation.ts', message: 'A store holds state, and a screen or hook navigates.' },
];

const EVERYWHERE = [
  {
    selector: [
      'CatchClause[param=null]',
      "CallExpression[callee.property.name='catch'][arguments.length=1] > :function[params.length=0]",
      "CallExpression[callee.property.name='then'] > :function:nth-child(2)[params.length=0]",
    ].join(),
    message: 'Handle the error, throw it on, or log it with logError or logged.',
  },
  {
    selector:
      "CallExpression[callee.name=/^(logError|logged)$/][arguments.0.type!='Literal'][arguments.0.name!='doing']",
    message: 'The log takes only fixed words, so that it never holds the user’s.',
  },
];
const TOP_VARIABLE = ':matches(Program, ExportNamedDeclaration) > VariableDeclaration';
const IN_STORES = [
  { selector: 'Program > ExpressionStatement', message: 'Nothing runs at import: list a start in stores/launch.ts.' },
  {
    selector: [
      `${TOP_VARIABLE}[kind!='const']`,
      `${TOP_VARIABLE} > * > NewExpression[callee.name=/^(Map|Set)$/][arguments.length=0]`,
      `${TOP_VARIABLE} > * > :matches([elements.length=0], [properties.length=0])`,
    ].join(),
    message: 'Keep state in a store, where a stop can forget it.',
  },
];
const IN_CORE = [
  {
    selector:
      "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
    message: 'core/ has no clock: take `now` as an argument.',
  },
];
const refusing = (...patterns) => ({ 'no-restricted-syntax': ['error', ...EVERYWHERE, ...patterns] });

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
      ...refusing(),
    },
  },
  {
    files: ['stores/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['@react-navigation/*'] }], ...refusing(...IN_STORES) },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*', '@react-*'] }],
      ...refusing(...IN_CORE),
    },
  },
  { files: ['**/wording.ts'], rules: refusing({ selector: 'Program', message: 'Name the file for what it words.' }) },
  {
    files: [...LAYERS, 'modules', 'widgets'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it: sort a copy.' }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
};

// In Jest's sandbox, each use of a global is a slow look-up.
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
];

const untranspiled =
  '(jest-)?react-native|@react-native|@?expo|@react-navigation|standard-navigation|@?firebase|@exodus';

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  moduleNameMapper,
  sandboxInjectedGlobals,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled})`,
    '/node_modules/@react-native/babel-preset/',
    '/plugin/',
  ],
  setupFiles: ['<rootDir>/test/phone/support/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@exodus)'],
      testMatch: ['<rootDir>/{core,dev,functions/src}/**/*.test.ts'],
      moduleNameMapper,
      sandboxInjectedGlobals,
    },
    phone('ios', ['<rootDir>/{services,stores,hooks,components,constants,test/phone}/**/*.test.ts?(x)']),
    phone('android', ['<rootDir>/test/phone/**/*.test.ts?(x)']),
  ],
};

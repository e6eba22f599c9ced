const [{ moduleNameMapper }] = require('../../jest.config').projects;

// The files share one set of emulators, so each test uses addresses and uids of its own and clears nothing.
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/server/**/*.test.ts'],
  moduleNameMapper,
  maxWorkers: 1,
  testTimeout: 120_000,
};

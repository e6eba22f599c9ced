const [{ moduleNameMapper }] = require('../../jest.config').projects;

module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/release/**/*.test.ts'],
  moduleNameMapper,
  testTimeout: 900_000,
};

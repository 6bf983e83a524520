const { projects, testTimeout } = require('../../jest.config');

const { moduleNameMapper, transform, transformIgnorePatterns } = projects.find(
  ({ displayName }) => displayName === 'unit',
);

module.exports = {
  displayName: 'browser',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
  testTimeout,
  // Each worker runs its own Chromium.
  maxWorkers: 2,
  moduleNameMapper,
  transform,
  transformIgnorePatterns,
};

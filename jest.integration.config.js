const nodeProject = require('./jest.node');

module.exports = {
  ...nodeProject,
  testMatch: ['**/*.integration.test.ts'],
  setupFiles: [...nodeProject.setupFiles, '<rootDir>/dev/test/targetEmulators.ts'],
  testTimeout: 120_000,
  maxWorkers: 2,
};

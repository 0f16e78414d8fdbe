// Keeps the test backend off the ports of `npm run dev`.
process.env.KENLET_PORT_OFFSET ??= '100';

/** Runs the server's code as native ES modules, against one backend that the set-up starts. */
module.exports = {
  testEnvironment: 'node',
  transform: {},
  roots: ['<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/{functions,rules,dev/backend}/**/*.test.js'],
  globalSetup: '<rootDir>/__tests__/functions/support/startTestBackend.js',
  globalTeardown: '<rootDir>/__tests__/functions/support/stopTestBackend.js',
  maxWorkers: 2,
  testTimeout: 120_000,
  verbose: true,
  // The functions log every failure that a test provokes.
  silent: true,
};

const { testTimeout, ...appConfig } = require('./jest.config');

/** Runs the test of the production entry once per platform, with that platform's source files. */
module.exports = {
  testTimeout,
  projects: ['ios', 'android'].map((platform) => ({
    ...appConfig,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
  })),
};

const { projects } = require('../../jest.config');

/** Checks that run the Expo CLI, which takes too long for `npm test`. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.check.js'],
  testTimeout: 30 * 60_000,
  maxWorkers: 1,
};

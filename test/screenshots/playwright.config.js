const config = require('../../playwright.config');

module.exports = {
  ...config,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 900_000,
  webServer: { ...config.webServer, cwd: '../..' },
};

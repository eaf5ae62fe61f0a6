const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.PORT ?? 8089);
const browsers = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Sofia',
    // Each test would download the whole app. The tests of that turn it on for themselves.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: browsers
        .map((name) => name && which.sync(name, { nothrow: true }))
        .find(Boolean),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: { command: 'npm run -s serve', env: { PORT: String(port) }, port },
});

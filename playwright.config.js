const { defineConfig } = require('@playwright/test');
const { defineMetroProcess } = require('./dev/scripts/metroProcess');
const { buildLaunchOptions } = require('./e2e/support/browser');
const { API_PORT, API_URL, METRO_PORT, METRO_URL } = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Dublin',
    screenshot: 'only-on-failure',
    launchOptions: buildLaunchOptions(),
  },
  webServer: [
    {
      command: 'node e2e/support/startServer.js',
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      ...defineMetroProcess(METRO_PORT),
      // Waiting for the bundle keeps the first build out of the first test's timeout.
      url: `${METRO_URL}/dev/index.bundle?platform=web&dev=false&minify=false`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});

const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./browser/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, viewport: { width: 390, height: 844 }, locale: 'en-GB', actionTimeout: 20_000 },
});

const playwright = require('@playwright/test');

const { drive } = require('../../browser/driver');

/** Gives each test a fresh install, and fails it on any uncaught error in the page. */
const test = playwright.test.extend({
  app: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.goto(process.env.APP_URL);
    await run(drive(page));
    playwright.expect(errors).toEqual([]);
  },
});

module.exports = { test, expect: playwright.expect };

// Takes the README's pictures from the browser build.
const { chromium } = require('@playwright/test');

const { launchOptions } = require('../browser/chromium');
const { drive } = require('../browser/driver');
const { household, toBackup } = require('../browser/household');
const { serve } = require('../browser/serve');
const { tour } = require('../browser/tour');

/** The Dashboard is taken after the tour has revalued the flat, so that the sheet starts from its figure. */
const SCREENS = ['dashboard-share', 'mix', 'snapshot', 'detail', 'charts', 'reminders'];

(async () => {
  const server = await serve();
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['notifications'],
  });
  await page.goto(server.url);
  const pictures = [];
  await tour(drive(page), toBackup(household({ accounts: 10, snapshots: 24 })), async (name) => {
    if (!SCREENS.includes(name)) return;
    await page.getByTestId('snackbar').waitFor({ state: 'hidden' });
    pictures.push((await page.screenshot()).toString('base64'));
  });
  const images = pictures.map(
    (data) => `<img src="data:image/png;base64,${data}" style="border-radius:24px">`,
  );
  await page.setContent(
    `<body style="display:flex;gap:16px;padding:16px;margin:0;width:max-content;background:#D5D5D1">${images.join('')}`,
  );
  await page.screenshot({ path: 'docs/screens.png', fullPage: true });
  await browser.close();
  server.close();
})();

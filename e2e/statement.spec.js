const { test, expect } = require('./support/test');
const { household, toBackup } = require('../browser/household');

test('a long statement prints offline from a frame of its own, which then goes', async ({
  app,
  page,
  context,
}) => {
  const data = household({ accounts: 90, snapshots: 1 });
  data.snapshots[0].lines[0].name = '<img src=x onerror=alert(1)>';
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.documentElement.outerHTML);
  });
  await app.restore(toBackup(data));
  await context.setOffline(true);
  for (const testID of ['tab-history', 'history-row', 'snapshot-statement']) await app.tap(testID);
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  await page.frames()[1].evaluate(() => window.dispatchEvent(new Event('afterprint')));
  await expect(page.locator('iframe')).toHaveCount(0);

  await page.setContent(`<!doctype html>${html}`);
  await expect(page.locator('td').first()).toHaveText('<img src=x onerror=alert(1)>');
  const pdf = await page.pdf({ format: 'A4' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThan(2);
});

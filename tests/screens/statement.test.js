import { all, launch, tap, taps, textOf } from '../support/app';
import { account, HOUSEHOLD, snapshot } from '../support/data';
import { device } from '../support/native/device';

async function openDetail() {
  const accounts = [...HOUSEHOLD, account('<b>Tin</b> & co', 'cash', 20.5)];
  await launch({
    snapshots: [snapshot('2026-12-01', accounts, { note: '<img src=x>' })],
    settings: { amountsHidden: true },
  });
  await taps('tab-history', 'history-row');
}

test('the statement is free, holds the real amounts by kind, and keeps names and notes as text', async () => {
  await openDetail();
  await tap('snapshot-statement');
  const text = device.printed[0].replace(/[^]*<h1>/, '').replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toMatch(
    /^Statement of net worth on 1 Dec 2026 All amounts are in EUR. The figures are self-reported/,
  );
  expect(text).toContain(
    'Note: &lt;img src=x&gt; Assets EUR Cash 5,020.50 Cash 5,000.00 &lt;b&gt;Tin&lt;/b&gt; &amp; co 20.50 Vehicles 12,000.00 Car 12,000.00 ' +
      'Liabilities EUR Credit cards 1,500.00 Visa 1,500.00 Total assets 17,020.50 Total liabilities 1,500.00 Net worth (EUR) 15,520.50',
  );
});

test('cancelling the print dialog says nothing, and a failure says so', async () => {
  await openDetail();
  device.printError = 'ERR_PRINT_INCOMPLETE';
  await tap('snapshot-statement');
  expect(all('snackbar')).toEqual([]);
  device.printError = 'ERR_PRINTING_JOB_FAILED';
  await tap('snapshot-statement');
  expect(textOf('snackbar')).toBe('Could not print, try again');
});

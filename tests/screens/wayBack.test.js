import {
  all,
  backUp,
  fill,
  launch,
  pageText,
  relaunch,
  rowOf,
  saveSnapshot,
  setBalance,
  tap,
  taps,
  textOf,
  textsOf,
  wait,
} from '../support/app';
import { FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';
import { device } from '../support/native/device';
import { sqlite } from '../support/native/sqlite';

const DATA = {
  plan: 'lifetime',
  accounts: HOUSEHOLD,
  snapshots: [...FIVE_MONTHS.slice(0, -1), snapshot('2026-12-01', HOUSEHOLD)],
};

test('a deleted account, a deleted snapshot and a replaced one each come back with Undo', async () => {
  await launch(DATA);
  await taps(rowOf('Car'), 'account-delete');
  expect(pageText()).not.toMatch('cannot be undone');
  await taps('confirm-yes', 'undo');
  expect(textOf('net-worth')).toMatch('15,500.00');

  await taps('tab-history', 'history-row', 'snapshot-delete', 'confirm-yes');
  expect(all('history-row')).toHaveLength(4);
  await tap('undo');
  expect([all('history-row').length, textOf('snackbar')]).toEqual([
    5,
    'The snapshot of 1 Dec 2026 is back as it was',
  ]);

  await taps('history-row', 'snapshot-correct');
  await fill('Cash', '5100');
  await taps('snapshot-save', 'confirm-yes', 'undo');
  await relaunch();
  expect(textOf('net-worth')).toMatch('15,500.00');
  await tap('tab-history');
  expect(textsOf('history-row')[0]).toMatch('15,500.00');
});

test('an older backup says what it lacks, and Settings goes back after a restart', async () => {
  await launch(DATA);
  device.chooses = await backUp();
  expect(all('go-back')).toEqual([]);
  await saveSnapshot();
  await taps('tab-settings', 'restore-backup');
  expect(pageText()).toMatch('It is older than your data, and lacks 1 newer snapshot.');
  await tap('confirm-yes');

  await relaunch();
  await setBalance('Cash', '1');
  await tap('tab-settings');
  expect(textOf('go-back')).toBe('Go back to before the restore of 6 January Possible until 5 Feb 2027');
  await tap('go-back');
  expect(pageText()).toMatch(
    'You then had 3 accounts and 6 snapshots, with a net worth of 15,500.00 EUR. You lose what has been added or changed since: 1 account.',
  );
  await taps('confirm-yes', 'tab-history');
  expect(all('history-row')).toHaveLength(6);
});

const spoilSeptember = () =>
  sqlite.query("UPDATE snapshot_lines SET balance = 1 WHERE snapshot_id = '2026-09-01'");

test('damage is noticed soon after launch, and the user backs up and carries on', async () => {
  await launch(DATA);
  spoilSeptember();
  await relaunch();
  await wait(1000);
  expect(pageText()).toMatch(
    /3 accounts and 4 snapshots can be read.*The snapshot of 1 Sept 2026 cannot be read/,
  );
  await taps('make-backup', 'Save as…', 'carry-on', 'tab-history');
  expect([JSON.parse(device.saved[0].text).snapshots.length, all('history-row').length]).toEqual([4, 4]);
  await relaunch();
  await wait(1000);
  expect(textOf('net-worth')).toMatch('15,500.00');
});

test('a backup that the restore would refuse is neither saved nor recorded', async () => {
  await launch(DATA);
  sqlite.query("UPDATE snapshots SET created_at = '2026-09-01U09' WHERE id = '2026-09-01'");
  await taps('tab-settings', 'make-backup', 'Save as…');
  expect([device.saved, all('snackbar')]).toEqual([[], []]);
  expect(pageText()).toMatch('Check the date and note of the snapshot of 1 Sept 2026.');
  await taps('carry-on', 'tab-settings');
  expect(textOf('make-backup')).toMatch('No backup yet');
});

test('damage is no way past the lock', async () => {
  await launch({ ...DATA, settings: { lockEnabled: true } });
  sqlite.query('DROP TABLE accounts');
  device.unlockError = 'user_cancel';
  await relaunch();
  expect([all('unlock-app').length, all('make-backup').length]).toEqual([1, 0]);
  device.unlockError = null;
  await tap('unlock-app');
  expect(all('make-backup')).toHaveLength(1);
});

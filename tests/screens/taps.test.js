// There is no hit-testing here, so these tests see that the shield is up. The browser tests tap through it.
import { act } from '@testing-library/react-native';

import {
  all,
  fill,
  isShielded,
  launch,
  one,
  rowOf,
  shows,
  tap,
  taps,
  textOf,
  valuesOf,
  wait,
} from '../support/app';
import { account, FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';
import { device } from '../support/native/device';
import { notifications } from '../support/native/notifications';
import { sqlite } from '../support/native/sqlite';

async function tapReminder() {
  act(() => notifications.tap(1, 'rule'));
  await wait(1000);
}

test.each([
  ['a confirmation', ['save-snapshot', 'snapshot-save']],
  ['a second question in a row', ['tab-settings', 'erase-all', 'confirm-yes']],
  ['what a confirmation covered', ['tab-settings', 'erase-all', 'confirm-no']],
  ['the screen revealed by a save', ['account-row', 'account-save']],
  ['a list that closed a gap', ['archived-accounts', 'Bring back Old']],
])('%s takes no tap for a moment', async (_, targets) => {
  const accounts = [...HOUSEHOLD, account('Old', 'cash', 1, { archived: true })];
  await launch({ accounts, snapshots: [snapshot('2027-01-06', HOUSEHOLD)] });
  expect(isShielded()).toBe(false);
  await taps(...targets);
  expect(isShielded()).toBe(true);
  await wait(400);
  expect(isShielded()).toBe(false);
});

test('a reminder waits for a restore, and then lists the restored accounts', async () => {
  await launch({ accounts: HOUSEHOLD });
  await taps(
    'tab-settings',
    'make-backup',
    'Share',
    'tab-dashboard',
    'account-row',
    'account-delete',
    'confirm-yes',
  );
  device.chooses = device.shared[0].text;
  await taps('tab-settings', 'restore-backup');
  await tapReminder();
  expect([all('confirm-yes').length, all('snapshot-save')]).toEqual([1, []]);
  await tap('confirm-yes');
  await wait(500);
  expect(valuesOf('snapshot-balance')).toEqual(['5,000.00', '12,000.00', '1,500.00']);
});

test('a reminder waits for a delete, which closes its own screen', async () => {
  await launch({ accounts: HOUSEHOLD, snapshots: FIVE_MONTHS.slice(-2) });
  await taps('tab-history', 'history-row', 'snapshot-delete');
  await tapReminder();
  expect(all('snapshot-save')).toEqual([]);
  await tap('confirm-yes');
  await wait(500);
  expect(shows('New snapshot')).toBe(true);
  await tap('sheet-close');
  expect(all('history-row')).toHaveLength(1);
});

test('Archive and Bring back save what was typed, or point at what cannot be saved', async () => {
  await launch({ accounts: HOUSEHOLD });
  await tap(rowOf('Car'));
  await fill('account-balance', '9x');
  await tap('account-archive');
  expect([all('confirm-yes'), textOf('account-balance-error')]).toEqual([
    [],
    expect.stringMatching(/not a number/),
  ]);
  await fill('account-balance', '9000');
  await fill('account-note', 'Sold');
  await taps('account-archive', 'confirm-yes', 'archived-accounts', 'archived-row');
  await fill('account-name', 'Van');
  await tap('account-archive');
  expect(sqlite.query(`SELECT name, balance, note, archived FROM accounts WHERE id = 'Car'`)).toEqual([
    ['Van', 900_000, 'Sold', 0],
  ]);
});

test('Liability and then Asset leaves a house a house', async () => {
  await launch({ accounts: [account('House', 'real_estate', 1)] });
  await taps('account-row', 'account-kind', 'side-liability', 'kind-loan', 'side-asset');
  expect(one('kind-real_estate')).toBeChecked();
  await tap('side-liability');
  expect(one('kind-loan')).toBeChecked();
});

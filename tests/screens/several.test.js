import { fireEvent } from '@testing-library/react-native';

import {
  all,
  enter,
  field,
  fill,
  focused,
  keys,
  launch,
  one,
  pageText,
  relaunch,
  shows,
  tap,
  taps,
  textOf,
  textsOf,
  wait,
} from '../support/app';
import { HOUSEHOLD, snapshot } from '../support/data';
import { sqlite } from '../support/native/sqlite';

test('a row with an amount becomes an account, once, under the name and kind that it shows', async () => {
  await launch();
  await tap('add-several');
  expect([shows(/The free plan holds 5 accounts\./), all('account-already-had')]).toEqual([true, []]);
  await enter('several-checking');
  await keys('2500 →→→ 48000 + 500');
  await fill('new-account-name-pension', ' Work  pension ');
  await tap('another-credit_card');
  expect(focused()).toBe('Balance of Credit card 2');
  await keys('400');
  expect(textOf('new-accounts-total')).toBe('Net worth · 3 accounts 50,600.00 EUR');
  fireEvent.press(one('several-save'));
  fireEvent.press(one('several-save'));
  await wait();
  expect(pageText()).toMatch('Save snapshot Next, save your first snapshot');
  await relaunch();
  expect(textsOf('account-row')).toEqual([
    'Checking 2,500.00',
    'Work pension 48,500.00',
    'Credit card 2 400.00',
  ]);
  expect([textOf('subtotal-investment'), textOf('total-liabilities')]).toEqual(['48,500.00', '400.00']);
});

test('saving past the free limit opens the Paywall, creates nothing and keeps what was typed', async () => {
  await launch({ accounts: HOUSEHOLD, snapshots: [snapshot('2026-12-01', HOUSEHOLD)] });
  await taps('tab-settings', 'tab-add', 'Add several');
  expect(pageText()).toMatch(/holds 5 accounts, and you have 3.*You already have an account of this name/);
  for (const row of ['savings', 'pension', 'home']) await fill(`several-${row}`, '100');
  expect(textOf('new-accounts-total')).toMatch('6 accounts · 5 are free');
  await taps('several-save', 'paywall-close');
  expect([sqlite.query('SELECT count(*) FROM accounts'), field('several-savings').props.value]).toEqual([
    [[3]],
    '100.00',
  ]);
  await fill('several-home', '');
  await taps('account-already-had', 'several-save');
  expect([all('account-row').length, textOf('newly-listed')]).toEqual([5, 'Includes +200.00 newly listed']);
});

test('nothing is saved with no amount, a bad amount, no name or a failing disk, and leaving asks first', async () => {
  await launch();
  await taps('add-several', 'several-save');
  expect(shows('Enter at least one amount')).toBe(true);
  await fill('several-savings', '100');
  await fill('several-car', '-5');
  await tap('several-save');
  expect(textOf('new-account-error')).toMatch('cannot be negative');
  await fill('several-car', '5');
  await fill('new-account-name-car', ' ');
  await tap('several-save');
  expect(textOf('new-account-error')).toBe('Enter a name');
  await fill('new-account-name-car', 'Van');
  sqlite.failOnce(/documents/);
  await tap('several-save');
  expect([shows('Could not save, try again'), sqlite.query('SELECT * FROM accounts')]).toEqual([true, []]);
  await taps('back', 'Keep editing', 'several-save');
  expect(textOf('net-worth')).toBe('105.00 EUR');
});

import { StyleSheet } from 'react-native';

import { LIGHT } from '@/constants/theme';

import {
  all,
  fill,
  launch,
  one,
  pageText,
  shows,
  tap,
  taps,
  textOf,
  textsOf,
  valuesOf,
} from '../support/app';
import { account, FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';

const historyOf = (worths) =>
  Object.entries(worths).map(([date, worth]) =>
    snapshot(date, [account('A', worth < 0 ? 'loan' : 'cash', Math.abs(worth))]),
  );

test('each year opens with its result, from where the year before ended, and leads to Compare', async () => {
  const snapshots = historyOf({
    '2023-05-01': -5000,
    '2024-03-31': -1000,
    '2024-11-16': -500,
    '2025-06-30': 0,
    '2025-11-17': 800,
    '2026-12-31': 1000,
  });
  await launch({ plan: 'lifetime', snapshots });
  await tap('tab-history');
  expect(textsOf('history-year')).toEqual([
    '2026 +200.00 +25% since 17 Nov 2025',
    '2025 +1,300.00 +260% since 16 Nov 2024',
    '2024 +4,500.00 +90% since 1 May 2023',
  ]);
  expect([shows('2023'), all('trend').length, all('history-missed')]).toEqual([true, 3, []]);
  expect(textsOf('history-row').filter((row) => row.includes('Highest so far'))).toEqual([
    expect.stringMatching(/^31 Dec 2026/),
  ]);
  await tap(all('history-year')[2]);
  expect([textOf('compare-a'), textOf('compare-b')]).toEqual([
    'Snapshot A 1 May 2023',
    'Snapshot B 16 Nov 2024',
  ]);
});

test('with snapshots on the 1st, a year runs to the next 1 January', async () => {
  const snapshots = historyOf({ '2025-01-01': 100, '2025-12-01': 120, '2026-01-01': 150, '2026-02-01': 165 });
  await launch({ plan: 'lifetime', snapshots });
  await tap('tab-history');
  expect(textsOf('history-year')).toEqual([
    '2026 +15.00 +10% since 1 Jan 2026',
    '2025 +50.00 +50% since 1 Jan 2025',
  ]);
});

test('a newest snapshot that only equals the best is not the highest', async () => {
  await launch({ snapshots: historyOf({ '2026-10-31': 9, '2026-11-30': 1, '2026-12-31': 9 }) });
  await tap('tab-history');
  expect(shows('Highest so far')).toBe(false);
});

test('the free tier shows the third row’s change, and nothing else of what is locked', async () => {
  await launch({ snapshots: FIVE_MONTHS });
  await tap('tab-history');
  expect(textsOf('history-row')[2]).toBe('1 Oct 2026 3,333.00 EUR +1,111.00 (+50%)');
  expect([all('history-year').length, shows('2026')]).toEqual([0, true]);
});

test('the free tier shows the result of a year that it can see whole, without its line', async () => {
  await launch({
    snapshots: historyOf({ '2025-06-30': 1, '2025-12-31': 100, '2026-06-30': 120, '2026-12-31': 150 }),
  });
  await tap('tab-history');
  expect([textOf('history-year'), all('trend')]).toEqual(['2026 +50.00 +50% since 31 Dec 2025', []]);
  await tap('history-year');
  expect(one('paywall')).toBeVisible();
});

describe('a monthly history', () => {
  const dates = [
    '2025-12-31',
    '2026-01-31',
    '2026-03-01',
    '2026-03-31',
    '2026-08-31',
    '2026-10-31',
    '2026-11-30',
    '2026-12-31',
  ];

  beforeEach(async () => {
    await launch({
      plan: 'lifetime',
      accounts: HOUSEHOLD,
      snapshots: dates.map((date) => snapshot(date, HOUSEHOLD)),
    });
    await tap('tab-history');
  });

  test('offers a missed month on its last day, and marks the row once it is saved', async () => {
    expect(textsOf('history-missed')).toEqual([
      'No snapshot for September Add',
      'No snapshots for Apr 2026 to Jul 2026 Add',
    ]);
    await taps('history-missed', 'sheet-close', 'history-missed', 'snapshot-save');
    const isMarked = (row) => StyleSheet.flatten(row.props.style).borderColor.toUpperCase() === LIGHT.accent;
    expect(textsOf('history-row')[all('history-row').findIndex(isMarked)]).toMatch(/^30 Sept? 2026/);
    expect(all('history-missed')).toHaveLength(1);
  });

  test('never moves an unfinished snapshot to that month', async () => {
    await taps('tab-dashboard', 'save-snapshot');
    await fill('Cash', '1');
    await taps('sheet-close', 'Finish later', 'tab-history', 'history-missed');
    expect(shows('Discard your unfinished snapshot?')).toBe(true);
    await tap('confirm-yes');
    expect(valuesOf('snapshot-balance')[0]).toBe('5,000.00');
  });
});

test('what moved comes first, and sets apart accounts that were added, closed or left out', async () => {
  const [cash, visa, mortgage, pension, loan, car] = [
    account('Cash', 'cash', 1000),
    account('Visa', 'credit_card', 300),
    account('Mortgage', 'mortgage', 90_000),
    account('Pension', 'investment', 50_000),
    account('Loan', 'loan', 4000),
    account('Car', 'vehicle', 7000, { archived: true, balanceAsOf: '2026-11-30' }),
  ];
  const later = [
    { ...cash, balance: 120_000n },
    { ...visa, balance: 35_000n },
    { ...mortgage, balance: 8_950_000n },
    pension,
  ];
  await launch({
    accounts: [...later, loan, car],
    snapshots: [snapshot('2026-11-30', [cash, visa, mortgage, loan, car]), snapshot('2026-12-31', later)],
  });
  await taps('tab-history', 'history-row');
  expect(textOf('what-moved')).toBe(
    [
      'What moved since 30 Nov 2026',
      'Accounts added +50,000.00 Accounts closed −7,000.00 Accounts left out +4,000.00',
      'Existing assets +200.00 Debts paid down +450.00',
      'Change in net worth +47,650.00',
      'Added Pension +50,000.00 Closed Car −7,000.00 Left out of this snapshot Loan +4,000.00',
      'Moved most Mortgage paid down +500.00 Cash +200.00 Visa grew −50.00',
    ].join(' '),
  );
  expect(pageText()).toMatch(/What moved.*Correct balances/);
});

describe('a kind’s page', () => {
  const at = (flat, cash) => [
    account('Cash', 'cash', cash),
    account('Flat', 'real_estate', flat),
    account('Mortgage', 'mortgage', 180_000),
  ];
  const snapshots = [
    snapshot('2025-06-30', at(100_000, 1)),
    snapshot('2025-12-31', at(240_000, 160_000)),
    snapshot('2026-10-31', at(250_000, 250_000)),
    snapshot('2026-11-30', at(250_000, 250_000)),
    snapshot('2026-12-31', at(260_000, 250_000)),
  ];

  test('has its twelve months, its share a year ago, and equity; an account has its own trend', async () => {
    await launch({ plan: 'lifetime', accounts: at(300_000, 300_000), snapshots });
    await tap('kind-column-real_estate');
    expect(['kind-share', 'period-change', 'equity'].map(textOf)).toEqual([
      '50% of assets · 60% a year ago',
      '+60,000.00 (+25%) since 31 Dec 2025',
      'Less mortgages −180,000.00 Equity 120,000.00 40% is yours outright',
    ]);
    expect(one('trend')).toHaveAccessibleName('Real estate, 31 Dec 2025 to 6 Jan 2027');
    await tap('kind-account');
    expect(one('trend')).toHaveAccessibleName('Flat, 31 Dec 2025 to 6 Jan 2027');
  });

  test('on the free tier has no line, and reaches back only three snapshots', async () => {
    await launch({ accounts: at(150_000, 50_000), snapshots });
    await tap('kind-column-real_estate');
    expect([...['kind-share', 'period-change', 'equity'].map(textOf), all('trend')]).toEqual([
      '75% of assets · 50% on 31 Oct 2026',
      '−100,000.00 (−40%) since 31 Oct 2026',
      'Less mortgages −180,000.00 Equity −30,000.00 The mortgages are more than it is worth',
      [],
    ]);
  });

  test('with one snapshot and nothing new has no change to show', async () => {
    await launch({ plan: 'lifetime', accounts: HOUSEHOLD, snapshots: [snapshot('2027-01-06', HOUSEHOLD)] });
    await tap('kind-column-cash');
    expect([textOf('kind-share'), all('period-change'), all('trend')]).toEqual(['29% of assets', [], []]);
  });
});

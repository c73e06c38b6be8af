import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as geometry from '@/components/charts/geometry';
import { monthEnd, shiftMonths } from '@/domain/day';

import { all, launch, one, returnToApp, shows, tap, taps, textOf, textsOf } from '../support/app';
import { account, FIVE_MONTHS, snapshot } from '../support/data';

const pointsOf = (path) => path.match(/[\d.]+,[\d.]+/g).map((point) => point.split(',').map(Number));
const pathsIn = (chart) => [
  ...new Set(
    one(chart)
      .findAll((node) => node.props.d)
      .map((node) => node.props.d),
  ),
];

test('points are spaced by date, debts are drawn from zero, and a tap shows exact values', async () => {
  const lines = [account('Cash', 'cash', 20_000), account('Loan', 'loan', 10_000)];
  await launch({
    plan: 'lifetime',
    snapshots: ['2026-01-01', '2026-01-02', '2026-12-31'].map((date) => snapshot(date, lines)),
  });
  await tap('tab-charts');
  const [assets, , , debts] = pathsIn('assets-chart').map(pointsOf);
  const [[first], [second], [last]] = debts;
  expect((second - first) / (last - first)).toBeCloseTo(1 / 364, 2);
  const zero = assets.at(-1)[1];
  expect((zero - assets[0][1]) / (zero - debts[0][1])).toBeCloseTo(2, 1);

  act(() => fireGestureHandler(getByGestureTestId('net-worth-chart'), [{ x: 0, y: 50 }]));
  expect(textOf('chart-point')).toBe('1 Jan 2026 10,000.00 EUR');
  await tap('Later snapshot');
  expect(textOf('chart-legend')).toBe(
    '2 Jan 2026 Assets 20,000.00 Cash 20,000.00 Liabilities 10,000.00 Loans 10,000.00',
  );
  await tap('range-3M');
  expect(textOf('chart-change')).toMatch('since 2 Jan 2026');
});

test('Compare uses the later name, marks a change of side, and swaps', async () => {
  const a = snapshot('2026-11-01', [account('Giro', 'cash', 100, { id: 'one' })]);
  const b = snapshot('2026-12-01', [account('Overdraft', 'other_debt', 50, { id: 'one' })]);
  await launch({ plan: 'lifetime', snapshots: [a, b] });
  await taps('tab-charts', 'open-compare');
  expect(textsOf('compare-row')).toEqual([
    'Overdraft Other debt 100.00 −50.00 −150.00 −150% Changed side, so debt shows as negative',
    'Cash 100.00 0.00 −100.00 −100%',
    'Other debts 0.00 50.00 +50.00 —',
    'Assets 100.00 0.00 −100.00 −100%',
    'Liabilities 0.00 50.00 +50.00 —',
    'Net worth 100.00 −50.00 −150.00 −150%',
  ]);
  await tap('Swap A and B');
  expect(textsOf('compare-row')[0]).toMatch('Overdraft Other debt −50.00 100.00 +150.00 +300%');
});

test('one huge amount puts every row of Compare on two lines', async () => {
  const accounts = [account('Tin', 'cash', 5), account('Tower', 'real_estate', 900_000_000_000)];
  await launch({
    plan: 'lifetime',
    snapshots: [snapshot('2026-11-01', accounts), snapshot('2026-12-01', accounts)],
  });
  await taps('tab-charts', 'open-compare');
  expect(textsOf('compare-row')[0]).toMatch('5.00 → 5.00');
});

test('Charts and Compare are locked on the free tier, and Compare locks again with a lapse', async () => {
  await launch({ plan: 'weekly', snapshots: FIVE_MONTHS });
  await taps('tab-charts', 'open-compare');
  await returnToApp('2027-01-14T10:00Z');
  expect([shows('Compare comes with Full Access'), all('compare-row')]).toEqual([true, []]);
  await tap('back');
  expect([shows('Charts come with Full Access'), all('net-worth-chart')]).toEqual([true, []]);
  await taps('tab-history', 'history-row', 'snapshot-compare');
  expect(one('paywall')).toBeVisible();
});

test('1Y is twelve months, and 3M three', async () => {
  const dates = [
    '2025-10-06',
    '2026-01-06',
    '2026-02-06',
    '2026-08-06',
    '2026-10-06',
    '2026-11-06',
    '2027-01-06',
  ];
  await launch({
    plan: 'lifetime',
    snapshots: dates.map((date) => snapshot(date, [account('Cash', 'cash', 1)])),
  });
  await taps('tab-charts', 'range-1Y');
  expect(one('net-worth-chart')).toHaveAccessibleName('Net worth, 6 Jan 2026 to 6 Jan 2027');
  await tap('range-3M');
  expect(one('net-worth-chart')).toHaveAccessibleName('Net worth, 6 Oct 2026 to 6 Jan 2027');
});

/** The ends of the months from December 2024 to December 2026, worth 100 more each. */
const MONTH_ENDS = Array.from({ length: 25 }, (_, index) =>
  snapshot(monthEnd(shiftMonths('2024-12-01', index)), [account('Cash', 'cash', 1000 + 100 * index)]),
);

test('with month-end snapshots, 1Y is still twelve months, and names its start', async () => {
  await launch({ plan: 'lifetime', snapshots: MONTH_ENDS });
  await taps('tab-charts', 'range-1Y');
  expect(textOf('chart-change')).toBe('+1,200.00 (+54.5%) since 31 Dec 2025');
  expect(one('assets-chart')).toHaveAccessibleName(/31 Dec 2025 to 31 Dec 2026/);
  await taps('Earlier snapshot', 'Earlier snapshot', 'Earlier snapshot');
  expect(textOf('chart-legend')).toBe('30 Sept 2026 Assets 3,100.00 Cash 3,100.00 Liabilities 0.00');
});

test('Compare leads with the change, and goes back a year or to the start of the year', async () => {
  await launch({ plan: 'lifetime', snapshots: MONTH_ENDS });
  await taps('tab-charts', 'open-compare');
  expect(textOf('compare-change')).toBe('Change in net worth +100.00 EUR 3,300.00 → 3,400.00 (+3%)');
  await taps('compare-b', /^30 Sept 2026/, 'A year earlier');
  expect([textOf('compare-a'), textOf('compare-b')]).toEqual([
    'Snapshot A 30 Nov 2025',
    'Snapshot B 30 Nov 2026',
  ]);
  await tap('Start of year');
  expect([textOf('compare-a'), textOf('compare-change')]).toEqual([
    'Snapshot A 31 Dec 2025',
    expect.stringMatching(/\+1,100.00/),
  ]);
});

test('a crash in one tab offers a retry and spares the others', async () => {
  await launch({ plan: 'lifetime', snapshots: FIVE_MONTHS });
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(geometry, 'geometryOf').mockImplementation(() => {
    throw new Error('A fault in the chart');
  });
  await tap('tab-charts');
  expect(shows('Something went wrong')).toBe(true);
  await tap('tab-settings');
  expect(one('make-backup')).toBeVisible();
  [broken, quiet].forEach((spy) => spy.mockRestore());
  await taps('tab-charts', 'Try again');
  expect(textOf('chart-point')).toBe('1 Dec 2026 5,555.00 EUR');
});

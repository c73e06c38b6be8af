import {
  all,
  backUp,
  fill,
  launch,
  one,
  pageText,
  relaunch,
  rowOf,
  shows,
  tap,
  taps,
  textOf,
  textsOf,
} from '../support/app';
import { account, FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';

async function aimFor(percentages) {
  for (const [kind, text] of Object.entries(percentages)) await fill(`mix-target-${kind}`, text);
  await tap('mix-target-save');
}

test('without a snapshot, the page shows today’s figures and which accounts are liquid', async () => {
  await launch({ accounts: HOUSEHOLD });
  await tap('open-mix');
  expect([textOf('mix-row-vehicle'), textOf('liquid-worth'), all('range-1Y')]).toEqual([
    'Vehicles 12K 71%',
    'Liquid net worth 2 of 3 accounts 3,500.00',
    [],
  ]);
  await tap('liquid-worth');
  expect(pageText()).toMatch('Counted Cash 5,000.00 Visa −1,500.00 Not counted Car 12,000.00');
});

test('on the free tier the chart is locked, and changes come from the three visible snapshots', async () => {
  await launch({ accounts: [account('Cash', 'cash', 5555)], snapshots: FIVE_MONTHS });
  await tap('open-mix');
  expect([all('mix-chart'), all('unlock').length]).toEqual([[], 1]);
  expect(textOf('liquid-worth')).toMatch('5,555.00 +2,222.00 since 1 Oct 2026');
  await taps('Earlier snapshot', 'Earlier snapshot', 'Earlier snapshot');
  expect(textOf('chart-point')).toBe('1 Oct 2026');
});

test('Charts links to the page, a period sets what changes are measured from, and a column opens its kind', async () => {
  await launch({ plan: 'lifetime', accounts: [account('Cash', 'cash', 5555)], snapshots: FIVE_MONTHS });
  await taps('tab-charts', 'charts-mix');
  expect(textOf('mix-row-cash')).toBe('Cash 5.56K 100% +4.44K');
  await tap(all('range-3M').at(-1));
  expect([textOf('mix-row-cash'), textOf('mix-since')]).toEqual([
    'Cash 5.56K 100% +3.33K',
    'Changes are since 1 Sept 2026',
  ]);
  await tap('mix-row-cash');
  expect(textOf('kind-total')).toBe('5,555.00 EUR');
});

test.each([
  [{ cash: '100' }, /at least two/],
  [{ cash: '60', vehicle: '50' }, /110%/],
  [{ cash: '33.3', vehicle: '66.7' }, /whole/],
])('a target of %j is refused', async (percentages, reason) => {
  await launch({ accounts: HOUSEHOLD });
  await taps('open-mix', 'mix-target');
  await aimFor(percentages);
  expect(textOf('mix-target-error')).toMatch(reason);
});

test('the target and the switches survive a restart and are in the backup, and the target can be removed', async () => {
  await launch({ accounts: HOUSEHOLD });
  await taps(rowOf('Car'), 'account-liquid', 'account-save', 'open-mix', 'mix-target');
  await aimFor({ cash: '50%', vehicle: ' 50' });
  await relaunch();
  expect(JSON.parse(await backUp()).settings).toMatchObject({
    targetMix: { cash: 50, vehicle: 50 },
    liquidOverrides: { Car: true },
  });
  await taps('tab-dashboard', 'open-mix');
  expect([textOf('mix-drift-cash'), textOf('liquid-worth')]).toEqual([
    'Cash 29% · aim 50% 3,500.00 under',
    'Liquid net worth 3 of 3 accounts 15,500.00',
  ]);
  await taps('mix-target', 'mix-target-remove');
  expect(textsOf('mix-target')).toEqual(['Set a target mix']);
});

test('hidden amounts stay hidden, in what is shown and what is read out', async () => {
  const settings = { amountsHidden: true, targetMix: { cash: 50, vehicle: 50 } };
  await launch({ plan: 'lifetime', accounts: HOUSEHOLD, snapshots: FIVE_MONTHS, settings });
  await tap('open-mix');
  expect([one('mix-chart'), shows(/aim 50%/)]).toEqual([expect.anything(), true]);
  expect(pageText() + one('mix-row-cash').props.accessibilityLabel).not.toMatch(/\dK|\d\.\d\d/);
});

test('a goal can be set on liquid net worth, whose own pace gives the date', async () => {
  const worth = (cash, home) => [account('Cash', 'cash', cash), account('Home', 'real_estate', home)];
  await launch({
    accounts: worth(22_000, 400_000),
    snapshots: [snapshot('2026-01-06', worth(10_000, 300_000))],
  });
  await taps('goal', 'goal-liquid');
  await fill('goal-target', '34,000');
  await tap('goal-save');
  expect(textOf('goal')).toMatch(/34,000.* 64% About January 2028, at your pace since 6 Jan 2026: \+1,000/);
});

import { all, fill, launch, relaunch, setBalance, tap, taps, textOf } from '../support/app';
import { account, snapshot } from '../support/data';

const cash = (balance) => [account('Cash', 'cash', balance)];
const owing = (debt) => [account('Cash', 'cash', 1000), account('Loan', 'loan', debt)];

async function aimAt(target) {
  await taps('goal', 'goal-netWorth');
  await fill('goal-target', target);
  await tap('goal-save');
}

test('a net worth goal extends the last twelve months, and is a link until it is set', async () => {
  const history = { '2024-12-31': 0, '2025-12-31': 48_000, '2026-06-30': 49_000, '2026-12-31': 60_000 };
  const snapshots = Object.entries(history).map(([date, balance]) => snapshot(date, cash(balance)));
  await launch({ plan: 'lifetime', accounts: cash(60_000), snapshots });
  expect(textOf('goal')).toBe('Set a goal');
  await aimAt('50,000');
  expect(textOf('goal-error')).toMatch('You are there already');
  await fill('goal-target', '90,000');
  await tap('goal-save');
  await relaunch();
  // 30,000 to go at 12,000 a year is 913 days from 31 December 2026.
  expect(textOf('goal')).toBe(
    'Goal: 90,000 66% About July 2029, at your pace since 31 Dec 2025: +1,000 a month',
  );
  await taps('tab-settings', 'settings-goal', 'goal-remove', 'tab-dashboard');
  expect(textOf('goal')).toBe('Set a goal');
});

test('on the free tier the pace comes from the three visible snapshots', async () => {
  const history = { '2026-01-06': 1, '2026-10-25': 1000, '2026-12-01': 1100, '2027-01-06': 1730 };
  await launch({
    accounts: cash(1730),
    snapshots: Object.entries(history).map(([date, balance]) => snapshot(date, cash(balance))),
  });
  await aimAt('2,730');
  // 730 in 73 days is 10 a day, so 100 days more.
  expect(textOf('goal')).toBe(
    'Goal: 2,730 63% About April 2027, at your pace since 25 Oct 2026: +304 a month',
  );
});

test.each([
  ['no snapshots', [], /once you have four weeks/],
  ['27 days', [snapshot('2026-12-10', cash(1))], /once you have four weeks/],
  ['28 days', [snapshot('2026-12-09', cash(1))], /About January 2027/],
  [
    'a pace that leads away',
    [snapshot('2026-01-06', cash(1120))],
    /No date at your pace since 6 Jan 2026: −10 a month/,
  ],
  ['over 50 years', [snapshot('2026-01-06', cash(998.01))], /No date/],
  ['50 years', [snapshot('2026-01-06', cash(998))], /About December 2076/],
])('the date, with %s', async (_, snapshots, outlook) => {
  await launch({ accounts: cash(1000), snapshots });
  await aimAt('1100');
  expect(textOf('goal')).toMatch(outlook);
});

test('from a negative net worth, the bar starts where the goal was set', async () => {
  await launch({ accounts: owing(5000) });
  await aimAt('0');
  await setBalance('Loan', '4000');
  expect(textOf('goal')).toMatch('Goal: 0 25%');
});

test('debt-free counts what is paid off, and reaching it is said once', async () => {
  await launch({ accounts: owing(10_000), snapshots: [snapshot('2026-01-06', owing(13_000))] });
  await taps('goal', 'goal-save');
  await setBalance('Loan', '10,100');
  expect(textOf('goal')).toMatch('Goal: debt-free 100.00 more owed');
  await setBalance('Loan', '7000');
  await taps('goal', 'goal-save');
  // 6,000 in a year, so 7,000 takes 426 days.
  expect(textOf('goal')).toBe(
    'Goal: debt-free 3,000.00 paid off About March 2028, at your pace since 6 Jan 2026: 500 paid off a month',
  );
  expect(all('goal-reached')).toEqual([]);
  await setBalance('Loan', '0');
  expect(textOf('goal-reached')).toMatch('You are debt-free');
  await tap('OK');
  await relaunch();
  expect([all('goal-reached'), textOf('goal')]).toEqual([
    [],
    expect.stringMatching('10,000.00 paid off Done'),
  ]);
});

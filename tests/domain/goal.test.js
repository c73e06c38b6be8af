import { lineOf } from '@/domain/account';
import { shiftDays } from '@/domain/day';
import { forecastOf, newGoal, progressOf, standingOf } from '@/domain/goal';

import { HOUSEHOLD } from '../support/data';

test('each type of goal has its own figure', () =>
  expect(
    ['netWorth', 'liquid', 'debtFree'].map((type) => standingOf(type, HOUSEHOLD.map(lineOf), {})),
  ).toEqual([1_550_000n, 350_000n, -150_000n]));

test('the bar starts at zero, or below it at the standing, and a goal that is met cannot be set', () => {
  expect([
    newGoal('netWorth', 900n, 500n),
    newGoal('netWorth', 900n, -500n),
    newGoal('debtFree', 900n, -500n),
  ]).toMatchObject([
    { start: '0.00', target: '9.00' },
    { start: '-5.00', target: '9.00' },
    { start: '-5.00', target: '0.00' },
  ]);
  expect(newGoal('netWorth', 900n, 900n)).toBeNull();
});

test('progress is rounded down, and stays between 0 and 100', () => {
  const goal = newGoal('netWorth', 1000n, 0n);
  expect([-50n, 999n, 1000n, 5000n].map((standing) => progressOf(goal, standing).percent)).toEqual([
    0, 99, 100, 100,
  ]);
});

/** 1,000.00 is still to go on 1 January 2027. */
function forecast(days, gain, today = '2027-01-06') {
  const to = { date: '2027-01-01', standing: 900_000n };
  const from = { date: shiftDays(to.date, -days), standing: to.standing - gain };
  return forecastOf(newGoal('netWorth', 1_000_000n, 0n), from, to, today);
}

test('the date extends the line from its last point', () =>
  expect(forecast(100, 100_000n)).toEqual({ perMonth: 30_400n, date: '2027-04-11' }));

test('the date never lies in the past', () =>
  expect(forecast(100, 100_000n, '2027-09-01').date).toBe('2027-09-01'));

test('a pace takes four weeks of history', () =>
  expect([forecast(27, 100_000n), forecast(28, 100_000n).date]).toEqual([null, '2027-01-29']));

test('there is no date when the pace leads away, stands still or takes over 50 years', () =>
  expect([-5000n, 0n, 1990n, 2000n].map((gain) => forecast(365, gain).date)).toEqual([
    null,
    null,
    null,
    '2076-12-19',
  ]));

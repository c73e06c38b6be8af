import { accessFor } from '@/domain/access';
import { followSnapshot } from '@/domain/liveBalance';
import { aYearEarlier, lastMonths, missedMonths, yearsOf } from '@/domain/period';
import { timelineOf } from '@/domain/timeline';

import { account, snapshot } from '../support/data';

const points = (text) =>
  text
    .split(' ')
    .map((date) => ({ date }))
    .reverse();
const datesOf = (list) => list.map(({ date }) => date).join(' ');

test.each([
  ['the nearest, before', '2026-03-27 2026-04-03 2026-06-30', '2026-03-27'],
  ['the nearest, after', '2026-03-26 2026-04-02 2026-06-30', '2026-04-02'],
  ['the older of a tie', '2026-03-27 2026-04-02 2026-06-30', '2026-03-27'],
  ['an earlier one, however far', '2020-01-01 2026-06-30', '2020-01-01'],
  ['the first of a short history', '2026-06-01 2026-06-15 2026-06-30', '2026-06-01'],
])('three months start at %s', (_, dates, start) => expect(lastMonths(points(dates), 3)[0].date).toBe(start));

test.each([
  ['2025-05-16', true],
  ['2025-05-15', false],
  ['2025-08-14', true],
  ['2025-08-15', false],
])('%s is a year before 30 June 2026: %s', (date, is) => {
  const history = points(`${date} 2026-06-30`);
  expect(aYearEarlier(history, history[0]) !== undefined).toBe(is);
});

test.each([
  ['2026-12-20 2027-01-10', '2027-01-10'],
  ['2026-12-21 2027-01-10', '2026-12-21'],
  ['2026-06-30 2027-01-11', '2026-06-30'],
  ['2026-11-30 2027-01-02 2027-01-09', '2027-01-02'],
  ['2024-06-30 2027-01-02', '2027-01-02'],
  ['2026-11-30 2027-02-02', '2026-11-30'],
])('with %s, 2026 ends on %s', (dates, end) =>
  expect(yearsOf(points(dates)).find(({ name }) => name === '2026').points[0].date).toBe(end),
);

test.each([
  ['2026-01-31', '2026-03-17', []],
  ['2026-01-31', '2026-03-18', ['2026-02-28']],
  ['2026-01-01', '2026-02-28', []],
  ['2026-10-15', '2027-01-02', ['2026-12-31', '2026-11-30']],
])('between %s and %s, the months missed end on %j', (earlier, later, ends) =>
  expect(missedMonths(earlier, later)).toEqual(ends),
);

test('snapshots dated after today take no free place from the past, and unlock nothing', () => {
  const history = points('2026-01-01 2026-02-01 2026-03-01 2026-04-01 2026-05-01');
  const on = (today) => {
    const { future, visible, lockedCount } = timelineOf(history, today, accessFor(false));
    return [datesOf(future), datesOf(visible), lockedCount];
  };
  expect(on('2026-04-01')).toEqual(['2026-05-01', '2026-04-01 2026-03-01 2026-02-01', 1]);
  expect(on('2000-01-01')).toEqual(['2026-05-01 2026-04-01 2026-03-01', '', 2]);
});

test('only a balance that came from a snapshot follows it, and never to before it was typed', () => {
  const accounts = [
    account('Typed there', 'cash', 1, { balanceAsOf: '2027-01-06' }),
    account('Carried along', 'cash', 1, { balanceAsOf: '2027-01-06', valuedOn: '2026-12-15' }),
    account('Edited since', 'cash', 1, { balanceAsOf: '2027-01-06' }),
    account('Newer', 'cash', 1, { balanceAsOf: '2027-01-07' }),
  ];
  const { lines } = snapshot('2027-01-06', accounts);
  accounts[2].balance = 5n;
  expect(
    followSnapshot(accounts, lines, '2027-01-06', '2026-11-30').map((each) => [
      each.balanceAsOf,
      each.valuedOn,
    ]),
  ).toEqual([
    ['2026-11-30', '2026-11-30'],
    ['2026-12-15', '2026-12-15'],
  ]);
});

import { accessFor } from '@/domain/access';
import { countNewerThan, lastDayOf, missingFrom } from '@/domain/keptCopy';
import { isMonthly, thinnedTo } from '@/domain/period';
import { holdSame, positionOf } from '@/domain/position';
import { findUnlocked, isHighestSoFar, timelineOf, visibleYears } from '@/domain/timeline';

import { account, FIVE_MONTHS, NOW, snapshot } from '../support/data';

const TODAY = '2027-01-06';
const SNAPSHOTS = [...FIVE_MONTHS].reverse();
const [FREE, FULL] = [false, true].map((isFull) => timelineOf(SNAPSHOTS, TODAY, accessFor(isFull)));

test('the free tier opens the last three snapshots, and learns nothing of the others', () => {
  expect(SNAPSHOTS.map(({ id }) => findUnlocked(FREE, id) !== undefined)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect([FREE, FULL].map((timeline) => isHighestSoFar(timeline, SNAPSHOTS[0]))).toEqual([false, true]);
  expect([FREE, FULL].map((timeline) => visibleYears(timeline)[0].period.length)).toEqual([0, 5]);
});

test.each([
  ['nothing differs', [], '2026-12-01', '2026-11-01'],
  ['only an empty account is new', [account('Card', 'credit_card', 0)], '2026-12-01', '2026-11-01'],
  [
    'only an archived account is new',
    [account('Car', 'vehicle', 9, { archived: true })],
    '2026-12-01',
    '2026-11-01',
  ],
  [
    'new accounts cancel out',
    [account('Car', 'vehicle', 9), account('Loan', 'loan', 9)],
    TODAY,
    '2026-12-01',
  ],
])('the Dashboard’s dates while %s', (_, others, date, from) => {
  const lines = new Map(SNAPSHOTS.map((each) => [each.id, each.lines]));
  expect(positionOf([account('Cash', 'cash', 5555), ...others], SNAPSHOTS, lines, TODAY)).toMatchObject({
    date,
    baseline: { date: from },
  });
});

test('a habit is monthly if at least half its gaps are about a month', () =>
  expect(
    [[0, 1, 4], [0, 2, 4], [0]].map((places) => isMonthly(places.map((place) => SNAPSHOTS[place]))),
  ).toEqual([true, false, false]));

test('thinning keeps both ends', () => expect(thinnedTo(3, [1, 2, 3, 4, 5])).toEqual([1, 3, 5]));

test('a restore counts what it would lose, and which of that is newer than the backup', () => {
  const backup = { accounts: [], snapshots: SNAPSHOTS.slice(1, 4), createdAt: '2026-12-15T00:00:00.000Z' };
  const backdated = snapshot('2026-07-01', [], { createdAt: '2026-12-20T00:00:00.000Z' });
  const stored = { accounts: [], snapshots: [...SNAPSHOTS, backdated] };
  expect(missingFrom(backup, stored).snapshots.map(({ date }) => date)).toEqual([
    '2026-12-01',
    '2026-08-01',
    '2026-07-01',
  ]);
  expect(countNewerThan(backup, stored, NOW)).toBe(2);
});

test('a copy is kept for 30 days', () =>
  expect(lastDayOf({ madeAt: NOW.toJSON() }, null)).toBe('2027-02-05'));

test('a change of kind alone is a difference from the last snapshot', () => {
  const { lines } = SNAPSHOTS[0];
  expect(holdSame(lines, [{ ...lines[0], kind: 'crypto' }])).toBe(false);
});

test('equalling the highest net worth is no record', () => {
  const level = { ...SNAPSHOTS[0], date: TODAY };
  expect(isHighestSoFar(timelineOf([level, ...SNAPSHOTS], TODAY, accessFor(true)), level)).toBe(false);
});

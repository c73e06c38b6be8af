import { isAgeWorthKnowing, isStale, lastTypedOn, valuedOnFrom } from '@/domain/age';
import { shiftDays } from '@/domain/day';

const TODAY = '2027-01-06';
const daysAgo = (days) => shiftDays(TODAY, -days);

test.each([
  ['cash', 90, false],
  ['cash', 91, true],
  ['mortgage', 91, true],
  ['real_estate', 365, false],
  ['vehicle', 365, false],
  ['other_asset', 365, false],
  ['real_estate', 366, true],
  ['cash', -1, true],
])('%s that was typed %i days ago is stale: %s', (kind, days, is) => {
  expect(isStale({ kind, balance: 1n }, daysAgo(days), TODAY)).toBe(is);
  expect(isStale({ kind, balance: 0n }, daysAgo(days), TODAY)).toBe(false);
});

test('an age shows from four weeks behind the account typed last, which a wrong clock never is', () => {
  const last = lastTypedOn(
    [9, 2, -30].map((days) => ({ valuedOn: daysAgo(days) })),
    TODAY,
  );
  const shows = (days) =>
    isAgeWorthKnowing({ kind: 'cash', balance: 1n, valuedOn: daysAgo(days) }, last, TODAY);
  expect([last, shows(29), shows(30)]).toEqual([daysAgo(2), false, true]);
});

test('older data counts as valued at the start of its last unbroken run', () => {
  const history = [9n, 5n, 5n, 4n, 5n].map((balance, index) => ({ date: daysAgo(index), balance }));
  expect([5n, 7n].map((balance) => valuedOnFrom(balance, daysAgo(1), history))).toEqual([
    daysAgo(2),
    daysAgo(1),
  ]);
});

import {
  daysBetween,
  isNewer,
  monthEnd,
  monthEndBefore,
  recentMonthEnd,
  shiftMonths,
  snapshotDateError,
  weekdayOf,
} from '@/domain/day';

test.each([
  ['2027-01-06', null],
  ['1900-01-01', null],
  ['2024-02-29', null],
  ['2027-01-07', 'future'],
  ['2026-02-29', 'invalid'],
  ['1899-12-31', 'invalid'],
  ['', 'invalid'],
])('the error for a snapshot dated "%s" is %s', (day, error) =>
  expect(snapshotDateError(day, '2027-01-06')).toBe(error),
);

test('months keep to their lengths', () => {
  expect([shiftMonths('2027-03-31', -1), monthEnd('2028-02-03'), monthEndBefore('2027-01-31')]).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2026-12-31',
  ]);
  expect([daysBetween('2028-02-01', '2028-03-01'), weekdayOf('2027-01-04'), weekdayOf('2027-01-10')]).toEqual(
    [29, 1, 7],
  );
});

test('the first ten days of a month are near the end of the last', () =>
  expect(['2027-01-10', '2027-01-11'].map(recentMonthEnd)).toEqual(['2026-12-31', null]));

test('a day is newer only up to today', () =>
  expect(['05', '06', '07'].map((date) => isNewer(`2027-01-${date}`, '2027-01-05', '2027-01-06'))).toEqual([
    false,
    true,
    false,
  ]));

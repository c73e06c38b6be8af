/** A phone has little memory. Under this heap, a file past a limit is refused and one below it finishes. */
const { endingUnderHeap, times } = require('./support');

const moment = (minutes) => new Date(Date.UTC(2000, 0, 1, 0, minutes)).toJSON().slice(0, 16);
const table = (columns, dates) =>
  [
    `Date,${times(columns, (n) => `Pot ${n}`)}`,
    ...times(dates, (n) => `${moment(n * 1440).slice(0, 10)},${times(columns, (at) => ((n * at) % 7) + 1)}`),
  ].join('\n');
const hourly = (count) => ['Date,Cash', ...times(count, (n) => `${moment(n * 30)},1`)].join('\n');

test.each([
  ['1,000 × 500 cells', () => table(1000, 500), /^\d{6} balances/],
  ['1,000 × 5,100 cells', () => table(1000, 5100), /^tooManyBalances/],
  ['9 MB of empty lines', () => table(1, 1) + '\n'.repeat(9e6), /^1 balances/],
  ['a million empty rows', () => table(1, 1) + '\n,,'.repeat(1e6), /^1 balances/],
  ['a header of 16,384 columns', () => table(16_383, 1), /^tooManyAccounts/],
  ['200,000 times of day', () => hourly(200_000), /^4167 balances/],
  ['400,000 times of day', () => hourly(400_000), /^tooManyDates/],
  [
    '500,000 names',
    () => ['Account,Balance', ...times(500_000, (n) => `P${n},1`)].join('\n'),
    /^tooManyAccounts/,
  ],
  [
    '200,000 columns',
    () =>
      `Date${',a'.repeat(200_000)}\n${times(4, (n) => `2020-01-0${n + 1}${',1'.repeat(200_000)}`).join('\n')}`,
    /^tooManyColumns/,
  ],
  [
    'an open quote and 900,000 lines of stray ones',
    () => `Date,Cash\n"${'a"b"c"d"e\n'.repeat(900_000)}`,
    /^badQuotes/,
  ],
])('%s', (_, text, ending) => expect(endingUnderHeap(192, 'csv', text())).toMatch(ending));

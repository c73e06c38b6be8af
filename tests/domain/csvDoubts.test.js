/** Sheets that could be read wrongly without a word. Each is asked about, read rightly, or refused. */
import { toDecimal } from '@/domain/money';

import { install } from '../support/headless';

const preview = async (rows, answers) => (await install()).preview(rows.replaceAll(' / ', '\n'), { answers });

test.each([
  [
    'a debt under an asset’s category',
    'Category,Account,Balance / Property,House,300000 / Property,Mortgage,200000',
    { Mortgage: 'liability' },
    '100000.00',
  ],
  [
    'what follows a section after a blank row',
    ',Oct 2026,Nov 2026 / Debts,, / Visa,300,320 / ,, / Kids,, / Emma,510,530',
    { Emma: 'asset' },
    '210.00',
  ],
  [
    'one name at two banks, updated on different days',
    'Date,Bank,Account,Balance / 2026-10-30,Chase,Savings,1000 / 2026-10-31,Ally,Savings,22000',
    { 'Savings (Chase)': 'open' },
    '23000.00',
  ],
  [
    'one name with two owners, who take turns',
    'Date,Owner,Account,Balance / 2026-10-30,Sam,Pension,1 / 2026-10-31,Kim,Pension,20 / 2026-11-30,Sam,Pension,3',
    { 'Pension (Kim)': 'open' },
    '23.00',
  ],
  [
    'names with a word for each side',
    'Date,Amex Savings,Debt fund / 2026-07-31,9000,70',
    { 'Amex Savings': 'asset', 'Debt fund': 'asset' },
    '9070.00',
  ],
  ['coins beside their value', 'Date,BTC,BTC value / 2026-07-31,0.5,30000', { BTC: 'leaveOut' }, '30000.00'],
  [
    'part of a word',
    'Date,Cashflow,Kaspar / 2026-07-31,300,20',
    { Cashflow: 'leaveOut', Kaspar: 'liability' },
    '-20.00',
  ],
  [
    'a cell taken as empty',
    'Date,Cash,Car / 2026-06-30,1,20 / 2026-07-31,tbc,30 / 2026-08-31,3,40',
    { Cash: 'empty' },
    '43.00',
  ],
  [
    'a column with no readable cell',
    'Date,Cash,Savings / 2026-10-31,1,12k / 2026-11-30,2,13k',
    { Savings: 'leaveOut' },
    '2.00',
  ],
  [
    'a target, and what is put by each month',
    'Date,Savings,Monthly savings,Target savings,Joint savings / 2026-10-31,1000,50,5000,7 / 2026-11-30,1100,75,5000,9',
    { 'Monthly savings': 'leaveOut', 'Target savings': 'leaveOut' },
    '1109.00',
  ],
  [
    'round figures that add up by chance',
    'Account,Balance / Checking,5000 / Savings,10000 / Car,15000 / Student loan,20000',
    {},
    '10000.00',
  ],
])('%s', async (_, rows, answers, netWorth) => {
  const { asked, outcome } = await preview(rows, answers);
  expect(asked.map((name) => name.replace(/ (ends|cells)$/, ''))).toEqual(Object.keys(answers));
  expect(toDecimal(outcome.netWorths.at(-1).netWorth)).toBe(netWorth);
});

test.each([
  ['sideBySide', 'Assets,Value,Liabilities,Balance / House,300000,Mortgage,200000', {}],
  ['noAmountColumn', 'Item,Value,Owed / House,300000,200000 / Savings,5000,', { names: 'Value, Owed' }],
])('%s: %s', async (problem, rows, details) => {
  await expect(preview(rows)).rejects.toMatchObject({ problem, details });
});

test('the days on which accounts were opened are not the dates of their balances', async () => {
  const { file } = await preview(
    'Account,Opened,Balance / Checking,2015-03-14,1200 / Savings,2018-07-21,5000',
  );
  expect(file).toMatchObject({ isUndated: true, dates: ['2027-01-06'] });
});

test('gaps that are filled, and values that change sides, are pointed out', async () => {
  const { outcome } = await preview(
    'Date,Mortgage,Visa / 2026-07-31,-2000,4 / 2026-08-31,1990, / 2026-09-30,1980,5',
  );
  expect(outcome).toMatchObject({ counts: { gaps: 1 }, crossing: ['Mortgage'] });
});

test('which of two columns holds the balances is asked', async () => {
  const text = 'Date,Account,Account number,Amount\n2026-07-31,Savings,4711,20';
  const app = await install();
  expect((await app.preview(text)).question.columns.map(({ name }) => name)).toEqual([
    'Account number',
    'Amount',
  ]);
  const { file, outcome } = await app.preview(text, { format: { amountColumn: 3 } });
  expect([file.passedOver.unread, outcome.netWorths[0].netWorth]).toEqual([['Account number'], 2000n]);
});

test('remarks are listed as not kept, with digits in them or only one', async () => {
  const { file } = await preview(
    'Date,Savings,Events,Why / 2026-10-31,20,paid 500 tax, / 2026-11-30,22,new job,bonus',
  );
  expect(file.passedOver.droppedNotes).toEqual(['Events', 'Why']);
});

test.each([
  ['14000', 1, false],
  ['0', 0, true],
])('a date with only a total of %s', async (total, totalOnlyCount, sumsMatch) => {
  const { file, outcome } = await preview(
    `Date,Checking,Savings,Net worth / 2026-09-30,,,${total} / 2026-10-31,1000,20000,21000`,
  );
  expect([file.counts.totalOnly, outcome.sumsMatch]).toEqual([totalOnlyCount, sumsMatch]);
});

test.each([
  ['Account,Jan 2025,Feb 2025 / Cash,1,tbc', { row: 2, column: 'Feb 2025', text: 'tbc' }],
  ['Date;A;B;Cash / 2025-01-31;1,50;2,50;3.50', { row: 2, column: 'Cash', text: '3.50' }],
  ['Date,A,Cash / 2025-01-31,1,1.23457E+11', { text: '1.23457E+11' }],
  ['Date,A,Cash / 2025-01-31,1,1000000000000', { text: '1000000000000' }],
  ['Date,A,Savings / 2026-10-31,1,about 500 or so', { column: 'Savings' }],
])('the cell that cannot be read in %j is named', async (rows, cell) => {
  expect((await preview(rows)).file.columns.at(-1).unreadable.first).toMatchObject(cell);
});

test('rows without a date are skipped, and listed', async () => {
  const { file } = await preview('Date,Cash / 2025-01-31,1 / ,2 / Total 2025,3');
  expect([file.dates, file.passedOver.undatedRows]).toEqual([['2025-01-31'], ['3', '4']]);
});

test.each(['Date,Name,Amount', 'Date,Description,Balance'])(
  'rows under %s are asked about',
  async (header) => {
    const [app, text] = [await install(), `${header}\n2026-10-30,Checking,5\n2026-10-31,Savings,7`];
    expect((await app.preview(text)).question).toEqual({ about: 'rows' });
    expect((await app.preview(text, { format: { rows: 'balances' } })).file.columns).toHaveLength(2);
    await expect(app.preview(text, { format: { rows: 'transactions' } })).rejects.toMatchObject({
      problem: 'transactions',
    });
  },
);

test.each([
  ['Date,Cash,House / 2026-10-31,5000,200000 / 2026-11-30,5100,19', '2026-11-30'],
  ['Date,Cash,House / 2026-12-31,5200,200000 / 2026-11-30,5100,200000 / 2026-10-31,5000,19', '2026-10-31'],
])('a cut inside the last cell is pointed out: %s', async (rows, date) => {
  expect((await preview(rows)).outcome.toCheck).toMatchObject([{ name: 'House', date, value: 1900n }]);
});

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
    'a subtotal rounded to whole units',
    'Date,401k,Roth IRA,Investments / 2026-07-31,40000.25,9000.4,49001 / 2026-08-31,41000.6,9100.7,50101',
    { Investments: 'leaveOut' },
    '50101.30',
  ],
  [
    'a subtotal with one slip',
    'Date,Retirement,401k,IRA / 2026-06-30,4900,4000,900 / 2026-07-31,5060,4100,910 / 2026-08-31,5120,4200,920',
    { Retirement: 'leaveOut' },
    '5120.00',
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
    'a whole beside my half',
    'Date,House,House (my half) / 2026-07-31,300000,150000',
    { House: 'leaveOut', 'House (my half)': 'asset' },
    '150000.00',
  ],
  [
    'two valuations beside their mean',
    'Date,House (A),House (B),House (avg) / 2026-07-31,300000,320000,310000',
    { 'House (A)': 'leaveOut', 'House (B)': 'leaveOut', 'House (avg)': 'asset' },
    '310000.00',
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
  expect(asked.map((name) => name.replace(' ends', ''))).toEqual(Object.keys(answers));
  expect(toDecimal(outcome.netWorths.at(-1).netWorth)).toBe(netWorth);
});

test.each([
  ['sideBySide', 'Assets,Value,Liabilities,Balance / House,300000,Mortgage,200000', {}],
  ['noAmountColumn', 'Item,Value,Owed / House,300000,200000 / Savings,5000,', { names: 'Value, Owed' }],
  ['badAmount', 'Date,Cash,Dad / 2026-10-31,1,12k / 2026-11-30,2,13k', { text: '12k' }],
  ['badAmount', 'Date,Cash,Savings / 2026-10-31,1,about 500 or so', { column: 'Savings' }],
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
  expect(outcome).toMatchObject({ gapCount: 1, crossing: ['Mortgage'] });
});

test('which of two columns holds the balances is asked', async () => {
  const text = 'Date,Account,Account number,Amount\n2026-07-31,Savings,4711,20';
  const app = await install();
  expect((await app.preview(text)).question.columns.map(({ name }) => name)).toEqual([
    'Account number',
    'Amount',
  ]);
  const { file, outcome } = await app.preview(text, { spelling: { amountColumn: 3 } });
  expect([file.unread, outcome.netWorths[0].netWorth]).toEqual([['Account number'], 2000n]);
});

test('remarks are listed as not kept, with digits in them or only one', async () => {
  const { file } = await preview(
    'Date,Savings,Events,Why / 2026-10-31,20,paid 500 tax, / 2026-11-30,22,new job,bonus',
  );
  expect(file.droppedNotes).toEqual(['Events', 'Why']);
});

test.each([
  ['14000', 1, false],
  ['0', 0, true],
])('a date with only a total of %s', async (total, totalOnlyCount, sumsMatch) => {
  const { file, outcome } = await preview(
    `Date,Checking,Savings,Net worth / 2026-09-30,,,${total} / 2026-10-31,1000,20000,21000`,
  );
  expect([file.totalOnlyCount, outcome.sumsMatch]).toEqual([totalOnlyCount, sumsMatch]);
});

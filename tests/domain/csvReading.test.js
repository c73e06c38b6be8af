import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';

import { data } from '@/constants/strings/data';
import { shiftDays } from '@/domain/day';
import { toDecimal } from '@/domain/money';
import { importChange, isSumOrFlow, outcomeOf, propose, readFile } from '@/services/csv';
import { NOTHING_STORED } from '@/services/repository/applyChange';

import { NOW } from '../support/data';
import { install } from '../support/headless';

const TODAY = '2027-01-06';
const read = (text) => readFile(text, {}, { today: TODAY, taken: [] });

/** What is asked counts as suggested and still held, unless it is a sum or a flow. */
async function reading(text) {
  const file = await read(text);
  const household = { ...NOTHING_STORED, now: NOW };
  const choices = propose(file, household).map((choice, at) => ({
    ...choice,
    use: choice.use ?? (isSumOrFlow(file.columns[at]) ? 'leaveOut' : 'account'),
  }));
  const { netWorths } = outcomeOf({ file, choices, replace: false }, household);
  return {
    netWorths: Object.fromEntries(netWorths.map(({ date, netWorth }) => [date, toDecimal(netWorth)])),
    accounts: choices.flatMap(({ use, kind }, at) =>
      use === 'account' ? [[file.columns[at].name.toLowerCase(), kind]] : [],
    ),
  };
}

test.each([
  ...[
    '2025/3/31',
    '20250331',
    '31.03.2025',
    '31/3/25',
    '03-31-2025',
    '31-Mar-25',
    'March 31st, 2025',
    'Mon, 31 Mar 2025',
    '31. März 2025',
    '2025年3月31日',
    '2025-03-31T23:30:00-08:00',
    '3/31/2025 12:00:00 AM',
    'Mar-25',
    '2025-03',
    '03/2025',
    'Q1 2025',
  ].map((text) => [text, '2025-03-31']),
  ['February 2024', '2024-02-29'],
  ['31/12/99', '1999-12-31'],
  ['Jan 2027', TODAY],
])('“%s” is %s in every layout', async (text, day) => {
  for (const file of [
    `Date,Cash\n"${text}",5`,
    `Account,"${text}"\nCash,5`,
    `Date,Account,Balance\n"${text}",Cash,5`,
  ]) {
    expect((await reading(file)).netWorths).toEqual({ [day]: '5.00' });
  }
});

test.each([
  ['1,234.5', '1234.50'],
  ['1 234,50 €', '1234.50'],
  ["1'234.50", '1234.50'],
  ['12,34,567', '1234567.00'],
  ['(12.50)', '-12.50'],
  ['12.50-', '-12.50'],
  ['−12.50', '-12.50'],
  [' $ -   ', '0.00'],
  ['-3.2075E+02', '-320.75'],
  ['1,234E+00', '1.23'],
  ['1.42109E-14', '0.00'],
  ['0E+00', '0.00'],
  ['5.0e-1', '0.50'],
  ['1234.565000001', '1234.57'],
])('the amount “%s” is %s', async (text, expected) => {
  expect((await reading(`Date,Cash\n2025-01-31,"${text}"`)).netWorths).toEqual({ '2025-01-31': expected });
});

test('sections give sides, and subtotals and percentages are left out', async () => {
  const text = `,Jan 2025,Feb 2025
Assets,,
Ally,100,200
Total assets,100,200
Liabilities,,
Chase,30,20
Total liabilities,30,20
Net worth,70,180
% change,,157%`;
  expect(await reading(text)).toEqual({
    netWorths: { '2025-01-31': '70.00', '2025-02-28': '180.00' },
    accounts: [
      ['ally', 'other_asset'],
      ['chase', 'other_debt'],
    ],
  });
});

test.each([
  ['headings over the header', ',Assets,,Debts,\nDate,Ally,Fidelity,Chase,Dad\n2025-01-31,100,50,30,50'],
  ['totals between the columns', 'Date,Ally,Total assets,Chase,Total debts\n2025-01-31,100,100,30,30'],
  ['totals between the rows', ',Jan 2025\nAlly,100\nTotal assets,100\nChase,30\nTotal debts,30'],
  ['a type column', 'Date,Account,Type,Balance\n2025-01-31,Ally,Asset,100\n2025-01-31,Chase,Liability,30'],
])('%s tell debts from assets', async (_, text) => {
  expect((await reading(text)).netWorths).toEqual({ '2025-01-31': '70.00' });
});

test.each([
  [
    'Date,Bank,Account,Balance\n2025-01-31,Ally,Savings,5\n2025-01-31,Chase,Savings,5',
    ['savings (ally)', 'savings (chase)'],
  ],
  [
    'Date,Account,Type,Balance\n2025-01-31,Chase,Checking,5\n2025-01-31,Chase,Credit card,5',
    ['chase (checking)', 'chase (credit card)'],
  ],
  ['Date,Account,Type,Balance\n2025-01-31,Ally,Checking,5\n2025-02-28,Ally,Savings,5', ['ally']],
  ['Date,Institution,Balance\n2025-01-30,Ally,1\n2025-01-31,Chase,2', ['ally', 'chase']],
  ['Date,Bank,Change\n2025-01-31,10,\n2025-02-28,12,2\n2025-03-31,19,7', ['bank']],
  ['Date,Asset,Value\n2025-01-31,House,9\n2025-01-31,Car,2\n2025-02-28,House,8', ['house', 'car']],
  ['Asset,Owner,Jan 2025,Feb 2025\nHouse,Sam,9,8\nCar,Kim,2,1\nBoat,Joint,4,3', ['house', 'car', 'boat']],
  ['Asset,Owner,Jan 2025\nPension,Sam,9\nPension,Kim,2', ['pension (sam)', 'pension (kim)']],
])('the accounts in %j are %j', async (text, names) => {
  expect((await reading(text)).accounts.map(([name]) => name)).toEqual(names);
});

test('a category on the first row of each group reaches the rest', async () => {
  const text = 'Category,Account,Jan 2025\nCash,Ally,100\n,Marcus,50\nCredit cards,Sapphire,20\n,Freedom,7';
  expect((await reading(text)).accounts.map(([, kind]) => kind)).toEqual([
    'cash',
    'cash',
    'credit_card',
    'credit_card',
  ]);
});

test.each([
  ['serial numbers under a date heading', 'Date,Cash\n45322,1\n45351,2'],
  ['short months in order, down', 'Month,Cash\nJan 24,1\nFeb 24,2'],
  ['short months in order, across', 'Account,Jan 24,Feb 24\nCash,1,2'],
  ['a year beside only its first month', 'Year,Month,Cash\n2024,1,1\n,2,2'],
  ['a total under the years', 'Year,Month,Cash\n2024,Jan,1\n2024,Feb,2\nTotal,,3'],
  ['a rule under the headings', 'Date,Cash\n,-\n2024-01-31,1\n2024-02-29,2'],
  ['a quoted last cell before each CRLF', 'Date,Cash\r\n2024-01-31,"1"\r\n2024-02-29,"2"\r\n'],
])('%s', async (_, text) => {
  expect((await reading(text)).netWorths).toEqual({ '2024-01-31': '1.00', '2024-02-29': '2.00' });
});

test('what is passed over is listed', async () => {
  const long = 'x'.repeat(201);
  expect(
    await read(`Date,Cash,Note,Why\n2025-01-31,1,${long},bonus\n2025-02-28,2,,sold it\n2099-01-31,0,,`),
  ).toMatchObject({
    notes: new Map([['2025-01-31', `${long.slice(0, 199)}…`]]),
    counts: { shortenedNotes: 1, future: 1 },
    passedOver: { droppedNotes: ['Why'] },
  });
  expect((await read('Account,Jan 2025,Notes\nCash,1,joint')).passedOver.droppedNotes).toEqual(['Notes']);
});

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const wide = (count) => `Date,${times(count, (n) => `Pot ${n}`)}\n2020-01-01,${times(count, () => 1)}`;

test.each([
  ['mixedCurrencies', 'Date,A,B\n2025-01-31,$1,€2', { names: '$, €' }],
  ['mixedCurrencies', 'Date,A (USD),B (GBP)\n2025-01-31,1,2', { names: 'USD, GBP' }],
  [
    'mixedCurrencies',
    'Date,Name,Value,Currency\n2025-01-31,A,1,EUR\n2025-01-31,B,1,CHF',
    { names: 'EUR, CHF' },
  ],
  ['badDate', 'Date,A\n2025-01-31,1\n\n2025-02-30,2', { row: 4, column: 'Date', text: '2025-02-30' }],
  ['badDate', 'Date,A\n13/01/2025,1\n14/01/2025,1\n01/15/2025,2', { row: 4, text: '01/15/2025' }],
  ['futureDate', 'Date,A\n2027-01-07,1', { row: 2, text: '2027-01-07' }],
  ['twoBalances', 'Date,A\n2025-01-31,1\n2025-01-31,2', { row: 3, name: 'A' }],
  ['extraCells', 'Date,A\n2025-01-31,1,200', { row: 2 }],
  ['cellTooLong', `Date,A\n2025-01-31,1${' '.repeat(30_000)}1`, { row: 2, limit: 5000 }],
  ['cellTooLong', `Date,${'%'.repeat(40_000)}\n2025-01-31,1`, { row: 1 }],
  ['lineTooLong', `Date,A\n2025-01-31,1${','.repeat(600_000)}`, { limit: 500_000 }],
  ['tooManyBalances', 'a\n'.repeat(600_000), {}],
  ['isBackup', '{"format":"net-worth-backup","version":2}', {}],
  ['badQuotes', 'Date,A\n2025-01-31,"1', { row: 2 }],
  ['noAmountColumn', 'Date,Account,X,Y\n2025-01-31,A,1,2', {}],
  ['noHeader', '2025-01-31,1\n2025-02-28,2', {}],
  ['noDates', 'Name,Height\nA,1', {}],
  ['empty', '', {}],
  ['empty', ' \n,,\n', {}],
  ['isJson', '[{"date":"2025-01-31","cash":1}]', {}],
  ['undatedColumns', 'Account,Before,Now\nCash,1,2', { names: 'Before, Now' }],
  ['unnamed', 'Date,Account,Balance\n2025-01-31,A,1\n2025-01-31,,2', { row: 3 }],
  ['transactions', 'Date,Payee,Debit,Credit\n2025-01-31,Bakery,8,\n2025-02-01,Work,,900', {}],
  ['noBalances', 'Date,A\n2025-01-31,\n2025-02-28,', {}],
  ['notUtf8', Buffer.from('Date,Vermögen\n2025-01-31,1', 'latin1').toString(), {}],
  ['notUtf8', Buffer.from('Date,A\n2025-01-31,1', 'utf16le').toString(), {}],
  ['tooManyAccounts', wide(1001), { limit: 1000 }],
])('refusal %#: %s, with all that its message needs', async (problem, text, details) => {
  const error = await read(text).catch((thrown) => thrown);
  expect(error).toMatchObject({ problem, details });
  expect(data.fileErrors[problem].replace(/{{(\w+)}}/g, (all, key) => error.details[key] ?? all)).not.toMatch(
    '{{',
  );
});

test.each([
  ['closed', 'saved'],
  ['open', 'invalid'],
])('the limit of balances counts those that are carried on: %s', async (end, outcome) => {
  const rows = times(500, (n) => `${shiftDays('2021-01-01', n)},1`);
  expect(
    await (await install()).importCsv([wide(1000), ...rows].join('\n'), { answers: { '*': ['asset', end] } }),
  ).toBe(outcome);
});

test('a mangled file is read, asked about or refused with a cause', async () => {
  const folder = `${__dirname}/../fixtures/import`;
  const samples = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
  const anyEdit = fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.constantFrom(...'",;\n-.0 9%(é', '', 'Total', '#REF!', '2025-01-31', '[cash]'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.array(anyEdit, { maxLength: 5 }),
      async (sample, edits) => {
        const text = edits.reduce(
          (all, [place, cut, added]) =>
            all.slice(0, place % sample.length) + added + all.slice((place % sample.length) + cut),
          sample,
        );
        const file = await read(text).catch((error) => expect(data.fileErrors).toHaveProperty(error.problem));
        if (!file?.dates) return;
        const household = { ...NOTHING_STORED, now: NOW };
        const choices = propose(file, household).map((choice, at) => ({
          ...choice,
          use: choice.use ?? (file.columns[at].last < 0 ? 'leaveOut' : 'account'),
        }));
        const plan = { file, choices, replace: false };
        const { snapshots, accounts } = await importChange(plan, household, () => 'id');
        expect(snapshots).toMatchObject(outcomeOf(plan, household).netWorths);
        expect(
          accounts.filter(({ name, balanceAsOf, valuedOn }) => !name || !balanceAsOf || !valuedOn),
        ).toEqual([]);
      },
    ),
    { numRuns: 3000 },
  );
});

test('a long file reads the same wherever its pieces are cut', async () => {
  const rows = times(9000, (n) => `${shiftDays('2000-01-01', n)},"1,00${n % 10}.50","a ""b""\r\nc ${n}"`);
  const file = await read(['Date,Cash,Note', ...rows, ''].join('\r\n'));
  expect(file.columns[0].values).toEqual(times(9000, (n) => 100_050n + BigInt(n % 10) * 100n));
  expect([...file.notes.values()]).toEqual(times(9000, (n) => `a "b"\nc ${n}`));
});

test('1,000 accounts are within the limit', async () => {
  expect((await reading(wide(1000))).netWorths).toEqual({ '2020-01-01': '1000.00' });
});

test('a file over 10 MB is refused unread', async () => {
  const text = jest.fn();
  const app = await install({ files: { pick: (read) => read({ bytes: 10 * 2 ** 20 + 1, text }) } });
  await expect(app.actions.pickCsv()).rejects.toMatchObject({
    problem: 'tooBig',
    details: { megabytes: 10 },
  });
  expect(text).not.toHaveBeenCalled();
});

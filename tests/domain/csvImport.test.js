import { readFileSync } from 'node:fs';

import { mismatches, netWorths, withKind } from '@/services/csv/proposal';
import { readHistory } from '@/services/csv/readHistory';

import { account, snapshot } from '../support/data';
import { install } from '../support/headless';

const sample = (name) => readFileSync(`${__dirname}/../fixtures/import/${name}.csv`, 'utf8');

const RESULTS = {
  'dates-down': {
    '2024-06-12': '39679.75',
    '2024-06-29': '41450.25',
    '2024-07-14': '42290.00',
    '2024-08-01': '42804.50',
  },
  'dates-across': { '2024-10-31': '5790.00', '2024-11-30': '6506.58', '2024-12-31': '6100.10' },
  'row-per-balance': { '2025-01-31': '251099.77', '2025-02-28': '251700.00' },
  'semicolons-title': { '2025-02-03': '7508.80', '2025-06-26': '7950.50' },
  'totals-only': { '2023-06-30': '-17500.50', '2023-07-31': '-16399.75' },
};

const summary = (app) =>
  app.state().accounts.map(({ name, kind, balance, archived }) => [name, kind, balance, archived]);

async function imported(text, data, options) {
  const app = await install(data);
  expect(await app.importCsv(text, options)).toBe('saved');
  return app;
}

async function lineOn(app, date, name) {
  const { lines } = (await app.history()).find((each) => each.date === date);
  return lines.find((line) => line.accountName === name);
}

describe.each(Object.entries(RESULTS))('%s', (name, expected) => {
  test('the preview shows the net worth that is then saved, and agrees with the file’s totals', async () => {
    const app = await install();
    const plan = await app.preview(sample(name));
    const shown = netWorths(plan.history.dates, plan.candidates);
    expect(mismatches(plan.history, shown)).toEqual([]);
    expect(await app.history()).toEqual([]);

    await app.actions.importHistory(plan);
    expect(app.netWorths()).toEqual(expected);
    expect((await app.history()).map(({ netWorth }) => netWorth).reverse()).toEqual(shown);
  });

  test.each([false, true])('importing twice changes nothing (replace: %s)', async (replace) => {
    const app = await imported(sample(name));
    const before = await app.everything();
    expect(await app.importCsv(sample(name), { replace })).toBe('saved');
    expect(await app.everything()).toEqual(before);
  });
});

describe('the samples’ accounts', () => {
  test('a gap carries the last balance forward', async () => {
    const app = await imported(sample('dates-down'));
    expect(await lineOn(app, '2024-07-14', 'Savings')).toMatchObject({ balance: 810_000n });
    expect(summary(app)).toEqual([
      ['Pension', 'investment', 4_300_000n, false],
      ['Savings', 'cash', 830_000n, false],
      ['Visa', 'credit_card', 9550n, false],
      ['Student_Loan', 'loan', 840_000n, false],
    ]);
  });

  test('a total is no account, a card in credit is an asset, and an emptied account is archived', async () => {
    const app = await imported(sample('dates-across'));
    expect(await lineOn(app, '2024-11-30', 'Rewards Card')).toMatchObject({ kind: 'cash', balance: 5618n });
    expect(summary(app)).toEqual([
      ['Checking', 'cash', 99_010n, false],
      ['Old Savings', 'cash', 0n, true],
      ['Brokerage', 'investment', 523_000n, false],
      ['Rewards Card', 'credit_card', 12_000n, false],
    ]);
  });

  test('with a row per balance, an account that stops early stays open unless marked closed', async () => {
    const app = await install();
    const plan = await app.preview(sample('row-per-balance'));
    expect(plan.candidates[2]).toMatchObject({ name: 'House', flag: 'stopsEarly', closed: false });
    plan.candidates[2].closed = true;
    await app.actions.importHistory(plan);
    expect(app.netWorths()).toEqual({ '2025-01-31': '251099.77', '2025-02-28': '1700.00' });
    expect(app.named('House').archived).toBe(true);
  });

  test('in a table, an account that stops early is closed', async () => {
    const app = await imported('Date,Cash,Car\n2025-01-31,1,900\n2025-02-28,2,');
    expect(app.netWorths()).toEqual({ '2025-01-31': '901.00', '2025-02-28': '2.00' });
    expect(app.named('Car').archived).toBe(true);
  });

  test('3.000 is three thousand beside decimal commas', async () => {
    const app = await imported(sample('semicolons-title'));
    expect(await lineOn(app, '2025-02-03', 'Girokonto')).toMatchObject({ balance: 300_000n });
  });

  test('two accounts stand for a file of totals', async () => {
    expect(summary(await imported(sample('totals-only')))).toEqual([
      ['Assets', 'other_asset', 460_025n, false],
      ['Debts', 'other_debt', 2_100_000n, false],
    ]);
  });
});

describe('what the file cannot settle', () => {
  test.each([
    ['dayFirst', { '2025-02-01': '100.00', '2025-03-01': '200.00' }],
    ['monthFirst', { '2025-01-02': '100.00', '2025-01-03': '200.00' }],
  ])('the order of dates is asked: %s', async (dateOrder, expected) => {
    const text = sample('unclear-dates');
    expect(await readHistory(text, {}, '2027-01-06')).toEqual({ about: 'dateOrder', example: '01/02/2025' });
    expect((await imported(text, {}, { answers: { dateOrder } })).netWorths()).toEqual(expected);
  });

  test.each([
    [',', '1250.00'],
    ['.', '1.25'],
  ])('the decimal mark is asked: %s', async (decimalMark, expected) => {
    const text = 'Date;Cash\n2025-01-31;1.250';
    expect(await readHistory(text, {}, '2027-01-06')).toEqual({ about: 'decimalMark', example: '1.250' });
    const app = await imported(text, {}, { answers: { decimalMark } });
    expect(app.netWorths()).toEqual({ '2025-01-31': expected });
  });

  test('a total that differs from our sum is pointed out', async () => {
    const { history, candidates } = await (await install()).preview('Date,Cash,Car,Total\n2025-01-31,1,2,4');
    expect(mismatches(history, netWorths(history.dates, candidates))).toEqual([
      { date: '2025-01-31', name: 'Total', theirs: 400n, ours: 300n },
    ]);
  });

  test('the user can call an account a debt', async () => {
    const app = await install();
    const plan = await app.preview('Date,Cash,Dad\n2025-01-31,500,200');
    plan.candidates[1] = withKind(plan.candidates[1], 'loan');
    await app.actions.importHistory(plan);
    expect(app.netWorths()).toEqual({ '2025-01-31': '300.00' });
  });
});

describe('into a household', () => {
  const FILE = 'Date,SAVINGS\n2025-01-31,100\n2025-02-28,200';
  const savings = (balanceAsOf) => account('Savings', 'investment', 999, { balanceAsOf });

  test.each([
    ['2025-02-27', 20_000n, '2025-02-28'],
    ['2025-03-01', 99_900n, '2025-03-01'],
  ])('names match in any case, and the newest balance wins (live as of %s)', async (asOf, balance, after) => {
    const app = await imported(FILE, { accounts: [savings(asOf)] });
    expect(app.state().accounts).toMatchObject([
      { id: 'Savings', name: 'Savings', kind: 'investment', balance, balanceAsOf: after },
    ]);
    expect(await app.actions.loadAccountHistory('Savings')).toHaveLength(2);
  });

  test.each([
    [false, '999.00'],
    [true, '100.00'],
  ])('a date that has a snapshot (replace: %s)', async (replace, january) => {
    const accounts = [savings('2025-01-31')];
    const snapshots = [snapshot('2025-01-31', accounts, { note: 'Mine' })];
    const app = await imported(FILE, { accounts, snapshots }, { replace });
    expect(app.netWorths()).toEqual({ '2025-01-31': january, '2025-02-28': '200.00' });
    expect(app.state().snapshots[1]).toMatchObject({ id: '2025-01-31', note: 'Mine' });
  });

  test.each([
    ['an overdraft', 'Checking', 'cash', [100, -50, 70], ['100.00', '-50.00', '70.00']],
    ['a card in credit', 'Visa', 'credit_card', [410, -56, 120], ['-410.00', '56.00', '-120.00']],
    ['a signed card in credit', 'Visa', 'credit_card', [-410, 56, -120], ['-410.00', '56.00', '-120.00']],
  ])('%s at the end of one import keeps its sign in the next', async (_, name, kind, values, expected) => {
    const rows = [`Date,${name}`, ...values.map((value, index) => `2025-0${index + 1}-28,${value}`)];
    const app = await imported(rows.slice(0, -1).join('\n'));
    await app.importCsv(rows.join('\n'), { replace: true });
    expect(Object.values(app.netWorths()).reverse()).toEqual(expected);
    expect(app.state().accounts).toMatchObject([{ name, kind }]);
  });

  test('a name is the same with straight or curled quotes', async () => {
    const accounts = [account('Sam’s pot', 'cash', 1, { balanceAsOf: '2025-01-01' })];
    const text = "Date,Account,Balance\n2025-01-31,Sam's pot,5\n2025-02-28,SAM’S  POT,6";
    const app = await imported(text, { accounts });
    expect(app.netWorths()).toEqual({ '2025-01-31': '5.00', '2025-02-28': '6.00' });
    expect(summary(app)).toEqual([['Sam’s pot', 'cash', 600n, false]]);
  });

  test('a side that the user chose holds against our guess', async () => {
    const accounts = [account('Visa prepaid', 'cash', 5, { balanceAsOf: '2025-01-31' })];
    const app = await imported('Date,Visa prepaid\n2025-01-31,5\n2025-02-28,6', { accounts });
    expect(app.netWorths()).toEqual({ '2025-01-31': '5.00', '2025-02-28': '6.00' });
  });

  test('a sixth active account needs Full Access, and the same plan works after buying it', async () => {
    const app = await install({ full: false, accounts: [savings('2025-01-01')] });
    const before = await app.everything();
    const plan = await app.preview('Date,A,B,C,D,E\n2025-01-31,1,2,3,4,5');
    expect(await app.actions.importHistory(plan)).toBe('locked');
    expect(await app.everything()).toEqual(before);

    await app.actions.buy('yearly');
    expect(await app.actions.importHistory(plan)).toBe('saved');
    expect(app.state().accounts).toHaveLength(6);
  });

  test('closed accounts do not count towards the free five', async () => {
    const text = 'Date,A,B,C,D,E,F\n2025-01-31,1,2,3,4,5,6\n2025-02-28,1,2,3,4,5,';
    expect((await imported(text, { full: false })).state().accounts).toHaveLength(6);
  });
});

test('a bad cell is named, and nothing is written', async () => {
  const app = await install();
  await expect(app.importCsv(sample('bad-cell'))).rejects.toMatchObject({
    problem: 'badAmount',
    details: { row: 3, column: 'Savings', text: '#REF!' },
  });
  expect(await app.everything()).toMatchObject({ accounts: [], history: [] });
});

import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { FOUR_ACCOUNTS } from '../support/data';
import { install } from '../support/headless';

const sample = (name) => readFileSync(`${__dirname}/../fixtures/import/${name}.csv`, 'utf8');
const inMonths = (...figures) =>
  Object.fromEntries(figures.map((figure, at) => [['2026-01-31', '2026-02-28', '2026-03-31'][at], figure]));

/** Each file's net worths, and the answer to each question that it asks. */
const SAMPLES = {
  'dates-down': [
    {
      '2024-06-12': '39679.75',
      '2024-06-29': '41450.25',
      '2024-07-14': '42290.00',
      '2024-08-01': '42804.50',
    },
  ],
  'dates-across': [{ '2024-10-31': '5790.00', '2024-11-30': '6506.58', '2024-12-31': '6100.10' }],
  'row-per-balance': [{ '2025-01-31': '251099.77', '2025-02-28': '251700.00' }, { House: 'open' }],
  'semicolons-title': [{ '2025-02-03': '7508.80', '2025-06-26': '7950.50' }],
  'totals-only': [{ '2023-06-30': '-17500.50', '2023-07-31': '-16399.75' }],
  computed: [inMonths('155000.00', '157400.00'), { 'Home equity': 'leaveOut', Liquid: 'leaveOut' }],
  'unknown-names': [
    inMonths('44300.00', '45500.00'),
    { Sapphire: 'liability', Fidelity: 'asset', 'FI number': 'leaveOut' },
  ],
  'odd-names': [inMonths('168000.00', '168800.00')],
  'stops-early': [inMonths('317000.00', '305100.00', '305200.00'), { House: 'open', Car: 'closed' }],
  'type-column': [inMonths('292000.00', '293100.00')],
  sections: [inMonths('-8400.00', '-8000.00')],
  'year-and-month': [{ '2025-12-31': '-2000.00', '2026-01-31': '-1800.00' }],
  'years-across': [{ '2023-12-31': '-2000.00', '2024-12-31': '-1800.00', '2025-12-31': '-1600.00' }],
  'months-to-come': [{ '2026-11-30': '51000.00', '2026-12-31': '52100.00' }],
  'twice-a-day': [inMonths('1937.50', '2020.00')],
  'no-dates': [{ '2027-01-06': '2400.55' }],
  flows: [
    { '2026-11-30': '27100.00', '2026-12-31': '27650.00' },
    { 'Interest on savings': 'leaveOut', 'Paid into pension': 'leaveOut' },
  ],
  'unfilled-month': [{ '2026-11-30': '1610.00', '2026-12-31': '1730.00' }],
  'overdrawn-last': [{ '2026-10-31': '5900.00', '2026-11-30': '6100.00', '2026-12-31': '4880.00' }],
  'untidy-cells': [
    { '2026-10-31': '3000.00', '2026-11-30': '3150.00', '2026-12-31': '3300.00' },
    { 'Old savings': 'closed', 'Column D': 'leaveOut', MoM: 'leaveOut' },
  ],
};

const RESAVED = {
  commas: (rows) => Papa.unparse(rows),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  pipes: (rows) => Papa.unparse(rows, { delimiter: '|' }),
  'quotes everywhere': (rows) => Papa.unparse(rows, { quotes: true }),
  'carriage returns': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'mixed line ends': (rows) => Papa.unparse(rows).replace('\r\n', '\n'),
  capitals: (rows) => Papa.unparse(rows).toUpperCase(),
  'small letters': (rows) => Papa.unparse(rows).toLowerCase(),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [[''], row, row.map(() => '')])),
  'empty columns': (rows) => Papa.unparse(rows.map((row) => ['', ...row, ''])),
  'title rows': (rows) => `Our money\nExported on,2026-03-01\n\n${Papa.unparse(rows)}`,
  'a footer': (rows) => `${Papa.unparse(rows)}\n\nChecked by Sam`,
  'a separator line': (rows) => `sep=;\n${Papa.unparse(rows, { delimiter: ';' })}`,
};

const inAnyCase = (answers) =>
  Object.fromEntries(
    Object.entries(answers).flatMap(([name, answer]) =>
      [name, name.toUpperCase(), name.toLowerCase()].map((each) => [each, answer]),
    ),
  );

describe.each(Object.entries(SAMPLES))('%s', (name, [expected, answers = {}]) => {
  test('asks only what it cannot settle, and saves what the preview showed', async () => {
    const app = await install();
    const plan = await app.preview(sample(name), { answers });
    expect(plan.asked.map((each) => each.replace(' ends', ''))).toEqual(Object.keys(answers));
    expect(plan.outcome.mismatch).toBeUndefined();
    expect(await app.history()).toEqual([]);

    expect(await app.actions.importHistory(plan)).toBe('saved');
    expect(app.netWorths()).toEqual(expected);
    expect((await app.history()).reverse()).toMatchObject(plan.outcome.netWorths);
    expect(plan.outcome.dashboard).toEqual({ now: 0n, after: plan.outcome.netWorths.at(-1).netWorth });
  });

  test.each([false, true])('importing twice changes nothing (replace: %s)', async (replace) => {
    const app = await install();
    await app.importCsv(sample(name), { answers });
    const before = await app.backUp();
    expect(await app.importCsv(sample(name), { answers, replace })).toBe('saved');
    expect(JSON.parse(await app.backUp())).toEqual(JSON.parse(before));
  });

  test('reads the same however it is saved', async () => {
    const app = await install();
    const delimiter = name === 'semicolons-title' ? ';' : ',';
    const rows = Papa.parse(sample(name), { delimiter, skipEmptyLines: true }).data;
    const reading = async (text) => {
      const { outcome, file, choices } = await app.preview(text, {
        answers: { ...inAnyCase(answers), 'Column E': 'leaveOut' },
      });
      const columns = choices.map(({ use, kind, isClosed }, at) => [
        file.columns[at].name.toLowerCase().replace(/^column .$/, ''),
        use,
        kind,
        isClosed,
      ]);
      return { columns, netWorths: outcome.netWorths };
    };
    const clean = await reading(sample(name));
    for (const [way, resave] of Object.entries(RESAVED))
      expect([way, await reading(resave(rows)).catch(String)]).toEqual([way, clean]);
  });
});

async function imported(name) {
  const app = await install();
  await app.importCsv(sample(name), { answers: SAMPLES[name][1] });
  return app;
}

const summary = (app) =>
  app.state().accounts.map(({ name, kind, balance, archived }) => [name, kind, balance, archived]);

async function lineOn(app, date, name) {
  const { lines } = (await app.history()).find((each) => each.date === date);
  return lines.find((line) => line.accountName === name);
}

test('a gap carries the last balance forward', async () => {
  const app = await imported('dates-down');
  expect(await lineOn(app, '2024-07-14', 'Savings')).toMatchObject({ balance: 810_000n });
  expect(summary(app)).toEqual([
    ['Pension', 'investment', 4_300_000n, false],
    ['Savings', 'cash', 830_000n, false],
    ['Visa', 'credit_card', 9550n, false],
    ['Student_Loan', 'loan', 840_000n, false],
  ]);
});

test('a total is no account, a card in credit is an asset, and an emptied account is archived', async () => {
  const app = await imported('dates-across');
  expect(await lineOn(app, '2024-11-30', 'Rewards Card (in credit)')).toMatchObject({
    kind: 'cash',
    balance: 5618n,
  });
  expect(summary(app)).toEqual([
    ['Checking', 'cash', 99_010n, false],
    ['Old Savings', 'cash', 0n, true],
    ['Brokerage', 'investment', 523_000n, false],
    ['Rewards Card', 'credit_card', 12_000n, false],
    ['Rewards Card (in credit)', 'cash', 0n, true],
  ]);
});

test('3.000 is three thousand beside decimal commas', async () => {
  expect(await lineOn(await imported('semicolons-title'), '2025-02-03', 'Girokonto')).toMatchObject({
    balance: 300_000n,
  });
});

test('two accounts stand for a file of totals', async () => {
  expect(summary(await imported('totals-only'))).toEqual([
    ['Assets', 'other_asset', 460_025n, false],
    ['Debts', 'other_debt', 2_100_000n, false],
  ]);
});

test('section headings give the kinds, and a closed account is archived', async () => {
  expect(summary(await imported('sections')).map(([, kind]) => kind)).toEqual([
    'cash',
    'credit_card',
    'loan',
  ]);
  expect(summary(await imported('stops-early')).map(([, , , archived]) => archived)).toEqual([
    false,
    false,
    true,
  ]);
});

test('a sheet of nicknames continues the user’s four accounts, and next month asks nothing, after a restore too', async () => {
  const answers = {
    Checking: 'Chase Checking',
    'Rainy day': 'Ally Savings',
    VG: 'Vanguard Brokerage',
    Visa: 'Sapphire Visa',
    Liquid: 'leaveOut',
  };
  const app = await install({ accounts: FOUR_ACCOUNTS });
  const plan = await app.preview(sample('nicknames'), { answers });
  expect([plan.asked, plan.outcome.sumsMatch]).toEqual([Object.keys(answers), true]);
  await app.actions.importHistory(plan);
  expect(app.netWorths()).toEqual({ '2026-11-30': '79080.00', '2026-12-31': '79600.00' });
  expect([app.state().accounts.length, app.state().position.totals.netWorth]).toEqual([4, 7_960_000n]);

  const backup = await app.backUp();
  const restored = await install();
  await restored.restore(backup);
  const next = await restored.preview(`${sample('nicknames')}Jan 2027,1,20,300,4,21,317\n`);
  expect([next.asked, next.outcome.dashboard.after]).toEqual([[], 31_700n]);
});

test('an overdrawn account stays cash, and a later import finds its companion', async () => {
  const app = await imported('overdrawn-last');
  expect(summary(app).slice(0, 2)).toEqual([
    ['Checking', 'cash', 0n, false],
    ['Checking (overdrawn)', 'other_debt', 12_000n, false],
  ]);
  expect(await app.importCsv('Date,Checking,Savings\n2027-01-05,1000,5000')).toBe('saved');
  expect(summary(app)).toEqual([
    ['Checking', 'cash', 100_000n, false],
    ['Checking (overdrawn)', 'other_debt', 0n, true],
    ['Savings', 'cash', 500_000n, false],
  ]);
});

test('a bad cell is named, and nothing is written unasked', async () => {
  const app = await install();
  const plan = await app.preview(sample('bad-cell'));
  expect(plan.file.columns[0].unreadable.first).toEqual({ row: 3, column: 'Savings', text: '#REF!' });
  expect(await app.actions.importHistory(plan)).toBe('invalid');
});

test.each([
  ['dayFirst', { '2025-02-01': '100.00', '2025-03-01': '200.00' }],
  ['monthFirst', { '2025-01-02': '100.00', '2025-01-03': '200.00' }],
])('the order of dates is asked: %s', async (dateOrder, expected) => {
  const [app, text] = [await install(), sample('unclear-dates')];
  expect((await app.preview(text)).question).toMatchObject({ about: 'dateOrder', example: '01/02/2025' });
  await app.importCsv(text, { format: { dateOrder } });
  expect(app.netWorths()).toEqual(expected);
});

test.each([
  ['repeating-shops', 'transactions', {}],
  ['transactions', 'transactions', {}],
  ['cut-off', 'cutOff', { row: 3 }],
])('%s is refused, and nothing is written', async (name, problem, details) => {
  const app = await install();
  await expect(app.importCsv(sample(name))).rejects.toMatchObject({ problem, details });
  expect(await app.everything()).toMatchObject({ accounts: [], history: [] });
});

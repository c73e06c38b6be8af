import { asAccount, asNew, withChoice } from '@/services/csv';

import { account, NOW, snapshot } from '../support/data';
import { install, launch } from '../support/headless';

const summary = (app) =>
  app.state().accounts.map(({ name, kind, balance, archived }) => [name, kind, balance, archived]);

async function imported(text, data, options) {
  const app = await install(data);
  expect(await app.importCsv(text, options)).toBe('saved');
  return app;
}

const NEW = { answers: { '*': 'new' } };

const previewOf = async (text, options) => (await install()).preview(text, options);

describe('what the file cannot settle', () => {
  test.each([
    [',', '1250.00'],
    ['.', '1.25'],
  ])('the decimal mark is asked: %s', async (decimalMark, expected) => {
    const text = 'Date;Cash\n2025-01-31;1.250';
    expect((await previewOf(text)).question).toMatchObject({ about: 'decimalMark', example: '1.250' });
    const app = await imported(text, {}, { format: { decimalMark } });
    expect(app.netWorths()).toEqual({ '2025-01-31': expected });
  });

  test.each([
    ['a name that says nothing', 'Date,Cash,Dad\n2025-01-31,500,200', ['Dad']],
    [
      'a name that only mentions a kind',
      'Date,Savings goal,Loan to Bob\n2025-01-31,500,200',
      ['Savings goal', 'Loan to Bob'],
    ],
    ['an account that stops early', 'Date,Cash,Car\n2025-01-31,1,900\n2025-02-28,2,', ['Car ends']],
    ['a "Debt" that sums nothing', 'Date,Cash,Visa,Debt\n2025-01-31,500,20,300', ['Debt']],
    [
      'a quantity and a price',
      'Date,BTC,BTC price,Bitcoin\n2025-01-31,0.5,40000,20000\n2025-02-28,0.6,50000,30000',
      ['BTC', 'BTC price'],
    ],
  ])('%s is asked about, and the import waits', async (_, text, asked) => {
    const app = await install();
    const plan = await app.preview(text);
    expect(plan.asked).toEqual(asked);
    expect(await app.actions.importHistory(plan)).toBe('invalid');
  });

  test('the user can make a column any kind, one of their accounts, or put a left-out one back', async () => {
    const accounts = [account('Mine', 'cash', 1, { balanceAsOf: '2025-01-01' })];
    const app = await install({ accounts });
    const plan = await app.preview('Date,Cash,Dad,Total\n2025-01-31,500,200,9');
    plan.choices = [asAccount(accounts[0]), asNew('loan'), asNew('crypto')].reduce(
      (choices, answer, index) => withChoice(choices, index, answer),
      plan.choices,
    );
    await app.actions.importHistory(plan);
    expect(summary(app)).toEqual([
      ['Mine', 'cash', 50_000n, false],
      ['Dad', 'loan', 20_000n, false],
      ['Total', 'crypto', 900n, false],
    ]);
  });
});

describe('the file’s own total', () => {
  test.each([
    ['every date agrees', '3', '7', true],
    ['one date has no total', '', '7', false],
    ['one date differs', '3', '8', false],
  ])('%s', async (_, first, second, sumsMatch) => {
    const { outcome } = await previewOf(
      `Date,Cash,Car,Total\n2025-01-31,1,2,${first}\n2025-02-28,3,4,${second}`,
    );
    expect(outcome.sumsMatch).toBe(sumsMatch);
  });

  test('one that adds the debts in does not turn them into assets', async () => {
    const { outcome } = await previewOf('Date,Cash,Visa,Total\n2025-01-31,100,30,130');
    expect(outcome).toMatchObject({ netWorths: [{ netWorth: 7000n }], mismatch: { culprit: 'Visa' } });
  });

  test('a difference names the column that would explain it', async () => {
    const { outcome } = await previewOf('Date,Cash,Car,Total\n2025-01-31,10,25,10\n2025-02-28,30,47,30');
    expect(outcome.mismatch).toEqual({
      count: 2,
      date: '2025-01-31',
      name: 'Total',
      theirs: 1000n,
      ours: 3500n,
      culprit: 'Car',
    });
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

  test('a history of totals leaves the Dashboard as it is', async () => {
    const app = await install({ accounts: [account('Savings', 'cash', 100_000)] });
    const plan = await app.preview('Date,Net worth\n2026-10-31,98000\n2026-12-31,99000', NEW);
    expect(plan.outcome.dashboard).toEqual({ now: 10_000_000n, after: 10_000_000n });
    await app.actions.importHistory(plan);
    expect(app.netWorths()).toEqual({ '2026-10-31': '98000.00', '2026-12-31': '99000.00' });
    expect(app.named('Net worth').archived).toBe(true);
  });

  test('an account whose last date is older than the user’s balances arrives archived', async () => {
    const app = await imported('Date,Old car\n2019-01-31,4000', { accounts: [savings('2026-12-01')] }, NEW);
    expect(app.named('Old car').archived).toBe(true);
  });

  test('this year again, a month later, adds nothing', async () => {
    const text = 'Year,Savings\n2026,100\n2027,200';
    await imported(text);
    const app = await launch({ clock: () => new Date(NOW.getTime() + 33 * 86_400_000) });
    await app.actions.editAccount(app.named('Savings'), { balance: 25_000n });
    await app.importCsv(text);
    expect(app.netWorths()).toEqual({ '2026-12-31': '100.00', '2027-01-06': '200.00' });
    expect(app.named('Savings').balance).toBe(25_000n);
  });

  test.each([false, true])(
    'this month again, two days later, adds nothing (replace: %s)',
    async (replace) => {
      const text = 'Month,Savings\nDec 2026,100\nJan 2027,200';
      await imported(text);
      const app = await launch({ clock: () => new Date(NOW.getTime() + 2 * 86_400_000) });
      await app.actions.editAccount(app.named('Savings'), { balance: 25_000n });
      expect(await app.importCsv(text, { replace })).toBe('saved');
      expect(app.netWorths()).toEqual({ '2026-12-31': '100.00', '2027-01-06': '200.00' });
      expect(app.named('Savings').balance).toBe(25_000n);
    },
  );

  test.each([
    ['an overdraft', 'Checking', 'cash', [100, -50, 70], ['100.00', '-50.00', '70.00']],
    ['a card in credit', 'Visa', 'credit_card', [410, -56, 120], ['-410.00', '56.00', '-120.00']],
    ['a signed card in credit', 'Visa', 'credit_card', [-410, 56, -120], ['-410.00', '56.00', '-120.00']],
  ])('%s at the end of one import keeps its sign in the next', async (_, name, kind, values, expected) => {
    const rows = [`Date,${name}`, ...values.map((value, index) => `2025-0${index + 1}-28,${value}`)];
    const app = await imported(rows.slice(0, -1).join('\n'));
    await app.importCsv(rows.join('\n'), { replace: true });
    expect(Object.values(app.netWorths()).reverse()).toEqual(expected);
    expect(app.state().accounts).toMatchObject([
      { name, kind },
      { archived: true, balance: 0n },
    ]);
  });

  test('a column that stops early is asked about, for the user’s own account too', async () => {
    const app = await install({ accounts: [savings('2025-01-01'), account('Car', 'vehicle', 9)] });
    const plan = await app.preview('Date,Savings,Car\n2025-01-31,1,9\n2025-02-28,2,', {
      answers: { Car: 'closed' },
    });
    expect([plan.asked, plan.outcome.dashboard.after]).toEqual([['Car ends'], 200n]);
  });

  test('units and shares are asked about once, and a whole counts by the share', async () => {
    const accounts = [
      account('Bitcoin', 'crypto', 8000, {
        factor: { mode: 'units', value: 10n ** 7n, price: 8n * 10n ** 12n },
      }),
      account('Flat', 'real_estate', 190_000, {
        factor: { mode: 'share', value: 50n * 10n ** 8n, price: 38_000_000n },
      }),
    ];
    const [app, text] = [await install({ accounts }), 'Date,Bitcoin,Flat\n2026-12-31,0.12345678,385000'];
    const plan = await app.preview(text, { answers: { Bitcoin: 'leaveOut', Flat: ['Flat', 'whole'] } });
    expect([plan.asked, await app.actions.importHistory(plan)]).toEqual([['Bitcoin', 'Flat'], 'saved']);
    expect(app.state().accounts).toMatchObject([
      { balance: 800_000n },
      { balance: 19_250_000n, factor: { price: 38_500_000n } },
    ]);
    const next = await app.preview(`${text}\n2027-01-05,0.2,390000`);
    expect([next.asked, next.outcome.netWorths.at(-1).netWorth]).toEqual([[], 19_500_000n]);
  });

  test('a total larger than any balance is refused as an account', async () => {
    expect(await (await install()).importCsv('Date,Net worth\n2026-12-31,9000000000000')).toBe('invalid');
  });

  test('a name is the same with straight or curled quotes', async () => {
    const accounts = [account('Sam’s pot', 'cash', 1, { id: 'pot', balanceAsOf: '2025-01-01' })];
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
    const plan = await app.preview('Date,Cash,Car,House,Pension,Visa\n2025-01-31,1,20,300,4000,50000', NEW);
    expect(await app.actions.importHistory(plan)).toBe('locked');
    expect(await app.everything()).toEqual(before);

    await app.actions.buy('yearly');
    expect(await app.actions.importHistory(plan)).toBe('saved');
    expect(app.state().accounts).toHaveLength(6);
  });

  test('closed accounts do not count towards the free five', async () => {
    const text =
      'Date,Cash,Car,House,Pension,Visa,Boat\n2025-01-31,1,20,300,4000,50000,6\n2025-02-28,1,20,300,4000,50000,';
    const app = await imported(text, { full: false }, { answers: { Boat: 'closed' } });
    expect(app.state().accounts).toHaveLength(6);
  });
});

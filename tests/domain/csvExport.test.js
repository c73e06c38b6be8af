import * as fc from 'fast-check';

import { account, FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';
import { install } from '../support/headless';
import { anyHousehold } from '../support/households';

async function exported(app) {
  await app.actions.exportCsv('save');
  return app.files.saved.at(-1).text;
}

const totals = (app) =>
  app.state().snapshots.map(({ date, totalAssets, totalLiabilities, netWorth, note }) => ({
    date,
    totalAssets,
    totalLiabilities,
    netWorth,
    note,
  }));

test('dates go down the side, oldest first, with debts negative', async () => {
  const snapshots = [
    snapshot('2026-11-30', HOUSEHOLD.slice(0, 1)),
    snapshot('2026-12-31', HOUSEHOLD, { note: 'New car, "used"' }),
  ];
  const app = await install({ snapshots });
  expect((await exported(app)).split('\r\n')).toEqual([
    '\ufeffDate,Cash [cash],Car [vehicle],Visa [credit_card],Net worth,Currency,Note',
    '2026-11-30,5000.00,,,5000.00,EUR,',
    '2026-12-31,5000.00,12000.00,-1500.00,15500.00,EUR,"New car, ""used"""',
    '',
  ]);
  expect(app.files.saved).toMatchObject([{ name: 'net-worth-2027-01-06.csv', mimeType: 'text/csv' }]);
});

test.each(['=SUM(A1)', '+1+1', '-1+1', '@A1', "'=x"])(
  '%s stays text, and comes back as it was',
  async (formula) => {
    const snapshots = [snapshot('2026-12-31', [account(formula, 'cash', 1)], { note: formula })];
    const text = await exported(await install({ snapshots }));
    expect(text).toContain(`Date,"'${formula} [cash]",`);
    expect(text).toContain(`EUR,"'${formula}"`);

    const app = await install();
    await app.importCsv(text);
    expect(await app.history()).toMatchObject([{ note: formula, lines: [{ accountName: formula }] }]);
  },
);

describe('our own file asks nothing, and reads back', () => {
  const CARS = [account('Car', 'loan', 4000, { id: 'loan' }), account('Car', 'vehicle', 9000)];

  test('a loan and a vehicle with one name keep their balances', async () => {
    const text = await exported(await install({ snapshots: [snapshot('2026-12-31', CARS)] }));
    const accounts = [...CARS].reverse().map((car, sortOrder) => ({ ...car, sortOrder, balance: 1n }));
    const app = await install({ accounts });
    await app.importCsv(text);
    expect(app.state().accounts.map(({ kind, balance }) => [kind, balance])).toEqual([
      ['vehicle', 900_000n],
      ['loan', 400_000n],
    ]);
  });

  test('a card at zero stays active, a closed account is archived, and a day that we flew back from is kept', async () => {
    const card = account('Visa', 'credit_card', 0);
    const snapshots = [
      snapshot('2027-01-07', [card], { note: 'n/a' }),
      snapshot('2026-12-31', [card, CARS[1]]),
    ];
    const text = await exported(await install({ snapshots }));
    const app = await install();
    await app.importCsv(text);
    expect(app.state().accounts).toMatchObject([
      { name: 'Visa', archived: false },
      { name: 'Car', archived: true },
    ]);
    expect(app.state().snapshots[0]).toMatchObject({ date: '2027-01-07', note: 'n/a' });
  });

  test('also with broken text that an earlier release stored', async () => {
    const snapshots = [snapshot('2026-12-31', [account('Pot \ufffd', 'cash', 1)], { note: '\ufffd!' })];
    const text = await exported(await install({ snapshots }));
    const app = await install();
    await app.importCsv(text);
    expect(await app.history()).toMatchObject([{ note: '!', lines: [{ accountName: 'Pot' }] }]);
  });
});

test('the free tier exports only the history that it can see', async () => {
  const text = await exported(await install({ full: false, snapshots: FIVE_MONTHS }));
  expect(text.match(/^\d{4}-\d\d/gm)).toEqual(['2026-10', '2026-11', '2026-12']);
});

test('any export reads back to the same totals, on a new install and over its own household', async () => {
  await fc.assert(
    fc.asyncProperty(anyHousehold, async (household) => {
      const source = await install(household);
      const [expected, text] = [totals(source), await exported(source)];
      expect(await source.importCsv(text, { replace: true, answers: { __proto__: null, '*': 'new' } })).toBe(
        'saved',
      );
      expect(totals(source)).toEqual(expected);

      const fresh = await install();
      expect(await fresh.importCsv(text)).toBe('saved');
      expect(totals(fresh)).toEqual(expected);
      const newestNames = async (app) =>
        (await app.history())[0].lines.map(({ accountName }) => accountName).sort();
      expect(await newestNames(fresh)).toEqual(
        household.snapshots[0].lines.map(({ accountName }) => accountName).sort(),
      );
    }),
    { numRuns: 80 },
  );
});

/** Random households, written as people keep their sheets. */
import * as fc from 'fast-check';
import Papa from 'papaparse';

import { sideOf } from '@/domain/kind';
import { toDecimal } from '@/domain/money';

import { install } from '../support/headless';

const NAMES = {
  cash: ['Checking', 'Joint savings', 'Marcus', 'Rainy day', 'Savings 4.5%'],
  investment: ['Pension', 'Fidelity', 'Total Stock Market', 'Work plan'],
  real_estate: ['House', 'Elm Street', 'Flat (50%)'],
  other_asset: ['Loan to Bob', 'Watch'],
  mortgage: ['Mortgage', 'Nationwide'],
  credit_card: ['Visa', 'Sapphire'],
  loan: ['Car loan', 'Dad', 'Car finance', 'Debt'],
};
const ACCOUNTS = Object.entries(NAMES).flatMap(([kind, names]) => names.map((name) => ({ name, kind })));
const DATES = ['2025-01-31', '2025-02-28', '2025-03-31', '2025-04-30', '2025-05-31', '2025-06-30'];

const isDebt = ({ kind }) => sideOf(kind) === 'liability';
const total = (values) => values.reduce((sum, value) => sum + value, 0n);

const anySheet = fc.record({
  accounts: fc.shuffledSubarray(ACCOUNTS, { minLength: 1, maxLength: 9 }),
  dateCount: fc.integer({ min: 2, max: DATES.length }),
  seed: fc.integer({ min: 1, max: 2 ** 30 }),
  layout: fc.constantFrom('down', 'across', 'lines'),
  debtSign: fc.constantFrom(1n, -1n),
  extras: fc.subarray(['Equity', 'Liquid', 'Total assets', 'Total debts', 'Net worth', 'Movement', 'Target']),
  delimiter: fc.constantFrom(',', ';', '\t'),
  isNewestFirst: fc.boolean(),
});

/** An account may start late, skip a month in which nothing changed, and stop early, sold or not. */
function withHistory(account, index, dateCount, random) {
  const isFirst = index === 0;
  const start = !isFirst && random(6) === 0 ? random(dateCount) : 0;
  const end = !isFirst && random(6) === 0 ? start + random(dateCount - start) : dateCount - 1;
  const isClosed = random(2) === 0;
  const [held, written] = [[], []];
  for (let at = 0; at < dateCount; at += 1) {
    const isWritten = at === start || at === end || (at > start && at < end && (isFirst || random(5) > 0));
    written.push(isWritten ? BigInt(1000 + random(30_000_000)) : undefined);
    held.push(at > end && isClosed ? 0n : (written[at] ?? held[at - 1] ?? 0n));
  }
  return { ...account, held, written, isClosed };
}

function build({ accounts: chosen, dateCount, seed, layout, debtSign, extras, delimiter, isNewestFirst }) {
  let state = seed;
  const random = (below) => (state = (state * 48_271) % 2_147_483_647) % below;
  const accounts = chosen.map((account, index) => withHistory(account, index, dateCount, random));
  const dates = DATES.slice(0, dateCount);
  const worthOf = (some) =>
    dates.map((_, at) => total(some.map((each) => (isDebt(each) ? -each.held[at] : each.held[at]))));
  const [assets, debts] = [accounts.filter((each) => !isDebt(each)), accounts.filter(isDebt)];
  const netWorths = worthOf(accounts);
  const formulas = {
    Equity: assets[0] && debts[0] && worthOf([assets[0], debts[0]]),
    Liquid: assets[1] && worthOf(assets.slice(0, 2)),
    'Total assets': assets[0] && worthOf(assets),
    'Total debts': debts[0] && worthOf(debts).map((value) => -value * debtSign),
    'Net worth': netWorths,
    Movement: netWorths.map((value, at) => (at > 0 ? value - netWorths[at - 1] : undefined)),
    Target: dates.map(() => 90_000_000n),
  };
  const columns = [
    ...accounts.map((each) => [
      each.name,
      each.written.map((value) => value && value * (isDebt(each) ? debtSign : 1n)),
    ]),
    ...extras.filter((name) => formulas[name]).map((name) => [name, formulas[name]]),
  ];
  const cell = (value) => (value === undefined ? '' : toDecimal(value));
  const order = isNewestFirst ? [...dates.keys()].reverse() : [...dates.keys()];
  const rows = {
    down: [
      ['Date', ...columns.map(([name]) => name)],
      ...order.map((at) => [dates[at], ...columns.map(([, values]) => cell(values[at]))]),
    ],
    across: [
      ['Account', ...order.map((at) => dates[at])],
      ...columns.map(([name, values]) => [name, ...order.map((at) => cell(values[at]))]),
    ],
    lines: [
      ['Date', 'Account', 'Balance'],
      ...order.flatMap((at) => columns.map(([name, values]) => [dates[at], name, cell(values[at])])),
    ],
  };
  return {
    text: Papa.unparse(rows[layout], { delimiter }),
    answers: Object.fromEntries([
      ...extras.map((name) => [name, 'leaveOut']),
      ...accounts.map(({ name, kind, isClosed }) => [name, [sideOf(kind), isClosed ? 'closed' : 'open']]),
    ]),
    netWorths: Object.fromEntries(dates.map((date, at) => [date, toDecimal(netWorths[at])])),
  };
}

test('answering only what is asked always gives the true net worths', async () => {
  const app = await install();
  await fc.assert(
    fc.asyncProperty(anySheet.map(build), async ({ text, answers, netWorths }) => {
      const { outcome } = await app.preview(text, { answers });
      expect(
        Object.fromEntries(outcome.netWorths.map(({ date, netWorth }) => [date, toDecimal(netWorth)])),
      ).toEqual(netWorths);
      expect(outcome.mismatch).toBeUndefined();
    }),
    { numRuns: 600 },
  );
});

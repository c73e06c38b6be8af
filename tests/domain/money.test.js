import * as fc from 'fast-check';

import { parseAmount, plainText } from '@/domain/amountText';
import { compareAccounts } from '@/domain/comparison';
import { abs, fromDecimal, MAX_BALANCE, permilleChange, shares, toDecimal } from '@/domain/money';
import { movementBetween } from '@/domain/movement';
import { totalsOf } from '@/domain/totals';
import { describeLocale } from '@/utils/deviceLocale';
import { amountFormat } from '@/utils/formatAmount';

import { cents } from '../support/data';
import { anyBalance, anyKind } from '../support/households';

const DEBTS = ['mortgage', 'loan', 'credit_card', 'other_debt'];
const add = (amounts) => amounts.reduce((total, amount) => total + amount, 0n);
const worth = (lines) => add(lines.map(({ kind, balance }) => (DEBTS.includes(kind) ? -balance : balance)));

const locale = (regionCode, decimalSeparator, digitGroupingSeparator) =>
  describeLocale({ regionCode, decimalSeparator, digitGroupingSeparator }, {});
const ENGLISH = amountFormat(locale('US', '.', ','), true);

const anyLocale = fc
  .tuple(
    fc.constantFrom('US', 'IN', null),
    fc.constantFrom('.', ',', '٫', null),
    fc.constantFrom('.', ',', ' ', '\u00a0', '\u202f', "'", '’', '٬', '', null),
  )
  .map((parts) => locale(...parts));
const anyRoundBalance = fc
  .integer({ min: 0, max: 11 })
  .chain((digits) => fc.bigInt(0n, 10n ** BigInt(digits)).map((whole) => whole * 100n));

const anyLines = fc.uniqueArray(
  fc.record({
    accountId: fc.constantFrom(...'abcdefgh'),
    accountName: fc.string(),
    kind: anyKind,
    balance: anyBalance,
  }),
  { selector: ({ accountId }) => accountId },
);

test('whatever is printed parses back, in any locale, with or without minor units', () => {
  fc.assert(
    fc.property(anyLocale, fc.boolean(), fc.oneof(anyBalance, anyRoundBalance), (device, minor, amount) => {
      const text = amountFormat(device, minor).amount(amount);
      const rules = { separators: device.separators, currency: minor ? 'EUR' : 'JPY', quantity: 'money' };
      for (const each of [text, `${text} ${rules.currency}`, plainText(amount, rules)])
        expect(parseAmount(each, rules)).toEqual({ amount });
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [['US', '.', ','], true, MAX_BALANCE * 100n, '99,999,999,999,999.00'],
  [['US', '.', ','], true, -5n, '−0.05'],
  [['DE', ',', '.'], true, 123_456_789n, '1.234.567,89'],
  [['IN', '.', ','], true, 123_456_789n, '12,34,567.89'],
  [['JP', '.', ','], false, 123_400n, '1,234'],
  [['JP', '.', ','], false, 123_450n, '1,234.50'],
])('amount %# prints in %j', (parts, hasMinorUnits, amount, text) => {
  expect(amountFormat(locale(...parts), hasMinorUnits).amount(amount)).toBe(text);
});

test('the spelling in files reads back', () => {
  fc.assert(fc.property(fc.bigInt(), (amount) => expect(fromDecimal(toDecimal(amount))).toBe(amount)));
});

test('totals equal a plain sum', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ kind: anyKind, balance: anyBalance }), { size: 'large' }), (lines) => {
      const owed = add(lines.filter(({ kind }) => DEBTS.includes(kind)).map(({ balance }) => balance));
      const netWorth = worth(lines);
      expect(totalsOf(lines)).toEqual({ totalAssets: netWorth + owed, totalLiabilities: owed, netWorth });
    }),
  );
});

test('shares add up to 100, each within a point of the truth', () => {
  fc.assert(
    fc.property(fc.array(anyBalance), (amounts) => {
      const total = add(amounts);
      fc.pre(total > 0n);
      const percents = shares(amounts).map(BigInt);
      expect(add(percents)).toBe(100n);
      percents.forEach((percent, at) =>
        expect(abs(percent * total - amounts[at] * 100n)).toBeLessThan(total),
      );
    }),
  );
  expect(shares([0n, 0n])).toEqual([0, 0]);
});

test('movers are largest first, and add up exactly to the change in net worth', () => {
  fc.assert(
    fc.property(anyLines, anyLines, (before, after) => {
      const { assets, debts, ...groups } = movementBetween(
        { lines: before },
        { lines: after, date: '2027-01-01' },
        [{ id: 'a' }, { id: 'b' }],
        new Map([['c', { first: '2026-01-01', last: '2027-01-02' }]]),
        ['d'],
      );
      const partsOf = ({ named, otherEffect }) => [...named.map(({ effect }) => effect), otherEffect];
      expect(add(Object.values(groups).flatMap(partsOf))).toBe(worth(after) - worth(before));
      expect(assets + debts).toBe(groups.kept.effect);
      const effects = groups.kept.named.map(({ effect }) => effect);
      effects.slice(1).forEach((effect, at) => expect(abs(effect)).toBeLessThanOrEqual(abs(effects[at])));
    }),
  );
});

test('a comparison has one row per account, under its later name', () => {
  fc.assert(
    fc.property(anyLines, anyLines, (early, late) => {
      const names = Object.fromEntries([...early, ...late].map((line) => [line.accountId, line.accountName]));
      for (const rows of [compareAccounts(early, late, 'b'), compareAccounts(late, early, 'a')]) {
        expect(rows.map((row) => [row.accountId, row.name]).sort()).toEqual(Object.entries(names).sort());
      }
    }),
  );
});

test.each([
  [-1000, -500, '+50%'],
  [10_000, 9000, '−10%'],
  [-100, 100, '+200%'],
  [300, 304, '+1.3%'],
  [100_000, 99_999.99, '0%'],
  [1, 100.99, '+9,999%'],
  [0.01, 25_000, '>9,999%'],
  [0.01, -25_000, '<−9,999%'],
])('%d to %d is %s', (from, to, text) => {
  expect(ENGLISH.percent(permilleChange(cents(from), cents(to)))).toBe(text);
});

test('a change from zero has no percentage', () => {
  expect(permilleChange(0n, cents(400_000))).toBeNull();
});

test.each([
  [0, '0'],
  [-0.4, '−0.40'],
  [999.49, '999'],
  [999.5, '1K'],
  [-1250, '−1.25K'],
  [999_499, '999K'],
  [1_969_323.71, '1.97M'],
  [174_000, '174K'],
  [39_150, '39.2K'],
  [999_950, '1M'],
  [2_500_000_000, '2.5B'],
  [MAX_BALANCE * 100n, '100T'],
])('%s is %s in short', (amount, text) => {
  expect(ENGLISH.compact(cents(amount))).toBe(text);
});

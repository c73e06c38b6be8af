import * as fc from 'fast-check';

import { KINDS } from '@/domain/kind';
import { isLiquidByDefault, liquidWorthOf } from '@/domain/liquid';
import { abs, sum } from '@/domain/money';
import { driftOf, parsePercentage, targetMixError } from '@/domain/targetMix';

test('the amounts over and under add up to zero, and each is within a cent of its exact value', () => {
  const amount = fc.bigInt(0n, 10n ** 15n);
  fc.assert(
    fc.property(
      fc.tuple(amount, amount, amount, amount),
      fc.nat(50),
      fc.nat(50),
      ([cash, investment, crypto, home], a, b) => {
        const drift = driftOf(
          { cash: a, investment: b, crypto: 100 - a - b },
          { cash, investment, crypto, real_estate: home },
          'EUR',
        );
        expect(sum(drift.map(({ over }) => over))).toBe(0n);
        for (const { total, aim, over } of drift)
          expect(abs((total - over) * 100n - (cash + investment + crypto) * BigInt(aim))).toBeLessThan(100n);
      },
    ),
  );
});

test('in yen, the amounts over and under are whole', () => {
  const drift = driftOf({ cash: 33, crypto: 67 }, { cash: 100_100n }, 'JPY');
  expect(drift.map(({ over }) => over)).toEqual([67_100n, -67_100n]);
});

test('cash, investments, crypto and every debt but mortgages are liquid, unless the user says otherwise', () => {
  expect(KINDS.filter(isLiquidByDefault)).toEqual([
    'cash',
    'investment',
    'crypto',
    'loan',
    'credit_card',
    'other_debt',
  ]);
  const lines = KINDS.map((kind) => ({ accountId: kind, kind, balance: 100n }));
  expect(
    [{}, { investment: false }, { mortgage: true }, { vehicle: true }].map((overrides) =>
      liquidWorthOf(lines, overrides),
    ),
  ).toEqual([0n, -100n, -100n, 100n]);
});

test.each([
  [{ cash: 40, crypto: 60 }, null],
  [{ cash: 100 }, 'tooFew'],
  [{ cash: 40, crypto: 59 }, 'not100'],
  [{ cash: 40.5, crypto: 59.5 }, 'notWhole'],
  [{ cash: 40, loan: 60 }, 'notWhole'],
])('the error in %j is %s', (mix, error) => expect(targetMixError(mix)).toBe(error));

test('a percentage may have its sign, and an empty field leaves its kind out', () =>
  expect(['40 %', ' ', '4.5', '101'].map(parsePercentage)).toEqual([40, undefined, NaN, NaN]));

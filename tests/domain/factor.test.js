import { factorAt, factorFromJson, factorToJson, givesBalance, productOf } from '@/domain/factor';
import { figureRules, readProduct } from '@/domain/figures';

import { RULES, share, units } from '../support/data';

test('a product is rounded once, with halves away from zero, and in yen to a whole unit', () => {
  expect([
    productOf(units(0.5, 0.01), 'EUR'),
    productOf(share(50, 101), 'EUR'),
    productOf(share(50, 101), 'JPY'),
  ]).toEqual([1n, 5050n, 5100n]);
  expect([5050n, 5100n, 5000n].map((balance) => givesBalance(share(50, 101), balance))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a plain balance is given a price, or units where there were none', () =>
  expect([units(4, 1), units(0, 5), units(0, 0)].map((factor) => factorAt(factor, 1000n))).toEqual([
    units(4, 2.5),
    units(2, 5),
    units(1, 10),
  ]));

test('a factor reads back from JSON', () => {
  const factors = [units(0.21, 82_500), share(33.3, 0.07)];
  expect(factors.map(factorToJson).map(factorFromJson)).toEqual(factors);
});

test.each([
  ['share', '100', '8', { amount: 800n }],
  ['share', '0', '8', { errors: { value: 'notAShare' } }],
  ['share', '100.01', '8', { errors: { value: 'notAShare' } }],
  ['units', '0', '8', { amount: 0n }],
  ['units', '2', '', { errors: { price: 'empty' } }],
  ['units', '9999999', '9999999', { errors: { price: 'tooLarge' } }],
])('as %s, "%s" with "%s"', (mode, value, price, expected) => {
  const fields = Object.entries({ value, price }).map(([figure, text]) => ({
    text,
    rules: figureRules(RULES, mode, figure),
  }));
  expect(readProduct(mode, ...fields)).toMatchObject(expected);
});

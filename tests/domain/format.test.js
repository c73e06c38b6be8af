import { createFormat } from '@/utils/format';

import { cents, RULES, share, units } from '../support/data';

const locale = { separators: RULES.separators };

test.each([
  [99_900, '99.9K'],
  [99_950, '1L'],
  [1_234_000, '12.3L'],
  [-12_340_000, '−1.23Cr'],
  [12_340_000_000, '1,230Cr'],
  [1_234_000_000_000, '1.23LCr'],
])('in India, %d is %s in short', (amount, text) =>
  expect(createFormat({ ...locale, groupsInLakhs: true }, 'INR').compact(cents(amount))).toBe(text),
);

describe('while amounts are hidden', () => {
  const hidden = createFormat(locale, 'EUR', true);

  test.each(['amount', 'round', 'fine', 'compact', 'money', 'signed'])(
    '%s tells nothing of the size',
    (way) => {
      expect(hidden[way](123_456_789n)).toMatch(/^\+?••••( EUR)?$/);
      expect(hidden[way](1n)).toBe(hidden[way](123_456_789n));
    },
  );

  test('units and prices are hidden too, even a single unit', () => {
    expect(hidden.factor(units(2, 3))).toBe('•••• × ••••');
    expect([1, 2].map((count) => hidden.factorValue(units(count, 3)))).toEqual(['•••• units', '•••• units']);
  });

  test.each([
    ['money', '12'],
    ['units', '12'],
    ['price', '12'],
    ['money', '12x'],
  ])('so is a field of %s that holds "%s"', (quantity, text) =>
    expect(hidden.field({ text, rules: { ...RULES, quantity } })).toBe('••••'),
  );

  test('percentages stay', () =>
    expect([hidden.change(100n, 110n), hidden.factor(share(50, 8))]).toEqual([
      '+•••• (+10%)',
      '50% of ••••',
    ]));
});

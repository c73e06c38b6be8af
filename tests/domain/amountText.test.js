import * as fc from 'fast-check';

import { parseAmount } from '@/domain/amountText';
import { toDecimal } from '@/domain/money';
import { beginTyping, pressKey, retype } from '@/domain/typing';

import cases from '../fixtures/amounts.json';
import sums from '../fixtures/sums.json';

const SEPARATORS = {
  'en-US': { decimal: '.', group: ',' },
  'en-IN': { decimal: '.', group: ',' },
  'ja-JP': { decimal: '.', group: ',' },
  'de-DE': { decimal: ',', group: '.' },
  'de-CH': { decimal: '.', group: '’' },
  'fr-FR': { decimal: ',', group: '\u00a0' },
  'ar-EG': { decimal: '٫', group: '٬' },
};
const CURRENCIES = { 'de-DE': 'EUR', 'de-CH': 'CHF', 'en-IN': 'INR', 'ja-JP': 'JPY' };
const CAUSES = {
  empty: /empty/,
  notANumber: /not a number/,
  tooManyDecimals: /two decimals|too many decimals/,
  termTooFine: /eight decimals/,
  negative: /negative/,
  tooLarge: /too large/,
  tooLong: /too long/,
  otherCurrency: /another currency/,
  dividesByZero: /divides by zero/,
};

const rulesOf = ({ locale = 'en-US', currency = CURRENCIES[locale] ?? 'USD' } = {}) => ({
  separators: SEPARATORS[locale],
  currency,
  quantity: 'money',
});

function expectReading(text, wanted) {
  const { amount, error } = parseAmount(text, rulesOf(wanted));
  if (wanted.error) expect(wanted.error).toMatch(CAUSES[error] ?? `an error, not ${amount}`);
  else expect(error ?? toDecimal(amount)).toBe(Number(wanted.amount).toFixed(2));
}

const more = [
  ['ja-JP', '１２，０００円', '12000.00'],
  ['de-DE', '500,-', '500.00'],
  ['de-CH', "CHF 1'200.–", '1200.00'],
  ['en-IN', 'Rs.500', '500.00'],
  ['en-IN', '₹ १२३', '123.00'],
  ['en-US', 'US$ 12.5', '12.50'],
  ['de-DE', '12 eur', '12.00'],
  ['de-CH', 'Fr. 20', '20.00'],
  ['ja-JP', '￥5,000', '5000.00'],
  ['ja-JP', '0.5 × 101', '51'],
  ['ja-JP', '100.50', '100.50'],
  ['en-US', '100+20', '120.00'],
  ['en-US', '5000-200', '4800.00'],
  ['en-US', '$1,000 * 3 / 4', '750.00'],
  ['de-DE', '0,385 × 1.000', '385.00'],
  ['fr-FR', '1 000 + 0.385 × 1', '1000.39'],
  ['en-US', '+12', '12.00'],
  ['en-US', '-0', '0.00'],
  ['en-US', '007', '7.00'],
  ['en-US', '\u200e12.30\n', '12.30'],
].map(([locale, typed, amount]) => ({ locale, typed, amount }));

const refused = [
  ['2 BTC', 'not a number'],
  ['5k', 'not a number'],
  ['10%', 'not a number'],
  ['.', 'not a number'],
  ['12 34', 'not a number'],
  ['31/12/2026', 'not a number'],
  ['2026-12', 'not a number'],
  ['12/2026', 'not a number'],
  ['5 + + 5', 'not a number'],
  ['5 + (2)', 'negative'],
  ['-500 + 700', 'negative'],
  ['500.00 -', 'negative'],
  ['½', 'not a number'],
  ['12 eur', 'another currency'],
  ['C$12', 'another currency'],
  ['€12 USD', 'another currency'],
  ['$5 + €5', 'another currency'],
  ['100 + 0.385', 'more than two decimals'],
  ['0.123456789 × 2', 'more than eight decimals'],
  ['1+'.repeat(101), 'too long'],
  ['1,234.567,8', 'not a number'],
  ['0,123', 'more than two decimals'],
  ['1234,567', 'more than two decimals'],
  ['1,234.567', 'more than two decimals'],
  ['−5', 'negative'],
  ['5-', 'negative'],
  ['   ', 'empty'],
].map(([typed, error]) => ({ locale: 'en-US', typed, error }));

const unclear = [{ locale: 'de-CH', typed: '1,234 × 100', error: 'not a number' }];

test.each([...cases, ...more, ...refused, ...unclear])('$locale reads "$typed"', (wanted) =>
  expectReading(wanted.typed, wanted),
);

const KEYS = { '.': 'decimal', '⌫': 'backspace' };
const pressAll = (typing, keys, rules = rulesOf()) =>
  keys.split(' ').reduce((now, key) => pressKey(now, KEYS[key] ?? key, rules), typing);
const entered = (text, rules = rulesOf()) => beginTyping(text, rules);

test.each(sums)('from $was, keys $keys or a paste of $pasted', (wanted) => {
  const rules = rulesOf(wanted);
  const start = entered(wanted.was ?? '', rules);
  const { text } = wanted.keys ? pressAll(start, wanted.keys, rules) : retype(start, wanted.pasted, rules);
  expectReading(text, wanted);
});

test.each([
  ['35,000.00', '+ 2 0 0', '35000 + 200'],
  ['35,000.50', '⌫ ⌫', '35000.'],
  ['35,000.00', '× ⌫ ⌫', '3500'],
  ['35,000.00', '. . 5', '0.5'],
  ['35,000.00', '+ 1 clear 7', '7'],
  ['', '× 5', '5'],
  ['', '1 . 2 . 5 + 3 . 5', '1.25 + 3.5'],
  ['100 + 20', '+', '120 + '],
])('on %s the keys %s leave "%s"', (held, keys, text) =>
  expect(pressAll(entered(held), keys).text).toBe(text),
);

test('keys work at the caret once the user has moved it', () => {
  const typed = pressAll(entered(''), '1 3 0 0 + 5');
  expect(pressAll(pressKey(typed, 'backspace', rulesOf(), { start: 2, end: 2 }), '4 5').text).toBe(
    '14500 + 5',
  );
  expect(pressKey(typed, '9', rulesOf(), { start: 0, end: 4 }).text).toBe('9 + 5');
});

test('a caret placed before the first key counts as touching the field', () => {
  const press = (key, start, end = start) => pressKey(entered('1300'), key, rulesOf(), { start, end }).text;
  expect([press('5', 2), press('backspace', 1), press('5', 4), press('5', 0, 4)]).toEqual([
    '13500',
    '300',
    '13005',
    '5',
  ]);
});

test.each([
  ['0.123456789', 12_345_679n],
  ['0.500000000000000001 ETH', 50_000_000n],
  ['0.5 BTC', 50_000_000n],
  ['btc 0.5', 50_000_000n],
  ['1,200 shares', 120_000_000_000n],
  ['5k', 'notANumber'],
  ['2 mio', 'notANumber'],
  ['2 million', 'notANumber'],
  ['500 sats', 'notANumber'],
  ['100 EUR', 'otherCurrency'],
])('units of "%s" read as %s', (text, wanted) => {
  const { amount, error } = parseAmount(text, { ...rulesOf(), quantity: 'units' });
  expect(error ?? amount).toBe(wanted);
});

describe('a hardware keyboard', () => {
  const typeOver = (held, texts) => texts.reduce((now, text) => retype(now, text, rulesOf()), entered(held));

  test('continues with a plus, and takes a minus as a sign', () => {
    expect(typeOver('500', ['+', '500 + 2']).text).toBe('500 + 2');
    expectReading(typeOver('500', ['-', '-2']).text, { error: 'negative' });
  });

  test('never turns a grouping mark into a decimal mark by deleting a digit', () => {
    const typed = typeOver('', ['8', '85', '851', '851,', '851,2', '851,23', '851,234']);
    expect(retype(typed, '851,23', rulesOf()).text).toBe('85123');
    expect(retype(typed, '851,34', rulesOf()).text).toBe('85134');
    expect(pressAll(typed, '⌫').text).toBe('85123');
    expect([typeOver('', ['$850,000.00']).text, typeOver('', ['1,000 + 2']).text]).toEqual([
      '850000',
      '1000 + 2',
    ]);
  });
});

test('any sum on the keypad is its exact value, rounded once', () => {
  const anyTerm = fc.record({
    operator: fc.constantFrom('+', '+', '−', '×', '÷'),
    digits: fc.oneof(fc.bigInt(0n, 999n), fc.bigInt(0n, 10n ** 11n)),
    places: fc.oneof(fc.nat(2), fc.nat(8)),
  });
  const spelled = ({ digits, places }) =>
    String(digits)
      .padStart(places + 1, '0')
      .replace(new RegExp(`(?=\\d{${places}}$)`), places ? '.' : '');

  /** Splits at the last + or −, else at the last × or ÷, as school grammar does. */
  function exact(terms) {
    if (terms.length === 1) return [terms[0].digits, 10n ** BigInt(terms[0].places)];
    const added = terms.findLastIndex(({ operator }, index) => index > 0 && '+−'.includes(operator));
    const at = added > 0 ? added : terms.length - 1;
    const [[a, b], [c, d]] = [exact(terms.slice(0, at)), exact(terms.slice(at))];
    const results = { '+': [a * d + c * b, b * d], '−': [a * d - c * b, b * d], '×': [a * c, b * d] };
    return results[terms[at].operator] ?? [a * d, b * c];
  }

  const seen = new Set();
  const anyRules = fc.constantFrom(
    ...['en-US', 'de-DE', 'fr-FR', 'ja-JP'].map((locale) => rulesOf({ locale })),
  );
  fc.assert(
    fc.property(fc.array(anyTerm, { minLength: 2, maxLength: 6 }), anyRules, (terms, rules) => {
      const keys = terms.flatMap((term) => [term.operator, ...spelled(term)]).slice(1);
      const { amount, error } = parseAmount(pressAll(entered(''), keys.join(' '), rules).text, rules);
      const [top, bottom] = exact(terms);
      seen.add(error);
      const scales = (index) => index > 0 && /[×÷]/.test(terms[index]?.operator);
      const [fault] = terms.flatMap(({ operator, digits, places }, index) => {
        if (places > 2 && !scales(index) && !scales(index + 1)) return 'tooManyDecimals';
        return index > 0 && operator === '÷' && digits === 0n ? 'dividesByZero' : [];
      });
      const step = rules.currency === 'JPY' ? 100n : 1n;
      if (fault) expect(error).toBe(fault);
      else if (top * 200n <= -bottom * step) expect(error).toBe('negative');
      else if (top * 200n >= (2n * 10n ** 14n - step) * bottom) expect(error).toBe('tooLarge');
      else {
        // Within half a cent or yen, with an exact half going up.
        const twiceTheGap = 2n * amount * bottom - 200n * top;
        expect([twiceTheGap > -bottom * step, twiceTheGap <= bottom * step, amount % step]).toEqual([
          true,
          true,
          0n,
        ]);
      }
    }),
    { numRuns: 3000 },
  );
  expect(seen).toEqual(new Set([undefined, 'tooManyDecimals', 'dividesByZero', 'negative', 'tooLarge']));
});

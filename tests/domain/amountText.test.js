import { parseAmount } from '@/domain/amountText';
import { toDecimal } from '@/domain/money';

import cases from '../fixtures/amounts.json';

const MARKS = {
  'en-US': { decimal: '.', group: ',' },
  'en-IN': { decimal: '.', group: ',' },
  'ja-JP': { decimal: '.', group: ',' },
  'de-DE': { decimal: ',', group: '.' },
  'de-CH': { decimal: '.', group: '’' },
  'fr-FR': { decimal: ',', group: '\u00a0' },
  'ar-EG': { decimal: '٫', group: '٬' },
};
const CAUSES = {
  empty: 'empty',
  notANumber: 'not a number',
  tooManyDecimals: 'more than two decimals',
  negative: 'negative',
  tooLarge: 'too large',
};

const more = [
  ['ja-JP', '１２，０００円', '12000.00'],
  ['de-DE', '500,-', '500.00'],
  ['de-CH', "CHF 1'200.–", '1200.00'],
  ['en-IN', 'Rs.500', '500.00'],
  ['en-IN', '₹ १२३', '123.00'],
  ['en-US', 'US$ 12.5', '12.50'],
  ['en-US', '12 eur', '12.00'],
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
  ['100+20', 'not a number'],
  ['1,234.567,8', 'not a number'],
  ['0,123', 'more than two decimals'],
  ['1234,567', 'more than two decimals'],
  ['1,234.567', 'more than two decimals'],
  ['−5', 'negative'],
  ['5-', 'negative'],
  ['   ', 'empty'],
].map(([typed, error]) => ({ locale: 'en-US', typed, error }));

test.each([...cases, ...more, ...refused])('$locale reads "$typed"', ({ locale, typed, amount, error }) => {
  const parsed = parseAmount(typed, MARKS[locale]);
  expect(parsed.error ? CAUSES[parsed.error] : toDecimal(parsed.amount)).toBe(error ?? amount);
});

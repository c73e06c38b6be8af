import { canMean, CURRENCIES, findCurrency } from '@/domain/currency';
import { divideRounded, tenTo, type Money } from '@/domain/money';
import { bareNumber, splitDigits, type BareNumber } from '@/domain/numberText';

import { PATTERN_LENGTH } from '../limits';

export type DecimalMark = '.' | ',';

const PLAIN = /^(-?)(\d[\d.,]*)$/;
const EXPONENT = /^(-?)(\d)(?:([.,])(\d+))?e([-+]?\d\d?)$/i;
/** Accounting formats print zero as a dash. */
const DASH_FOR_ZERO = /^([^\d–—-]{0,4})[-–—]([^\d–—-]{0,4})$/;

export const isGap = (cell: string): boolean => cell === '' || /^(?:n\/?a|null)$/i.test(cell);

/**
 * Writes out `1.2005E+03`, or a formula's residue such as `1.4E-14`. Null for `1.23457E+11`, where a narrow
 * column has cut off whole digits.
 */
function fromExponent(cell: string): BareNumber | null {
  const [, sign, first, mark = '.', rest = '', power] = EXPONENT.exec(cell) ?? [];
  const exponent = Number(power);
  if (first === undefined || exponent > rest.length) return null;
  const digits = '0'.repeat(Math.max(0, -exponent)) + first + rest;
  const point = Math.max(0, exponent) + 1;
  // Four decimals cannot be mistaken for a group of thousands.
  const body = digits.slice(0, point) + mark + digits.slice(point).padEnd(4, '0');
  return { negative: sign === '-', labels: [], body };
}

export function writtenNumber(cell: string): BareNumber | null {
  if (cell.length > PATTERN_LENGTH) return null;
  // Nearly every cell is plain, and there may be half a million of them.
  const [, sign, body] = PLAIN.exec(cell) ?? [];
  if (body !== undefined) return { negative: sign === '-', labels: [], body };
  if (cell === '') return null;
  return fromExponent(cell) ?? bareNumber(cell.replace(/^'/, '').replace(DASH_FOR_ZERO, '$1 0 $2'));
}

export const isNumber = (cell: string): boolean => writtenNumber(cell) !== null;

/** The mark that this number proves, 'either' if it reads differently under each (1,234), else null. */
export function markProvenBy(body: string): DecimalMark | 'either' | null {
  if (/^\d+\.\d\d?$/.test(body)) return '.';
  if (!/[.,]/.test(body)) return null;
  const [dot, comma] = [splitDigits(body, '.'), splitDigits(body, ',')];
  if (dot && comma) return 'either';
  if (dot) return '.';
  return comma ? ',' : null;
}

/** Rounds to hundredths, as a spreadsheet shows its long fractions. Null if the mark does not fit. */
export function toMoney(
  { negative, body }: BareNumber,
  mark: DecimalMark,
): { amount: Money; rounded: boolean } | null {
  const digits = splitDigits(body, mark);
  if (!digits) return null;
  const extra = digits.fraction.slice(2);
  const scaled = BigInt(digits.whole + digits.fraction.padEnd(2, '0'));
  const amount = extra === '' ? scaled : divideRounded(scaled, tenTo(extra.length));
  return { amount: negative ? -amount : amount, rounded: /[1-9]/.test(extra) };
}

/** The currency in a heading such as `Savings (EUR)` or `Balance €`. Codes count in capitals only. */
export function currencyInHeading(heading: string): { rest: string; currency: string } {
  if (heading.length > PATTERN_LENGTH) return { rest: heading, currency: '' };
  const [, rest, code, symbol] = /^(.+?)(?: ?\(([A-Z]{3})\)| ?\(?([$€£¥₹])\)?)$/.exec(heading) ?? [];
  const currency = symbol ?? findCurrency(code ?? '')?.code;
  return rest && currency ? { rest, currency } : { rest: heading, currency: '' };
}

/** The codes that every one of these labels could mean: `$` and `CAD` agree, `$` and `€` do not. */
export function currenciesMeantBy(labels: readonly string[]): string[] {
  return CURRENCIES.map(({ code }) => code).filter((code) => labels.every((label) => canMean(label, code)));
}

import { canMean, hasMinorUnits } from './currency';
import { divideRounded, MAX_BALANCE, tenTo, toDecimal } from './money';
import { bareNumber, inAsciiDigits, isWellGrouped, splitDigits } from './numberText';

/** The device's separators. */
export interface Marks {
  decimal: string;
  group: string;
}

/** What a field's text is read against. */
export interface AmountRules {
  marks: Marks;
  currency: string;
  /** The decimals that the field keeps. Its value is a whole number of the last of them. */
  places: 2 | 8;
  /** The field holds a percentage, which may be written with its sign. */
  isPercent?: boolean;
}

export type AmountError =
  | 'empty'
  | 'notANumber'
  | 'tooManyDecimals'
  | 'termTooFine'
  | 'negative'
  | 'tooLarge'
  | 'tooLong'
  | 'otherCurrency'
  | 'dividesByZero'
  | 'notAShare';

export type ParsedAmount = { amount: bigint; error?: undefined } | { amount?: undefined; error: AmountError };

export const LONGEST_SUM = 200;
const TERM_PLACES = 8;

const OPERATOR = /([-−–+×*÷/])/;
/** A sum may stop at an operator. A bank's trailing minus (`500-`) is a sign, so only the keypad's counts. */
const UNFINISHED = /(?:[+×*÷/]| −)\s*$/;
/** `2026-01-31`, `31/1/26`, `2026-01` and `01/2026` would all work out to something. */
const DATE = /^(?:\d{1,4}([-–/])\d\d?\1\d{1,4}|(?:19|20)\d\d[-–/][01]\d|\d\d?[-–/](?:19|20)\d\d)$/;

/** Terms and the operators between them, in turn. A sign before the first digit stays with its term. */
function partsOf(text: string): string[] {
  const sum = inAsciiDigits(text).replace(UNFINISHED, '');
  const start = Math.max(0, sum.search(/\d/));
  const [first = '', ...rest] = sum.slice(start).split(OPERATOR);
  return /\d/.test(rest.join('')) ? [sum.slice(0, start) + first, ...rest] : [sum];
}

export const isSum = (text: string): boolean => partsOf(text).length > 1;

/**
 * The last mark is the decimal mark, unless it repeats or is the region's grouping mark: that one groups
 * before three digits, and always in a currency without minor units.
 */
function decimalMarkOf(body: string, { marks, currency }: AmountRules): string | null {
  const [, mark, tail] = /([.,٫])(\d*)$/.exec(body) ?? [];
  if (mark === undefined || body.indexOf(mark) !== body.lastIndexOf(mark)) return null;
  const groups = !hasMinorUnits(currency) || (tail?.length === 3 && isWellGrouped(body));
  return mark === marks.group && groups ? null : mark;
}

/** An exact value. The denominator is positive. */
type Fraction = [numerator: bigint, denominator: bigint];

function readTerm(text: string, rules: AmountRules, places: number): Fraction | AmountError {
  const bare = bareNumber(rules.isPercent ? text.replace('%', '') : text);
  if (!bare) return 'notANumber';
  const mark = decimalMarkOf(bare.body, rules);
  const digits = splitDigits(bare.body, mark);
  if (!digits) return 'notANumber';
  if (!bare.labels.every((label) => canMean(label, rules.currency))) return 'otherCurrency';
  if (digits.fraction.length > places) return places === TERM_PLACES ? 'termTooFine' : 'tooManyDecimals';
  // `1,234` where the comma is neither of the region's marks could be a thousand or just over one.
  if (mark !== null && mark !== rules.marks.decimal && isWellGrouped(bare.body)) return 'notANumber';
  const numerator = BigInt(digits.whole + digits.fraction);
  return bare.negative && numerator > 0n ? 'negative' : [numerator, tenTo(digits.fraction.length)];
}

/** Works out × and ÷ first, exactly. */
function workOut(parts: readonly string[], rules: AmountRules): Fraction | AmountError {
  const addends: Fraction[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const term = readTerm(parts[index] ?? '', rules, parts.length > 1 ? TERM_PLACES : rules.places);
    if (typeof term === 'string') return term;
    const operator = parts[index - 1] ?? '+';
    if ('×*÷/'.includes(operator)) {
      const [top, bottom] = '×*'.includes(operator) ? term : [term[1], term[0]];
      if (bottom === 0n) return 'dividesByZero';
      const [numerator, denominator] = addends.pop() ?? [1n, 1n];
      addends.push([numerator * top, denominator * bottom]);
    } else addends.push([operator === '+' ? term[0] : -term[0], term[1]]);
  }
  return addends.reduce(([a, b], [c, d]) => [a * d + c * b, b * d]);
}

/** Reads an amount or a sum as a person types or pastes it. Anything unclear is an error, never a guess. */
export function parseAmount(text: string, rules: AmountRules): ParsedAmount {
  if (text.length > LONGEST_SUM) return { error: 'tooLong' };
  if (text.trim() === '') return { error: 'empty' };
  const value = DATE.test(inAsciiDigits(text).trim()) ? 'notANumber' : workOut(partsOf(text), rules);
  if (typeof value === 'string') return { error: value };
  const amount = divideRounded(value[0] * tenTo(rules.places), value[1]);
  if (amount < 0n) return { error: 'negative' };
  return amount > MAX_BALANCE * tenTo(rules.places - 2) ? { error: 'tooLarge' } : { amount };
}

/** A value as a field holds it while it is edited: no grouping marks, and no zero fraction. */
export function plainText(value: bigint, { marks, places }: AmountRules): string {
  return toDecimal(value, places)
    .replace(places === 2 ? /\.00$/ : /\.?0+$/, '')
    .replace('.', marks.decimal);
}

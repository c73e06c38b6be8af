import { canMean, findCurrency, hasMinorUnits, smallestAmount } from './currency';
import { divideRounded, MAX_BALANCE, tenTo, toDecimal } from './money';
import { bareNumber, inAsciiDigits, isWellGrouped, splitDigits } from './numberText';

/** The device's separators. */
export interface NumberSeparators {
  decimal: string;
  group: string;
}

/** What a field's text is read against. */
export interface AmountRules {
  separators: NumberSeparators;
  currency: string;
  quantity: Quantity;
}

/** The decimals that each sort of field keeps. Its value is a whole number of the last of them. */
export const PLACES = { money: 2, price: 8, units: 8, percent: 8 } as const;
export type Quantity = keyof typeof PLACES;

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

export const OPERATOR = /([-−–+×*÷/])/;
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
function decimalMarkOf(body: string, { separators, currency }: AmountRules): string | null {
  const [, mark, tail] = /([.,٫])(\d*)$/.exec(body) ?? [];
  if (mark === undefined || body.indexOf(mark) !== body.lastIndexOf(mark)) return null;
  const groups = !hasMinorUnits(currency) || (tail?.length === 3 && isWellGrouped(body));
  return mark === separators.group && groups ? null : mark;
}

/** An exact value. The denominator is positive. */
type Fraction = [numerator: bigint, denominator: bigint];

/** What a wallet or a broker writes beside a number of units, such as `BTC` or `shares`. */
const UNIT_NAME = /^\s*[a-z]{3,6}(?= )|[a-z]{3,6}\s*$/i;
/** These look like the name of a unit, but would scale the number. */
const MULTIPLIER = /^(?:thou|mill?|mio|mln|bill?|bln|mrd|lakhs?|crores?|sats?|bits|g?wei|[mu]btc)$/i;

function withoutLabel(text: string, quantity: Quantity): string {
  if (quantity === 'percent') return text.replace('%', '');
  const name = quantity === 'units' ? UNIT_NAME.exec(text)?.[0].trim() : undefined;
  return name && !MULTIPLIER.test(name) && !findCurrency(name.toUpperCase()) ? text.replace(name, '') : text;
}

function readTerm(text: string, rules: AmountRules, places: number): Fraction | AmountError {
  const bare = bareNumber(withoutLabel(text, rules.quantity));
  if (!bare) return 'notANumber';
  const mark = decimalMarkOf(bare.body, rules);
  const digits = splitDigits(bare.body, mark);
  if (!digits) return 'notANumber';
  if (!bare.labels.every((label) => canMean(label, rules.currency))) return 'otherCurrency';
  if (digits.fraction.length > places) return places === TERM_PLACES ? 'termTooFine' : 'tooManyDecimals';
  // `1,234` where the comma is neither of the region's marks could be a thousand or just over one.
  if (mark !== null && mark !== rules.separators.decimal && isWellGrouped(bare.body)) return 'notANumber';
  const numerator = BigInt(digits.whole + digits.fraction);
  return bare.negative && numerator > 0n ? 'negative' : [numerator, tenTo(digits.fraction.length)];
}

const isScaling = (operator = '+'): boolean => '×*÷/'.includes(operator);

/** A wallet gives more decimals than are kept, so units may have any number, and are rounded. */
function mostDecimals({ quantity }: AmountRules, isInProduct: boolean): number {
  if (quantity === 'units') return Infinity;
  return isInProduct ? TERM_PLACES : PLACES[quantity];
}

/** Works out × and ÷ first, exactly. */
function workOut(parts: readonly string[], rules: AmountRules): Fraction | AmountError {
  const addends: Fraction[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const operator = parts[index - 1] ?? '+';
    const places = mostDecimals(rules, isScaling(operator) || isScaling(parts[index + 1]));
    const term = readTerm(parts[index] ?? '', rules, places);
    if (typeof term === 'string') return term;
    if (isScaling(operator)) {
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
  const parts = partsOf(text);
  const value = DATE.test(inAsciiDigits(text).trim()) ? 'notANumber' : workOut(parts, rules);
  if (typeof value === 'string') return { error: value };
  const places = PLACES[rules.quantity];
  const step = rules.quantity === 'money' && parts.length > 1 ? smallestAmount(rules.currency) : 1n;
  const amount = divideRounded(value[0] * tenTo(places), value[1], step);
  if (amount < 0n) return { error: 'negative' };
  return amount > MAX_BALANCE * tenTo(places - 2) ? { error: 'tooLarge' } : { amount };
}

/** A value as a field holds it while it is edited: no grouping marks, and no zero fraction. */
export function plainText(value: bigint, { separators, quantity }: AmountRules): string {
  return toDecimal(value, PLACES[quantity])
    .replace(quantity === 'money' ? /\.00$/ : /\.?0+$/, '')
    .replace('.', separators.decimal);
}

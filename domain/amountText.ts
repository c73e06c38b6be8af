import { findCurrency } from './currency';
import { MAX_BALANCE, type Money } from './money';

/** The device's separators. */
export interface Marks {
  decimal: string;
  group: string;
}

export type AmountError = 'empty' | 'notANumber' | 'tooManyDecimals' | 'negative' | 'tooLarge';
export type ParsedAmount = { amount: Money; error?: undefined } | { amount?: undefined; error: AmountError };

/** A number with its sign and currency taken off. */
export interface BareNumber {
  negative: boolean;
  /** The code or symbol as written, or ''. */
  currency: string;
  /** ASCII digits, `.`, `,`, the Arabic decimal mark `٫`, and `'` for each mark that can only group. */
  body: string;
}

/** The zero of each script whose digits a phone's number pad types: Arabic, Persian, Devanagari, Bengali. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const SCRIPT_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const CURRENCY_SYMBOL =
  /^(?:[a-z]{0,3}[$£¥฿\u20a0-\u20c0]|(?:kr|zł|kč|ft|lei|rs|rp|rm|fr|r|円|元|원|руб)\.?)$/i;
const AROUND_DIGITS = /^(\D*?)((?:[.,٫]?\d)[\d.,٫'’‘`٬\s]*)(\D*)$/;
const SIGNS = /[-−–+()]/g;

const toAsciiDigit = (digit: string): string => {
  const code = digit.charCodeAt(0);
  return String(code - (ZEROS.find((zero) => code - zero < 10) ?? 0));
};

/** Takes the sign and currency off a typed or pasted number; null if anything else surrounds it. */
export function bareNumber(text: string): BareNumber | null {
  const plain = text
    .normalize('NFKC')
    .replace(/[\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(SCRIPT_DIGITS, toAsciiDigit)
    // "Rs.500" is five hundred, not a half; "500,-" is a round five hundred, not a debt.
    .replace(/([a-z])\.(?=\d)/i, '$1 ')
    .replace(/(\d)[.,][-–]{1,2}(?=\D*$)/, '$1');
  const [, before = '', digits, after = ''] = AROUND_DIGITS.exec(plain) ?? [];
  if (digits === undefined) return null;
  const labels = [before, after].map((side) => side.replace(SIGNS, '').trim()).filter(Boolean);
  if (!labels.every((label) => CURRENCY_SYMBOL.test(label) || findCurrency(label.toUpperCase()))) return null;
  return {
    negative: /[-−–(]/.test(before + after),
    currency: labels.at(-1) ?? '',
    body: digits.trim().replace(/['’‘`٬\s]/g, "'"),
  };
}

/** One kind of mark throughout, in threes (1,234,567) or the Indian way (12,34,567). */
const WELL_GROUPED = /^(?:\d*|[1-9]\d{0,2}([.,'])(?:\d{3}\1)*\d{3}|[1-9]\d?([.,'])(?:\d{2}\2)+\d{3})$/;

/** Splits a bare number at the given decimal mark; null if what is left is not grouped as numbers are. */
export function splitDigits(
  body: string,
  decimalMark: string | null,
): { whole: string; fraction: string } | null {
  const [whole = '', fraction = '', ...extra] = decimalMark === null ? [body] : body.split(decimalMark);
  if (extra.length > 0 || !WELL_GROUPED.test(whole) || /\D/.test(fraction)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

/** The last mark is the decimal mark unless it repeats, or is the locale's own before three digits. */
function decimalMarkOf(body: string, marks: Marks): string | null {
  const [, mark, tail] = /([.,٫])(\d*)$/.exec(body) ?? [];
  if (mark === undefined || body.indexOf(mark) !== body.lastIndexOf(mark)) return null;
  return mark === marks.group && tail?.length === 3 && WELL_GROUPED.test(body) ? null : mark;
}

/** Reads a balance as a person types or pastes it. Anything unclear is an error, never a guess. */
export function parseAmount(text: string, marks: Marks): ParsedAmount {
  if (text.trim() === '') return { error: 'empty' };
  const bare = bareNumber(text);
  const digits = bare && splitDigits(bare.body, decimalMarkOf(bare.body, marks));
  if (!digits) return { error: 'notANumber' };
  if (digits.fraction.length > 2) return { error: 'tooManyDecimals' };
  const amount = BigInt(digits.whole + digits.fraction.padEnd(2, '0'));
  if (bare.negative && amount > 0n) return { error: 'negative' };
  return amount > MAX_BALANCE ? { error: 'tooLarge' } : { amount };
}

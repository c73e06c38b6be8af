// How people write one number. Typed amounts and imported files are both read with this.
import { findCurrency } from './currency';

/** A number with its sign and currency taken off. */
export interface BareNumber {
  negative: boolean;
  /** The currency codes or symbols around it, as written. */
  labels: string[];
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

/** Only full-width forms are folded: folding everything would read `5²` as 52. */
export const inAsciiDigits = (text: string): string =>
  text
    .replace(/[\uff01-\uffe6]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(SCRIPT_DIGITS, toAsciiDigit);

/** Takes the sign and currency off a typed or pasted number; null if anything else surrounds it. */
export function bareNumber(text: string): BareNumber | null {
  const plain = inAsciiDigits(text)
    // "Rs.500" is five hundred, not a half; "500,-" is a round five hundred, not a debt.
    .replace(/([a-z₨])\.(?=\d)/i, '$1 ')
    .replace(/(\d)[.,][-–]{1,2}(?=\D*$)/, '$1');
  const [, before = '', digits, after = ''] = AROUND_DIGITS.exec(plain) ?? [];
  if (digits === undefined) return null;
  const labels = [before, after]
    .map((side) => side.replace(SIGNS, '').normalize('NFKC').trim())
    .filter(Boolean);
  if (!labels.every((label) => CURRENCY_SYMBOL.test(label) || findCurrency(label.toUpperCase()))) return null;
  return { negative: /[-−–(]/.test(before + after), labels, body: digits.trim().replace(/['’‘`٬\s]/g, "'") };
}

/** One kind of mark throughout, in threes (1,234,567) or the Indian way (12,34,567). */
const WELL_GROUPED = /^(?:\d*|[1-9]\d{0,2}([.,'])(?:\d{3}\1)*\d{3}|[1-9]\d?([.,'])(?:\d{2}\2)+\d{3})$/;

export const isWellGrouped = (body: string): boolean => WELL_GROUPED.test(body);

/** Splits a bare number at the given decimal mark; null if what is left is not grouped as numbers are. */
export function splitDigits(
  body: string,
  decimalMark: string | null,
): { whole: string; fraction: string } | null {
  const [whole = '', fraction = '', ...extra] = decimalMark === null ? [body] : body.split(decimalMark);
  if (extra.length > 0 || !isWellGrouped(whole) || /\D/.test(fraction)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

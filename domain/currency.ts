import { currencies } from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
  /** In its own language. */
  nativeName: string;
  hasMinorUnits: boolean;
  symbols: string[];
}

/** ISO 4217 codes for funds, metals and testing, which nobody keeps accounts in. */
const NOT_TENDER = new Set(
  'BOV CHE CHW CLF COU MXV SVC USN UYI UYW VED XAD XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

export const CURRENCIES: readonly Currency[] = Object.entries(currencies)
  .filter(([code, currency]) => !currency.withdrawn && !NOT_TENDER.has(code))
  .map(([code, { name, native, decimals, symbol, symbolNative }]) => ({
    code,
    name,
    nativeName: native,
    hasMinorUnits: decimals !== 0,
    symbols: [symbol, symbolNative],
  }));

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string): Currency | undefined => BY_CODE.get(code);

export const hasMinorUnits = (code: string): boolean => findCurrency(code)?.hasMinorUnits ?? true;

/** In hundredths. Sums and products are rounded to a multiple of it. */
export const smallestAmount = (code: string): bigint => (hasMinorUnits(code) ? 1n : 100n);

/** Everyday signs that the table lacks. */
const OTHER_SIGNS: Record<string, string[]> = {
  CHF: ['FR'],
  CNY: ['元'],
  EGP: ['£'],
  INR: ['RS'],
  JPY: ['円'],
  KRW: ['원'],
  RUB: ['РУБ'],
  TWD: ['NT$', '元'],
};

const comparable = (label: string): string => label.normalize('NFKC').toUpperCase().replace(/\.$/, '');

/** Whether a code or symbol, as written, can stand for this currency: `$`, `C$` and `cad` can all be CAD. */
export function canMean(label: string, code: string): boolean {
  const signs = [...(findCurrency(code)?.symbols.map(comparable) ?? []), ...(OTHER_SIGNS[code] ?? [])];
  const prefixes = ['', code.slice(0, 1), code.slice(0, 2), code];
  const written = comparable(label);
  return written === code || signs.some((sign) => prefixes.some((prefix) => prefix + sign === written));
}

const withoutAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();

/** Matching codes first, then symbols, then names in English or their own language. */
export function searchCurrencies(query: string): Currency[] {
  const wanted = withoutAccents(query.trim());
  if (wanted === '') return [...CURRENCIES];
  const ways = [
    ({ code }: Currency) => code.startsWith(wanted),
    ({ code }: Currency) => canMean(query.trim(), code),
    ({ name, nativeName }: Currency) => withoutAccents(`${name}\n${nativeName}`).includes(wanted),
  ];
  return [...new Set(ways.flatMap((matches) => CURRENCIES.filter(matches)))];
}

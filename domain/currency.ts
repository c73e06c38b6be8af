import { currencies } from 'countries-list/currencies';

export interface Currency {
  code: string;
  name: string;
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
  .map(([code, { name, decimals, symbol, symbolNative }]) => ({
    code,
    name,
    hasMinorUnits: decimals !== 0,
    symbols: [symbol, symbolNative],
  }));

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const findCurrency = (code: string): Currency | undefined => BY_CODE.get(code);

export const hasMinorUnits = (code: string): boolean => findCurrency(code)?.hasMinorUnits ?? true;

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

/** Matches on code or name, with matching codes first. */
export function searchCurrencies(query: string): Currency[] {
  const wanted = query.trim().toUpperCase();
  return [
    ...CURRENCIES.filter(({ code }) => code.startsWith(wanted)),
    ...CURRENCIES.filter(({ code, name }) => !code.startsWith(wanted) && name.toUpperCase().includes(wanted)),
  ];
}

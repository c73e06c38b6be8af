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

/** Matches on code or name, with matching codes first. */
export function searchCurrencies(query: string): Currency[] {
  const wanted = query.trim().toUpperCase();
  return [
    ...CURRENCIES.filter(({ code }) => code.startsWith(wanted)),
    ...CURRENCIES.filter(({ code, name }) => !code.startsWith(wanted) && name.toUpperCase().includes(wanted)),
  ];
}

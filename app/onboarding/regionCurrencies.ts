import type { Locale } from 'expo-localization';

/** A phone knows its region's currency. Where it names none, its language's region stands in. */
export const regionCurrencies = (locale: Locale): string[] =>
  [locale.currencyCode, locale.languageCurrencyCode].flatMap((code) => code ?? []);

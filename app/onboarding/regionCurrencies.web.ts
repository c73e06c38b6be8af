import { countries, type TCountryCode } from 'countries-list';
import type { Locale } from 'expo-localization';

/** A browser names no currency, so its region is looked up. */
export const regionCurrencies = ({ regionCode }: Locale): string[] =>
  countries[regionCode as TCountryCode]?.currency ?? [];

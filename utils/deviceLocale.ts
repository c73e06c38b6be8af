import type { Calendar, Locale } from 'expo-localization';

import type { NumberSeparators } from '@/domain/amountText';
import { type TimeZone } from '@/domain/zone';

/** How this device writes numbers, dates and times. */
export interface DeviceLocale {
  /** Printing and parsing both use these. On iOS they follow the Region, and may disagree with the language. */
  separators: NumberSeparators;
  /** 12,34,567 rather than 1,234,567. */
  groupsInLakhs: boolean;
  /** The app's language with the device's region: English month names, in the local order. */
  dateTag: string;
  uses24Hours: boolean;
  /** ISO: 1 is Monday. */
  firstWeekday: number;
  zone: TimeZone;
}

function separatorsOf({ decimalSeparator, digitGroupingSeparator }: Locale): NumberSeparators {
  const decimal = decimalSeparator === ',' ? ',' : '.';
  // DM Sans has no narrow no-break space. Amounts print in Latin digits, so Arabic marks give way too.
  const group = digitGroupingSeparator?.replace(/\s/, '\u00a0') ?? '';
  const isUsable = /^[.,'’\u00a0]$/.test(group) && group !== decimal;
  return { decimal, group: isUsable ? group : decimal === ',' ? '.' : ',' };
}

export function describeLocale(locale: Locale, calendar: Calendar, zone: TimeZone): DeviceLocale {
  const region = locale.regionCode ?? '';
  return {
    separators: separatorsOf(locale),
    zone,
    groupsInLakhs: region === 'IN',
    dateTag: /^[A-Z]{2}$/.test(region) ? `en-${region}` : 'en',
    uses24Hours: calendar.uses24hourClock ?? true,
    // To expo-localization, 1 is Sunday.
    firstWeekday: (((calendar.firstWeekday ?? 2) + 5) % 7) + 1,
  };
}

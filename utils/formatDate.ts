import { dayOf, daysBetween, type Day, type Instant } from '@/domain/day';
import { clockOf } from '@/domain/reminder';
import { inZone } from '@/domain/zone';

import type { DeviceLocale } from './deviceLocale';
import { i18n } from './i18n';

const STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  dayAndLongMonth: { day: 'numeric', month: 'long' },
  greeting: { weekday: 'long', day: 'numeric', month: 'long' },
  upcoming: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  longMonth: { month: 'long' },
  longMonthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormat {
  day(day: Day, style?: keyof typeof STYLES): string;
  dayOfInstant(instant: Instant, style?: keyof typeof STYLES): string;
  /** Without the year while that leaves no doubt. */
  recentDay(day: Day, today: Day): string;
  /** `today`, `3 days ago`, `7 months ago`. */
  age(day: Day, today: Day): string;
  weekday(isoWeekday: number, style?: 'weekday' | 'weekdayShort'): string;
  month(month: number): string;
  time(time: string): string;
}

const DAYS_IN_MONTH = 30;

export function dateFormat({ dateTag, uses24Hours, zone }: DeviceLocale): DateFormat {
  const formatters = new Map<string, Intl.DateTimeFormat>();

  // A day is printed in UTC, so that no change of time zone can move it.
  const day: DateFormat['day'] = (value, style = 'full') => {
    const formatter =
      formatters.get(style) ?? new Intl.DateTimeFormat(dateTag, { ...STYLES[style], timeZone: 'UTC' });
    formatters.set(style, formatter);
    return formatter.format(Date.parse(value)).replace(/\u202f/g, ' ');
  };

  return {
    day,
    dayOfInstant: (instant, style) => day(dayOf(inZone(instant, zone)), style),
    recentDay: (value, today) => day(value, Math.abs(daysBetween(value, today)) < 300 ? 'short' : 'full'),

    age(value, today) {
      const days = daysBetween(value, today);
      if (days < 0) return i18n.t('age.future', { date: day(value) });
      if (days < 2) return i18n.t(days === 1 ? 'age.yesterday' : 'age.today');
      if (days < 61) return i18n.t('age.days', { count: days });
      if (days < 730) return i18n.t('age.months', { count: Math.floor(days / DAYS_IN_MONTH) });
      return i18n.t('age.years', { count: Math.floor(days / 365) });
    },

    // 2024 began on a Monday.
    weekday: (isoWeekday, style = 'weekday') => day(`2024-01-0${isoWeekday}`, style),
    month: (month) => day(`2024-${String(month).padStart(2, '0')}-01`, 'month'),

    time(time) {
      if (uses24Hours) return time;
      const { hour } = clockOf(time);
      return i18n.t(hour < 12 ? 'clock.am' : 'clock.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
    },
  };
}

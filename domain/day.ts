import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

import { toLocalDateTime, type ZonedDate } from './zone';

/** A local calendar day, `YYYY-MM-DD`, never an instant. Days compare as strings. */
export type Day = string;

/** An instant in ISO 8601, in UTC. Instants compare as strings. */
export type Instant = string;

export const EARLIEST_DAY: Day = '1900-01-01';

export const dayOf = (moment: ZonedDate): Day => toLocalDateTime(moment).slice(0, 10);

export const hourOf = (moment: ZonedDate): number => Number(toLocalDateTime(moment).slice(11, 13));

export function isDay(text: string): boolean {
  const [, year, month, date] = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text) ?? [];
  return (
    year !== undefined && text >= EARLIEST_DAY && isExists(Number(year), Number(month) - 1, Number(date))
  );
}

/** In and out at noon by the engine's own clock, so the zone does not matter. */
export const shiftMonths = (day: Day, months: number): Day =>
  lightFormat(addMonths(new Date(`${day}T12:00:00`), months), 'yyyy-MM-dd');

const DAY_MS = 86_400_000;

/** Counts days in UTC, where each is as long as the next. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const shiftDays = (day: Day, days: number): Day =>
  new Date((dayNumber(day) + days) * DAY_MS).toJSON().slice(0, 10);

/** ISO: 1 is Monday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const monthEnd = (day: Day): Day => shiftDays(shiftMonths(`${day.slice(0, 8)}01`, 1), -1);

export const monthEndBefore = (day: Day): Day => shiftDays(day, -Number(day.slice(8)));

export const yearOf = (day: Day): string => day.slice(0, 4);

/**
 * Whether a stored day or instant is newer than another. One that is later than now came from a wrong clock,
 * and is newer than nothing.
 */
export const isNewer = (stored: Day | Instant, other: Day | Instant, now: Day | Instant): boolean =>
  stored > other && stored <= now;

const EARLY_DAYS = 10;

/** The end of last month, early in this one: the day that a late update is usually for. */
export const recentMonthEnd = (day: Day): Day | null =>
  Number(day.slice(8)) <= EARLY_DAYS ? monthEndBefore(day) : null;

export type DateError = 'invalid' | 'future';

export function snapshotDateError(day: string, today: Day): DateError | null {
  if (!isDay(day)) return 'invalid';
  return day > today ? 'future' : null;
}

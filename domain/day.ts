import { localReading } from './zone';

/** A local calendar day, `YYYY-MM-DD`, never an instant. Days compare as strings. */
export type Day = string;

/** An instant in ISO 8601, in UTC. Instants compare as strings. */
export type Instant = string;

export const EARLIEST_DAY: Day = '1900-01-01';

export const dayOf = (moment: Date): Day => localReading(moment).slice(0, 10);

export const hourOf = (moment: Date): number => Number(localReading(moment).slice(11, 13));

/** The day of these numbers, where a month or a date past its end runs on into the next. */
const dayAt = (year: number, month: number, date: number): Day =>
  new Date(Date.UTC(year, month - 1, date)).toJSON().slice(0, 10);

const numbersOf = (day: Day): [year: number, month: number, date: number] => [
  Number(day.slice(0, 4)),
  Number(day.slice(5, 7)),
  Number(day.slice(8)),
];

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && text >= EARLIEST_DAY && dayAt(...numbersOf(text)) === text;

/** Stops at the end of a shorter month. */
export function shiftMonths(day: Day, months: number): Day {
  const [year, month, date] = numbersOf(day);
  const [same, last] = [dayAt(year, month + months, date), dayAt(year, month + months + 1, 0)];
  return same < last ? same : last;
}

const DAY_MS = 86_400_000;

/** Counts days in UTC, where each is as long as the next. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const shiftDays = (day: Day, days: number): Day =>
  new Date((dayNumber(day) + days) * DAY_MS).toJSON().slice(0, 10);

/** ISO: 1 is Monday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const monthEnd = (day: Day): Day => shiftDays(shiftMonths(`${day.slice(0, 8)}01`, 1), -1);

export const yearOf = (day: Day): string => day.slice(0, 4);

const EARLY_DAYS = 10;

/** The end of last month, early in this one: the day that a late update is usually for. */
export function recentMonthEnd(today: Day): Day | null {
  const date = Number(today.slice(8));
  return date <= EARLY_DAYS ? shiftDays(today, -date) : null;
}

export type DateError = 'invalid' | 'future';

export function snapshotDateError(day: string, today: Day): DateError | null {
  if (!isDay(day)) return 'invalid';
  return day > today ? 'future' : null;
}

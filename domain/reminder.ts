// When a rule's reminders come.
import { dayOf, shiftDays, weekdayOf, type Day } from './day';
import { fromLocalDateTime, type TimeZone, type ZonedDate } from './zone';

export const FREQUENCIES = ['weekly', 'monthly', 'quarterly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Every month has this day. */
export const LATEST_FIXED_DAY = 28;
export type DayOfMonth = number | 'last';

/** Times are local, `HH:mm`. Weekdays are ISO (1 is Monday). Months run from 1. */
export type ReminderRule =
  | { frequency: 'weekly'; weekday: number; time: string }
  | { frequency: 'monthly'; day: DayOfMonth; time: string }
  | { frequency: 'quarterly'; firstMonth: number; day: DayOfMonth; time: string };

/** The same rule always has the same id, so scheduling it again replaces it. */
export const ruleId = (rule: ReminderRule): string => Object.values(rule).join('-');

export const quarterMonths = (firstMonth: number): number[] => [0, 3, 6, 9].map((step) => firstMonth + step);

/** February's is the 28th in every year, because a repeating trigger cannot follow leap years. */
const LAST_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** The dates in each year on which a monthly or quarterly rule fires. */
export const datesInYear = (
  rule: Exclude<ReminderRule, { frequency: 'weekly' }>,
): { month: number; day: number }[] =>
  LAST_DAYS.map((last, index) => ({ month: index + 1, day: rule.day === 'last' ? last : rule.day })).filter(
    ({ month }) => rule.frequency === 'monthly' || quarterMonths(rule.firstMonth).includes(month),
  );

export const clockOf = (time: string): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});

export const momentOn = (day: Day, time: string, zone: TimeZone): ZonedDate =>
  fromLocalDateTime(`${day}T${time}`, zone);

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The rule's first day on or after `from` (step 1), or its last on or before it (step -1). */
export function nearestDay(rule: ReminderRule, from: Day, step: 1 | -1): Day {
  if (rule.frequency === 'weekly')
    return shiftDays(from, (((rule.weekday - weekdayOf(from)) * step + 7) % 7) * step);
  const year = Number(from.slice(0, 4));
  const days = [year - 1, year, year + 1].flatMap((each) =>
    datesInYear(rule).map(({ month, day }) => `${each}-${twoDigits(month)}-${twoDigits(day)}`),
  );
  return (step === 1 ? days.find((day) => day >= from) : days.reverse().find((day) => day <= from)) ?? from;
}

/** The day of the last reminder whose time has come. */
export function latestDay(rule: ReminderRule, now: ZonedDate): Day {
  const today = dayOf(now);
  return nearestDay(rule, momentOn(today, rule.time, now.zone) <= now ? today : shiftDays(today, -1), -1);
}

export function nextTimes(rule: ReminderRule, now: ZonedDate, count: number): ZonedDate[] {
  let day = latestDay(rule, now);
  return Array.from({ length: count }, () =>
    momentOn((day = nearestDay(rule, shiftDays(day, 1), 1)), rule.time, now.zone),
  );
}

import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';

import { dayOf, noonOf, shiftDays, type Day, type Instant } from './day';

export const FREQUENCIES = ['weekly', 'monthly', 'quarterly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Every month has this day. */
export const LAST_REMINDER_DAY = 28;

/** Times are local, `HH:mm`. Weekdays are ISO (1 is Monday). Months run from 1. */
export type ReminderRule =
  | { frequency: 'weekly'; weekday: number; time: string }
  | { frequency: 'monthly'; day: number; time: string }
  | { frequency: 'quarterly'; firstMonth: number; day: number; time: string };

/** The same rule always has the same id, so scheduling it again replaces it. */
export const ruleId = (rule: ReminderRule): string => Object.values(rule).join('-');

export const quarterMonths = (firstMonth: number): number[] => [0, 3, 6, 9].map((step) => firstMonth + step);

export const clockOf = (time: string): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});

export function atTime(date: Date, time: string): Date {
  const { hour, minute } = clockOf(time);
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

function fallsOn(rule: ReminderRule, date: Date): boolean {
  if (rule.frequency === 'weekly') return getISODay(date) === rule.weekday;
  if (date.getDate() !== rule.day) return false;
  return rule.frequency === 'monthly' || quarterMonths(rule.firstMonth).includes(date.getMonth() + 1);
}

/** The nearest reminder time after `now` (step 1), or at or before it (step -1). */
function nearestTime(rule: ReminderRule, now: Date, step: 1 | -1): Date {
  for (let date = noonOf(dayOf(now)); ; date = addDays(date, step)) {
    if (!fallsOn(rule, date)) continue;
    const time = atTime(date, rule.time);
    if (step === 1 ? time > now : time <= now) return time;
  }
}

export function nextTimes(rule: ReminderRule, now: Date, count: number): Date[] {
  const times: Date[] = [];
  while (times.length < count) times.push(nearestTime(rule, times.at(-1) ?? now, 1));
  return times;
}

/**
 * The day of the latest reminder, if it came after reminders were switched on and no snapshot answers it.
 * A snapshot of the day before counts: 31 January satisfies the reminder of 1 February.
 */
export function dueSince(
  rule: ReminderRule,
  enabledAt: Instant,
  lastSnapshot: Day | undefined,
  now: Date,
): Day | null {
  const latest = nearestTime(rule, now, -1);
  if (latest.toISOString() <= enabledAt) return null;
  const day = dayOf(latest);
  return lastSnapshot !== undefined && lastSnapshot >= shiftDays(day, -1) ? null : day;
}

export const tomorrowAt = (time: string, now: Date): Date => atTime(addDays(now, 1), time);

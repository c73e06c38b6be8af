import { daysBetween, weekdayOf, type Day } from './day';
import { LATEST_FIXED_DAY, nearestDay, type Frequency } from './reminder';
import { DEFAULT_SETTINGS, ruleOf, type ReminderSchedule } from './settings';

const RECENT = 6;
const LONGEST_WEEK = 10;
const SHORTEST_QUARTER = 75;

function frequencyOf(dates: readonly Day[]): Frequency {
  const gaps = dates.slice(1).map((date, index) => daysBetween(date, dates[index] ?? date));
  // One gap is no habit.
  if (gaps.length < 2) return 'monthly';
  if (gaps.every((gap) => gap <= LONGEST_WEEK)) return 'weekly';
  return gaps.every((gap) => gap >= SHORTEST_QUARTER) ? 'quarterly' : 'monthly';
}

function scheduleThrough(date: Day, reminderFrequency: Frequency): Partial<ReminderSchedule> {
  if (reminderFrequency === 'weekly') return { reminderFrequency, reminderWeekday: weekdayOf(date) };
  const day = Number(date.slice(8));
  const reminderDay = day > LATEST_FIXED_DAY || date.endsWith('-02-28') ? 'last' : day;
  if (reminderFrequency === 'monthly') return { reminderFrequency, reminderDay };
  return { reminderFrequency, reminderDay, reminderFirstMonth: ((Number(date.slice(5, 7)) - 1) % 3) + 1 };
}

/** The schedule nearest to how the user has been saving. Takes the snapshots' dates newest first. */
export function habitOf(allDates: readonly Day[]): Partial<ReminderSchedule> {
  const dates = allDates.slice(0, RECENT);
  const schedules = dates.map((date) => scheduleThrough(date, frequencyOf(dates)));
  const daysOff = schedules.map((schedule) => {
    const rule = ruleOf({ ...DEFAULT_SETTINGS, ...schedule });
    const distance = (date: Day): number =>
      Math.min(daysBetween(nearestDay(rule, date, -1), date), daysBetween(date, nearestDay(rule, date, 1)));
    return dates.reduce((total, date) => total + distance(date), 0);
  });
  return schedules[daysOff.indexOf(Math.min(...daysOff))] ?? {};
}

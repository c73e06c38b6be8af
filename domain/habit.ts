import { daysBetween, weekdayOf, type Day } from './day';
import { LATEST_FIXED_DAY, type DayOfMonth } from './reminder';
import type { ReminderSchedule } from './settings';

const RECENT = 6;
const LONGEST_WEEK = 10;
const SHORTEST_QUARTER = 75;

/** Of equally common values, the first. */
function commonest<Value>(values: readonly Value[]): Value | undefined {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.indexOf(Math.max(...counts))];
}

function dayOfMonth(date: Day): DayOfMonth {
  const day = Number(date.slice(8));
  return day > LATEST_FIXED_DAY || date.endsWith('-02-28') ? 'last' : day;
}

/** The schedule nearest to how the user has been saving. Takes the snapshots' dates newest first. */
export function habitOf(allDates: readonly Day[]): Partial<ReminderSchedule> {
  const dates = allDates.slice(0, RECENT);
  const [newest] = dates;
  if (!newest) return {};
  const gaps = dates.slice(1).map((date, index) => daysBetween(date, dates[index] ?? date));
  // One gap is no habit.
  const isAlways = (fits: (gap: number) => boolean): boolean => gaps.length > 1 && gaps.every(fits);
  if (isAlways((gap) => gap <= LONGEST_WEEK))
    return { reminderFrequency: 'weekly', reminderWeekday: commonest(dates.map(weekdayOf)) };
  const reminderDay = commonest(dates.map(dayOfMonth));
  return isAlways((gap) => gap >= SHORTEST_QUARTER)
    ? {
        reminderFrequency: 'quarterly',
        reminderDay,
        reminderFirstMonth: ((Number(newest.slice(5, 7)) - 1) % 3) + 1,
      }
    : { reminderFrequency: 'monthly', reminderDay };
}

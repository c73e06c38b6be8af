import { dayNumber, monthEnd, shiftDays, type Day } from './day';

/** A month's worth of days, give or take an early or a late update. */
const SHORTEST_MONTH = 20;
const LONGEST_MONTH = 45;
/** The habit is judged by this many recent snapshots. */
const RECENT = 13;

/** Whether at least half the recent snapshots came about a month after the one before. Takes them newest first. */
export function isMonthly(snapshots: readonly { date: Day }[]): boolean {
  const days = snapshots.slice(0, RECENT).map(({ date }) => dayNumber(date));
  const gaps = days.slice(1).map((day, index) => (days[index] ?? 0) - day);
  const monthly = gaps.filter((gap) => gap >= SHORTEST_MONTH && gap <= LONGEST_MONTH);
  return monthly.length > 0 && monthly.length * 2 >= gaps.length;
}

/** The last day of each whole month between two dates, newest first. 31 January to 1 March misses none. */
export function missedMonths(earlier: Day, later: Day): Day[] {
  if (dayNumber(later) - dayNumber(earlier) <= LONGEST_MONTH) return [];
  const ends: Day[] = [];
  const endBefore = (day: Day): Day => shiftDays(day, -Number(day.slice(8)));
  for (let end = endBefore(later); end > monthEnd(earlier); end = endBefore(end)) ends.push(end);
  return ends;
}

import { daysBetween, shiftMonths, type Day } from './day';

/** A snapshot this much older than a period's start still stands for that start. */
const REACH_DAYS = 45;

/**
 * A period's points, oldest first, beginning with the one that it is measured from: the last on or before its
 * start if that is near enough, and otherwise its own first. Takes points newest first.
 */
export function periodOf<Point extends { date: Day }>(points: readonly Point[], start: Day): Point[] {
  const before = points.findIndex(({ date }) => date <= start);
  const base = points[before];
  if (!base) return [...points].reverse();
  return points.slice(0, daysBetween(base.date, start) <= REACH_DAYS ? before + 1 : before).reverse();
}

export const yearAgo = (today: Day): Day => shiftMonths(today, -12);

export const isAboutAYearAgo = (date: Day, today: Day): boolean =>
  Math.abs(daysBetween(date, yearAgo(today))) <= REACH_DAYS;

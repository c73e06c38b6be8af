// Where a period starts and where a year ends. Every function takes its points newest first.
import {
  dayNumber,
  daysBetween,
  monthEnd,
  monthEndBefore,
  recentMonthEnd,
  shiftMonths,
  yearOf,
  type Day,
} from './day';

interface Dated {
  date: Day;
}

/** A month's worth of days, give or take an early or a late update. */
const SHORTEST_MONTH = 20;
const LONGEST_MONTH = 45;

const distance = (a: Day, b: Day): number => Math.abs(daysBetween(a, b));

/**
 * The points of the last so many months, oldest first. The months are counted back from the last point, and the
 * period begins with the earlier point nearest to that day. A tie goes to the older.
 */
export function lastMonths<Point extends Dated>(points: readonly Point[], months: number): Point[] {
  const start = points[0] && Number.isFinite(months) ? shiftMonths(points[0].date, -months) : '';
  const index = points.findIndex(({ date }) => date <= start);
  const [older, newer] = [points[index], points[index - 1]];
  if (!older || !newer) return [...points].reverse();
  const startsAtNewer = index > 1 && distance(newer.date, start) < distance(older.date, start);
  return points.slice(0, startsAtNewer ? index : index + 1).reverse();
}

export const isAboutAYearBefore = (earlier: Day, later: Day): boolean =>
  distance(earlier, shiftMonths(later, -12)) <= LONGEST_MONTH;

export function aYearEarlier<Point extends Dated>(points: readonly Point[], later: Point): Point | undefined {
  const [first] = lastMonths([later, ...points.filter(({ date }) => date < later.date)], 12);
  return first && isAboutAYearBefore(first.date, later.date) ? first : undefined;
}

/** A point early in January ends the year before, if it is nearer to 31 December than the point before it. */
function yearCountedIn({ date }: Dated, before?: Dated): string {
  const yearEnd = date.slice(5, 7) === '01' ? recentMonthEnd(date) : null;
  const endsLastYear = yearEnd && before && distance(date, yearEnd) < distance(before.date, yearEnd);
  return yearOf(endsLastYear ? yearEnd : date);
}

export interface Year<Point> {
  name: string;
  /** The points that count in it, newest first. The first is where it ends. */
  points: Point[];
  /** Where the year before ended or, for the first year, its own first point. So the years add up to the whole. */
  start: Point;
}

/** Newest first. */
export function yearsOf<Point extends Dated>(points: readonly Point[]): Year<Point>[] {
  const years = new Map<string, Year<Point>>();
  points.forEach((point, index) => {
    const before = points[index + 1];
    const name = yearCountedIn(point, before);
    const year = years.get(name) ?? { name, points: [], start: point };
    year.points.push(point);
    year.start = before ?? point;
    years.set(name, year);
  });
  return [...years.values()];
}

/** The habit is judged by this many recent points. */
const RECENT = 13;

/** Whether at least half the recent points came about a month after the one before. */
export function isMonthly(points: readonly Dated[]): boolean {
  const days = points.slice(0, RECENT).map(({ date }) => dayNumber(date));
  const gaps = days.slice(1).map((day, index) => (days[index] ?? 0) - day);
  const monthly = gaps.filter((gap) => gap >= SHORTEST_MONTH && gap <= LONGEST_MONTH);
  return monthly.length > 0 && monthly.length * 2 >= gaps.length;
}

/** The last day of each whole month between two snapshots, newest first. 31 January to 1 March misses none. */
export function missedMonths(earlier: Day, later: Day): Day[] {
  if (daysBetween(earlier, later) <= LONGEST_MONTH) return [];
  const ends: Day[] = [];
  for (let end = monthEndBefore(later); end > monthEnd(earlier); end = monthEndBefore(end)) ends.push(end);
  return ends;
}

/** At most `count` of the points, evenly spread, with the first and the last among them. */
export const thinnedTo = <Point>(count: number, points: readonly Point[]): readonly Point[] =>
  points.length <= count
    ? points
    : Array.from(
        { length: count },
        (_, index) => points[Math.round((index * (points.length - 1)) / (count - 1))] as Point,
      );

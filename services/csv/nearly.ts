// Columns that only look worked out from their neighbours. None of this is sure, so each becomes a question.
import { abs, type Money } from '@/domain/money';

import { LONGEST_RUN, varies, type Terms } from './arithmetic';
import type { Column } from './types';
import { nameKey } from './words';

const SAMPLED_DATES = 5;
/** Each figure may have been rounded to a whole unit. */
const ROUNDING = 50n;
/** Below this, that slack would make anything a sum. */
const SMALLEST_SUM = 50_000n;

/** The neighbours that a column is the sum of on most dates, give or take rounding. */
export function nearSum(
  columns: readonly Column[],
  target: number,
  among: readonly number[],
): Terms | undefined {
  const { values } = columns[target] as Column;
  const filled = [...values.keys()].filter((at) => abs(values[at] ?? 0n) >= SMALLEST_SUM);
  const step = Math.ceil(filled.length / SAMPLED_DATES);
  const dates = filled.filter((_, index) => index % step === 0);
  for (const run of [
    among.filter((index) => index < target).reverse(),
    among.filter((index) => index > target),
  ]) {
    let rests = dates.map((at) => values[at] ?? 0n);
    for (const [index, neighbour] of run.slice(0, LONGEST_RUN).entries()) {
      rests = rests.map((rest, at) => rest - (columns[neighbour]?.values[dates[at] ?? 0] ?? 0n));
      const agreeing = rests.filter((rest) => abs(rest) <= ROUNDING * BigInt(index + 2)).length;
      if (index > 0 && agreeing * 2 > dates.length)
        return run
          .slice(0, index + 1)
          .sort((a, b) => a - b)
          .map((each) => [each, 1]);
    }
  }
  return undefined;
}

const stemOf = ({ name }: Column): string => nameKey(name.split('(')[0] ?? '').trim();
const MOST_VIEWS = 5;

/** One thing shown several ways, such as "House" and "House (my half)": a half of another, or the mean of the rest. */
export function severalViews(columns: readonly Column[]): number[][] {
  const groups = new Map<string, number[]>();
  columns.forEach((column, index) =>
    groups.set(stemOf(column), [...(groups.get(stemOf(column)) ?? []), index]),
  );
  const valueOf = (index: number, at: number): Money => columns[index]?.values[at] ?? 0n;
  const isPartOf = (part: number, others: number[], count: number): boolean =>
    columns[part]?.values.every(
      (value = 0n, at) =>
        abs(others.reduce((rest, each) => rest - valueOf(each, at), value * BigInt(count))) <=
        100n * BigInt(count),
    ) ?? false;
  return [...groups.values()].filter(
    (group) =>
      group.length > 1 &&
      group.length <= MOST_VIEWS &&
      group.some((part) => {
        const others = group.filter((each) => each !== part);
        return (
          valueOf(part, columns[part]?.last ?? 0) >= SMALLEST_SUM &&
          isPartOf(part, others, Math.max(2, others.length))
        );
      }),
  );
}

/** Columns such as "Target savings": another's name after one more word, over a figure that alone never moves. */
export function fixedBeside(columns: readonly Column[]): number[] {
  const byName = new Map(columns.map((column) => [nameKey(column.name), column]));
  return [...columns.keys()].filter((index) => {
    const column = columns[index] as Column;
    const other = byName.get(nameKey(column.name).replace(/^\S+ /, ''));
    return (
      other !== undefined && varies(other) && !varies(column) && column.values.filter(Boolean).length > 1
    );
  });
}

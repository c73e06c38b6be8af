// Finds the columns that are worked out from others on every date.
import { abs, type Money } from '@/domain/money';

import { printOf, reduced } from './prints';
import type { Column } from './types';

/** Column indexes, each with the sign that it is added with. */
export type Terms = [index: number, sign: 1 | -1][];

/** Sums of three are tried up to this many columns, and of two up to the next. */
const MOST_FOR_TRIPLES = 40;
const MOST_FOR_PAIRS = 200;
export const LONGEST_RUN = 200;

export const varies = ({ values }: Column): boolean => {
  const first = values.find(Boolean);
  return values.some((value) => value && value !== first);
};

/** The columns on only the dates where none has a gap or has stopped. Undefined if that is every date. */
export function withoutGaps(columns: readonly Column[]): Column[] | undefined {
  const gaps = new Set<number>();
  for (const { values } of columns) {
    const first = values.findIndex((value) => value !== undefined);
    for (let at = first; at < values.length; at += 1) if (values[at] === undefined) gaps.add(at);
  }
  if (gaps.size === 0) return undefined;
  return columns.map((column) => ({ ...column, values: column.values.filter((_, at) => !gaps.has(at)) }));
}

/** Finds ways to write a column as a sum of others: of a few anywhere, of its neighbours, or of a given group. */
export function sumFinder(
  columns: readonly Column[],
): (target: number, among: readonly number[], groups: Terms[]) => Terms[] {
  const prints = columns.map(({ values }) => printOf(values));
  const printAt = (index: number): number => prints[index] ?? 0;
  const printFor = (terms: Terms): number =>
    terms.reduce((sum, [index, sign]) => reduced(sum + sign * printAt(index)), 0);

  return (target, among, groups) => {
    const wanted = printAt(target);
    const others = among.filter((index) => index !== target && printAt(index) !== 0);
    if (wanted === 0) return [];
    const signed = others.flatMap((index): Terms => [
      [index, 1],
      [index, -1],
    ]);
    const byPrint = new Map(signed.map((term) => [printFor([term]), term]));
    const found: Terms[] = [];
    function complete(terms: Terms): void {
      const last = byPrint.get(reduced(wanted - printFor(terms)));
      if (last && terms.every(([index]) => index < last[0])) found.push([...terms, last]);
    }
    if (others.length <= MOST_FOR_PAIRS) for (const first of signed) complete([first]);
    // With a single value to go by, three round numbers add up to a fourth by chance.
    if (others.length <= MOST_FOR_TRIPLES && varies(columns[target] as Column))
      for (const first of signed)
        for (const second of signed) if (first[0] < second[0]) complete([first, second]);

    const before = others.filter((index) => index < target).reverse();
    for (const neighbours of [before, others.filter((index) => index > target)]) {
      let sum = 0;
      for (const [count, index] of neighbours.slice(0, LONGEST_RUN).entries()) {
        sum = reduced(sum + printAt(index));
        const sign = sum === wanted ? 1 : reduced(-sum) === wanted ? -1 : 0;
        if (sign)
          found.push(
            neighbours
              .slice(0, count + 1)
              .sort((a, b) => a - b)
              .map((each) => [each, sign]),
          );
      }
    }
    for (const group of groups) {
      const terms = group.filter(([index]) => index !== target);
      for (const way of [terms, terms.map(([index, sign]): Terms[number] => [index, sign === 1 ? -1 : 1])])
        if (way.length > 0 && printFor(way) === wanted) found.push(way);
    }
    return found;
  };
}

/** For each column that is another's change from one date to the next, that other's index. */
export function changesAmong(columns: readonly Column[]): Map<number, number> {
  const stepsOf = ({ values }: Column): Money[] =>
    values.slice(1).map((value, index) => (value ?? 0n) - (values[index] ?? 0n));
  // A change has nothing to show on the first date.
  const candidates = [...columns.entries()].filter(([, { values }]) => !values[0] && values.some(Boolean));
  if (candidates.length === 0) return new Map();
  const steps = columns.map((column) => printOf(stepsOf(column)));
  return new Map(
    candidates.flatMap(([index, { values }]) => {
      const wanted = printOf(values.slice(1));
      const isTwin = (other?: Column): boolean =>
        values.every((value = 0n, at) => value === (other?.values[at] ?? 0n));
      const source = steps.findLastIndex((print, at) => print === wanted && !isTwin(columns[at]));
      return source < 0 ? [] : [[index, source]];
    }),
  );
}

const NEAR = 3;

function isProduct(product: Column, a: Column, b: Column): boolean {
  // A figure that was rounded to hundredths may be out by half of one.
  const slack = (rounded: Column, other: Money): Money => (rounded.roundedCount > 0 ? abs(other) / 2n : 0n);
  const isOne = ({ values }: Column): boolean => values.every((value) => value === 100n);
  return (
    product.values.some(Boolean) &&
    !isOne(a) &&
    !isOne(b) &&
    product.values.every((value = 0n, index) => {
      const [x, y] = [a.values[index] ?? 0n, b.values[index] ?? 0n];
      return abs(x * y - value * 100n) <= 100n + slack(a, y) + slack(b, x);
    })
  );
}

/** For each quantity or price that stands near their product, that product's index. */
export function factorsAmong(columns: readonly Column[]): Map<number, number> {
  const factors = new Map<number, number>();
  for (const [index, product] of columns.entries()) {
    const near = [...Array(2 * NEAR + 1).keys()]
      .map((step) => index - NEAR + step)
      .filter((each) => each !== index && columns[each]);
    for (const a of near) {
      for (const b of near) {
        if (a < b && isProduct(product, columns[a] as Column, columns[b] as Column))
          factors.set(a, index).set(b, index);
      }
    }
  }
  return factors;
}

// A column's print stands for all its values at once: the print of a sum is the sum of the prints. So a search
// for sums costs the same however many dates there are.
import type { Money } from '@/domain/money';

/** A prime small enough that sums of prints stay exact in a double. */
const MODULUS = 35_184_372_088_777;
const BIG_MODULUS = BigInt(MODULUS);
const STEP = 6_364_136_223_846n;

/** Undefined counts as zero, as in a spreadsheet's own formulas. */
export function printOf(values: readonly (Money | undefined)[]): number {
  let print = 0n;
  for (const value of values) print = (print * STEP + (value ?? 0n)) % BIG_MODULUS;
  return reduced(Number(print));
}

/** Brings a sum or a difference of prints back to a print. */
export const reduced = (sum: number): number => ((sum % MODULUS) + MODULUS) % MODULUS;

/** Every way to give each print one of these multipliers, by the print of the result. Null where several give it. */
function combinations(
  prints: readonly number[],
  multipliers: readonly number[],
): Map<number, number[] | null> {
  let found = new Map<number, number[] | null>([[0, []]]);
  for (const print of prints) {
    const next = new Map<number, number[] | null>();
    for (const [sum, way] of found) {
      for (const multiplier of multipliers) {
        const total = reduced(sum + multiplier * print);
        next.set(total, next.has(total) ? null : way && [...way, multiplier]);
      }
    }
    found = next;
  }
  return found;
}

/** The one way to add, subtract or leave out these prints that gives the target. With many, fewer ways are tried. */
export function onlyWayTo(target: number, prints: readonly number[]): number[] | null {
  if (prints.length > 26)
    return prints.reduce((sum, print) => reduced(sum + print), 0) === target ? prints.map(() => 1) : null;
  const multipliers = prints.length > 16 ? [1, -1] : [1, -1, 0];
  const middle = Math.floor(prints.length / 2);
  const second = combinations(prints.slice(middle), multipliers);
  const ways = [...combinations(prints.slice(0, middle), multipliers)].flatMap(([sum, first]) => {
    const rest = second.get(reduced(target - sum));
    return rest === undefined ? [] : [first && rest && [...first, ...rest]];
  });
  return ways.length === 1 ? (ways[0] ?? null) : null;
}

/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** About this many balances are handled between two chances for the screen to draw. */
const CHUNK_WEIGHT = 4000;

/**
 * Does a long job in pieces, reporting progress and letting the screen respond between them.
 * `weightOf` says how many balances an item holds. A job of one piece never waits.
 */
export async function inChunks<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  work: (chunk: Item[]) => void | Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  onProgress?.(0);
  let start = 0;
  let weight = 0;
  for (const [index, item] of items.entries()) {
    weight += weightOf(item);
    const isLast = index === items.length - 1;
    if (weight < CHUNK_WEIGHT && !isLast) continue;
    await work(items.slice(start, index + 1));
    start = index + 1;
    weight = 0;
    onProgress?.(start / items.length);
    if (!isLast) await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/** Maps one stage's progress onto its stretch of the whole job. */
export const stage =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (fraction) =>
    onProgress?.(from + (to - from) * fraction);

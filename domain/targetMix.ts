import { smallestAmount } from './currency';
import { KINDS_OF, sideOf, type Kind } from './kind';
import { apportion, shares, sum, type Money } from './money';
import { inAsciiDigits } from './numberText';
import type { KindTotals } from './totals';

/** Whole percentages for some of the kinds of asset. */
export type TargetMix = Partial<Record<Kind, number>>;

/** Undefined for an empty field, which leaves its kind out. Not a number if it is no whole percentage. */
export function parsePercentage(text: string): number | undefined {
  const bare = inAsciiDigits(text).replace('%', '').trim();
  if (bare === '') return undefined;
  return /^\d+$/.test(bare) && Number(bare) <= 100 ? Number(bare) : NaN;
}

export const percentageSum = (mix: TargetMix): number =>
  Object.values(mix).reduce((total, each) => total + each, 0);

export function targetMixError(mix: TargetMix): 'notWhole' | 'tooFew' | 'not100' | null {
  const entries = Object.entries(mix) as [Kind, number][];
  if (
    !entries.every(([kind, percent]) => sideOf(kind) === 'asset' && Number.isInteger(percent) && percent >= 0)
  )
    return 'notWhole';
  if (entries.length < 2) return 'tooFew';
  return percentageSum(mix) === 100 ? null : 'not100';
}

export interface Drift {
  kind: Kind;
  total: Money;
  share: number;
  aim: number;
  /** Negative when it is under. These add up to zero. */
  over: Money;
}

/** Worked out among the mix's own kinds alone, so that a home need not swamp them. */
export function driftOf(mix: TargetMix, byKind: KindTotals, currency: string): Drift[] {
  const kinds = KINDS_OF.asset.filter((kind) => kind in mix);
  const totals = kinds.map((kind) => byKind[kind] ?? 0n);
  const step = totals.every((total) => total % smallestAmount(currency) === 0n)
    ? smallestAmount(currency)
    : 1n;
  const aimed = apportion(
    sum(totals) / step,
    kinds.map((kind) => BigInt(mix[kind] ?? 0)),
  );
  const percents = shares(totals);
  return kinds.map((kind, index) => {
    const total = totals[index] ?? 0n;
    return {
      kind,
      total,
      share: percents[index] ?? 0,
      aim: mix[kind] ?? 0,
      over: total - (aimed[index] ?? 0n) * step,
    };
  });
}

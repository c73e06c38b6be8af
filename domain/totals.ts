import { KINDS_OF, type Holding, type Kind, type Side } from './kind';
import { shares, sum, type Money } from './money';

export interface Totals {
  totalAssets: Money;
  totalLiabilities: Money;
  netWorth: Money;
}

/** A kind is present when it has a holding, even one of zero. */
export type KindTotals = Partial<Record<Kind, Money>>;

export function kindTotalsOf(holdings: readonly Holding[]): KindTotals {
  const byKind: KindTotals = {};
  for (const { kind, balance } of holdings) byKind[kind] = (byKind[kind] ?? 0n) + balance;
  return byKind;
}

/** Each kind's whole percentage of its side. */
export function sharesOf(side: Side, byKind: KindTotals): Partial<Record<Kind, number>> {
  const percents = shares(KINDS_OF[side].map((kind) => byKind[kind] ?? 0n));
  return Object.fromEntries(KINDS_OF[side].map((kind, index) => [kind, percents[index]]));
}

export const makeTotals = (totalAssets: Money, totalLiabilities: Money): Totals => ({
  totalAssets,
  totalLiabilities,
  netWorth: totalAssets - totalLiabilities,
});

export function totalsOf(holdings: readonly Holding[]): Totals {
  const byKind = kindTotalsOf(holdings);
  const totalOf = (side: Side): Money => sum(KINDS_OF[side].map((kind) => byKind[kind] ?? 0n));
  return makeTotals(totalOf('asset'), totalOf('liability'));
}

import type { Money } from './money';

export type Side = 'asset' | 'liability';

/** Each side ends with its "other". */
const ASSET_KINDS = ['cash', 'investment', 'real_estate', 'vehicle', 'crypto', 'other_asset'] as const;
const DEBT_KINDS = ['mortgage', 'loan', 'credit_card', 'other_debt'] as const;

/** In display order. */
export const KINDS = [...ASSET_KINDS, ...DEBT_KINDS] as const;
export type Kind = (typeof KINDS)[number];

export const KINDS_OF: Record<Side, readonly [Kind, ...Kind[]]> = {
  asset: ASSET_KINDS,
  liability: DEBT_KINDS,
};

/** The side follows from the kind, so the two can never disagree. */
export const sideOf = (kind: Kind): Side => (KINDS_OF.asset.includes(kind) ? 'asset' : 'liability');

export const onSameSide = (a: { kind: Kind }, b: { kind: Kind }): boolean =>
  sideOf(a.kind) === sideOf(b.kind);

/** An account or a snapshot line. The balance is never negative: a debt holds the amount owed. */
export interface Holding {
  kind: Kind;
  balance: Money;
}

/** What an amount, or a change in it, adds to net worth: positive means better off. */
export const effectOf = (side: Side, amount: Money): Money => (side === 'asset' ? amount : -amount);

export const worthOf = ({ kind, balance }: Holding): Money => effectOf(sideOf(kind), balance);

export const isPaidOff = ({ kind, balance }: Holding): boolean =>
  balance === 0n && (kind === 'mortgage' || kind === 'loan');

/** Paid off or sold. Other kinds pass through zero and carry on. */
export const hasEnded = (holding: Holding): boolean =>
  isPaidOff(holding) ||
  (holding.balance === 0n && (holding.kind === 'real_estate' || holding.kind === 'vehicle'));

/** The five kinds of asset always stand side by side. Any other joins only if it `matters`. */
export const shownKinds = (side: Side, matters: (kind: Kind) => boolean): Kind[] =>
  KINDS_OF[side].filter((kind) => (side === 'asset' && kind !== 'other_asset') || matters(kind));

/** The kinds that have items, in display order, each with its items in the order given. */
export const groupByKind = <Item extends { kind: Kind }>(
  items: readonly Item[],
): { kind: Kind; items: Item[] }[] =>
  KINDS.map((kind) => ({ kind, items: items.filter((item) => item.kind === kind) })).filter(
    (group) => group.items.length > 0,
  );

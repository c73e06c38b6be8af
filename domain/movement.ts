// What moved between two snapshots. Every figure is an effect on net worth.
import type { Account } from './account';
import { compareAccounts } from './comparison';
import type { Day } from './day';
import { effectOf, type Side } from './kind';
import { abs, sum, type Money } from './money';
import { linesByAccount, type FullSnapshot, type SnapshotLine } from './snapshot';
import { totalsOf } from './totals';

const NAMED = 3;

export interface Mover {
  accountId: string;
  name: string;
  side: Side;
  effect: Money;
}

/** The largest few by name, and the rest as one figure. */
export interface Movers {
  named: Mover[];
  otherCount: number;
  otherEffect: Money;
  effect: Money;
}

export interface Movement {
  /** Of the accounts that both snapshots hold. Together they are `kept.effect`. */
  assets: Money;
  debts: Money;
  /** These six add up exactly to the change in net worth. */
  kept: Movers;
  newlyListed: Movers;
  added: Movers;
  backIn: Movers;
  closed: Movers;
  leftOut: Movers;
}

function ranked(all: readonly Mover[]): Movers {
  const moved = all
    .filter(({ effect }) => effect !== 0n)
    .sort((a, b) => Number(abs(b.effect) - abs(a.effect)));
  const effects = moved.map(({ effect }) => effect);
  return {
    named: moved.slice(0, NAMED),
    otherCount: Math.max(0, moved.length - NAMED),
    otherEffect: sum(effects.slice(NAMED)),
    effect: sum(effects),
  };
}

/** The dates of the first and the last snapshot that hold each account, by its id. */
export type AccountSpans = ReadonlyMap<string, { first: Day; firstLine: SnapshotLine; last: Day }>;

export const wasListedBefore = (spans: AccountSpans, accountId: string, date: Day): boolean =>
  (spans.get(accountId)?.first ?? date) < date;

/** The ids of the accounts that only one of the two holds. Their spans tell why. */
export function accountsInOne(a: readonly SnapshotLine[], b: readonly SnapshotLine[]): string[] {
  const [inA, inB] = [linesByAccount(a), linesByAccount(b)];
  return [...inA.keys(), ...inB.keys()].filter((id) => inA.has(id) !== inB.has(id));
}

/** An account that the later snapshot lacks was left out if it has lived on since, and else closed. */
export function movementBetween(
  { lines: before }: FullSnapshot,
  { lines: after, date }: FullSnapshot,
  accounts: readonly Account[],
  spans: AccountSpans,
  alreadyHad: readonly string[],
): Movement {
  const [inBefore, inAfter] = [linesByAccount(before), linesByAccount(after)];
  const held = new Set(
    accounts.filter((each) => !each.archived || each.balanceAsOf > date).map(({ id }) => id),
  );
  const livedOn = (id: string): boolean => held.has(id) || (spans.get(id)?.last ?? date) > date;
  const all = compareAccounts(before, after, 'b').map(({ accountId, name, side, a, b }) => ({
    accountId,
    name,
    side,
    effect: effectOf(side, b - a),
  }));
  const those = (wanted: (id: string) => boolean): Movers =>
    ranked(all.filter(({ accountId }) => wanted(accountId)));
  const isFirst = (id: string): boolean => !inBefore.has(id) && !wasListedBefore(spans, id, date);
  const from = totalsOf(before.filter(({ accountId }) => inAfter.has(accountId)));
  const to = totalsOf(after.filter(({ accountId }) => inBefore.has(accountId)));
  return {
    assets: to.totalAssets - from.totalAssets,
    debts: from.totalLiabilities - to.totalLiabilities,
    kept: those((id) => inBefore.has(id) && inAfter.has(id)),
    newlyListed: those((id) => isFirst(id) && alreadyHad.includes(id)),
    added: those((id) => isFirst(id) && !alreadyHad.includes(id)),
    backIn: those((id) => !inBefore.has(id) && wasListedBefore(spans, id, date)),
    closed: those((id) => !inAfter.has(id) && !livedOn(id)),
    leftOut: those((id) => !inAfter.has(id) && livedOn(id)),
  };
}

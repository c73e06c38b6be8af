import { groupByKind, KINDS, sideOf, worthOf, type Holding, type Kind, type Side } from './kind';
import type { Money } from './money';
import type { SnapshotLine } from './snapshot';
import { kindTotalsOf } from './totals';

/** An amount on two dates. `side` says which direction is better. */
export interface Pair {
  side: Side;
  a: Money;
  b: Money;
}

export interface AccountPair extends Pair {
  accountId: string;
  name: string;
  kind: Kind;
  /** The account went from asset to debt or back, so `a` and `b` are signed: debts negative. */
  changedSide: boolean;
}

/** Missing on one date counts as 0. */
export function pairOf(a: Holding | undefined, b: Holding | undefined): Pair & { changedSide: boolean } {
  const side = sideOf((b ?? a)?.kind ?? 'cash');
  if (a && b && sideOf(a.kind) !== side)
    return { side: 'asset', a: worthOf(a), b: worthOf(b), changedSide: true };
  return { side, a: a?.balance ?? 0n, b: b?.balance ?? 0n, changedSide: false };
}

/** One row per account id, by kind, under the name and kind of the later date. */
export function compareAccounts(
  a: readonly SnapshotLine[],
  b: readonly SnapshotLine[],
  later: 'a' | 'b',
): AccountPair[] {
  const byId = (lines: readonly SnapshotLine[]): Map<string, SnapshotLine> =>
    new Map(lines.map((line) => [line.accountId, line]));
  const [inA, inB] = [byId(a), byId(b)];
  const [newer, older, inNewer] = later === 'b' ? [b, a, inB] : [a, b, inA];
  const goneSince = older.filter(({ accountId }) => !inNewer.has(accountId));
  const rows = [...newer, ...goneSince].map(({ accountId, accountName, kind }) => ({
    accountId,
    name: accountName,
    kind,
    ...pairOf(inA.get(accountId), inB.get(accountId)),
  }));
  return groupByKind(rows).flatMap((group) => group.items);
}

/** Each line counts under the kind frozen on its own date. */
export function compareKinds(a: readonly Holding[], b: readonly Holding[]): (Pair & { kind: Kind })[] {
  const [inA, inB] = [kindTotalsOf(a), kindTotalsOf(b)];
  return KINDS.filter((kind) => kind in inA || kind in inB).map((kind) => ({
    kind,
    side: sideOf(kind),
    a: inA[kind] ?? 0n,
    b: inB[kind] ?? 0n,
  }));
}

import { groupByKind, KINDS, sideOf, worthOf, type Holding, type Kind, type Side } from './kind';
import type { Money } from './money';
import { linesByAccount, type SnapshotLine } from './snapshot';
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
  const [inA, inB] = [linesByAccount(a), linesByAccount(b)];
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

/** An account that changed kind between two dates, which moves its balance from one subtotal to another. */
export interface KindMove {
  accountId: string;
  name: string;
  from: Kind;
  to: Kind;
  /** What it held under the kind that it left. */
  balance: Money;
}

export function kindMoves(a: readonly SnapshotLine[], b: readonly SnapshotLine[]): KindMove[] {
  const inA = linesByAccount(a);
  return b.flatMap(({ accountId, accountName: name, kind }) => {
    const before = inA.get(accountId);
    if (!before || before.kind === kind || before.balance === 0n) return [];
    return [{ accountId, name, from: before.kind, to: kind, balance: before.balance }];
  });
}

/** The names of the lines that replacing `a` with `b` would change, remove and add. */
export function lineChanges(
  a: readonly SnapshotLine[],
  b: readonly SnapshotLine[],
): Record<'changed' | 'removed' | 'added', string[]> {
  const [inA, inB] = [linesByAccount(a), linesByAccount(b)];
  const contentOf = ({ kind, balance, factor }: SnapshotLine): string =>
    [kind, balance, factor?.value].join();
  const names = (lines: readonly SnapshotLine[]): string[] => lines.map((line) => line.accountName);
  return {
    changed: names(b.filter((line) => contentOf(line) !== contentOf(inA.get(line.accountId) ?? line))),
    removed: names(a.filter((line) => !inB.has(line.accountId))),
    added: names(b.filter((line) => !inA.has(line.accountId))),
  };
}

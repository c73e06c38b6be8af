// Where the user stands now, and what its changes are measured from.
import { activeAccounts, lineOf, type Account } from './account';
import type { Day } from './day';
import type { Holding } from './kind';
import { lastMonths } from './period';
import {
  linesByAccount,
  type FullSnapshot,
  type LinesBySnapshot,
  type Snapshot,
  type SnapshotLine,
} from './snapshot';
import { kindTotalsOf, totalsOf, type KindTotals, type Totals } from './totals';

export interface Position {
  active: readonly Account[];
  /** The same accounts, as a snapshot would hold them. */
  lines: readonly SnapshotLine[];
  totals: Totals;
  byKind: KindTotals;
  last?: Snapshot;
  /** No account differs from the last snapshot, so the changes shown are those that led up to it. */
  isAtRest: boolean;
  /** The day that the figures stand for. At rest they say nothing of the days since the last snapshot. */
  date: Day;
  /** The last snapshot or, at rest, the one before it. */
  baseline?: FullSnapshot;
}

/** An empty account is as good as none, so archiving a paid-off card changes nothing. */
export function holdSame(a: readonly SnapshotLine[], b: readonly SnapshotLine[]): boolean {
  const holdsAny = ({ balance }: Holding): boolean => balance > 0n;
  const [inA, inB] = [a.filter(holdsAny), linesByAccount(b.filter(holdsAny))];
  return (
    inA.length === inB.size &&
    inA.every(
      ({ accountId: id, kind, balance }) => inB.get(id)?.kind === kind && inB.get(id)?.balance === balance,
    )
  );
}

export function positionOf(
  accounts: readonly Account[],
  [last, beforeLast]: readonly Snapshot[],
  recentLines: LinesBySnapshot,
  today: Day,
): Position {
  const active = activeAccounts(accounts);
  const lines = active.map(lineOf);
  const isAtRest = last !== undefined && holdSame(lines, recentLines.get(last.id) ?? []);
  const from = isAtRest ? beforeLast : last;
  const fromLines = from && recentLines.get(from.id);
  return {
    active,
    lines,
    totals: totalsOf(active),
    byKind: kindTotalsOf(active),
    last,
    isAtRest,
    date: isAtRest ? last.date : today,
    baseline: from && fromLines && { ...from, lines: fromLines },
  };
}

/** The months up to a live figure, oldest first. Takes that figure's history newest first. */
export const monthsUpTo = <Point extends { date: Day }>(
  now: Point,
  history: readonly Point[],
  months = 12,
): Point[] => lastMonths([now, ...history.filter(({ date }) => date < now.date)], months);

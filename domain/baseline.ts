import type { Account } from './account';
import type { Holding } from './kind';
import type { Snapshot, SnapshotLine } from './snapshot';

/** What the Dashboard's changes are measured from. */
export interface Baseline {
  last: Snapshot;
  /** No account differs from the last snapshot, so the changes shown are those that led up to it. */
  isAtRest: boolean;
  /** The last snapshot or, at rest, the one before it. Absent at rest on the first snapshot. */
  from?: { snapshot: Snapshot; lines: readonly SnapshotLine[] };
}

/** An empty account is as good as none, so archiving a paid-off card changes nothing. */
function isSame(active: readonly Account[], lines: readonly SnapshotLine[]): boolean {
  const holdsAny = ({ balance }: Holding): boolean => balance > 0n;
  const saved = new Map(lines.filter(holdsAny).map((line) => [line.accountId, line]));
  const live = active.filter(holdsAny);
  return (
    live.length === saved.size &&
    live.every(({ id, kind, balance }) => saved.get(id)?.kind === kind && saved.get(id)?.balance === balance)
  );
}

/** Takes snapshots, and the lines of the first two, newest first. */
export function baselineOf(
  active: readonly Account[],
  snapshots: readonly Snapshot[],
  recentLines: readonly (readonly SnapshotLine[])[],
): Baseline | null {
  const [last] = snapshots;
  if (!last) return null;
  const isAtRest = isSame(active, recentLines[0] ?? []);
  const [snapshot, lines] = [snapshots[Number(isAtRest)], recentLines[Number(isAtRest)]];
  return { last, isAtRest, from: snapshot && lines && { snapshot, lines } };
}

import type { Day, Instant } from './day';
import type { Holding } from './kind';
import { totalsOf, type Totals } from './totals';

/** An account as it stood on a snapshot's date. A snapshot has one line per account id. */
export interface SnapshotLine extends Holding {
  accountId: string;
  accountName: string;
}

export interface SnapshotHead {
  id: string;
  date: Day;
  /** The base currency when it was saved. */
  currency: string;
  note: string;
  createdAt: Instant;
}

export interface Snapshot extends SnapshotHead, Totals {}

export interface FullSnapshot extends Snapshot {
  lines: readonly SnapshotLine[];
}

export const makeSnapshot = (head: SnapshotHead, lines: readonly SnapshotLine[]): FullSnapshot => ({
  ...head,
  ...totalsOf(lines),
  lines,
});

export const withoutLines = ({ lines: _lines, ...snapshot }: FullSnapshot): Snapshot => snapshot;

/** "Newest" means by date, never by creation. */
export const newestFirst = (a: { date: Day }, b: { date: Day }): number => (a.date < b.date ? 1 : -1);

/** Takes snapshots newest first. */
export const snapshotBefore = (snapshots: readonly Snapshot[], date: Day): Snapshot | undefined =>
  snapshots.find((snapshot) => snapshot.date < date);

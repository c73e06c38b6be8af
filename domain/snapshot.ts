import type { Day, Instant } from './day';
import type { Factor } from './factor';
import type { Holding } from './kind';
import { totalsOf, type Totals } from './totals';

/** An account as it stood on a snapshot's date. A snapshot has one line per account id. */
export interface SnapshotLine extends Holding {
  accountId: string;
  accountName: string;
  /** Its units and price, or share and whole, on that date. Without them the line is a plain amount. */
  factor?: Factor;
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

/** Some snapshots' lines, by the snapshot's id. */
export type LinesBySnapshot = ReadonlyMap<string, readonly SnapshotLine[]>;

export const linesByAccount = (lines: readonly SnapshotLine[] = []): Map<string, SnapshotLine> =>
  new Map(lines.map((line) => [line.accountId, line]));

export const makeSnapshot = (head: SnapshotHead, lines: readonly SnapshotLine[]): FullSnapshot => ({
  ...head,
  ...totalsOf(lines),
  lines,
});

export const withoutLines = ({ lines: _lines, ...snapshot }: FullSnapshot): Snapshot => snapshot;

/** "Newest" means by date, never by creation. */
export const newestFirst = (a: { date: Day }, b: { date: Day }): number => (a.date < b.date ? 1 : -1);

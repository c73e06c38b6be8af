import { onSameSide, takesBalanceFor, type Account } from './account';
import { dayOf, type Day, type Instant } from './day';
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
  lines: SnapshotLine[];
}

export const makeSnapshot = (head: SnapshotHead, lines: SnapshotLine[]): FullSnapshot => ({
  ...head,
  ...totalsOf(lines),
  lines,
});

export const withoutLines = ({ lines: _lines, ...snapshot }: FullSnapshot): Snapshot => snapshot;

export const lineOf = ({ id, name, kind, balance }: Account): SnapshotLine => ({
  accountId: id,
  accountName: name,
  kind,
  balance,
});

/** "Newest" means by date, never by creation. */
export const newestFirst = (a: { date: Day }, b: { date: Day }): number => (a.date < b.date ? 1 : -1);

/** Takes snapshots newest first. */
export const snapshotBefore = (snapshots: readonly Snapshot[], date: Day): Snapshot | undefined =>
  snapshots.find((snapshot) => snapshot.date < date);

/** A line as it leaves Snapshot Confirm. */
export interface ConfirmedLine extends SnapshotLine {
  /** The amount differs from the one that the sheet started with. */
  edited: boolean;
}

/**
 * The accounts that change when these lines are saved for `date`. An edited amount becomes the live
 * balance unless that is newer; an unedited one that equals it confirms it as of that date.
 */
export function liveUpdates(
  accounts: readonly Account[],
  lines: readonly ConfirmedLine[],
  date: Day,
  now: Date,
): Account[] {
  const today = dayOf(now);
  const byAccount = new Map(lines.map((line) => [line.accountId, line]));
  return accounts.flatMap((account) => {
    const line = byAccount.get(account.id);
    if (!line || !onSameSide(line, account) || !takesBalanceFor(account, date, today)) return [];
    const isNews = line.balance === account.balance ? account.balanceAsOf < date : line.edited;
    return isNews
      ? [{ ...account, balance: line.balance, balanceAsOf: date, updatedAt: now.toISOString() }]
      : [];
  });
}

/** What has been typed into Snapshot Confirm, kept so that it outlives the app's process. */
export interface SnapshotDraft {
  /** Null follows today. */
  date: string | null;
  note: string;
  /** The text of each touched field, by account id. */
  typed: Record<string, string>;
}

/** By the id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
export type Drafts = Record<string, SnapshotDraft>;
export const NEW_SNAPSHOT = 'new';

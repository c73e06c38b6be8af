import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import type { Drafts } from '@/domain/draft';
import type { Entitlement } from '@/domain/entitlement';
import type { Holding } from '@/domain/kind';
import type { AccountSpans } from '@/domain/movement';
import type { Settings } from '@/domain/settings';
import type { FullSnapshot, LinesBySnapshot, Snapshot, SnapshotLine } from '@/domain/snapshot';
import type { KindTotals } from '@/domain/totals';
import type { OnProgress } from '@/utils/chunks';

/** What launch reads, and what the store keeps in memory. */
export interface Stored {
  /** In the user's order, archived ones included. */
  accounts: readonly Account[];
  /** Newest first. */
  snapshots: readonly Snapshot[];
  /** The lines of the last two snapshots. */
  recentLines: LinesBySnapshot;
  settings: Settings;
  entitlement: Entitlement;
  drafts: Drafts;
}

/** One all-or-nothing write. Its parts apply in the order listed. */
export interface Change {
  /** Removes everything but the entitlement. A damaged database is set aside, and a new one started. */
  clear?: boolean;
  deleteAccountId?: string;
  deleteSnapshotId?: string;
  /** Each is added, or replaces the account with its id. */
  accounts?: readonly Account[];
  /** Each is added, or replaces the snapshot with its id. A second snapshot for a date is refused. */
  snapshots?: readonly FullSnapshot[];
  relabelSnapshot?: Pick<Snapshot, 'id' | 'date' | 'note'>;
  settings?: Settings;
  entitlement?: Entitlement;
  drafts?: Drafts;
}

export interface Repository {
  /** Opens the database if need be. Rejects with an `OpenError`, and may be tried again. */
  load(): Promise<Stored>;
  commit(change: Change, onProgress?: OnProgress): Promise<void>;
  lines(snapshotId: string): Promise<SnapshotLine[]>;
  /** Of the snapshots on these days, newest first. */
  kindHistory(dates: readonly Day[]): Promise<{ date: Day; byKind: KindTotals }[]>;
  /** Newest first, from the given day on. */
  accountHistory(accountId: string, since: Day): Promise<(Holding & { date: Day })[]>;
  /** Only of those that a snapshot up to the given day holds. */
  accountSpans(accountIds: readonly string[], until: Day): Promise<AccountSpans>;
  /** Newest first, from the given day on. */
  fullSnapshots(since: Day, onProgress?: OnProgress): Promise<FullSnapshot[]>;
  /** How many lines there are outside these snapshots, and the bytes of their ids, names and factors as JSON. */
  measureLines(exceptIds: readonly string[]): Promise<{ count: number; bytes: number }>;
  /** Deletes the damaged databases that were set aside. */
  discardSetAside(): Promise<void>;
}

export const DATABASE_NAME = 'net-worth.db';

/** What each platform does around the database's file. */
export interface DatabaseFile {
  /** Runs before the file is opened. */
  claim(): Promise<void>;
  /** Keeps the closed file elsewhere, so that the next open starts afresh. */
  setAside(): Promise<void>;
  discardSetAside(): Promise<void>;
}

export type OpenFailure = 'damaged' | 'newer' | 'busy' | 'unavailable';

export class OpenError extends Error {
  readonly reason: OpenFailure;

  constructor(reason: OpenFailure, cause?: unknown) {
    super(`The database could not be opened: ${reason}`, { cause });
    this.reason = reason;
  }
}

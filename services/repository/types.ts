import type { SQLiteDatabase } from 'expo-sqlite';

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
  fullSnapshots(since: Day, onProgress?: OnProgress, until?: Day): Promise<FullSnapshot[]>;
  /** How many lines there are outside these snapshots, and the bytes of their ids, names and factors as JSON. */
  measureLines(exceptIds: readonly string[]): Promise<{ count: number; bytes: number }>;
  /** A quick check, all in SQL, of the file's structure and of each snapshot's totals. */
  isIntact(): Promise<boolean>;
  /** Checks every record. Null if nothing is damaged. Otherwise only a change that clears is taken from then on. */
  salvage(isKnownDamaged: boolean): Promise<Salvage | null>;
  sideFiles: SideFiles;
}

/** All that can be read of a damaged database, and what cannot. */
export interface Salvage extends Pick<Stored, 'accounts' | 'settings' | 'entitlement' | 'drafts'> {
  snapshots: readonly FullSnapshot[];
  lost: {
    snapshotDates: Day[];
    accountCount: number;
    settings: boolean;
    drafts: boolean;
    /** The lists of what there was are damaged too. */
    perhapsMore: boolean;
  };
  /** These were pieced together, and may lack a note or a later edit. */
  toCheck: { snapshotDates: Day[]; accountNames: string[] };
}

export const DATABASE_NAME = 'net-worth.db';
/** The subfolder that holds damaged databases. */
export const SET_ASIDE = 'set-aside';

/** Text files in subfolders beside the database, and as private as it is. */
export interface SideFiles {
  has(subfolder: string, name: string): Promise<boolean>;
  read(subfolder: string, name: string): Promise<string>;
  write(subfolder: string, name: string, text: string): Promise<void>;
  remove(subfolder: string): Promise<void>;
}

/** What each platform does around the database's file. */
export interface DatabaseFolder extends SideFiles {
  /** Runs before anything else. */
  claim(): Promise<void>;
  hasDatabase(): Promise<boolean>;
  openDatabase(): Promise<SQLiteDatabase>;
  /** Keeps the closed file elsewhere, so that the next open starts afresh. */
  setDatabaseAside(): Promise<void>;
}

export type OpenFailure = 'damaged' | 'newer' | 'busy' | 'unavailable';

export class OpenError extends Error {
  readonly reason: OpenFailure;

  constructor(reason: OpenFailure, cause?: unknown) {
    super(`The database could not be opened: ${reason}`, { cause });
    this.reason = reason;
  }
}

// What has been entered in Snapshot Confirm, kept so that it outlives the app's process.
import type { Day } from './day';
import type { FactorJson } from './factor';
import type { Kind } from './kind';

/** What untouched rows hold: the live balances, the snapshot before the date, the one on it, or nothing. */
export type RowSource = 'live' | 'earlier' | 'saved' | 'empty';

/** A row that was typed in, with what it started from. Amounts are hundredths as text, since JSON has no `bigint`. */
export interface TypedRow {
  /** The text of its amount or, with a factor, of its price or whole. */
  text?: string;
  /** The text of its units or share. */
  factorText?: string;
  accountName: string;
  kind: Kind;
  factor?: FactorJson;
  /** The account's live balance then. Any other was typed since, and this row does not replace it. */
  liveBalance?: string;
  /** What the account had been given for the draft's date by then, with debts negative. */
  givenForDate: string[];
  /** For an account added from the sheet, the date that its balance was given. */
  addedFor?: Day;
}

export interface SnapshotDraft {
  /** The day it was last typed in. Null in a draft from database version 1, which did not record it. */
  day: Day | null;
  /** Null follows today. A browser's date field gives '' while it is half typed. */
  date: string | null;
  /** What "Start from" was set to. Null follows the date. */
  source: RowSource | null;
  /** By account id. */
  rows: Record<string, TypedRow>;
  /** The ids of the accounts whose rows were passed with Next. That alone is nothing to lose. */
  passed?: readonly string[];
  /** Null while untouched. */
  note: string | null;
  /** The saved note that `note` was typed over. */
  noteFrom: string;
  /** The choice of date and source under which the rows and `noteFrom` were recorded. */
  startedUnder: string | null;
}

/** By the id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
export type Drafts = Record<string, SnapshotDraft>;
export const NEW_SNAPSHOT = 'new';

export const BLANK_DRAFT: SnapshotDraft = {
  day: null,
  date: null,
  source: null,
  rows: {},
  note: null,
  noteFrom: '',
  startedUnder: null,
};

/** Whether closing the sheet would lose anything. `firstDate` is the date that it opened on. */
export const holdsInput = ({ date, source, rows, note }: SnapshotDraft, firstDate: Day): boolean =>
  Object.keys(rows).length > 0 || note !== null || source !== null || (date ?? firstDate) !== firstDate;

/** "Start from" holds until the date changes again. */
export const withDate = (draft: SnapshotDraft, date: string): SnapshotDraft =>
  date === draft.date ? draft : { ...draft, date, source: null };

const LONGEST_PAUSE_MS = 4 * 3_600_000;

/** A draft from another day is never continued without asking, unless the day has changed while it was in use. */
export const needsAsking = (draft: SnapshotDraft, today: Day, idleMs: number): boolean =>
  draft !== BLANK_DRAFT && draft.day !== today && Math.abs(idleMs) > LONGEST_PAUSE_MS;

const FACTOR = '/factor';

/** The id of the field for a row's units or share. Its other field goes by the account's id. */
export const factorField = (accountId: string): string => accountId + FACTOR;

export const accountOfField = (id: string): string =>
  id.endsWith(FACTOR) ? id.slice(0, -FACTOR.length) : id;

/** Ids are keys in a draft, so one from a file must not be a word that means something there already. */
export const isUsableId = (id: string): boolean =>
  /^[ -~]{1,100}$/.test(id) && !(id in {}) && !id.endsWith(FACTOR) && id !== NEW_SNAPSHOT;

export const omitting = <Value>(record: Record<string, Value>, key: string): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).filter(([each]) => each !== key));

import type { Day } from './day';

/** What has been entered in Snapshot Confirm, kept so that it outlives the app's process. */
export interface SnapshotDraft {
  /** The day it was last typed in. Null in a draft from database version 1, which did not record it. */
  day: Day | null;
  /** Null follows today. A browser's date field gives '' while it is half typed. */
  date: string | null;
  /** What untouched rows hold: `LIVE`, `EMPTY`, or the id of an earlier snapshot. */
  base: string;
  /** The text of each touched field, by account id or `factorField`. */
  typed: Record<string, string>;
  /** The stamp that each of those rows had when it was first typed in. */
  stamps: Record<string, string>;
  /** Null while untouched. */
  note: string | null;
  /** The saved note that `note` was typed over. */
  noteFrom: string;
}

/** By the id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
export type Drafts = Record<string, SnapshotDraft>;
export const NEW_SNAPSHOT = 'new';

export const LIVE = 'live';
export const EMPTY = 'empty';

export const BLANK_DRAFT: SnapshotDraft = {
  day: null,
  date: null,
  base: LIVE,
  typed: {},
  stamps: {},
  note: null,
  noteFrom: '',
};

/** Whether closing the sheet would lose anything. `firstDate` is the date that it opened on. */
export const holdsInput = ({ date, base, typed, note }: SnapshotDraft, firstDate: Day): boolean =>
  Object.keys(typed).length > 0 || note !== null || base !== LIVE || (date ?? firstDate) !== firstDate;

/** A draft from another day is never continued without asking. */
export const isFromEarlierDay = (draft: SnapshotDraft, today: Day): boolean =>
  draft !== BLANK_DRAFT && (draft.day ?? '') < today;

interface Stamped {
  accountId: string;
  stamp: string;
}

const FACTOR = '/factor';

/** The id of the field for a row's units or share. Its other field goes by the account's id. */
export const factorField = (accountId: string): string => accountId + FACTOR;

export const accountOfField = (id: string): string =>
  id.endsWith(FACTOR) ? id.slice(0, -FACTOR.length) : id;

/** Ids are keys in a draft, so one from a file must not be a word that means something there already. */
export const isUsableId = (id: string): boolean =>
  /^[ -~]{1,100}$/.test(id) &&
  !(id in {}) &&
  !id.endsWith(FACTOR) &&
  ![NEW_SNAPSHOT, LIVE, EMPTY].includes(id);

export const withTyped = (
  draft: SnapshotDraft,
  row: Stamped,
  text: string,
  id = row.accountId,
): SnapshotDraft => ({
  ...draft,
  typed: { ...draft.typed, [id]: text },
  stamps: { ...draft.stamps, [row.accountId]: row.stamp },
});

export const withNote = (draft: SnapshotDraft, note: string, savedNote: string): SnapshotDraft => ({
  ...draft,
  note: note === savedNote ? null : note,
  noteFrom: savedNote,
});

/** What was typed over something that has changed, or gone, since. */
export interface Overtaken {
  accountIds: string[];
  note: boolean;
}

export function overtakenIn(
  draft: SnapshotDraft,
  rows: readonly Stamped[],
  savedNote: string,
): Overtaken | null {
  const stamps = new Map(rows.map((row) => [row.accountId, row.stamp]));
  const accountIds = Object.keys(draft.stamps).filter((id) => draft.stamps[id] !== stamps.get(id));
  const note = draft.note !== null && draft.noteFrom !== savedNote;
  return accountIds.length > 0 || note ? { accountIds, note } : null;
}

export const omitting = <Value>(record: Record<string, Value>, ...keys: string[]): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

export const withoutOvertaken = (draft: SnapshotDraft, { accountIds, note }: Overtaken): SnapshotDraft => ({
  ...draft,
  typed: omitting(draft.typed, ...accountIds, ...accountIds.map(factorField)),
  stamps: omitting(draft.stamps, ...accountIds),
  note: note ? null : draft.note,
});

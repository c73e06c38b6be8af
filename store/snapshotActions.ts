import type { Marks } from '@/domain/amountText';
import { snapshotDateError } from '@/domain/day';
import { NEW_SNAPSHOT, omitting, overtakenIn, type SnapshotDraft } from '@/domain/draft';
import { plainBase, sheetRows, type SheetBase } from '@/domain/sheetRows';
import { makeSnapshot, type Snapshot } from '@/domain/snapshot';
import { linesOf, liveUpdates, occasionOf, readEntry, rowsFor } from '@/domain/snapshotForm';
import { cleanNote, noteTooLong } from '@/domain/text';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome, Refusal } from './core';
import { findVisible } from './selectors';

export interface SnapshotRequest {
  /** The id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
  key: string;
  draft: SnapshotDraft;
  /** The separators that its amounts were typed with. */
  marks: Marks;
  /** Without it, a date that has a snapshot is refused. */
  replace: boolean;
}

export interface SnapshotActions {
  /** Null if the snapshot that the rows would start from is gone or locked. */
  loadSheetBase(key: string, base: string): Promise<SheetBase | null>;
  /** Writes the snapshot and the live balances that it changes, together. */
  saveSnapshot(request: SnapshotRequest): Promise<Outcome>;
  relabelSnapshot(id: string, label: Partial<Pick<Snapshot, 'date' | 'note'>>): Promise<Outcome>;
  deleteSnapshot(id: string): Promise<Outcome>;
  /** Keeps what is typed, or forgets it. */
  keepDraft(key: string, draft: SnapshotDraft | null): Promise<Outcome>;
}

function snapshotChange(
  { accounts, snapshots, settings, drafts, now, today }: AppState,
  { key, draft, marks, replace }: SnapshotRequest,
  base: SheetBase,
  newId: () => string,
): Change | Refusal {
  const corrected = snapshots.find(({ id }) => id === key);
  const occasion = occasionOf(snapshots, key, draft.date, today);
  const { date } = occasion;
  const rows = sheetRows(accounts, base);
  if (overtakenIn(draft, rows, corrected?.note ?? '')) return 'stale';

  const rules = { marks, currency: settings.baseCurrency, places: 2 } as const;
  const entries = rowsFor(rows, occasion).map((row) => readEntry(row, draft.typed, rules, occasion));
  const lines = linesOf(entries);
  if (!corrected && snapshotDateError(date, today)) return 'invalid';
  if (lines.length === 0 || entries.some(({ error }) => error) || noteTooLong(draft.note ?? ''))
    return 'invalid';

  const old = snapshots.find((snapshot) => snapshot.date === date);
  if (old && !replace) return 'dateTaken';
  const typedNote = cleanNote(draft.note ?? corrected?.note ?? '');
  const head = {
    id: old?.id ?? newId(),
    date,
    currency: corrected?.currency ?? settings.baseCurrency,
    // Replacing from a blank sheet never wipes a note that the user did not see.
    note: corrected ? typedNote : typedNote || (old?.note ?? ''),
    createdAt: now.toISOString(),
  };
  return {
    snapshots: [makeSnapshot(head, lines)],
    accounts: liveUpdates(entries, occasion, now),
    drafts: omitting(drafts, key),
    settings: {
      ...settings,
      // The offer stands from the first snapshot until the second, and never again.
      reminderOffered: settings.reminderOffered || (!old && snapshots.length > 0),
    },
  };
}

export function snapshotActions({ store, write, services }: Core): SnapshotActions {
  const loadSheetBase: SnapshotActions['loadSheetBase'] = async (key, base) => {
    const isNew = key === NEW_SNAPSHOT;
    const plain = plainBase(key, base);
    if (plain) return plain;
    const snapshot = findVisible(store.getState(), isNew ? base : key);
    if (!snapshot) return null;
    const lines = await services.repository.lines(snapshot.id);
    return { type: isNew ? 'earlier' : 'correction', date: snapshot.date, lines };
  };

  return {
    loadSheetBase,

    saveSnapshot: (request) =>
      write(async (state) => {
        const base = await loadSheetBase(request.key, request.draft.base);
        return base ? snapshotChange(state, request, base, services.newId) : 'stale';
      }),

    relabelSnapshot: (id, label) =>
      write(({ snapshots, today }) => {
        const snapshot = snapshots.find((each) => each.id === id);
        if (!snapshot) return 'stale';
        const { date = snapshot.date, note = snapshot.note } = label;
        if (noteTooLong(note) || (date !== snapshot.date && snapshotDateError(date, today))) return 'invalid';
        if (snapshots.some((other) => other.date === date && other !== snapshot)) return 'dateTaken';
        return { relabelSnapshot: { id, date, note: cleanNote(note) } };
      }),

    deleteSnapshot: (id) => write(({ drafts }) => ({ deleteSnapshotId: id, drafts: omitting(drafts, id) })),

    keepDraft: (key, draft) =>
      write(({ drafts }) => {
        if (draft) return { drafts: { ...drafts, [key]: draft } };
        return key in drafts ? { drafts: omitting(drafts, key) } : {};
      }),
  };
}

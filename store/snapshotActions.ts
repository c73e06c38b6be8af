import type { NumberSeparators } from '@/domain/amountText';
import { snapshotDateError } from '@/domain/day';
import { omitting, type SnapshotDraft } from '@/domain/draft';
import { followSnapshot } from '@/domain/liveBalance';
import { noteOf, resumeDraft } from '@/domain/sheetDraft';
import { allowedRows, linesOf, readEntry } from '@/domain/sheetEntries';
import { planSheet, snapshotsBehind, type SheetPlan } from '@/domain/sheetPlan';
import { liveUpdates } from '@/domain/sheetReach';
import { startingRows } from '@/domain/sheetRows';
import {
  makeSnapshot,
  type FullSnapshot,
  type LinesBySnapshot,
  type Snapshot,
  type SnapshotLine,
} from '@/domain/snapshot';
import { cleanNote, noteTooLong } from '@/domain/text';
import { findUnlocked, snapshotOn } from '@/domain/timeline';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome, Refusal } from './core';
import type { Undo } from './undo';

export interface SnapshotRequest {
  /** The id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
  key: string;
  draft: SnapshotDraft;
  /** The separators that its amounts were typed with. */
  separators: NumberSeparators;
  /** Without it, a date that has a snapshot is refused. */
  replace: boolean;
  /** Typed amounts go to the Dashboard even where that has newer ones, if this will be the newest snapshot. */
  sendsHeldBack?: boolean;
}

export interface SnapshotActions {
  /** A snapshot that is gone or locked has no lines. */
  loadLines(snapshots: readonly (Snapshot | undefined)[]): Promise<LinesBySnapshot>;
  /** The snapshot that saving would write, or null if it would be refused. */
  previewSnapshot(request: SnapshotRequest): Promise<FullSnapshot | null>;
  /** Writes the snapshot and the live balances that it changes, together. */
  saveSnapshot(request: SnapshotRequest): Promise<Outcome>;
  /** The live balances that came from the snapshot follow it to its new date. */
  relabelSnapshot(id: string, label: Partial<Pick<Snapshot, 'date' | 'note'>>): Promise<Outcome>;
  deleteSnapshot(id: string): Promise<Outcome>;
  /** Keeps what is typed, or forgets it. */
  keepDraft(key: string, draft: SnapshotDraft | null): Promise<Outcome>;
}

function snapshotChange(
  { accounts, snapshots, settings, drafts, now }: AppState,
  { key, draft: sent, separators, replace, sendsHeldBack = false }: SnapshotRequest,
  plan: SheetPlan,
  sourceLines: LinesBySnapshot,
  newId: () => string,
): Change | Refusal {
  const { date, today, saved, isCorrection } = plan;
  const { baseCurrency: currency } = settings;
  const starting = startingRows(accounts, plan, sourceLines, currency);
  const { rows, draft, droppedRows, droppedNote } = resumeDraft(sent, plan, starting);
  if (droppedRows.length > 0 || droppedNote !== null) return 'stale';

  const rules = { separators, currency, quantity: 'money' } as const;
  const entries = allowedRows(rows, plan).map((row) =>
    readEntry(row, draft.rows[row.accountId], rules, plan),
  );
  const [lines, note] = [linesOf(entries), cleanNote(noteOf(draft, plan))];
  if (!isCorrection && snapshotDateError(date, today)) return 'invalid';
  if (lines.length === 0 || entries.some(({ error }) => error) || noteTooLong(note)) return 'invalid';

  const old = snapshotOn(snapshots, date);
  if (old && !replace) return 'dateTaken';
  const head = {
    id: old?.id ?? newId(),
    date,
    currency: isCorrection && saved ? saved.currency : currency,
    // A locked snapshot's note was not shown, so leaving the field empty does not wipe it.
    note: saved ? note : note || (old?.note ?? ''),
    createdAt: now.toISOString(),
  };
  return {
    snapshots: [makeSnapshot(head, lines)],
    accounts: liveUpdates(entries, plan, currency, { sendsHeldBack, passed: draft.passed }).map(
      (account) => ({
        ...account,
        updatedAt: head.createdAt,
      }),
    ),
    drafts: omitting(drafts, key),
    settings: {
      ...settings,
      // The offer stands from the first snapshot until the second, and never again.
      reminderOffered: settings.reminderOffered || (!old && snapshots.length > 0),
    },
  };
}

export function snapshotActions({ store, write, services }: Core, { writeUndoably }: Undo): SnapshotActions {
  const loadLines: SnapshotActions['loadLines'] = async (snapshots) => {
    const { timeline, recentLines } = store.getState();
    const lines = new Map<string, readonly SnapshotLine[]>();
    for (const { id } of snapshots.flatMap((snapshot) => findUnlocked(timeline, snapshot?.id) ?? []))
      lines.set(id, recentLines.get(id) ?? (await services.repository.lines(id)));
    return lines;
  };

  async function changeFor(state: AppState, request: SnapshotRequest): Promise<Change | Refusal> {
    const plan = planSheet(state.timeline, request.key, request.draft, state.today);
    if (!plan) return 'stale';
    return snapshotChange(state, request, plan, await loadLines(snapshotsBehind(plan)), services.newId);
  }

  return {
    loadLines,

    async previewSnapshot(request) {
      const change = await changeFor(store.getState(), request);
      return typeof change === 'string' ? null : (change.snapshots?.[0] ?? null);
    },

    saveSnapshot: (request) =>
      (request.replace ? writeUndoably : write)((state) => changeFor(state, request)),

    relabelSnapshot: (id, label) =>
      write(async ({ accounts, snapshots, today }) => {
        const snapshot = snapshots.find((each) => each.id === id);
        if (!snapshot) return 'stale';
        const { date = snapshot.date, note = snapshot.note } = label;
        if (noteTooLong(note)) return 'invalid';
        const relabelSnapshot = { id, date, note: cleanNote(note) };
        if (date === snapshot.date) return { relabelSnapshot };
        if (snapshotDateError(date, today)) return 'invalid';
        if (snapshotOn(snapshots, date)) return 'dateTaken';
        const lines = await services.repository.lines(id);
        return { relabelSnapshot, accounts: followSnapshot(accounts, lines, snapshot.date, date) };
      }),

    deleteSnapshot: (id) =>
      writeUndoably(({ drafts }) => ({ deleteSnapshotId: id, drafts: omitting(drafts, id) })),

    keepDraft: (key, draft) =>
      write(({ drafts }) => {
        if (draft) return { drafts: { ...drafts, [key]: draft } };
        return key in drafts ? { drafts: omitting(drafts, key) } : {};
      }),
  };
}

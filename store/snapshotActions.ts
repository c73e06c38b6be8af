import type { Day } from '@/domain/day';
import {
  liveUpdates,
  makeSnapshot,
  NEW_SNAPSHOT,
  type ConfirmedLine,
  type Drafts,
  type SnapshotDraft,
} from '@/domain/snapshot';
import { cleanNote } from '@/domain/text';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome, Refusal } from './core';

export interface SnapshotRequest {
  date: Day;
  note: string;
  lines: readonly ConfirmedLine[];
  /** `add` is refused if the date has a snapshot. `correct` also keeps that snapshot's currency. */
  mode: 'add' | 'replace' | 'correct';
}

export interface SnapshotActions {
  /** Writes the snapshot and the live balances that it changes, together. */
  saveSnapshot(request: SnapshotRequest): Promise<Outcome>;
  relabelSnapshot(id: string, date: Day, note: string): Promise<Outcome>;
  deleteSnapshot(id: string): Promise<Outcome>;
  /** Keeps what is typed, or forgets it. Keystrokes that outrun the disk collapse into one write. */
  keepDraft(key: string, draft: SnapshotDraft | null): Promise<Outcome>;
}

const without = (drafts: Drafts, key: string): Drafts =>
  Object.fromEntries(Object.entries(drafts).filter(([each]) => each !== key));

function snapshotChange(
  state: AppState,
  { date, note, lines, mode }: SnapshotRequest,
  newId: () => string,
): Change | Refusal {
  const { accounts, snapshots, settings, drafts, now } = state;
  const old = snapshots.find((snapshot) => snapshot.date === date);
  if (old && mode === 'add') return 'dateTaken';
  const corrected = mode === 'correct' ? old : undefined;
  const head = {
    id: old?.id ?? newId(),
    date,
    currency: corrected?.currency ?? settings.baseCurrency,
    // Replacing from a blank sheet never wipes a note that the user did not see.
    note: cleanNote(note) || (mode === 'replace' ? (old?.note ?? '') : ''),
    createdAt: now.toISOString(),
  };
  const isNewest = date >= (snapshots[0]?.date ?? date);
  return {
    snapshots: [
      makeSnapshot(
        head,
        lines.map(({ edited: _edited, ...line }) => line),
      ),
    ],
    accounts: liveUpdates(accounts, lines, date, now),
    drafts: without(drafts, corrected?.id ?? NEW_SNAPSHOT),
    settings: {
      ...settings,
      reminderSnoozedUntil: isNewest && !corrected ? null : settings.reminderSnoozedUntil,
      // The offer stands from the first snapshot until the second, and never again.
      reminderOffered: settings.reminderOffered || (!old && snapshots.length > 0),
    },
  };
}

export function snapshotActions({ write, services }: Core, afterSave: () => void): SnapshotActions {
  const unwritten = new Map<string, SnapshotDraft | null>();

  return {
    async saveSnapshot(request) {
      const outcome = await write((state) => snapshotChange(state, request, services.newId));
      if (outcome === 'saved') afterSave();
      return outcome;
    },

    relabelSnapshot: (id, date, note) =>
      write(({ snapshots }) =>
        snapshots.some((other) => other.date === date && other.id !== id)
          ? 'dateTaken'
          : { relabelSnapshot: { id, date, note: cleanNote(note) } },
      ),

    deleteSnapshot: (id) => write(({ drafts }) => ({ deleteSnapshotId: id, drafts: without(drafts, id) })),

    keepDraft(key, draft) {
      unwritten.set(key, draft);
      return write(({ drafts }) => {
        const latest = unwritten.get(key);
        unwritten.delete(key);
        if (latest) return { drafts: { ...drafts, [key]: latest } };
        return latest === null && key in drafts ? { drafts: without(drafts, key) } : {};
      });
    },
  };
}

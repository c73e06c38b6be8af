import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Day } from '@/domain/day';
import { BLANK_DRAFT, holdsInput, NEW_SNAPSHOT, type SnapshotDraft } from '@/domain/draft';
import { useTracker } from '@/hooks/useTracker';
import type { App } from '@/store/createApp';

export interface DraftKeeper {
  state: StoreApi<SnapshotDraft>;
  /** It corrects one snapshot, whatever that one's date. */
  hasFixedDate: boolean;
  /** Dates the draft today. One that holds nothing any more is forgotten. */
  edit(change: (draft: SnapshotDraft) => SnapshotDraft): void;
  pass(accountId: string): void;
  /** The draft with the rows that were passed, which a blank one does not hold. */
  whole(): SnapshotDraft;
  /** The milliseconds since the draft was last in use. */
  idleFor(now: number): number;
  /** Writes what is unwritten. False if that failed. */
  flush(): Promise<boolean>;
  /** The draft has been saved as a snapshot, and must not be written again. */
  stop(): void;
}

const PAUSE_MS = 300;

function createKeeper({ store, actions }: App, key: string, firstDate?: Day): DraftKeeper {
  let latest = store.getState().drafts[key] ?? BLANK_DRAFT;
  const state = createStore(() => latest);
  let written = latest;
  let passed = latest.passed ?? [];
  let usedAt = latest.day === store.getState().today ? store.getState().now.getTime() : -Infinity;
  let isStopped = false;
  let writing = Promise.resolve(true);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    if (isStopped || written === latest) return writing;
    const before = written;
    written = latest;
    writing = actions.keepDraft(key, latest === BLANK_DRAFT ? null : latest).then((outcome) => {
      if (outcome !== 'saved') written = before;
      return outcome === 'saved';
    });
    return writing;
  }

  const keeper: DraftKeeper = {
    state,
    hasFixedDate: key !== NEW_SNAPSHOT,
    flush,
    idleFor: (now) => now - usedAt,
    whole: () => ({ ...latest, passed }),
    pass(accountId) {
      if (passed.includes(accountId) || accountId in latest.rows) return;
      passed = [...passed, accountId];
      if (latest !== BLANK_DRAFT) keeper.edit((draft) => draft);
    },
    stop: () => void (isStopped = true),
    edit(change) {
      const { today, now } = store.getState();
      usedAt = now.getTime();
      const opensOn = firstDate ?? today;
      const next = change(latest);
      if (next === BLANK_DRAFT) passed = [];
      const date = key === NEW_SNAPSHOT ? (next.date ?? opensOn) : null;
      latest = holdsInput(next, opensOn) ? { ...next, day: today, date, passed } : BLANK_DRAFT;
      state.setState(latest, true);
      clearTimeout(timer);
      timer = setTimeout(flush, PAUSE_MS);
    },
  };
  return keeper;
}

/**
 * What is entered in the sheet. The system may end the app at any time, so it goes to disk after each pause
 * in typing, and when the app goes to the background.
 */
export function useDraftKeeper(key: string, firstDate?: Day): DraftKeeper {
  const app = useTracker();
  const [keeper] = useState(() => createKeeper(app, key, firstDate));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void keeper.flush());
    return () => subscription.remove();
  }, [keeper]);
  return keeper;
}

/** Redraws only when this part of the draft changes, so that a keystroke leaves the rest of the sheet alone. */
export const useDraft = <Part>({ state }: DraftKeeper, partOf: (draft: SnapshotDraft) => Part): Part =>
  useStore(state, useShallow(partOf));

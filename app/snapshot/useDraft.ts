import { useCallback, useRef, useState } from 'react';

import type { SnapshotDraft } from '@/domain/snapshot';
import { useApp } from '@/hooks/useApp';

interface DraftState {
  draft: SnapshotDraft;
  isDirty: boolean;
  edit(change: (draft: SnapshotDraft) => Partial<SnapshotDraft>): void;
  discard(): void;
}

const differs = (draft: SnapshotDraft, note: string): boolean =>
  Object.keys(draft.typed).length > 0 || draft.note !== note;

/** What is typed into the sheet. Each edit goes to disk, since the system may kill the app at any time. */
export function useDraft(key: string, note: string): DraftState {
  const { store, actions } = useApp();
  const [draft, setDraft] = useState(() => store.getState().drafts[key] ?? { date: null, note, typed: {} });
  const latest = useRef(draft);
  const edit = useCallback<DraftState['edit']>(
    (change) => {
      latest.current = { ...latest.current, ...change(latest.current) };
      setDraft(latest.current);
      void actions.keepDraft(key, differs(latest.current, note) ? latest.current : null);
    },
    [actions, key, note],
  );
  return { draft, isDirty: differs(draft, note), edit, discard: () => void actions.keepDraft(key, null) };
}

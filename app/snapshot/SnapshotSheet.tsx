import { useMemo, useState, type ReactElement } from 'react';

import { useChoice } from '@/components/ui/Confirm';
import { Pending } from '@/components/ui/EmptyState';
import { Pencil } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { useWords } from '@/components/Words';
import type { Day } from '@/domain/day';
import { BLANK_DRAFT, isFromEarlierDay } from '@/domain/draft';
import type { Money } from '@/domain/money';
import { occasionOf } from '@/domain/snapshotForm';
import { useHeld } from '@/hooks/useHeld';
import { useAppState } from '@/hooks/useTracker';

import { DraftQuestion } from './DraftQuestion';
import { SnapshotForm } from './SnapshotForm';
import { useDraft } from './useDraft';
import { useSaveSnapshot } from './useSaveSnapshot';
import { useSheetRows } from './useSheetRows';
import { useFormExit } from '../navigation/useFormExit';

interface SnapshotSheetProps {
  /** The id of the snapshot being corrected, or `NEW_SNAPSHOT`. */
  draftKey: string;
  /** The date that it opens on, if not today. */
  firstDate?: Day;
  /** Goes on from a saved snapshot, in place of just closing. */
  onSaved?(date: Day): void;
}

/** A draft's life: continued or started again, then saved, kept for later or discarded. */
export function SnapshotSheet({ draftKey, firstDate, onSaved }: SnapshotSheetProps): ReactElement {
  const t = useWords();
  const choose = useChoice();
  const notify = useNotify();
  const saveSnapshot = useSaveSnapshot(draftKey);
  const [draft, keeper] = useDraft(draftKey, firstDate);
  const [hasFailed, setFailed] = useState(false);
  const today = useAppState((state) => state.today);
  const asksFirst = isFromEarlierDay(draft, today);

  const [finish, busy] = useFormExit(draft !== BLANK_DRAFT && !asksFirst, async () => {
    const answer = await choose({
      title: t('discard.laterTitle'),
      body: t('discard.laterBody'),
      other: t('discard.later'),
      yes: t('discard.yes'),
      no: t('discard.no'),
      discards: true,
      glyph: Pencil,
    });
    if (answer === 'no') return false;
    if (answer === 'yes') keeper.edit(() => BLANK_DRAFT);
    const isKept = await keeper.flush();
    if (!isKept) notify({ text: t('saveFailed') });
    return isKept || answer === 'yes';
  });

  const save = (date: Day, netWorth: Money): Promise<void> =>
    finish(
      async () => {
        // First, or a write still waiting for its pause would bring the draft back after the save.
        void keeper.flush();
        const outcome = await saveSnapshot(draft, date, netWorth);
        setFailed(outcome === 'failed');
        if (outcome === 'saved') keeper.stop();
        return outcome === 'saved';
      },
      onSaved && (() => onSaved(date)),
    );

  // The sheet's own save must not look like news from elsewhere.
  const accounts = useHeld(
    useAppState((state) => state.accounts),
    busy,
  );
  const snapshots = useHeld(
    useAppState((state) => state.snapshots),
    busy,
  );
  const rows = useSheetRows(draftKey, draft, keeper, { accounts, snapshots });
  const chosenDate = draft.date ?? firstDate ?? null;
  const occasion = useMemo(
    () => occasionOf(snapshots, draftKey, chosenDate, today),
    [snapshots, draftKey, chosenDate, today],
  );

  if (asksFirst) return <DraftQuestion draft={draft} date={occasion.date} keeper={keeper} />;
  if (!rows.value) return <Pending {...rows} />;
  return (
    <SnapshotForm
      {...{ draft, keeper, occasion, busy, hasFailed }}
      rows={rows.value}
      onSave={(netWorth) => void save(occasion.date, netWorth)}
    />
  );
}

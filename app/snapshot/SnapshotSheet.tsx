import { useMemo, useState, type ReactElement } from 'react';

import { useChoice } from '@/components/ui/Confirm';
import { Pending } from '@/components/ui/EmptyState';
import { Pencil } from '@/components/ui/icons';
import { useWords } from '@/components/Words';
import type { Day } from '@/domain/day';
import { BLANK_DRAFT, isFromEarlierDay } from '@/domain/draft';
import type { Money } from '@/domain/money';
import { occasionOf } from '@/domain/snapshotForm';
import { useHeld } from '@/hooks/useHeld';
import { useAppState } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import { DraftQuestion } from './DraftQuestion';
import { SnapshotForm } from './SnapshotForm';
import { useDraft, useDraftKeeper } from './useDraft';
import { useSaveSnapshot } from './useSaveSnapshot';
import { useSheetRows } from './useSheetRows';
import { useReport } from '../feedback';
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
  const report = useReport();
  const saveSnapshot = useSaveSnapshot(draftKey);
  const keeper = useDraftKeeper(draftKey, firstDate);
  const [outcome, setOutcome] = useState<Outcome>();
  const today = useAppState((state) => state.today);
  const { base, draftDate, isBlank, asksFirst } = useDraft(keeper, (draft) => ({
    base: draft.base,
    draftDate: draft.date,
    isBlank: draft === BLANK_DRAFT,
    asksFirst: isFromEarlierDay(draft, today),
  }));

  const [finish, busy] = useFormExit(!isBlank && !asksFirst, async () => {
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
    if (!isKept) report('failed');
    return isKept || answer === 'yes';
  });

  const save = (date: Day, netWorth: Money): Promise<void> =>
    finish(
      async () => {
        // First, or a write still waiting for its pause would bring the draft back after the save.
        void keeper.flush();
        const result = await saveSnapshot(keeper.state.getState(), date, netWorth);
        setOutcome(result === 'failed' ? result : undefined);
        if (result === 'saved') keeper.stop();
        return result === 'saved';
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
  const rows = useSheetRows(draftKey, base, keeper, { accounts, snapshots });
  // The first keystroke gives the draft this date. That must not look like a change, which redraws every row.
  const chosenDate = draftDate ?? firstDate ?? today;
  const occasion = useMemo(
    () => occasionOf(snapshots, draftKey, chosenDate, today),
    [snapshots, draftKey, chosenDate, today],
  );

  if (asksFirst) return <DraftQuestion date={occasion.date} keeper={keeper} />;
  if (!rows.value) return <Pending {...rows} />;
  return (
    <SnapshotForm
      {...{ base, keeper, occasion, busy, outcome }}
      rows={rows.value}
      onSave={(netWorth) => void save(occasion.date, netWorth)}
    />
  );
}

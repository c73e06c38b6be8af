import { useState, type ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { useChoice } from '@/components/ui/Confirm';
import { Pending } from '@/components/ui/EmptyState';
import { Pencil } from '@/components/ui/icons';
import type { Day } from '@/domain/day';
import { BLANK_DRAFT, needsAsking } from '@/domain/draft';
import { useAppState } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import { DraftQuestion } from './DraftQuestion';
import { SnapshotForm } from './SnapshotForm';
import { useDraft, useDraftKeeper } from './useDraft';
import { useSaveSnapshot } from './useSaveSnapshot';
import { useSheetStart } from './useSheetRows';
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
  const t = useTranslate();
  const choose = useChoice();
  const report = useReport();
  const saveSnapshot = useSaveSnapshot(draftKey);
  const keeper = useDraftKeeper(draftKey, firstDate);
  const [outcome, setOutcome] = useState<Outcome>();
  const today = useAppState((state) => state.today);
  // To the minute, or each write of the draft would redraw the sheet.
  const now = useAppState((state) => new Date(state.now).setUTCSeconds(0, 0));
  const { date, source, isBlank, asksFirst } = useDraft(keeper, (draft) => ({
    // The first keystroke gives the draft this date. That must not look like a change, which redraws every row.
    date: draft.date ?? firstDate ?? today,
    source: draft.source,
    isBlank: draft === BLANK_DRAFT,
    asksFirst: needsAsking(draft, today, keeper.idleFor(now)),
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

  const save = (sendsHeldBack: boolean): Promise<void> =>
    finish(
      async () => {
        // First, or a write still waiting for its pause would bring the draft back after the save.
        void keeper.flush();
        const result = await saveSnapshot({ ...keeper.whole(), date }, sendsHeldBack);
        setOutcome(result === 'failed' ? result : undefined);
        if (result === 'saved') keeper.stop();
        return result === 'saved';
      },
      onSaved && (() => onSaved(date)),
    );

  const start = useSheetStart(draftKey, { date, source });
  if (!start.value) return <Pending {...start} />;
  if (asksFirst) return <DraftQuestion date={start.value.plan.date} keeper={keeper} />;
  return <SnapshotForm {...{ keeper, busy, outcome }} start={start.value} onSave={save} />;
}

import { useLayoutEffect, useMemo, useState } from 'react';

import { useFormat } from '@/components/Format';
import type { SnapshotDraft } from '@/domain/draft';
import { resumeDraft, type ResumedDraft } from '@/domain/sheetDraft';
import { planSheet, snapshotsBehind, type SheetPlan } from '@/domain/sheetPlan';
import { startingRows, type SheetRow } from '@/domain/sheetRows';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import type { Loaded } from '@/hooks/useLoaded';
import { useSnapshotLines } from '@/hooks/useSnapshotLines';
import { useAppState, useTimeline } from '@/hooks/useTracker';

import type { DraftKeeper } from './useDraft';

export interface SheetStart {
  plan: SheetPlan;
  rows: readonly SheetRow[];
}

/**
 * Follows the date and the store. The last start stays while the next one's lines are read, so that the date
 * field keeps its focus.
 */
export function useSheetStart(
  key: string,
  { date, source }: Pick<SnapshotDraft, 'date' | 'source'>,
): Loaded<SheetStart> {
  const { currency } = useFormat();
  const timeline = useTimeline();
  const accounts = useAppState((state) => state.accounts);
  const today = useAppState((state) => state.today);
  const plan = useMemo(
    () => planSheet(timeline, key, { date, source }, today),
    [timeline, key, date, source, today],
  );
  const { value: lines, error = !plan, retry } = useSnapshotLines(...(plan ? snapshotsBehind(plan) : []));
  const start = useMemo(
    () => (plan && lines ? { plan, rows: startingRows(accounts, plan, lines, currency) } : undefined),
    [accounts, plan, lines, currency],
  );
  return { value: useFrozenWhile(start, !start && !error), error, retry };
}

/** Lays the draft over the rows. What that drops from it is given for as long as the sheet is open. */
export function useResumedDraft(
  keeper: DraftKeeper,
  start: SheetStart,
): { rows: readonly SheetRow[]; drops: readonly ResumedDraft[] } {
  // Typing records the rows as they are, so only a change in them can outdate it.
  const resumed = useMemo(
    () => resumeDraft(keeper.state.getState(), start.plan, start.rows),
    [keeper, start],
  );
  const [drops, setDrops] = useState<readonly ResumedDraft[]>([]);
  if ((resumed.droppedRows.length > 0 || resumed.droppedNote !== null) && !drops.includes(resumed))
    setDrops([...drops, resumed]);
  useLayoutEffect(() => {
    if (resumed.draft !== keeper.state.getState()) keeper.edit(() => resumed.draft);
  }, [resumed, keeper]);
  return { rows: resumed.rows, drops };
}

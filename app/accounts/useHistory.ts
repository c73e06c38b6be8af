import { useCallback, useMemo } from 'react';

import { EARLIEST_DAY, type Day } from '@/domain/day';
import type { Holding } from '@/domain/kind';
import { twelveMonthsTo } from '@/domain/position';
import type { KindTotals } from '@/domain/totals';
import { useHeld } from '@/hooks/useHeld';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useActions, usePosition, useTimeline } from '@/hooks/useTracker';

export type Point = Holding & { date: Day };
export type KindPoint = Point & { byKind: KindTotals };

export const FIRST_PAGE = 12;

/** Reads again whenever the snapshots that the tier may see change. */
export function useAccountHistory(accountId: string): Loaded<readonly Point[]> {
  const actions = useActions();
  const snapshots = useTimeline().visible;
  return useLoaded(
    useCallback(
      async () => (snapshots.length > 0 ? actions.loadAccountHistory(accountId) : []),
      [actions, accountId, snapshots],
    ),
  );
}

type KindTotalsByDate = readonly { date: Day; byKind: KindTotals }[];

/** Each kind's totals over the last twelve months, and at least `count` snapshots back. Newest first. */
export function useKindTotals(count: number): Loaded<KindTotalsByDate> {
  const actions = useActions();
  const { visible } = useTimeline();
  const needed = Math.max(count, twelveMonthsTo<{ date: Day }>({ date: usePosition().date }, visible).length);
  const since = (visible[needed - 1] ?? visible.at(-1))?.date ?? EARLIEST_DAY;
  const loaded = useLoaded(
    useCallback(
      async () => (visible.length > 0 ? actions.loadKindHistory(since) : []),
      [actions, visible, since],
    ),
  );
  // What is shown stays while more is read.
  return { ...loaded, value: useHeld(loaded.value, !loaded.value && !loaded.error) };
}

/** The twelve months up to the live balance, oldest first. */
export function usePeriod(history: readonly Point[] | undefined, { kind, balance }: Holding): Point[] {
  const { date } = usePosition();
  return useMemo(
    () => twelveMonthsTo({ date, kind, balance }, history ?? []),
    [history, date, kind, balance],
  );
}

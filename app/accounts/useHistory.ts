import { useCallback, useMemo } from 'react';

import type { Day } from '@/domain/day';
import type { Holding } from '@/domain/kind';
import { monthsUpTo } from '@/domain/position';
import type { KindTotals } from '@/domain/totals';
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

/** The twelve months up to the live balance, oldest first. */
export function usePeriod(history: readonly Point[] | undefined, { kind, balance }: Holding): Point[] {
  const { date } = usePosition();
  return useMemo(() => monthsUpTo({ date, kind, balance }, history ?? []), [history, date, kind, balance]);
}

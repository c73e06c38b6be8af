import { useCallback } from 'react';

import type { Day } from '@/domain/day';
import type { Holding, Kind } from '@/domain/kind';
import { periodOf, yearAgo } from '@/domain/period';
import type { KindTotals } from '@/domain/totals';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useActions, useAppState, useVisibleSnapshots } from '@/hooks/useTracker';

export type Point = Holding & { date: Day };
export type KindPoint = Point & { byKind: KindTotals };

/** Reads again whenever the snapshots that the tier may see change. */
function useHistory<Item>(load: () => Promise<Item[]>): Loaded<readonly Item[]> {
  const snapshots = useVisibleSnapshots();
  return useLoaded(useCallback(async () => (snapshots.length > 0 ? load() : []), [load, snapshots]));
}

export function useAccountHistory(accountId: string): Loaded<readonly Point[]> {
  const actions = useActions();
  return useHistory(useCallback(() => actions.loadAccountHistory(accountId), [actions, accountId]));
}

export function useKindHistory(kind: Kind): Loaded<readonly KindPoint[]> {
  const actions = useActions();
  return useHistory(
    useCallback(
      async () =>
        (await actions.loadKindHistory()).map((point) => ({
          ...point,
          kind,
          balance: point.byKind[kind] ?? 0n,
        })),
      [actions, kind],
    ),
  );
}

/** The last twelve months, oldest first, ending with the live balance unless the last snapshot has it already. */
export function usePeriod(history: readonly Point[] | undefined, { kind, balance }: Holding): Point[] {
  const today = useAppState((state) => state.today);
  const period = periodOf(history ?? [], yearAgo(today));
  if (period.length === 0 || period.at(-1)?.balance === balance) return period;
  return [...period.filter(({ date }) => date < today), { date: today, kind, balance }];
}

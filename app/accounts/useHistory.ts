import { useCallback, useMemo } from 'react';

import { EARLIEST_DAY, type Day } from '@/domain/day';
import type { Holding } from '@/domain/kind';
import { periodOf, yearAgo } from '@/domain/period';
import type { Snapshot } from '@/domain/snapshot';
import type { KindTotals } from '@/domain/totals';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useActions, useAppState, useVisibleSnapshots } from '@/hooks/useTracker';

export type Point = Holding & { date: Day };
export type KindPoint = Point & { byKind: KindTotals };

export const FIRST_PAGE = 12;

/** Reads again whenever the snapshots that the tier may see change. */
export function useAccountHistory(accountId: string): Loaded<readonly Point[]> {
  const actions = useActions();
  const snapshots = useVisibleSnapshots();
  return useLoaded(
    useCallback(
      async () => (snapshots.length > 0 ? actions.loadAccountHistory(accountId) : []),
      [actions, accountId, snapshots],
    ),
  );
}

type KindTotalsByDate = readonly { date: Day; byKind: KindTotals }[];

/** What was last read, and from which day on, for as long as the snapshots stay the same. */
const remembered = new WeakMap<readonly Snapshot[], { since: Day; rows: KindTotalsByDate }>();

/** Each kind's totals over the last twelve months, and at least `count` snapshots back. Newest first. */
export function useKindTotals(count = FIRST_PAGE + 1): Loaded<KindTotalsByDate> {
  const actions = useActions();
  const all = useAppState((state) => state.snapshots);
  const visible = useVisibleSnapshots();
  const start = yearAgo(useAppState((state) => state.today));
  const needed = Math.max(count, periodOf(visible, start).length);
  const since = (visible[needed - 1] ?? visible.at(-1))?.date ?? EARLIEST_DAY;
  const known = remembered.get(all);
  const rows = useMemo(() => known?.rows.filter(({ date }) => date >= since), [known, since]);
  const load = useCallback(async () => {
    const read = await actions.loadKindHistory(since);
    remembered.set(all, { since, rows: read });
    return read;
  }, [actions, all, since]);
  const loaded = useLoaded(known && known.since <= since ? null : load);
  return { ...loaded, value: rows ?? loaded.value };
}

/** The last twelve months, oldest first, ending with the live balance unless the last snapshot has it already. */
export function usePeriod(history: readonly Point[] | undefined, { kind, balance }: Holding): Point[] {
  const today = useAppState((state) => state.today);
  return useMemo(() => {
    const period = periodOf(history ?? [], yearAgo(today));
    if (period.length === 0 || period.at(-1)?.balance === balance) return period;
    return [...period.filter(({ date }) => date < today), { date: today, kind, balance }];
  }, [history, today, kind, balance]);
}

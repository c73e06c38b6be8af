import { useCallback } from 'react';

import type { Day } from '@/domain/day';
import type { KindTotals } from '@/domain/totals';

import { useFrozenWhile } from './useFrozenWhile';
import { useLoaded, type Loaded } from './useLoaded';
import { useActions } from './useTracker';

/** Each kind's totals in these snapshots, newest first. Takes a memoized list. What was read stays until more has been. */
export function useKindHistory(
  snapshots: readonly { date: Day }[],
): Loaded<readonly { date: Day; byKind: KindTotals }[]> {
  const actions = useActions();
  const loaded = useLoaded(
    useCallback(() => actions.loadKindHistory(snapshots.map(({ date }) => date)), [actions, snapshots]),
  );
  return { ...loaded, value: useFrozenWhile(loaded.value, !loaded.value && !loaded.error) };
}

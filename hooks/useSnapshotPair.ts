import { useCallback, useMemo } from 'react';

import type { FullSnapshot, Snapshot } from '@/domain/snapshot';

import { useLoaded, type Loaded } from './useLoaded';
import { useActions, useAppState } from './useTracker';

type Pair = (FullSnapshot | undefined)[];

/** The lines of two snapshots, either of which may be absent. Those of the newest two are at hand at once. */
export function useSnapshotPair(a?: Snapshot, b?: Snapshot): Loaded<Pair> {
  const actions = useActions();
  const snapshots = useAppState((state) => state.snapshots);
  const recentLines = useAppState((state) => state.recentLines);
  const atHand = useMemo((): Pair | undefined => {
    const pair = [a, b].map((each) => {
      const lines = recentLines.find((_, index) => snapshots[index] === each);
      return each && lines && { ...each, lines };
    });
    return (pair[0] ?? !a) && (pair[1] ?? !b) ? pair : undefined;
  }, [a, b, snapshots, recentLines]);
  const load = useCallback(
    () =>
      Promise.all([a, b].map(async (each) => each && { ...each, lines: await actions.loadLines(each.id) })),
    [actions, a, b],
  );
  const loaded = useLoaded(atHand ? null : load);
  return atHand ? { ...loaded, value: atHand } : loaded;
}

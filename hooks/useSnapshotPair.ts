import { useCallback } from 'react';

import type { FullSnapshot, Snapshot } from '@/domain/snapshot';

import { useActions } from './useApp';
import { useLoaded, type Loaded } from './useLoaded';

/** Loads the lines of two snapshots, either of which may be absent. */
export function useSnapshotPair(a?: Snapshot, b?: Snapshot): Loaded<(FullSnapshot | undefined)[]> {
  const actions = useActions();
  return useLoaded(
    useCallback(
      () =>
        Promise.all([a, b].map(async (each) => each && { ...each, lines: await actions.loadLines(each.id) })),
      [actions, a, b],
    ),
  );
}

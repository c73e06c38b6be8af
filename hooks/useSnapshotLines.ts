import { useCallback, useMemo } from 'react';

import type { Day } from '@/domain/day';
import type { AccountSpans } from '@/domain/movement';
import type { FullSnapshot, LinesBySnapshot, Snapshot, SnapshotLine } from '@/domain/snapshot';
import { snapshotOn } from '@/domain/timeline';

import { useLoaded, type Loaded } from './useLoaded';
import { useActions, useAppState, usePosition, useTimeline } from './useTracker';

/** The lines of up to three snapshots. Those of the last two are at hand at once. */
export function useSnapshotLines(a?: Snapshot, b?: Snapshot, c?: Snapshot): Loaded<LinesBySnapshot> {
  const actions = useActions();
  const recentLines = useAppState((state) => state.recentLines);
  const isAtHand = [a, b, c].every((snapshot) => !snapshot || recentLines.has(snapshot.id));
  const load = useCallback(() => actions.loadLines([a, b, c]), [actions, a, b, c]);
  const loaded = useLoaded(isAtHand ? null : load);
  return isAtHand ? { ...loaded, value: recentLines } : loaded;
}

/** Two snapshots with their lines. Either may be absent. */
export function useSnapshotPair(a?: Snapshot, b?: Snapshot): Loaded<(FullSnapshot | undefined)[]> {
  const { value: lines, ...loaded } = useSnapshotLines(a, b);
  const value = useMemo(
    () => lines && [a, b].map((each) => each && { ...each, lines: lines.get(each.id) ?? [] }),
    [a, b, lines],
  );
  return { ...loaded, value };
}

const NO_SPANS: AccountSpans = new Map();

/** Takes a memoized list of ids. */
export function useAccountSpans(accountIds: readonly string[]): Loaded<AccountSpans> {
  const actions = useActions();
  const { past } = useTimeline();
  const load = useMemo(
    () => (accountIds.length > 0 && past.length > 0 ? () => actions.loadAccountSpans(accountIds) : null),
    [actions, accountIds, past],
  );
  const loaded = useLoaded(load);
  return load ? loaded : { ...loaded, value: NO_SPANS };
}

/** The lines on a day that the live figures or a visible snapshot stand for. */
export function useLinesOn(date: Day): Loaded<readonly SnapshotLine[]> {
  const [position, { visible }] = [usePosition(), useTimeline()];
  const snapshot = date === position.date ? undefined : snapshotOn(visible, date);
  const { value, ...loaded } = useSnapshotLines(snapshot);
  return { ...loaded, value: snapshot ? value?.get(snapshot.id) : position.lines };
}

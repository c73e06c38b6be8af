// Which snapshots count today, and which of them stands for a day.
import type { Access } from './access';
import type { Day } from './day';
import { yearsOf } from './period';
import type { Snapshot } from './snapshot';

/** Each list is newest first. */
export interface Timeline {
  /** Those dated up to today, locked or not. The first is the last snapshot. */
  past: readonly Snapshot[];
  /** As many of `past` as the tier may see. Every figure comes from these. */
  visible: readonly Snapshot[];
  /** Those dated after today, which a wrong clock left. They can be opened and moved, but nothing is measured from them. */
  future: readonly Snapshot[];
  lockedCount: number;
}

export const countAfter = (snapshots: readonly Snapshot[], day: Day): number => {
  const index = snapshots.findIndex(({ date }) => date <= day);
  return index < 0 ? snapshots.length : index;
};

export function timelineOf(snapshots: readonly Snapshot[], today: Day, access: Access): Timeline {
  const futureCount = countAfter(snapshots, today);
  const past = snapshots.slice(futureCount);
  const visible = past.slice(0, access.visibleSnapshots);
  const future = snapshots.slice(0, Math.min(futureCount, access.visibleSnapshots));
  return { past, visible, future, lockedCount: snapshots.length - visible.length - future.length };
}

/** All that the tier may open, newest first. */
export const unlockedSnapshots = ({ future, visible }: Timeline): readonly Snapshot[] =>
  future.length > 0 ? [...future, ...visible] : visible;

export const findUnlocked = (timeline: Timeline, id?: string): Snapshot | undefined =>
  unlockedSnapshots(timeline).find((snapshot) => snapshot.id === id);

export const snapshotOn = (snapshots: readonly Snapshot[], day: Day): Snapshot | undefined =>
  snapshots.find(({ date }) => date === day);

export const snapshotBefore = (snapshots: readonly Snapshot[], day: Day): Snapshot | undefined =>
  snapshots.find(({ date }) => date < day);

export interface VisibleYear {
  name: string;
  /** Newest first. */
  points: readonly Snapshot[];
  /** From the snapshot that it starts at to the one that ends it. A year cut short by locked history has none. */
  period: readonly Snapshot[];
}

export function visibleYears({ past, visible }: Timeline): VisibleYear[] {
  const oldest = visible.at(-1)?.date ?? '';
  return yearsOf(past)
    .map(({ name, points, start }) => ({
      name,
      points: points.filter(({ date }) => date >= oldest),
      period: start.date < oldest ? [] : [...new Set([...points, start])].reverse(),
    }))
    .filter(({ points }) => points.length > 0);
}

/** Never said while some are locked, because it would tell something of them. */
export const isHighestSoFar = ({ past, lockedCount }: Timeline, snapshot: Snapshot): boolean =>
  snapshot === past[0] &&
  past.length > 1 &&
  lockedCount === 0 &&
  past.every((other) => other === snapshot || other.netWorth < snapshot.netWorth);

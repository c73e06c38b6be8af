// Which snapshot Snapshot Confirm is making, and what its rows start from.
import type { Day } from './day';
import { NEW_SNAPSHOT, type RowSource, type SnapshotDraft } from './draft';
import type { Snapshot } from './snapshot';
import { findUnlocked, snapshotBefore, snapshotOn, type Timeline } from './timeline';

/** A locked snapshot is none of `saved`, `earlier` and `last`, and so never a source. */
export interface SheetPlan {
  date: Day;
  today: Day;
  /** Only the past may lack an active account, or hold any other. */
  isPast: boolean;
  isCorrection: boolean;
  /** Once saved, it will be the last snapshot. */
  isNewest: boolean;
  /** The snapshot on the date, which saving replaces. */
  saved?: Snapshot;
  earlier?: Snapshot;
  last?: Snapshot;
  source: RowSource;
  /** Differs whenever the user has picked another date or source. */
  choice: string;
}

/** `key` is `NEW_SNAPSHOT`, or the id of the snapshot being corrected. Null if that one is gone or locked. */
export function planSheet(
  timeline: Timeline,
  key: string,
  chosen: Pick<SnapshotDraft, 'date' | 'source'>,
  today: Day,
): SheetPlan | null {
  const opened = findUnlocked(timeline, key);
  if (!opened && key !== NEW_SNAPSHOT) return null;
  const { visible } = timeline;
  const date = opened?.date ?? chosen.date ?? today;
  const [saved, earlier, [last]] = [
    opened ?? snapshotOn(visible, date),
    snapshotBefore(visible, date),
    visible,
  ];
  const isPast = opened !== undefined || date < today;
  const isCorrection = isPast && saved !== undefined;
  const hasLater = last !== undefined && last.date > date;
  const usual = isCorrection ? 'saved' : earlier && hasLater ? 'earlier' : 'live';
  const available = { live: true, empty: true, saved, earlier };
  return {
    date,
    today,
    isPast,
    isCorrection,
    isNewest: !hasLater && date <= today,
    saved,
    earlier,
    last,
    source: chosen.source && available[chosen.source] ? chosen.source : usual,
    choice: `${date} ${chosen.source}`,
  };
}

/** The snapshots whose lines the rows are made from. */
export const snapshotsBehind = ({ saved, earlier, last, source }: SheetPlan): (Snapshot | undefined)[] => [
  saved,
  last,
  source === 'earlier' ? earlier : undefined,
];

import { yearOf, type Day } from '@/domain/day';
import { isMonthly, missedMonths } from '@/domain/period';
import type { Snapshot } from '@/domain/snapshot';
import { isHighestSoFar, visibleYears, type Timeline } from '@/domain/timeline';

import type { HistoryRowProps } from './HistoryRow';

export type HistoryItem = { key: string } & (
  | { type: 'future'; snapshot: Snapshot }
  | { type: 'year'; period: readonly Snapshot[] }
  | { type: 'snapshot'; row: HistoryRowProps }
  | { type: 'missed'; months: readonly Day[] }
  | { type: 'unlock'; count: number }
  | { type: 'locked' }
);

/** A longer gap is one row, not one for each month. */
const MOST_MISSED_ROWS = 3;

function missedRows(earlier?: Snapshot, later?: Snapshot): Extract<HistoryItem, { type: 'missed' }>[] {
  const missed = earlier && later ? missedMonths(earlier.date, later.date) : [];
  const groups = missed.length > MOST_MISSED_ROWS ? [missed] : missed.map((month) => [month]);
  return groups.map((months) => ({ type: 'missed', key: `missed-${months[0]}`, months }));
}

/**
 * The rows of History. A locked row carries nothing of its snapshot. Only the change of the oldest visible row
 * is measured against one.
 */
export function historyItems(timeline: Timeline): HistoryItem[] {
  const { past, future, lockedCount } = timeline;
  const items = future.map((snapshot): HistoryItem => ({ type: 'future', key: snapshot.date, snapshot }));
  const marksGaps = isMonthly(past);
  let index = 0;
  for (const { name, points, period } of visibleYears(timeline)) {
    const heading: HistoryItem = { type: 'year', key: name, period };
    for (const snapshot of points) {
      const missed = marksGaps ? missedRows(snapshot, past[index - 1]) : [];
      if (snapshot === points[0]) {
        const ofLaterYear = missed.filter(({ months: [month = ''] }) => yearOf(month) > name);
        items.push(...ofLaterYear, heading, ...missed.slice(ofLaterYear.length));
      } else items.push(...missed);
      const row = { snapshot, before: past[(index += 1)], isHighest: isHighestSoFar(timeline, snapshot) };
      items.push({ type: 'snapshot', key: snapshot.date, row });
    }
  }
  if (lockedCount > 0) items.push({ type: 'unlock', key: 'unlock', count: lockedCount });
  for (let place = 0; place < lockedCount; place += 1) items.push({ type: 'locked', key: `locked-${place}` });
  return items;
}

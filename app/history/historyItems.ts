import { yearOf, type Day } from '@/domain/day';
import { isMonthly, missedMonths } from '@/domain/missedMonths';
import { periodOf } from '@/domain/period';
import type { Snapshot } from '@/domain/snapshot';

import type { HistoryRowProps } from './HistoryRow';

export type HistoryItem = { key: string } & (
  | { type: 'year'; period: readonly Snapshot[] }
  | { type: 'snapshot'; row: HistoryRowProps }
  | { type: 'missed'; months: readonly Day[] }
  | { type: 'unlock'; count: number }
  | { type: 'locked' }
);

/** A longer gap is one row, not one for each month. */
const MOST_MISSED_ROWS = 3;

/**
 * The rows of History. A locked row carries nothing of its snapshot. Only the change of the oldest visible row
 * is measured against one.
 */
export function historyItems(
  all: readonly Snapshot[],
  visible: readonly Snapshot[],
  today: Day,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  const lockedCount = all.length - visible.length;
  const marksGaps = isMonthly(all);
  let year = '';

  /** `next` is the index of the first snapshot that is not after `date`. */
  function add(date: Day, next: number, item: HistoryItem): void {
    if (yearOf(date) !== year) {
      year = yearOf(date);
      // A snapshot of 1 January closes this year as it opens the next, so no month falls between the two.
      const end = visible[next - 1]?.date === `${Number(year) + 1}-01-01` ? next - 1 : next;
      items.push({ type: 'year', key: year, period: periodOf(visible.slice(end), `${year}-01-01`) });
    }
    items.push(item);
  }

  visible.forEach((snapshot, index) => {
    const missed = marksGaps ? missedMonths(snapshot.date, visible[index - 1]?.date ?? today) : [];
    for (const months of missed.length > MOST_MISSED_ROWS ? [missed] : missed.map((month) => [month]))
      add(months[0] ?? '', index, { type: 'missed', key: `missed-${months[0]}`, months });
    const before = all[index + 1];
    const isHighest =
      index === 0 &&
      lockedCount === 0 &&
      before !== undefined &&
      all.every((other) => other === snapshot || other.netWorth < snapshot.netWorth);
    add(snapshot.date, index, { type: 'snapshot', key: snapshot.date, row: { snapshot, before, isHighest } });
  });
  if (lockedCount > 0) items.push({ type: 'unlock', key: 'unlock', count: lockedCount });
  for (let index = 0; index < lockedCount; index += 1) items.push({ type: 'locked', key: `locked-${index}` });
  return items;
}

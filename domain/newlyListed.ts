// An account added as "I already had this" changes net worth, but its first balance is no gain or loss.
import type { Day } from './day';
import type { AccountSpans } from './movement';
import type { SnapshotLine } from './snapshot';

/** After `from`, and up to `to` or, without that, up to the live balances. */
export interface DateRange {
  from: Day;
  to?: Day;
}

/** The first balances that fall in the range. Until a snapshot holds an account, its live balance is its first. */
export const newlyListedIn = (
  { from, to }: DateRange,
  alreadyHad: readonly string[],
  spans: AccountSpans,
  liveLines: readonly SnapshotLine[],
): SnapshotLine[] =>
  alreadyHad.flatMap((id) => {
    const span = spans.get(id);
    if (!span) return to ? [] : liveLines.filter(({ accountId }) => accountId === id);
    return span.first > from && span.first <= (to ?? span.first) ? span.firstLine : [];
  });

// How long ago an amount was last typed, as opposed to carried along by a snapshot.
import { daysBetween, EARLIEST_DAY, isNewer, shiftDays, type Day } from './day';
import type { Holding, Kind } from './kind';
import type { Money } from './money';

const VALUED_YEARLY: readonly Kind[] = ['real_estate', 'vehicle', 'other_asset'];

/** An age that a wrong clock has left unknown counts as old. */
export const isStale = ({ kind, balance }: Holding, valuedOn: Day, today: Day): boolean =>
  balance > 0n && !isNewer(valuedOn, shiftDays(today, VALUED_YEARLY.includes(kind) ? -366 : -91), today);

const BEHIND_DAYS = 28;

/** An age is worth knowing when it is old, or four weeks behind that of the account typed last. */
export const isAgeWorthKnowing = (
  account: Holding & { valuedOn: Day },
  lastTypedOn: Day,
  today: Day,
): boolean =>
  isStale(account, account.valuedOn, today) ||
  (account.balance > 0n &&
    account.valuedOn < lastTypedOn &&
    daysBetween(account.valuedOn, lastTypedOn) >= BEHIND_DAYS);

export const lastTypedOn = (accounts: readonly { valuedOn: Day }[], today: Day): Day =>
  accounts.reduce((last, { valuedOn }) => (isNewer(valuedOn, last, today) ? valuedOn : last), EARLIEST_DAY);

/** Passing its row with Next counts as typing the same amount. */
export const canStayTheSame = (kind: Kind): boolean => kind === 'cash' || kind === 'credit_card';

/**
 * For data that did not record it: the first day of the unbroken run of this balance that leads up to `asOf`.
 * Takes the account's history newest first.
 */
export function valuedOnFrom(
  balance: Money,
  asOf: Day,
  history: Iterable<{ date: Day; balance: Money }>,
): Day {
  let day = asOf;
  for (const point of history) {
    if (point.date > asOf) continue;
    if (point.balance !== balance) break;
    day = point.date;
  }
  return day;
}

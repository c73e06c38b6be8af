// Which balance is newer, and how a live balance gets its date.
import type { Account } from './account';
import { isNewer, type Day } from './day';
import { linesByAccount, type SnapshotLine } from './snapshot';

/** The newest information wins: a balance for `date` replaces the live one unless that is newer. */
export const hasNewerBalance = (account: Account, date: Day, today: Day): boolean =>
  isNewer(account.balanceAsOf, date, today);

const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

/** The balance is true for this day. It cannot have been typed after that, whatever a wrong clock said. */
export const confirmedOn = (account: Account, day: Day): Account => ({
  ...account,
  balanceAsOf: day,
  valuedOn: earlierOf(account.valuedOn, day),
  factorSince: earlierOf(account.factorSince, day),
});

/** The account with a balance that was typed for this day. */
export function withBalance(
  account: Account,
  { balance, factor }: Pick<Account, 'balance' | 'factor'>,
  day: Day,
): Account {
  const holdsSame = factor?.mode === account.factor?.mode && factor?.value === account.factor?.value;
  return {
    ...confirmedOn(account, day),
    balance,
    factor,
    valuedOn: day,
    ...(!holdsSame && { factorSince: day }),
  };
}

/**
 * The accounts whose balance came from a snapshot, once that has moved to another date. A balance that the snapshot
 * only carried along is still true for the day on which it was typed.
 */
export function followSnapshot(
  accounts: readonly Account[],
  lines: readonly SnapshotLine[],
  from: Day,
  to: Day,
): Account[] {
  const saved = linesByAccount(lines);
  const moved = (day: Day): Day => (day === from ? to : day);
  return accounts
    .filter(({ id, balance, balanceAsOf }) => balanceAsOf === from && saved.get(id)?.balance === balance)
    .map((account) => {
      const valuedOn = moved(account.valuedOn);
      return {
        ...account,
        valuedOn,
        balanceAsOf: valuedOn > to ? valuedOn : to,
        factorSince: moved(account.factorSince),
      };
    });
}

// What saving Snapshot Confirm does to the live balances. The sheet says this, and the store does it.
import type { Account } from './account';
import { canStayTheSame } from './age';
import { isNewer } from './day';
import { isValidFactor, productOf } from './factor';
import { onSameSide } from './kind';
import { confirmedOn, hasNewerBalance, withBalance } from './liveBalance';
import type { Money } from './money';
import { isRetypedSince, type SheetEntry } from './sheetEntries';
import type { SheetPlan } from './sheetPlan';

/**
 * Whether an amount typed in this row also becomes the live balance. The newest information wins, and a
 * correction reaches only a balance that still is the amount corrected. In the newest snapshot the user may overrule that.
 */
export function reachesAccount({ row, typed }: SheetEntry, plan: SheetPlan, sendsHeldBack: boolean): boolean {
  const { account, savedLine } = row;
  if (!account || !onSameSide(row, account)) return false;
  if (sendsHeldBack && plan.isNewest && !account.archived) return true;
  if (isRetypedSince(row, typed)) return false;
  if (typed?.addedFor === account.balanceAsOf) return true;
  if (hasNewerBalance(account, plan.date, plan.today)) return false;
  return !plan.isCorrection || (plan.isNewest && savedLine?.balance === account.balance);
}

/** A typed amount that reaches the Dashboard only if the user sends it there. */
export const isHeldBack = (entry: SheetEntry, plan: SheetPlan): boolean =>
  entry.typed !== undefined &&
  entry.amount !== undefined &&
  entry.amount !== entry.row.account?.balance &&
  reachesAccount(entry, plan, true) &&
  !reachesAccount(entry, plan, false);

/** An account stays kept as it is. Units that it has been given since the date stay too, and take only the price. */
function withEntry(
  account: Account,
  entry: SheetEntry,
  balance: Money,
  plan: SheetPlan,
  currency: string,
): Account {
  const [live, typed] = [account.factor, entry.factor];
  if (!live || live.mode !== typed?.mode) return withBalance(account, { balance, factor: live }, plan.date);
  const repriced = { ...live, price: typed.price };
  return isNewer(account.factorSince, plan.date, plan.today) &&
    entry.typed?.factorText === undefined &&
    isValidFactor(repriced)
    ? { ...account, factor: repriced, balance: productOf(repriced, currency) }
    : withBalance(account, { balance, factor: typed }, plan.date);
}

/** The accounts that change with this snapshot. An untouched row that equals its balance confirms it. */
export const liveUpdates = (
  entries: readonly SheetEntry[],
  plan: SheetPlan,
  currency: string,
  { sendsHeldBack, passed = [] }: { sendsHeldBack: boolean; passed?: readonly string[] },
): Account[] =>
  entries.flatMap((entry) => {
    const {
      row: { account },
      typed,
      amount,
    } = entry;
    if (
      !account ||
      amount === undefined ||
      !reachesAccount(entry, plan, sendsHeldBack && isHeldBack(entry, plan))
    )
      return [];
    if (typed) return [withEntry(account, entry, amount, plan, currency)];
    if (amount !== account.balance) return [];
    if (canStayTheSame(account.kind) && passed.includes(account.id))
      return [withBalance(account, account, plan.date)];
    return account.balanceAsOf === plan.date ? [] : [confirmedOn(account, plan.date)];
  });

// Snapshot Confirm as it reads now. The sheet shows this, and the store saves it.
import { onSameSide, takesBalanceFor, type Account } from './account';
import { parseAmount, type AmountError, type AmountRules } from './amountText';
import type { Day } from './day';
import { abs, sum, type Money } from './money';
import type { SheetRow } from './sheetRows';
import type { Snapshot, SnapshotLine } from './snapshot';

/** Which snapshot is being made. */
export interface Occasion {
  date: Day;
  today: Day;
  /** Null for a new snapshot. */
  correction: { isNewest: boolean; note: string } | null;
}

/** `key` is the id of the snapshot being corrected, if any. Takes snapshots newest first. */
export function occasionOf(
  snapshots: readonly Snapshot[],
  key: string,
  date: Day | null,
  today: Day,
): Occasion {
  const corrected = snapshots.find(({ id }) => id === key);
  if (!corrected) return { date: date ?? today, today, correction: null };
  return {
    date: corrected.date,
    today,
    correction: { isNewest: corrected === snapshots[0], note: corrected.note },
  };
}

/** Only the past may lack an active account, or hold any other. */
export const isPast = ({ date, today, correction }: Occasion): boolean => correction !== null || date < today;

export const rowsFor = (rows: readonly SheetRow[], occasion: Occasion): readonly SheetRow[] =>
  isPast(occasion) ? rows : rows.filter(({ account }) => account && !account.archived);

/** Without an amount or an error, the row is left out of the snapshot. */
export interface SheetEntry {
  row: SheetRow;
  isTyped: boolean;
  amount?: Money;
  error?: AmountError;
}

export function readEntry(
  row: SheetRow,
  typed: string | undefined,
  rules: AmountRules,
  occasion: Occasion,
): SheetEntry {
  const isTyped = typed !== undefined;
  if (!isTyped && row.start) return { row, isTyped, amount: row.start.balance };
  const parsed = parseAmount(typed ?? '', rules);
  return parsed.error === 'empty' && isPast(occasion) ? { row, isTyped } : { row, isTyped, ...parsed };
}

/** A row that cannot be read counts as it started, so that running totals show no false loss. */
export const linesOf = (entries: readonly SheetEntry[]): SnapshotLine[] =>
  entries.flatMap(({ row: { accountId, accountName, kind, start }, amount, error }) => {
    const balance = error ? start?.balance : amount;
    return balance === undefined ? [] : [{ accountId, accountName, kind, balance }];
  });

export const isChanged = ({ row, amount, error }: SheetEntry): boolean =>
  !error && amount !== row.start?.balance;

/** The row starts from a balance that is newer than the snapshot, so a difference from it means nothing. */
export const startsLater = ({ start }: SheetRow, { date, today }: Occasion): boolean =>
  start !== null && start.day > date && date < today;

/**
 * The rows that more often hold a slip than news: ten times larger or smaller than before, or moved by more
 * than a tenth of assets and debts together.
 */
export function doubtful(entries: readonly SheetEntry[], occasion: Occasion): SheetEntry[] {
  const gross = sum(entries.map(({ row }) => row.start?.balance ?? 0n));
  return entries.filter(({ row, amount }) => {
    const before = row.start?.balance;
    if (before === undefined || amount === undefined || amount === before) return false;
    if (before > 0n && amount > 0n && (amount >= before * 10n || amount * 10n <= before)) return true;
    return gross > 0n && abs(amount - before) * 10n > gross && !startsLater(row, occasion);
  });
}

/**
 * Whether an amount typed in this row also becomes the live balance. The newest information wins, and a
 * correction reaches only a balance that still is the amount corrected.
 */
export function reachesAccount(row: SheetRow, { date, today, correction }: Occasion): boolean {
  const { account } = row;
  if (!account || !onSameSide(row, account) || !takesBalanceFor(account, date, today)) return false;
  return !correction || (correction.isNewest && row.start?.balance === account.balance);
}

/** The accounts that change with this snapshot. An untouched row that equals its balance confirms it. */
export const liveUpdates = (entries: readonly SheetEntry[], occasion: Occasion, now: Date): Account[] =>
  entries.flatMap(({ row, isTyped, amount }) => {
    const { account } = row;
    if (!account || amount === undefined || !reachesAccount(row, occasion)) return [];
    const isNews = isTyped || (amount === account.balance && account.balanceAsOf < occasion.date);
    return isNews
      ? [{ ...account, balance: amount, balanceAsOf: occasion.date, updatedAt: now.toISOString() }]
      : [];
  });

// Snapshot Confirm as it reads now. The sheet shows this, and the store saves it.
import { onSameSide, takesBalanceFor, type Account } from './account';
import { parseAmount, type AmountError, type AmountRules } from './amountText';
import type { Day } from './day';
import { factorField, type SnapshotDraft } from './draft';
import { factorAt, type Factor } from './factor';
import { figureRules, figureText, readProduct } from './figures';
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
  /** What the amount is the product of, if either figure was typed. */
  factor?: Factor;
  error?: AmountError;
  /** The error is in the units or the share. */
  isFactorError?: boolean;
}

/** One of a row's fields: what it holds, and what that is read against. */
export function fieldOf(
  { accountId, start, factor }: SheetRow,
  id: string,
  typed: SnapshotDraft['typed'],
  rules: AmountRules,
): { text: string; rules: AmountRules } {
  if (!factor) return { rules, text: figureText(typed[id], start?.balance, rules) };
  const figure = id === accountId ? 'price' : 'value';
  const first = start
    ? factorAt(factor, start.balance)[figure]
    : figure === 'value'
      ? factor.value
      : undefined;
  const own = figureRules(rules, factor.mode, figure);
  return { rules: own, text: figureText(typed[id], first, own) };
}

export function readEntry(
  row: SheetRow,
  typed: SnapshotDraft['typed'],
  rules: AmountRules,
  occasion: Occasion,
): SheetEntry {
  const { accountId, factor } = row;
  const isTyped = accountId in typed || (factor !== null && factorField(accountId) in typed);
  if (!isTyped && row.start) return { row, isTyped, amount: row.start.balance };
  const { text } = fieldOf(row, accountId, typed, rules);
  if (text.trim() === '' && isPast(occasion)) return { row, isTyped };
  if (!factor) return { row, isTyped, ...parseAmount(text, rules) };
  const value = fieldOf(row, factorField(accountId), typed, rules).text;
  const { errors, ...product } = readProduct(factor.mode, { value, price: text }, rules);
  return { row, isTyped, ...product, error: errors.price ?? errors.value, isFactorError: !errors.price };
}

export const fieldToFix = ({ row, error, isFactorError }: SheetEntry): string =>
  error && isFactorError ? factorField(row.accountId) : row.accountId;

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
  entries.flatMap(({ row, isTyped, amount, factor }) => {
    const { account } = row;
    const { date } = occasion;
    if (!account || amount === undefined || !reachesAccount(row, occasion)) return [];
    const confirmed = { ...account, balanceAsOf: date, updatedAt: now.toISOString() };
    if (isTyped) return [{ ...confirmed, balance: amount, factor: factor ?? account.factor, valuedOn: date }];
    return amount === account.balance && account.balanceAsOf < date ? [confirmed] : [];
  });

// Snapshot Confirm as it reads now. The sheet shows this, and the store saves it.
import { parseAmount, type AmountError, type AmountRules } from './amountText';
import { isNewer } from './day';
import { factorField, type TypedRow } from './draft';
import { givesBalance, isValidFactor, type Factor } from './factor';
import { fieldText, figureRules, readProduct, type FieldText } from './figures';
import { abs, sum, type Money } from './money';
import type { SheetPlan } from './sheetPlan';
import type { SheetRow } from './sheetRows';
import type { SnapshotLine } from './snapshot';

export const allowedRows = (rows: readonly SheetRow[], plan: SheetPlan): readonly SheetRow[] =>
  plan.isPast ? rows : rows.filter(({ account }) => account && !account.archived);

/** Without an amount or an error, the row is left out of the snapshot. */
export interface SheetEntry {
  row: SheetRow;
  typed?: TypedRow;
  amount?: Money;
  /** What the amount is the product of. */
  factor?: Factor;
  error?: AmountError;
  /** The error is in the units or the share. */
  isFactorError?: boolean;
}

export function rowField(
  { accountId, start, factor }: SheetRow,
  id: string,
  typed: TypedRow | undefined,
  rules: AmountRules,
): FieldText {
  if (!factor) return fieldText(typed?.text, start?.balance, rules);
  return id === accountId
    ? fieldText(typed?.text, start ? factor.price : undefined, figureRules(rules, factor.mode, 'price'))
    : fieldText(typed?.factorText, factor.value, figureRules(rules, factor.mode, 'value'));
}

export function readEntry(
  row: SheetRow,
  typed: TypedRow | undefined,
  rules: AmountRules,
  plan: SheetPlan,
): SheetEntry {
  const { accountId, start, factor } = row;
  if (!typed && start && (!factor || isValidFactor(factor)))
    return {
      row,
      amount: start.balance,
      factor: factor && givesBalance(factor, start.balance) ? factor : undefined,
    };
  const field = rowField(row, accountId, typed, rules);
  if (field.text.trim() === '' && plan.isPast) return { row, typed };
  if (!factor) return { row, typed, ...parseAmount(field.text, rules) };
  const { errors, ...product } = readProduct(
    factor.mode,
    rowField(row, factorField(accountId), typed, rules),
    field,
  );
  return { row, typed, ...product, error: errors.price ?? errors.value, isFactorError: !errors.price };
}

export const fieldToFix = ({ row, error, isFactorError }: SheetEntry): string =>
  error && isFactorError ? factorField(row.accountId) : row.accountId;

/** A row that cannot be read counts as it started, so that running totals show no false loss. */
export const linesOf = (entries: readonly SheetEntry[]): SnapshotLine[] =>
  entries.flatMap(({ row: { accountId, accountName, kind, start }, amount, factor, error }) => {
    const balance = error ? start?.balance : amount;
    return balance === undefined
      ? []
      : [{ accountId, accountName, kind, balance, ...(factor && { factor }) }];
  });

export const isChanged = ({ row, amount, error }: SheetEntry): boolean =>
  !error && amount !== row.start?.balance;

/** The row starts from a balance that is newer than the snapshot, so a difference from it is no gain or loss. */
export const startsLater = ({ start }: SheetRow, { date, today }: SheetPlan): boolean =>
  start !== null && isNewer(start.day, date, today);

/**
 * Whether an amount more often is a slip than news. It moved by over a tenth of `gross`, which is assets and debts
 * together, or by over a thousandth while becoming five times larger or smaller.
 */
export function isWorthChecking(before: Money | undefined, amount: Money | undefined, gross: Money): boolean {
  if (before === undefined || amount === undefined || amount === before || gross === 0n) return false;
  const isFivefold = before > 0n && amount > 0n && (amount >= before * 5n || amount * 5n <= before);
  return abs(amount - before) * (isFivefold ? 1000n : 10n) > gross;
}

export function entriesToCheck(entries: readonly SheetEntry[]): SheetEntry[] {
  const gross = sum(entries.map(({ row }) => row.start?.balance ?? 0n));
  return entries.filter(({ row, amount }) => isWorthChecking(row.start?.balance, amount, gross));
}

/** The account has been given another live balance since this row was typed in. */
export const isRetypedSince = ({ account }: SheetRow, typed?: TypedRow): boolean =>
  account !== undefined && typed !== undefined && typed.liveBalance !== String(account.balance);

import { activeAccounts, type Account } from './account';
import { parseAmount, type AmountError, type Marks } from './amountText';
import type { Day } from './day';
import { groupByKind } from './kind';
import type { Money } from './money';
import { lineOf, type ConfirmedLine, type SnapshotLine } from './snapshot';

/** A row of Snapshot Confirm. */
export interface FormRow extends Omit<SnapshotLine, 'balance'> {
  /** The amount that the row starts from; null for an account that the corrected snapshot lacks. */
  start: Money | null;
  /** The day that `start` is true for, when it is a live balance. */
  asOf?: Day;
}

/** A row as it reads now. Without an amount or an error, it is left out of the snapshot. */
export interface FormEntry {
  row: FormRow;
  amount?: Money;
  error?: AmountError;
}

const inListOrder = (rows: FormRow[]): FormRow[] => groupByKind(rows).flatMap((group) => group.items);

const rowOf = ({ balance, ...line }: SnapshotLine): FormRow => ({ ...line, start: balance });

export const liveRows = (accounts: readonly Account[]): FormRow[] =>
  inListOrder(
    activeAccounts(accounts).map((account) => ({ ...rowOf(lineOf(account)), asOf: account.balanceAsOf })),
  );

/** A snapshot's own lines, and an empty row for each active account that it lacks. */
export function correctionRows(lines: readonly SnapshotLine[], accounts: readonly Account[]): FormRow[] {
  const present = new Set(lines.map((line) => line.accountId));
  const missing = activeAccounts(accounts).filter((account) => !present.has(account.id));
  return inListOrder([
    ...lines.map(rowOf),
    ...missing.map((account) => ({ ...rowOf(lineOf(account)), start: null })),
  ]);
}

export function readEntry(
  row: FormRow,
  typed: string | undefined,
  marks: Marks,
  mayLeaveOut: boolean,
): FormEntry {
  if (typed === undefined) return { row, amount: row.start ?? undefined };
  const parsed = parseAmount(typed, marks);
  return parsed.error === 'empty' && mayLeaveOut ? { row } : { row, ...parsed };
}

export const confirmedLines = (entries: readonly FormEntry[]): ConfirmedLine[] =>
  entries.flatMap(({ row: { accountId, accountName, kind, start }, amount }) =>
    amount === undefined ? [] : [{ accountId, accountName, kind, balance: amount, edited: amount !== start }],
  );

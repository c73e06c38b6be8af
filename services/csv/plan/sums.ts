// What the chosen columns add up to, and whether the file's own total agrees.
import type { Account } from '@/domain/account';
import { productOf, type Factor } from '@/domain/factor';
import { sideOf } from '@/domain/kind';
import { abs, sum, type Money } from '@/domain/money';

import type { Stored } from '../../repository/types';
import type { Choice, Column, ImportPlan } from '../types';
import type { Role } from '../words';

type Choices = Pick<ImportPlan, 'file' | 'choices'>;

/** A column that becomes an account. */
export interface CountedColumn {
  index: number;
  column: Column;
  choice: Choice;
  account?: Account;
  /** Set if its values are the whole. */
  share?: Factor;
  /** What it adds to net worth on each date. A gap carries the last value forward, unless it has closed. */
  worths: (Money | undefined)[];
}

/** Some sheets write what is owed as a negative. A debt that keeps one sign is owed, and any other follows the rest. */
function owesInPositives(debts: readonly Column[]): (column: Column) => boolean {
  const lead = debts.reduce((total, { counts }) => total + counts.positive - counts.negative, 0);
  const isUsual =
    lead === 0 ? sum(debts.map(({ values }) => sum(values.map((value = 0n) => value)))) >= 0n : lead > 0;
  return ({ tag, counts: { positive, negative } }) =>
    !tag && (positive * negative === 0 && positive + negative > 1 ? positive > 0 : isUsual);
}

export function countedColumns({ file, choices }: Choices, { accounts, settings }: Stored): CountedColumn[] {
  const byId = new Map(accounts.map((account) => [account.id, account]));
  const counted = choices.flatMap((choice, index) =>
    choice.use === 'account'
      ? { index, choice, column: file.columns[index] as Column, isDebt: sideOf(choice.kind) === 'liability' }
      : [],
  );
  const isOwedPositive = owesInPositives(counted.filter(({ isDebt }) => isDebt).map(({ column }) => column));
  return counted.map(({ index, column, choice, isDebt }) => {
    const account = byId.get(choice.accountId ?? '');
    const share = choice.isWhole && account?.factor?.mode === 'share' ? account.factor : undefined;
    const isNegated = isDebt && isOwedPositive(column);
    let held: Money | undefined;
    const worths = column.values.map((value, at) => {
      if (value === undefined) return choice.isClosed && at > column.last ? undefined : held;
      const own = share ? productOf({ ...share, price: value }, settings.baseCurrency) : value;
      return (held = isNegated ? -own : own);
    });
    return { index, column, choice, account, share, worths };
  });
}

/** A date on which no counted column has a value of its own gets no snapshot. */
export const hasValueOn = (counted: readonly CountedColumn[], at: number): boolean =>
  counted.some(({ column }) => column.values[at] !== undefined);

export const netWorthsOf = ({ file }: Choices, counted: readonly CountedColumn[]): (Money | undefined)[] =>
  file.dates.map((_, at) =>
    hasValueOn(counted, at)
      ? counted.reduce((total, { worths }) => total + (worths[at] ?? 0n), 0n)
      : undefined,
  );

/** The file's own net worth, or else its assets and its debts. Only what is left out counts as a total. */
export function totalColumns({ file, choices }: Choices): Column[] {
  const find = (role: Role): Column | undefined =>
    file.columns.findLast((column, index) => column.role === role && choices[index]?.use === 'leaveOut');
  const [net, assets, debts] = [find('net'), find('assets'), find('debts')];
  if (net) return [net];
  return assets && debts ? [assets, debts] : [];
}

/** Our sum beside the file's, on each date that has both. */
export function compareTotals(
  plan: Choices,
  netWorths: readonly (Money | undefined)[],
): { at: number; ours: Money; theirs: Money; differs: boolean }[] {
  const [total, debts] = totalColumns(plan);
  // Each amount that was rounded may be out by half a cent.
  const slack = BigInt(plan.file.columns.filter(({ counts }) => counts.rounded > 0).length);
  return netWorths.flatMap((ours, at) => {
    const [owned, owed] = [total?.values[at], debts ? debts.values[at] : 0n];
    if (ours === undefined || owned === undefined || owed === undefined) return [];
    const theirs = owned - abs(owed);
    return { at, ours, theirs, differs: abs(theirs - ours) > slack };
  });
}

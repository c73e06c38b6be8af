// The reader's first proposal for each column. What the file does not settle is left for the user.
import { activeAccounts, type Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { sideOf } from '@/domain/kind';
import { hasNewerBalance } from '@/domain/liveBalance';
import { sum } from '@/domain/money';

import { signFor, usualSign } from './choices';
import { computedColumns } from './computed';
import { evidenceFor, isAllNegative, kindOn, type Evidence } from './evidence';
import { onlyWayTo, printOf, reduced } from './prints';
import { carried, ownTotal } from './totals';
import type { Choice, Column, ImportFile } from './types';
import { isTotal, saysTotal } from './words';

type Use = Pick<Choice, 'use' | 'reason' | 'kind' | 'sign' | 'accountId'>;

const isDebt = ({ use, kind }: Use): boolean => use === 'account' && sideOf(kind) === 'liability';

function firstUses({ columns, isOwnExport }: ImportFile, evidence: readonly Evidence[]): Use[] {
  const computed = isOwnExport ? undefined : computedColumns(columns, evidence);
  return columns.map((column, index) => {
    const { kind, by, account } = evidence[index] as Evidence;
    const finding = computed?.get(index);
    const base = { kind, sign: signFor(column, kind), accountId: account?.id };
    if (finding) return { ...base, use: finding.isSure ? 'leaveOut' : undefined, reason: finding.reason };
    if (isTotal(column.role) || column.isTooLarge)
      return { ...base, use: 'leaveOut', reason: { by: 'total' } };
    return { ...base, use: by && 'account', reason: { by: by ?? 'unknown' } };
  });
}

/** A total that nothing adds up to stands in for its side if that has no accounts, and is otherwise in doubt. */
function withUnprovenTotals(columns: readonly Column[], uses: readonly Use[]): Use[] {
  const ordinary = uses.filter(({ use }, index) => use !== 'leaveOut' && !isTotal(columns[index]?.role));
  const hasSides = columns.some(({ role }) => role === 'assets' || role === 'debts');
  return uses.map((use, index) => {
    const column = columns[index] as Column;
    const { role } = column;
    if (use.reason.by !== 'total' || column.isTooLarge) return use;
    const kind = role === 'debts' ? 'other_debt' : 'other_asset';
    const own: Use = { ...use, use: 'account', reason: { by: 'standIn' }, kind, sign: signFor(column, kind) };
    if (role === 'net') {
      const isAlone =
        ordinary.length === 0 && !hasSides && index === columns.findLastIndex((each) => each.role === role);
      return isAlone ? own : use;
    }
    const onItsSide = ordinary.filter(
      (each) => each.use === 'account' && isDebt(each) === (role === 'debts'),
    );
    const isSaid = saysTotal(column.name);
    if (isSaid && onItsSide.length > 0) return use;
    const hasRival = columns.some((other, at) => other.role === role && at !== index);
    if (onItsSide.length > 0 || hasRival || ordinary.some((each) => !each.use))
      return { ...own, use: undefined, reason: { by: 'unprovenTotal' } };
    return isSaid || ordinary.length === 0 ? own : { ...own, reason: { by: 'name' } };
  });
}

/** Some files write debts as negatives and some as positives. One that is always negative is owed either way. */
function withDebtSign(columns: readonly Column[], uses: readonly Use[], sign: 1n | -1n): Use[] {
  return uses.map((use, index) => {
    const column = columns[index] as Column;
    const isPlain =
      column.tag !== undefined || (isAllNegative(column) && column.values.filter(Boolean).length > 1);
    return isDebt(use) ? { ...use, sign: isPlain ? 1n : sign } : use;
  });
}

/** Settles the open columns if exactly one way to count them gives the file's own total on every date. */
function settledByTotal(columns: readonly Column[], uses: readonly Use[]): Use[] | undefined {
  const total = ownTotal(columns, uses)?.values;
  if (!total) return undefined;
  // An empty cell counts as zero in a formula, and as unchanged in a file that lists only what was updated.
  for (const valuesOf of [(column: Column) => column.values, (column: Column) => carried(column, false)]) {
    const prints = columns.map((column) =>
      printOf(valuesOf(column).map((value, at) => (total[at] === undefined ? 0n : value))),
    );
    const rest = uses.reduce(
      (left, { use, sign }, index) =>
        reduced(left - (use === 'account' ? Number(sign) * (prints[index] ?? 0) : 0)),
      printOf(total),
    );
    const open = [...uses.keys()].filter((index) => !uses[index]?.use && prints[index] !== 0);
    const way = onlyWayTo(
      rest,
      open.map((index) => prints[index] ?? 0),
    );
    if (!way) continue;
    return uses.map((use, index) => {
      const [multiplier, column] = [way[open.indexOf(index)], columns[index] as Column];
      if (multiplier === undefined) return use;
      if (multiplier === 0)
        return {
          ...use,
          use: 'leaveOut',
          reason: use.reason.by === 'unknown' ? { by: 'notInTotal' } : use.reason,
        };
      const side = BigInt(multiplier) === usualSign(column) ? 'asset' : 'liability';
      const kind = sideOf(use.kind) === side ? use.kind : kindOn(side, column);
      return { ...use, use: 'account', reason: { by: 'inTotal' }, kind, sign: multiplier === 1 ? 1n : -1n };
    });
  }
  return undefined;
}

function usesOf(file: ImportFile, evidence: readonly Evidence[]): Use[] {
  const { columns } = file;
  const uses = withUnprovenTotals(columns, firstUses(file, evidence));
  const owed = columns.flatMap(({ values }, index) => (isDebt(uses[index] as Use) ? [values] : []));
  const sign = sum(owed.map((values) => sum(values.map((value = 0n) => value)))) < 0n ? 1n : -1n;
  const likely = withDebtSign(columns, uses, sign);
  if (file.isOwnExport) return likely;
  // Where debts have one sign throughout, a total that adds them in is wrong, and they are not all in credit.
  const hasBothSigns = owed.some((values) => values.some((value = 0n) => value * sign > 0n));
  return (
    settledByTotal(columns, likely) ??
    (hasBothSigns
      ? settledByTotal(columns, withDebtSign(columns, uses, sign === 1n ? -1n : 1n))
      : undefined) ??
    likely
  );
}

export function propose(file: ImportFile, accounts: readonly Account[], today: Day): Choice[] {
  const { dates, columns, isOwnExport } = file;
  const evidence = evidenceFor(file, accounts);
  const active = activeAccounts(accounts);
  const uses = usesOf(file, evidence);
  const lastDate = Math.max(
    ...columns.map(({ last }, index) => (uses[index]?.use === 'leaveOut' ? -1 : last)),
  );
  return uses.map((use, index) => {
    const { values, last } = columns[index] as Column;
    const account = evidence[index]?.account;
    const stopsEarly = last < lastDate;
    if (account)
      return {
        ...use,
        isClosed: stopsEarly && (isOwnExport || account.archived),
        isArchived: account.archived,
      };
    const isEmpty = values[last] === 0n;
    const isClosed = stopsEarly && (isOwnExport || isEmpty || undefined);
    const staysAtZero =
      !isOwnExport && isEmpty && values.slice(0, last).findLast((value) => value !== undefined) === 0n;
    // The user's own accounts already hold what a total, or an old balance, would add a second time.
    const isOutdated = active.some(
      (own) => use.reason.by === 'standIn' || hasNewerBalance(own, dates[last] ?? '', today),
    );
    return { ...use, isClosed, isArchived: isClosed === true || staysAtZero || isOutdated };
  });
}

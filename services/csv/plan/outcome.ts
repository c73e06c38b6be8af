import { activeAccounts, type Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { abs, sum, type Money } from '@/domain/money';
import { isWorthChecking } from '@/domain/sheetEntries';
import { totalsOf } from '@/domain/totals';

import { previewAccounts, type Household } from './importChange';
import { compareTotals, countedColumns, netWorthsOf, totalColumns, type CountedColumn } from './sums';
import { applyChange } from '../../repository/applyChange';
import type { Column, ImportPlan } from '../types';

/** What an import would do, for the preview. */
export interface ImportOutcome {
  /** Oldest first. */
  netWorths: { date: Day; netWorth: Money }[];
  dashboard: { now: Money; after: Money };
  counts: Record<'balances' | 'gaps' | 'rounded', number>;
  /** The columns that are an asset on some dates and a debt on others. */
  crossing: string[];
  /** Last values that more often hold a slip than news. */
  toCheck: { name: string; date: Day; value: Money; beside: Money }[];
  /** The file has a total on every date, and each agrees. */
  sumsMatch: boolean;
  /** The file's own total differs from our sum on `count` dates, of which this is the first. */
  mismatch?: { count: number; date: Day; name: string; theirs: Money; ours: Money; culprit?: string };
}

function mismatchOf(
  plan: ImportPlan,
  gaps: ReturnType<typeof compareTotals>,
  counted: readonly CountedColumn[],
): ImportOutcome['mismatch'] {
  const [first] = gaps;
  if (!first) return undefined;
  const totals = totalColumns(plan);
  const worths = new Map(counted.map((each) => [each.column, each.worths]));
  // A column that counts on the wrong side makes twice its own difference.
  const explains = (column: Column): boolean =>
    [1n, 2n].some((times) =>
      gaps.every(
        ({ at, ours, theirs }) =>
          abs((worths.get(column) ?? column.values)[at] ?? 0n) * times === abs(theirs - ours),
      ),
    );
  const culprits = plan.file.columns.filter((column) => !totals.includes(column) && explains(column));
  return {
    count: gaps.length,
    date: plan.file.dates[first.at] ?? '',
    name: totals.map(({ name }) => name).join(' − '),
    theirs: first.theirs,
    ours: first.ours,
    culprit: culprits.length === 1 ? culprits[0]?.name : undefined,
  };
}

function valuesToCheck({ file }: ImportPlan, counted: readonly CountedColumn[]): ImportOutcome['toCheck'] {
  return (['last', 'lastWritten'] as const).flatMap((end) => {
    const pairs = counted.map(({ column: { name, values, last, [end]: at } }) => ({
      name,
      date: file.dates[at] ?? '',
      value: values[at] ?? 0n,
      beside:
        values.findLast((other, index) => index < at && other !== undefined) ??
        values.find((other, index) => index > at && other !== undefined) ??
        values[at] ??
        0n,
      isRepeat: end === 'lastWritten' && at === last,
    }));
    const gross = sum(pairs.map(({ beside }) => abs(beside)));
    return pairs.filter(
      ({ value, beside, isRepeat }) => !isRepeat && isWorthChecking(abs(beside), abs(value), gross),
    );
  });
}

export function outcomeOf(plan: ImportPlan, household: Household): ImportOutcome {
  const { dates } = plan.file;
  const counted = countedColumns(plan, household);
  const sums = netWorthsOf(plan, counted);
  const netWorths = dates.flatMap((date, at) => (sums[at] === undefined ? [] : { date, netWorth: sums[at] }));
  const counts = { balances: 0, gaps: 0, rounded: 0 };
  for (const { column, worths } of counted) {
    counts.rounded += column.counts.rounded;
    worths.forEach((worth, at) => {
      if (worth === undefined || sums[at] === undefined) return;
      counts.balances += 1;
      if (at < column.last && column.values[at] === undefined) counts.gaps += 1;
    });
  }
  const compared = compareTotals(plan, sums);
  const mismatch = mismatchOf(
    plan,
    compared.filter(({ differs }) => differs),
    counted,
  );
  const after = applyChange(household, { accounts: previewAccounts(plan, counted, household) });
  const worthOf = (accounts: readonly Account[]): Money => totalsOf(activeAccounts(accounts)).netWorth;
  return {
    netWorths,
    dashboard: { now: worthOf(household.accounts), after: worthOf(after.accounts) },
    counts,
    crossing: counted.flatMap(({ column: { name, tag, counts } }) =>
      !tag && counts.positive && counts.negative ? name : [],
    ),
    toCheck: valuesToCheck(plan, counted),
    sumsMatch:
      !mismatch && compared.length === netWorths.length + plan.file.counts.totalOnly && compared.length > 0,
    mismatch,
  };
}

import { activeAccounts } from '@/domain/account';
import type { Day } from '@/domain/day';
import { abs, type Money } from '@/domain/money';
import { totalsOf } from '@/domain/totals';

import { accountChanges, countedColumns } from './importChange';
import { carried, ownTotal } from './totals';
import type { ImportPlan } from './types';
import { applyChange } from '../repository/applyChange';
import type { Stored } from '../repository/types';

/** The file's own total differs from our sum on `count` dates, of which this is the first. */
interface Mismatch {
  count: number;
  date: Day;
  name: string;
  theirs: Money;
  ours: Money;
  /** The column whose value, or twice that, is the difference each time. */
  culprit?: string;
}

/** What an import would do, for the preview. */
export interface ImportOutcome {
  /** Oldest first. */
  netWorths: { date: Day; netWorth: Money }[];
  balanceCount: number;
  /** How many empty cells take the balance before them. */
  gapCount: number;
  /** The columns that are an asset on some dates and a debt on others. */
  crossing: string[];
  /** The file has a total on every date, and each agrees. */
  sumsMatch: boolean;
  mismatch?: Mismatch;
  dashboard: { now: Money; after: Money };
}

function checkSums(
  { file, choices }: ImportPlan,
  ours: readonly (Money | undefined)[],
): Pick<ImportOutcome, 'sumsMatch' | 'mismatch'> {
  const total = ownTotal(file.columns, choices);
  if (!total) return { sumsMatch: false };
  // Each amount that was rounded may be out by half a cent.
  const slack = BigInt(file.columns.filter(({ roundedCount }) => roundedCount > 0).length);
  const gaps = ours.flatMap((sum, at) => {
    const theirs = total.values[at];
    return sum === undefined || theirs === undefined || abs(theirs - sum) <= slack
      ? []
      : [{ at, theirs, ours: sum }];
  });
  const [first] = gaps;
  if (!first)
    return {
      sumsMatch:
        file.totalOnlyCount === 0 &&
        ours.every((sum, at) => sum === undefined || total.values[at] !== undefined),
    };
  const culprit = file.columns.find((column) => {
    const values = column.values === total.values ? [] : carried(column, false);
    return gaps.every((gap) =>
      [1n, 2n].some((times) => abs(values[gap.at] ?? 0n) * times === abs(gap.theirs - gap.ours)),
    );
  });
  const { theirs, ours: sum } = first;
  return {
    sumsMatch: false,
    mismatch: {
      count: gaps.length,
      date: file.dates[first.at] ?? '',
      name: total.name,
      theirs,
      ours: sum,
      culprit: culprit?.name,
    },
  };
}

export function outcomeOf(plan: ImportPlan, stored: Stored, now: Date): ImportOutcome {
  const { counted, hasNews } = countedColumns(plan);
  const sums = hasNews.map((isUsed): Money | undefined => (isUsed ? 0n : undefined));
  let [balanceCount, gapCount] = [0, 0];
  for (const { column, choice } of counted) {
    carried(column, choice.isClosed).forEach((value, at) => {
      const sum = sums[at];
      if (value === undefined || sum === undefined) return;
      sums[at] = sum + value * choice.sign;
      balanceCount += 1;
      gapCount += Number(at < column.last && column.values[at] === undefined);
    });
  }
  const { accounts } = accountChanges(plan, stored, now, (index) => `new ${index}`);
  const worthOf = (state: Stored): Money => totalsOf(activeAccounts(state.accounts)).netWorth;
  return {
    netWorths: plan.file.dates.flatMap((date, at) =>
      sums[at] === undefined ? [] : [{ date, netWorth: sums[at] }],
    ),
    balanceCount,
    gapCount,
    crossing: counted
      .filter(
        ({ column: { values } }) =>
          values.some((value = 0n) => value > 0n) && values.some((value = 0n) => value < 0n),
      )
      .map(({ column }) => column.name),
    ...checkSums(plan, sums),
    dashboard: { now: worthOf(stored), after: worthOf(applyChange(stored, { accounts })) },
  };
}

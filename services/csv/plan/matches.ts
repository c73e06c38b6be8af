// Which of the user's accounts a column is, by an earlier import or by its name.
import type { Account } from '@/domain/account';
import { sideOf } from '@/domain/kind';
import { abs } from '@/domain/money';
import type { ImportMatch } from '@/domain/settings';
import { NAME_LIMIT, shortened } from '@/domain/text';

import { evidenceFor } from './evidence';
import { ACCOUNT_LIMIT, PATTERN_LENGTH } from '../limits';
import type { Column, ImportPlan } from '../types';
import { nameKey } from '../words';

const headingOf = ({ name }: Column): string => nameKey(shortened(name, PATTERN_LENGTH));

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item))?.push(item);
  return groups;
}

/** Where a heading repeats, its matches go by their order. */
export function rememberedFor(
  columns: readonly Column[],
  matches: readonly ImportMatch[],
): (ImportMatch | undefined)[] {
  const byHeading = groupBy(matches, ({ heading }) => heading);
  return columns.map((column) => byHeading.get(headingOf(column))?.shift());
}

/**
 * Our own export needs no remembering. Nor does a net worth or a total that stands in, since what becomes of
 * those depends on the columns beside them.
 */
export function matchesAfter(
  { file, choices }: ImportPlan,
  accountIdOf: (index: number) => string | undefined,
  earlier: readonly ImportMatch[],
): ImportMatch[] {
  const made = file.columns.flatMap((column, index) => {
    const { use, isStandIn, isWhole = false } = choices[index] ?? {};
    const accountId = use === 'leaveOut' ? null : accountIdOf(index);
    if (column.tag || column.role === 'net' || isStandIn || accountId === undefined) return [];
    return { heading: headingOf(column), accountId, isWhole };
  });
  const headings = new Set(made.map(({ heading }) => heading));
  return [...earlier.filter(({ heading }) => !headings.has(heading)), ...made].slice(-2 * ACCOUNT_LIMIT);
}

/** Where a name repeats, the closest pairs of column and account are matched first. */
export function namesakesFor(columns: readonly Column[], accounts: readonly Account[]): Map<Column, Account> {
  const activeFirst = [...accounts].sort((a, b) => Number(a.archived) - Number(b.archived));
  const byName = groupBy(activeFirst, ({ name }) => nameKey(name));
  const pairs = columns.flatMap((column) => {
    const { kind, isSure } = evidenceFor(column);
    const isSideStated = isSure && Boolean(column.tag || column.type || column.sections?.some(Boolean));
    return (byName.get(nameKey(shortened(column.name, NAME_LIMIT))) ?? []).flatMap((account) => {
      const isSameSide = sideOf(account.kind) === sideOf(kind);
      const closeness =
        Number(isSameSide) +
        Number(account.kind === kind) +
        Number(account.balance === abs(column.values[column.last] ?? 0n));
      return isSameSide || !isSideStated ? { column, account, closeness } : [];
    });
  });
  const [matched, taken] = [new Map<Column, Account>(), new Set<Account>()];
  for (const { column, account } of pairs.sort((a, b) => b.closeness - a.closeness)) {
    if (matched.has(column) || taken.has(account)) continue;
    matched.set(column, account);
    taken.add(account);
  }
  return matched;
}

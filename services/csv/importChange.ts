import { newAccount, nextSortOrder, type Account } from '@/domain/account';
import { valuedOnFrom } from '@/domain/age';
import { dayOf, type Day } from '@/domain/day';
import { effectOf, sideOf, type Holding } from '@/domain/kind';
import { confirmedOn, hasNewerBalance } from '@/domain/liveBalance';
import { abs, type Money } from '@/domain/money';
import { makeSnapshot, type FullSnapshot, type SnapshotLine } from '@/domain/snapshot';
import { NAME_LIMIT, NOTE_LIMIT, shortened } from '@/domain/text';
import { inChunks } from '@/utils/chunks';

import { OTHER_SIDE } from './evidence';
import { carried } from './totals';
import type { Choice, Column, ImportPlan } from './types';
import type { Stored } from '../repository/types';

interface Counted {
  column: Column;
  choice: Choice;
}

/** The columns that become accounts, and for each date whether any of them has a value of its own. */
export function countedColumns({ file, choices }: ImportPlan): { counted: Counted[]; hasNews: boolean[] } {
  const counted = file.columns.flatMap((column, index) => {
    const choice = choices[index];
    return choice?.use === 'account' ? [{ column, choice }] : [];
  });
  return {
    counted,
    hasNews: file.dates.map((_, at) => counted.some(({ column }) => column.values[at] !== undefined)),
  };
}

/** No balance is negative, so a value against its account's side changes sides. */
function holdingOf({ kind, sign }: Choice, value: Money): Holding {
  const side = sideOf(kind);
  return { kind: effectOf(side, value * sign) < 0n ? OTHER_SIDE[side] : kind, balance: abs(value) };
}

function* historyOf(
  { values, last }: Column,
  dates: readonly Day[],
): Generator<{ date: Day; balance: Money }> {
  for (let at = last; at >= 0; at -= 1) {
    const balance = values[at];
    if (balance !== undefined) yield { date: dates[at] ?? '', balance };
  }
}

function writtenDates(
  { file, replace }: ImportPlan,
  hasNews: readonly boolean[],
  { snapshots }: Stored,
): boolean[] {
  const taken = new Set(replace ? [] : snapshots.map(({ date }) => date));
  return file.dates.map((date, at) => hasNews[at] === true && !taken.has(date));
}

/** The accounts that an import adds or changes, and the account of each counted column. Kept dates change nothing. */
export function accountChanges(
  plan: ImportPlan,
  stored: Stored,
  now: Date,
  newId: (index: number) => string,
): { accounts: Account[]; owners: Account[] } {
  const { dates } = plan.file;
  const { counted, hasNews } = countedColumns(plan);
  const isWritten = writtenDates(plan, hasNews, stored);
  if (!isWritten.includes(true)) return { accounts: [], owners: [] };
  const existing = new Map(stored.accounts.map((account) => [account.id, account]));
  const firstSortOrder = nextSortOrder(stored.accounts);

  const owners = counted.map(({ column, choice }, index): Account => {
    const [value, balanceAsOf] = [column.values[column.last] ?? 0n, dates[column.last] ?? ''];
    const holding = holdingOf(choice, value);
    const dated = { balanceAsOf, valuedOn: valuedOnFrom(value, balanceAsOf, historyOf(column, dates)) };
    const account = existing.get(choice.accountId ?? '');
    const archived = choice.isArchived;
    if (!account) {
      const name = shortened(column.name, NAME_LIMIT);
      const note = name === column.name ? '' : shortened(column.name, NOTE_LIMIT);
      return {
        ...newAccount(
          newId(index),
          { name, note, factor: null, ...holding },
          firstSortOrder + index,
          now,
          balanceAsOf,
        ),
        ...dated,
        archived,
      };
    }
    const updatedAt = now.toISOString();
    if (!isWritten[column.last] || hasNewerBalance(account, balanceAsOf, dayOf(now)))
      return archived === account.archived ? account : { ...account, archived, updatedAt };
    const { valuedOn } = holding.balance === account.balance ? account : dated;
    return confirmedOn({ ...account, ...holding, valuedOn, archived, updatedAt }, balanceAsOf);
  });
  return { owners, accounts: owners.filter((account) => account !== existing.get(account.id)) };
}

/** The accounts and snapshots that an import writes. */
export async function importChange(
  plan: ImportPlan,
  stored: Stored,
  now: Date,
  newId: () => string,
): Promise<{ accounts: Account[]; snapshots: FullSnapshot[] }> {
  const { dates, notes } = plan.file;
  const { counted, hasNews } = countedColumns(plan);
  const { accounts, owners } = accountChanges(plan, stored, now, () => newId());
  const linesByDate = writtenDates(plan, hasNews, stored).map((isWritten): SnapshotLine[] | null =>
    isWritten ? [] : null,
  );
  const addLines = ([index, { id: accountId, name: accountName }]: [number, Account]): void => {
    const { column, choice } = counted[index] as Counted;
    carried(column, choice.isClosed).forEach((value, at) => {
      if (value === undefined) return;
      const { kind, balance } = holdingOf(choice, value);
      linesByDate[at]?.push({ accountId, accountName, kind, balance });
    });
  };
  await inChunks(
    [...owners.entries()],
    () => dates.length,
    (chunk) => chunk.forEach(addLines),
  );

  const taken = new Map(stored.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const [currency, createdAt] = [stored.settings.baseCurrency, now.toISOString()];
  const snapshots = dates.flatMap((date, at) => {
    const [lines, old] = [linesByDate[at], taken.get(date)];
    if (!lines) return [];
    return [
      makeSnapshot(
        { id: old?.id ?? newId(), date, note: notes.get(date) ?? old?.note ?? '', currency, createdAt },
        lines,
      ),
    ];
  });
  return { accounts, snapshots };
}

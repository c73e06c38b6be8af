import { newAccount, nextSortOrder, type Account } from '@/domain/account';
import { dayOf, type Day } from '@/domain/day';
import { effectOf, sideOf, type Kind, type Side } from '@/domain/kind';
import { confirmedOn, hasNewerBalance } from '@/domain/liveBalance';
import { abs, type Money } from '@/domain/money';
import { makeSnapshot, type FullSnapshot, type SnapshotLine } from '@/domain/snapshot';
import { NAME_LIMIT, NOTE_LIMIT, shortened } from '@/domain/text';
import { type ZonedDate } from '@/domain/zone';
import { inChunks } from '@/utils/chunks';
import { i18n } from '@/utils/i18n';

import { matchesAfter } from './matches';
import { countedColumns, hasValueOn, type CountedColumn } from './sums';
import type { Change, Stored } from '../../repository/types';
import type { Choice, Column, ImportFile, ImportPlan } from '../types';

export type Household = Stored & { now: ZonedDate };

/** No balance is negative, so a value against its account's side goes to a companion on the other. */
const COMPANION_KINDS: Record<Side, Kind> = { asset: 'other_debt', liability: 'cash' };
const COMPANION_NAME_ROOM = 12;

export const companionId = (accountId: string): string => `${accountId}~`;

/** A total, or a balance older than the user's own, would count a second time what their accounts already hold. */
export function arrivesArchived(
  { dates }: ImportFile,
  { tag, values, last }: Column,
  choice: Choice,
  { accounts, now }: Household,
): boolean {
  if (choice.isArchived !== undefined) return choice.isArchived;
  const account = choice.accountId && accounts.find(({ id }) => id === choice.accountId);
  if (account) return account.archived || (!tag && choice.isClosed === true);
  const staysAtZero =
    !tag && values[last] === 0n && values.slice(0, last).findLast((value) => value !== undefined) === 0n;
  const today = dayOf(now);
  const isOutdated = accounts.some(
    (own) => !own.archived && (choice.isStandIn || hasNewerBalance(own, dates[last] ?? '', today)),
  );
  return choice.isClosed === true || staysAtZero || isOutdated;
}

/** The first date of the run of values that a column ends on. */
function valuedOnOf({ values, last }: Column, dates: readonly Day[]): Day {
  const changedAt = values.findLastIndex((value) => value !== undefined && value !== values[last]);
  return dates[values.indexOf(values[last], changedAt + 1)] ?? '';
}

function writtenDates(
  { file, replace }: ImportPlan,
  counted: readonly CountedColumn[],
  { snapshots }: Stored,
): boolean[] {
  const taken = new Set(replace ? [] : snapshots.map(({ date }) => date));
  return file.dates.map((date, at) => !taken.has(date) && hasValueOn(counted, at));
}

interface Owner extends CountedColumn {
  main: Account;
  companion?: Account;
}

/** Each counted column's accounts as they will be. A live balance changes only with a date that is written. */
function ownersOf(
  plan: ImportPlan,
  counted: readonly CountedColumn[],
  household: Household,
  newId: () => string,
): Owner[] {
  const { file } = plan;
  const { accounts, now } = household;
  const isWritten = writtenDates(plan, counted, household);
  if (!isWritten.includes(true)) return [];
  const continued = new Set(counted.map(({ account }) => account?.id));
  const updatedAt = now.toISOString();
  let sortOrder = nextSortOrder(accounts);

  return counted.map((each) => {
    const { column, choice, account, share, worths } = each;
    const [side, day] = [sideOf(choice.kind), file.dates[column.last] ?? ''];
    const amount = effectOf(side, worths[column.last] ?? 0n);
    const isNewest = !account || (isWritten[column.last] && !hasNewerBalance(account, day, dayOf(now)));
    const archived = arrivesArchived(file, column, choice, household);

    const opened = (id: string, name: string, kind: Kind, note = ''): Account =>
      newAccount(id, { name, kind, note, balance: 0n, factor: null }, sortOrder++, now, day);
    function holding(old: Account, balance: Money): Account {
      const valuedOn = account && balance === old.balance ? old.valuedOn : valuedOnOf(column, file.dates);
      return confirmedOn({ ...old, balance, valuedOn, updatedAt }, day);
    }

    const name = shortened(column.name, NAME_LIMIT);
    let main =
      account ??
      opened(newId(), name, choice.kind, name === column.name ? '' : shortened(column.name, NOTE_LIMIT));
    if (isNewest) main = holding(main, amount > 0n ? amount : 0n);
    if (isNewest && share && amount > 0n)
      main.factor = { ...share, price: abs(column.values[column.last] ?? 0n) };
    if (archived !== main.archived) main = { ...main, archived, updatedAt };

    let id = companionId(main.id);
    while (continued.has(id)) id = companionId(id);
    let companion = account && accounts.find((other) => other.id === id);
    if (
      !companion &&
      worths.some((worth = 0n, at) => effectOf(side, worth) < 0n && (isWritten[at] || !account))
    ) {
      const words = { name: shortened(main.name, NAME_LIMIT - COMPANION_NAME_ROOM) };
      companion = {
        ...opened(id, i18n.t(`csv.companions.${side}`, words), COMPANION_KINDS[side]),
        archived: true,
      };
    }
    if (companion && isNewest)
      companion = { ...holding(companion, amount < 0n ? -amount : 0n), archived: archived || amount >= 0n };
    return { ...each, main, companion };
  });
}

const accountsOf = (owners: readonly Owner[]): Account[] =>
  owners.flatMap(({ main, companion }) => (companion ? [main, companion] : main));

export function previewAccounts(
  plan: ImportPlan,
  counted: readonly CountedColumn[],
  household: Household,
): Account[] {
  let count = 0;
  return accountsOf(ownersOf(plan, counted, household, () => `new ${count++}`));
}

function addLines(
  { main, companion, column, share, worths }: Owner,
  linesByDate: (SnapshotLine[] | null)[],
): void {
  const { id: accountId, name: accountName, kind } = main;
  const side = sideOf(kind);
  worths.forEach((worth, at) => {
    const lines = linesByDate[at];
    if (worth === undefined || !lines) return;
    const balance = effectOf(side, worth);
    const line: SnapshotLine = { accountId, accountName, kind, balance };
    if (balance >= 0n || !companion) {
      const whole = share && column.values[at];
      lines.push(whole ? { ...line, factor: { ...share, price: abs(whole) } } : line);
    } else {
      const against = {
        accountId: companion.id,
        accountName: companion.name,
        kind: COMPANION_KINDS[side],
        balance: -balance,
      };
      lines.push({ ...line, balance: 0n }, against);
    }
  });
}

export async function importChange(
  plan: ImportPlan,
  household: Household,
  newId: () => string,
): Promise<Change & { snapshots: FullSnapshot[] }> {
  const { dates, notes } = plan.file;
  const { settings, now } = household;
  const counted = countedColumns(plan, household);
  const owners = ownersOf(plan, counted, household, newId);
  const linesByDate = writtenDates(plan, counted, household).map((isWritten): SnapshotLine[] | null =>
    isWritten ? [] : null,
  );
  await inChunks(
    owners,
    () => dates.length,
    (chunk) => chunk.forEach((owner) => addLines(owner, linesByDate)),
  );

  const taken = new Map(household.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const [currency, createdAt] = [settings.baseCurrency, now.toISOString()];
  const snapshots = dates.flatMap((date, at) => {
    const [lines, old] = [linesByDate[at], taken.get(date)];
    const note = notes.get(date) ?? old?.note ?? '';
    return lines ? makeSnapshot({ id: old?.id ?? newId(), date, note, currency, createdAt }, lines) : [];
  });
  const ids = new Map(owners.map(({ index, main }) => [index, main.id]));
  const importMatches = matchesAfter(
    plan,
    (index) => ids.get(index) ?? plan.choices[index]?.accountId,
    settings.importMatches,
  );
  return { accounts: accountsOf(owners), snapshots, settings: { ...settings, importMatches } };
}

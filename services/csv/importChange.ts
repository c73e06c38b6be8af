import { newAccount, nextSortOrder, takesBalanceFor, type Account } from '@/domain/account';
import { valuedOnFrom } from '@/domain/age';
import { dayOf, type Day } from '@/domain/day';
import { effectOf, sideOf, type Holding, type Kind } from '@/domain/kind';
import { abs, type Money } from '@/domain/money';
import { makeSnapshot, newestFirst, type FullSnapshot, type SnapshotLine } from '@/domain/snapshot';
import { NOTE_LIMIT, shortened } from '@/domain/text';
import { inChunks } from '@/utils/chunks';

import type { Stored } from '../repository/types';
import { eachWorth, OTHER_SIDE, worthIn, type Candidate } from './proposal';
import type { History } from './readHistory';

export interface ImportPlan {
  history: History;
  candidates: readonly Candidate[];
  /** Whether dates that already have a snapshot take the file's. */
  replace: boolean;
}

/** No balance is negative, so a value against its account's side changes sides. */
function holdingOf(kind: Kind, worth: Money): Holding {
  const side = sideOf(kind);
  return { kind: effectOf(side, worth) < 0n ? OTHER_SIDE[side] : kind, balance: abs(worth) };
}

const lastHolding = (candidate: Candidate): Holding =>
  holdingOf(candidate.kind, worthIn(candidate, candidate.track.values.get(candidate.lastDate) ?? 0n));

function valuedOnOf({ track, lastDate }: Candidate): Day {
  const history = [...track.values].map(([date, balance]) => ({ date, balance })).sort(newestFirst);
  return valuedOnFrom(track.values.get(lastDate) ?? 0n, lastDate, history);
}

function created(candidate: Candidate, id: string, sortOrder: number, now: Date): Account {
  const { name, track, closed, lastDate } = candidate;
  const note = name === track.name ? '' : shortened(track.name, NOTE_LIMIT);
  const account = newAccount(id, { name, note, factor: null, ...lastHolding(candidate) }, sortOrder, now);
  return { ...account, archived: closed, balanceAsOf: lastDate, valuedOn: valuedOnOf(candidate) };
}

function updated(account: Account, candidate: Candidate, now: Date): Account[] {
  if (!takesBalanceFor(account, candidate.lastDate, dayOf(now))) return [];
  // Only a later balance is reason to bring back an account that the user archived.
  const staysArchived =
    account.archived && (candidate.lastDate <= account.balanceAsOf || candidate.flag !== undefined);
  const archived = candidate.closed || staysArchived;
  return [
    {
      ...account,
      ...lastHolding(candidate),
      archived,
      balanceAsOf: candidate.lastDate,
      valuedOn: lastHolding(candidate).balance === account.balance ? account.valuedOn : valuedOnOf(candidate),
      updatedAt: now.toISOString(),
    },
  ];
}

/** The accounts and snapshots that an import writes. Dates that are kept change nothing. */
export async function importChange(
  { history, candidates, replace }: ImportPlan,
  stored: Stored,
  now: Date,
  newId: () => string,
): Promise<{ accounts: Account[]; snapshots: FullSnapshot[] }> {
  const taken = new Map(stored.snapshots.map((snapshot) => [snapshot.date, snapshot]));
  const isWritten = (date: string): boolean => replace || !taken.has(date);
  if (!history.dates.some(isWritten)) return { accounts: [], snapshots: [] };

  const accounts: Account[] = [];
  const firstSortOrder = nextSortOrder(stored.accounts);
  const linesByDate = history.dates.map((): SnapshotLine[] => []);
  const addAccount = (candidate: Candidate): void => {
    const existing = stored.accounts.find((account) => account.id === candidate.existing?.id);
    const accountId = existing?.id ?? newId();
    if (!existing) accounts.push(created(candidate, accountId, firstSortOrder + accounts.length, now));
    else if (isWritten(candidate.lastDate)) accounts.push(...updated(existing, candidate, now));
    eachWorth(candidate, history.dates, (index, worth) =>
      linesByDate[index]?.push({
        accountId,
        accountName: candidate.name,
        ...holdingOf(candidate.kind, worth),
      }),
    );
  };
  await inChunks(
    candidates,
    () => history.dates.length,
    (chunk) => chunk.forEach(addAccount),
  );

  const snapshots = history.dates.flatMap((date, index) => {
    const lines = linesByDate[index] ?? [];
    if (!isWritten(date) || lines.length === 0) return [];
    const old = taken.get(date);
    const note = history.notes.get(date) ?? old?.note ?? '';
    const head = {
      id: old?.id ?? newId(),
      date,
      note,
      currency: stored.settings.baseCurrency,
      createdAt: now.toISOString(),
    };
    return [makeSnapshot(head, lines)];
  });
  return { accounts, snapshots };
}

import { dayOf, type Day, type Instant } from './day';
import { allowsUnits, factorAt, givesBalance, isValidFactor, type Factor } from './factor';
import { sideOf, type Holding, type Kind } from './kind';
import { withBalance } from './liveBalance';
import { MAX_BALANCE } from './money';
import type { SnapshotLine } from './snapshot';
import { cleanName, cleanNote, nameError, noteTooLong, repairedName } from './text';
import { type ZonedDate } from './zone';

/** What the Account Editor edits. */
export interface AccountFields extends Holding {
  name: string;
  note: string;
  /** Null for a plain amount. */
  factor: Factor | null;
}

export interface Account extends AccountFields {
  id: string;
  archived: boolean;
  sortOrder: number;
  /** The day the balance is true for. Renaming does not move it. */
  balanceAsOf: Day;
  /** The day its amount was last typed. A snapshot that only carries it along does not move it. */
  valuedOn: Day;
  /** The day its units or its share last changed. */
  factorSince: Day;
  createdAt: Instant;
  updatedAt: Instant;
}

/** What the user says of all of an account's history. The settings hold it, since that history outlives the account. */
export interface AccountTraits {
  /** Null follows the kind. */
  isLiquid?: boolean | null;
  wasAlreadyHad?: boolean;
}

/** Names only what the user changed. */
export type AccountEdit = Partial<AccountFields & Pick<Account, 'archived'>> & AccountTraits;

/** A factor comes with its product as the balance. */
export const isValidBalance = ({ balance = 0n, factor }: Pick<AccountEdit, 'balance' | 'factor'>): boolean =>
  balance >= 0n &&
  balance <= MAX_BALANCE &&
  (!factor || (isValidFactor(factor) && givesBalance(factor, balance)));

const suitsKind = ({ mode }: Factor, kind: Kind): boolean => mode === 'share' || allowsUnits(kind);

export const isValidEdit = ({ name, note = '', kind = 'cash', ...held }: AccountEdit): boolean =>
  (name === undefined || nameError(name) === null) &&
  !noteTooLong(note) &&
  isValidBalance(held) &&
  (!held.factor || suitsKind(held.factor, kind));

/** A stored factor may be older than the balance or the kind, so it is used only through `currentFactor`. */
export const isValidAccount = ({ name, note, balance }: Account): boolean =>
  isValidEdit({ name: repairedName(name), note, balance });

export const currentFactor = ({ factor, kind, balance }: Account): Factor | null =>
  factor && suitsKind(factor, kind) ? factorAt(factor, balance) : null;

/** Differs once there is newer word on the account's balance. */
export const balanceVersionOf = ({ kind, balance, balanceAsOf, archived, factor }: Account): string =>
  [sideOf(kind), balance, balanceAsOf, Number(archived), ...(factor ? [factor.mode, factor.value] : [])].join(
    ' ',
  );

export const activeAccounts = (accounts: readonly Account[]): Account[] =>
  accounts.filter((account) => !account.archived);

export const lineOf = ({ id, name, kind, balance }: Account): SnapshotLine => ({
  accountId: id,
  accountName: name,
  kind,
  balance,
});

export const byPosition = (a: Account, b: Account): number =>
  a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);

export const nextSortOrder = (accounts: readonly Account[]): number =>
  accounts.reduce((next, account) => Math.max(next, account.sortOrder + 1), 0);

const LARGEST_SORT_ORDER = 1_000_000;

/** Numbers the accounts afresh, in the same order, if a file has places that could not be counted on from. */
export const withSoundOrder = (accounts: Account[]): Account[] =>
  accounts.every(({ sortOrder }) => Number.isInteger(sortOrder) && Math.abs(sortOrder) <= LARGEST_SORT_ORDER)
    ? accounts
    : [...accounts].sort(byPosition).map((account, sortOrder) => ({ ...account, sortOrder }));

const cleaned = ({ name, kind, balance, note, factor = null }: AccountFields): AccountFields => ({
  name: cleanName(name),
  kind,
  balance,
  note: cleanNote(note),
  factor,
});

export const newAccount = (
  id: string,
  fields: AccountFields,
  sortOrder: number,
  now: ZonedDate,
  day: Day = dayOf(now),
): Account => ({
  ...cleaned(fields),
  id,
  archived: false,
  sortOrder,
  balanceAsOf: day,
  valuedOn: day,
  factorSince: day,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

/** A balance that is typed is true for today, even if it is the same. */
export function editedAccount(account: Account, edit: AccountEdit, now: ZonedDate): Account {
  const fields = cleaned({ ...account, ...edit });
  return {
    ...(edit.balance === undefined ? account : withBalance(account, fields, dayOf(now))),
    ...fields,
    archived: edit.archived ?? account.archived,
    updatedAt: now.toISOString(),
  };
}

/** The two accounts that trade places when one moves a step within its kind; none at the end of the list. */
export function moveWithinKind(accounts: readonly Account[], id: string, step: -1 | 1): Account[] {
  const moved = accounts.find((account) => account.id === id);
  if (!moved) return [];
  const siblings = activeAccounts(accounts).filter((account) => account.kind === moved.kind);
  const neighbour = siblings[siblings.indexOf(moved) + step];
  if (!neighbour) return [];
  return [
    { ...moved, sortOrder: neighbour.sortOrder },
    { ...neighbour, sortOrder: moved.sortOrder },
  ];
}

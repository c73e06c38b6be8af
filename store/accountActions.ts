import { allowsActiveAccounts } from '@/domain/access';
import {
  activeAccounts,
  editedAccount,
  isValidEdit,
  moveWithinKind,
  newAccount,
  nextSortOrder,
  stampOf,
  type Account,
  type AccountEdit,
  type AccountFields,
  type AccountTraits,
} from '@/domain/account';
import { snapshotDateError, type Day } from '@/domain/day';
import { omitting } from '@/domain/draft';
import type { Settings } from '@/domain/settings';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome, Refusal } from './core';

export interface AccountActions {
  /** `date` is the day that its balance is for, if that is not today. */
  addAccount(fields: AccountFields & AccountTraits, date?: Day): Promise<Outcome>;
  /**
   * Changes only what `edit` names. `seen` is the account as the user saw it: a balance typed over one that
   * has changed since is refused as `stale`.
   */
  editAccount(seen: Account, edit: AccountEdit): Promise<Outcome>;
  /** Brings back the account archived last, even past the free limit, as a lapsed user may have been. */
  undoArchive(): Promise<Outcome>;
  deleteAccount(id: string): Promise<Outcome>;
  moveAccount(id: string, step: -1 | 1): Promise<Outcome>;
}

const activeCount = ({ accounts }: AppState): number => activeAccounts(accounts).length;

const hasRoom = (state: AppState, activeBefore = activeCount(state)): boolean =>
  allowsActiveAccounts(state.access, activeBefore, activeCount(state) + 1);

function withTraits(settings: Settings, id: string, { isLiquid }: AccountTraits): Settings {
  const { liquidOverrides: overrides } = settings;
  if (isLiquid === undefined || isLiquid === (overrides[id] ?? null)) return settings;
  return {
    ...settings,
    liquidOverrides: isLiquid === null ? omitting(overrides, id) : { ...overrides, [id]: isLiquid },
  };
}

function editChange(
  state: AppState,
  seen: Account,
  edit: AccountEdit,
  activeBefore?: number,
): Change | Refusal {
  const account = state.accounts.find(({ id }) => id === seen.id);
  if (!account || (edit.balance !== undefined && stampOf(account) !== stampOf(seen))) return 'stale';
  if (!isValidEdit(edit)) return 'invalid';
  if (account.archived && edit.archived === false && !hasRoom(state, activeBefore)) return 'locked';
  return {
    accounts: [editedAccount(account, edit, state.now)],
    settings: withTraits(state.settings, account.id, edit),
  };
}

export function accountActions({ write, services }: Core): AccountActions {
  let lastArchived: { account: Account; activeBefore: number } | null = null;

  return {
    addAccount: (fields, date) =>
      write((state) => {
        if (!isValidEdit(fields) || (date && snapshotDateError(date, state.today))) return 'invalid';
        if (!hasRoom(state)) return 'locked';
        const account = newAccount(services.newId(), fields, nextSortOrder(state.accounts), state.now, date);
        return { accounts: [account], settings: withTraits(state.settings, account.id, fields) };
      }),

    editAccount: (seen, edit) =>
      write((state) => {
        if (edit.archived) lastArchived = { account: seen, activeBefore: activeCount(state) };
        return editChange(state, seen, edit);
      }),

    undoArchive: () =>
      write((state) =>
        lastArchived
          ? editChange(state, lastArchived.account, { archived: false }, lastArchived.activeBefore)
          : 'stale',
      ),

    deleteAccount: (id) => write(() => ({ deleteAccountId: id })),

    moveAccount: (id, step) => write(({ accounts }) => ({ accounts: moveWithinKind(accounts, id, step) })),
  };
}

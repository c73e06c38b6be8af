import { allowsActiveAccounts } from '@/domain/access';
import {
  activeAccounts,
  editedAccount,
  moveWithinKind,
  newAccount,
  nextSortOrder,
  type AccountFields,
} from '@/domain/account';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome } from './core';

export interface AccountActions {
  addAccount(fields: AccountFields): Promise<Outcome>;
  editAccount(id: string, fields: AccountFields): Promise<Outcome>;
  archiveAccount(id: string): Promise<Outcome>;
  /** An undo passes how many accounts were active before, which a lapsed user may return to. */
  unarchiveAccount(id: string, activeBefore?: number): Promise<Outcome>;
  deleteAccount(id: string): Promise<Outcome>;
  moveAccount(id: string, step: -1 | 1): Promise<Outcome>;
}

function hasRoom({ access, accounts }: AppState, activeBefore?: number): boolean {
  const active = activeAccounts(accounts).length;
  return allowsActiveAccounts(access, activeBefore ?? active, active + 1);
}

const withArchived = ({ accounts, now }: AppState, id: string, archived: boolean): Change => ({
  accounts: accounts
    .filter((each) => each.id === id)
    .map((each) => ({ ...each, archived, updatedAt: now.toISOString() })),
});

export const accountActions = ({ write, services }: Core): AccountActions => ({
  addAccount: (fields) =>
    write((state) =>
      hasRoom(state)
        ? { accounts: [newAccount(services.newId(), fields, nextSortOrder(state.accounts), state.now)] }
        : 'locked',
    ),

  editAccount: (id, fields) =>
    write(({ accounts, now }) => ({
      accounts: accounts.filter((each) => each.id === id).map((each) => editedAccount(each, fields, now)),
    })),

  archiveAccount: (id) => write((state) => withArchived(state, id, true)),

  unarchiveAccount: (id, activeBefore) =>
    write((state) => (hasRoom(state, activeBefore) ? withArchived(state, id, false) : 'locked')),

  deleteAccount: (id) => write(() => ({ deleteAccountId: id })),

  moveAccount: (id, step) => write(({ accounts }) => ({ accounts: moveWithinKind(accounts, id, step) })),
});

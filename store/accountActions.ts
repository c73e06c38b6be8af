import { allowsActiveAccounts } from '@/domain/access';
import {
  activeAccounts,
  editedAccount,
  isValidEdit,
  moveWithinKind,
  newAccount,
  nextSortOrder,
  balanceVersionOf,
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
import type { Undo } from './undo';

export interface AccountActions {
  /** Adds all of them or none. `date` is the day that their balances are for, if that is not today. */
  addAccounts(added: readonly (AccountFields & AccountTraits)[], date?: Day): Promise<Outcome>;
  /**
   * Changes only what `edit` names. `seen` is the account as the user saw it: a balance typed over one that
   * has changed since is refused as `stale`.
   */
  editAccount(seen: Account, edit: AccountEdit): Promise<Outcome>;
  deleteAccount(id: string): Promise<Outcome>;
  moveAccount(id: string, step: -1 | 1): Promise<Outcome>;
}

const activeCount = ({ accounts }: AppState): number => activeAccounts(accounts).length;

const hasRoomFor = (state: AppState, count: number): boolean =>
  allowsActiveAccounts(state.access, activeCount(state), activeCount(state) + count);

function withTraits(settings: Settings, id: string, { isLiquid, wasAlreadyHad }: AccountTraits): Settings {
  let { liquidOverrides, alreadyHad } = settings;
  if (isLiquid !== undefined && isLiquid !== (liquidOverrides[id] ?? null))
    liquidOverrides =
      isLiquid === null ? omitting(liquidOverrides, id) : { ...liquidOverrides, [id]: isLiquid };
  if (wasAlreadyHad !== undefined && wasAlreadyHad !== alreadyHad.includes(id))
    alreadyHad = wasAlreadyHad ? [...alreadyHad, id] : alreadyHad.filter((other) => other !== id);
  return { ...settings, liquidOverrides, alreadyHad };
}

function editChange(state: AppState, seen: Account, edit: AccountEdit): Change | Refusal {
  const account = state.accounts.find(({ id }) => id === seen.id);
  if (!account || (edit.balance !== undefined && balanceVersionOf(account) !== balanceVersionOf(seen)))
    return 'stale';
  if (!isValidEdit(edit)) return 'invalid';
  if (account.archived && edit.archived === false && !hasRoomFor(state, 1)) return 'locked';
  return {
    accounts: [editedAccount(account, edit, state.now)],
    settings: withTraits(state.settings, account.id, edit),
  };
}

export function accountActions({ write, services }: Core, { writeUndoably }: Undo): AccountActions {
  return {
    addAccounts: (added, date) =>
      write((state) => {
        if (!added.every(isValidEdit) || (date && snapshotDateError(date, state.today))) return 'invalid';
        if (!hasRoomFor(state, added.length)) return 'locked';
        let { settings } = state;
        const accounts = added.map((fields, index) => {
          const id = services.newId();
          settings = withTraits(settings, id, fields);
          return newAccount(id, fields, nextSortOrder(state.accounts) + index, state.now, date);
        });
        return { accounts, settings };
      }),

    async editAccount(seen, edit) {
      const { archived, ...typed } = edit;
      if (!archived) return write((state) => editChange(state, seen, edit));
      // What was typed is saved first, so that Undo takes back the archiving alone.
      const outcome = await write((state) =>
        Object.keys(typed).length > 0 ? editChange(state, seen, typed) : {},
      );
      return outcome === 'saved' ? writeUndoably((state) => editChange(state, seen, { archived })) : outcome;
    },

    deleteAccount: (id) => writeUndoably(() => ({ deleteAccountId: id })),

    moveAccount: (id, step) => write(({ accounts }) => ({ accounts: moveWithinKind(accounts, id, step) })),
  };
}

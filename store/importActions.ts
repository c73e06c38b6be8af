import { allowsActiveAccounts } from '@/domain/access';
import { activeAccounts } from '@/domain/account';
import { outgrowsBackup } from '@/services/backup';
import {
  BALANCE_LIMIT,
  CSV_LIMIT_MB,
  importChange,
  isAnswered,
  outcomeOf,
  readFile,
  type ImportFile,
  type ImportPlan,
  type Spelling,
  type SpellingQuestion,
} from '@/services/csv';
import { textWithin } from '@/services/files/fileError';
import { applyChange } from '@/services/repository/applyChange';
import type { OnProgress } from '@/utils/chunks';

import type { Core, Outcome } from './core';
import { writeKeepingCopy } from './keptCopy';

export interface ImportActions {
  /** Lets the user choose a file, and holds its text. Gives a number for it, or null if they chose none. */
  pickCsv(): Promise<number | null>;
  /** Reads the file that is held. Rejects with a `FileError`. */
  readCsv(spelling: Spelling, onProgress?: OnProgress): Promise<ImportFile | SpellingQuestion>;
  dropCsv(pick: number): void;
  /** A plan with an open question is `invalid`. */
  importHistory(plan: ImportPlan, onProgress?: OnProgress): Promise<Outcome>;
}

function isComplete({ file, choices }: ImportPlan): boolean {
  const counted = choices.filter(({ use }) => use === 'account');
  const ids = counted.flatMap(({ accountId }) => accountId ?? []);
  return (
    choices.every(
      (choice, index) => isAnswered(choice) && !(choice.use === 'account' && file.columns[index]?.isTooLarge),
    ) && new Set(ids).size === ids.length
  );
}

export function importActions(core: Core): ImportActions {
  const { store, services } = core;
  let held = { pick: 0, text: '' };

  return {
    pickCsv: () =>
      services.files.pick(async (file) => {
        held = { pick: held.pick + 1, text: await textWithin(file, CSV_LIMIT_MB) };
        return held.pick;
      }),

    readCsv(spelling, onProgress) {
      const { today, snapshots } = store.getState();
      return readFile(held.text, spelling, { today, taken: snapshots.map(({ date }) => date) }, onProgress);
    },

    dropCsv(pick) {
      if (held.pick === pick) held = { pick, text: '' };
    },

    importHistory: (plan, onProgress) =>
      writeKeepingCopy(
        core,
        'import',
        async (state) => {
          if (!isComplete(plan) || outcomeOf(plan, state, state.now).balanceCount > BALANCE_LIMIT)
            return 'invalid';
          const change = await importChange(plan, state, state.now, services.newId);
          const after = applyChange(state, change);
          const [activeBefore, activeAfter] = [state, after].map(
            ({ accounts }) => activeAccounts(accounts).length,
          );
          if (!allowsActiveAccounts(state.access, activeBefore ?? 0, activeAfter ?? 0)) return 'locked';
          const kept = await services.repository.measureLines(change.snapshots.map(({ id }) => id));
          return outgrowsBackup(after, change.snapshots, kept) ? 'tooLarge' : change;
        },
        onProgress,
      ),
  };
}

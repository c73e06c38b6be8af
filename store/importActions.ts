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
  type Column,
  type ImportFile,
  type ImportPlan,
  type FormatAnswers,
  type FormatQuestion,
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
  readCsv(answers: FormatAnswers, onProgress?: OnProgress): Promise<ImportFile | FormatQuestion>;
  dropCsv(pick: number): void;
  /** A plan with an open question is `invalid`. */
  importHistory(plan: ImportPlan, onProgress?: OnProgress): Promise<Outcome>;
}

function isComplete({ file, choices }: ImportPlan): boolean {
  const ids = choices.flatMap(({ use, accountId }) => (use === 'account' && accountId) || []);
  return (
    new Set(ids).size === ids.length &&
    choices.every((choice, index) => isAnswered(file.columns[index] as Column, choice))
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

    readCsv(answers, onProgress) {
      const { today, snapshots } = store.getState();
      return readFile(held.text, answers, { today, taken: snapshots.map(({ date }) => date) }, onProgress);
    },

    dropCsv(pick) {
      if (held.pick === pick) held = { pick, text: '' };
    },

    importHistory: (plan, onProgress) =>
      writeKeepingCopy(
        core,
        'import',
        async (state) => {
          if (!isComplete(plan) || outcomeOf(plan, state).counts.balances > BALANCE_LIMIT) return 'invalid';
          const change = await importChange(plan, state, services.newId);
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

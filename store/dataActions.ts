import { allowsActiveAccounts } from '@/domain/access';
import { activeAccounts } from '@/domain/account';
import { EARLIEST_DAY } from '@/domain/day';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { BACKUP_LIMIT_MB, type Backup } from '@/services/backup/format';
import { readBackup } from '@/services/backup/readBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import { importChange, type ImportPlan } from '@/services/csv/importChange';
import { CSV_LIMIT_MB } from '@/services/csv/readHistory';
import { writeCsv } from '@/services/csv/writeCsv';
import { textWithin } from '@/services/files/fileError';
import { applyChange } from '@/services/repository/applyChange';
import { stage, type OnProgress } from '@/utils/chunks';

import type { Core, Outcome } from './core';
import { visibleSince } from './selectors';

export interface DataActions {
  /** Also ends onboarding. Amounts are relabelled, never converted. */
  setCurrency(code: string): Promise<Outcome>;
  /** Rejects if the file could not be made or shared. */
  shareBackup(onProgress?: OnProgress): Promise<void>;
  /** Null if the user chose no file. Rejects with a `FileError`. */
  pickBackup(onProgress?: OnProgress): Promise<Backup | null>;
  restoreBackup(backup: Backup, onProgress?: OnProgress): Promise<Outcome>;
  shareCsv(onProgress?: OnProgress): Promise<void>;
  pickCsv(): Promise<string | null>;
  importHistory(plan: ImportPlan, onProgress?: OnProgress): Promise<Outcome>;
  eraseAll(): Promise<Outcome>;
}

export function dataActions({ store, services, update, write }: Core): DataActions {
  const { repository } = services;

  return {
    setCurrency: (baseCurrency) =>
      write(({ settings }) => ({ settings: { ...settings, baseCurrency, onboarded: true } })),

    async shareBackup(onProgress) {
      update();
      const { settings, accounts, now, today } = store.getState();
      const createdAt = now.toISOString();
      const snapshots = await repository.fullSnapshots(EARLIEST_DAY, stage(onProgress, 0, 0.5));
      const text = await writeBackup({ createdAt, settings, accounts, snapshots }, stage(onProgress, 0.5, 1));
      await services.files.share({
        name: `net-worth-backup-${today}.json`,
        mimeType: 'application/json',
        text,
      });
      await write((state) => ({ settings: { ...state.settings, lastBackupAt: createdAt } }));
    },

    pickBackup: (onProgress) =>
      services.files.pick(async (file) => {
        onProgress?.(0);
        return readBackup(await textWithin(file, BACKUP_LIMIT_MB), onProgress);
      }),

    async restoreBackup({ createdAt, settings, accounts, snapshots }, onProgress) {
      const restored = { ...DEFAULT_SETTINGS, ...settings, onboarded: true, lastBackupAt: createdAt };
      const outcome = await write(
        () => ({ clear: true, settings: restored, accounts, snapshots }),
        onProgress,
      );
      if (outcome === 'saved') update({ status: 'ready' });
      return outcome;
    },

    async shareCsv(onProgress) {
      const state = store.getState();
      const snapshots = await repository.fullSnapshots(visibleSince(state), stage(onProgress, 0, 0.5));
      const text = await writeCsv(snapshots, state.settings.baseCurrency, stage(onProgress, 0.5, 1));
      await services.files.share({ name: `net-worth-${state.today}.csv`, mimeType: 'text/csv', text });
    },

    pickCsv: () => services.files.pick((file) => textWithin(file, CSV_LIMIT_MB)),

    importHistory: (plan, onProgress) =>
      write(async (state) => {
        const change = await importChange(plan, state, state.now, services.newId);
        const after = applyChange(state, { accounts: change.accounts }, null).accounts;
        const fits = allowsActiveAccounts(
          state.access,
          activeAccounts(state.accounts).length,
          activeAccounts(after).length,
        );
        return fits ? change : 'locked';
      }, onProgress),

    async eraseAll() {
      const outcome = await write(() => ({ clear: true }));
      if (outcome !== 'saved') return outcome;
      update({ reminderTapped: false });
      return Promise.all([repository.discardSetAside(), services.files.clearCache()]).then(
        () => 'saved',
        () => 'failed',
      );
    },
  };
}

import { EARLIEST_DAY } from '@/domain/day';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { BACKUP_LIMIT_MB, readBackup, writeBackup, type Backup } from '@/services/backup';
import { writeCsv } from '@/services/csv';
import { FileError, textWithin } from '@/services/files/fileError';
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
      // It could not be restored, so it must not count as made. A character is at most three bytes.
      const limit = BACKUP_LIMIT_MB * 2 ** 20;
      if (text.length * 3 > limit && new TextEncoder().encode(text).length > limit)
        throw new FileError('backupTooBig', { megabytes: BACKUP_LIMIT_MB });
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

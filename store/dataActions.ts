import { EARLIEST_DAY } from '@/domain/day';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { BACKUP_LIMIT_MB, readBackup, writeBackup, type Backup } from '@/services/backup';
import { writeCsv } from '@/services/csv';
import { FileError, textWithin } from '@/services/files/fileError';
import type { OutgoingFile } from '@/services/files/types';
import type { Change } from '@/services/repository/types';
import { stage, type OnProgress } from '@/utils/chunks';

import { saveSettings, type AppState, type Core, type Outcome } from './core';
import { visibleSince } from './selectors';

export type Destination = 'save' | 'share';

export interface DataActions {
  finishOnboarding(currency: string): Promise<Outcome>;
  /** Amounts are relabelled, never converted. */
  setCurrency(code: string): Promise<Outcome>;
  /** Resolves to whether the file is known to be saved, and only then counts as made. Rejects if that failed. */
  exportBackup(to: Destination, onProgress?: OnProgress): Promise<boolean>;
  putOffBackup(): Promise<Outcome>;
  /** Null if the user chose no file. Rejects with a `FileError`. */
  pickBackup(onProgress?: OnProgress): Promise<Backup | null>;
  restoreBackup(backup: Backup, onProgress?: OnProgress): Promise<Outcome>;
  exportCsv(to: Destination, onProgress?: OnProgress): Promise<boolean>;
  /** Sets a damaged database aside, and begins with an empty one. */
  startAfresh(): Promise<Outcome>;
  eraseAll(): Promise<Outcome>;
}

export function dataActions(core: Core): DataActions {
  const { store, services, update, write } = core;
  const { repository, files } = services;

  async function send(to: Destination, file: OutgoingFile): Promise<boolean> {
    if (to === 'save') return files.save(file);
    await files.share?.(file);
    return false;
  }

  async function replaceAll(build: (state: AppState) => Change, onProgress?: OnProgress): Promise<Outcome> {
    const outcome = await write((state) => ({ ...build(state), clear: true }), onProgress);
    if (outcome === 'saved') update({ status: 'ready' });
    return outcome;
  }

  return {
    finishOnboarding: (baseCurrency) => saveSettings(core, () => ({ baseCurrency, onboarded: true })),

    setCurrency: (baseCurrency) => saveSettings(core, () => ({ baseCurrency })),

    async exportBackup(to, onProgress) {
      update();
      const { settings, accounts, now, today } = store.getState();
      const createdAt = now.toISOString();
      const snapshots = await repository.fullSnapshots(EARLIEST_DAY, stage(onProgress, 0, 0.5));
      const text = await writeBackup({ createdAt, settings, accounts, snapshots }, stage(onProgress, 0.5, 1));
      // It could not be restored, so it must not count as made. A character is at most three bytes.
      const limit = BACKUP_LIMIT_MB * 2 ** 20;
      if (text.length * 3 > limit && new TextEncoder().encode(text).length > limit)
        throw new FileError('backupTooBig', { megabytes: BACKUP_LIMIT_MB });
      const isSaved = await send(to, {
        name: `net-worth-backup-${today}.json`,
        mimeType: 'application/json',
        text,
      });
      if (isSaved) await saveSettings(core, () => ({ lastBackupAt: createdAt }));
      return isSaved;
    },

    putOffBackup: () => saveSettings(core, ({ now }) => ({ backupPutOffAt: now.toISOString() })),

    pickBackup: (onProgress) =>
      files.pick(async (file) => {
        onProgress?.(0);
        return readBackup(await textWithin(file, BACKUP_LIMIT_MB), onProgress);
      }),

    restoreBackup: ({ createdAt, settings, accounts, snapshots }, onProgress) =>
      replaceAll(({ settings: { amountsHidden, lockEnabled } }) => {
        const ofDevice = { amountsHidden, lockEnabled, onboarded: true, lastBackupAt: createdAt };
        return { settings: { ...DEFAULT_SETTINGS, ...settings, ...ofDevice }, accounts, snapshots };
      }, onProgress),

    startAfresh: () => replaceAll(() => ({})),

    async exportCsv(to, onProgress) {
      const state = store.getState();
      const snapshots = await repository.fullSnapshots(visibleSince(state), stage(onProgress, 0, 0.5));
      const text = await writeCsv(snapshots, state.settings.baseCurrency, stage(onProgress, 0.5, 1));
      return send(to, { name: `net-worth-${state.today}.csv`, mimeType: 'text/csv', text });
    },

    async eraseAll() {
      const outcome = await replaceAll(() => ({}));
      if (outcome !== 'saved') return outcome;
      update({ reminderTapped: false });
      return Promise.all([repository.discardSetAside(), files.clearCache()]).then(
        () => 'saved',
        () => 'failed',
      );
    },
  };
}

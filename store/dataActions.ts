import { EARLIEST_DAY, type Instant } from '@/domain/day';
import { COPY_FOLDERS, type KeptCopy } from '@/domain/keptCopy';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { BACKUP_LIMIT_MB, readBackup, writeBackup, type Backup } from '@/services/backup';
import { writeCsv } from '@/services/csv';
import { FileError, textWithin } from '@/services/files/fileError';
import type { OutgoingFile } from '@/services/files/types';
import { SET_ASIDE, type Change } from '@/services/repository/types';
import { stage, type OnProgress } from '@/utils/chunks';

import { saveSettings, type AppState, type Core, type Outcome } from './core';
import { fromSoundData } from './damage';
import { readCopy, writeKeepingCopy, type Restorable } from './keptCopy';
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
  restoreBackup(backup: Restorable, onProgress?: OnProgress): Promise<Outcome>;
  /** What `restoreBackup` takes in order to go back. */
  readKeptCopy(copy: KeptCopy, onProgress?: OnProgress): Promise<Restorable>;
  exportCsv(to: Destination, onProgress?: OnProgress): Promise<boolean>;
  /** Sets a damaged database aside, and begins a new one with all that could be read of it. */
  carryOn(onProgress?: OnProgress): Promise<Outcome>;
  /** Sets a damaged database aside, and begins with an empty one. */
  startAfresh(): Promise<Outcome>;
  eraseAll(): Promise<Outcome>;
}

function restoreChange({ settings: current, entitlement }: AppState, backup: Restorable): Change {
  const { createdAt, accounts, snapshots } = backup;
  const { drafts = {}, ...lastBackup } = backup.ofDevice ?? { lastBackupAt: createdAt };
  const { amountsHidden, lockEnabled } = current;
  const settings = {
    ...DEFAULT_SETTINGS,
    ...backup.settings,
    ...lastBackup,
    amountsHidden,
    lockEnabled,
    onboarded: true,
  };
  return { clear: true, settings, entitlement, drafts, accounts, snapshots };
}

export function dataActions(core: Core): DataActions {
  const { store, services, update, write } = core;
  const { repository, files } = services;

  async function send(to: Destination, file: OutgoingFile): Promise<boolean> {
    if (to === 'save') return files.save(file);
    await files.share?.(file);
    return false;
  }

  function thenOpen(outcome: Outcome): Outcome {
    if (outcome === 'saved') update({ status: 'ready', salvage: null });
    return outcome;
  }

  /** Nothing leaves as a backup that the restore would refuse. */
  async function checkedBackup(createdAt: Instant, onProgress?: OnProgress): Promise<string> {
    const { settings, accounts, salvage } = store.getState();
    const text = await writeBackup(
      {
        createdAt,
        ...(salvage ?? {
          settings,
          accounts,
          snapshots: await repository.fullSnapshots(EARLIEST_DAY, stage(onProgress, 0, 0.3)),
        }),
      },
      stage(onProgress, 0.3, 0.6),
    );
    // A character is at most three bytes.
    const limit = BACKUP_LIMIT_MB * 2 ** 20;
    if (text.length * 3 > limit && new TextEncoder().encode(text).length > limit)
      throw new FileError('backupTooBig', { megabytes: BACKUP_LIMIT_MB });
    await readBackup(text, stage(onProgress, 0.6, 1));
    return text;
  }

  const startAfresh = (): Promise<Outcome> =>
    write(({ entitlement }) => ({ clear: true, entitlement })).then(thenOpen);

  return {
    finishOnboarding: (baseCurrency) => saveSettings(core, () => ({ baseCurrency, onboarded: true })),

    setCurrency: (baseCurrency) => saveSettings(core, () => ({ baseCurrency })),

    async exportBackup(to, onProgress) {
      update();
      const { now, today, salvage } = store.getState();
      const createdAt = now.toISOString();
      onProgress?.(0);
      const make = (): Promise<string> => checkedBackup(createdAt, onProgress);
      const text = await (salvage ? make() : fromSoundData(core, make));
      const isSaved = await send(to, {
        name: `net-worth-backup-${today}.json`,
        mimeType: 'application/json',
        text,
      });
      if (isSaved && !salvage) await saveSettings(core, () => ({ lastBackupAt: createdAt }));
      return isSaved;
    },

    putOffBackup: () => saveSettings(core, ({ now }) => ({ backupPutOffAt: now.toISOString() })),

    pickBackup: (onProgress) =>
      files.pick(async (file) => {
        onProgress?.(0);
        return readBackup(await textWithin(file, BACKUP_LIMIT_MB), onProgress);
      }),

    restoreBackup: (backup, onProgress) =>
      writeKeepingCopy(
        core,
        backup.ofDevice ? 'goingBack' : 'restore',
        (state) => restoreChange(state, backup),
        onProgress,
      ).then(thenOpen),

    readKeptCopy: (copy, onProgress) => readCopy(core, copy, onProgress),

    carryOn: (onProgress) =>
      write(({ salvage }) => (salvage ? { ...salvage, clear: true } : 'stale'), onProgress).then(thenOpen),

    startAfresh,

    async exportCsv(to, onProgress) {
      const state = store.getState();
      onProgress?.(0);
      const snapshots = await fromSoundData(core, () =>
        repository.fullSnapshots(visibleSince(state), stage(onProgress, 0, 0.5)),
      );
      const text = await writeCsv(snapshots, state.settings.baseCurrency, stage(onProgress, 0.5, 1));
      return send(to, { name: `net-worth-${state.today}.csv`, mimeType: 'text/csv', text });
    },

    async eraseAll() {
      const outcome = await startAfresh();
      if (outcome !== 'saved') return outcome;
      update({ reminderTapped: false });
      return Promise.all([
        ...[SET_ASIDE, ...COPY_FOLDERS].map(repository.sideFiles.remove),
        files.clearCache(),
      ]).then(
        () => 'saved',
        () => 'failed',
      );
    },
  };
}

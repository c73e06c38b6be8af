import { COPY_FOLDERS, type KeptCopy } from '@/domain/keptCopy';
import { areDrafts, readBackup, writeBackup, type Backup } from '@/services/backup';
import type { Stored } from '@/services/repository/types';
import { inChunks, stage, type OnProgress } from '@/utils/chunks';

import type { AppState, Core, Outcome } from './core';
import { fromSoundData } from './damage';
import { keptCopyOf } from './selectors';

/** A backup, with what only this device's own copy holds. */
export interface Restorable extends Backup {
  ofDevice?: Pick<Stored, 'drafts'> & Pick<Stored['settings'], 'lastBackupAt' | 'backupPutOffAt'>;
}

const OF_DEVICE = 'device.json';
const partName = (index: number): string => `${index}.json`;
/** Parts are this many times the size of a long job's usual piece. */
const PART_SIZE = 5;

/** The copy is a series of small backups, so that a long history is never in memory beside its replacement. */
async function writeCopy(
  { services }: Core,
  state: AppState,
  before: KeptCopy['before'],
  onProgress: OnProgress,
): Promise<KeptCopy> {
  const { sideFiles, fullSnapshots } = services.repository;
  const { settings, accounts, snapshots, drafts } = state;
  const folder = COPY_FOLDERS[settings.keptCopy?.folder === COPY_FOLDERS[0] ? 1 : 0];
  const copy = { before, madeAt: state.now.toISOString(), folder, partCount: 0 };

  async function writePart(part: Pick<Backup, 'accounts' | 'snapshots'>): Promise<void> {
    const name = partName(copy.partCount);
    await sideFiles.write(folder, name, await writeBackup({ createdAt: copy.madeAt, settings, ...part }));
    await readBackup(await sideFiles.read(folder, name));
    copy.partCount += 1;
  }

  await sideFiles.remove(folder);
  const { lastBackupAt, backupPutOffAt } = settings;
  await sideFiles.write(folder, OF_DEVICE, JSON.stringify({ drafts, lastBackupAt, backupPutOffAt }));
  await writePart({ accounts, snapshots: [] });
  await inChunks(
    snapshots.map(({ date }) => date),
    () => (accounts.length + 1) / PART_SIZE,
    async (dates) =>
      writePart({ accounts: [], snapshots: await fullSnapshots(dates.at(-1) ?? '', undefined, dates[0]) }),
    onProgress,
  );
  return copy;
}

export async function readCopy(
  { services }: Core,
  { folder, partCount }: KeptCopy,
  onProgress?: OnProgress,
): Promise<Restorable> {
  const read = (name: string): Promise<string> => services.repository.sideFiles.read(folder, name);
  const first = await readBackup(await read(partName(0)));
  const snapshots = [];
  for (let index = 1; index < partCount; index += 1) {
    onProgress?.(index / partCount);
    snapshots.push((await readBackup(await read(partName(index)))).snapshots);
  }
  const ofDevice = JSON.parse(await read(OF_DEVICE)) as Restorable['ofDevice'];
  return {
    ...first,
    snapshots: snapshots.flat(),
    ofDevice: ofDevice && { ...ofDevice, drafts: areDrafts(ofDevice.drafts) ? ofDevice.drafts : {} },
  };
}

/** Deletes a copy whose time is up, and any that a finished or broken-off change left behind. */
export const tidyCopies = ({ write, services }: Core): Promise<Outcome> =>
  write(async (state) => {
    const keptCopy = keptCopyOf(state);
    for (const folder of COPY_FOLDERS)
      if (folder !== keptCopy?.folder) await services.repository.sideFiles.remove(folder);
    return keptCopy === state.settings.keptCopy ? {} : { settings: { ...state.settings, keptCopy } };
  });

/** A new install has nothing to keep, and a damaged database is set aside whole. */
const hasDataToKeep = ({ status, settings }: AppState): boolean => status === 'ready' && settings.onboarded;

/** A write that first keeps a copy of everything. The change itself records the copy, so both count or neither. */
export async function writeKeepingCopy(
  core: Core,
  before: KeptCopy['before'],
  build: Parameters<Core['write']>[0],
  onProgress?: OnProgress,
): Promise<Outcome> {
  let copiedAt = 0;
  const outcome = await core.write(
    async (state) => {
      const change = await build(state);
      if (typeof change === 'string' || !(change.clear || change.snapshots?.length) || !hasDataToKeep(state))
        return change;
      copiedAt = state.snapshots.length / (state.snapshots.length + (change.snapshots?.length ?? 0) + 1);
      const keptCopy = await fromSoundData(core, () =>
        writeCopy(core, state, before, stage(onProgress, 0, copiedAt)),
      ).catch(() => null);
      return keptCopy
        ? { ...change, settings: { ...(change.settings ?? state.settings), keptCopy } }
        : 'noCopy';
    },
    (fraction) => stage(onProgress, copiedAt, 1)(fraction),
  );
  if (core.store.getState().status === 'ready') await tidyCopies(core);
  return outcome;
}

import { logError } from '@/utils/log';

import type { Core } from './core';

/** Checks every record. Where there is damage, the app stops and shows what can be saved. */
export async function lookForDamage(
  { store, services, update }: Core,
  isKnownDamaged = false,
): Promise<void> {
  const salvage = await services.repository.salvage(isKnownDamaged);
  if (!salvage) return;
  // The lock's setting was never loaded if the app did not open, and what is salvaged is as private.
  const needsUnlock = salvage.settings.lockEnabled && !store.getState().settings.lockEnabled;
  const settings = { ...store.getState().settings, lockEnabled: salvage.settings.lockEnabled };
  update({ status: 'damaged', salvage, ...(needsUnlock && { lock: 'locked', settings }) });
}

/** For a job that copies the data out. It does not start on a damaged database, and its failure may show one. */
export async function fromSoundData<Result>(core: Core, job: () => Promise<Result>): Promise<Result> {
  const isIntact = await core.services.repository.isIntact();
  try {
    if (!isIntact) throw new Error('The database is damaged');
    return await job();
  } catch (error) {
    logError('The data could not be copied', error);
    await lookForDamage(core, !isIntact);
    throw error;
  }
}

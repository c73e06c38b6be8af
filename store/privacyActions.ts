import type { LockAnswer } from '@/services/lock/types';

import { saveSettings, type Core, type Outcome } from './core';

/** Long enough for a look at the bank's app. */
const GRACE_MS = 60_000;

export interface PrivacyActions {
  hideAmounts(amountsHidden: boolean): Promise<Outcome>;
  /** Asks the phone who is there first, either way. */
  switchLock(on: boolean): Promise<Outcome | Exclude<LockAnswer, 'granted'>>;
  unlock(): Promise<void>;
  /** The app has gone to the background. */
  leave(): void;
}

export function privacyActions(core: Core): PrivacyActions & { comeBack(): void } {
  const { store, services, update } = core;
  let asking: Promise<LockAnswer> | undefined;
  /** Android's own passcode screen sends the app to the background too, and must not ask again on return. */
  let away: { since: number; wasAsking: boolean } | null = null;

  async function ask(): Promise<LockAnswer> {
    const request = (asking = services.lock?.ask());
    const answer = (await request) ?? 'noPasscode';
    if (asking === request) asking = undefined;
    if (answer === 'granted') {
      away = null;
      update({ lock: 'open' });
    }
    return answer;
  }

  async function unlock(): Promise<void> {
    update({ lockAnswer: null });
    const lockAnswer = await ask();
    if (lockAnswer === 'noPasscode') await saveSettings(core, () => ({ lockEnabled: false }));
    update(lockAnswer === 'noPasscode' ? { lockAnswer, lock: 'open' } : { lockAnswer });
  }

  return {
    unlock,

    hideAmounts: (amountsHidden) => saveSettings(core, () => ({ amountsHidden })),

    async switchLock(lockEnabled) {
      const answer = await ask();
      const mayProceed = answer === 'granted' || (answer === 'noPasscode' && !lockEnabled);
      return mayProceed ? saveSettings(core, () => ({ lockEnabled })) : answer;
    },

    leave() {
      const { settings, lock } = store.getState();
      if (!settings.lockEnabled) return;
      away ??= { since: services.clock().getTime(), wasAsking: asking !== undefined };
      if (lock === 'open') update({ lock: 'covered' });
    },

    comeBack() {
      if (!away) return;
      const { since, wasAsking } = away;
      away = null;
      // A clock that was set back proves nothing.
      const elapsed = services.clock().getTime() - since;
      const { settings, lock } = store.getState();
      if (!settings.lockEnabled || (lock !== 'locked' && elapsed >= 0 && elapsed < GRACE_MS))
        return update({ lock: 'open' });
      update({ lock: 'locked' });
      services.lock?.dismissSystemSheets();
      if (!wasAsking) void unlock();
    },
  };
}

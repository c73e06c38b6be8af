import { withLastChanged, withSchedule } from '@/domain/reminderRecord';
import type { ReminderSchedule, Settings } from '@/domain/settings';
import { createQueue } from '@/utils/queue';

import { saveSettings, type AppState, type Core, type Outcome, type ReminderStatus } from './core';
import { createReminderSync, switchedOn } from './reminderSync';
import { awaitedReminder, snoozeTime } from './selectors';

export type ReminderOutcome = Outcome | 'denied' | 'notScheduled';

export interface ReminderActions {
  /** Makes the system's schedule match the settings, the entitlement and the permission. Never rejects. */
  syncReminders(): Promise<ReminderStatus>;
  switchReminders(on: boolean): Promise<ReminderOutcome>;
  changeSchedule(patch: Partial<ReminderSchedule>): Promise<ReminderOutcome>;
  /** Asks again after a refusal. False if only the system's settings can lift it. */
  allowReminders(): Promise<boolean>;
  snoozeReminder(): Promise<ReminderOutcome>;
  skipReminder(): Promise<Outcome>;
  sendTestReminder(): Promise<ReminderOutcome>;
  closeReminderOffer(): Promise<Outcome>;
  dismissRemindersStopped(): Promise<Outcome>;
  /** Turns each tap into `reminderTapped`, once, until the returned function is called. */
  listenForTaps(): () => void;
  acknowledgeTap(): void;
}

type Patch = (state: AppState) => Partial<Settings>;

const skipped: Patch = (state) => ({
  reminderRecord: withLastChanged(state.reminders, awaitedReminder(state) ? { isSkipped: true } : {}),
});

/** Switching off also lets go of a snapshot that is due. */
const switchedOff: Patch = (state) => ({
  ...skipped(state),
  reminderEnabled: false,
  reminderEnabledAt: null,
});

export function reminderActions(core: Core): ReminderActions {
  const { store, services, update } = core;
  const syncReminders = createReminderSync(core);
  const changes = createQueue();

  async function askPermission(): Promise<boolean> {
    const isAllowed = await services.scheduler.requestPermission().catch(() => false);
    update({ notificationsDenied: !isAllowed });
    return isAllowed;
  }

  /** If the system refuses the new settings they are taken back, so the screen promises nothing false. */
  async function apply(patch: Patch, fallback?: Patch): Promise<ReminderOutcome> {
    let undo: Partial<Settings> = {};
    const outcome = await saveSettings(core, (state) => {
      const next = patch(state);
      undo = Object.fromEntries(Object.entries(state.settings).filter(([name]) => name in next));
      return next;
    });
    if (outcome !== 'saved' || (await syncReminders()) !== 'failed') return outcome;
    await saveSettings(core, fallback ?? (() => undo));
    await syncReminders();
    return 'notScheduled';
  }

  const withAccess = (change: () => Promise<ReminderOutcome>): Promise<ReminderOutcome> =>
    changes(async () => (store.getState().access.reminders ? change() : 'locked'));

  const withPermission = (change: () => Promise<ReminderOutcome>): Promise<ReminderOutcome> =>
    withAccess(async () => ((await askPermission()) ? change() : 'denied'));

  return {
    syncReminders,

    async switchReminders(on) {
      if (!on) return changes(() => apply(switchedOff, switchedOff));
      const outcome = await withPermission(() => apply(switchedOn, switchedOff));
      if (outcome === 'denied') await saveSettings(core, () => ({ reminderAwaitsPermission: true }));
      return outcome;
    },

    changeSchedule: (patch) =>
      withAccess(() => apply(({ settings, now }) => withSchedule(settings, now, patch))),

    allowReminders: async () => (await askPermission()) && (await syncReminders()) !== 'blocked',

    snoozeReminder: () =>
      withAccess(async () => {
        if ((await syncReminders()) === 'blocked') return 'denied';
        const snoozedUntil = snoozeTime(store.getState())?.toISOString();
        if (!snoozedUntil) return 'locked';
        return apply(({ reminders }) => ({ reminderRecord: withLastChanged(reminders, { snoozedUntil }) }));
      }),

    async skipReminder() {
      const outcome = await saveSettings(core, skipped);
      await syncReminders();
      return outcome;
    },

    sendTestReminder: () =>
      withPermission(() =>
        services.scheduler.sendTest().then(
          () => 'saved',
          () => 'notScheduled',
        ),
      ),

    closeReminderOffer: () => saveSettings(core, () => ({ reminderOffered: true })),

    dismissRemindersStopped: () => saveSettings(core, () => ({ lapseAnnounced: true })),

    listenForTaps() {
      const seen = new Set([store.getState().settings.lastReminderTap]);
      return services.scheduler.onOpen((tapId) => {
        if (seen.has(tapId)) return;
        seen.add(tapId);
        update({ reminderTapped: true });
        void saveSettings(core, () => ({ lastReminderTap: tapId }));
      });
    },

    acknowledgeTap: () => update({ reminderTapped: false }),
  };
}

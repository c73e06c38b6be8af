import { ruleId, tomorrowAt } from '@/domain/reminder';
import { ruleOf, snoozedUntil, type ReminderSchedule, type Settings } from '@/domain/settings';
import { createQueue } from '@/utils/queue';

import type { Core, Outcome, ReminderStatus } from './core';
import { remindersWanted } from './selectors';

export type ReminderOutcome = Outcome | 'denied' | 'notScheduled';

export interface ReminderActions {
  /** Makes the system's schedule match the settings, the entitlement and the permission. Never rejects. */
  syncReminders(): Promise<ReminderStatus>;
  switchReminders(on: boolean): Promise<ReminderOutcome>;
  changeSchedule(patch: Partial<ReminderSchedule>): Promise<ReminderOutcome>;
  /** Asks again after a block. False if only the system's settings can lift it. */
  allowReminders(): Promise<boolean>;
  snoozeReminder(): Promise<ReminderOutcome>;
  sendTestReminder(): Promise<ReminderOutcome>;
  closeReminderOffer(): Promise<Outcome>;
  /** Turns each tap into `reminderTapped`, once, until the returned function is called. */
  listenForTaps(): () => void;
  acknowledgeTap(): void;
}

export function reminderActions({ store, services, update, write }: Core): ReminderActions {
  const syncs = createQueue();
  const changes = createQueue();

  const saveSettings = (patch: Partial<Settings>): Promise<Outcome> =>
    write(({ settings }) => ({ settings: { ...settings, ...patch } }));

  const askPermission = (): Promise<boolean> => services.scheduler.requestPermission().catch(() => false);

  async function matchSystem(): Promise<ReminderStatus> {
    const { scheduler } = services;
    update();
    const state = store.getState();
    const wanted = remindersWanted(state);
    const active = wanted && (await scheduler.hasPermission());
    const rule = ruleOf(state.settings);
    // Armed on every run, because Android drops its alarms on a force-stop or a new time zone without saying so.
    if (active) await scheduler.schedule(rule);
    // A blocked rule is armed too where the system takes it, so reminders return with the permission even if
    // the app is not opened.
    else if (wanted) await scheduler.schedule(rule).catch(() => undefined);
    const id = wanted ? ruleId(rule) : null;
    for (const other of await scheduler.scheduledIds()) if (other !== id) await scheduler.cancel(other);
    await scheduler.snooze(active ? snoozedUntil(state.settings, state.now) : null);
    if (store.getState().settings.scheduledNotificationId !== id)
      await saveSettings({ scheduledNotificationId: id });
    if (!wanted) return 'off';
    return active ? 'active' : 'blocked';
  }

  const syncReminders = (): Promise<ReminderStatus> =>
    syncs(async () => {
      const reminderStatus = await matchSystem().catch((): ReminderStatus => 'failed');
      update({ reminderStatus });
      return reminderStatus;
    });

  /** If the system refuses the new settings, they give way to `fallback`, so the screen promises nothing false. */
  async function apply(patch: Partial<Settings>, fallback: Partial<Settings>): Promise<ReminderOutcome> {
    const outcome = await saveSettings(patch);
    if (outcome !== 'saved' || (await syncReminders()) !== 'failed') return outcome;
    await saveSettings(fallback);
    await syncReminders();
    return 'notScheduled';
  }

  const withAccess = (change: () => Promise<ReminderOutcome>): Promise<ReminderOutcome> =>
    changes(async () => (store.getState().access.reminders ? change() : 'locked'));

  return {
    syncReminders,

    switchReminders(on) {
      const off = { reminderEnabled: false, reminderSnoozedUntil: null };
      if (!on) return changes(() => apply(off, off));
      return withAccess(async () => {
        if (!(await askPermission())) return 'denied';
        return apply(
          { reminderEnabled: true, reminderEnabledAt: services.clock().toISOString(), reminderOffered: true },
          off,
        );
      });
    },

    changeSchedule: (patch) => withAccess(() => apply(patch, store.getState().settings)),

    allowReminders: async () => (await askPermission()) && (await syncReminders()) !== 'blocked',

    snoozeReminder: () =>
      withAccess(() => {
        const until = tomorrowAt(store.getState().settings.reminderTime, services.clock());
        return apply({ reminderSnoozedUntil: until.toISOString() }, { reminderSnoozedUntil: null });
      }),

    sendTestReminder: () =>
      withAccess(async () => {
        if (!(await askPermission())) return 'denied';
        return services.scheduler.sendTest().then(
          () => 'saved',
          () => 'notScheduled',
        );
      }),

    closeReminderOffer: () => saveSettings({ reminderOffered: true }),

    listenForTaps() {
      const seen = new Set([store.getState().settings.lastReminderTap]);
      return services.scheduler.onOpen((tapId) => {
        if (seen.has(tapId)) return;
        seen.add(tapId);
        update({ reminderTapped: true });
        void saveSettings({ lastReminderTap: tapId });
      });
    },

    acknowledgeTap: () => update({ reminderTapped: false }),
  };
}

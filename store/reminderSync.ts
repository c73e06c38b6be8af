import { paidUpTo } from '@/domain/entitlement';
import { ruleId } from '@/domain/reminder';
import { recordUpTo, withSavesNoted, withSchedule } from '@/domain/reminderRecord';
import type { Settings } from '@/domain/settings';
import { logError } from '@/utils/log';
import { createQueue } from '@/utils/queue';

import { saveSettings, type AppState, type Core, type ReminderStatus } from './core';
import { notificationPlan, remindersWanted } from './selectors';

export const switchedOn = ({ settings, now }: AppState): Partial<Settings> =>
  withSchedule(settings, now, {
    reminderEnabled: true,
    reminderOffered: true,
    reminderAwaitsPermission: false,
  });

/** Stores the reminders that have come, and keeps the schedule in force for just as long as Full Access lasts. */
function caughtUp({ settings, access, entitlement, timeline, now }: AppState): Partial<Settings> {
  const since = settings.reminderEnabledAt;
  if (!settings.reminderEnabled) return {};
  // A start that is later than now came from a wrong clock, and must hold no reminder back.
  if (access.reminders && (since === null || since > now.toISOString()))
    return { reminderEnabledAt: now.toISOString(), lapseAnnounced: false };
  if (since === null) return {};
  const reminderRecord = withSavesNoted(
    recordUpTo(settings, now, paidUpTo(entitlement, now)),
    timeline.past,
    now,
  );
  const hasNews = reminderRecord.some(
    ({ day, recordedAt, savedWhileDue }) =>
      !settings.reminderRecord.some(
        (old) => old.day === day && old.recordedAt === recordedAt && old.savedWhileDue === savedWhileDue,
      ),
  );
  return { ...(hasNews && { reminderRecord }), ...(!access.reminders && { reminderEnabledAt: null }) };
}

/** Gives the function that makes the system match the app. Its runs take turns. */
export function createReminderSync(core: Core): () => Promise<ReminderStatus> {
  const { store, services, update } = core;
  const { scheduler } = services;
  const queue = createQueue();

  async function matchSystem(): Promise<ReminderStatus> {
    const { settings: before, access, notificationsDenied } = store.getState();
    const mayBeWanted = access.reminders && (before.reminderEnabled || before.reminderAwaitsPermission);
    const isAllowed = (mayBeWanted || notificationsDenied) && (await scheduler.hasPermission());
    if (isAllowed) update({ notificationsDenied: false });
    await saveSettings(core, (state) =>
      isAllowed && state.access.reminders && state.settings.reminderAwaitsPermission
        ? switchedOn(state)
        : caughtUp(state),
    );
    const wanted = remindersWanted(store.getState());
    const { rule, silentDay, extras } = notificationPlan(store.getState());
    const id = wanted ? ruleId(rule) : null;
    // What is no longer wanted goes first, because iOS keeps only 64 notifications.
    for (const other of await scheduler.scheduledIds()) if (other !== id) await scheduler.cancel(other);
    const arm = async (): Promise<unknown> => {
      await scheduler.setExtras(wanted ? extras : []);
      return wanted && scheduler.schedule(rule, silentDay, store.getState().zone);
    };
    // Armed on every run, because Android drops its alarms on a force-stop or a new time zone without saying so.
    // A blocked rule is armed too where the system takes it, so reminders return with the permission even if
    // the app is not opened.
    await arm().catch((error: unknown) => isAllowed && Promise.reject(error));
    await saveSettings(core, ({ settings }) =>
      settings.scheduledNotificationId === id ? {} : { scheduledNotificationId: id },
    );
    if (!wanted) return 'off';
    return isAllowed ? 'active' : 'blocked';
  }

  return () =>
    queue(async () => {
      const reminderStatus = await matchSystem().catch((error: unknown): ReminderStatus => {
        logError('Reminders could not be scheduled', error);
        return 'failed';
      });
      update({ reminderStatus });
      return reminderStatus;
    });
}

import { closeSchedule, snoozeEnd } from '@/domain/due';
import { nextTimes, ruleId } from '@/domain/reminder';
import { ruleOf, type Settings } from '@/domain/settings';
import { logError } from '@/utils/log';
import { createQueue } from '@/utils/queue';

import { saveSettings, type AppState, type Core, type ReminderStatus } from './core';
import { awaitedDay, remindersWanted } from './selectors';

/** No schedule is in force during a lapse, so nothing falls due in it. */
function followAccess({ settings, access, now }: AppState): Partial<Settings> {
  const isInForce = settings.reminderEnabledAt !== null;
  if (!settings.reminderEnabled || access.reminders === isInForce) return {};
  return access.reminders
    ? closeSchedule(settings, now, { lapseAnnounced: false })
    : closeSchedule(settings, now, null);
}

/** The one extra notification, unless the rule itself fires at that moment. */
function snoozeToArm(state: AppState): Date | null {
  const { settings, now } = state;
  const due = awaitedDay(state);
  const end = due === null ? null : snoozeEnd(settings, due, now);
  return end && end < (nextTimes(ruleOf(settings), now, 1)[0] ?? end) ? end : null;
}

/** Gives the function that makes the system match the app. Its runs take turns. */
export function createReminderSync(core: Core): () => Promise<ReminderStatus> {
  const { store, services, update } = core;
  const { scheduler } = services;
  const queue = createQueue();

  async function matchSystem(): Promise<ReminderStatus> {
    await saveSettings(core, followAccess);
    const state = store.getState();
    const wanted = remindersWanted(state);
    const isAllowed = (wanted || state.notificationsDenied) && (await scheduler.hasPermission());
    if (isAllowed) update({ notificationsDenied: false });
    const rule = ruleOf(state.settings);
    // Armed on every run, because Android drops its alarms on a force-stop or a new time zone without saying so.
    // A blocked rule is armed too where the system takes it, so reminders return with the permission even if
    // the app is not opened.
    if (wanted) await scheduler.schedule(rule).catch((error: unknown) => isAllowed && Promise.reject(error));
    const id = wanted ? ruleId(rule) : null;
    for (const other of await scheduler.scheduledIds()) if (other !== id) await scheduler.cancel(other);
    await scheduler.snooze(isAllowed ? snoozeToArm(state) : null);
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

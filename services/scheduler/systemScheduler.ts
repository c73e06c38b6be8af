import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { clockOf, datesInYear, ruleId, type ReminderRule } from '@/domain/reminder';

import type { ReminderText, Scheduler } from './types';

const channelId = 'reminders';
const SNOOZE = 'snooze';

/** A rule's triggers are `rule/<id>/0`, `rule/<id>/1` and so on. */
const triggerId = (id: string, index: number): string => `rule/${id}/${index}`;
const ruleIdIn = (identifier: string): string | undefined => /^rule\/(.+)\/\d+$/.exec(identifier)?.[1];

/** Only triggers that both systems repeat unaided. To them Sunday is weekday 1 and January is month 0. */
function triggersOf(rule: ReminderRule): Notifications.SchedulableNotificationTriggerInput[] {
  const { WEEKLY, MONTHLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const at = { channelId, ...clockOf(rule.time) };
  if (rule.frequency === 'weekly') return [{ ...at, type: WEEKLY, weekday: (rule.weekday % 7) + 1 }];
  if (rule.frequency === 'monthly' && rule.day !== 'last') return [{ ...at, type: MONTHLY, day: rule.day }];
  return datesInYear(rule).map(({ month, day }) => ({ ...at, type: YEARLY, month: month - 1, day }));
}

const scheduledIdentifiers = async (): Promise<string[]> =>
  (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);

export function createSystemScheduler({ title, channelName }: ReminderText): Scheduler {
  const isAndroid = Platform.OS === 'android';

  async function post(identifier: string, trigger: Notifications.NotificationTriggerInput): Promise<void> {
    await Notifications.scheduleNotificationAsync({ identifier, content: { title, sound: true }, trigger });
  }

  /** Android asks for permission only once a channel exists, and lets the user silence the channel alone. */
  async function isAllowed(
    check: () => Promise<Notifications.NotificationPermissionsStatus>,
  ): Promise<boolean> {
    const { DEFAULT, NONE } = Notifications.AndroidImportance;
    const channel = isAndroid
      ? await Notifications.setNotificationChannelAsync(channelId, { name: channelName, importance: DEFAULT })
      : null;
    // On Android `granted` stays true while the app's notifications are switched off; `status` does not.
    return (await check()).status === 'granted' && channel?.importance !== NONE;
  }

  return {
    limit: isAndroid ? 'hibernation' : 'none',

    hasPermission: () => isAllowed(Notifications.getPermissionsAsync),

    requestPermission: () =>
      isAllowed(() => Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

    onPermissionChange: () => () => undefined,

    async schedule(rule) {
      const id = ruleId(rule);
      for (const [index, trigger] of triggersOf(rule).entries()) await post(triggerId(id, index), trigger);
      return id;
    },

    async cancel(id) {
      for (const identifier of await scheduledIdentifiers()) {
        if (ruleIdIn(identifier) === id) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    },

    scheduledIds: async () => [
      ...new Set((await scheduledIdentifiers()).flatMap((each) => ruleIdIn(each) ?? [])),
    ],

    snooze: (date) =>
      date
        ? post(SNOOZE, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId })
        : Notifications.cancelScheduledNotificationAsync(SNOOZE),

    // A trigger with a channel and no type fires at once.
    sendTest: () => post('test', { channelId }),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    onOpen(handler) {
      // Without this, a reminder that comes while the app is open is dropped.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      const report = (response: Notifications.NotificationResponse | null): void => {
        if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        Notifications.clearLastNotificationResponse();
        // A repeating reminder keeps its identifier, so only the date tells this week's tap from last week's.
        handler(`${response.notification.request.identifier}@${response.notification.date}`);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

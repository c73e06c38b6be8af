import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Day } from '@/domain/day';
import { clockOf, datesInYear, momentOn, nextTimes, ruleId, type ReminderRule } from '@/domain/reminder';
import { LAUNCH_ZONE } from '@/domain/zone';
import { withSystemPrompt } from '@/modules/device-privacy';

import type { ReminderText, Scheduler } from './types';

type Trigger = Notifications.SchedulableNotificationTriggerInput;

const channelId = 'reminders';
const WEEKS_IN_A_YEAR = 53;

/** A group's triggers are `<group>/0`, `<group>/1` and so on. */
const ruleGroup = (id: string): string => `rule/${id}`;
const ruleIdIn = (identifier: string): string | undefined => /^rule\/(.+)\/\d+$/.exec(identifier)?.[1];

const once = (date: Date): Trigger => ({
  type: Notifications.SchedulableTriggerInputTypes.DATE,
  date,
  channelId,
});

/**
 * The triggers that both systems repeat unaided. To them Sunday is weekday 1 and January is month 0. None of them
 * can pass over a day, so the one that would fire on `silentDay` gives way to single dates for a year.
 */
function triggersOf(rule: ReminderRule, silentDay?: Day | null, zone = LAUNCH_ZONE): Trigger[] {
  const { WEEKLY, MONTHLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const at = { channelId, ...clockOf(rule.time) };
  const after = (count: number): Date[] =>
    silentDay ? nextTimes(rule, momentOn(silentDay, rule.time, zone), count) : [];
  if (rule.frequency === 'weekly')
    return silentDay
      ? after(WEEKS_IN_A_YEAR).map(once)
      : [{ ...at, type: WEEKLY, weekday: (rule.weekday % 7) + 1 }];
  if (rule.frequency === 'monthly' && rule.day !== 'last' && !silentDay)
    return [{ ...at, type: MONTHLY, day: rule.day }];
  const dates = datesInYear(rule);
  const aYearOn = after(dates.length).at(-1);
  return dates.map(({ month, day }) =>
    aYearOn && month === Number(silentDay?.slice(5, 7))
      ? once(aYearOn)
      : { ...at, type: YEARLY, month: month - 1, day },
  );
}

const scheduledIdentifiers = async (): Promise<string[]> =>
  (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);

async function cancelWhere(isUnwanted: (identifier: string) => boolean): Promise<void> {
  for (const identifier of (await scheduledIdentifiers()).filter(isUnwanted))
    await Notifications.cancelScheduledNotificationAsync(identifier);
}

export function createSystemScheduler({ title, channelName }: ReminderText): Scheduler {
  const isAndroid = Platform.OS === 'android';

  async function post(identifier: string, trigger: Notifications.NotificationTriggerInput): Promise<void> {
    await Notifications.scheduleNotificationAsync({ identifier, content: { title, sound: true }, trigger });
  }

  /** Posts over a group's triggers, and only then cancels what is left of it, so that a crash leaves no gap. */
  async function replace(
    group: string,
    triggers: readonly Trigger[],
    isInGroup: (identifier: string) => boolean,
  ): Promise<void> {
    const wanted = new Map(triggers.map((trigger, index) => [`${group}/${index}`, trigger]));
    for (const [identifier, trigger] of wanted) await post(identifier, trigger);
    await cancelWhere((identifier) => isInGroup(identifier) && !wanted.has(identifier));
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
      isAllowed(() =>
        withSystemPrompt(() =>
          Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
        ),
      ),

    onPermissionChange: () => () => undefined,

    async schedule(rule, silentDay, zone) {
      const id = ruleId(rule);
      await replace(
        ruleGroup(id),
        triggersOf(rule, silentDay, zone),
        (identifier) => ruleIdIn(identifier) === id,
      );
      return id;
    },

    cancel: (id) => cancelWhere((identifier) => ruleIdIn(identifier) === id),

    scheduledIds: async () => [
      ...new Set((await scheduledIdentifiers()).flatMap((each) => ruleIdIn(each) ?? [])),
    ],

    setExtras: (times) => replace('once', times.map(once), (identifier) => !ruleIdIn(identifier)),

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

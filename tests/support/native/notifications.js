/** expo-notifications' native modules. The library's own JavaScript runs on top of them. */
const listeners = new Map();
const emitter = {
  __expo_module_name__: 'Notifications',
  addListener(event, listener) {
    listeners.set(listener, event);
    return { remove: () => listeners.delete(listener) };
  },
  emit: (event, payload) => listeners.forEach((wanted, listener) => wanted === event && listener(payload)),
};

const fresh = () => ({
  status: 'undetermined',
  /** What the user answers when the system asks. */
  answer: 'granted',
  asked: 0,
  channel: null,
  channelSilenced: false,
  /** By identifier: the content, the trigger, and the zone that its alarm was set in. */
  scheduled: new Map(),
  delivered: [],
  lastResponse: null,
  refuses: () => false,
  presented: null,
});

export const notifications = {
  ...fresh(),
  reset: () => Object.assign(notifications, fresh()),
  triggers: () => [...notifications.scheduled.values()].map(({ trigger }) => trigger),
  /** When a system fires the triggers that it holds, after `from` and up to `to`. To it Sunday is 1 and January is 0. */
  firings(from, to) {
    const times = notifications.triggers().flatMap(({ timestamp }) => timestamp ?? []);
    for (let offset = 0; offset <= (to - from) / 86_400_000 + 1; offset += 1) {
      const noon = new Date(from.getFullYear(), from.getMonth(), from.getDate() + offset, 12);
      for (const { type, weekday, day, month, hour, minute } of notifications.triggers()) {
        const fires =
          (type === 'weekly' && noon.getDay() + 1 === weekday) ||
          (type === 'monthly' && noon.getDate() === day) ||
          (type === 'yearly' && noon.getDate() === day && noon.getMonth() === month);
        if (fires) times.push(new Date(noon).setHours(hour, minute));
      }
    }
    return times
      .filter((time) => time > from && time <= to)
      .sort()
      .map((time) => new Date(time));
  },
  /** Both systems store a tap and emit it. */
  tap(date, identifier = [...notifications.scheduled.keys()][0]) {
    notifications.lastResponse = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date, request: { identifier, content: {} } },
    };
    emitter.emit('onDidReceiveNotificationResponse', notifications.lastResponse);
  },
  arriveInForeground: () =>
    emitter.emit('onHandleNotification', { id: '1', notification: { request: { content: {} } } }),
};

// On Android `granted` can be true while the status is denied.
const permission = () => ({ status: notifications.status, granted: true });

export const nativeModules = {
  NotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (notifications.refuses(trigger)) throw new Error('Failed to schedule the notification');
      if (
        process.env.EXPO_OS === 'ios' &&
        notifications.scheduled.size >= 64 &&
        !notifications.scheduled.has(identifier)
      )
        throw new Error('iOS would drop this notification without a word');
      const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
      if (trigger === null || trigger.type === 'channel') notifications.delivered.push(content);
      else notifications.scheduled.set(identifier, { identifier, content, trigger, zone });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...notifications.scheduled.values()],
    cancelScheduledNotificationAsync: async (identifier) => void notifications.scheduled.delete(identifier),
  },
  NotificationPermissionsModule: {
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      const mayAsk = process.env.EXPO_OS === 'ios' || notifications.channel !== null;
      if (notifications.status === 'undetermined' && mayAsk) {
        notifications.asked += 1;
        notifications.status = notifications.answer;
      }
      return permission();
    },
  },
  NotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      notifications.channel = { id, ...channel, ...(notifications.channelSilenced && { importance: 2 }) };
      return notifications.channel;
    },
  },
  NotificationPresenterModule: {
    dismissAllNotificationsAsync: async () => void (notifications.delivered = []),
  },
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => notifications.lastResponse,
    clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  },
  NotificationsHandlerModule: {
    ...emitter,
    handleNotificationAsync: async (_id, behaviour) => void (notifications.presented = behaviour),
  },
  NotificationChannelGroupManager: {},
  PushTokenManager: emitter,
  ServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};

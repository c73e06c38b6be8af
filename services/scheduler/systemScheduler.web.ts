import { nextTimes, ruleId } from '@/domain/reminder';

import type { ReminderText, Scheduler } from './types';

const SNOOZE = 'snooze';

/** Timers overflow after 25 days and stand still while a laptop sleeps, so long waits go in steps. */
const LONGEST_WAIT_MS = 60_000;

/** A page has no system to repeat for it: reminders fire only while it is open. */
export function createSystemScheduler({ title }: ReminderText): Scheduler {
  const supported = 'Notification' in window;
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const handlers = new Set<(tapId: string) => void>();
  let shown: Notification | undefined;

  function show(): void {
    if (!supported) return;
    shown?.close();
    const notification = new Notification(title);
    const tapId = String(Date.now());
    notification.onclick = () => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler(tapId));
    };
    shown = notification;
  }

  /** Keeps one timer under `key` for `due`, then for whatever `following` gives. */
  function arm(key: string, due: Date | null | undefined, following?: () => Date | undefined): void {
    clearTimeout(timers.get(key));
    timers.delete(key);
    if (!due) return;
    const wake = (): void => {
      const isDue = Date.now() >= due.getTime();
      arm(key, isDue ? following?.() : due, following);
      if (isDue) show();
    };
    timers.set(key, setTimeout(wake, Math.min(due.getTime() - Date.now(), LONGEST_WAIT_MS)));
  }

  return {
    limit: 'pageOpen',
    hasPermission: async () => supported && Notification.permission === 'granted',
    requestPermission: async () => supported && (await Notification.requestPermission()) === 'granted',

    onPermissionChange(handler) {
      const status = navigator.permissions.query({ name: 'notifications' });
      const listen = (onchange: (() => void) | null): void =>
        void status.then((permission) => Object.assign(permission, { onchange })).catch(() => undefined);
      listen(handler);
      return () => listen(null);
    },

    async schedule(rule) {
      const id = ruleId(rule);
      const following = (): Date | undefined => nextTimes(rule, new Date(), 1)[0];
      // Arming again could skip a reminder that fell due while the laptop slept.
      if (!timers.has(id)) arm(id, following(), following);
      return id;
    },

    cancel: async (id) => arm(id, null),
    scheduledIds: async () => [...timers.keys()].filter((key) => key !== SNOOZE),
    snooze: async (until) => arm(SNOOZE, until),
    sendTest: async () => show(),
    dismissDelivered: async () => shown?.close(),

    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

import { dayOf } from '@/domain/day';
import { nextTimes, ruleId } from '@/domain/reminder';
import { inZone, LAUNCH_ZONE } from '@/domain/zone';

import type { ReminderText, Scheduler } from './types';

const EXTRAS = 'extras';

/** Timers overflow after 25 days and stand still while a laptop sleeps, so long waits go in steps. */
const LONGEST_WAIT_MS = 60_000;

/** A page has no system to repeat for it: reminders fire only while it is open. */
export function createSystemScheduler({ title }: ReminderText): Scheduler {
  const supported = 'Notification' in window;
  const timers = new Map<string, { due: number; timer: ReturnType<typeof setTimeout> }>();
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

  /** Keeps one timer under `key`, for whatever `next` gives. What fell due while the laptop slept is shown first. */
  function arm(key: string, next: () => Date | undefined): void {
    const armed = timers.get(key);
    clearTimeout(armed?.timer);
    timers.delete(key);
    if (armed && armed.due <= Date.now()) show();
    const due = next()?.getTime();
    if (due)
      timers.set(key, {
        due,
        timer: setTimeout(() => arm(key, next), Math.min(due - Date.now(), LONGEST_WAIT_MS)),
      });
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

    async schedule(rule, silentDay, zone = LAUNCH_ZONE) {
      const id = ruleId(rule);
      arm(id, () => nextTimes(rule, inZone(Date.now(), zone), 2).find((time) => dayOf(time) !== silentDay));
      return id;
    },

    cancel: async (id) => arm(id, () => undefined),
    scheduledIds: async () => [...timers.keys()].filter((key) => key !== EXTRAS),
    setExtras: async (times) => arm(EXTRAS, () => times.find((time) => time.getTime() > Date.now())),
    sendTest: async () => show(),
    dismissDelivered: async () => shown?.close(),

    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

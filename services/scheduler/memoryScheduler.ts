import { ruleId, type ReminderRule } from '@/domain/reminder';

import type { Scheduler } from './types';

export interface MemoryScheduler extends Scheduler {
  permitted: boolean;
  readonly rules: Map<string, ReminderRule>;
  snoozedUntil: Date | null;
  /** How many reminders are on the screen. */
  delivered: number;
  tap(tapId: string): void;
}

/** The stand-in for tests, which read its rules and fire its taps. */
export function createMemoryScheduler(): MemoryScheduler {
  const handlers = new Set<(tapId: string) => void>();
  const scheduler: MemoryScheduler = {
    limit: 'none',
    permitted: true,
    rules: new Map(),
    snoozedUntil: null,
    delivered: 0,
    tap: (tapId) => handlers.forEach((handler) => handler(tapId)),

    hasPermission: async () => scheduler.permitted,
    requestPermission: async () => scheduler.permitted,
    onPermissionChange: () => () => undefined,
    async schedule(rule) {
      scheduler.rules.set(ruleId(rule), rule);
      return ruleId(rule);
    },
    cancel: async (id) => void scheduler.rules.delete(id),
    scheduledIds: async () => [...scheduler.rules.keys()],
    snooze: async (until) => void (scheduler.snoozedUntil = until),
    sendTest: async () => void (scheduler.delivered += 1),
    dismissDelivered: async () => void (scheduler.delivered = 0),
    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return scheduler;
}

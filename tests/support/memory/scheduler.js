import { ruleId } from '@/domain/reminder';

/** Tests read its rules and fire its taps. */
export function createMemoryScheduler() {
  const handlers = new Set();
  const scheduler = {
    limit: 'none',
    permitted: true,
    rules: new Map(),
    extras: [],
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
    setExtras: async (times) => void (scheduler.extras = times),
    sendTest: async () => void (scheduler.delivered += 1),
    dismissDelivered: async () => void (scheduler.delivered = 0),
    onOpen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
  return scheduler;
}

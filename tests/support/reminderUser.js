/** Someone with a phone whose clock, zone and plan the test sets, on the real scheduler. */
import { OWNS_NOTHING } from '@/domain/entitlement';
import { stateOf } from '@/domain/reminderRecord';
import { createSystemScheduler } from '@/services/scheduler/systemScheduler';
import { dueDay } from '@/store/selectors';

import { HOUSEHOLD } from './data';
import { install, launch } from './headless';
import { notifications } from './native/notifications';

export async function createReminderUser(stored) {
  notifications.status = 'granted';
  await install({ full: false, accounts: HOUSEHOLD, ...stored });
  let stop;
  const user = {
    now: null,
    /** The store says that it renews, until it has ended. */
    planEnds: new Date('2099-01-01'),
    /** Opens the app at this time, does something there, and lets the app follow its own changes. */
    async visit(time, act = () => undefined, restarts = true) {
      user.now = new Date(time);
      if (restarts || !user.app) {
        stop?.();
        user.app = await launch(services);
        stop = user.app.actions.listen();
      }
      await user.app.actions.resume();
      await new Promise(setImmediate);
      await act(user.app);
      await new Promise(setImmediate);
    },
    card: () => dueDay(user.app.state()),
    row() {
      const { reminders, timeline, now } = user.app.state();
      return reminders.map(
        (each, index) => `${each.day} ${stateOf(each, reminders[index + 1], timeline.past, now)}`,
      );
    },
  };
  const services = {
    clock: () => user.now,
    scheduler: createSystemScheduler({ title: '', channelName: '' }),
    billing: {
      getEntitlement: async () =>
        user.now < user.planEnds
          ? { ...OWNS_NOTHING, fullAccess: true, willRenew: true, expiresAt: user.planEnds.toISOString() }
          : OWNS_NOTHING,
      onChange: () => () => undefined,
    },
  };
  return user;
}

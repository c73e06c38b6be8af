import { format } from 'date-fns/format';
import { Platform } from 'react-native';

import { nextTimes } from '@/domain/reminder';
import { createSystemScheduler } from '@/services/scheduler/systemScheduler';

import cases from '../fixtures/reminders.json';
import { createMemoryScheduler } from '../support/memory/scheduler';
import { notifications } from '../support/native/notifications';

const TEXT = { title: 'Time to record your net worth', channelName: 'Snapshot reminders' };
const WEEKLY = { frequency: 'weekly', weekday: 7, time: '18:00' };
const QUARTERLY = { frequency: 'quarterly', firstMonth: 2, day: 15, time: '09:00' };
const isAndroid = Platform.OS === 'android';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const local = (date) => format(date, "yyyy-MM-dd'T'HH:mm");

async function triggersFor(rule, silentDay) {
  notifications.scheduled.clear();
  await createSystemScheduler(TEXT).schedule(rule, silentDay);
  return notifications.triggers();
}

async function twoYearsOf(rule, now, silentDay) {
  await triggersFor(rule, silentDay);
  return notifications.firings(now, new Date(now.getTime() + 731 * 86_400_000));
}

describe('the dates', () => {
  test.each(cases)('$rule.frequency in $zone from $localNow', async ({ rule, zone, localNow, next }) => {
    globalThis.setTimeZone(zone);
    const now = new Date(localNow);
    expect(nextTimes(rule, now, 3).map(local)).toEqual(next);
    expect((await twoYearsOf(rule, now)).slice(0, 3).map(local)).toEqual(next);
  });

  // Berlin skips 02:30 in spring and has it twice in autumn. Santiago does the same around midnight.
  test.each([
    ['Asia/Kolkata', '23:59', [-330, -330]],
    ['Europe/Berlin', '02:30', [-60, -120]],
    ['America/Santiago', '00:00', [180, 240]],
  ])(
    'every rule fires as promised for two years, and for over one with a day left out, in %s at %s',
    async (zone, time, offsets) => {
      globalThis.setTimeZone(zone);
      expect([0, 6].map((month) => new Date(2027, month).getTimezoneOffset())).toEqual(offsets);
      const now = new Date('2027-01-06T10:00');
      const rules = [
        ...upTo(7).map((weekday) => ({ frequency: 'weekly', weekday, time })),
        ...[...upTo(28), 'last'].flatMap((day) => [
          { frequency: 'monthly', day, time },
          ...upTo(3).map((firstMonth) => ({ frequency: 'quarterly', firstMonth, day, time })),
        ]),
      ];
      for (const rule of rules) {
        const count = { weekly: 104, monthly: 24, quarterly: 8 }[rule.frequency];
        const fired = (await twoYearsOf(rule, now)).slice(0, count);
        expect({ rule, times: fired }).toEqual({ rule, times: nextTimes(rule, now, count) });
        const withOneSilent = await twoYearsOf(rule, now, local(fired[0]).slice(0, 10));
        expect(withOneSilent.slice(0, count / 2 + 1)).toEqual(fired.slice(1, count / 2 + 2));
      }
    },
  );
});

const SCHEDULERS = {
  system: () => ({
    scheduler: createSystemScheduler(TEXT),
    deny: () => (notifications.status = 'denied'),
    tap: (date) => notifications.tap(date, 'rule'),
    delivered: () => notifications.delivered.length,
    snoozes: () => notifications.triggers().flatMap(({ timestamp }) => timestamp ?? []),
  }),
  memory() {
    const scheduler = createMemoryScheduler();
    return {
      scheduler,
      deny: () => (scheduler.permitted = false),
      tap: (date) => scheduler.tap(String(date)),
      delivered: () => scheduler.delivered,
      snoozes: () => scheduler.extras.map(Number),
    };
  },
};

describe.each(Object.entries(SCHEDULERS))('the %s scheduler', (_, create) => {
  test('reports the permission, and its loss', async () => {
    const { scheduler, deny } = create();
    expect([await scheduler.requestPermission(), await scheduler.hasPermission()]).toEqual([true, true]);
    deny();
    expect([await scheduler.requestPermission(), await scheduler.hasPermission()]).toEqual([false, false]);
  });

  test('holds a rule once under one id, and cancels only that rule', async () => {
    const { scheduler } = create();
    const quarterly = await scheduler.schedule(QUARTERLY);
    expect(await scheduler.schedule(QUARTERLY)).toBe(quarterly);
    const weekly = await scheduler.schedule(WEEKLY);
    expect(await scheduler.scheduledIds()).toEqual([quarterly, weekly]);
    await scheduler.cancel(quarterly);
    await scheduler.cancel('unknown');
    expect(await scheduler.scheduledIds()).toEqual([weekly]);
  });

  test('keeps the latest extras, which are not a rule', async () => {
    const { scheduler, snoozes } = create();
    const later = new Date('2099-01-02T09:00Z');
    await scheduler.setExtras([new Date('2099-01-01T09:00Z'), later]);
    await scheduler.setExtras([later]);
    expect(snoozes()).toEqual([later.getTime()]);
    expect(await scheduler.scheduledIds()).toEqual([]);
    await scheduler.setExtras([]);
    expect(snoozes()).toEqual([]);
  });

  test('delivers a test at once, and dismisses it', async () => {
    const { scheduler, delivered } = create();
    await scheduler.sendTest();
    expect(delivered()).toBe(1);
    await scheduler.dismissDelivered();
    expect(delivered()).toBe(0);
  });

  test('gives the same tap the same id and the next tap another, until stopped', () => {
    const { scheduler, tap } = create();
    const ids = [];
    const stop = scheduler.onOpen((id) => ids.push(id));
    [1, 1, 2].forEach(tap);
    stop();
    tap(3);
    expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
  });
});

describe('on the system', () => {
  test('a reminder holds its title and nothing else to read', async () => {
    await triggersFor(QUARTERLY);
    expect([...notifications.scheduled.values()].map(({ content }) => content)).toEqual(
      Array(4).fill({ title: TEXT.title, sound: true }),
    );
  });

  test('only Android has a channel: reminders use it, and silencing it blocks them', async () => {
    const scheduler = createSystemScheduler(TEXT);
    await scheduler.requestPermission();
    const [trigger] = await triggersFor(WEEKLY);
    expect(notifications.channel?.id).toBe(isAndroid ? trigger.channelId : undefined);
    notifications.channelSilenced = true;
    expect(await scheduler.hasPermission()).toBe(!isAndroid);
  });

  test('a tap from before anyone listened is reported once', () => {
    notifications.tap(1, 'rule');
    const [first, second] = [jest.fn(), jest.fn()];
    createSystemScheduler(TEXT).onOpen(first)();
    createSystemScheduler(TEXT).onOpen(second)();
    expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);
  });

  test('a reminder is shown while the app is open', async () => {
    createSystemScheduler(TEXT).onOpen(jest.fn())();
    notifications.arriveInForeground();
    await new Promise((resolve) => setTimeout(resolve));
    expect(notifications.presented).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

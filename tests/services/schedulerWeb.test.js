import { createSystemScheduler } from '@/services/scheduler/systemScheduler.web';

import { NOW } from '../support/data';

const TEXT = { title: 'Time to record your net worth', channelName: '' };
const WEDNESDAY = { frequency: 'weekly', weekday: 3, time: '10:05' };
const MINUTE_MS = 60_000;

let shown;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  shown = [];
  window.focus = jest.fn();
  window.Notification = class {
    static permission = 'granted';
    close = jest.fn();
    constructor(title) {
      shown.push(Object.assign(this, { title }));
    }
  };
});

test('fires on time and again a week later, until cancelled', async () => {
  const scheduler = createSystemScheduler(TEXT);
  const id = await scheduler.schedule(WEDNESDAY);
  jest.advanceTimersByTime(5 * MINUTE_MS - 1);
  expect(shown).toEqual([]);
  jest.advanceTimersByTime(1 + 7 * 24 * 60 * MINUTE_MS);
  expect(shown.map(({ title }) => title)).toEqual([TEXT.title, TEXT.title]);
  await scheduler.cancel(id);
  expect([await scheduler.scheduledIds(), jest.getTimerCount()]).toEqual([[], 0]);
});

test('shows one reminder for all that fell due while the computer slept, and reports its click', async () => {
  const scheduler = createSystemScheduler(TEXT);
  const onTap = jest.fn();
  scheduler.onOpen(onTap);
  await scheduler.schedule(WEDNESDAY);
  jest.setSystemTime(new Date('2027-02-01T10:00Z'));
  await scheduler.schedule(WEDNESDAY);
  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(shown).toHaveLength(1);
  shown[0].onclick();
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('passes over a silent day, and fires each extra once', async () => {
  const scheduler = createSystemScheduler(TEXT);
  await scheduler.schedule(WEDNESDAY);
  await scheduler.schedule(WEDNESDAY, '2027-01-06');
  await scheduler.setExtras([new Date('2027-01-07T10:00Z'), new Date('2027-01-08T10:00Z')]);
  const counts = [1, 24, 48, 120].map(
    (hours) => (jest.advanceTimersByTime(hours * 60 * MINUTE_MS), shown.length),
  );
  expect(counts).toEqual([0, 1, 2, 3]);
});

test('has no permission, and stays quiet, in a browser without notifications', async () => {
  delete window.Notification;
  const scheduler = createSystemScheduler(TEXT);
  expect([await scheduler.requestPermission(), await scheduler.hasPermission()]).toEqual([false, false]);
  await scheduler.schedule(WEDNESDAY);
  expect(() => jest.advanceTimersByTime(10 * MINUTE_MS)).not.toThrow();
});

// Three years of a user's life, against a reference that walks the calendar a day at a time.
import * as fc from 'fast-check';

import { OWNS_NOTHING } from '@/domain/entitlement';
import { createSystemScheduler } from '@/services/scheduler/systemScheduler';
import { dueDay } from '@/store/selectors';

import { HOUSEHOLD } from '../support/data';
import { install, launch } from '../support/headless';
import { notifications } from '../support/native/notifications';

const HOUR_MS = 3_600_000;
const EARLY = { weekly: 1, monthly: 7, quarterly: 21 };
const LAST_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const on = (date, days, time = '12:00') =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate() + days, ...time.split(':').map(Number));
const dayOf = (date, days = 0) => {
  const noon = on(date, days);
  return new Date(Date.UTC(noon.getFullYear(), noon.getMonth(), noon.getDate())).toJSON().slice(0, 10);
};

function fallsOn({ reminderFrequency, reminderWeekday, reminderDay, reminderFirstMonth }, date) {
  if (reminderFrequency === 'weekly') return date.getDay() === reminderWeekday % 7;
  if (reminderFrequency === 'quarterly' && date.getMonth() % 3 !== reminderFirstMonth - 1) return false;
  return date.getDate() === (reminderDay === 'last' ? LAST_DAYS[date.getMonth()] : reminderDay);
}

function passTime(model, to) {
  const { schedule, now: from } = model;
  for (let days = 0; model.isOn && model.hasAccess && on(from, days, '00:00') <= to; days += 1) {
    const time = on(from, days, schedule.reminderTime);
    if (time <= from || time > to || !fallsOn(schedule, time) || model.last?.day === dayOf(time)) continue;
    model.last = {
      day: dayOf(time),
      earliest: dayOf(time, -EARLY[schedule.reminderFrequency]),
      before: model.last?.day ?? '',
    };
  }
  model.now = to;
}

function expectedOf({ last, isOn, hasAccess, isAllowed, dates, snoozedTo, schedule, now }) {
  const isAwaited =
    isOn &&
    hasAccess &&
    last &&
    !last.isSkipped &&
    !dates.some((date) => date >= last.earliest && date > last.before);
  const snoozeEnd = snoozedTo && on(snoozedTo, 0, schedule.reminderTime);
  const isSnoozed = isAwaited && snoozeEnd > now && last.day < dayOf(snoozeEnd);
  // Over the next two years, a day fires if a trigger matches it.
  const days = Array.from({ length: 731 }, (_, index) => on(now, index));
  const ruleComesFirst =
    isSnoozed &&
    days.slice(0, 2).some((day) => {
      const time = on(day, 0, schedule.reminderTime);
      return fallsOn(schedule, day) && time > now && time <= snoozeEnd;
    });
  return {
    due: isAwaited && !isSnoozed ? last.day : null,
    snooze: isSnoozed && isAllowed && !ruleComesFirst ? [snoozeEnd.getTime()] : [],
    firings: days.flatMap((day, index) =>
      isOn && hasAccess && fallsOn(schedule, day) ? `${index} ${schedule.reminderTime}` : [],
    ),
  };
}

function actualOf(app, now) {
  const triggers = notifications.triggers();
  const matches = ({ type, weekday, day, month }, date) =>
    type === 'weekly'
      ? date.getDay() + 1 === weekday
      : date.getDate() === day && (type === 'monthly' || date.getMonth() === month);
  const clock = ({ hour, minute }) => [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
  return {
    due: dueDay(app.state()),
    snooze: triggers.flatMap(({ timestamp }) => timestamp ?? []),
    firings: Array.from({ length: 731 }, (_, index) => on(now, index)).flatMap((date, index) =>
      triggers.filter((trigger) => matches(trigger, date)).map((trigger) => `${index} ${clock(trigger)}`),
    ),
  };
}

const anyPatch = fc.oneof(
  fc.record({ reminderFrequency: fc.constantFrom('weekly', 'monthly', 'monthly', 'quarterly') }),
  fc.record({ reminderDay: fc.constantFrom(1, 5, 15, 28, 'last', 'last') }),
  fc.record({
    reminderWeekday: fc.integer({ min: 1, max: 7 }),
    reminderFirstMonth: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({ reminderTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59') }),
);

const seen = new Set();

const STEPS = {
  wait() {},
  async change(app, model, { patch }) {
    await app.actions.changeSchedule(patch);
    if (!model.hasAccess) return;
    if (model.snoozedTo && on(model.snoozedTo, 0, model.schedule.reminderTime) <= model.now)
      model.snoozedTo = null;
    Object.assign(model.schedule, patch);
  },
  async save(app, model, { daysAgo }) {
    const date = dayOf(model.now, -daysAgo);
    await app.saveSnapshot({ date, replace: true });
    if (!model.dates.includes(date)) model.dates.push(date);
  },
  async redate(app, model, { daysAgo }) {
    const [[newest], date] = [app.state().snapshots, dayOf(model.now, -daysAgo)];
    if (!newest || model.dates.includes(date)) return;
    await app.actions.relabelSnapshot(newest.id, { date });
    model.dates[model.dates.indexOf(newest.date)] = date;
  },
  async skip(app, model) {
    if (!expectedOf(model).due) return;
    await app.actions.skipReminder();
    [model.last.isSkipped, model.snoozedTo] = [true, null];
    seen.add('skip');
  },
  async snooze(app, model) {
    if (!expectedOf(model).due) return;
    expect(await app.actions.snoozeReminder()).toBe(model.isAllowed ? 'saved' : 'denied');
    if (model.isAllowed) model.snoozedTo = on(model.now, 1);
    seen.add(model.isAllowed ? 'snooze' : 'snooze refused');
  },
  async toggle(app, model, { isRare }) {
    if (model.isOn && !isRare) return;
    await app.actions.switchReminders(!model.isOn);
    if (model.isOn)
      Object.assign(model, { snoozedTo: null, last: model.last && { ...model.last, isSkipped: true } });
    model.isOn = !model.isOn && model.hasAccess && model.isAllowed;
  },
  async plan(app, model, { isRare }) {
    model.hasAccess = !isRare;
    await app.actions.resume();
  },
  async permission(app, model, { isRare }) {
    model.isAllowed = !isRare;
    notifications.status = isRare ? 'denied' : 'granted';
    await app.actions.resume();
  },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'wait', 'snooze', 'snooze', 'change'),
  hours: fc.constantFrom(0, 1, 3, 7, 11, 17, 26, 49, 100, 240),
  daysAgo: fc.constantFrom(0, 0, 1, 3, 8, 22, 60),
  isRare: fc.constantFrom(false, false, false, true),
  restarts: fc.constantFrom(false, false, false, false, false, true),
  patch: anyPatch,
});

test.each([
  ['Europe/Berlin', 1],
  ['America/Santiago', 2],
  ['Australia/Lord_Howe', 3],
  ['Asia/Kolkata', 4],
])('three years in %s agree with the reference at every step', async (zone, seed) => {
  globalThis.setTimeZone(zone);
  notifications.status = 'granted';
  const schedule = {
    reminderFrequency: 'monthly',
    reminderWeekday: 7,
    reminderDay: 1,
    reminderFirstMonth: 1,
    reminderTime: '09:00',
  };
  const model = {
    now: new Date(2027, 0, 6, 10),
    schedule,
    dates: [],
    hasAccess: true,
    isAllowed: true,
    isOn: false,
  };
  const services = {
    clock: () => model.now,
    scheduler: createSystemScheduler({ title: '', channelName: '' }),
    billing: {
      getEntitlement: async () => ({ ...OWNS_NOTHING, fullAccess: model.hasAccess }),
      onChange: () => () => undefined,
    },
  };
  await install({ full: false, accounts: HOUSEHOLD });
  let [app, stop] = [];
  for (const step of fc.sample(anyStep, { numRuns: 1000, seed })) {
    if (model.now.getFullYear() === 2030) break;
    passTime(model, new Date(model.now.getTime() + step.hours * HOUR_MS));
    if (!app || step.restarts) {
      stop?.();
      app = await launch(services);
      stop = app.actions.listen();
    }
    await app.actions.resume();
    await STEPS[step.name](app, model, step);
    // The app follows its own changes, without being asked to.
    await new Promise(setImmediate);
    const expected = expectedOf(model);
    expect({ at: model.now, step, ...actualOf(app, model.now) }).toEqual({
      at: model.now,
      step,
      ...expected,
    });
    if (expected.due) seen.add(`due ${schedule.reminderFrequency}`);
    if (notifications.triggers().length >= 12) seen.add('twelve triggers');
  }
  stop();
  expect(model.now.getFullYear()).toBe(2030);
});

test('those years held every kind of event', () => {
  expect([...seen].sort()).toEqual([
    'due monthly',
    'due quarterly',
    'due weekly',
    'skip',
    'snooze',
    'snooze refused',
    'twelve triggers',
  ]);
});

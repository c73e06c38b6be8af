// Two years of a user's life. What the system fires is checked against a reference that walks the calendar.
import * as fc from 'fast-check';

import { notifications } from '../support/native/notifications';
import { createReminderUser } from '../support/reminderUser';

const HOUR_MS = 3_600_000;
const LEAD = { weekly: 1, monthly: 7, quarterly: 21 };
const LAST_DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'];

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

function stateOf({ reminders, dates }, reminder) {
  const next = reminders[reminders.indexOf(reminder) + 1];
  const keeps = (date) =>
    (date >= reminder.keptFrom && date < (next?.day ?? '9')) || reminder.savedLate.includes(date);
  if (dates.some(keeps)) return 'kept';
  return reminder.isSkipped ? 'skipped' : next ? 'missed' : 'due';
}

const isRunning = (life) => life.isOn && life.now < life.user.planEnds;
const dueIn = (life) => life.reminders.slice(-1).find((last) => stateOf(life, last) === 'due');
const cardIn = (life) =>
  isRunning(life) && dueIn(life) && !(dueIn(life).snoozedTo > life.now) ? dueIn(life).day : null;
const seen = new Set();

/** Lets time pass with the app closed, and gives the notifications that are owed in it. */
function passTime(life, to) {
  const { schedule, now: from } = life;
  const owed = [];
  const owe = (time, why) => time > from && time <= to && owed.push(time) && seen.add(why);
  for (let days = 0; isRunning(life) && on(from, days, '00:00') <= to; days += 1) {
    const time = on(from, days, schedule.reminderTime);
    const due = dueIn(life);
    const isRuleTime = fallsOn(schedule, time) && time > from && time <= to;
    if (due?.snoozedTo && dayOf(due.snoozedTo) === dayOf(time) && !(isRuleTime && time <= due.snoozedTo))
      owe(due.snoozedTo, 'snooze');
    if (isRuleTime) {
      const keptFrom = dayOf(time, -LEAD[schedule.reminderFrequency]);
      if (life.reminders.at(-1)?.day >= keptFrom) seen.add('the same reminder');
      else life.reminders.push({ day: dayOf(time), time, keptFrom, savedLate: [] });
      if (dueIn(life)) owe(time, schedule.reminderFrequency);
      else seen.add(`silent ${schedule.reminderFrequency}`);
    } else if (
      due?.day === dayOf(time, -3) &&
      !due.snoozedTo &&
      schedule.reminderFollowUp &&
      schedule.reminderFrequency !== 'weekly'
    )
      owe(time, 'follow-up');
  }
  // The system cannot know of a lapse until the app runs. What it fired after the plan's end is no reminder.
  if (isRunning(life) && to >= life.user.planEnds) seen.add('lapse');
  life.reminders = life.reminders.filter(({ time }) => time <= life.user.planEnds);
  life.now = to;
  return owed;
}

const STEPS = {
  look() {},
  async change(app, life, { patch }) {
    if ((await app.actions.changeSchedule(patch)) === 'locked') return;
    Object.assign(life.schedule, patch);
    const last = life.reminders.at(-1);
    if (patch.reminderTime && last?.snoozedTo > life.now)
      last.snoozedTo = on(last.snoozedTo, 0, patch.reminderTime);
  },
  async save(app, life, { daysAgo }) {
    const [date, last] = [dayOf(life.now, -daysAgo), life.reminders.at(-1)];
    await app.saveSnapshot({ date, replace: true });
    if (last && !last.isSkipped && dayOf(life.now, 10 - daysAgo) >= last.day) last.savedLate.push(date);
    life.dates.push(date);
  },
  async skip(app, life) {
    if (cardIn(life)) dueIn(life).isSkipped = (await app.actions.skipReminder()) === 'saved';
  },
  async snooze(app, life) {
    if (cardIn(life) && (await app.actions.snoozeReminder()))
      dueIn(life).snoozedTo = on(life.now, 1, life.schedule.reminderTime);
  },
  async toggle(app, life, { isRare }) {
    if (life.now >= life.user.planEnds || (life.isOn && !isRare)) return;
    await app.actions.switchReminders((life.isOn = !life.isOn));
    if (!life.isOn && dueIn(life)) dueIn(life).isSkipped = true;
  },
  async buy(app, life, { isRare }) {
    life.user.planEnds = on(life.now, isRare ? 7 : 3650);
    await app.actions.resume();
  },
  /** A flight takes a day, and nobody is reminded in the air. */
  async travel(app, life, { zone }) {
    if ([-1, 0, 1, 2].some((days) => fallsOn(life.schedule, on(life.now, days)))) return;
    globalThis.setTimeZone(zone);
    life.user.now = life.now = new Date(life.now.getTime() + 24 * HOUR_MS);
    await app.actions.resume();
    seen.add('travel');
  },
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'save', 'save', 'snooze', 'change'),
  hours: fc.oneof(
    { arbitrary: fc.constantFrom(0.1, 1, 7, 17, 26, 49, 100, 240), weight: 60 },
    { arbitrary: fc.constant(3000), weight: 1 },
  ),
  daysAgo: fc.constantFrom(0, 0, 0, 1, 3, 9, 22),
  isRare: fc.constantFrom(false, false, false, false, true),
  restarts: fc.boolean(),
  zone: fc.constantFrom(...ZONES),
  patch: fc.oneof(
    fc.record({ reminderFrequency: fc.constantFrom('weekly', 'monthly', 'monthly', 'quarterly') }),
    fc.record({ reminderDay: fc.constantFrom(1, 5, 10, 15, 28, 'last') }),
    fc.record({
      reminderWeekday: fc.integer({ min: 1, max: 7 }),
      reminderFirstMonth: fc.integer({ min: 1, max: 3 }),
    }),
    fc.record({
      reminderTime: fc.constantFrom('00:00', '02:30', '09:00', '23:59'),
      reminderFollowUp: fc.constantFrom(true, true, false),
    }),
  ),
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  'in life %d, what is owed fires once, nothing else fires, and the card and the row agree',
  async (seed) => {
    globalThis.setTimeZone(ZONES[seed % ZONES.length]);
    const user = await createReminderUser();
    await user.visit(new Date(2027, 0, 6, 10, 7), (app) => app.actions.switchReminders(true));
    const life = {
      user,
      now: user.now,
      schedule: { ...user.app.state().settings },
      reminders: [],
      dates: [],
      isOn: true,
    };
    for (const step of fc.sample(anyStep, { numRuns: 1000, seed })) {
      if (life.now.getFullYear() === 2029) break;
      const to = new Date(life.now.getTime() + step.hours * HOUR_MS);
      const where = { from: life.now, step, schedule: life.schedule };
      expect({ ...where, fired: notifications.firings(life.now, to) }).toEqual({
        ...where,
        fired: passTime(life, to),
      });
      await user.visit(to, (app) => STEPS[step.name](app, life, step), step.restarts);
      const row = life.reminders.slice(-12).map((each) => `${each.day} ${stateOf(life, each)}`);
      expect({ ...where, card: user.card(), row: user.row() }).toEqual({ ...where, card: cardIn(life), row });
    }
    expect(life.now.getFullYear()).toBe(2029);
  },
);

test('those lives held every kind of event', () => {
  const frequencies = ['weekly', 'monthly', 'quarterly'].flatMap((each) => [each, `silent ${each}`]);
  expect(seen).toEqual(
    new Set([...frequencies, 'snooze', 'follow-up', 'the same reminder', 'lapse', 'travel']),
  );
});

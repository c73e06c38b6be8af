import { HOUSEHOLD, snapshot } from '../support/data';
import { notifications } from '../support/native/notifications';
import { createReminderUser } from '../support/reminderUser';

let user;
beforeEach(async () => void (user = await createReminderUser()));

/** At noon on a day of 2027, after any reminder of that day. */
const on = (day, act) => user.visit(`${day.length > 5 ? day : `2027-${day}`}T12:00Z`, act);
const save = (app) => app.saveSnapshot();
const skip = (app) => app.actions.skipReminder();
const moveTo = (reminderDay) => (app) => app.actions.changeSchedule({ reminderDay });
const startOn = (day) => async (app) => (await moveTo(day)(app)) && app.actions.switchReminders(true);
const notified = (until) =>
  notifications.firings(user.now, new Date(`2027-${until}T23:59Z`)).map((time) => time.toJSON().slice(5, 10));
const row = () => user.row().map((mark) => mark.slice(5));

test('moving from the 1st to the 10th misses nothing', async () => {
  await on('2026-12-20', startOn(1));
  for (const day of ['01-01', '02-01', '03-01']) await on(day, save);
  await on('03-15', moveTo(10));
  for (const day of ['04-10', '05-10', '06-10']) await on(day, save);
  expect(row()).toEqual(['01-01', '02-01', '03-01', '04-10', '05-10', '06-10'].map((day) => `${day} kept`));
});

test.each([
  ['kept', save],
  ['skipped', skip],
])('a reminder that is %s does not come again two days on', async (state, act) => {
  await on('06-01', startOn(10));
  await on('06-10', act);
  await on('06-10', moveTo(12));
  expect(notified('07-12')).toEqual(['07-12']);
  await on('06-12');
  expect([user.card(), row()]).toEqual([null, [`06-10 ${state}`]]);
});

test('no reminder that never came is marked', async () => {
  await on('01-15', startOn(20));
  await on('01-20', save);
  await on('02-15', moveTo(10));
  expect(row()).toEqual(['01-20 kept']);
});

test('switching to weekly leaves the past as it was', async () => {
  await on('01-15', startOn(1));
  await on('02-01', save);
  await on('04-01', save);
  await on('04-02', (app) => app.actions.changeSchedule({ reminderFrequency: 'weekly' }));
  expect(row()).toEqual(['02-01 kept', '03-01 missed', '04-01 kept']);
});

test.each([
  ['2027-01-31', 'kept'],
  ['2027-01-30', 'missed'],
])(
  'due on 10 February and saved under %s, it is %s, and stays so after a correction',
  async (date, state) => {
    await on('01-15', startOn(10));
    await on('02-10', (app) => app.saveSnapshot({ date }));
    expect(user.card()).toBe(state === 'kept' ? null : '2027-02-10');
    await on('03-20', (app) => app.saveSnapshot({ date, typed: { Cash: '1' }, replace: true }));
    expect(row()).toEqual([`02-10 ${state}`, '03-10 due']);
  },
);

test('a save 25 days late keeps August, and is early for September', async () => {
  await on('07-15', startOn(1));
  await on('08-26', save);
  expect([row(), notified('10-01')]).toEqual([['08-01 kept'], ['10-01']]);
});

test('a new schedule has no marks', async () => {
  await on('01-06', save);
  await on('01-06', startOn('last'));
  expect(row()).toEqual([]);
});

test('none comes after the plan has ended, however late the app hears of that', async () => {
  user.planEnds = new Date('2027-01-21');
  await on('01-14', startOn(5));
  await on('02-10');
  expect(notifications.triggers()).toEqual([]);
  user.planEnds = new Date('2028-05-01');
  await on('05-01');
  expect([user.card(), row(), notified('05-05')]).toEqual([null, [], ['05-05']]);
});

test.each([
  ['a skip', skip],
  ['a snooze', (app) => app.actions.snoozeReminder()],
  ['a snapshot', save],
  ['a change of schedule', moveTo(1)],
])('after %s with the clock a year ahead, every real reminder comes', async (_, act) => {
  await on('01-06', startOn(1));
  await on('2028-01-06', act);
  await on('01-06');
  expect([row(), notified('02-01')]).toEqual([[], ['02-01']]);
  await on('02-01');
  expect(user.card()).toBe('2027-02-01');
  await on('2028-01-07');
  expect(user.row().at(-1)).toBe(`2028-01-01 ${act === save ? 'kept' : 'due'}`);
});

test('a clock that is years behind for a day costs the record nothing', async () => {
  await on('01-06', startOn(1));
  await on('02-01', skip);
  await on('2001-01-06');
  await on('02-02');
  expect(row()).toEqual(['02-01 skipped']);
});

test('a save on the 29th silences the 1st, and the next launch restores the rule', async () => {
  await on('01-06', startOn(1));
  await on('01-29', save);
  expect(notified('03-31')).toEqual(['03-01', '03-04']);
  await on('02-02');
  expect(notifications.triggers().filter(({ type }) => type !== 'date')).toMatchObject([{ type: 'monthly' }]);
});

test.each([
  ['nothing', undefined, ['02-04']],
  ['a snapshot', save, []],
  ['a skip', skip, []],
  ['a snooze', (app) => app.actions.snoozeReminder(), ['02-02']],
])('after %s, February has these notifications left', async (_, act, days) => {
  await on('01-06', startOn(1));
  await on('02-01', act);
  expect(notified('02-28')).toEqual(days);
});

test('for someone upgrading, the record starts where their schedule did, with their skip and their snooze', async () => {
  user = await createReminderUser({
    snapshots: [snapshot('2026-11-01', HOUSEHOLD)],
    settings: {
      onboarded: true,
      reminderEnabled: true,
      reminderEnabledAt: '2026-10-15T10:00:00.000Z',
      reminderBefore: { day: '2027-01-01', answeredFrom: '2026-12-25', isSkipped: true },
      reminderSnoozedUntil: '2027-02-02T09:00:00.000Z',
    },
  });
  notifications.scheduled.set('snooze', {
    identifier: 'snooze',
    content: {},
    trigger: { timestamp: Date.parse('2027-02-02T09:00Z') },
  });
  await on('02-01');
  expect([user.card(), row(), notified('03-31')]).toEqual([
    null,
    ['11-01 kept', '12-01 missed', '01-01 skipped', '02-01 due'],
    ['02-02', '03-01'],
  ]);
});

test('a schedule that someone upgrading had only looked at has no record, and gets the follow-up', async () => {
  user = await createReminderUser({
    settings: { reminderEnabled: false, reminderEnabledAt: '2026-10-15T10:00:00.000Z' },
  });
  await on('01-06', startOn(1));
  expect([row(), notified('02-28')]).toEqual([[], ['02-01', '02-04']]);
});

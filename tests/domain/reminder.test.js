import { NEVER_VERIFIED } from '@/domain/entitlement';
import { habitOf } from '@/domain/habit';
import { planNotifications } from '@/domain/notificationPlan';
import { latestDay, nextTimes } from '@/domain/reminder';
import {
  recordUpTo,
  reminderOn,
  snoozeEnd,
  stateOf,
  withReminder,
  withSavesNoted,
  withSchedule,
} from '@/domain/reminderRecord';

import { NOW, settings, snapshot } from '../support/data';

const time = '09:00';
const MONTHLY = { frequency: 'monthly', day: 1, time };
const daysOf = (times) => times.map((each) => each.toJSON().slice(0, 10));
const monthly = (details) =>
  settings({
    reminderEnabled: true,
    reminderEnabledAt: '2026-11-15T12:00:00.000Z',
    reminderFrequency: 'monthly',
    reminderDay: 5,
    reminderTime: time,
    reminderFollowUp: false,
    ...details,
  });

test.each([
  [{ frequency: 'weekly', weekday: 3 }, ['2027-01-13', '2027-01-20']],
  [{ frequency: 'weekly', weekday: 3, time: '10:01' }, ['2027-01-06', '2027-01-13']],
  [{ frequency: 'monthly', day: 'last' }, ['2027-01-31', '2027-02-28']],
  [{ frequency: 'quarterly', firstMonth: 2, day: 15 }, ['2027-02-15', '2027-05-15']],
])('%j comes next on %j', (rule, days) => expect(daysOf(nextTimes({ time, ...rule }, NOW, 2))).toEqual(days));

test('a reminder has come at its very minute, and in a leap year February still ends on the 28th', () =>
  expect(latestDay({ ...MONTHLY, day: 'last' }, new Date('2028-02-28T09:00Z'))).toBe('2028-02-28'));

test.each([
  ['weekly', '2026-12-31', '2026-12-30'],
  ['monthly', '2026-12-25', '2026-12-24'],
  ['quarterly', '2026-12-11', '2026-12-10'],
])('a %s reminder on 1 January is kept from %s', (frequency, first, tooEarly) => {
  const reminder = reminderOn({ frequency, time }, '2027-01-01', NOW);
  expect([first, tooEarly].map((date) => stateOf(reminder, undefined, [snapshot(date, [])], NOW))).toEqual([
    'kept',
    'due',
  ]);
  expect([first, tooEarly].map((day) => withReminder([{ day }], reminder).length)).toEqual([1, 2]);
});

test.each([
  ['dated the day before the next', '2026-12-31', '2027-01-05', 'kept'],
  ['dated the day of the next', '2027-01-01', '2027-01-05', 'missed'],
  ['saved while it was due, and dated ten days before', '2026-11-21', '2026-12-03', 'kept'],
  ['saved while it was due, and dated eleven days before', '2026-11-20', '2026-12-03', 'missed'],
  ['saved after the next came, and dated ten days before', '2026-11-21', '2027-01-05', 'missed'],
])('with a snapshot %s', (_, date, savedOn, state) => {
  const [reminder, next] = ['2026-12-01', '2027-01-01'].map((day) => reminderOn(MONTHLY, day, NOW));
  expect(stateOf(reminder, next, [snapshot(date, [], { createdAt: `${savedOn}T12:00:00.000Z` })], NOW)).toBe(
    state,
  );
});

test('a skipped reminder is not missed', () =>
  expect(
    stateOf({ ...reminderOn(MONTHLY, '2026-12-01', NOW), isSkipped: true }, { day: '2027-01-01' }, [], NOW),
  ).toBe('skipped'));

test('a late save keeps a reminder even after a correction, but not once it was skipped', () => {
  const record = ['2026-12-01', '2027-01-01'].map((day) => reminderOn(MONTHLY, day, NOW));
  const late = snapshot('2026-11-21', [], { createdAt: '2026-12-03T12:00:00.000Z' });
  expect(stateOf(...withSavesNoted(record, [late], NOW), [{ ...late, createdAt: NOW.toJSON() }], NOW)).toBe(
    'kept',
  );
  expect(stateOf({ ...record[0], isSkipped: true }, record[1], [late], NOW)).toBe('skipped');
});

test('the record holds what came while reminders were on, and a later schedule does not rewrite it', () => {
  const recorded = (stored) => recordUpTo(stored, NOW).map(({ day }) => day);
  const moved = { ...monthly(), ...withSchedule(monthly(), NOW, { reminderDay: 20 }) };
  expect([monthly(), moved].map(recorded)).toEqual(Array(2).fill(['2026-12-05', '2027-01-05']));
  expect(recorded(monthly({ reminderEnabled: false }))).toEqual([]);
  expect(recordUpTo(moved, new Date('2027-01-01'))).toEqual([]);
});

test('a snooze holds until tomorrow at most', () =>
  expect(
    ['06T09', '07T23', '08T00'].map(
      (end) => snoozeEnd({ snoozedUntil: `2027-01-${end}:00Z` }, NOW) !== undefined,
    ),
  ).toEqual([false, true, false]));

describe('the notifications', () => {
  const plan = (details, dates = [], owned = {}) =>
    planNotifications(
      monthly(details),
      dates.map((date) => snapshot(date, [])),
      { ...NEVER_VERIFIED, fullAccess: true, ...owned },
      NOW,
    );

  test('pass over a reminder that is kept already', () =>
    expect([10, 20].map((reminderDay) => plan({ reminderDay }, ['2027-01-06']).silentDay)).toEqual([
      '2027-01-10',
      null,
    ]));

  test('come at the end of a snooze, in place of its follow-up', () => {
    const snoozed = { ...reminderOn(MONTHLY, '2027-01-05', NOW), snoozedUntil: '2027-01-07T09:00:00.000Z' };
    expect(daysOf(plan({ reminderFollowUp: true, reminderRecord: [snoozed] }).extras).slice(0, 2)).toEqual([
      '2027-01-07',
      '2027-02-08',
    ]);
  });

  test('follow up after three days, but not once kept, weekly, unasked or after the plan ends', () => {
    const followUps = (details, dates) =>
      daysOf(
        plan({ reminderFollowUp: true, ...details }, dates, { expiresAt: '2027-03-01T00:00:00.000Z' }).extras,
      );
    expect([followUps(), followUps({}, ['2027-01-06'])]).toEqual([
      ['2027-01-08', '2027-02-08'],
      ['2027-02-08'],
    ]);
    expect([followUps({ reminderFrequency: 'weekly' }), followUps({ reminderFollowUp: false })]).toEqual([
      [],
      [],
    ]);
  });
});

test.each([
  [['2027-01-03', '2026-12-27'], { reminderFrequency: 'monthly' }],
  [['2027-01-04', '2026-12-27', '2026-12-20'], { reminderFrequency: 'weekly', reminderWeekday: 7 }],
  [['2027-01-02', '2026-11-30', '2026-10-31'], { reminderFrequency: 'monthly', reminderDay: 'last' }],
  [
    ['2026-11-15', '2026-08-15', '2026-05-15'],
    { reminderFrequency: 'quarterly', reminderDay: 15, reminderFirstMonth: 2 },
  ],
])('snapshots on %j suggest %j', (dates, schedule) => expect(habitOf(dates)).toMatchObject(schedule));

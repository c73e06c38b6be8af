// The one rule for whether a snapshot is due. The card, the snooze and the row of marks all follow from it.
import { dayOf, shiftDays, type Day } from './day';
import { latestDay, momentOn, nearestDay, type Frequency, type ReminderRule } from './reminder';
import { ruleOf, type PastReminder, type Settings } from './settings';

/** A snapshot this many days early still answers a reminder. */
const EARLY_DAYS: Record<Frequency, number> = { weekly: 1, monthly: 7, quarterly: 21 };

const answeredFrom = (rule: ReminderRule, day: Day): Day => shiftDays(day, -EARLY_DAYS[rule.frequency]);

/** The last reminder whose time passed under the schedule then in force. */
function lastReminder(settings: Settings, now: Date): PastReminder | null {
  const { reminderEnabled, reminderEnabledAt: since, reminderBefore: before } = settings;
  if (!reminderEnabled || since === null) return before;
  const rule = ruleOf(settings);
  const day = latestDay(rule, now);
  // A second time on the same day, after a change of schedule, is the same reminder.
  if (momentOn(day, rule.time).toISOString() <= since || (before && before.day >= day)) return before;
  const from = answeredFrom(rule, day);
  return {
    day,
    answeredFrom: before && before.day >= from ? shiftDays(before.day, 1) : from,
    isSkipped: false,
  };
}

/** The day of the reminder that awaits its snapshot, snoozed or not. `newest` is the newest snapshot's date. */
export function unansweredDay(settings: Settings, newest: Day | undefined, now: Date): Day | null {
  const reminder = lastReminder(settings, now);
  return !reminder || reminder.isSkipped || (newest ?? '') >= reminder.answeredFrom ? null : reminder.day;
}

/** When the snooze of the reminder of `due` ends, if that is still to come. It follows the schedule's time. */
export function snoozeEnd(
  { reminderSnoozedUntil, reminderTime }: Settings,
  due: Day,
  now: Date,
): Date | null {
  if (reminderSnoozedUntil === null) return null;
  const day = dayOf(new Date(reminderSnoozedUntil));
  const end = momentOn(day, reminderTime);
  return due < day && end > now ? end : null;
}

/**
 * Ends the schedule now in force, keeping what it has made due, and starts `next` from now. Null leaves none
 * in force, as during a lapse.
 */
export function closeSchedule(
  settings: Settings,
  now: Date,
  next: Partial<Settings> | null,
): Partial<Settings> {
  const reminderBefore = lastReminder(settings, now);
  const isSnoozed = reminderBefore !== null && snoozeEnd(settings, reminderBefore.day, now) !== null;
  return {
    reminderBefore,
    reminderEnabledAt: next && now.toISOString(),
    // A later time must not bring a finished snooze back.
    reminderSnoozedUntil: isSnoozed ? settings.reminderSnoozedUntil : null,
    ...next,
  };
}

export function skipLast(settings: Settings, now: Date): Partial<Settings> {
  const reminder = lastReminder(settings, now);
  return { reminderBefore: reminder && { ...reminder, isSkipped: true }, reminderSnoozedUntil: null };
}

export interface Mark {
  day: Day;
  /** `open`: there is still time. */
  state: 'kept' | 'missed' | 'open';
}

const PERIODS = 12;

/**
 * The rule's last twelve periods, oldest first, as far back as the first snapshot. Each runs from the first day
 * that answers its reminder to the first that answers the next. Takes dates newest first.
 */
export function marksOf(rule: ReminderRule, dates: readonly Day[], now: Date): Mark[] {
  const marks: Mark[] = [];
  const first = dates.at(-1);
  let day = nearestDay(rule, shiftDays(latestDay(rule, now), 1), 1);
  // The coming reminder counts only once it has been answered early.
  let end = answeredFrom(rule, day);
  if ((dates[0] ?? '') >= end) marks.push({ day, state: 'kept' });
  while (first !== undefined && first < end && marks.length < PERIODS) {
    day = nearestDay(rule, shiftDays(day, -1), -1);
    const [from, to] = [answeredFrom(rule, day), end];
    const isKept = dates.some((date) => date >= from && date < to);
    marks.push({ day, state: isKept ? 'kept' : to > dayOf(now) ? 'open' : 'missed' });
    end = from;
  }
  return marks.reverse();
}

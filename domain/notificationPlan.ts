// Which notifications the system should hold, so that only a reminder that is due brings one.
import { dayOf, shiftDays, type Day } from './day';
import { hasFullAccess, type Entitlement } from './entitlement';
import { datesInYear, momentOn, nextTimes, type ReminderRule } from './reminder';
import { dueReminder, recordUpTo, reminderOn, snoozeEnd, withReminder } from './reminderRecord';
import { ruleOf, type Settings } from './settings';
import type { Snapshot } from './snapshot';
import { type ZonedDate } from './zone';

export const FOLLOW_UP_DAYS = 3;

export interface NotificationPlan {
  rule: ReminderRule;
  /** The rule's next day, if its reminder is kept or skipped already. */
  silentDay: Day | null;
  /** The end of a snooze, and a year of follow-ups, since those must not wait for a launch. */
  extras: Date[];
}

/** Takes the snapshots that are dated up to today. */
export function planNotifications(
  settings: Settings,
  snapshots: readonly Snapshot[],
  entitlement: Entitlement,
  now: ZonedDate,
): NotificationPlan {
  const rule = ruleOf(settings);
  const followsUp = settings.reminderFollowUp && rule.frequency !== 'weekly';
  const [nextTime = now, ...laterTimes] = nextTimes(rule, now, followsUp ? datesInYear(rule).length : 1);
  const record = recordUpTo(settings, now);
  const due = dueReminder(record, snapshots, now);
  const dueNext = dueReminder(withReminder(record, reminderOn(rule, dayOf(nextTime), now)), snapshots, now);

  const followUp = (day: Day): Date[] =>
    followsUp ? [momentOn(shiftDays(day, FOLLOW_UP_DAYS), rule.time, now.zone)] : [];
  const forDue = due?.snoozedUntil ? (snoozeEnd(due, now) ?? []) : due ? followUp(due.day) : [];
  const extras = [
    ...[forDue].flat().filter((time) => time > now && time < nextTime),
    ...(dueNext && dueNext !== due ? followUp(dueNext.day) : []),
    ...laterTimes.map(dayOf).flatMap(followUp),
  ];
  return {
    rule,
    silentDay: dueNext ? null : dayOf(nextTime),
    extras: extras.filter((time) => hasFullAccess(entitlement, time)),
  };
}

// The reminders that have come, and what became of each. The card, the row of marks and the notifications all follow it.
import { dayOf, daysBetween, shiftDays, type Day, type Instant } from './day';
import { latestDay, momentOn, nearestDay, type Frequency, type ReminderRule } from './reminder';
import { ruleOf, type Settings } from './settings';
import type { Snapshot } from './snapshot';
import { inZone, type ZonedDate } from './zone';

export interface Reminder {
  day: Day;
  cameAt: Instant;
  /** The first day of its lead. */
  keptFrom: Day;
  /** When it entered the record. One that was recorded later than now came from a wrong clock. */
  recordedAt: Instant;
  isSkipped?: boolean;
  snoozedUntil?: Instant;
  /** The id of a snapshot that was saved while it was due. Correcting that snapshot later would hide this. */
  savedWhileDue?: string;
}

export type ReminderState = 'kept' | 'skipped' | 'missed' | 'due';

const LEAD_DAYS: Record<Frequency, number> = { weekly: 1, monthly: 7, quarterly: 21 };
/** A snapshot saved while a reminder is due may be dated this much before it, as for the end of last month. */
const LATE_SAVE_DAYS = 10;
export const RECORD_LENGTH = 12;

export const reminderOn = (rule: ReminderRule, day: Day, now: ZonedDate): Reminder => ({
  day,
  cameAt: momentOn(day, rule.time, now.zone).toISOString(),
  keptFrom: shiftDays(day, -LEAD_DAYS[rule.frequency]),
  recordedAt: now.toISOString(),
});

/** One that follows another within its lead is the same reminder. */
export const withReminder = (record: readonly Reminder[], next: Reminder): readonly Reminder[] =>
  (record.at(-1)?.day ?? '') >= next.keptFrom ? record : [...record, next];

/**
 * The stored record, and what the schedule in force has brought since, oldest first. Reminders after `until` are
 * left out, unless they are stored already.
 */
export function recordUpTo(settings: Settings, now: ZonedDate, until: Date = now): readonly Reminder[] {
  const stored = settings.reminderRecord.filter(({ recordedAt }) => recordedAt <= now.toISOString());
  const since = settings.reminderEnabledAt;
  if (!settings.reminderEnabled || since === null) return stored;
  const rule = ruleOf(settings);
  const come: Reminder[] = [];
  let next = reminderOn(rule, latestDay(rule, inZone(until, now.zone)), now);
  while (next.cameAt > since && next.day > (stored.at(-1)?.day ?? '') && come.length < RECORD_LENGTH) {
    come.unshift(next);
    next = reminderOn(rule, nearestDay(rule, shiftDays(next.day, -1), -1), now);
  }
  return come.reduce(withReminder, stored).slice(-RECORD_LENGTH);
}

function savedWhileDue(
  reminder: Reminder,
  next: Reminder | undefined,
  snapshots: readonly Snapshot[],
  now: Date,
): Snapshot | undefined {
  const dueUntil = reminder.isSkipped ? '' : (next?.cameAt ?? now.toISOString());
  const earliest = shiftDays(reminder.day, -LATE_SAVE_DAYS);
  return snapshots.find(
    ({ id, date, createdAt }) =>
      date >= earliest &&
      (id === reminder.savedWhileDue || (createdAt >= reminder.cameAt && createdAt <= dueUntil)),
  );
}

/** Takes the snapshots that are dated up to today. */
export function stateOf(
  reminder: Reminder,
  next: Reminder | undefined,
  snapshots: readonly Snapshot[],
  now: Date,
): ReminderState {
  const isInItsTime = ({ date }: Snapshot): boolean =>
    date >= reminder.keptFrom && (!next || date < next.day);
  if (snapshots.some(isInItsTime) || savedWhileDue(reminder, next, snapshots, now)) return 'kept';
  if (reminder.isSkipped) return 'skipped';
  return next ? 'missed' : 'due';
}

/** The record as it is stored, with the snapshot that was saved while each reminder was due. */
export const withSavesNoted = (
  record: readonly Reminder[],
  snapshots: readonly Snapshot[],
  now: Date,
): Reminder[] =>
  record.map((reminder, index) => {
    const saved = savedWhileDue(reminder, record[index + 1], snapshots, now);
    return saved ? { ...reminder, savedWhileDue: saved.id } : reminder;
  });

/** The reminder that awaits its snapshot, snoozed or not. */
export function dueReminder(
  record: readonly Reminder[],
  snapshots: readonly Snapshot[],
  now: Date,
): Reminder | undefined {
  const last = record.at(-1);
  return last && stateOf(last, undefined, snapshots, now) === 'due' ? last : undefined;
}

/** When its snooze ends, if that is still to come. One that ends after tomorrow was set by a wrong clock. */
export function snoozeEnd({ snoozedUntil }: Reminder, now: ZonedDate): ZonedDate | undefined {
  const end = inZone(snoozedUntil ?? 0, now.zone);
  return end > now && daysBetween(dayOf(now), dayOf(end)) <= 1 ? end : undefined;
}

export const withLastChanged = (record: readonly Reminder[], change: Partial<Reminder>): Reminder[] =>
  record.map((reminder) => (reminder === record.at(-1) ? { ...reminder, ...change } : reminder));

/** Records what the schedule in force has brought, and puts `next` in force from now. A snooze follows its time. */
export function withSchedule(settings: Settings, now: ZonedDate, next: Partial<Settings>): Partial<Settings> {
  const record = recordUpTo(settings, now);
  const last = record.at(-1);
  const end = last && snoozeEnd(last, now);
  const moved =
    end && next.reminderTime
      ? { snoozedUntil: momentOn(dayOf(end), next.reminderTime, now.zone).toISOString() }
      : {};
  return {
    ...next,
    reminderRecord: withLastChanged(record, moved),
    reminderEnabledAt: (next.reminderEnabled ?? settings.reminderEnabled) ? now.toISOString() : null,
  };
}

import { EARLIEST_DAY, isNewer, shiftDays, type Day, type Instant } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';
import { hasFullAccess } from '@/domain/entitlement';
import { isMet, standingOf, type GoalType } from '@/domain/goal';
import { lastDayOf, type KeptCopy } from '@/domain/keptCopy';
import type { Money } from '@/domain/money';
import { planNotifications, type NotificationPlan } from '@/domain/notificationPlan';
import { momentOn } from '@/domain/reminder';
import { dueReminder, snoozeEnd, type Reminder } from '@/domain/reminderRecord';
import { unlockedSnapshots } from '@/domain/timeline';

import type { AppState } from './core';

/** The first day of the history that this tier may see. */
export const visibleSince = ({ timeline }: AppState): Day =>
  unlockedSnapshots(timeline).at(-1)?.date ?? EARLIEST_DAY;

/** Whether a snapshot on this date would be out of the tier's sight. `id` names one that is being moved there. */
export const wouldBeLocked = ({ access, timeline }: AppState, date: Day, id?: string): boolean =>
  timeline.past.filter((other) => other.date > date && other.id !== id).length >= access.visibleSnapshots;

export const liveStanding = ({ position, settings }: AppState, type: GoalType): Money =>
  standingOf(type, position.lines, settings.liquidOverrides);

export function hasGoalNews(state: AppState): boolean {
  const { goal } = state.settings;
  return goal !== null && !goal.wasAnnounced && isMet(goal, liveStanding(state, goal.type));
}

export const hasLapseNews = ({ settings, access }: AppState): boolean =>
  settings.reminderEnabled && !access.reminders && !settings.lapseAnnounced;

export const hasUnfinishedSnapshot = ({ drafts, position }: AppState): boolean =>
  NEW_SNAPSHOT in drafts && position.active.length > 0;

export const remindersWanted = ({ settings, access }: AppState): boolean =>
  settings.reminderEnabled && access.reminders;

export const hasReminderTrouble = (state: AppState): boolean =>
  remindersWanted(state) && (state.reminderStatus === 'blocked' || state.reminderStatus === 'failed');

/** The reminder that awaits its snapshot, snoozed or not. */
export const awaitedReminder = (state: AppState): Reminder | undefined =>
  remindersWanted(state) ? dueReminder(state.reminders, state.timeline.past, state.now) : undefined;

/** Its day, unless it is snoozed. */
export function dueDay(state: AppState): Day | null {
  const reminder = awaitedReminder(state);
  return reminder && !snoozeEnd(reminder, state.now) ? reminder.day : null;
}

export const notificationPlan = ({ settings, timeline, entitlement, now }: AppState): NotificationPlan =>
  planNotifications(settings, timeline.past, entitlement, now);

/** When a snooze from now would end. Null if the plan ends first, so that no reminder would come. */
export function snoozeTime({ settings, entitlement, today, zone }: AppState): Date | null {
  const time = momentOn(shiftDays(today, 1), settings.reminderTime, zone);
  return hasFullAccess(entitlement, time) ? time : null;
}

export const offersReminders = ({ settings, snapshots }: AppState): boolean =>
  snapshots.length > 0 && !settings.reminderOffered && !settings.reminderEnabled;

const SNAPSHOTS_WORTH_A_BACKUP = 3;

/** How many snapshots no backup holds, once enough have been saved since the last backup was made or put off. */
export function unbackedCount({ settings, snapshots, now }: AppState): number {
  const instant = now.toISOString();
  const savedSince = (then: Instant | null): number =>
    snapshots.filter(({ createdAt }) => then === null || then > instant || isNewer(createdAt, then, instant))
      .length;
  const count = savedSince(settings.lastBackupAt);
  return Math.min(count, savedSince(settings.backupPutOffAt)) >= SNAPSHOTS_WORTH_A_BACKUP ? count : 0;
}

/** The copy that Settings can go back to. */
export const keptCopyOf = ({ settings: { keptCopy }, today, zone }: AppState): KeptCopy | null =>
  keptCopy && today <= lastDayOf(keptCopy, zone) ? keptCopy : null;

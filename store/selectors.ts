import { visibleSnapshots } from '@/domain/access';
import { EARLIEST_DAY, type Day } from '@/domain/day';
import { snoozeEnd, unansweredDay } from '@/domain/due';
import type { Snapshot } from '@/domain/snapshot';

import type { AppState } from './core';

/** The first day of the history that this tier may see. */
export const visibleSince = ({ access, snapshots }: AppState): Day =>
  visibleSnapshots(access, snapshots).at(-1)?.date ?? EARLIEST_DAY;

export const findVisible = ({ access, snapshots }: AppState, id: string): Snapshot | undefined =>
  visibleSnapshots(access, snapshots).find((snapshot) => snapshot.id === id);

/** Whether a snapshot on this date would be out of the tier's sight. `id` names one that is being moved there. */
export const wouldBeLocked = ({ access, snapshots }: AppState, date: Day, id?: string): boolean =>
  snapshots.filter((other) => other.date > date && other.id !== id).length >= access.visibleSnapshots;

export const remindersWanted = ({ settings, access }: AppState): boolean =>
  settings.reminderEnabled && access.reminders;

/** The day of the reminder that awaits its snapshot, snoozed or not. */
export const awaitedDay = (state: AppState): Day | null =>
  remindersWanted(state) ? unansweredDay(state.settings, state.snapshots[0]?.date, state.now) : null;

/** The same, unless it is snoozed. */
export function dueDay(state: AppState): Day | null {
  const day = awaitedDay(state);
  return day !== null && snoozeEnd(state.settings, day, state.now) ? null : day;
}

export const offersReminders = ({ settings, snapshots }: AppState): boolean =>
  snapshots.length > 0 && !settings.reminderOffered && !settings.reminderEnabled;

const SNAPSHOTS_WORTH_A_BACKUP = 3;

/** How many snapshots no backup holds, once there are enough to mention. */
export function unbackedCount({ settings, snapshots }: AppState): number {
  const since = settings.lastBackupAt ?? '';
  const count = snapshots.filter(({ createdAt }) => createdAt > since).length;
  return count >= SNAPSHOTS_WORTH_A_BACKUP ? count : 0;
}

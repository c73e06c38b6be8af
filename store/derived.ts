import { accessFor, type Access } from '@/domain/access';
import { dayOf, type Day } from '@/domain/day';
import { hasFullAccess } from '@/domain/entitlement';
import { positionOf, type Position } from '@/domain/position';
import { recordUpTo, type Reminder } from '@/domain/reminderRecord';
import { countAfter, timelineOf, type Timeline } from '@/domain/timeline';
import { type ZonedDate } from '@/domain/zone';
import type { Stored } from '@/services/repository/types';

/** What follows from the stored data and the time. */
export interface Derived {
  now: ZonedDate;
  today: Day;
  access: Access;
  timeline: Timeline;
  position: Position;
  /** Those that have come, oldest first. */
  reminders: readonly Reminder[];
}

/** The timeline and the position keep their identity until their inputs change, so that a passing minute redraws no list. */
export function derive(stored: Stored, now: ZonedDate, before?: Stored & Derived): Derived {
  const { accounts, snapshots, recentLines, entitlement } = stored;
  const today = dayOf(now);
  const access = accessFor(hasFullAccess(entitlement, now));
  const timeline =
    before?.snapshots === snapshots &&
    before.access === access &&
    countAfter(snapshots, before.today) === countAfter(snapshots, today)
      ? before.timeline
      : timelineOf(snapshots, today, access);
  const position =
    before?.timeline === timeline &&
    before.accounts === accounts &&
    before.recentLines === recentLines &&
    before.today === today
      ? before.position
      : positionOf(accounts, timeline.visible, recentLines, today);
  return { now, today, access, timeline, position, reminders: recordUpTo(stored.settings, now) };
}

import { dayOf, shiftDays, type Day, type Instant } from '@/domain/day';
import { momentOn } from '@/domain/reminder';
import { recordUpTo, reminderOn, withLastChanged } from '@/domain/reminderRecord';
import { DEFAULT_SETTINGS, ruleOf, type Settings } from '@/domain/settings';
import { inZone, LAUNCH_ZONE } from '@/domain/zone';

/** Settings as any version of the database or the backup holds them. The first two kept no record of reminders. */
export interface StoredSettings extends Partial<Settings> {
  /** The last reminder of an earlier schedule, or one that was skipped. */
  reminderBefore?: { day: Day; answeredFrom: Day; isSkipped: boolean } | null;
  reminderSnoozedUntil?: Instant | null;
}

/** What an earlier version lacks takes its default. The record starts where the present schedule did. */
export function upgradeSettings({
  reminderBefore: before,
  reminderSnoozedUntil: snoozedUntil,
  ...stored
}: StoredSettings): Settings {
  // Nobody who has reminders already gets a follow-up that they did not ask for.
  const settings = { ...DEFAULT_SETTINGS, reminderFollowUp: !stored.reminderEnabled, ...stored };
  if (before) {
    const dayBegan = momentOn(before.day, '00:00', LAUNCH_ZONE);
    const reminder = { ...reminderOn(ruleOf(settings), before.day, dayBegan), keptFrom: before.answeredFrom };
    const earlier = recordUpTo(settings, dayBegan).filter(({ day }) => day < before.day);
    settings.reminderRecord = [...earlier, { ...reminder, isSkipped: before.isSkipped }];
  }
  if (snoozedUntil) {
    const dayEnded = momentOn(shiftDays(dayOf(inZone(snoozedUntil, LAUNCH_ZONE)), -1), '23:59', LAUNCH_ZONE);
    const record = recordUpTo(settings, dayEnded).map((reminder) => ({
      ...reminder,
      recordedAt: reminder.cameAt,
    }));
    settings.reminderRecord = withLastChanged(record, { snoozedUntil });
  }
  return settings;
}

import type { Instant } from './day';
import type { Goal } from './goal';
import type { KeptCopy } from './keptCopy';
import type { LiquidOverrides } from './liquid';
import type { DayOfMonth, Frequency, ReminderRule } from './reminder';
import type { Reminder } from './reminderRecord';
import type { TargetMix } from './targetMix';

/** Each frequency keeps its own choices, so switching back and forth loses none. */
export interface ReminderSchedule {
  reminderFrequency: Frequency;
  reminderWeekday: number;
  reminderDay: DayOfMonth;
  /** The first month of the quarterly cycle, 1 to 3. */
  reminderFirstMonth: number;
  reminderTime: string;
  /** A monthly or quarterly reminder that stays due comes once more. */
  reminderFollowUp: boolean;
}

/** What a spreadsheet's column became when it was last imported. */
export interface ImportMatch {
  heading: string;
  /** Null if it was left out. */
  accountId: string | null;
  /** Its values are the whole, of which the account is a share. */
  isWhole: boolean;
}

export interface Settings extends ReminderSchedule {
  baseCurrency: string;
  onboarded: boolean;
  goal: Goal | null;
  targetMix: TargetMix | null;
  liquidOverrides: LiquidOverrides;
  /** The ids of the accounts that were added as "I already had this". */
  alreadyHad: readonly string[];
  importMatches: readonly ImportMatch[];
  amountsHidden: boolean;
  lockEnabled: boolean;
  /** The user's wish, which outlasts a lapse or a revoked permission. */
  reminderEnabled: boolean;
  /** Switching on was refused permission, and finishes once that is granted. */
  reminderAwaitsPermission: boolean;
  /** Since when the present schedule has been in force. Null while reminders are off, and during a lapse. */
  reminderEnabledAt: Instant | null;
  /** The last reminders that came, oldest first. */
  reminderRecord: readonly Reminder[];
  /** The user has dismissed the news that reminders stopped with the present lapse. */
  lapseAnnounced: boolean;
  reminderOffered: boolean;
  /** Android hands over the launching tap again when the app is reopened from the recent apps. */
  lastReminderTap: string | null;
  scheduledNotificationId: string | null;
  lastBackupAt: Instant | null;
  backupPutOffAt: Instant | null;
  keptCopy: KeptCopy | null;
}

export const DEFAULT_SETTINGS: Settings = {
  baseCurrency: 'USD',
  onboarded: false,
  goal: null,
  targetMix: null,
  liquidOverrides: {},
  alreadyHad: [],
  importMatches: [],
  amountsHidden: false,
  lockEnabled: false,
  reminderEnabled: false,
  reminderFrequency: 'monthly',
  reminderWeekday: 7,
  reminderDay: 1,
  reminderFirstMonth: 1,
  reminderTime: '09:00',
  reminderEnabledAt: null,
  reminderRecord: [],
  reminderFollowUp: true,
  reminderAwaitsPermission: false,
  lapseAnnounced: false,
  reminderOffered: false,
  lastReminderTap: null,
  scheduledNotificationId: null,
  lastBackupAt: null,
  backupPutOffAt: null,
  keptCopy: null,
};

export function ruleOf(schedule: ReminderSchedule): ReminderRule {
  const { reminderFrequency: frequency, reminderDay: day, reminderTime: time } = schedule;
  if (frequency === 'weekly') return { frequency, weekday: schedule.reminderWeekday, time };
  if (frequency === 'monthly') return { frequency, day, time };
  return { frequency, firstMonth: schedule.reminderFirstMonth, day, time };
}

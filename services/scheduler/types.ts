import type { Day } from '@/domain/day';
import type { ReminderRule } from '@/domain/reminder';
import { type TimeZone } from '@/domain/zone';

export interface Scheduler {
  /** What can stop reminders here: nothing, Android's pausing of unused apps, or closing the page. */
  readonly limit: 'none' | 'hibernation' | 'pageOpen';
  hasPermission(): Promise<boolean>;
  /** Asks if the system still allows asking. False when denied. */
  requestPermission(): Promise<boolean>;
  /** For a browser, whose settings change without the page leaving the foreground. */
  onPermissionChange(handler: () => void): () => void;
  /**
   * Arms the rule, again if it was armed, and returns its id: one, however many triggers it takes. It then does not
   * fire on `silentDay`, but on all its other days for at least a year.
   */
  schedule(rule: ReminderRule, silentDay?: Day | null, zone?: TimeZone): Promise<string>;
  cancel(id: string): Promise<void>;
  /** The rules that the system holds, whoever remembers them. */
  scheduledIds(): Promise<string[]>;
  /** Replaces the notifications that come only once: a snooze, and follow-ups. */
  setExtras(times: readonly Date[]): Promise<void>;
  sendTest(): Promise<void>;
  /** Takes delivered reminders off the screen. */
  dismissDelivered(): Promise<void>;
  /**
   * Reports taps, including the one that launched the app. The same tap may be reported more than once,
   * always with the same id.
   */
  onOpen(handler: (tapId: string) => void): () => void;
}

/** The words of a reminder. They never hold an amount. */
export interface ReminderText {
  title: string;
  channelName: string;
}

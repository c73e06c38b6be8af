import type { ReminderRule } from '@/domain/reminder';

export interface Scheduler {
  /** What can stop reminders here: nothing, Android's pausing of unused apps, or closing the page. */
  readonly limit: 'none' | 'hibernation' | 'pageOpen';
  hasPermission(): Promise<boolean>;
  /** Asks if the system still allows asking. False when denied. */
  requestPermission(): Promise<boolean>;
  /** For a browser, whose settings change without the page leaving the foreground. */
  onPermissionChange(handler: () => void): () => void;
  /** Arms the rule, again if it was armed, and returns its id: one, however many triggers it takes. */
  schedule(rule: ReminderRule): Promise<string>;
  cancel(id: string): Promise<void>;
  /** The rules that the system holds, whoever remembers them. */
  scheduledIds(): Promise<string[]>;
  /** Sets the one extra reminder of "Remind me tomorrow", or removes it. */
  snooze(until: Date | null): Promise<void>;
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

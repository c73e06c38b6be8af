// How a write's outcome reaches the user.
import { useNotify, type Message } from '@/components/ui/Snackbar';
import type { Outcome } from '@/store/core';
import type { ReminderOutcome } from '@/store/reminderActions';
import { i18n } from '@/utils/i18n';

const CAUSES = {
  notScheduled: 'reminders.notScheduled',
  denied: 'reminders.cannotSnooze',
  noCopy: 'goBack.noCopy',
  invalid: 'saveRefused',
  tooLarge: 'csv.outgrowsBackup',
} as const;
const whyNot = (outcome: ReminderOutcome): string =>
  i18n.t(outcome in CAUSES ? CAUSES[outcome as keyof typeof CAUSES] : 'saveFailed');

/** For beside a form's Save button. The two refusals that it leaves out have a screen or a question of their own. */
export const failureText = (outcome: Outcome | undefined): string | null =>
  !outcome || ['saved', 'locked', 'dateTaken'].includes(outcome) ? null : whyNot(outcome);

/** Says that a write failed or, with `saved`, that it did not. Null takes the last message away. Gives which it was. */
export function useReport(): (outcome: ReminderOutcome, saved?: Message | string | null) => boolean {
  const notify = useNotify();
  return (outcome, saved) => {
    if (outcome !== 'saved') notify({ text: whyNot(outcome) });
    else if (saved !== undefined) notify(typeof saved === 'string' ? { text: saved } : saved);
    return outcome === 'saved';
  };
}

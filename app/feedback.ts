// How a write's outcome reaches the user.
import { useNotify } from '@/components/ui/Snackbar';
import type { Outcome } from '@/store/core';
import { i18n } from '@/utils/i18n';

/** For beside a form's Save button, where a refusal has a message or a screen of its own. */
export const failureText = (outcome: Outcome | undefined): string | null =>
  outcome === 'failed' || outcome === 'stale' ? i18n.t('saveFailed') : null;

type Message = Parameters<ReturnType<typeof useNotify>>[0];

/** Says that a write failed or, with `saved`, that it did not. Gives whether it was saved. */
export function useReport(): (outcome: Outcome, saved?: Message | string) => boolean {
  const notify = useNotify();
  return (outcome, saved) => {
    if (outcome !== 'saved') notify({ text: i18n.t('saveFailed') });
    else if (saved !== undefined) notify(typeof saved === 'string' ? { text: saved } : saved);
    return outcome === 'saved';
  };
}

import { useTranslate } from '@/components/Translation';
import { useNotify } from '@/components/ui/Snackbar';
import { useActions } from '@/hooks/useTracker';

/** What a message's Undo does: it takes the last change back, and says how that ended. */
export function useUndo(): (undone: string) => Promise<void> {
  const t = useTranslate();
  const actions = useActions();
  const notify = useNotify();
  return async function undo(undone) {
    const outcome = await actions.undo();
    if (outcome === 'saved') notify({ text: undone });
    else if (outcome === 'failed') notify({ text: t('saveFailed'), onUndo: () => void undo(undone) });
    else notify({ text: t(outcome === 'locked' ? 'undoPastLimit' : 'undoTooLate') });
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/Confirm';

import { useNavigator } from './routes';

interface LeaveGuard {
  /** Leaves without asking, as after a save. */
  leave(go?: () => void): void;
  /** A screen stays tappable while it slides away, and must not save again. */
  hasLeft(): boolean;
}

/** Asks before leaving unsaved typing behind. */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => void): LeaveGuard {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const isFree = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isFree.current) {
      const question = {
        title: t('discard.title'),
        body: t('discard.body'),
        yes: t('discard.yes'),
        no: t('discard.no'),
      };
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigator.dispatch(data.action);
  });

  return {
    leave(go = navigator.goBack) {
      isFree.current = true;
      go();
    },
    hasLeft: () => isFree.current,
  };
}

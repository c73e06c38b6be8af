import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/Confirm';

import { useClose, useNavigator } from './routes';

interface LeaveGuard {
  /** Leaves without asking, as after a save. */
  leave(go?: () => void): void;
  /** A screen stays tappable while it slides away, and must not save again. */
  hasLeft(): boolean;
}

/** Asks before leaving unsaved typing behind. `mayLeave` puts another question in place of "Discard?". */
export function useLeaveGuard(isDirty: boolean, mayLeave?: () => Promise<boolean>): LeaveGuard {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const close = useClose();
  const confirm = useConfirm();
  const isFree = useRef(false);

  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: t('discard.title'),
      body: t('discard.body'),
      yes: t('discard.yes'),
      no: t('discard.no'),
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isFree.current || (await (mayLeave ?? mayDiscard)())) navigator.dispatch(data.action);
  });

  return {
    leave(go = close) {
      isFree.current = true;
      go();
    },
    hasLeft: () => isFree.current,
  };
}

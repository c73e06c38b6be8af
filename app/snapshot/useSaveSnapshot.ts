import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { Camera } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import type { Day } from '@/domain/day';
import type { SnapshotDraft } from '@/domain/draft';
import type { Money } from '@/domain/money';
import { useApp } from '@/hooks/useApp';
import { wouldBeLocked } from '@/store/selectors';

type Save = (draft: SnapshotDraft, date: Day, netWorth: Money) => Promise<'saved' | 'failed' | 'declined'>;

/** Saves, asking first if the date already has a snapshot. */
export function useSaveSnapshot(key: string): Save {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const confirm = useConfirm();
  const notify = useNotify();

  return async (draft, date, netWorth) => {
    const isLocked = wouldBeLocked(store.getState(), date);
    const old = store.getState().snapshots.find((snapshot) => snapshot.date === date);
    if (old) {
      const figures = {
        date: format.day(date),
        before: format.money(old.netWorth),
        after: format.money(netWorth),
      };
      const body = t(isLocked ? 'confirm.replaceLockedBody' : 'confirm.replaceBody', figures);
      const question = { title: t('confirm.replaceTitle'), body, yes: t('confirm.replace'), glyph: Camera };
      if (!(await confirm(question))) return 'declined';
    }
    const request = {
      key,
      draft: { ...draft, date },
      marks: format.locale.marks,
      replace: old !== undefined,
    };
    if ((await actions.saveSnapshot(request)) !== 'saved') return 'failed';
    notify({ text: t(isLocked ? 'confirm.savedLocked' : 'confirm.saved') });
    return 'saved';
  };
}

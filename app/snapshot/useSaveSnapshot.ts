import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { Camera } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { totalsOf } from '@/domain/totals';
import { useApp } from '@/hooks/useApp';
import { visibleSince } from '@/store/selectors';
import type { SnapshotRequest } from '@/store/snapshotActions';

type Save = (
  request: Omit<SnapshotRequest, 'mode'>,
  isCorrection: boolean,
) => Promise<'saved' | 'failed' | 'declined'>;

/** Saves, asking first if the date already has a snapshot. */
export function useSaveSnapshot(): Save {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const confirm = useConfirm();
  const notify = useNotify();

  return async (request, isCorrection) => {
    const { date, lines } = request;
    const isLocked = (): boolean => date < visibleSince(store.getState());
    const old = store.getState().snapshots.find((snapshot) => snapshot.date === date);
    if (old) {
      const figures = {
        date: format.day(date),
        before: format.money(old.netWorth),
        after: format.money(totalsOf(lines).netWorth),
      };
      const body = t(isLocked() ? 'confirm.replaceLockedBody' : 'confirm.replaceBody', figures);
      if (
        !(await confirm({ title: t('confirm.replaceTitle'), body, yes: t('confirm.replace'), glyph: Camera }))
      )
        return 'declined';
    }
    const replacing = isCorrection ? 'correct' : 'replace';
    if ((await actions.saveSnapshot({ ...request, mode: old ? replacing : 'add' })) !== 'saved')
      return 'failed';
    notify({ text: t(isLocked() ? 'confirm.savedLocked' : 'confirm.saved') });
    return 'saved';
  };
}

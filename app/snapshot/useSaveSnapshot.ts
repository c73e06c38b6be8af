import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { Camera } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { useWords } from '@/components/Words';
import type { Day } from '@/domain/day';
import type { SnapshotDraft } from '@/domain/draft';
import { isPaidOff, sideOf } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { useTracker } from '@/hooks/useTracker';
import { wouldBeLocked } from '@/store/selectors';

type Save = (draft: SnapshotDraft, date: Day, netWorth: Money) => Promise<'saved' | 'failed' | 'declined'>;

/** Saves, asking first if the date already has a snapshot. */
export function useSaveSnapshot(key: string): Save {
  const t = useWords();
  const { store, actions } = useTracker();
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
    const owed = store
      .getState()
      .accounts.filter(({ kind, balance }) => sideOf(kind) === 'liability' && balance > 0n);
    if ((await actions.saveSnapshot(request)) !== 'saved') return 'failed';
    const names = store
      .getState()
      .accounts.filter((account) => isPaidOff(account) && owed.some(({ id }) => id === account.id))
      .map(({ name }) => name)
      .join(', ');
    notify({
      text: isLocked
        ? t('confirm.savedLocked')
        : names
          ? t('confirm.savedPaidOff', { names })
          : t('confirm.saved'),
    });
    return 'saved';
  };
}

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { Camera } from '@/components/ui/icons';
import { useNotify } from '@/components/ui/Snackbar';
import { lineChanges } from '@/domain/comparison';
import type { Day } from '@/domain/day';
import type { SnapshotDraft } from '@/domain/draft';
import { isPaidOff } from '@/domain/kind';
import { snapshotOn } from '@/domain/timeline';
import { useTracker } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';
import { wouldBeLocked } from '@/store/selectors';
import type { SnapshotRequest } from '@/store/snapshotActions';

import { useUndo } from '../useUndo';

type Save = (
  draft: SnapshotDraft & { date: Day },
  sendsHeldBack: boolean,
) => Promise<'saved' | 'failed' | 'declined'>;

/** Saves, asking first if the date already has a snapshot. */
export function useSaveSnapshot(key: string): Save {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const notify = useNotify();
  const undo = useUndo();

  async function askAndReplace(request: SnapshotRequest): Promise<Outcome | 'declined'> {
    const next = await actions.previewSnapshot(request);
    const old = next && snapshotOn(store.getState().snapshots, next.date);
    if (!old) return 'stale';
    const figures = {
      date: format.day(old.date),
      before: format.money(old.netWorth),
      after: format.money(next.netWorth),
    };
    const oldLines = (await actions.loadLines([old])).get(old.id);
    const changes = oldLines && lineChanges(oldLines, next.lines);
    const body = [
      t(changes ? 'confirm.replaceBody' : 'confirm.replaceLockedBody', figures),
      ...(['changed', 'removed', 'added'] as const).flatMap((how) =>
        changes?.[how].length ? t(`confirm.lines.${how}`, { names: format.names(changes[how]) }) : [],
      ),
    ].join('\n');
    const question = { title: t('confirm.replaceTitle'), body, yes: t('confirm.replace'), glyph: Camera };
    return (await confirm(question)) ? actions.saveSnapshot(request) : 'declined';
  }

  return async (draft, sendsHeldBack) => {
    const before = store.getState();
    const request = { key, draft, sendsHeldBack, separators: format.locale.separators };
    const first = await actions.saveSnapshot({ ...request, replace: false });
    const outcome =
      first === 'dateTaken'
        ? await askAndReplace({ ...request, replace: true }).catch(() => 'failed')
        : first;
    if (outcome !== 'saved') return outcome === 'declined' ? outcome : 'failed';
    const paidOff = store
      .getState()
      .accounts.filter(
        (account) =>
          isPaidOff(account) && before.accounts.some((old) => old.id === account.id && !isPaidOff(old)),
      )
      .map(({ name }) => name);
    const saved =
      paidOff.length > 0 ? t('confirm.savedPaidOff', { names: format.names(paidOff) }) : t('confirm.saved');
    const onUndo = (): void => void undo(t('detail.broughtBack', { date: format.day(draft.date) }));
    notify({
      text: wouldBeLocked(before, draft.date) ? t('confirm.savedLocked') : saved,
      ...(first === 'dateTaken' && { onUndo }),
    });
    return 'saved';
  };
}

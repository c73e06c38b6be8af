import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import { Upload } from '@/components/ui/icons';
import { useProgress } from '@/components/ui/Progress';
import { useWords } from '@/components/Words';
import { activeAccounts } from '@/domain/account';
import { dayOf } from '@/domain/day';
import { totalsOf } from '@/domain/totals';
import { useTracker } from '@/hooks/useTracker';
import type { Backup } from '@/services/backup';

import { useReport } from '../feedback';
import { fileMessage } from './fileMessage';

/** Picks a file, checks it, shows what it holds and what it replaces, then restores all of it or none. */
export function useRestoreBackup(): () => Promise<void> {
  const t = useWords();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const report = useReport();
  const withProgress = useProgress();

  const hasData = (): boolean => store.getState().accounts.length + store.getState().snapshots.length > 0;

  function preview(backup: Backup): string {
    const state = store.getState();
    const netWorth = format
      .inCurrency(backup.settings.baseCurrency)
      .money(totalsOf(activeAccounts(backup.accounts)).netWorth);
    return [
      t('backup.holds', {
        date: format.day(dayOf(new Date(backup.createdAt))),
        contents: format.contents(backup),
        netWorth,
      }),
      hasData() && t('backup.replaces', { contents: format.contents(state) }),
      state.status === 'damaged' && t('backup.setsAside'),
    ]
      .filter(Boolean)
      .join(' ');
  }

  // Not single-flight: a file picker that is dismissed does not always say so.
  return async () => {
    const backup = await withProgress(t('backup.reading'), actions.pickBackup).catch((error: unknown) => {
      void confirm({
        title: t('backup.refused'),
        body: fileMessage(error, format),
      });
    });
    if (!backup) return;
    const permanent = hasData();
    if (
      !(await confirm({
        title: t('backup.confirmTitle'),
        body: preview(backup),
        yes: t('backup.confirmYes'),
        glyph: Upload,
        permanent,
      }))
    )
      return;
    const outcome = await withProgress(t('backup.restoring'), (onProgress) =>
      actions.restoreBackup(backup, onProgress),
    );
    report(outcome, t('backup.restored'));
  };
}

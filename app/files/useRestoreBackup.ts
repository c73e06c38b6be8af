import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { Upload } from '@/components/ui/icons';
import { useProgress } from '@/components/ui/Progress';
import { activeAccounts } from '@/domain/account';
import { countNewerThan, KEPT_COPY_DAYS } from '@/domain/keptCopy';
import { totalsOf } from '@/domain/totals';
import { useTracker } from '@/hooks/useTracker';
import type { Backup } from '@/services/backup';
import type { Format } from '@/utils/format';

import { useReport } from '../feedback';
import { fileMessage } from './fileMessage';

export const describeBackup = (
  backup: Backup,
  format: Format,
): Record<'date' | 'contents' | 'netWorth', string> => ({
  date: format.dayOfInstant(backup.createdAt),
  contents: format.contents(backup),
  netWorth: format
    .inCurrency(backup.settings.baseCurrency)
    .money(totalsOf(activeAccounts(backup.accounts)).netWorth),
});

/** Picks a file, checks it, shows what it holds and what it replaces, then restores all of it or none. */
export function useRestoreBackup(): () => Promise<void> {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const report = useReport();
  const withProgress = useProgress();

  function ask(backup: Backup): Promise<boolean> {
    const state = store.getState();
    const stored = state.salvage ?? state;
    const hasData = stored.accounts.length + stored.snapshots.length > 0;
    const newerCount = countNewerThan(backup, stored, state.now);
    const body = [
      t('backup.holds', describeBackup(backup, format)),
      newerCount > 0 && t('backup.older', { count: newerCount }),
      hasData && t('backup.replaces', { contents: format.contents(stored) }),
      state.salvage ? t('backup.setsAside') : hasData && t('goBack.offer', { days: KEPT_COPY_DAYS }),
    ];
    return confirm({
      title: t('backup.confirmTitle'),
      body: body.filter(Boolean).join(' '),
      yes: t('backup.confirmYes'),
      glyph: Upload,
      deletes: hasData,
    });
  }

  // Not single-flight: a file picker that is dismissed does not always say so.
  return async () => {
    const backup = await withProgress(t('backup.reading'), actions.pickBackup).catch((error: unknown) => {
      void confirm({ title: t('backup.refused'), body: fileMessage(error, format) });
    });
    if (!backup || !(await ask(backup))) return;
    const outcome = await withProgress(t('backup.restoring'), (onProgress) =>
      actions.restoreBackup(backup, onProgress),
    );
    report(outcome, t('backup.restored'));
  };
}

import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { TriangleAlert } from '@/components/ui/icons';
import { PageScroll, TabPage } from '@/components/ui/Page';
import { useProgress } from '@/components/ui/Progress';
import { useShield } from '@/components/ui/Shield';
import type { Day } from '@/domain/day';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';
import type { Salvage } from '@/services/repository/types';

import { useReport } from '../feedback';
import { useExport } from '../files/useExport';
import { useRestoreBackup } from '../files/useRestoreBackup';

function useFindings(salvage: Salvage): string {
  const t = useTranslate();
  const format = useFormat();
  const { lost, toCheck } = salvage;
  const listed = (dates: Day[]): { count: number; dates: string } => ({
    count: dates.length,
    dates: format.names(dates.map((date) => format.day(date))),
  });
  const findings = [
    lost.snapshotDates.length > 0 && t('damage.lostSnapshots', listed(lost.snapshotDates)),
    lost.accountCount > 0 &&
      t('damage.lostAccounts', { accounts: format.counted('accounts', lost.accountCount) }),
    lost.settings && t('damage.lostSettings'),
    lost.drafts && t('damage.lostDrafts'),
    lost.perhapsMore && t('damage.perhapsMore'),
    toCheck.snapshotDates.length > 0 && t('damage.checkSnapshots', listed(toCheck.snapshotDates)),
    toCheck.accountNames.length > 0 &&
      t('damage.checkAccounts', { names: format.names(toCheck.accountNames) }),
  ].filter(Boolean);
  const readable = t('damage.readable', { contents: format.contents(salvage) });
  return [readable, ...(findings.length > 0 ? findings : [t('damage.nothingLost')])].join('\n\n');
}

export function DamageScreen({ salvage }: { salvage: Salvage }): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const confirm = useConfirm();
  const report = useReport();
  const withProgress = useProgress();
  const findings = useFindings(salvage);
  const backUp = useExport('exportBackup');
  const restore = useRestoreBackup();
  const [retry, isRetrying] = useSingleFlight(actions.open);
  const [carryOn] = useSingleFlight(async () => {
    report(await withProgress(t('backup.restoring'), actions.carryOn), t('backup.setsAside'));
  });
  const [startAfresh] = useSingleFlight(async () => {
    if (
      await confirm({ title: t('damage.afreshTitle'), body: t('damage.afreshBody'), yes: t('damage.afresh') })
    )
      report(await actions.startAfresh());
  });
  // It can appear under a finger that was meant for another screen.
  useShield('whole', 'whole');
  const hasData = salvage.accounts.length + salvage.snapshots.length > 0;
  return (
    <TabPage>
      <PageScroll centered>
        <EmptyState
          glyph={TriangleAlert}
          hue="caution"
          level={1}
          title={t('damage.title')}
          body={hasData ? findings : t('damage.unreadable')}
        >
          {hasData ? (
            <>
              <Button label={t('damage.backUp')} onPress={backUp} testID="make-backup" />
              <Button label={t('damage.carryOn')} look="tinted" onPress={carryOn} testID="carry-on" />
            </>
          ) : (
            <Button label={t('retry')} busy={isRetrying} onPress={retry} testID="open-retry" />
          )}
          <Button label={t('backup.restore')} look="secondary" onPress={restore} testID="restore-backup" />
          <Button label={t('damage.afresh')} look="link" onPress={startAfresh} testID="start-afresh" />
        </EmptyState>
      </PageScroll>
    </TabPage>
  );
}

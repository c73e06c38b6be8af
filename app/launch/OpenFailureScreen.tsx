import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { TriangleAlert } from '@/components/ui/icons';
import { PageScroll, TabPage } from '@/components/ui/Page';
import { useWords } from '@/components/Words';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';
import type { OpenFailure } from '@/services/repository/types';

import { useReport } from '../feedback';
import { useRestoreBackup } from '../files/useRestoreBackup';

export function OpenFailureScreen({ reason }: { reason: OpenFailure }): ReactElement {
  const t = useWords();
  const actions = useActions();
  const confirm = useConfirm();
  const report = useReport();
  const [retry, isRetrying] = useSingleFlight(actions.open);
  const [startAfresh] = useSingleFlight(async () => {
    const { afresh, afreshTitle, afreshBody } = t('openFailure.damaged', { returnObjects: true });
    if (await confirm({ title: afreshTitle, body: afreshBody, yes: afresh }))
      report(await actions.startAfresh());
  });
  const restore = useRestoreBackup();
  return (
    <TabPage>
      <PageScroll centered>
        <EmptyState
          glyph={TriangleAlert}
          hue="caution"
          level={1}
          title={t(`openFailure.${reason}.title`)}
          body={t(`openFailure.${reason}.body`)}
        >
          <Button label={t('retry')} busy={isRetrying} onPress={retry} testID="open-retry" />
          {reason === 'damaged' && (
            <>
              <Button
                label={t('backup.restore')}
                look="secondary"
                onPress={restore}
                testID="restore-backup"
              />
              <Button
                label={t('openFailure.damaged.afresh')}
                look="link"
                onPress={startAfresh}
                testID="start-afresh"
              />
            </>
          )}
        </EmptyState>
      </PageScroll>
    </TabPage>
  );
}

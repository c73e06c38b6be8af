import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TriangleAlert } from '@/components/ui/icons';
import { PageScroll, TabPage } from '@/components/ui/Page';
import { useActions } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { OpenFailure } from '@/services/repository/types';

import { useRestoreBackup } from '../files/useBackup';

export function OpenFailureScreen({ reason }: { reason: OpenFailure }): ReactElement {
  const { t } = useTranslation();
  const [retry, isRetrying] = useSingleFlight(useActions().open);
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
            <Button label={t('backup.restore')} look="secondary" onPress={restore} testID="restore-backup" />
          )}
        </EmptyState>
      </PageScroll>
    </TabPage>
  );
}

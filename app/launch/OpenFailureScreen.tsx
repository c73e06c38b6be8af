import type { ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TriangleAlert } from '@/components/ui/icons';
import { PageScroll, TabPage } from '@/components/ui/Page';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useActions } from '@/hooks/useTracker';
import type { OpenFailure } from '@/services/repository/types';

export function OpenFailureScreen({ reason }: { reason: Exclude<OpenFailure, 'damaged'> }): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const [retry, isRetrying] = useSingleFlight(actions.open);
  const [treatAsDamaged] = useSingleFlight(() => actions.lookForDamage(true));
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
          {reason === 'newer' && (
            <Button
              label={t('openFailure.newer.upToDate')}
              look="link"
              onPress={treatAsDamaged}
              testID="open-up-to-date"
            />
          )}
        </EmptyState>
      </PageScroll>
    </TabPage>
  );
}

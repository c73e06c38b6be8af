import type { ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { KindTile } from '@/components/kinds';
import { RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Archive } from '@/components/ui/icons';
import { Page, PageList } from '@/components/ui/Page';
import { Touchable } from '@/components/ui/Touchable';
import { useAppState } from '@/hooks/useTracker';

import { useAccountRemoval } from './useAccountRemoval';
import type { ScreenProps } from '../navigation/routes';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>): ReactElement {
  const t = useTranslate();
  const { bringBack } = useAccountRemoval();
  const archived = useAppState((state) => state.accounts).filter((account) => account.archived);
  return (
    <Page title={t('archive.title')} onBack={navigation.goBack}>
      <PageList
        data={archived}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState glyph={Archive} title={t('archive.emptyTitle')} body={t('archive.emptyBody')} />
        }
        renderItem={({ item: account }) => (
          <View className="mb-2 gap-2 rounded-2xl bg-card px-4 py-3">
            <Touchable
              onPress={() => navigation.navigate('AccountEditor', { accountId: account.id })}
              className="flex-row items-center gap-3"
              testID="archived-row"
            >
              <KindTile kind={account.kind} />
              <RowBody title={account.name} subtitle={t(`kind.${account.kind}`)}>
                <Amount value={account.balance} />
              </RowBody>
            </Touchable>
            <Button
              small
              look="secondary"
              label={t('archive.bringBack')}
              aria-label={t('archive.bringBackLabel', { name: account.name })}
              onPress={() => bringBack(account)}
            />
          </View>
        )}
      />
    </Page>
  );
}

import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KindHeading } from '@/components/kinds';
import { Button } from '@/components/ui/Button';
import { Archive } from '@/components/ui/icons';
import { PageList, TabPage } from '@/components/ui/Page';
import { activeAccounts, type Account } from '@/domain/account';
import { groupByKind, sideOf, type Kind } from '@/domain/kind';
import { sum, type Money } from '@/domain/money';
import { useAppState } from '@/hooks/useApp';

import { useNavigator } from '../navigation/routes';
import { AccountRow } from './AccountRow';
import { LiveBreakdown, Overview } from './Overview';

type Item =
  | { type: 'heading'; key: string; kind: Kind; total: Money }
  | { type: 'account'; key: string; account: Account }
  | { type: 'debts'; key: string };

function itemsOf(accounts: readonly Account[]): Item[] {
  const groups = groupByKind(activeAccounts(accounts));
  const firstDebt = groups.find(({ kind }) => sideOf(kind) === 'liability');
  return groups.flatMap((group): Item[] => [
    ...(group === firstDebt ? [{ type: 'debts', key: 'debts' } as const] : []),
    {
      type: 'heading',
      key: group.kind,
      kind: group.kind,
      total: sum(group.items.map((account) => account.balance)),
    },
    ...group.items.map((account) => ({ type: 'account', key: account.id, account }) as const),
  ]);
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (item.type === 'heading') return <KindHeading kind={item.kind} total={item.total} />;
  return (
    <View className={item.type === 'debts' ? 'pt-3' : 'pb-2'}>
      {item.type === 'debts' ? <LiveBreakdown side="liability" /> : <AccountRow account={item.account} />}
    </View>
  );
}

function ArchiveLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const total = useAppState(({ accounts }) => accounts.length - activeAccounts(accounts).length);
  if (total === 0) return null;
  return (
    <Button
      look="link"
      glyph={Archive}
      label={t('archive.link', { total })}
      onPress={() => navigator.navigate('Archive')}
      testID="archived-accounts"
    />
  );
}

export function DashboardScreen(): ReactElement {
  const accounts = useAppState((state) => state.accounts);
  const items = useMemo(() => itemsOf(accounts), [accounts]);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  return (
    <TabPage>
      <PageList
        tallHeader
        ref={list}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={Overview}
        ListFooterComponent={ArchiveLink}
      />
    </TabPage>
  );
}

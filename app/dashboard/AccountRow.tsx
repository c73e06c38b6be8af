import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindTile } from '@/components/kinds';
import { ROW_CARD, RowBody } from '@/components/Row';
import { Icon } from '@/components/ui/Icon';
import { Archive, ClockAlert, Trash } from '@/components/ui/icons';
import { SwipeRow, type RowAction } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isStale, type Account } from '@/domain/account';
import { pairOf } from '@/domain/comparison';
import { useAppState } from '@/hooks/useApp';
import { cn } from '@/utils/cn';

import { useAccountRemoval } from '../accounts/useAccountRemoval';
import { useNavigator } from '../navigation/routes';

function Age({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const stale = isStale(account.balanceAsOf, today);
  return (
    <View className="flex-row items-center gap-1">
      {stale && (
        <View role="img" aria-label={t('dashboard.stale')} testID="stale-mark">
          <Icon glyph={ClockAlert} color="caution" size={14} />
        </View>
      )}
      <Text variant="caption" className={cn('shrink', stale && 'text-caution')}>
        {t('dashboard.updated', { age: useFormat().age(account.balanceAsOf, today) })}
      </Text>
    </View>
  );
}

function SinceSnapshot({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const lines = useAppState((state) => state.latestLines);
  if (lines.length === 0) return null;
  const line = lines.find((each) => each.accountId === account.id);
  if (!line) return <Text variant="caption">{t('dashboard.new')}</Text>;
  const { a, b, side } = pairOf(line, account);
  return <Amount value={b - a} changeOf={side} variant="caption" />;
}

export const AccountRow = memo(function AccountRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const removal = useAccountRemoval();
  const actions: RowAction[] = [
    { label: t('account.archive'), glyph: Archive, onPress: () => void removal.archive(account) },
    { label: t('delete'), glyph: Trash, destructive: true, onPress: () => void removal.remove(account) },
  ];
  return (
    <SwipeRow actions={actions} id={account.id}>
      {(isOpen) => (
        <Touchable
          onPress={() => !isOpen && navigator.navigate('AccountEditor', { accountId: account.id })}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          // Dimming would let the actions show through.
          className={cn(ROW_CARD, 'active:bg-field active:opacity-100')}
          testID="account-row"
        >
          <KindTile kind={account.kind} />
          <RowBody title={account.name} subtitle={<Age account={account} />}>
            <Amount value={account.balance} />
            <SinceSnapshot account={account} />
          </RowBody>
        </Touchable>
      )}
    </SwipeRow>
  );
});

import { memo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KindTile } from '@/components/kinds';
import { ROW_CARD, RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Archive, ClockAlert, Trash } from '@/components/ui/icons';
import { SwipeRow, type RowAction } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Account } from '@/domain/account';
import { isStale } from '@/domain/age';
import { hasEnded, isPaidOff, type Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { useAppState } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { useAccountRemoval } from '../accounts/useAccountRemoval';
import { useNavigator } from '../navigation/routes';

function Age({ account }: { account: Account }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const stale = isStale(account, account.valuedOn, today);
  return (
    <View className="flex-row items-center gap-1">
      {stale && (
        <View role="img" aria-label={t('dashboard.stale')} testID="stale-mark">
          <Icon glyph={ClockAlert} color="caution" size={14} />
        </View>
      )}
      <Text variant="caption" className={cn('shrink', stale && 'text-caution')}>
        {t('dashboard.updated', { age: format.age(account.valuedOn, today) })}
      </Text>
    </View>
  );
}

export interface AccountRowProps {
  account: Account;
  /** A word for an account that the snapshot measured from lacks. */
  change: Money | 'new' | 'newlyListed' | 'backIn';
  showsAge: boolean;
  /** Says which way is better. */
  side: Side;
}

export const AccountRow = memo(function AccountRow({
  account,
  change,
  side,
  showsAge,
}: AccountRowProps): ReactElement {
  const t = useTranslate();
  const navigator = useNavigator();
  const removal = useAccountRemoval();
  const archive = (): void => void removal.archive(account);
  const actions: RowAction[] = [
    { label: t('account.archive'), glyph: Archive, onPress: archive },
    { label: t('delete'), glyph: Trash, destructive: true, onPress: () => void removal.remove(account) },
  ];
  return (
    <SwipeRow actions={actions} id={account.id}>
      {(isOpen) => (
        <View className="rounded-2xl bg-card">
          <Touchable
            onPress={() => !isOpen && navigator.navigate('AccountEditor', { accountId: account.id })}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            className={ROW_CARD}
            testID="account-row"
          >
            <KindTile kind={account.kind} />
            <RowBody
              title={account.name}
              subtitle={
                isPaidOff(account) ? (
                  <Text variant="caption" className="text-gain">
                    {t('dashboard.paidOff')}
                  </Text>
                ) : (
                  showsAge && <Age account={account} />
                )
              }
            >
              <Amount value={account.balance} />
              {typeof change === 'string' ? (
                <Text variant="caption">{t(`dashboard.${change}`)}</Text>
              ) : (
                change !== 0n && <Amount value={change} changeOf={side} variant="caption" />
              )}
            </RowBody>
          </Touchable>
          {hasEnded(account) && (
            <Button
              small
              look="link"
              glyph={Archive}
              label={t('account.archive')}
              aria-label={t('dashboard.archiveLabel', { name: account.name })}
              onPress={archive}
              className="rounded-none border-t border-line"
              testID="archive-paid-off"
            />
          )}
        </View>
      )}
    </SwipeRow>
  );
});

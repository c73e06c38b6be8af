import { useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { ROW_CARD, RowBody, SectionLabel } from '@/components/Row';
import { Button, IconButton } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { ChevronDown, ChevronUp } from '@/components/ui/icons';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/components/Words';
import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { factorAt } from '@/domain/factor';
import { shares } from '@/domain/money';
import { monthsUpTo } from '@/domain/position';
import { useKindHistory } from '@/hooks/useKindHistory';
import { useActions, usePosition, useTimeline } from '@/hooks/useTracker';

import { BalanceHistory, usePaging } from './BalanceHistory';
import { Equity, KindSummary } from './KindSummary';
import { useReport } from '../feedback';
import type { ScreenProps } from '../navigation/routes';

/** Buttons rather than dragging, so that a screen reader or a keyboard can reorder too. */
function ReorderRow({
  account,
  index,
  total,
}: {
  account: Account;
  index: number;
  total: number;
}): ReactElement {
  const t = useWords();
  const actions = useActions();
  const report = useReport();
  const { id, name } = account;
  async function move(step: -1 | 1): Promise<void> {
    if (!report(await actions.moveAccount(id, step))) return;
    AccessibilityInfo.announceForAccessibility(
      t('kindScreen.moved', { name, position: index + step + 1, total }),
    );
  }
  return (
    <View className={ROW_CARD} testID="kind-account">
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
      <IconButton
        label={t('kindScreen.moveUp', { name })}
        glyph={ChevronUp}
        disabled={index === 0}
        onPress={() => move(-1)}
        className="bg-field"
      />
      <IconButton
        label={t('kindScreen.moveDown', { name })}
        glyph={ChevronDown}
        disabled={index === total - 1}
        onPress={() => move(1)}
        className="bg-field"
      />
    </View>
  );
}

export function KindScreen({ navigation, route }: ScreenProps<'Kind'>): ReactElement {
  const t = useWords();
  const { kind } = route.params;
  const [isReordering, setReordering] = useState(false);
  const format = useFormat();
  const accounts = usePosition().active.filter((account) => account.kind === kind);
  const accountShares = shares(accounts.map((account) => account.balance));
  const paging = usePaging();
  const { visible } = useTimeline();
  const needed = Math.max(paging.shown + 1, monthsUpTo<{ date: Day }>(usePosition(), visible).length);
  const loaded = useKindHistory(useMemo(() => visible.slice(0, needed), [visible, needed]));
  const history = useMemo(
    () => loaded.value?.map((point) => ({ ...point, kind, balance: point.byKind[kind] ?? 0n })),
    [loaded.value, kind],
  );

  return (
    <Page title={t(`kinds.${kind}`)} onBack={navigation.goBack}>
      <PageScroll>
        <KindSummary kind={kind} history={history} />
        {kind === 'real_estate' && <Equity />}
        <View className="gap-2">
          <Spread>
            <SectionLabel>{t('kindScreen.accounts')}</SectionLabel>
            {accounts.length > 1 && (
              <Button
                small
                look="link"
                label={t(isReordering ? 'kindScreen.done' : 'kindScreen.reorder')}
                onPress={() => setReordering(!isReordering)}
              />
            )}
          </Spread>
          {accounts.map((account, index) =>
            isReordering ? (
              <ReorderRow key={account.id} account={account} index={index} total={accounts.length} />
            ) : (
              <Touchable
                key={account.id}
                onPress={() => navigation.navigate('AccountEditor', { accountId: account.id })}
                className={ROW_CARD}
                testID="kind-account"
              >
                <RowBody
                  title={account.name}
                  subtitle={account.factor && format.factor(factorAt(account.factor, account.balance))}
                >
                  <Amount value={account.balance} />
                  <Text variant="caption">{format.share(accountShares[index] ?? 0, account.balance)}</Text>
                </RowBody>
              </Touchable>
            ),
          )}
          <Button
            small
            look="soft"
            label={t('dashboard.addAccount')}
            onPress={() => navigation.navigate('AccountEditor', { kind })}
            className="self-center"
          />
        </View>
        <BalanceHistory title={t('kindScreen.history')} loaded={{ ...loaded, value: history }} {...paging} />
      </PageScroll>
    </Page>
  );
}

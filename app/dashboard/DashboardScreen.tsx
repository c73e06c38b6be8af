import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';

import { KindHeading } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/host';
import { Archive } from '@/components/ui/icons';
import type { ListRef } from '@/components/ui/List';
import { PageList, TabPage } from '@/components/ui/Page';
import { activeAccounts, type Account } from '@/domain/account';
import { isAgeWorthKnowing, lastTypedOn } from '@/domain/age';
import { pairOf } from '@/domain/comparison';
import type { Day } from '@/domain/day';
import { groupByKind, sideOf, type Kind, type Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { accountsInOne, wasListedBefore, type AccountSpans } from '@/domain/movement';
import type { Position } from '@/domain/position';
import { linesByAccount } from '@/domain/snapshot';
import { useAccountSpans } from '@/hooks/useSnapshotLines';
import { useAppState, usePosition } from '@/hooks/useTracker';
import { hasGoalNews } from '@/store/selectors';

import { AccountRow, type AccountRowProps } from './AccountRow';
import { LiveBreakdown, Overview } from './Overview';
import { useNavigator } from '../navigation/routes';

type Item = { key: string } & (
  | { type: 'heading'; kind: Kind; total: Money }
  | { type: 'account'; row: AccountRowProps }
  | { type: 'breakdown' }
);

/** The assets' breakdown is in the header. Someone who owes more than they own sees their debts' rows first. */
function itemsOf(
  { active, byKind, totals, baseline, date }: Position,
  today: Day,
  alreadyHad: readonly string[],
  spans?: AccountSpans,
): Item[] {
  const before = baseline && linesByAccount(baseline.lines);
  const typedOn = lastTypedOn(active, today);
  function rowOf(account: Account): Item {
    const line = before?.get(account.id);
    const { a, b, side } = pairOf(line, account);
    const first = alreadyHad.includes(account.id) ? 'newlyListed' : 'new';
    const arrival = before && spans && (wasListedBefore(spans, account.id, date) ? 'backIn' : first);
    const change = line ? b - a : (arrival ?? 0n);
    return {
      type: 'account',
      key: account.id,
      row: { account, side, change, showsAge: isAgeWorthKnowing(account, typedOn, today) },
    };
  }
  const itemsOn = (side: Side): Item[] =>
    groupByKind(active.filter(({ kind }) => sideOf(kind) === side)).flatMap(({ kind, items }) => [
      { type: 'heading', key: kind, kind, total: byKind[kind] ?? 0n },
      ...items.map(rowOf),
    ]);
  const [assets, debts] = [itemsOn('asset'), itemsOn('liability')];
  if (debts.length > 0) debts.unshift({ type: 'breakdown', key: 'breakdown' });
  return totals.netWorth < 0n ? [...debts, ...assets] : [...assets, ...debts];
}

function renderItem({ item }: { item: Item }): ReactElement {
  if (item.type === 'heading') return <KindHeading kind={item.kind} total={item.total} />;
  return (
    <View className={item.type === 'breakdown' ? 'pt-3' : 'pb-2'}>
      {item.type === 'breakdown' ? <LiveBreakdown side="liability" /> : <AccountRow {...item.row} />}
    </View>
  );
}

const keyOf = (item: Item): string => item.key;

function ArchiveLink(): ReactElement | null {
  const t = useTranslate();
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
  const position = usePosition();
  const { baseline, lines } = position;
  const spans = useAccountSpans(
    useMemo(() => accountsInOne(baseline?.lines ?? lines, lines), [baseline, lines]),
  ).value;
  const today = useAppState((state) => state.today);
  const alreadyHad = useAppState((state) => state.settings.alreadyHad);
  const items = useMemo(
    () => itemsOf(position, today, alreadyHad, spans),
    [position, today, alreadyHad, spans],
  );
  const list = useRef<ListRef>(null);
  useScrollToTop(list);
  const awaitsFirstSnapshot = position.active.length > 0 && !position.last;
  const isTopWanted = useAppState(hasGoalNews) || awaitsFirstSnapshot;
  useEffect(() => void (isTopWanted && list.current?.scrollToOffset({ offset: 0 })), [isTopWanted]);
  return (
    <TabPage>
      <PageList
        headerEstimate={650}
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={Overview}
        ListFooterComponent={ArchiveLink}
      />
    </TabPage>
  );
}

import { useMemo, type ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Page, PageScroll } from '@/components/ui/Page';
import type { Day } from '@/domain/day';
import { monthsUpTo } from '@/domain/position';
import { useKindHistory } from '@/hooks/useKindHistory';
import { usePosition, useTimeline } from '@/hooks/useTracker';

import { BalanceHistory, usePaging } from './BalanceHistory';
import { KindAccounts } from './KindAccounts';
import { Equity, KindSummary } from './KindSummary';
import type { ScreenProps } from '../navigation/routes';

export function KindScreen({ navigation, route }: ScreenProps<'Kind'>): ReactElement {
  const t = useTranslate();
  const { kind } = route.params;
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
        <KindAccounts kind={kind} />
        <BalanceHistory title={t('kindScreen.history')} loaded={{ ...loaded, value: history }} {...paging} />
      </PageScroll>
    </Page>
  );
}

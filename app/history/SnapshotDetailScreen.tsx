import { useMemo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { Breakdown } from '@/components/Breakdown';
import { useFormat } from '@/components/Format';
import { Hero } from '@/components/Hero';
import { KindHeading, KindTile } from '@/components/kinds';
import { LockedHistory } from '@/components/Locked';
import { ROW_CARD, RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Pending } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { FileText, Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page, PageList, PageScroll } from '@/components/ui/Page';
import { groupByKind, type Kind, type Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { accountsInOne } from '@/domain/movement';
import type { FullSnapshot, Snapshot, SnapshotLine } from '@/domain/snapshot';
import { findUnlocked } from '@/domain/timeline';
import { kindTotalsOf } from '@/domain/totals';
import { useAccountSpans, useSnapshotPair } from '@/hooks/useSnapshotLines';
import { useTimeline } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { SnapshotActions } from './SnapshotActions';
import { WhatMoved } from './WhatMoved';
import type { ScreenProps } from '../navigation/routes';
import { UnfinishedCorrection } from '../snapshot/Unfinished';

/** A side stands for its breakdown, and a kind for its heading. */
type Item =
  | { type: 'side'; key: Side }
  | { type: 'kind'; key: Kind; total: Money }
  | { type: 'line'; key: string; line: SnapshotLine };

function itemsOf({ lines, totalLiabilities }: FullSnapshot): Item[] {
  const sides: Side[] = totalLiabilities > 0n ? ['asset', 'liability'] : ['asset'];
  const byKind = kindTotalsOf(lines);
  return [
    ...sides.map((key): Item => ({ type: 'side', key })),
    ...groupByKind(lines).flatMap(({ kind, items }): Item[] => [
      { type: 'kind', key: kind, total: byKind[kind] ?? 0n },
      ...items.map((line): Item => ({ type: 'line', key: `line ${line.accountId}`, line })),
    ]),
  ];
}

function Line({ kind, accountName, balance, factor }: SnapshotLine): ReactElement {
  const format = useFormat();
  return (
    <View accessible className={cn(ROW_CARD, 'mb-2')} testID="snapshot-line">
      <KindTile kind={kind} />
      <RowBody title={accountName} subtitle={factor && format.factor(factor)}>
        <Amount value={balance} />
      </RowBody>
    </View>
  );
}

function Detail({ snapshot, before }: { snapshot: Snapshot; before?: Snapshot }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const pair = useSnapshotPair(snapshot, before);
  const [full, fullBefore] = pair.value ?? [];
  const spans = useAccountSpans(
    useMemo(
      () => (full && fullBefore ? accountsInOne(fullBefore.lines, full.lines) : []),
      [full, fullBefore],
    ),
  );
  const loaded = full ? spans : pair;
  const isLoaded = loaded.value !== undefined;
  const items = useMemo(() => (full && isLoaded ? itemsOf(full) : []), [full, isLoaded]);
  const since = (earlier: Snapshot): string =>
    t('dashboard.since', {
      change: format.change(earlier.netWorth, snapshot.netWorth),
      date: format.recentDay(earlier.date, snapshot.date),
    });

  const header = (
    <View className="gap-3">
      <Hero
        totals={snapshot}
        pill={before && { text: since(before), change: snapshot.netWorth - before.netWorth }}
        testIDPrefix="detail-"
      />
      {snapshot.note !== '' && <Notice glyph={FileText} tone="muted" body={snapshot.note} />}
      {snapshot.currency !== format.currency && (
        <Notice glyph={Info} tone="caution" body={t('detail.savedUnder', { code: snapshot.currency })} />
      )}
      <UnfinishedCorrection of={snapshot.id} />
      {full && fullBefore && spans.value && (
        <WhatMoved before={fullBefore} after={full} spans={spans.value} />
      )}
      {!loaded.value && <Pending {...loaded} />}
      {(loaded.value || loaded.error !== undefined) && (
        <SnapshotActions snapshot={snapshot} lines={full?.lines} />
      )}
    </View>
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'line') return <Line {...item.line} />;
    if (item.type === 'kind') return <KindHeading kind={item.key} total={item.total} />;
    return (
      <View className="pt-3">
        <Breakdown
          side={item.key}
          lines={full?.lines ?? []}
          linesBefore={fullBefore?.lines}
          testIDPrefix="detail-kind"
        />
      </View>
    );
  }
  return (
    <PageList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}

export function SnapshotDetailScreen({ navigation, route }: ScreenProps<'SnapshotDetail'>): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const timeline = useTimeline();
  const { visible, lockedCount } = timeline;
  const snapshot = findUnlocked(timeline, route.params.snapshotId);
  return (
    <Page title={snapshot ? format.day(snapshot.date) : t('tabs.History')} onBack={navigation.goBack}>
      {snapshot ? (
        <Detail snapshot={snapshot} before={visible.find((_, index) => visible[index - 1] === snapshot)} />
      ) : (
        // It has just been deleted, or a new date or a lapse has moved it into the locked range.
        <PageScroll>
          {lockedCount > 0 && (
            <LockedHistory count={lockedCount} onUnlock={() => navigation.navigate('Paywall')} />
          )}
        </PageScroll>
      )}
    </Page>
  );
}

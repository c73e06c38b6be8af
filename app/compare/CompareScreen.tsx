import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';

import { LockedFeature } from '@/components/Locked';
import { useTranslate } from '@/components/Translation';
import { IconButton } from '@/components/ui/Button';
import { EmptyState, Pending } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { ArrowLeftRight } from '@/components/ui/icons';
import { Page, PageList, PageScroll } from '@/components/ui/Page';
import { compareAccounts, compareKinds } from '@/domain/comparison';
import type { FullSnapshot, Snapshot } from '@/domain/snapshot';
import { unlockedSnapshots } from '@/domain/timeline';
import { useSnapshotPair } from '@/hooks/useSnapshotLines';
import { useAppState, useTimeline } from '@/hooks/useTracker';

import { CompareSummary } from './CompareSummary';
import { CompareRow, TableHeading, useColumns, type TableRow } from './CompareTable';
import { Shortcuts } from './Shortcuts';
import { SnapshotPicker } from './SnapshotPicker';
import type { ScreenProps } from '../navigation/routes';

/** A heading, or a row. */
type Item = string | TableRow;

const itemsOf = (a: FullSnapshot, b: FullSnapshot, t: TFunction): Item[] => [
  t('compare.accounts'),
  ...compareAccounts(a.lines, b.lines, b.date >= a.date ? 'b' : 'a'),
  t('compare.kinds'),
  ...compareKinds(a.lines, b.lines).map((pair) => ({ ...pair, name: t(`kinds.${pair.kind}`) })),
  t('compare.totals'),
  { name: t('assets'), side: 'asset', a: a.totalAssets, b: b.totalAssets },
  { name: t('liabilities'), side: 'liability', a: a.totalLiabilities, b: b.totalLiabilities },
  { name: t('netWorth'), side: 'asset', a: a.netWorth, b: b.netWorth },
];

function Table({ start }: { start: [Snapshot, Snapshot] }): ReactElement {
  const t = useTranslate();
  const [[a, b], setPair] = useState(start);
  const loaded = useSnapshotPair(a, b);
  const [fullA, fullB] = loaded.value ?? [];
  const items = useMemo(() => (fullA && fullB ? itemsOf(fullA, fullB, t) : []), [fullA, fullB, t]);
  const columns = useColumns(items.filter((item) => typeof item !== 'string'));
  const header = (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-1">
        <SnapshotPicker letter="a" value={a} onChange={(chosen) => setPair([chosen, chosen === b ? a : b])} />
        <IconButton
          label={t('compare.swap')}
          glyph={ArrowLeftRight}
          color="accent"
          onPress={() => setPair([b, a])}
        />
        <SnapshotPicker letter="b" value={b} onChange={(chosen) => setPair([chosen === a ? b : a, chosen])} />
      </View>
      <Shortcuts a={a} b={b} onPair={setPair} />
      <CompareSummary a={a} b={b} full={loaded.value} />
      {!loaded.value && <Pending {...loaded} />}
    </View>
  );
  return (
    <PageList
      headerEstimate={420}
      data={items}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      ListFooterComponent={loaded.value && <View className="h-4 rounded-b-3xl bg-card" />}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <TableHeading title={item} columns={columns} isFirst={index === 0} />
        ) : (
          <CompareRow row={item} columns={columns} />
        )
      }
    />
  );
}

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const t = useTranslate();
  const isUnlocked = useAppState((state) => state.access.compare);
  const timeline = useTimeline();
  const snapshots = unlockedSnapshots(timeline);
  // The given snapshot and the one before it or, for the oldest, the one after. A is the earlier.
  const given = Math.max(
    0,
    snapshots.findIndex(({ id }) => id === (route.params?.snapshotId ?? timeline.visible[0]?.id)),
  );
  const [later, neighbour] = snapshots.slice(Math.min(given, snapshots.length - 2));
  const earlier = snapshots.find(({ id }) => id === route.params?.earlierId) ?? neighbour;
  return (
    <Page title={t('compare.title')} onBack={navigation.goBack}>
      {isUnlocked && earlier && later ? (
        <Table start={[earlier, later]} />
      ) : (
        <PageScroll>
          {isUnlocked ? (
            <EmptyState glyph={ArrowLeftRight} title={t('compare.needTwo')} body={t('charts.needTwoBody')} />
          ) : (
            <LockedFeature feature="compare" onUnlock={() => navigation.navigate('Paywall')} />
          )}
        </PageScroll>
      )}
    </Page>
  );
}

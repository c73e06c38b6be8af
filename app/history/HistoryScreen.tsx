import { useRoute, useScrollToTop, type RouteProp } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockedHistory } from '@/components/Locked';
import { SectionLabel } from '@/components/Row';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Camera, Download, History } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { PageList, TabPage, TabTitle } from '@/components/ui/Page';
import { yearOf } from '@/domain/day';
import type { Snapshot } from '@/domain/snapshot';
import { useAppState, useLockedCount, useVisibleSnapshots } from '@/hooks/useApp';
import { offersReminders, unbackedCount } from '@/store/selectors';

import { useNavigator, type TabRoutes } from '../navigation/routes';
import { ReminderOffer } from '../reminders/ReminderNotices';
import { useShareFile } from '../settings/useBackup';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';
import { HistoryRow, LockedRow } from './HistoryRow';

type Item = { key: string } & (
  | { type: 'year' | 'unlock' | 'locked' }
  | { type: 'snapshot'; snapshot: Snapshot; before?: Snapshot; isFirst: boolean }
);

/** A locked row carries nothing of its snapshot, and no visible row is measured against one. */
function itemsOf(snapshots: readonly Snapshot[], lockedCount: number): Item[] {
  const items: Item[] = [];
  snapshots.forEach((snapshot, index) => {
    const year = yearOf(snapshot.date);
    if (!snapshots[index - 1]?.date.startsWith(year)) items.push({ type: 'year', key: year });
    const before = snapshots[index + 1];
    items.push({
      type: 'snapshot',
      key: snapshot.date,
      snapshot,
      before,
      isFirst: !before && lockedCount === 0,
    });
  });
  if (lockedCount > 0) items.push({ type: 'unlock', key: 'unlock' });
  for (let index = 0; index < lockedCount; index += 1) items.push({ type: 'locked', key: `locked-${index}` });
  return items;
}

function BackupHint({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice glyph={Download} tone="muted" body={t('history.backupHint', { count })} testID="backup-hint">
      <Button
        small
        look="link"
        label={t('backup.make')}
        onPress={useShareFile('shareBackup')}
        className="-my-3 ml-6"
      />
    </Notice>
  );
}

function Header(): ReactElement {
  const { t } = useTranslation();
  const offers = useAppState(offersReminders);
  const unbacked = useAppState(unbackedCount);
  return (
    <View className="gap-2">
      <TabTitle>{t('tabs.History')}</TabTitle>
      {offers && <ReminderOffer />}
      {!offers && unbacked > 0 && <BackupHint count={unbacked} />}
    </View>
  );
}

function Empty(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={History} title={t('history.emptyTitle')} body={t('history.emptyBody')}>
      <Button label={t('dashboard.saveSnapshot')} glyph={Camera} onPress={useStartSnapshot()} />
    </EmptyState>
  );
}

/** A snapshot among the first few rows is shown by scrolling to the top. */
const NEAR_TOP = 5;

export function HistoryScreen(): ReactElement {
  const navigator = useNavigator();
  const saved = useRoute<RouteProp<TabRoutes, 'History'>>().params?.saved;
  const snapshots = useVisibleSnapshots();
  const lockedCount = useLockedCount();
  const items = useMemo(() => itemsOf(snapshots, lockedCount), [snapshots, lockedCount]);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  const showSaved = useEffectEvent(() => {
    const index = items.findIndex((item) => item.key === saved?.date);
    if (index < NEAR_TOP) list.current?.scrollToOffset({ offset: 0 });
    else void list.current?.scrollToIndex({ index, viewPosition: 0.4 });
  });
  useEffect(() => {
    if (!saved) return;
    // After the list has been laid out again.
    const frame = requestAnimationFrame(() => showSaved());
    return () => cancelAnimationFrame(frame);
  }, [saved]);

  const unlock = (): void => navigator.navigate('Paywall');
  function renderItem({ item }: { item: Item }): ReactElement {
    if (item.type === 'year') return <SectionLabel>{item.key}</SectionLabel>;
    return (
      <View className="pb-2">
        {item.type === 'snapshot' && (
          <HistoryRow snapshot={item.snapshot} before={item.before} isFirst={item.isFirst} />
        )}
        {item.type === 'unlock' && <LockedHistory count={lockedCount} onUnlock={unlock} />}
        {item.type === 'locked' && <LockedRow onPress={unlock} />}
      </View>
    );
  }

  return (
    <TabPage>
      <PageList
        ref={list}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        ListEmptyComponent={Empty}
      />
    </TabPage>
  );
}

import { useRoute, useScrollToTop, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';

import { LockedHistory } from '@/components/Locked';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Camera, Download, History } from '@/components/ui/icons';
import type { ListRef } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { PageList, TabPage, TabTitle } from '@/components/ui/Page';
import type { Day } from '@/domain/day';
import { useActions, useAppState, useTimeline } from '@/hooks/useTracker';
import { offersReminders, unbackedCount } from '@/store/selectors';

import { historyItems, type HistoryItem } from './historyItems';
import { FutureRow, HistoryRow, LockedRow, MissedRow } from './HistoryRow';
import { YearHeading } from './YearHeading';
import { useReport } from '../feedback';
import { useExport, withNewPhoneWarning } from '../files/useExport';
import { useNavigator, type TabRoutes } from '../navigation/routes';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

function BackupHint({ count }: { count: number }): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const report = useReport();
  return (
    <Notice
      glyph={Download}
      tone="muted"
      body={withNewPhoneWarning(t('history.backupHint', { count }))}
      testID="backup-hint"
    >
      <Button
        small
        look="link"
        label={t('backup.make')}
        onPress={useExport('exportBackup')}
        className="-my-2 grow"
      />
      <Button
        small
        look="link"
        label={t('history.notNow')}
        onPress={async () => report(await actions.putOffBackup())}
        className="-my-2 grow"
        testID="backup-later"
      />
    </Notice>
  );
}

function Header(): ReactElement {
  const t = useTranslate();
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
  const t = useTranslate();
  return (
    <EmptyState glyph={History} title={t('history.emptyTitle')} body={t('history.emptyBody')}>
      <Button label={t('dashboard.saveSnapshot')} glyph={Camera} onPress={useStartSnapshot()} />
    </EmptyState>
  );
}

/** A snapshot among the first few rows is shown by scrolling to the top. */
const NEAR_TOP = 3;

const keyOf = (item: HistoryItem): string => item.key;

function Row({ item, savedDate }: { item: HistoryItem; savedDate?: Day }): ReactElement {
  const navigator = useNavigator();
  const unlock = (): void => navigator.navigate('Paywall');
  if (item.type === 'year') return <YearHeading year={item.key} period={item.period} />;
  return (
    <View className="pb-2">
      {item.type === 'snapshot' && <HistoryRow {...item.row} isJustSaved={item.key === savedDate} />}
      {item.type === 'future' && <FutureRow snapshot={item.snapshot} />}
      {item.type === 'missed' && <MissedRow months={item.months} />}
      {item.type === 'unlock' && <LockedHistory count={item.count} onUnlock={unlock} />}
      {item.type === 'locked' && <LockedRow onPress={unlock} />}
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const saved = useRoute<RouteProp<TabRoutes, 'History'>>().params?.saved;
  const timeline = useTimeline();
  const items = useMemo(() => historyItems(timeline), [timeline]);
  const list = useRef<ListRef>(null);
  useScrollToTop(list);

  const savedIndex = saved ? items.findIndex((item) => item.key === saved.date) : -1;
  const showSaved = useEffectEvent(() => {
    if (savedIndex < NEAR_TOP) list.current?.scrollToOffset({ offset: 0 });
    else void list.current?.scrollToIndex({ index: savedIndex, viewPosition: 0.4 });
  });
  useEffect(() => {
    if (!saved) return;
    // After the list has been laid out again.
    const frame = requestAnimationFrame(() => showSaved());
    return () => cancelAnimationFrame(frame);
  }, [saved]);

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <Row item={item} savedDate={saved?.date} />,
    [saved],
  );
  return (
    <TabPage>
      <PageList
        headerEstimate={100}
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={Header}
        ListEmptyComponent={Empty}
      />
    </TabPage>
  );
}

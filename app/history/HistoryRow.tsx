import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount, WorthChange } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { ROW_CARD, RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/Confirm';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Calendar, Lock } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Day } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';
import type { Snapshot } from '@/domain/snapshot';
import { useAppState, useTracker } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import { useNavigator } from '../navigation/routes';

export interface HistoryRowProps {
  snapshot: Snapshot;
  before?: Snapshot;
  isHighest: boolean;
}

export const HistoryRow = memo(function HistoryRow(
  props: HistoryRowProps & { isJustSaved: boolean },
): ReactElement {
  const { snapshot, before, isHighest, isJustSaved } = props;
  const t = useTranslate();
  const navigator = useNavigator();
  const remarks = (
    <>
      {isHighest && (
        <Text variant="caption" className="text-gain">
          {t('history.highest')}
        </Text>
      )}
      {snapshot.note !== '' && (
        <Text variant="caption" numberOfLines={1} testID="history-note">
          {snapshot.note}
        </Text>
      )}
    </>
  );
  return (
    <Touchable
      onPress={() => navigator.navigate('SnapshotDetail', { snapshotId: snapshot.id })}
      accessibilityHint={isJustSaved ? t('history.justSaved') : undefined}
      className={cn(ROW_CARD, 'border', isJustSaved ? 'border-accent' : 'border-card')}
      testID="history-row"
    >
      <RowBody title={useFormat().day(snapshot.date)} subtitle={remarks}>
        <Amount value={snapshot.netWorth} withCode />
        {before ? (
          <WorthChange from={before.netWorth} to={snapshot.netWorth} />
        ) : (
          <Text variant="caption">{t('history.first')}</Text>
        )}
      </RowBody>
    </Touchable>
  );
});

export function FutureRow({
  snapshot: { id: snapshotId, date, netWorth },
}: {
  snapshot: Snapshot;
}): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const today = useAppState((state) => state.today);
  const mark = (
    <Text variant="caption" className="font-dm-bold text-caution">
      {t('history.future')}
    </Text>
  );
  return (
    <View className="mt-2 rounded-2xl bg-card" testID="history-future">
      <Touchable
        onPress={() => navigator.navigate('SnapshotDetail', { snapshotId })}
        className={ROW_CARD}
        testID="history-row"
      >
        <RowBody title={format.day(date)} subtitle={mark}>
          <Amount value={netWorth} withCode />
        </RowBody>
      </Touchable>
      <Text variant="caption" className="px-4 pb-3">
        {t('history.futureBody')}
      </Text>
      <Button
        small
        look="link"
        glyph={Calendar}
        label={t('history.changeDate')}
        aria-label={t('history.changeDateOf', { date: format.day(date) })}
        onPress={() => navigator.navigate('SnapshotEditor', { snapshotId, date: today })}
        className="rounded-none border-t border-line"
        testID="history-change-date"
      />
    </View>
  );
}

/** Takes the last days of the months, newest first, and opens the sheet on the first of them. */
export function MissedRow({ months }: { months: readonly Day[] }): ReactElement {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const [date = '', earliest = ''] = [months[0], months.at(-1)];

  async function add(): Promise<void> {
    const draft = store.getState().drafts[NEW_SNAPSHOT];
    if (draft && draft.date !== date) {
      const question = {
        title: t('history.draftTitle'),
        body: t('history.draftBody'),
        yes: t('discard.yes'),
      };
      if (!(await confirm(question)) || (await actions.keepDraft(NEW_SNAPSHOT, null)) !== 'saved') return;
    }
    navigator.navigate('SnapshotConfirm', { date });
  }

  return (
    <Touchable
      onPress={add}
      className="flex-row items-center gap-3 rounded-2xl border border-dashed border-outline px-4 py-2"
      testID="history-missed"
    >
      <Text className="flex-1 text-muted">
        {months.length === 1
          ? t('history.missed', { month: format.day(date, 'longMonth') })
          : t('history.missedMany', {
              from: format.day(earliest, 'monthYear'),
              to: format.day(date, 'monthYear'),
            })}
      </Text>
      <Text variant="control" className="text-accent">
        {t('history.add')}
      </Text>
    </Touchable>
  );
}

/** Holds only grey bars: on Android the blur is a tint, and a screen reader sees through any blur. */
export function LockedRow({ onPress }: { onPress(): void }): ReactElement {
  const t = useTranslate();
  return (
    <Touchable
      aria-label={t('history.lockedRow')}
      onPress={onPress}
      className={cn(ROW_CARD, 'justify-between overflow-hidden')}
      testID="history-row-locked"
    >
      <View className="h-3 w-20 rounded-full bg-outline opacity-50" />
      <View className="items-end gap-2 opacity-50">
        <View className="h-3 w-28 rounded-full bg-outline" />
        <View className="h-2 w-16 rounded-full bg-outline" />
      </View>
      <BlurView intensity={25} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 items-center justify-center">
        <Icon glyph={Lock} color="muted" />
      </View>
    </Touchable>
  );
}

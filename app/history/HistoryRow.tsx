import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Change } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { ROW_CARD, RowBody } from '@/components/Row';
import { Icon } from '@/components/ui/Icon';
import { Lock } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Snapshot } from '@/domain/snapshot';
import { cn } from '@/utils/cn';

import { useNavigator } from '../navigation/routes';

interface HistoryRowProps {
  snapshot: Snapshot;
  before?: Snapshot;
  isFirst: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  snapshot,
  before,
  isFirst,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const note = snapshot.note ? (
    <Text variant="caption" numberOfLines={1}>
      {snapshot.note}
    </Text>
  ) : null;
  return (
    <Touchable
      onPress={() => navigator.navigate('SnapshotDetail', { snapshotId: snapshot.id })}
      className={ROW_CARD}
      testID="history-row"
    >
      <RowBody title={useFormat().day(snapshot.date)} subtitle={note}>
        <Amount value={snapshot.netWorth} withCode />
        {before && <Change from={before.netWorth} to={snapshot.netWorth} />}
        {isFirst && <Text variant="caption">{t('history.first')}</Text>}
      </RowBody>
    </Touchable>
  );
});

/** Holds only grey bars: on Android the blur is a tint, and a screen reader sees through any blur. */
export function LockedRow({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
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

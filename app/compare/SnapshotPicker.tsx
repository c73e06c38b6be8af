import { useState, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { ROW_CARD, RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { View } from '@/components/ui/host';
import { Sheet, SheetHeader, SheetList } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Snapshot } from '@/domain/snapshot';
import { unlockedSnapshots } from '@/domain/timeline';
import { useTimeline } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

interface SnapshotPickerProps {
  letter: 'a' | 'b';
  value: Snapshot;
  onChange(snapshot: Snapshot): void;
}

/** It opens with this many newer snapshots above the chosen one. */
const ROWS_ABOVE = 2;

export function SnapshotPicker({ letter, value, onChange }: SnapshotPickerProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const snapshots = unlockedSnapshots(useTimeline());
  const [isOpen, setOpen] = useState(false);
  const label = t('compare.choose', { letter: t(`compare.${letter}`) });
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        className="grow basis-[6.5rem] rounded-xl border border-line bg-field px-3 py-2"
        testID={`compare-${letter}`}
      >
        <Text variant="caption">{label}</Text>
        <Text variant="control">{format.day(value.date)}</Text>
      </Touchable>
      {isOpen && (
        <Sheet tall label={label} onClose={close}>
          <SheetHeader title={label} onClose={close} />
          <View role="radiogroup" aria-label={label} className="flex-1">
            <SheetList
              data={snapshots}
              initialScrollIndex={Math.max(0, snapshots.indexOf(value) - ROWS_ABOVE)}
              extraData={value}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <Touchable
                  role="radio"
                  aria-checked={item === value}
                  testID="compare-option"
                  onPress={() => {
                    close();
                    onChange(item);
                  }}
                  className={cn(
                    ROW_CARD,
                    'mb-2 min-h-13 border',
                    item === value ? 'border-accent bg-accent-wash' : 'border-line',
                  )}
                >
                  <RowBody title={format.day(item.date)}>
                    <Amount value={item.netWorth} variant="control" />
                  </RowBody>
                </Touchable>
              )}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

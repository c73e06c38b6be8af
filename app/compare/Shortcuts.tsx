import { type ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/host';
import { aYearEarlier, yearsOf } from '@/domain/period';
import type { Snapshot } from '@/domain/snapshot';
import { useTimeline } from '@/hooks/useTracker';

interface ShortcutsProps {
  a: Snapshot;
  b: Snapshot;
  onPair(pair: [Snapshot, Snapshot]): void;
}

/** Each keeps the later snapshot, and measures from where its period does. */
export function Shortcuts({ a, b, onPair }: ShortcutsProps): ReactElement {
  const t = useTranslate();
  const later = a.date > b.date ? a : b;
  const { visible } = useTimeline();
  const starts = {
    yearEarlier: aYearEarlier(visible, later),
    startOfYear: yearsOf(visible).find(({ points }) => points.includes(later))?.start,
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['yearEarlier', 'startOfYear'] as const).map((name) => {
        const base = starts[name] ?? later;
        return (
          base !== later && (
            <Button
              key={name}
              small
              look={base === a ? 'tinted' : 'secondary'}
              label={t(`compare.${name}`)}
              onPress={() => onPair([base, later])}
              className="rounded-3xl"
              testID={`compare-${name}`}
            />
          )
        );
      })}
    </View>
  );
}

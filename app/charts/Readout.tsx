import type { ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { FigureLine } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Spread } from '@/components/ui/Card';
import { usePalette } from '@/components/ui/Display';
import { Pending } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { KINDS_OF, type Side } from '@/domain/kind';
import type { Snapshot } from '@/domain/snapshot';
import { kindTotalsOf } from '@/domain/totals';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import { useSnapshotPair } from '@/hooks/useSnapshotLines';

export const SIDE_COLORS = { asset: 'green', liability: 'loss' } as const;

/** The marked snapshot's two totals, each with its kinds. It changes all at once, when the kinds are there. */
export function Readout({ snapshot }: { snapshot: Snapshot }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const palette = usePalette();
  const loaded = useSnapshotPair(snapshot);
  const [shown] = useFrozenWhile(loaded.value, !loaded.value && !loaded.error) ?? [];
  if (!shown) return <Pending {...loaded} />;
  const byKind = kindTotalsOf(shown.lines);
  const part = (side: Side, name: 'assets' | 'liabilities', total: Snapshot['netWorth']): ReactElement => (
    <>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette[SIDE_COLORS[side]] }} />
        <View className="flex-1">
          <FigureLine label={t(name)}>
            <Amount value={total} />
          </FigureLine>
        </View>
      </View>
      {KINDS_OF[side]
        .filter((kind) => byKind[kind])
        .map((kind) => (
          <Spread key={kind} accessible className="py-0.5 pl-[18px]">
            <Text variant="caption">{t(`kinds.${kind}`)}</Text>
            <Amount value={byKind[kind] ?? 0n} variant="caption" />
          </Spread>
        ))}
    </>
  );
  return (
    <View testID="chart-legend">
      <Text variant="caption">{format.day(shown.date)}</Text>
      {part('asset', 'assets', shown.totalAssets)}
      {part('liability', 'liabilities', shown.totalLiabilities)}
    </View>
  );
}

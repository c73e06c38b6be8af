import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KINDS_OF, type Kind, type Side } from '@/domain/kind';
import { shares, type Money } from '@/domain/money';
import type { KindTotals } from '@/domain/totals';
import { cn } from '@/utils/cn';

import { Amount } from './Amount';
import { useFormat } from './Format';
import { KIND_LOOKS, KindTile } from './kinds';
import { Card, Spread } from './ui/Card';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useIsCramped, usePageWidth, usePalette } from './ui/Display';

interface Slice {
  kind: Kind;
  side: Side;
  /** Undefined when the kind has no accounts. */
  total: Money | undefined;
  share: number;
  change: Money | undefined;
  offersAdd: boolean;
}

const TALLEST_BAR = 56;
const FLATTEST_BAR = 4;
/** Below this page width, five columns need smaller figures. */
const ROOMY_WIDTH = 340;

function Figures({ slice, small }: { slice: Slice; small?: boolean }): ReactElement {
  const { t } = useTranslation();
  const variant = small ? 'control' : 'strong';
  return (
    <>
      {slice.offersAdd ? (
        <Text variant={variant} className="text-accent">
          {t('breakdown.add')}
        </Text>
      ) : (
        <Amount value={slice.total ?? 0n} variant={variant} compact />
      )}
      {slice.change !== undefined && (
        <Amount value={slice.change} changeOf={slice.side} variant="caption" compact />
      )}
    </>
  );
}

function Column({ slice, largestShare }: { slice: Slice; largestShare: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isNarrow = usePageWidth() < ROOMY_WIDTH;
  const height = Math.max(FLATTEST_BAR, (slice.share / (largestShare || 1)) * TALLEST_BAR);
  return (
    <View className="items-center gap-0.5 px-0.5">
      <View
        className="items-center justify-end gap-1"
        style={{ minHeight: largestShare > 0 ? TALLEST_BAR + 24 : 12 }}
      >
        {slice.total !== undefined && (
          <Text variant="caption" className="font-dm-bold text-ink">
            {t('breakdown.share', { percent: slice.share })}
          </Text>
        )}
        <View
          className="w-9 rounded-t-md"
          style={{ height, backgroundColor: palette[slice.total ? KIND_LOOKS[slice.kind].hue : 'line'] }}
        />
      </View>
      <View className="py-1">
        <KindTile kind={slice.kind} size={32} />
      </View>
      <Text variant="caption" className={cn('font-dm-regular text-body', isNarrow && 'tracking-[-0.3px]')}>
        {t(`kinds.${slice.kind}`)}
      </Text>
      <Figures slice={slice} small={isNarrow} />
    </View>
  );
}

function Line({ slice }: { slice: Slice }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-3 py-1.5">
      <KindTile kind={slice.kind} size={32} />
      <Spread className="flex-1">
        <Text className="shrink text-ink">
          {t(`kinds.${slice.kind}`)}
          {slice.total !== undefined && ` · ${t('breakdown.share', { percent: slice.share })}`}
        </Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Figures slice={slice} />
        </View>
      </Spread>
    </View>
  );
}

interface BreakdownProps {
  side: Side;
  now: KindTotals;
  /** The totals that changes are measured from, if there are any. */
  before?: KindTotals;
  /** With it, a kind is a button, and an empty one offers to add an account. */
  onPress?(kind: Kind, isEmpty: boolean): void;
  testIDPrefix: string;
}

/** One side's kinds, side by side. "Other" joins beneath when there is any; at large text sizes all stack. */
export function Breakdown({ side, now, before, onPress, testIDPrefix }: BreakdownProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const kinds = KINDS_OF[side];
  const percents = shares(kinds.map((kind) => now[kind] ?? 0n));
  const slices = kinds.map((kind, index): Slice => ({
    kind,
    side,
    total: now[kind],
    share: percents[index] ?? 0,
    change: before && (kind in now || kind in before) ? (now[kind] ?? 0n) - (before[kind] ?? 0n) : undefined,
    offersAdd: onPress !== undefined && !(kind in now),
  }));
  const main = slices.slice(0, -1);
  const other = slices.slice(-1).filter(({ total, change }) => total !== undefined || change);
  const largestShare = Math.max(...main.map((slice) => slice.share));

  function labelOf({ kind, total, share, change, offersAdd }: Slice): string {
    if (offersAdd) return t('breakdown.addKind', { kind: t(`kinds.${kind}`) });
    const moved = change === undefined ? [] : [t('breakdown.change', { change: format.signed(change) })];
    return [
      t(`kinds.${kind}`),
      format.money(total ?? 0n),
      t(`breakdown.shareOf.${side}`, { percent: share }),
      ...moved,
    ].join(', ');
  }

  function cell(slice: Slice, content: ReactNode): ReactElement {
    const props = {
      'aria-label': labelOf(slice),
      testID: `${testIDPrefix}-${slice.kind}`,
      className: 'grow',
      children: content,
    };
    if (!onPress) return <View key={slice.kind} accessible role="group" {...props} />;
    return <Touchable key={slice.kind} onPress={() => onPress(slice.kind, slice.offersAdd)} {...props} />;
  }

  return (
    <Card className="rounded-3xl px-1.5 pb-3">
      <Text variant="heading" level={2} className="px-3">
        {t(`breakdown.${side}`)}
      </Text>
      {!isCramped && (
        <View className="flex-row flex-wrap">
          {main.map((slice) => cell(slice, <Column slice={slice} largestShare={largestShare} />))}
        </View>
      )}
      {[...(isCramped ? main : []), ...other].map((slice) => cell(slice, <Line slice={slice} />))}
    </Card>
  );
}

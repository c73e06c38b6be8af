import type { ReactElement, ReactNode } from 'react';

import { kindMoves } from '@/domain/comparison';
import { KINDS_OF, type Kind, type Side } from '@/domain/kind';
import { shares, type Money } from '@/domain/money';
import type { SnapshotLine } from '@/domain/snapshot';
import { kindTotalsOf } from '@/domain/totals';

import { Amount } from './Amount';
import { useFormat } from './Format';
import { KindMoves } from './KindMoves';
import { KIND_LOOKS, KindTile } from './kinds';
import { Card, Spread } from './ui/Card';
import { usePageWidth, usePalette, useTextScale } from './ui/Display';
import { View } from './ui/host';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';
import { useWords } from './Words';

interface Slice {
  kind: Kind;
  side: Side;
  /** Undefined when the kind has no accounts. */
  total: Money | undefined;
  percent: number;
  change: Money;
  offersAdd: boolean;
}

const TALLEST_BAR = 44;
const FLATTEST_BAR = 4;
const CARD_PADDING = 6;
/** How wide a column must be, at the usual text size, for a kind's full name and for its short one. */
const FULL_NAME_WIDTH = 68;
const SHORT_NAME_WIDTHS = { asset: 52, liability: 62 };

function Figures({ slice, room, small }: { slice: Slice; room?: number; small?: boolean }): ReactElement {
  const t = useWords();
  const variant = small ? 'control' : 'strong';
  return (
    <>
      {slice.offersAdd ? (
        <Text variant={variant} className="text-accent">
          {t('breakdown.add')}
        </Text>
      ) : (
        <Amount value={slice.total ?? 0n} variant={variant} compact room={room} />
      )}
      {slice.change !== 0n && (
        <Amount value={slice.change} changeOf={slice.side} variant="caption" compact room={room} />
      )}
    </>
  );
}

function Column({ slice, largest, width }: { slice: Slice; largest: number; width: number }): ReactElement {
  const t = useWords();
  const format = useFormat();
  const palette = usePalette();
  const scale = useTextScale();
  const { kind, total, percent } = slice;
  const isNarrow = width < FULL_NAME_WIDTH * scale;
  const hasShortName = kind === 'investment' || kind === 'real_estate' || kind === 'credit_card';
  const height = Math.max(FLATTEST_BAR, (percent / (largest || 1)) * TALLEST_BAR);
  return (
    <View className="items-center gap-0.5">
      <View
        className="items-center justify-end gap-1"
        style={{ height: (largest > 0 ? TALLEST_BAR : 8) + 20 * scale }}
      >
        {total !== undefined && (
          <Text variant="caption" className="font-dm-bold text-ink">
            {format.share(percent, total)}
          </Text>
        )}
        <View
          className="w-9 rounded-t-md"
          style={{ height, backgroundColor: palette[total ? KIND_LOOKS[kind].hue : 'line'] }}
        />
      </View>
      <View className="py-1">
        <KindTile kind={kind} size={32} />
      </View>
      <Text variant="caption" numberOfLines={1} className="font-dm-regular tracking-[-0.2px] text-body">
        {isNarrow && hasShortName ? t(`breakdown.short.${kind}`) : t(`kinds.${kind}`)}
      </Text>
      <Figures slice={slice} room={width + 4} small={isNarrow} />
    </View>
  );
}

function Line({ slice }: { slice: Slice }): ReactElement {
  const t = useWords();
  const format = useFormat();
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-3 py-1.5">
      <KindTile kind={slice.kind} size={32} />
      <Spread className="flex-1">
        <Text className="shrink text-ink">
          {t(`kinds.${slice.kind}`)}
          {slice.total !== undefined && ` · ${format.share(slice.percent, slice.total)}`}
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
  lines: readonly SnapshotLine[];
  /** What changes are measured from, if there is anything. */
  linesBefore?: readonly SnapshotLine[];
  /** Names the time that the changes cover. */
  period?: string;
  /** With it, a kind is a button, and an empty one offers to add an account. */
  onPress?(kind: Kind, isEmpty: boolean): void;
  testIDPrefix: string;
}

/**
 * One side's kinds in equal columns: always the five kinds of asset, and the kinds of debt that are held.
 * "Other" joins beneath when there is any. Where the columns would be too narrow, all of them stack.
 */
export function Breakdown({
  side,
  lines,
  linesBefore,
  period,
  onPress,
  testIDPrefix,
}: BreakdownProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const kinds = KINDS_OF[side];
  const [now, before] = [kindTotalsOf(lines), linesBefore && kindTotalsOf(linesBefore)];
  const moves = kindMoves(linesBefore ?? [], lines).filter(
    ({ from, to }) => kinds.includes(from) || kinds.includes(to),
  );
  const percents = shares(kinds.map((kind) => now[kind] ?? 0n));
  const slices = kinds.map((kind, index): Slice => ({
    kind,
    side,
    total: now[kind],
    percent: percents[index] ?? 0,
    change: before ? (now[kind] ?? 0n) - (before[kind] ?? 0n) : 0n,
    offersAdd: onPress !== undefined && !(kind in now) && !before?.[kind],
  }));
  const isHeld = ({ total, change }: Slice): boolean => total !== undefined || change !== 0n;
  const main = slices.slice(0, -1).filter((slice) => side === 'asset' || isHeld(slice));
  const other = slices.slice(-1).filter(isHeld);
  const width = (usePageWidth() - 2 * CARD_PADDING) / main.length;
  const hasColumns = width >= SHORT_NAME_WIDTHS[side] * useTextScale();
  const largest = Math.max(...main.map((slice) => slice.percent));

  function labelOf({ kind, total = 0n, percent, change, offersAdd }: Slice): string {
    if (offersAdd) return t('breakdown.addKind', { kind: t(`kinds.${kind}`) });
    return [
      t(`kinds.${kind}`),
      format.money(total),
      t(`breakdown.shareOf.${side}`, { share: format.share(percent, total) }),
      ...(change === 0n ? [] : [t('breakdown.change', { change: format.signed(change) })]),
    ].join(', ');
  }

  function cell(slice: Slice, content: ReactNode, className?: string): ReactElement {
    const props = {
      'aria-label': labelOf(slice),
      testID: `${testIDPrefix}-${slice.kind}`,
      className,
      children: content,
    };
    if (!onPress) return <View key={slice.kind} accessible role="group" {...props} />;
    return <Touchable key={slice.kind} onPress={() => onPress(slice.kind, slice.offersAdd)} {...props} />;
  }

  return (
    <Card className="rounded-3xl px-1.5 pb-3">
      <Spread className="px-3 pb-1.5">
        <Text variant="heading" level={2}>
          {t(`breakdown.${side}`)}
        </Text>
        {period && slices.some(({ change }) => change !== 0n) && (
          <Text variant="caption" className="shrink">
            {period}
          </Text>
        )}
      </Spread>
      {hasColumns && (
        <View className="flex-row">
          {main.map((slice) =>
            cell(slice, <Column slice={slice} largest={largest} width={width} />, 'flex-1'),
          )}
        </View>
      )}
      {[...(hasColumns ? [] : main), ...other].map((slice) => cell(slice, <Line slice={slice} />))}
      <KindMoves moves={moves} className="px-3 pt-2" />
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { sideOf, type Kind } from '@/domain/kind';

import { KindTile } from './kinds';
import { useTranslate } from './Translation';
import { Spread } from './ui/Card';
import { usePageWidth, useTextScale } from './ui/Display';
import { View } from './ui/host';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** The card around the columns has this much padding at each side. */
const CARD_PADDING = 6;
/** How wide a column must be, at the usual text size, for a kind's full name and for its short one. */
const FULL_NAME_WIDTH = 68;
const SHORT_NAME_WIDTHS = { asset: 52, liability: 62 };

/** How a cell's main figure is set, and the width that its figures have. */
export interface FigureLook {
  variant: 'strong' | 'control';
  room?: number;
}

export interface KindCell {
  kind: Kind;
  /** All that it shows, with exact amounts, for a screen reader. */
  spoken: string;
  /** Stands above a column, and goes with it. */
  top?: ReactNode;
  /** Stands beside the name in a line. */
  remark?: string;
  figures(look: FigureLook): ReactNode;
}

interface KindColumnsProps {
  cells: readonly KindCell[];
  onPress?(kind: Kind): void;
  testIDPrefix: string;
}

const isOther = ({ kind }: KindCell): boolean => kind === 'other_asset' || kind === 'other_debt';

/** One side's kinds in equal columns, with "other" in a line beneath. Where the columns would be too narrow, all of them stack. */
export function KindColumns({ cells, onPress, testIDPrefix }: KindColumnsProps): ReactElement {
  const t = useTranslate();
  const scale = useTextScale();
  const main = cells.filter((cell) => !isOther(cell));
  const width = (usePageWidth() - 2 * CARD_PADDING) / main.length;
  const columns = main.filter(({ kind }) => width >= SHORT_NAME_WIDTHS[sideOf(kind)] * scale);
  const isNarrow = width < FULL_NAME_WIDTH * scale;

  function box({ kind, spoken }: KindCell, className: string, children: ReactNode): ReactElement {
    const props = { 'aria-label': spoken, testID: `${testIDPrefix}-${kind}`, className, children };
    return onPress ? (
      <Touchable key={kind} onPress={() => onPress(kind)} {...props} />
    ) : (
      <View key={kind} accessible role="group" {...props} />
    );
  }

  function column(cell: KindCell): ReactElement {
    const { kind } = cell;
    const hasShortName = kind === 'investment' || kind === 'real_estate' || kind === 'credit_card';
    return box(
      cell,
      'flex-1 items-center gap-0.5',
      <>
        {cell.top}
        <KindTile kind={kind} size={32} className="my-1" />
        <Text variant="caption" numberOfLines={1} className="font-dm-regular tracking-[-0.2px] text-body">
          {isNarrow && hasShortName ? t(`breakdown.short.${kind}`) : t(`kinds.${kind}`)}
        </Text>
        {cell.figures({ variant: isNarrow ? 'control' : 'strong', room: width + 4 })}
      </>,
    );
  }

  const line = (cell: KindCell): ReactElement =>
    box(
      cell,
      'min-h-11 flex-row items-center gap-3 px-3 py-1.5',
      <>
        <KindTile kind={cell.kind} size={32} />
        <Spread className="flex-1">
          <Text className="shrink text-ink">
            {[t(`kinds.${cell.kind}`), cell.remark].filter(Boolean).join(' · ')}
          </Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            {cell.figures({ variant: 'strong' })}
          </View>
        </Spread>
      </>,
    );

  return (
    <>
      {columns.length > 0 && <View className="flex-row">{columns.map(column)}</View>}
      {cells.filter((cell) => !columns.includes(cell)).map(line)}
    </>
  );
}

import type { ReactElement } from 'react';

import { Amount, AmountSentence, toneOf, widthInEms } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KIND_LOOKS } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Spread } from '@/components/ui/Card';
import { usePageWidth, usePalette, useTextScale } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Pair } from '@/domain/comparison';
import type { Kind } from '@/domain/kind';
import { abs, permilleChange, type Money } from '@/domain/money';
import { cn } from '@/utils/cn';

export interface TableRow extends Pair {
  name: string;
  /** A total has none. */
  kind?: Kind;
  /** Only an account has one. */
  accountId?: string;
  changedSide?: boolean;
}

/** The widths of A, B and the change. Without them, every row takes two lines. */
export type Columns = { amount: number; change: number } | undefined;

const CARD_PADDING = 12;
const GAP = 6;
const NARROWEST_NAME = 82;
const LONGEST_PERCENTAGE = '<−9,999%';

export function useColumns(rows: readonly TableRow[]): Columns {
  const format = useFormat();
  const scale = useTextScale();
  const room = usePageWidth() - 2 * CARD_PADDING;
  const largest = (amounts: Money[]): string =>
    format.amount(amounts.reduce((most, each) => (abs(each) > abs(most) ? each : most), 0n));
  const widthOf = (text: string): number => widthInEms(text) * 12 * 0.92 * scale + GAP;
  const amount = widthOf(
    largest(rows.flatMap(({ a, b }) => [a, b])) + (rows.some(({ a, b }) => a < 0n || b < 0n) ? '−' : ''),
  );
  const change = Math.max(
    widthOf(`+${largest(rows.map(({ a, b }) => abs(b - a)))}`),
    widthOf(LONGEST_PERCENTAGE),
  );
  return room - 2 * amount - change >= NARROWEST_NAME * scale ? { amount, change } : undefined;
}

export function TableHeading({
  title,
  columns,
  isFirst,
}: {
  title: string;
  columns: Columns;
  isFirst: boolean;
}): ReactElement {
  const t = useTranslate();
  const label = (name: 'a' | 'b' | 'change', width?: number): ReactElement => (
    <Text variant="label" aria-hidden className="text-right" style={{ width }}>
      {t(`compare.${name}`)}
    </Text>
  );
  return (
    <View className={cn('flex-row bg-card px-3 pb-2 pt-4', isFirst && 'mt-3 rounded-t-3xl')}>
      <Text variant="label" level={2} className="flex-1">
        {title}
      </Text>
      {columns && label('a', columns.amount)}
      {columns && label('b', columns.amount)}
      {label('change', columns?.change)}
    </View>
  );
}

export function CompareRow({ row, columns }: { row: TableRow; columns: Columns }): ReactElement {
  const { name, kind, accountId, a, b, side, changedSide } = row;
  const t = useTranslate();
  const format = useFormat();
  const palette = usePalette();
  const permille = permilleChange(a, b);
  const tone = toneOf(b - a, side);
  const title = (
    <Text className={cn('shrink text-ink', kind ? 'font-dm-medium' : 'font-dm-bold')}>
      {name}
      {kind && accountId && <Text variant="caption">{`${columns ? '\n' : ' '}${t(`kind.${kind}`)}`}</Text>}
    </Text>
  );
  const change = (
    <Amount
      value={b - a}
      changeOf={side}
      variant={columns ? 'caption' : 'control'}
      className="ml-auto font-dm-bold"
    />
  );
  const percent = (
    <Text variant="caption" className={cn('ml-auto', tone)}>
      {permille === null ? t('noFigure') : format.percent(permille)}
    </Text>
  );
  const amount = (value: Money): ReactElement => (
    <Text variant="caption" className="text-right text-ink" style={{ width: columns?.amount }}>
      {format.amount(value)}
    </Text>
  );
  return (
    <View accessible className="border-t border-line bg-card px-3 py-2" testID="compare-row">
      {kind && (
        <View
          className="absolute inset-y-2.5 left-0 w-1 rounded-full"
          style={{ backgroundColor: palette[KIND_LOOKS[kind].hue] }}
        />
      )}
      {columns ? (
        <View className="flex-row items-center">
          <View className="flex-1">{title}</View>
          {amount(a)}
          {amount(b)}
          <View style={{ width: columns.change }}>
            {change}
            {percent}
          </View>
        </View>
      ) : (
        <>
          <Spread>
            {title}
            {change}
          </Spread>
          <Spread>
            <AmountSentence
              variant="caption"
              className="shrink text-ink"
            >{`${format.amount(a)} → ${format.amount(b)}`}</AmountSentence>
            {percent}
          </Spread>
        </>
      )}
      {changedSide && (
        <Text variant="caption" className="text-caution">
          {t('compare.changedSide')}
        </Text>
      )}
    </View>
  );
}

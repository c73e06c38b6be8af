import type { ReactElement } from 'react';

import { TYPE_SCALE } from '@/constants/theme';
import { effectOf, type Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { cn } from '@/utils/cn';
import { withPlus } from '@/utils/formatAmount';

import { useFormat } from './Format';
import { usePageWidth, useTextScale } from './ui/Display';
import { Text, type TextProps } from './ui/Text';

/** Green means better off, so a falling debt is green. */
export function toneOf(change: Money, side: Side = 'asset'): string {
  if (change === 0n) return 'text-muted';
  return effectOf(side, change) > 0n ? 'text-gain' : 'text-loss';
}

/** DM Sans Bold at its widest, in ems. */
export const widthInEms = (text: string): number =>
  text.length * 0.7 - (text.match(/[.,'’\s]/g)?.length ?? 0) * 0.43;

/** What a card's padding and a row's icon leave of the page. */
const ROW_INSET = 84;

/** The size at which text `ems` wide fits its room, and the props that set it where it had to shrink. */
function useFit(
  ems: number,
  size: number,
  room?: number,
): { points: number; isShrunk: boolean; props: TextProps } {
  const usual = size * useTextScale();
  const pageWidth = usePageWidth();
  const points = Math.min(usual, (room ?? pageWidth - ROW_INSET) / ems);
  const props = { allowFontScaling: false, style: { fontSize: points, lineHeight: points * 1.25 } };
  return { points, isShrunk: points < usual, props };
}

interface SentenceProps extends TextProps {
  children: string;
  variant?: 'body' | 'caption';
  room?: number;
}

/** Words with an amount among them. It wraps, and shrinks if the amount alone is too long for a line. */
export function AmountSentence({ room, ...props }: SentenceProps): ReactElement {
  const longest = Math.max(0, ...(props.children.match(/\S*\d\S*/g) ?? []).map(widthInEms));
  const fit = useFit(longest, TYPE_SCALE[props.variant === 'caption' ? 'xs' : 'sm'][0], room);
  return <Text {...(fit.isShrunk && fit.props)} {...props} />;
}

interface AmountProps extends Omit<TextProps, 'children'> {
  value: Money;
  /** Shows it as a change on this side: with its sign, and coloured by whether it is good news. */
  changeOf?: Side;
  compact?: boolean;
  withCode?: boolean;
  /** The size in points, for a figure larger than a row's. */
  size?: number;
  /** The width that it shrinks to fit. */
  room?: number;
}

/** Prints an amount. It never wraps or clips: a figure too long for its room shrinks. */
export function Amount({
  value,
  changeOf,
  compact,
  withCode,
  size,
  room,
  variant = 'strong',
  className,
  ...props
}: AmountProps): ReactElement {
  const format = useFormat();
  const digits = compact ? format.compact(value) : format.amount(value);
  const text = changeOf ? withPlus(value, digits) : digits;

  const ems = widthInEms(text) + (withCode ? 1.6 : 0);
  const fit = useFit(ems, size ?? TYPE_SCALE[variant === 'caption' ? 'xs' : 'base'][0], room);
  const color = cn(value < 0n && 'text-loss', changeOf && toneOf(value, changeOf), className);
  return (
    <Text
      variant={variant}
      {...((size !== undefined || fit.isShrunk) && fit.props)}
      className={color}
      {...props}
    >
      {text}
      {withCode && (
        <Text
          variant="item"
          allowFontScaling={false}
          className={color}
          style={{ fontSize: Math.max(12, fit.points * 0.45) }}
        >
          {` ${format.currency}`}
        </Text>
      )}
    </Text>
  );
}

interface WorthChangeProps {
  from: Money;
  to: Money;
}

/** A change in net worth, with its percentage. */
export function WorthChange({ from, to }: WorthChangeProps): ReactElement {
  return (
    <AmountSentence variant="caption" className={toneOf(to - from)}>
      {useFormat().change(from, to)}
    </AmountSentence>
  );
}

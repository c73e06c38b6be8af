import type { ReactElement, ReactNode } from 'react';

import type { Money } from '@/domain/money';
import type { Totals } from '@/domain/totals';
import { cn } from '@/utils/cn';

import { Amount, AmountSentence } from './Amount';
import { useTranslate } from './Translation';
import { Card, GradientCard } from './ui/Card';
import { usePageWidth } from './ui/Display';
import { View } from './ui/host';
import { Icon, type IconColor } from './ui/Icon';
import { TrendingDown, TrendingUp } from './ui/icons';
import { Text } from './ui/Text';

interface HeroNote {
  text: string;
  change: Money;
  testID?: string;
  boxTestID?: string;
}

const PADDING = 20;
const PILL_INSET = 40;

function Pill({
  text,
  change,
  testID,
  boxTestID,
  onGradient,
}: HeroNote & { onGradient: boolean }): ReactElement {
  let [fill, ink, icon]: [string, string, IconColor] = ['bg-field', 'text-body', 'body'];
  // On coral, green or red would not be legible, so there the sign and the arrow say it.
  if (onGradient) [fill, ink, icon] = ['bg-black/25', 'text-white', 'white'];
  else if (change > 0n) [fill, ink, icon] = ['bg-gain-wash', 'text-gain', 'gain'];
  else if (change < 0n) [fill, ink, icon] = ['bg-loss-wash', 'text-loss', 'loss'];
  return (
    <View
      className={cn(
        'mt-1.5 max-w-full flex-row items-center gap-1.5 self-start rounded-xl px-2.5 py-0.5',
        fill,
      )}
      testID={boxTestID}
    >
      {change !== 0n && <Icon glyph={change > 0n ? TrendingUp : TrendingDown} color={icon} size={14} />}
      <AmountSentence
        room={usePageWidth() - 2 * PADDING - PILL_INSET}
        testID={testID}
        className={cn('shrink font-dm-medium', ink)}
      >
        {text}
      </AmountSentence>
    </View>
  );
}

interface HeroProps {
  totals: Totals;
  pill?: HeroNote;
  /** A line beneath the pill, or in its place. It is given the colour that can be read there. */
  caption?(className: string): ReactNode;
  testIDPrefix?: string;
}

/** The net worth. A negative one is red, which coral would swallow, so it gets a plain card. */
export function Hero({ totals, pill, caption, testIDPrefix = '' }: HeroProps): ReactElement {
  const t = useTranslate();
  const room = usePageWidth() - 2 * PADDING;
  const onGradient = totals.netWorth >= 0n;
  const ink = onGradient ? 'text-white' : 'text-ink';

  const column = (name: 'assets' | 'liabilities', value: Money): ReactElement => (
    <View className="min-w-[45%] grow">
      <Text variant="caption" className={ink}>
        {t(name)}
      </Text>
      <Amount value={value} room={room} className={ink} testID={`${testIDPrefix}total-${name}`} />
    </View>
  );

  const content = (
    <>
      <Text variant="label" className={cn('font-dm-medium', ink)}>
        {t('netWorth')}
      </Text>
      <Amount
        value={totals.netWorth}
        withCode
        size={38}
        room={room}
        className={cn(onGradient && ink)}
        testID={`${testIDPrefix}net-worth`}
      />
      {pill && <Pill {...pill} onGradient={onGradient} />}
      {caption?.(cn('pt-1.5', onGradient && ink))}
      <View className={cn('my-3 h-px', onGradient ? 'bg-white/20' : 'bg-line')} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {column('assets', totals.totalAssets)}
        {column('liabilities', totals.totalLiabilities)}
      </View>
    </>
  );
  return onGradient ? (
    <GradientCard>{content}</GradientCard>
  ) : (
    <Card className="rounded-3xl border border-line p-5">{content}</Card>
  );
}

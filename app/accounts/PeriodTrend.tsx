import { memo, type ReactNode } from 'react';

import { AmountSentence, toneOf } from '@/components/Amount';
import { Trend } from '@/components/charts/Trend';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { sideOf } from '@/domain/kind';
import { useAppState } from '@/hooks/useTracker';
import { cn } from '@/utils/cn';

import type { Point } from './useHistory';

const CARD_PADDING = 16;

/** A balance's change over a period and, where the tier has charts, its line. */
export const PeriodTrend = memo(function PeriodTrend({
  title,
  period,
}: {
  title: string;
  period: readonly Point[];
}): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const width = usePageWidth() - 2 * CARD_PADDING;
  const hasCharts = useAppState((state) => state.access.charts);
  const [first, last] = [period[0], period.at(-1)];
  if (!first || !last || first === last) return null;
  const change = last.balance - first.balance;
  const date = format.day(first.date);
  return (
    <View className="gap-1">
      {hasCharts && (
        <Trend
          title={title}
          points={period.map((point) => ({ date: point.date, value: point.balance }))}
          width={width}
          height={84}
        />
      )}
      <AmountSentence
        variant="caption"
        className={cn('text-right', toneOf(change, sideOf(last.kind)))}
        testID="period-change"
      >
        {change === 0n
          ? t('kindScreen.unchanged', { date })
          : t('dashboard.since', { change: format.change(first.balance, last.balance), date })}
      </AmountSentence>
    </View>
  );
});

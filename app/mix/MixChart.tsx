import { memo, useMemo, useState, type ReactElement } from 'react';

import { Plot } from '@/components/charts/Plot';
import { useFormat } from '@/components/Format';
import { KIND_LOOKS } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Pills } from '@/components/ui/Choice';
import { usePageWidth } from '@/components/ui/Display';
import { Pending } from '@/components/ui/EmptyState';
import { View } from '@/components/ui/host';
import { Lock } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/domain/day';
import { KINDS_OF } from '@/domain/kind';
import { apportion } from '@/domain/money';
import { thinnedTo } from '@/domain/period';
import { useKindHistory } from '@/hooks/useKindHistory';
import { useAppState, usePosition } from '@/hooks/useTracker';

import { useNavigator } from '../navigation/routes';

const CARD_PADDING = 16;
const HEIGHT = 190;
/** More would lie under five points apart. The arrows still reach every snapshot. */
const MOST_POINTS = 61;

interface MixChartProps {
  /** Oldest first, and ending with the live figures. */
  period: readonly { date: Day }[];
  date: Day;
  onChoose(date: Day): void;
}

function Chart({ period, date, onChoose }: MixChartProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const position = usePosition();
  const width = usePageWidth() - 2 * CARD_PADDING;
  const [view, setView] = useState<'amount' | 'share'>('amount');
  const loaded = useKindHistory(useMemo(() => thinnedTo(MOST_POINTS, period).slice(0, -1), [period]));
  const history = loaded.value;

  const chart = useMemo(() => {
    const points = [position, ...(history ?? []).filter((point) => point.date < position.date)].reverse();
    const kinds = KINDS_OF.asset.filter((kind) => points.some(({ byKind }) => byKind[kind]));
    const amounts = points.map(({ byKind }) => kinds.map((kind) => byKind[kind] ?? 0n));
    const values = view === 'share' ? amounts.map((each) => apportion(1000n, each)) : amounts;
    return {
      dates: points.map((point) => point.date),
      lines: kinds.map((kind, index) => ({
        color: KIND_LOOKS[kind].hue,
        values: values.map((each) => each[index] ?? 0n),
      })),
    };
  }, [history, position, view]);

  return (
    <>
      <Pills
        label={t('mix.view')}
        options={(['amount', 'share'] as const).map((value) => ({
          value,
          label: t(`mix.views.${value}`),
          testID: `mix-${value}`,
        }))}
        value={view}
        onChange={setView}
      />
      <View className="justify-center" style={{ minHeight: HEIGHT }}>
        {chart.dates.length > 1 ? (
          <Plot
            {...chart}
            label={t('charts.plot', {
              title: t('breakdown.asset'),
              from: format.day(chart.dates[0] ?? date),
              to: format.day(position.date),
            })}
            stacked={view === 'share' ? 'shares' : 'amounts'}
            size={{ width, height: HEIGHT, hasAxes: true }}
            marker={{ date, onMove: onChoose }}
            testID="mix-chart"
          />
        ) : (
          <Pending {...loaded} />
        )}
      </View>
    </>
  );
}

export const MixChart = memo(function MixChart(props: MixChartProps): ReactElement {
  const t = useTranslate();
  const navigator = useNavigator();
  if (useAppState((state) => state.access.charts)) return <Chart {...props} />;
  return (
    <Notice glyph={Lock} body={t('locked.charts.title')}>
      <Button
        small
        label={t('locked.unlock')}
        onPress={() => navigator.navigate('Paywall')}
        testID="unlock"
      />
    </Notice>
  );
});

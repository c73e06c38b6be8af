import { useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Amount, AmountSentence, toneOf } from '@/components/Amount';
import { Plot, type Series } from '@/components/charts/Plot';
import { PointStepper } from '@/components/charts/PointStepper';
import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { usePageWidth } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/domain/day';
import type { Snapshot } from '@/domain/snapshot';

import { Readout, SIDE_COLORS } from './Readout';
import { NewlyListedNote } from '../accounts/NewlyListedNote';

const CARD_PADDING = 16;

/** Takes at least two snapshots, oldest first. Both charts mark the same one. */
export function ChartCards({ snapshots }: { snapshots: readonly Snapshot[] }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const width = usePageWidth() - 2 * CARD_PADDING;
  const [chosenDate, setChosenDate] = useState<Day>();
  const { dates, netWorth, sides } = useMemo(() => {
    const lineOf = (
      color: Series['color'],
      total: 'netWorth' | 'totalAssets' | 'totalLiabilities',
    ): Series => ({
      color,
      values: snapshots.map((each) => each[total]),
    });
    return {
      dates: snapshots.map(({ date }) => date),
      netWorth: [lineOf('accent', 'netWorth')],
      sides: [lineOf(SIDE_COLORS.asset, 'totalAssets'), lineOf(SIDE_COLORS.liability, 'totalLiabilities')],
    };
  }, [snapshots]);

  const selected = chosenDate && dates.includes(chosenDate) ? dates.indexOf(chosenDate) : dates.length - 1;
  const [first, point, last] = [snapshots[0], snapshots[selected], snapshots.at(-1)];
  if (!first || !point || !last) return null;

  function select(index: number): void {
    const next = snapshots[index];
    if (!next) return;
    setChosenDate(next.date);
    AccessibilityInfo.announceForAccessibility(`${format.day(next.date)}, ${format.money(next.netWorth)}`);
  }
  const plot = (title: string) => ({
    label: t('charts.plot', { title, from: format.day(first.date), to: format.day(last.date) }),
    dates,
    size: { width, height: 200, hasAxes: true },
    marker: { date: point.date, onMove: (date: Day) => select(dates.indexOf(date)) },
  });

  return (
    <>
      <Card className="gap-2 rounded-3xl">
        <View>
          <Text variant="heading" level={2}>
            {t('netWorth')}
          </Text>
          <AmountSentence
            variant="caption"
            className={toneOf(last.netWorth - first.netWorth)}
            testID="chart-change"
          >
            {t('dashboard.since', {
              change: format.change(first.netWorth, last.netWorth),
              date: format.day(first.date),
            })}
          </AmountSentence>
          <NewlyListedNote from={first.date} to={last.date} />
        </View>
        <Plot {...plot(t('netWorth'))} lines={netWorth} testID="net-worth-chart" />
        <PointStepper index={selected} count={dates.length} onMove={select}>
          <Text variant="caption">{format.day(point.date)}</Text>
          <Amount value={point.netWorth} withCode size={20} room={width - 96} />
        </PointStepper>
      </Card>
      <Card className="gap-2 rounded-3xl">
        <Text variant="heading" level={2}>
          {t('charts.versus')}
        </Text>
        <Plot {...plot(t('charts.versus'))} lines={sides} fromZero testID="assets-chart" />

        <Readout snapshot={point} />
      </Card>
    </>
  );
}

import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Amount, Change } from '@/components/Amount';
import { Plot, type Series } from '@/components/charts/Plot';
import { useFormat } from '@/components/Format';
import { KIND_LOOKS } from '@/components/kinds';
import { FigureLine } from '@/components/Row';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pending } from '@/components/ui/EmptyState';
import { ChevronLeft, ChevronRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { usePageWidth, usePalette } from '@/components/ui/Display';
import type { ColorName } from '@/constants/theme';
import type { Day } from '@/domain/day';
import { KINDS_OF, type Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';
import type { Snapshot } from '@/domain/snapshot';
import type { KindTotals } from '@/domain/totals';
import { useActions } from '@/hooks/useApp';
import { useLoaded } from '@/hooks/useLoaded';

const CARD_PADDING = 16;

/** The asset kinds that ever hold anything, each with its running total from the bottom up. */
function stackOf(history: readonly KindTotals[]): (Series & { kind: Kind })[] {
  let below = history.map(() => 0n);
  return KINDS_OF.asset
    .filter((kind) => history.some((byKind) => byKind[kind]))
    .map((kind) => {
      below = history.map((byKind, index) => (below[index] ?? 0n) + (byKind[kind] ?? 0n));
      return { kind, color: KIND_LOOKS[kind].hue, values: below };
    });
}

function Legend({
  color,
  label,
  value,
  isLine,
}: {
  color: ColorName;
  label: string;
  value: Money;
  isLine?: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View
        className={isLine ? 'h-1 w-3 rounded-full' : 'h-3 w-3 rounded-full'}
        style={{ backgroundColor: usePalette()[color] }}
      />
      <View className="flex-1">
        <FigureLine label={label}>
          <Amount value={value} variant="control" />
        </FigureLine>
      </View>
    </View>
  );
}

/** Takes at least two snapshots, oldest first. Both charts mark the same one. */
export function ChartCards({ snapshots }: { snapshots: readonly Snapshot[] }): ReactNode {
  const { t } = useTranslation();
  const actions = useActions();
  const format = useFormat();
  const width = usePageWidth() - 2 * CARD_PADDING;
  const [chosenDate, setChosenDate] = useState<Day>();
  const { dates, netWorth, liabilities } = useMemo(
    () => ({
      dates: snapshots.map(({ date }) => date),
      netWorth: { color: 'accent', values: snapshots.map((each) => each.netWorth) } satisfies Series,
      liabilities: { color: 'ink', values: snapshots.map((each) => each.totalLiabilities) } satisfies Series,
    }),
    [snapshots],
  );
  const kinds = useLoaded(
    useCallback(async () => {
      const history = (await actions.loadKindHistory())
        .slice(0, snapshots.length)
        .reverse()
        .map(({ byKind }) => byKind);
      return { history, stack: stackOf(history) };
    }, [actions, snapshots]),
  );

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
    size: { width, height: 220, hasAxes: true },
    marker: { index: selected, onMove: select },
  });

  return (
    <>
      <Card className="gap-2 rounded-3xl">
        <View>
          <Text variant="heading" level={2}>
            {t('netWorth')}
          </Text>
          <Change from={first.netWorth} to={last.netWorth} />
        </View>
        <Plot {...plot(t('netWorth'))} line={netWorth} testID="net-worth-chart" />
        <View className="flex-row items-center">
          <IconButton
            label={t('charts.earlier')}
            glyph={ChevronLeft}
            disabled={point === first}
            onPress={() => select(selected - 1)}
            className="bg-field"
          />
          <View accessible role="status" className="flex-1 items-center" testID="chart-point">
            <Text variant="caption">{format.day(point.date)}</Text>
            <Amount value={point.netWorth} withCode size={20} room={width - 96} />
          </View>
          <IconButton
            label={t('charts.later')}
            glyph={ChevronRight}
            disabled={point === last}
            onPress={() => select(selected + 1)}
            className="bg-field"
          />
        </View>
      </Card>
      <Card className="gap-2 rounded-3xl">
        <Text variant="heading" level={2}>
          {t('charts.versus')}
        </Text>
        {kinds.value ? (
          <Plot
            {...plot(t('charts.versus'))}
            line={liabilities}
            stack={kinds.value.stack}
            testID="assets-chart"
          />
        ) : (
          <Pending {...kinds} />
        )}
        <View testID="chart-legend">
          <Text variant="caption">{format.day(point.date)}</Text>
          {kinds.value?.stack.map(({ kind, color }) => (
            <Legend
              key={kind}
              color={color}
              label={t(`kinds.${kind}`)}
              value={kinds.value?.history[selected]?.[kind] ?? 0n}
            />
          ))}
          <FigureLine label={t('assets')} strong>
            <Amount value={point.totalAssets} variant="control" />
          </FigureLine>
          <Legend color={liabilities.color} label={t('liabilities')} value={point.totalLiabilities} isLine />
        </View>
      </Card>
    </>
  );
}

import { Fragment, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { FONTS, type ColorName } from '@/constants/theme';
import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';

import { useFormat } from '../Format';
import { usePalette } from '../ui/Display';
import { geometryOf, LABEL_SIZE, PLOT_HEIGHT } from './geometry';

/** One value per date. */
export interface Series {
  color: ColorName;
  values: readonly Money[];
}

interface PlotProps {
  label: string;
  /** Oldest first, at least two. */
  dates: readonly Day[];
  line: Series;
  /** Areas stacked up from zero, behind the line. Each holds its running total. */
  stack?: readonly Series[];
  width: number;
  selected: number;
  onSelect(index: number): void;
  testID: string;
}

/** Past this many, dots would only thicken the line. */
const MOST_DOTS = 24;

const tenths = (position: number): number => Math.round(position * 10) / 10;

export function Plot({
  label,
  dates,
  line: series,
  stack,
  width,
  selected,
  onSelect,
  testID,
}: PlotProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();

  const { geometry, linePath, areaPaths } = useMemo(() => {
    const stacked = stack ? [0n, ...(stack.at(-1)?.values ?? [])] : [];
    const scales = geometryOf(dates, [...series.values, ...stacked], width, format);
    const { xs, y } = scales;
    const lineOf = (values: readonly Money[]): string =>
      `M${values.map((value, index) => `${tenths(xs[index] ?? 0)},${tenths(y(value))}`).join('L')}`;
    const backAlongZero = `L${xs.at(-1)},${y(0n)}L${xs[0]},${y(0n)}Z`;
    return {
      geometry: scales,
      linePath: lineOf(series.values),
      // The tallest is drawn first, and each lower one covers part of it.
      areaPaths: (stack ?? [])
        .map(({ color, values }) => ({ color, path: lineOf(values) + backAlongZero }))
        .reverse(),
    };
  }, [dates, series, stack, width, format]);
  const { xs, y, left, right, xTicks, yTicks } = geometry;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(testID)
    .onEnd(({ x }) => {
      const distances = xs.map((each) => Math.abs(each - x));
      onSelect(distances.indexOf(Math.min(...distances)));
    });

  const font = { fontFamily: FONTS.medium, fontSize: LABEL_SIZE, fill: palette.muted };
  const color = palette[series.color];
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={label} testID={testID} collapsable={false}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {yTicks.map(({ at, label: text, isZero }) => (
            <Fragment key={at}>
              <Line x1={left} x2={right} y1={at} y2={at} stroke={isZero ? palette.outline : palette.line} />
              <Text {...font} x={left - 6} y={at + 4} textAnchor="end">
                {text}
              </Text>
            </Fragment>
          ))}
          {xTicks.map(({ at, label: text }) => (
            <Text key={at} {...font} x={at} y={PLOT_HEIGHT - 5} textAnchor="middle">
              {text}
            </Text>
          ))}
          {areaPaths.map(({ color: name, path }) => (
            <Path key={name} d={path} fill={palette[name]} />
          ))}
          <Line
            x1={xs[selected]}
            x2={xs[selected]}
            y1={4}
            y2={PLOT_HEIGHT - 24}
            stroke={palette.outline}
            strokeDasharray="3 3"
          />
          {stack && (
            <Path d={linePath} fill="none" stroke={palette.card} strokeWidth={6} strokeLinejoin="round" />
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={color}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {dates.length <= MOST_DOTS &&
            series.values.map((value, index) => (
              <Circle key={dates[index]} cx={xs[index]} cy={y(value)} r={3.5} fill={color} />
            ))}
          <Circle
            cx={xs[selected]}
            cy={y(series.values[selected] ?? 0n)}
            r={6}
            fill={palette.card}
            stroke={color}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

import { Fragment, useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { FONTS, type ColorName } from '@/constants/theme';
import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';

import { useFormat } from '../Format';
import { usePalette } from '../ui/Display';
import { geometryOf, LABEL_SIZE, type Geometry, type PlotSize } from './geometry';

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
  size: PlotSize;
  /** With it, one date is marked, and a tap marks the nearest. */
  marker?: { index: number; onMove(index: number): void };
  testID: string;
}

const tenths = (position: number): number => Math.round(position * 10) / 10;

function Axes({ geometry, height }: { geometry: Geometry; height: number }): ReactElement {
  const palette = usePalette();
  const { left, right, xTicks, yTicks } = geometry;
  const font = { fontFamily: FONTS.medium, fontSize: LABEL_SIZE, fill: palette.muted };
  return (
    <>
      {yTicks.map(({ at, label, isZero }) => (
        <Fragment key={at}>
          <Line x1={left} x2={right} y1={at} y2={at} stroke={isZero ? palette.outline : palette.line} />
          <Text {...font} x={left - 6} y={at + 4} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      {xTicks.map(({ at, label }) => (
        <Text key={at} {...font} x={at} y={height - 5} textAnchor="middle">
          {label}
        </Text>
      ))}
    </>
  );
}

export function Plot({ label, dates, line, stack, size, marker, testID }: PlotProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const fade = useId();
  const { width, height, hasAxes } = size;

  const { geometry, linePath, areas } = useMemo(() => {
    const stacked = stack ? [0n, ...(stack.at(-1)?.values ?? [])] : [];
    const scales = geometryOf(dates, [...line.values, ...stacked], { width, height, hasAxes }, format);
    const { xs, y, bottom } = scales;
    const lineOf = (values: readonly Money[]): string =>
      `M${values.map((value, index) => `${tenths(xs[index] ?? 0)},${tenths(y(value))}`).join('L')}`;
    const backAlongBottom = `L${xs.at(-1)},${bottom}L${xs[0]},${bottom}Z`;
    return {
      geometry: scales,
      linePath: lineOf(line.values),
      // The tallest is drawn first, and each lower one covers part of it.
      areas: (stack ?? [line])
        .map(({ color, values }) => ({ color, path: lineOf(values) + backAlongBottom }))
        .reverse(),
    };
  }, [dates, line, stack, width, height, hasAxes, format]);
  const { xs, y } = geometry;

  const color = palette[line.color];
  const drawing = (
    <View accessible role="img" aria-label={label} testID={testID} collapsable={false}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.24} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Axes geometry={geometry} height={height} />
        {areas.map(({ color: name, path }) => (
          <Path key={name} d={path} fill={stack ? palette[name] : `url(#${fade})`} />
        ))}
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {marker && (
          <Circle
            cx={xs[marker.index]}
            cy={y(line.values[marker.index] ?? 0n)}
            r={5}
            fill={palette.card}
            stroke={color}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
  if (!marker) return drawing;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(testID)
    .onEnd(({ x }) => {
      const distances = xs.map((each) => Math.abs(each - x));
      marker.onMove(distances.indexOf(Math.min(...distances)));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      {drawing}
    </GestureDetector>
  );
}

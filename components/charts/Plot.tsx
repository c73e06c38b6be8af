import { Fragment, useId, useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg, Text as SvgText } from 'react-native-svg';

import { FONTS, type ColorName } from '@/constants/theme';
import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';

import { useFormat } from '../Format';
import { geometryOf, LABEL_SIZE, nearestIndex, type Geometry, type PlotSize } from './geometry';
import { usePalette } from '../ui/Display';
import { View } from '../ui/host';

/** One value per date. */
export interface Series {
  color: ColorName;
  values: readonly Money[];
}

interface PlotProps {
  label: string;
  /** Oldest first, at least two. */
  dates: readonly Day[];
  lines: readonly Series[];
  /** Shows sizes and not only changes, for lines that are compared. */
  fromZero?: boolean;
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
          <SvgText {...font} x={left - 6} y={at + 4} textAnchor="end">
            {label}
          </SvgText>
        </Fragment>
      ))}
      {xTicks.map(({ at, label }) => (
        <SvgText key={at} {...font} x={at} y={height - 5} textAnchor="middle">
          {label}
        </SvgText>
      ))}
    </>
  );
}

export function Plot({ label, dates, lines, fromZero, size, marker, testID }: PlotProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const fade = useId();
  const { width, height, hasAxes } = size;

  const { geometry, paths } = useMemo(() => {
    const amounts = [...lines.flatMap(({ values }) => values), ...(fromZero ? [0n] : [])];
    const scales = geometryOf(dates, amounts, { width, height, hasAxes }, format);
    const pathOf = ({ values }: Series): string =>
      `M${values.map((value, index) => `${tenths(scales.xs[index] ?? 0)},${tenths(scales.y(value))}`).join('L')}`;
    return { geometry: scales, paths: lines.map(pathOf) };
  }, [dates, lines, fromZero, width, height, hasAxes, format]);
  const { xs, y, bottom } = geometry;

  function draw({ color: name, values }: Series, index: number): ReactElement {
    const color = palette[name];
    return (
      <Fragment key={name}>
        <Defs>
          <LinearGradient id={fade + name} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.22} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={`${paths[index]}L${xs.at(-1)},${bottom}L${xs[0]},${bottom}Z`}
          fill={`url(#${fade + name})`}
        />
        <Path
          d={paths[index]}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {marker && (
          <Circle
            cx={xs[marker.index]}
            cy={y(values[marker.index] ?? 0n)}
            r={5}
            fill={palette.card}
            stroke={color}
            strokeWidth={2.5}
          />
        )}
      </Fragment>
    );
  }

  const drawing = (
    <View accessible role="img" aria-label={label} testID={testID} collapsable={false}>
      <Svg width={width} height={height}>
        <Axes geometry={geometry} height={height} />
        {lines.map(draw)}
      </Svg>
    </View>
  );
  if (!marker) return drawing;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(testID)
    .onEnd(({ x }) => marker.onMove(nearestIndex(xs, x)));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      {drawing}
    </GestureDetector>
  );
}

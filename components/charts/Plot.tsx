import { Fragment, useId, useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg, Text as SvgText } from 'react-native-svg';

import { FONTS, type ColorName } from '@/constants/theme';
import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';

import { useFormat } from '../Format';
import { geometryOf, LABEL_SIZE, nearestIndex, outlineOf, type Geometry, type PlotSize } from './geometry';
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
  /** Each line then stands on the one before, as a solid band. `shares` takes tenths of a percent. */
  stacked?: 'amounts' | 'shares';
  size: PlotSize;
  /** With it, one date is marked, and a tap marks the nearest. */
  marker?: { date: Day; onMove(date: Day): void };
  testID: string;
}

const tenths = (position: number): number => Math.round(position * 10) / 10;

function piledUp(lines: readonly Series[]): Money[][] {
  const tops: Money[][] = [];
  for (const { values } of lines) tops.push(values.map((value, at) => value + (tops.at(-1)?.[at] ?? 0n)));
  return tops;
}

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

export function Plot({
  label,
  dates,
  lines,
  fromZero,
  stacked,
  size,
  marker,
  testID,
}: PlotProps): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const fade = useId();
  const { width, height, hasAxes } = size;

  const { geometry, paths } = useMemo(() => {
    const heights = stacked ? piledUp(lines) : lines.map(({ values }) => values);
    const amounts = [...heights.flat(), ...(fromZero || stacked ? [0n] : [])];
    const scales = geometryOf(dates, amounts, { width, height, hasAxes }, format, stacked === 'shares');
    const pathOf = (values: readonly Money[]): string =>
      `M${outlineOf(scales.xs, values)
        .map((index) => `${tenths(scales.xs[index] ?? 0)},${tenths(scales.y(values[index] ?? 0n))}`)
        .join('L')}`;
    return { geometry: scales, paths: heights.map(pathOf) };
  }, [dates, lines, fromZero, stacked, width, height, hasAxes, format]);
  const { xs, x, y, bottom } = geometry;

  const areaUnder = (index: number): string => `${paths[index]}L${xs.at(-1)},${bottom}L${xs[0]},${bottom}Z`;

  /** Each band is the whole area under its top, so the highest is drawn first. */
  const drawBands = (): ReactElement => (
    <>
      {lines
        .map(({ color }, index) => (
          <Path
            key={color}
            d={areaUnder(index)}
            fill={palette[color]}
            stroke={palette.card}
            strokeWidth={0.5}
          />
        ))
        .reverse()}
      {marker && (
        <Line
          x1={x(marker.date)}
          x2={x(marker.date)}
          y1={4}
          y2={bottom}
          stroke={palette.ink}
          strokeWidth={2}
        />
      )}
    </>
  );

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
        <Path d={areaUnder(index)} fill={`url(#${fade + name})`} />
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
            cx={x(marker.date)}
            cy={y(values[dates.indexOf(marker.date)] ?? 0n)}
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
        {stacked ? drawBands() : lines.map(draw)}
      </Svg>
    </View>
  );
  if (!marker) return drawing;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(testID)
    .onEnd((touch) => marker.onMove(dates[nearestIndex(xs, touch.x)] ?? marker.date));
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      {drawing}
    </GestureDetector>
  );
}

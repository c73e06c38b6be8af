import { nice, ticks as ticksIn } from 'd3-array';

import { dayNumber, daysBetween, type Day } from '@/domain/day';
import type { Money } from '@/domain/money';
import type { Format } from '@/utils/format';

import { widthInEms } from '../Amount';

export const LABEL_SIZE = 12;
const TICK_COUNT = 4;
const MARGIN = { top: 12, right: 10, bottom: 26, gap: 8 };
/** Over a longer span a day and month would be ambiguous, so labels give the month and year. */
const LONGEST_SPAN_IN_DAYS = 300;
/** Where labels go, as parts of the width, in the order in which they claim their room. */
const LABEL_PLACES = [0, 1, 1 / 3, 2 / 3, 1 / 2];

export interface PlotSize {
  width: number;
  height: number;
  hasAxes: boolean;
}

/** Keeps a line without axes from being cut off at the edge. */
const BARE_MARGIN = 3;

export interface Geometry {
  bottom: number;
  left: number;
  right: number;
  /** The position of each date. */
  xs: number[];
  x(date: Day): number;
  y(amount: Money): number;
  xTicks: { at: number; label: string }[];
  yTicks: { at: number; label: string; isZero: boolean }[];
}

type Interval = [from: number, to: number];

const linearScale =
  ([low, high]: Interval, [from, to]: Interval) =>
  (value: number): number =>
    from + (to - from) * (high === low ? 0.5 : (value - low) / (high - low));

/** The short form is used only where it loses nothing, so that no two ticks read alike. */
function amountLabels(ticks: readonly Money[], format: Format): string[] {
  const isExact = (tick: Money): boolean => /^-?(?:0|\d{1,3}0*00)$/.test(String(tick));
  return ticks.map((tick) => (ticks.every(isExact) ? format.compact(tick) : format.amount(tick)));
}

export function nearestIndex(xs: readonly number[], x: number): number {
  const after = xs.findIndex((each) => each >= x);
  if (after < 0) return xs.length - 1;
  return after > 0 && x - (xs[after - 1] ?? 0) <= (xs[after] ?? 0) - x ? after - 1 : after;
}

/** Each label is a point's own date, and stands under that point. */
function dateTicks(
  dates: readonly Day[],
  xs: readonly number[],
  width: number,
  format: Format,
): Geometry['xTicks'] {
  const style =
    daysBetween(dates[0] ?? '', dates.at(-1) ?? '') > LONGEST_SPAN_IN_DAYS ? 'monthYear' : 'short';
  const [first = 0, last = 0] = [xs[0], xs.at(-1)];
  const ticks: { at: number; label: string; half: number }[] = [];
  for (const place of LABEL_PLACES) {
    const index = nearestIndex(xs, first + place * (last - first));
    const label = format.day(dates[index] ?? '', style);
    const half = (widthInEms(label) * LABEL_SIZE * 0.9) / 2;
    const at = Math.min(Math.max(xs[index] ?? 0, half), width - half);
    if (ticks.every((other) => Math.abs(other.at - at) >= other.half + half + MARGIN.gap))
      ticks.push({ at, label, half });
  }
  return ticks.sort((a, b) => a.at - b.at);
}

/** Scales for a plot. Dates run oldest first; `amounts` holds every value that must fit. */
export function geometryOf(
  dates: readonly Day[],
  amounts: readonly Money[],
  { width, height, hasAxes }: PlotSize,
  format: Format,
  inPermille = false,
): Geometry {
  // Doubles are exact enough for pixels. Every printed figure comes from a bigint.
  const values = amounts.map(Number);
  const [low, high] = [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
  const padding = high - low < 400 ? Math.max(400, Math.abs(high) * 0.01) : 0;
  function across(...range: Interval): Pick<Geometry, 'x' | 'xs'> {
    const scale = linearScale([dayNumber(dates[0] ?? ''), dayNumber(dates.at(-1) ?? '')], range);
    const x = (date: Day): number => scale(dayNumber(date));
    return { x, xs: dates.map(x) };
  }
  const extent: Interval = [low === 0 ? 0 : low - padding, high + padding];
  if (!hasAxes) {
    const y = linearScale(extent, [height - BARE_MARGIN, BARE_MARGIN]);
    return {
      left: 0,
      right: width,
      bottom: height,
      ...across(BARE_MARGIN, width - BARE_MARGIN),
      y: (amount) => y(Number(amount)),
      xTicks: [],
      yTicks: [],
    };
  }

  const bottom = height - MARGIN.bottom;
  const rounded = nice(...extent, TICK_COUNT);
  const y = linearScale(rounded, [bottom, MARGIN.top]);
  const ticks = ticksIn(...rounded, TICK_COUNT);
  const labels = inPermille
    ? ticks.map((tick) => `${tick / 10}%`)
    : amountLabels(
        ticks.map((tick) => BigInt(Math.round(tick))),
        format,
      );
  const left = Math.max(...labels.map(widthInEms)) * LABEL_SIZE * 0.9 + MARGIN.gap;
  const right = width - MARGIN.right;

  const { x, xs } = across(left + MARGIN.gap, right);
  return {
    left,
    right,
    bottom,
    x,
    xs,
    y: (amount) => y(Number(amount)),
    xTicks: dateTicks(dates, xs, width, format),
    yTicks: ticks.map((tick, index) => ({ at: y(tick), label: labels[index] ?? '', isZero: tick === 0 })),
  };
}

const COLUMN_WIDTH = 4;

/** The indexes of the points worth drawing: the first, lowest, highest and last in each narrow column. */
export function outlineOf(xs: readonly number[], values: readonly Money[]): number[] {
  const kept = new Set<number>();
  for (let index = 0; index < xs.length;) {
    const end = (xs[index] as number) + COLUMN_WIDTH;
    kept.add(index);
    let [low, high] = [index, index];
    for (index += 1; index < xs.length && (xs[index] as number) < end; index += 1) {
      if ((values[index] as Money) < (values[low] as Money)) low = index;
      if ((values[index] as Money) > (values[high] as Money)) high = index;
    }
    kept
      .add(Math.min(low, high))
      .add(Math.max(low, high))
      .add(index - 1);
  }
  return [...kept];
}

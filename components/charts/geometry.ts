import { scaleLinear, scaleUtc } from 'd3-scale';

import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';
import type { Format } from '@/utils/format';

import { widthInEms } from '../Amount';

export const LABEL_SIZE = 12;
const MARGIN = { top: 12, right: 10, bottom: 26, gap: 8 };
const DAY_MS = 86_400_000;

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
  y(amount: Money): number;
  xTicks: { at: number; label: string }[];
  yTicks: { at: number; label: string; isZero: boolean }[];
}

/** The short form is used only where it loses nothing, so that no two ticks read alike. */
function amountLabels(ticks: readonly Money[], format: Format): string[] {
  const isExact = (tick: Money): boolean => /^-?(?:0|\d{1,3}0*00)$/.test(String(tick));
  return ticks.map((tick) => (ticks.every(isExact) ? format.compact(tick) : format.amount(tick)));
}

function dateLabels(days: readonly Day[], format: Format): string[] {
  if (days.length > 1 && days.every((day) => day.endsWith('-01-01')))
    return days.map((day) => day.slice(0, 4));
  return days.map((day) =>
    format.day(day, days.every((each) => each.endsWith('-01')) ? 'monthYear' : 'short'),
  );
}

/** Scales for a plot. Dates run oldest first; `amounts` holds every value that must fit. */
export function geometryOf(
  dates: readonly Day[],
  amounts: readonly Money[],
  { width, height, hasAxes }: PlotSize,
  format: Format,
): Geometry {
  // Doubles are exact enough for pixels. Every printed figure comes from a bigint.
  const values = amounts.map(Number);
  const [low, high] = [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
  const padding = high - low < 400 ? Math.max(400, Math.abs(high) * 0.01) : 0;
  const times = dates.map((date) => Date.parse(date));
  const span = [times[0] ?? 0, times.at(-1) ?? 0];
  const y = scaleLinear().domain([low === 0 ? 0 : low - padding, high + padding]);
  if (!hasAxes) {
    y.range([height - BARE_MARGIN, BARE_MARGIN]);
    const xs = times.map(scaleLinear(span, [BARE_MARGIN, width - BARE_MARGIN]));
    return {
      left: 0,
      right: width,
      bottom: height,
      xs,
      y: (amount) => y(Number(amount)),
      xTicks: [],
      yTicks: [],
    };
  }

  const bottom = height - MARGIN.bottom;
  y.range([bottom, MARGIN.top]).nice(4);
  const ticks = y.ticks(4);
  const labels = amountLabels(
    ticks.map((tick) => BigInt(Math.round(tick))),
    format,
  );
  const left = Math.max(...labels.map(widthInEms)) * LABEL_SIZE * 0.9 + MARGIN.gap;
  const right = width - MARGIN.right;

  const x = scaleUtc(span, [left + MARGIN.gap, right]);
  const tickDays = x.ticks(4).filter((tick) => tick.getTime() % DAY_MS === 0);
  const xLabels = dateLabels(
    tickDays.map((tick) => tick.toJSON().slice(0, 10)),
    format,
  );
  let taken = -Infinity;
  const xTicks = tickDays.flatMap((tick, index) => {
    const label = xLabels[index] ?? '';
    const half = (widthInEms(label) * LABEL_SIZE * 0.9) / 2;
    const at = Math.min(Math.max(x(tick), half), width - half);
    if (at - half < taken) return [];
    taken = at + half + MARGIN.gap;
    return [{ at, label }];
  });

  return {
    left,
    right,
    bottom,
    xs: times.map((time) => x(time)),
    y: (amount) => y(Number(amount)),
    xTicks,
    yTicks: ticks.map((tick, index) => ({ at: y(tick), label: labels[index] ?? '', isZero: tick === 0 })),
  };
}

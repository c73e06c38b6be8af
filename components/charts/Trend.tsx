import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';

import { useFormat } from '../Format';
import { Plot } from './Plot';
import { useTranslate } from '../Translation';

export interface TrendPoint {
  date: Day;
  value: Money;
}

interface TrendProps {
  title: string;
  /** Oldest first, at least two. */
  points: readonly TrendPoint[];
  width: number;
  height: number;
}

/** A small line without axes, beside the figures that it illustrates. */
export function Trend({ title, points, width, height }: TrendProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const dates = points.map(({ date }) => date);
  const [from, to] = [format.day(dates[0] ?? ''), format.day(dates.at(-1) ?? '')];
  return (
    <Plot
      label={t('charts.plot', { title, from, to })}
      dates={dates}
      lines={[{ color: 'accent', values: points.map(({ value }) => value) }]}
      size={{ width, height, hasAxes: false }}
      testID="trend"
    />
  );
}

import { abs, MAX_BALANCE, type Money } from '@/domain/money';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { secondsIn } from './dates';
import { markProvenBy, toMoney, writtenNumber, type DecimalMark } from './numbers';
import { cellOf, type DateCell, type Series } from './series';
import { FileError } from '../../files/fileError';
import { NeedsAnswer, type Column } from '../types';

/** The index of each cell's date. A cell of a date that is not imported has none. */
export type Positions = Map<DateCell, number>;

export const forEachSeries = (
  all: readonly Series[],
  work: (series: Series) => void,
  onProgress: OnProgress,
): Promise<void> =>
  inChunks(
    all,
    ({ texts }) => texts.length,
    (chunk) => chunk.forEach(work),
    onProgress,
  );

/** Lets the cells vote on the decimal mark, and collects their currency marks on the way. */
export async function decimalMarkOf(
  all: readonly Series[],
  answer: DecimalMark | undefined,
  currencies: Set<string>,
  onProgress: OnProgress,
): Promise<DecimalMark> {
  const votes = { '.': 0, ',': 0 };
  let example = '';
  function scan(text: string): void {
    const number = writtenNumber(text);
    if (!number) return;
    const proven = markProvenBy(number.body);
    if (proven === 'either') example ||= text;
    else if (proven) votes[proven] += 1;
    for (const label of number.labels) currencies.add(label);
  }
  await forEachSeries(all, ({ texts }) => texts.forEach(scan), onProgress);
  const unclear = writtenNumber(example);
  if (!unclear || votes['.'] + votes[','] > 0) return votes[','] > votes['.'] ? ',' : '.';
  if (answer) return answer;
  const meaning = (mark: DecimalMark): Money => toMoney(unclear, mark)?.amount ?? 0n;
  throw new NeedsAnswer({
    about: 'decimalMark',
    example,
    meanings: { '.': meaning('.'), ',': meaning(',') },
  });
}

export function toColumn(series: Series, positions: Positions, dateCount: number, mark: DecimalMark): Column {
  const { texts, dates, rows: _rows, column: _column, ...heading } = series;
  const counts = { positive: 0, negative: 0, rounded: 0 };
  const column: Column = {
    ...heading,
    values: Array(dateCount).fill(undefined),
    last: -1,
    lastWritten: -1,
    counts,
  };
  const sources: DateCell[] = [];
  texts.forEach((text, index) => {
    const date = dates[index] as DateCell;
    const position = positions.get(date);
    if (position === undefined) return;
    const number = writtenNumber(text);
    const money = number && toMoney(number, mark);
    // Only a total may be larger than a balance.
    if (!money || (!series.role && abs(money.amount) > MAX_BALANCE)) {
      const { first = cellOf(series, index), count = 0, earliest = position } = column.unreadable ?? {};
      column.unreadable = { first, count: count + 1, earliest: Math.min(earliest, position) };
      return;
    }
    // Of two balances on one day, the later wins.
    const rival = sources[position];
    const lead = rival ? secondsIn(date) - secondsIn(rival) : 1;
    if (lead === 0 && column.values[position] !== money.amount)
      throw new FileError('twoBalances', {
        row: cellOf(series, index).row,
        name: series.name,
        date: date.text,
      });
    if (lead < 0) return;
    sources[position] = date;
    column.values[position] = money.amount;
    column.lastWritten = position;
    column.last = Math.max(column.last, position);
    counts.rounded += Number(money.rounded);
    if (money.amount !== 0n) counts[number.negative ? 'negative' : 'positive'] += 1;
  });
  return column;
}

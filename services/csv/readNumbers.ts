import { abs, MAX_BALANCE, type Money } from '@/domain/money';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { secondsIn } from './dates';
import { markProvenBy, toMoney, writtenNumber, type DecimalMark } from './numbers';
import { cellOf, type DateCell, type Series } from './series';
import type { Column, SpellingQuestion } from './types';
import { FileError } from '../files/fileError';

/** The index of each cell's date. A cell of a date that is not imported has none. */
export type Positions = Map<DateCell, number>;

const weightOf = ({ texts }: Series): number => texts.length;

/** Checks that every cell is a number, collects the currency marks, and lets the cells vote on the decimal mark. */
export async function decimalMarkOf(
  all: readonly Series[],
  positions: Positions,
  currencies: Set<string>,
  onProgress: OnProgress,
): Promise<DecimalMark | SpellingQuestion> {
  const votes = { '.': 0, ',': 0 };
  let example: string | undefined;
  const scan = (series: Series): void =>
    series.texts.forEach((text, index) => {
      if (!positions.has(series.dates[index] as DateCell)) return;
      const number = writtenNumber(text);
      if (!number) throw new FileError('badAmount', { ...cellOf(series, index) });
      const proven = markProvenBy(number.body);
      if (proven === 'either') example ??= text;
      else if (proven) votes[proven] += 1;
      for (const label of number.labels) currencies.add(label);
    });
  await inChunks(all, weightOf, (chunk) => chunk.forEach(scan), onProgress);
  const unclear = example === undefined ? null : writtenNumber(example);
  if (!unclear || votes['.'] + votes[','] > 0) return votes[','] > votes['.'] ? ',' : '.';
  const reading = (mark: DecimalMark): Money => toMoney(unclear, mark)?.amount ?? 0n;
  return { about: 'decimalMark', example: example ?? '', readings: { '.': reading('.'), ',': reading(',') } };
}

function toColumn(
  series: Series,
  positions: Positions,
  dateCount: number,
  mark: DecimalMark,
  mayBeTotal: boolean,
): Column {
  const { texts, dates, rows: _rows, column: _column, ...heading } = series;
  const column: Column = {
    ...heading,
    values: Array(dateCount).fill(undefined),
    last: -1,
    roundedCount: 0,
    isTooLarge: false,
  };
  const sources: DateCell[] = [];
  texts.forEach((text, index) => {
    const date = dates[index] as DateCell;
    const position = positions.get(date);
    if (position === undefined) return;
    const number = writtenNumber(text);
    const money = number && toMoney(number, mark);
    if (!money) throw new FileError('badAmount', { ...cellOf(series, index) });
    if (abs(money.amount) > MAX_BALANCE) {
      if (!series.role || !mayBeTotal) throw new FileError('amountTooLarge', { ...cellOf(series, index) });
      column.isTooLarge = true;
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
    [sources[position], column.values[position]] = [date, money.amount];
    column.last = Math.max(column.last, position);
    column.roundedCount += Number(money.rounded);
  });
  return column;
}

export async function toColumns(
  all: readonly Series[],
  positions: Positions,
  dateCount: number,
  mark: DecimalMark,
  onProgress: OnProgress,
): Promise<Column[]> {
  const columns: Column[] = [];
  const hasAccounts = all.some(({ role }) => !role);
  const read = (series: Series): number =>
    columns.push(toColumn(series, positions, dateCount, mark, hasAccounts));
  await inChunks(all, weightOf, (chunk) => chunk.forEach(read), onProgress);
  return columns.filter(({ last }) => last >= 0);
}

// The layouts with a date on each line.
import { i18n } from '@/utils/i18n';

import type { Line } from './cells';
import type { Grid } from './grid';
import {
  accountNames,
  addCell,
  amountColumnOf,
  noteHeadings,
  textIn,
  typesOf,
  withDebtsBetweenTotals,
} from './layoutParts';
import { FileError } from '../../files/fileError';
import { refuseIfTooLarge } from '../limits';
import { currencyInHeading, isNumber } from './numbers';
import { newSeries, type Layout, type Series } from './series';
import { nameKey, namesGroup } from '../words';

/** Merged cells over the header, such as "Assets" and "Debts", reach as far as the next text. */
function groupsOver({ above, header }: Grid): string[] {
  if (above.filter((text) => text !== '' && namesGroup(text)).length < 2) return [];
  let group = '';
  return header.map((_, index) => (group = above[index] || group));
}

/** A column for each account. */
export function datesDown(grid: Grid, lines: readonly Line[], dateColumn: number): Layout {
  const currencies = new Set<string>();
  const groups = groupsOver(grid);
  const series: Series[] = [];
  for (const line of lines) {
    const date = grid.dateCell(line, dateColumn);
    for (let index = 0; index < line.cells.length; index += 1) {
      if (index === dateColumn || line.cells[index] === '' || grid.holding.times.includes(index)) continue;
      series[index] ??= newSeries(
        grid.header[index] || i18n.t('csv.unnamedColumn', { letter: grid.heading(index) }),
        currencies,
        {
          ...(!grid.header[index] && { role: 'derived' }),
          column: grid.heading(index),
          sections: [groups[index] ?? ''],
        },
      );
      addCell(series[index] as Series, date, line, index);
    }
  }
  return { series: withDebtsBetweenTotals(series.filter(Boolean)), currencies, unread: [], droppedNotes: [] };
}

/** A line for each account on each date. */
export function linePerBalance(
  grid: Grid,
  lines: readonly Line[],
  dateColumn: number,
  nameColumn: number,
): Layout {
  refuseIfTooLarge(0, lines.length);
  const amountColumn = amountColumnOf(grid, dateColumn);
  const column = grid.heading(amountColumn);
  const currencies = new Set([currencyInHeading(column).currency]);
  const [kindColumns, currencyColumns] = [grid.columnsWith('kind'), grid.columnsWith('currency')];
  const labels = grid.holding.text.filter(
    (index) => ![dateColumn, nameColumn].includes(index) && !grid.roles[index],
  );
  const nameOf = accountNames(grid, lines, nameColumn, [...labels, ...kindColumns], dateColumn);
  const typeOf = typesOf(lines, kindColumns);
  const [byText, byName] = [new Map<string, Series>(), new Map<string, Series>()];
  for (const line of lines) {
    const [name, details] = [nameOf(line), typeOf(line)];
    let series = byText.get(name);
    if (!series) {
      series = byName.get(nameKey(name)) ?? newSeries(name, currencies, { column, ...details });
      byText.set(name, series);
      byName.set(nameKey(name), series);
      // A few may turn out to be totals.
      refuseIfTooLarge(byName.size - 10, 0);
    }
    currencies.add(textIn(line, currencyColumns));
    if (name) addCell(series, grid.dateCell(line, dateColumn), line, amountColumn);
    else if (isNumber(line.cells[amountColumn] ?? ''))
      throw new FileError('unnamed', { ...grid.cell(line, amountColumn) });
  }
  const unread = grid.holding.numbers.filter((index) => index !== dateColumn && index !== amountColumn);
  return {
    series: [...byName.values()],
    currencies,
    unread: unread.map((index) => grid.heading(index)),
    droppedNotes: noteHeadings(grid),
  };
}

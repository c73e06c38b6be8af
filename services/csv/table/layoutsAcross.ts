// The layouts with a line for each account.
import { i18n } from '@/utils/i18n';

import { hasNumber, type Line } from './cells';
import { isDate } from './dates';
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
import { currencyInHeading } from './numbers';
import { columnLetter, newSeries, type DateCell, type Layout, type Series } from './series';
import { namesGroup } from '../words';

/**
 * Follows the headings down a list: "Liabilities", and within it "Loans". A total ends its section, and so does an
 * empty row, unless a kind's heading follows it.
 */
function sectionFollower(lines: readonly Line[]): (series: Series, line: Line) => string[] {
  const spacing = lines
    .slice(1)
    .reduce((least, { row }, index) => Math.min(least, row - (lines[index]?.row ?? 0)), Infinity);
  let [side, group] = ['', ''];
  let lastFilledRow = Infinity;
  return ({ name, role, texts }, { row }) => {
    if (row - lastFilledRow > spacing && !(texts.length === 0 && namesGroup(name))) [side, group] = ['', ''];
    lastFilledRow = texts.length > 0 ? row : Infinity;
    const sections = [group, side];
    const isHeading = texts.length === 0;
    if (role === 'assets' || role === 'debts' || role === 'net') [side, group] = [isHeading ? name : '', ''];
    else if (isHeading || role) group = isHeading && namesGroup(name) ? name : '';
    return sections;
  };
}

function linePerAccount(
  grid: Grid,
  dates: Map<number, DateCell>,
  labels: number[],
  endsInNewline: boolean,
): Layout {
  // There is room for a heading and a total beside each account.
  refuseIfTooLarge(grid.body.length / 3, 0);
  grid.refuseIfCutOff(
    grid.body.filter(({ cells }) => hasNumber(cells)),
    endsInNewline,
  );
  const nameColumn = grid.columnsWith('name')[0] ?? grid.nameColumn(labels) ?? labels.at(-1) ?? 0;
  const others = labels.filter(
    (index) => index !== nameColumn && grid.roles[index] !== 'currency' && grid.roles[index] !== 'note',
  );
  const institutions = grid.institutionColumns();
  const typeOf = typesOf(
    grid.body,
    others.filter((index) => !institutions.includes(index)),
  );
  const nameOf = accountNames(grid, grid.body, nameColumn, others);
  const currencyColumns = grid.columnsWith('currency');
  const sectionsOf = sectionFollower(grid.body);
  const currencies = new Set<string>();
  const series = grid.body.map((line) => {
    const details = typeOf(line);
    // A heading or a total may stand in the column of its group.
    const name = nameOf(line) || textIn(line, others);
    const each = name
      ? newSeries(name, currencies, details)
      : newSeries(i18n.t('csv.unnamedRow', { row: line.row }), currencies, { role: 'derived' });
    currencies.add(textIn(line, currencyColumns));
    for (let index = 0; index < line.cells.length; index += 1) {
      const date = dates.get(index);
      if (date) addCell(each, date, line, index);
    }
    return { ...each, sections: [...(details.sections ?? []), ...sectionsOf(each, line)] };
  });
  const unread = grid.holding.numbers
    .filter((index) => !dates.has(index))
    .map((index) => grid.heading(index));
  return { series: withDebtsBetweenTotals(series), currencies, unread, droppedNotes: noteHeadings(grid) };
}

export function datesAcross(grid: Grid, endsInNewline: boolean): Layout {
  const first = grid.header.findIndex((heading) => isDate(heading));
  const dates = new Map<number, DateCell>();
  const width = grid.body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  for (let index = first; index < width; index += 1) {
    if (isDate(grid.header[index]))
      dates.set(index, {
        text: grid.header[index] ?? '',
        row: grid.headerRow,
        column: columnLetter(index),
        time: '',
      });
  }
  return linePerAccount(
    grid,
    dates,
    grid.holding.text.filter((index) => index < first),
    endsInNewline,
  );
}

/** Its one date is filled in later, with today. */
export function undatedList(grid: Grid, endsInNewline: boolean, ignored = -1): Layout {
  if (grid.holding.text.length === 0) throw new FileError('noDates');
  const index = amountColumnOf(grid);
  const text = grid.heading(index);
  const dates = new Map([[index, { text, row: grid.headerRow, column: columnLetter(index), time: '' }]]);
  const layout = linePerAccount(
    grid,
    dates,
    grid.holding.text.filter((each) => each !== ignored),
    endsInNewline,
  );
  layout.currencies.add(currencyInHeading(text).currency);
  return { ...layout, isUndated: true };
}

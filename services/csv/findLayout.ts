import { FileError } from '../files/fileError';
import { isDate } from './dates';
import { Grid } from './grid';
import { datesAcross, datesDown, rowPerBalance } from './layouts';
import { isNumber } from './numbers';
import { SAMPLE_ROWS, type Rows } from './rows';
import { headingRole, type Sheet } from './sheet';

const indexOfMax = (counts: number[]): number => counts.indexOf(Math.max(...counts));

/** Walks up from the first good row, past faulty and empty ones. Titles lie above the header. */
function headerAbove(rows: Rows, firstDataRow: number, dateColumn: number): number {
  for (let index = firstDataRow - 1; index >= 0; index -= 1) {
    const cells = rows[index] ?? [];
    const label = cells[dateColumn] ?? '';
    const hasWords = cells.some((text, column) => column !== dateColumn && text !== '' && !isNumber(text));
    if (headingRole(label) === 'date' || (hasWords && !isDate(label))) return index;
  }
  throw new FileError('noHeader');
}

/** Finds the dates, and from where they lie, the layout. */
export function toSheet(rows: Rows): Sheet {
  const start = rows.findIndex((cells) => cells.some(Boolean));
  const sample = rows.slice(0, start + SAMPLE_ROWS).map((cells) => {
    const dates = cells.map((text) => isDate(text));
    const hasNumbers = cells.some((text, index) => !dates[index] && isNumber(text));
    return { dates, hasNumbers, dateCount: dates.filter(Boolean).length };
  });
  const width = Math.max(0, ...sample.map(({ dates }) => dates.lastIndexOf(true) + 1));
  const perColumn = Array.from(
    { length: width },
    (_, index) => sample.filter((row) => row.dates[index] && row.hasNumbers).length,
  );
  const perRow = sample.map((row) => (row.hasNumbers ? 0 : row.dateCount));
  if (width === 0) throw new FileError('noDates');

  const firstColumnDates = sample.filter((row) => row.dates[0]).length;
  if (Math.max(...perRow) > Math.max(...perColumn, firstColumnDates)) {
    // With a single date, an earlier one belongs to the title.
    const headerIndex = Math.max(...perRow) > 1 ? indexOfMax(perRow) : perRow.lastIndexOf(1);
    return datesAcross(new Grid(rows, headerIndex), headerIndex + 1);
  }

  const dateColumn = indexOfMax(perColumn);
  const firstGoodRow = sample.findIndex((row) => row.dates[dateColumn] && row.hasNumbers);
  const firstDataRow = firstGoodRow >= 0 ? firstGoodRow : sample.findIndex((row) => row.dates[dateColumn]);
  const grid = new Grid(rows, headerAbove(rows, firstDataRow, dateColumn));
  const texts = grid.columnsOf('text').filter((index) => index !== dateColumn);
  const someDates = grid.body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells[dateColumn]);
  const nameColumn =
    grid.columnsWith('name').find((index) => texts.includes(index)) ??
    (grid.columnsWith('amount').length > 0 ? grid.institutionColumns()[0] : undefined) ??
    (new Set(someDates).size < someDates.length
      ? texts.find((index) => !headingRole(grid.header[index] ?? ''))
      : undefined);
  return nameColumn === undefined ? datesDown(grid, dateColumn) : rowPerBalance(grid, dateColumn, nameColumn);
}

import { hasNumber, SAMPLE_LINES, type Line } from './cells';
import { isDate } from './dates';
import { Grid } from './grid';
import { datesAcross, undatedList } from './layoutsAcross';
import { datesDown, linePerBalance } from './layoutsDown';
import { isNumber } from './numbers';
import { headingRole, type Layout } from './series';
import { spellOutDates } from './spelledOut';
import { FileError } from '../../files/fileError';
import { NeedsAnswer, type FormatAnswers } from '../types';
import { isTotal, namesBalance, namesMovement, namesPayee } from '../words';

const indexOfMax = (counts: number[]): number => counts.indexOf(Math.max(...counts));

/** Walks up from the first good line, past faulty ones. Titles lie above the header. */
function headerAbove(lines: readonly Line[], firstDataLine: number, dateColumn: number): number {
  for (let index = firstDataLine - 1; index >= 0; index -= 1) {
    const cells = lines[index]?.cells ?? [];
    const label = cells[dateColumn] ?? '';
    const hasWords = cells.some((text, column) => column !== dateColumn && text !== '' && !isNumber(text));
    if (headingRole(label) === 'date' || (hasWords && !isDate(label))) return index;
  }
  throw new FileError('noHeader');
}

/** Goes by the headings. A balance beside an amount that moved is a running one, and says nothing. */
function whatRowsAre({ header, roles, answers }: Grid): 'balances' | 'transactions' {
  const hasMovement = header.some(namesMovement);
  const saysBalances = header.some(
    (heading, index) =>
      (namesBalance(heading) && !(hasMovement && roles[index] === 'amount')) || isTotal(roles[index]),
  );
  if (saysBalances !== header.some(namesPayee)) return saysBalances ? 'balances' : 'transactions';
  if (!answers.rows) throw new NeedsAnswer({ about: 'rows' });
  return answers.rows;
}

function layoutDown(grid: Grid, dateColumn: number, endsInNewline: boolean): Layout {
  const [lines, undatedRows]: [Line[], number[]] = [[], []];
  const dateTexts = new Set(
    [...new Set(grid.body.map(({ cells }) => cells[dateColumn]))].filter((text) => isDate(text)),
  );
  for (const line of grid.body) {
    if (dateTexts.has(line.cells[dateColumn])) lines.push(line);
    else if (hasNumber(line.cells)) undatedRows.push(line.row);
  }
  grid.refuseIfCutOff(lines, endsInNewline);

  const texts = grid.holding.text.filter((index) => index !== dateColumn && grid.roles[index] !== 'currency');
  const hasAmounts = grid.columnsWith('amount').length > 0;
  const someDates = lines.slice(0, SAMPLE_LINES).map(({ cells }) => cells[dateColumn]);
  const repeatsDates = new Set(someDates).size < someDates.length;
  const varied = grid.nameColumn(texts);
  const role = grid.roles[varied ?? -1];
  const nameColumn =
    (role === 'name' || (hasAmounts && (role || namesPayee(grid.header[varied ?? -1] ?? '')))
      ? varied
      : undefined) ??
    (hasAmounts ? grid.institutionColumns()[0] : undefined) ??
    (repeatsDates ? varied : undefined);
  const mayBeTransactions = nameColumn !== undefined || (texts.length > 0 && grid.header.some(namesMovement));
  if (mayBeTransactions && whatRowsAre(grid) === 'transactions') throw new FileError('transactions');
  // A list that has each account once, beside a day such as that on which it was opened.
  const isList =
    nameColumn !== undefined &&
    hasAmounts &&
    grid.header[dateColumn] &&
    grid.roles[dateColumn] !== 'date' &&
    dateColumn > nameColumn &&
    grid.distinctIn(dateColumn) > 1 &&
    grid.distinctIn(nameColumn) >= lines.length;
  if (isList) return undatedList(grid, endsInNewline, dateColumn);
  const layout =
    nameColumn === undefined
      ? datesDown(grid, lines, dateColumn)
      : linePerBalance(grid, lines, dateColumn, nameColumn);
  return { ...layout, undatedRows };
}

/** Finds the dates, and from where they lie, the layout. */
export function layoutOf(lines: readonly Line[], endsInNewline: boolean, answers: FormatAnswers): Layout {
  const gridAt = (header: number): Grid => new Grid(lines, header, answers);
  spellOutDates(lines);
  const sample = lines.slice(0, SAMPLE_LINES).map(({ cells }) => {
    const dates = cells.map((text) => isDate(text));
    const hasNumbers = cells.some((text, index) => !dates[index] && isNumber(text));
    return { cells, dates, hasNumbers, dateCount: dates.filter(Boolean).length };
  });
  const width = Math.max(0, ...sample.map(({ dates }) => dates.lastIndexOf(true) + 1));
  const perColumn = Array.from(
    { length: width },
    (_, index) => sample.filter((line) => line.dates[index] && line.hasNumbers).length,
  );
  const perLine = sample.map((line) => (line.hasNumbers ? 0 : line.dateCount));
  const [mostDown, mostAcross] = [Math.max(0, ...perColumn), Math.max(0, ...perLine)];

  // A header with an amount and no date is that of a list, whatever date its title has.
  const header = sample.findIndex((line) => line.hasNumbers && line.cells.length > 1) - 1;
  const roles = sample[header]?.cells.map(headingRole) ?? [];
  if (mostDown === 0 && perLine[header] === 0 && roles.includes('amount') && !roles.includes('date'))
    return undatedList(gridAt(header), endsInNewline);
  if (width === 0) {
    const names =
      sample[header]?.cells.filter((_, index) => isNumber(sample[header + 1]?.cells[index] ?? '')) ?? [];
    throw new FileError(names.length > 1 ? 'undatedColumns' : 'noDates', {
      names: names.slice(0, 5).join(', '),
    });
  }

  if (mostAcross > Math.max(mostDown, sample.filter((line) => line.dates[0]).length)) {
    // With a single date, an earlier one belongs to the title.
    return datesAcross(gridAt(mostAcross > 1 ? indexOfMax(perLine) : perLine.lastIndexOf(1)), endsInNewline);
  }
  const dateColumn = indexOfMax(perColumn);
  const firstGood = sample.findIndex((line) => line.dates[dateColumn] && line.hasNumbers);
  const firstData = firstGood >= 0 ? firstGood : sample.findIndex((line) => line.dates[dateColumn]);
  return layoutDown(gridAt(headerAbove(lines, firstData, dateColumn)), dateColumn, endsInNewline);
}

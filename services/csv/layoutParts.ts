// What the layouts share.
import type { Line } from './cells';
import type { Grid } from './grid';
import { isGap, isNumber } from './numbers';
import type { DateCell, Series } from './series';
import { nameKey, type Role } from './words';
import { FileError } from '../files/fileError';

export const textIn = ({ cells }: Line, columns: readonly number[]): string =>
  columns
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();

export function addCell(series: Series, date: DateCell, grid: Grid, line: Line, index: number): void {
  const text = line.cells[index] ?? '';
  if (series.role === 'note' ? text === '' : isGap(text)) return;
  if (series.name === '') {
    if (isNumber(text)) throw new FileError('unnamed', { ...grid.cell(line, index) });
    return;
  }
  series.texts.push(text);
  series.dates.push(date);
  series.rows.push(line.row);
}

/** What lies after the total of the assets and before that of the debts is a debt. */
export function withDebtsBetweenTotals(series: Series[]): Series[] {
  const totalAt = (role: Role): number =>
    series.findLastIndex((each) => each.role === role && each.texts.length > 0);
  const [assets, debts] = [totalAt('assets'), totalAt('debts')];
  return series.map((each, index) =>
    assets >= 0 && assets < index && index < debts
      ? { ...each, sections: [...(each.sections ?? []), 'debts'] }
      : each,
  );
}

/** Each line's type. Where one is written only on the first line of its group, it heads the rest as a section. */
export function typesOf(
  lines: readonly Line[],
  columns: readonly number[],
): (line: Line) => Pick<Series, 'type' | 'sections'> {
  const textsOf = (index: number): string[] => lines.map(({ cells }) => cells[index] ?? '');
  const isGrouped = (index: number): boolean =>
    textsOf(index).every((text, at, all) => text === '' || text !== all[at - 1]);
  const groups = new Map(columns.filter(isGrouped).map((index) => [index, '']));
  // To be called for each line in turn.
  return (line) => {
    for (const [index, text] of groups) groups.set(index, line.cells[index] || text);
    return { type: textIn(line, columns), sections: [...groups.values()].reverse() };
  };
}

/** Names each line's account. A name that comes twice under different labels, such as two owners, is two accounts. */
export function accountNames(
  lines: readonly Line[],
  nameColumn: number,
  labelColumns: readonly number[],
  dateColumn = -1,
): (line: Line) => string {
  const nameOf = ({ cells }: Line): string => cells[nameColumn] ?? '';
  if (labelColumns.length === 0) return nameOf;
  const labels = new Map<string, string>();
  const shared = new Set<string>();
  for (const line of lines) {
    const [key, label] = [nameKey(nameOf(line)), nameKey(textIn(line, labelColumns))];
    const balance = `${line.cells[dateColumn]}\n${key}`;
    if ((labels.get(balance) ?? label) !== label) shared.add(key);
    labels.set(balance, label);
  }
  return (line) => {
    const [name, label] = [nameOf(line), textIn(line, labelColumns)];
    return name && label && shared.has(nameKey(name)) ? `${name} (${label})` : name;
  };
}

/** The one column of balances among a line's numbers. */
export function amountColumnOf(grid: Grid, dateColumn = -1): number {
  const named = grid.columnsWith('amount');
  const numeric = grid.holding.numbers.filter((index) => index !== dateColumn && !grid.roles[index]);
  const balances = named.filter((index) => /balance|saldo|solde/i.test(grid.header[index] ?? ''));
  const [column] = [balances, named, numeric].find((columns) => columns.length === 1) ?? [];
  if (column === undefined) throw new FileError('noAmountColumn');
  return column;
}

export const noteHeadings = (grid: Grid): string[] =>
  grid
    .columnsWith('note')
    .filter((index) => grid.distinctIn(index) > 0)
    .map((index) => grid.heading(index));

// What the layouts share.
import { sideOf } from '@/domain/kind';

import type { Line } from './cells';
import type { Grid } from './grid';
import { isGap } from './numbers';
import type { DateCell, Series } from './series';
import { FileError } from '../../files/fileError';
import { NeedsAnswer } from '../types';
import { kindIn, nameKey, type Role } from '../words';

export const textIn = ({ cells }: Line, columns: readonly number[]): string =>
  columns
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();

export function addCell(series: Series, date: DateCell, line: Line, index: number): void {
  const text = line.cells[index] ?? '';
  if (series.role === 'note' ? text === '' : isGap(text)) return;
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

/**
 * Names each line's account. One name is two accounts if it comes under two labels on one date, under labels that
 * take turns, or at two banks.
 */
export function accountNames(
  grid: Grid,
  lines: readonly Line[],
  nameColumn: number,
  labelColumns: readonly number[],
  dateColumn = -1,
): (line: Line) => string {
  const nameOf = ({ cells }: Line): string => cells[nameColumn] ?? '';
  if (labelColumns.length === 0) return nameOf;
  const banks = grid.institutionColumns().filter((index) => labelColumns.includes(index));
  const seen = new Map<
    string,
    { labels: Set<string>; label: string; bank: string; byDate: Map<string | undefined, string> }
  >();
  const shared = new Set<string>();
  for (const line of lines) {
    const [key, label, bank] = [
      nameKey(nameOf(line)),
      nameKey(textIn(line, labelColumns)),
      nameKey(textIn(line, banks)),
    ];
    const last = seen.get(key) ?? { labels: new Set(), label, bank, byDate: new Map() };
    const date = line.cells[dateColumn];
    const comesBack = label !== '' && last.label !== '' && label !== last.label && last.labels.has(label);
    if ((last.byDate.get(date) ?? label) !== label || comesBack || (bank && last.bank && bank !== last.bank))
      shared.add(key);
    seen.set(key, { labels: last.labels.add(label), label, bank, byDate: last.byDate.set(date, label) });
  }
  return (line) => {
    const [name, label] = [nameOf(line), textIn(line, labelColumns)];
    return name && label && shared.has(nameKey(name)) ? `${name} (${label})` : name;
  };
}

const MOST_CANDIDATES = 5;

/** The one column of balances among a line's numbers. */
export function amountColumnOf(grid: Grid, dateColumn = -1): number {
  const holdsNames = (role: Role): boolean => grid.holding.text.some((index) => grid.roles[index] === role);
  if (holdsNames('assets') && holdsNames('debts')) throw new FileError('sideBySide');
  const all = grid.holding.numbers.filter((index) => index !== dateColumn && grid.roles[index] !== 'derived');
  const headed = (pattern: RegExp): number[] =>
    grid.columnsWith('amount').filter((index) => pattern.test(grid.heading(index)));
  const isOwed = (index: number): boolean => sideOf(kindIn(grid.heading(index)) ?? 'cash') === 'liability';
  // A value may have a debt beside it, and an amount may be a quantity.
  const [column] =
    [
      headed(/balance|saldo|solde/i),
      all.some(isOwed) ? [] : headed(/value|wert|stand|残高/i),
      all.length > 1
        ? []
        : [...new Set([...all.filter((index) => !grid.roles[index]), ...grid.columnsWith('amount')])],
    ].find((columns) => columns.length === 1) ?? [];
  const chosen = column ?? grid.answers.amountColumn;
  if (chosen !== undefined) return chosen;
  const columns = all.map((index) => ({ index, name: grid.heading(index) }));
  // Without an amount's heading, or beside a debt, there may be several balances on a line, and no answer is right.
  if (
    all.some((index) => grid.roles[index] === 'amount') &&
    !all.some(isOwed) &&
    all.length <= MOST_CANDIDATES
  )
    throw new NeedsAnswer({ about: 'amountColumn', columns });
  throw new FileError('noAmountColumn', {
    names: columns
      .slice(0, MOST_CANDIDATES)
      .map(({ name }) => name)
      .join(', '),
  });
}

export const noteHeadings = (grid: Grid): string[] =>
  grid
    .columnsWith('note')
    .filter((index) => grid.distinctIn(index) > 0)
    .map((index) => grid.heading(index));

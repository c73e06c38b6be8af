import { FileError } from '../files/fileError';
import { isDate } from './dates';
import type { Grid } from './grid';
import { currencyInHeading, isGap, isNumber } from './numbers';
import type { Row } from './rows';
import { columnLetter, headingRole, newSeries, type Cell, type Series, type Sheet } from './sheet';
import { nameKey, type Role } from './words';

const textIn = (cells: Row, columns: number[]): string =>
  columns
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();

function add(series: Series, date: Cell, value: Cell): void {
  if (isGap(value.text)) return;
  if (series.name === '' && isNumber(value.text)) throw new FileError('unnamed', { ...value });
  if (series.name !== '') series.cells.push({ date, value });
}

/** Leaves out footers, and rows such as "Total" or "Average". Any other row of numbers needs a date. */
const datedRows = (grid: Grid, dateColumn: number): Grid['body'] =>
  grid.body.filter(({ cells }) => {
    const text = cells[dateColumn] ?? '';
    return cells.some(isNumber) ? /\d/.test(text) || !headingRole(text) : isDate(text);
  });

/** What lies after the total of the assets and before that of the debts is a debt. */
function withDebtsBetweenTotals(series: Series[]): Series[] {
  const totalAt = (role: Role): number =>
    series.findLastIndex((each) => each.role === role && each.cells.length > 0);
  const [assets, debts] = [totalAt('assets'), totalAt('debts')];
  return series.map((each, index) =>
    assets >= 0 && assets < index && index < debts && each.hint.trim() === ''
      ? { ...each, hint: 'debts' }
      : each,
  );
}

/** Merged cells saying "Assets" and "Debts" over the header reach as far as the next text. */
function groupsOver({ above, header }: Grid): string[] {
  const roles = above.map(headingRole);
  if (!roles.includes('assets') || !roles.includes('debts')) return [];
  let group = '';
  return header.map((_, index) => (group = above[index] || group));
}

export function datesDown(grid: Grid, dateColumn: number): Sheet {
  const currencies = new Set<string>();
  const groups = groupsOver(grid);
  const series = grid.header.map((heading, index) => newSeries(heading, groups[index] ?? '', currencies));
  for (const row of datedRows(grid, dateColumn)) {
    const date = grid.cell(row, dateColumn);
    series.forEach((each, index) => index !== dateColumn && add(each, date, grid.cell(row, index)));
  }
  return { layout: 'table', series: withDebtsBetweenTotals(series), currencies };
}

/** Names each row's account. A name that one date has at two banks, or with two types, is two accounts. */
function accountNames(grid: Grid, rows: Grid['body'], dateColumn: number, nameColumn: number): string[] {
  const labelColumns = [...grid.institutionColumns(), ...grid.columnsWith('kind')].filter(
    (index) => index !== nameColumn,
  );
  if (labelColumns.length === 0) return rows.map(({ cells }) => cells[nameColumn] ?? '');
  const labels = new Map<string, string>();
  const shared = new Set<string>();
  const named = rows.map(({ cells }) => {
    const [name, label] = [cells[nameColumn] ?? '', textIn(cells, labelColumns)];
    const key = nameKey(name);
    const balance = `${cells[dateColumn]}\n${key}`;
    if ((labels.get(balance) ?? nameKey(label)) !== nameKey(label)) shared.add(key);
    labels.set(balance, nameKey(label));
    return { name, label, key };
  });
  return named.map(({ name, label, key }) =>
    name && label && shared.has(key) ? `${name} (${label})` : name,
  );
}

export function rowPerBalance(grid: Grid, dateColumn: number, nameColumn: number): Sheet {
  const named = grid.columnsWith('amount');
  const numeric = grid
    .columnsOf('numbers')
    .filter((index) => index !== dateColumn && !headingRole(grid.header[index] ?? ''));
  const balances = named.filter((index) => /balance|saldo|solde/i.test(grid.header[index] ?? ''));
  const [amountColumn] = [balances, named, numeric].find((columns) => columns.length === 1) ?? [];
  if (amountColumn === undefined) throw new FileError('noAmountColumn');

  const currencies = new Set([currencyInHeading(grid.header[amountColumn] ?? '').currency]);
  const [kindColumns, currencyColumns] = [grid.columnsWith('kind'), grid.columnsWith('currency')];
  const byName = new Map<string, Series>();
  const rows = datedRows(grid, dateColumn);
  const names = accountNames(grid, rows, dateColumn, nameColumn);
  for (const [index, row] of rows.entries()) {
    const name = names[index] ?? '';
    const key = nameKey(name);
    const series = byName.get(key) ?? newSeries(name, textIn(row.cells, kindColumns), currencies);
    byName.set(key, series);
    currencies.add(textIn(row.cells, currencyColumns));
    add(series, grid.cell(row, dateColumn), grid.cell(row, amountColumn));
  }
  return { layout: 'rowPerBalance', series: [...byName.values()], currencies };
}

export function datesAcross(grid: Grid, headerRow: number): Sheet {
  const firstDate = grid.header.findIndex((heading) => isDate(heading));
  const labels = grid.columnsOf('text').filter((index) => index < firstDate);
  const nameColumn = grid.columnsWith('name')[0] ?? labels.at(-1) ?? 0;
  const currencyColumns = grid.columnsWith('currency');
  const hintColumns = labels.filter((index) => index !== nameColumn && !currencyColumns.includes(index));
  const dates = grid.header
    .map((text, index) => ({ index, date: { text, row: headerRow, column: columnLetter(index) } }))
    .filter(({ index, date }) => index >= firstDate && !headingRole(date.text));

  const currencies = new Set<string>();
  let section = '';
  const series = grid.body.map((row) => {
    const each = newSeries(
      row.cells[nameColumn] ?? '',
      `${textIn(row.cells, hintColumns)} ${section}`,
      currencies,
    );
    currencies.add(textIn(row.cells, currencyColumns));
    for (const { index, date } of dates) add(each, date, grid.cell(row, index));
    // A row that says only "Liabilities" heads a section, which its total ends.
    if (each.role === 'assets' || each.role === 'debts') section = each.cells.length === 0 ? each.name : '';
    return each;
  });
  return { layout: 'table', series: withDebtsBetweenTotals(series), currencies };
}

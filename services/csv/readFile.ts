import type { Day } from '@/domain/day';
import { cleanNote, NOTE_LIMIT, noteTooLong, shortened } from '@/domain/text';
import { stage, type OnProgress } from '@/utils/chunks';

import { looksLikeBackup } from '../backup';
import { toLines } from './cells';
import { layoutOf } from './findLayout';
import { UnclearAmounts } from './layoutParts';
import { refuseIfTooLarge } from './limits';
import { currenciesMeantBy, isNumber } from './numbers';
import { readDates, type Calendar } from './readDates';
import { decimalMarkOf, toColumns, type Positions } from './readNumbers';
import { unescaped, type DateCell, type Layout, type Series } from './series';
import type { ImportFile, Spelling, SpellingQuestion } from './types';
import { isTotal, kindIn, saysTotal } from './words';
import { FileError } from '../files/fileError';

/** Two words, or no digit. `12k` and `500 CR` are amounts that we cannot read. */
const isRemark = (text: string): boolean =>
  !/^#|^\W*$/.test(text) && (!/\d/.test(text) || (!isNumber(text) && /[^\d\s]{2}\s.*[^\d\s]{2}/.test(text)));

/** Remarks under a heading that we do not know. Under an account's name, a stray word is a bad cell instead. */
function isProse({ texts, name, column, tag }: Series): boolean {
  if (column === name && !tag && !kindIn(name)) return texts.every(isRemark);
  return texts.length > 1 && texts.every((text) => isRemark(text) && !/\d/.test(text));
}

function holdsAmounts(series: Series): boolean {
  const { role, texts } = series;
  if (role && role !== 'derived') return isTotal(role);
  if (isProse(series) || texts.filter((text) => text.endsWith('%')).length * 2 >= texts.length) return false;
  // A formula may well show an error on its first line.
  return !role || texts.every(isNumber);
}

/** Where there are accounts, a line with only a total is a formula waiting for next month. */
function datedCells(numeric: readonly Series[]): Set<DateCell> {
  const accounts = numeric.filter(
    ({ role, name }) => !role || ((role === 'assets' || role === 'debts') && !saysTotal(name)),
  );
  const cells = new Set<DateCell>();
  for (const { dates } of accounts.length > 0 ? accounts : numeric) for (const date of dates) cells.add(date);
  return cells;
}

/** A total of zero is only a formula, but any other is history that the user should know is skipped. */
function totalOnlyCount(numeric: readonly Series[], kept: ReadonlySet<DateCell>): number {
  const skipped = numeric.flatMap(({ role, dates, texts }) =>
    isTotal(role) ? dates.filter((date, index) => !kept.has(date) && /[1-9]/.test(texts[index] ?? '')) : [],
  );
  return new Set(skipped).size;
}

function readLayout(text: string, { amountColumn }: Spelling): Layout | SpellingQuestion {
  try {
    return layoutOf(toLines(text), /[\r\n]$/.test(text.slice(-1)), amountColumn);
  } catch (error) {
    if (error instanceof UnclearAmounts) return { about: 'amountColumn', columns: error.columns };
    throw error;
  }
}

function readCurrencies({ series, currencies }: Layout): string[] {
  for (const { role, texts } of series)
    if (role === 'currency') for (const text of texts) currencies.add(text);
  const labels = [...new Set([...currencies].map((label) => label.toUpperCase()))].filter(Boolean);
  const codes = currenciesMeantBy(labels);
  if (codes.length === 0 && labels.length > 1)
    throw new FileError('mixedCurrencies', { names: labels.slice(0, 5).join(', ') });
  return codes;
}

function readNotes(
  series: Series | undefined,
  days: Map<DateCell, Day | null>,
): Pick<ImportFile, 'notes' | 'shortenedNoteCount'> {
  const notes = new Map<Day, string>();
  let shortenedNoteCount = 0;
  series?.texts.forEach((text, index) => {
    const [day, note] = [days.get(series.dates[index] as DateCell), cleanNote(unescaped(text))];
    if (!day) return;
    shortenedNoteCount += Number(noteTooLong(note));
    notes.set(day, shortened(note, NOTE_LIMIT));
  });
  return { notes, shortenedNoteCount };
}

/** Gaps are filled, so each account has a balance on every date from its first to its last. */
function balanceCount({ dates }: Series, positions: Positions): number {
  let [first, last] = [Infinity, -Infinity];
  for (const date of dates) {
    const position = positions.get(date);
    if (position !== undefined) [first, last] = [Math.min(first, position), Math.max(last, position)];
  }
  return Math.max(0, last - first + 1);
}

/** Reads a spreadsheet's text into dated values, or asks what it cannot settle. Rejects with a `FileError`. */
export async function readFile(
  text: string,
  spelling: Spelling,
  calendar: Calendar,
  onProgress?: OnProgress,
): Promise<ImportFile | SpellingQuestion> {
  if (looksLikeBackup(text)) throw new FileError('isBackup');
  const layout = readLayout(text, spelling);
  if ('about' in layout) return layout;
  const filled = layout.series.filter(({ texts }) => texts.length > 0);
  const numeric = filled.filter(holdsAmounts);
  const accounts = numeric.filter(({ role }) => !isTotal(role));
  refuseIfTooLarge(Math.max(accounts.length, numeric.length - 100), 0);
  const isOwnExport = accounts.length > 0 && accounts.every(({ tag }) => tag);

  const cells = datedCells(numeric);
  const days = layout.isUndated
    ? new Map([...cells].map((cell) => [cell, calendar.today]))
    : readDates(cells, spelling.dateOrder, calendar, isOwnExport);
  if (!(days instanceof Map)) return days;
  const dates = [...new Set(days.values())].filter((day) => day !== null).sort();
  const future = [...days.keys()].filter((cell) => days.get(cell) === null);
  if (dates.length === 0)
    throw future[0] ? new FileError('futureDate', { ...future[0] }) : new FileError('noBalances');
  const indexOf = new Map(dates.map((day, index) => [day, index]));
  const positions: Positions = new Map();
  for (const [cell, day] of days) if (day !== null) positions.set(cell, indexOf.get(day) ?? 0);
  refuseIfTooLarge(
    0,
    accounts.reduce((count, series) => count + balanceCount(series, positions), 0),
  );
  // Each column takes memory for every date, even where it has no balance.
  refuseIfTooLarge(0, (numeric.length * dates.length) / 10);

  const proven = await decimalMarkOf(numeric, positions, layout.currencies, stage(onProgress, 0, 0.5));
  const currencies = readCurrencies(layout);
  const mark = typeof proven === 'string' ? proven : spelling.decimalMark;
  if (!mark) return proven as SpellingQuestion;

  const [notes, ...otherNotes] = filled.filter(({ role }) => role === 'note');
  const passedOver = filled.filter(
    (series) => (!series.role || series.role === 'derived') && !numeric.includes(series),
  );
  const namesOf = (all: Series[]): string[] => all.map(({ name }) => name);
  return {
    dates,
    columns: await toColumns(numeric, positions, dates.length, mark, stage(onProgress, 0.5, 1)),
    ...readNotes(notes, days),
    isOwnExport,
    isUndated: layout.isUndated ?? false,
    futureCount: new Set(future.map((cell) => cell.text)).size,
    totalOnlyCount: totalOnlyCount(numeric, cells),
    unread: [...layout.unread, ...namesOf(passedOver.filter((series) => !isProse(series)))],
    droppedNotes: [...layout.droppedNotes, ...namesOf([...otherNotes, ...passedOver.filter(isProse)])],
    currencies,
  };
}

import type { Day } from '@/domain/day';
import { cleanNote, NOTE_LIMIT, noteTooLong, shortened } from '@/domain/text';
import { stage, type OnProgress } from '@/utils/chunks';

import { toLines } from './cells';
import { layoutOf } from './findLayout';
import { FileError } from '../../files/fileError';
import { refuseIfTooLarge } from '../limits';
import { currenciesMeantBy, isNumber } from './numbers';
import { readDates, type Calendar } from './readDates';
import { decimalMarkOf, forEachSeries, toColumn, type Positions } from './readNumbers';
import { unescaped, type DateCell, type Layout, type Series } from './series';
import { looksLikeBackup } from '../../backup';
import { NeedsAnswer, type Column, type FormatAnswers, type FormatQuestion, type ImportFile } from '../types';
import { isTotal, kindIn, namesFlow, saysTotal } from '../words';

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
  return !isProse(series) && texts.filter((text) => text.endsWith('%')).length * 2 < texts.length;
}

function datesWith(all: readonly Series[], fits: (text: string) => boolean): Set<DateCell> {
  const cells = new Set<DateCell>();
  for (const { dates, texts } of all)
    dates.forEach((date, index) => cells.has(date) || (fits(texts[index] ?? '') && cells.add(date)));
  return cells;
}

const isFilledIn = (text: string): boolean => /[1-9]/.test(text) || !isNumber(text);

/** The dates to import. A line with only a total, or the last ones with only zeros, are waiting to be filled in. */
function readCalendar(
  numeric: readonly Series[],
  dayOfEach: (cells: Set<DateCell>) => Map<DateCell, Day | null>,
  keepsZeros: boolean,
): { dates: Day[]; positions: Positions; skipped: Omit<ImportFile['counts'], 'shortenedNotes'> } {
  const named = numeric.filter(
    ({ role, name, tag }) =>
      tag || (role ? isTotal(role) && role !== 'net' && !saysTotal(name) : !namesFlow(name)),
  );
  const accounts = named.length > 0 ? named : numeric;
  const days = dayOfEach(datesWith(accounts, () => true));
  const past = [...new Set(days.values())].filter((day) => day !== null).sort();
  const future = [...days.keys()].filter((cell) => days.get(cell) === null);
  if (past.length === 0)
    throw future[0] ? new FileError('futureDate', { ...future[0] }) : new FileError('noBalances');

  const filled = new Set([...datesWith(accounts, isFilledIn)].map((cell) => days.get(cell)));
  const dates = past.slice(0, past.findLastIndex((day) => keepsZeros || filled.has(day)) + 1 || undefined);
  const indexOf = new Map<Day | null, number>(dates.map((day, index) => [day, index]));
  const positions: Positions = new Map();
  for (const [cell, day] of days) if (indexOf.has(day)) positions.set(cell, indexOf.get(day) ?? 0);
  const withTotal = datesWith(
    numeric.filter(({ role }) => isTotal(role)),
    isFilledIn,
  );
  const skipped = {
    future: new Set(future.map(({ text }) => text)).size,
    unfilled: past.length - dates.length,
    totalOnly: [...withTotal].filter((cell) => !days.has(cell)).length,
  };
  return { dates, positions, skipped };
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

function readNotes(series: Series | undefined, dates: readonly Day[], positions: Positions): [Day, string][] {
  return (series?.dates ?? []).flatMap((cell, index) => {
    const day = dates[positions.get(cell) ?? -1];
    return day ? [[day, cleanNote(unescaped(series?.texts[index] ?? ''))]] : [];
  });
}

const JSON_START = /^\s*(?:\{\s*["}]|\[\s*[[{"\]])/;

async function readTable(
  text: string,
  answers: FormatAnswers,
  calendar: Calendar,
  onProgress?: OnProgress,
): Promise<ImportFile> {
  if (JSON_START.test(text)) throw new FileError(looksLikeBackup(text) ? 'isBackup' : 'isJson');
  const layout = layoutOf(toLines(text), /[\r\n]/.test(text.slice(-1)), answers);
  const filled = layout.series.filter(({ texts }) => texts.length > 0);
  const numeric = filled.filter(holdsAmounts);
  const accounts = numeric.filter(({ role }) => !isTotal(role));
  refuseIfTooLarge(Math.max(accounts.length, numeric.length - 100), 0);

  const isOwnExport = accounts.length > 0 && accounts.every(({ tag }) => tag);
  const { dates, positions, skipped } = readCalendar(
    numeric,
    (cells) =>
      layout.isUndated
        ? new Map([...cells].map((cell) => [cell, calendar.today]))
        : readDates(cells, answers.dateOrder, calendar, isOwnExport),
    isOwnExport,
  );
  // Each column takes memory for every date, even where it has no balance.
  refuseIfTooLarge(0, (numeric.length * dates.length) / 10);

  const mark = await decimalMarkOf(
    numeric,
    answers.decimalMark,
    layout.currencies,
    stage(onProgress, 0, 0.5),
  );
  const columns: Column[] = [];
  await forEachSeries(
    numeric,
    (series) => columns.push(toColumn(series, positions, dates.length, mark)),
    stage(onProgress, 0.5, 1),
  );

  const [noteSeries, ...otherNotes] = filled.filter(({ role }) => role === 'note');
  const notes = readNotes(noteSeries, dates, positions);
  const others = filled.filter(
    (series) => (!series.role || series.role === 'derived') && !numeric.includes(series),
  );
  const namesOf = (all: Series[]): string[] => all.map(({ name }) => name);
  return {
    dates,
    columns: columns.filter(({ last, unreadable }) => last >= 0 || unreadable),
    notes: new Map(notes.map(([day, note]) => [day, shortened(note, NOTE_LIMIT)])),
    isUndated: layout.isUndated ?? false,
    currencies: readCurrencies(layout),
    counts: { ...skipped, shortenedNotes: notes.filter(([, note]) => noteTooLong(note)).length },
    passedOver: {
      unread: [...layout.unread, ...namesOf(others.filter((series) => !isProse(series)))],
      droppedNotes: [...layout.droppedNotes, ...namesOf([...otherNotes, ...others.filter(isProse)])],
      undatedRows: (layout.undatedRows ?? []).map(String),
    },
  };
}

/** Reads a spreadsheet's text into dated values, or asks what it cannot settle. Rejects with a `FileError`. */
export const readFile = (...input: Parameters<typeof readTable>): Promise<ImportFile | FormatQuestion> =>
  readTable(...input).catch((error: unknown) =>
    error instanceof NeedsAnswer ? error.question : Promise.reject(error),
  );

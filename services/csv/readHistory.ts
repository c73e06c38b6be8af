import type { BareNumber } from '@/domain/numberText';
import type { Day } from '@/domain/day';
import { abs, MAX_BALANCE, type Money } from '@/domain/money';
import { cleanNote, NOTE_LIMIT, noteTooLong } from '@/domain/text';
import { inChunks, stage, type OnProgress } from '@/utils/chunks';

import { FileError } from '../files/fileError';
import { provenOrder, toDay, writtenDate, type DateOrder, type WrittenDate } from './dates';
import { toSheet } from './findLayout';
import { currenciesMeantBy, markProvenBy, toMoney, writtenNumber, type DecimalMark } from './numbers';
import { toRows } from './rows';
import { unescaped, type Cell, type Series, type Sheet } from './sheet';

export const CSV_LIMIT_MB = 10;
const ACCOUNT_LIMIT = 1000;
const BALANCE_LIMIT = 500_000;

/** What the user says where the file cannot. */
export interface Answers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

/** Something the file cannot settle, with a cell that shows it. */
export interface Question {
  about: keyof Answers;
  example: string;
}

/** An account or a total, with its values signed as the file has them. */
export interface Track extends Omit<Series, 'cells'> {
  values: Map<Day, Money>;
}

export interface History {
  layout: Sheet['layout'];
  /** Oldest first. */
  dates: Day[];
  accounts: Track[];
  totals: Track[];
  notes: Map<Day, string>;
  /** Headings that were left out, such as a column of percentages. */
  skipped: string[];
  /** The codes that the file's currency marks could mean; every code if it has none. */
  currencies: string[];
  roundedCount: number;
}

const isTotal = ({ role }: Pick<Series, 'role'>): boolean =>
  role === 'net' || role === 'assets' || role === 'debts';

/** A column of remarks under a heading that we do not know. One stray word is a bad cell instead. */
const isProse = ({ cells }: Series): boolean =>
  cells.length > 1 && cells.every(({ value }) => !/^#|\d|^\W*$/.test(value.text));

function refuseIfTooLarge(accounts: number, balances: number): void {
  if (accounts > ACCOUNT_LIMIT) throw new FileError('tooManyAccounts', { limit: ACCOUNT_LIMIT });
  if (balances > BALANCE_LIMIT) throw new FileError('tooManyBalances', { limit: BALANCE_LIMIT });
}

/** Reads each distinct date text once. */
function readDates(
  cells: Iterable<Cell>,
  answer: DateOrder | undefined,
  today: Day,
): Map<string, Day> | Question {
  const written = new Map<string, { cell: Cell; date: WrittenDate }>();
  for (const cell of cells) {
    if (written.has(cell.text)) continue;
    const date = writtenDate(cell.text);
    if (!date) throw new FileError('badDate', { ...cell });
    written.set(cell.text, { cell, date });
  }
  const all = [...written.values()];
  const order = provenOrder(all.map(({ date }) => date)) ?? answer;
  if (!order) {
    return {
      about: 'dateOrder',
      example: all.find(({ date }) => date.swappable && date.month !== date.day)?.cell.text ?? '',
    };
  }
  return new Map(
    all.map(({ cell, date }) => {
      const day = toDay(date, order, today);
      if (day === null || day > today)
        throw new FileError(day === null ? 'badDate' : 'futureDate', { ...cell });
      return [cell.text, day];
    }),
  );
}

interface NumberCell {
  track: Track;
  date: Cell;
  value: Cell;
  number: BareNumber;
}

/** Reads every cell's sign, currency and digits, and lets the cells vote on the decimal mark. */
async function scanNumbers(
  series: Map<Series, Track>,
  currencies: Set<string>,
  onProgress: OnProgress,
): Promise<{ numbers: NumberCell[]; mark: DecimalMark | Question }> {
  const numbers: NumberCell[] = [];
  const votes = { '.': 0, ',': 0 };
  let example: string | undefined;
  const scan = ([{ cells }, track]: [Series, Track]): void => {
    for (const { date, value } of cells) {
      const number = writtenNumber(value.text);
      if (!number) throw new FileError('badAmount', { ...value });
      const proven = markProvenBy(number.body);
      if (proven === 'either') example ??= value.text;
      else if (proven) votes[proven] += 1;
      for (const label of number.labels) currencies.add(label);
      numbers.push({ track, date, value, number });
    }
  };
  await inChunks(
    [...series],
    ([{ cells }]) => cells.length,
    (chunk) => chunk.forEach(scan),
    onProgress,
  );
  if (example !== undefined && votes['.'] + votes[','] === 0)
    return { numbers, mark: { about: 'decimalMark', example } };
  return { numbers, mark: votes[','] > votes['.'] ? ',' : '.' };
}

function readCurrencies(sheet: Sheet): string[] {
  const cells = sheet.series.filter(({ role }) => role === 'currency').flatMap((each) => each.cells);
  const written = [...sheet.currencies, ...cells.map(({ value }) => value.text)];
  const labels = [...new Set(written.map((label) => label.toUpperCase()))].filter(Boolean);
  const codes = currenciesMeantBy(labels);
  if (codes.length === 0 && labels.length > 1)
    throw new FileError('mixedCurrencies', { names: labels.slice(0, 5).join(', ') });
  return codes;
}

function readNotes(sheet: Sheet, days: Map<string, Day>): Map<Day, string> {
  const notes = new Map<Day, string>();
  for (const { date, value } of sheet.series.find(({ role }) => role === 'note')?.cells ?? []) {
    if (noteTooLong(unescaped(value.text)))
      throw new FileError('noteTooLong', { ...value, limit: NOTE_LIMIT });
    notes.set(days.get(date.text) ?? '', cleanNote(unescaped(value.text)));
  }
  return notes;
}

/** Reads a spreadsheet's text into dated values, or asks what it cannot settle. Rejects with a `FileError`. */
export async function readHistory(
  text: string,
  answers: Answers,
  today: Day,
  onProgress?: OnProgress,
): Promise<History | Question> {
  const sheet = toSheet(toRows(text));
  const filled = sheet.series.filter(({ cells }) => cells.length > 0);
  const accounts = filled.filter((each) => !each.role && !isProse(each));
  const totals = filled.filter(isTotal);
  refuseIfTooLarge(
    accounts.length,
    accounts.reduce((count, { cells }) => count + cells.length, 0),
  );

  // Where there are accounts, a row with only a total is a formula waiting for next month.
  const dated = new Set(
    (accounts.length > 0 ? accounts : totals).flatMap(({ cells }) => cells.map(({ date }) => date)),
  );
  if (dated.size === 0) throw new FileError('noBalances');

  const tracks = new Map(
    [...accounts, ...totals].map((each): [Series, Track] => {
      const { cells: _cells, ...track } = each;
      return [each, { ...track, values: new Map() }];
    }),
  );
  const scanned = await scanNumbers(tracks, sheet.currencies, stage(onProgress, 0, 0.5));
  const currencies = readCurrencies(sheet);
  const days = readDates(dated, answers.dateOrder, today);
  if (!(days instanceof Map)) return days;
  const mark = typeof scanned.mark === 'string' ? scanned.mark : (answers.decimalMark ?? scanned.mark);
  if (typeof mark !== 'string') return mark;

  let roundedCount = 0;
  const record = ({ track, date, value, number }: NumberCell): void => {
    const day = days.get(date.text);
    if (day === undefined) return;
    const money = toMoney(number, mark);
    if (!money) throw new FileError('badAmount', { ...value });
    const isBalance = !track.role || accounts.length === 0;
    if (isBalance && abs(money.amount) > MAX_BALANCE) throw new FileError('amountTooLarge', { ...value });
    if ((track.values.get(day) ?? money.amount) !== money.amount) {
      throw new FileError('twoBalances', { row: value.row, name: track.name, date: date.text });
    }
    track.values.set(day, money.amount);
    if (isBalance && money.rounded) roundedCount += 1;
  };
  await inChunks(
    scanned.numbers,
    () => 1,
    (chunk) => chunk.forEach(record),
    stage(onProgress, 0.5, 1),
  );

  const dates = [...new Set(days.values())].sort();
  const read = [...tracks.values()].filter(({ values }) => values.size > 0);
  const accountTracks = read.filter((track) => !isTotal(track));
  // Gaps are filled, so each account has a balance on every date from its first.
  const carried = ({ values }: Track): number => dates.length - dates.findIndex((day) => values.has(day));
  refuseIfTooLarge(
    0,
    accountTracks.reduce((count, track) => count + carried(track), 0),
  );
  return {
    layout: sheet.layout,
    dates,
    accounts: accountTracks,
    totals: read.filter(isTotal),
    notes: readNotes(sheet, days),
    skipped: filled
      .filter((each) => !tracks.has(each) && each.role !== 'note' && each.role !== 'currency')
      .map(({ name }) => name),
    currencies,
    roundedCount,
  };
}

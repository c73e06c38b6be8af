import Papa from 'papaparse';

import { isDate } from './dates';
import {
  BALANCE_LIMIT,
  CELL_LENGTH_LIMIT,
  COLUMN_LIMIT,
  FILLED_CELL_LIMIT,
  FILLED_LINE_LIMIT,
  LINE_LENGTH_LIMIT,
} from '../limits';
import { isNumber } from './numbers';
import { FileError } from '../../files/fileError';

/** A line of the file that holds something. */
export interface Line {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
  /** How many cells it has in the file, empty ones included. */
  width: number;
}

/** From the right, where the numbers are. */
export const hasNumber = (cells: readonly string[]): boolean => cells.findLast(isNumber) !== undefined;

const DELIMITERS = [',', ';', '\t', '|'];

/** Enough of the file to tell its separator and its layout. */
export const SAMPLE_LINES = 60;
const SAMPLE_CHARACTERS = 20_000;
/** Parsed this much at a time, so that empty rows never pile up and a limit stops it early. */
const PIECE = 250_000;

/** Papa's own guess trips over titles and decimal commas, so the separator that yields most data wins. */
function delimiterOf(text: string): string {
  const start = text.lastIndexOf('\n', text.search(/[^\s,;|"]/)) + 1;
  const sample = text.slice(start, start + SAMPLE_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' })
      .data.slice(0, SAMPLE_LINES)
      .filter((cells) => cells.length > 1)
      .flat()
      .map((cell) => cell.trim())
      .reduce((score, cell) => score + (isDate(cell) ? 100 : isNumber(cell) ? 1 : cell ? 0.01 : 0), 0),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function refuseLongLines(text: string): void {
  for (let start = 0; start + LINE_LENGTH_LIMIT < text.length;) {
    const end = text.lastIndexOf('\n', start + LINE_LENGTH_LIMIT);
    if (end < start) throw new FileError('lineTooLong', { limit: LINE_LENGTH_LIMIT });
    start = end + 1;
  }
}

/** A line of these only underlines the headings. */
const isRule = (cell: string): boolean => /^[-–—=_%]*$/.test(cell);

export function toLines(fileText: string): Line[] {
  if (/[\ufffd\0]/.test(fileText)) throw new FileError('notUtf8');
  const newline = fileText.includes('\n') ? '\n' : '\r';
  // Trimming takes the carriage return off a line's last cell.
  const text = newline === '\n' ? fileText : fileText.split(newline).join('\n');
  refuseLongLines(text);
  const lines: Line[] = [];
  let [row, filled, pieces] = [0, 0, 0];

  function take(raw: string[]): void {
    row += 1;
    const width = raw.length;
    let end = 0;
    for (let index = 0; index < width; index += 1) {
      const cell = (raw[index] = raw[index]?.trim() ?? '');
      if (cell === '') continue;
      if (cell.length > CELL_LENGTH_LIMIT)
        throw new FileError('cellTooLong', { row, limit: CELL_LENGTH_LIMIT });
      end = index + 1;
      filled += 1;
    }
    if (end > COLUMN_LIMIT) throw new FileError('tooManyColumns', { limit: COLUMN_LIMIT });
    if (filled > FILLED_CELL_LIMIT || lines.length > FILLED_LINE_LIMIT)
      throw new FileError('tooManyBalances', { limit: BALANCE_LIMIT });
    if (end > 0 && !raw.every(isRule)) lines.push({ row, cells: raw.slice(0, end), width });
  }

  // The typings offer pieces only for files, though Papa reads a string the same way.
  const config = {
    delimiter: delimiterOf(text),
    newline: '\n',
    chunkSize: PIECE,
    chunk({ data, errors: [error], meta }: Papa.ParseResult<string[]>) {
      // A fault in a piece's unfinished last row is only where it was cut. That row is parsed again.
      if (error && (error.row ?? 0) < data.length)
        throw new FileError('badQuotes', { row: row + (error.row ?? 0) + 1 });
      data.forEach(take);
      pieces += 1;
      // Only an open quotation mark carries a row past the longest line.
      if (Math.min(pieces * PIECE, text.length) - meta.cursor > LINE_LENGTH_LIMIT)
        throw new FileError('badQuotes', { row: row + 1 });
      // Papa reads the next piece from within this one, which would keep every row alive.
      data.length = 0;
    },
  } as Papa.ParseConfig<string[]>;
  Papa.parse(text, config);
  if (lines.length === 0) throw new FileError('empty');
  return lines;
}

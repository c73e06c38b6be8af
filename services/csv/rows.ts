import Papa from 'papaparse';

import { FileError } from '../files/fileError';
import { isDate } from './dates';
import { isNumber } from './numbers';

export type Row = readonly string[];

/** Trimmed cells. Empty rows stay, so that index + 1 is the row number that a spreadsheet shows. */
export type Rows = readonly Row[];

const DELIMITERS = [',', ';', '\t', '|'];

/** Enough of the file to tell its separator and its layout. */
export const SAMPLE_ROWS = 60;
const SAMPLE_CHARACTERS = 50_000;

const parse = (text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview, transform: (cell) => cell.trim() });

/** Papa's own guess trips over titles and decimal commas, so the separator that yields most data wins. */
function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) =>
    parse(text.slice(0, SAMPLE_CHARACTERS), delimiter, SAMPLE_ROWS)
      .data.flat()
      .reduce((score, cell) => score + (isDate(cell) ? 100 : Number(isNumber(cell))), 0),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function toRows(fileText: string): Rows {
  if (/[\ufffd\0]/.test(fileText)) throw new FileError('notUtf8');
  const text = fileText.replace(/\r\n?/g, '\n');
  const { data, errors } = parse(text, delimiterOf(text));
  if (errors[0]) throw new FileError('badQuotes', { row: (errors[0].row ?? 0) + 1 });
  return data;
}

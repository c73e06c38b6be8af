// Some cells are dates only in the light of their heading or their neighbours. They are rewritten in place.
import { shiftDays } from '@/domain/day';

import { hasNumber, SAMPLE_LINES, type Line } from './cells';
import { isDate, monthNamed, wholeYear } from './dates';
import { isNumber } from './numbers';
import { headingRole } from './series';
import { namesYear } from '../words';

const YEAR = /^(?:19|20)\d\d$/;
/** Days since the end of 1899, as spreadsheets keep dates: from 1954 on. */
const SERIAL = /^([2-6]\d{4})(?:[.,](\d+))?$/;
const SHORT_MONTH = /^([^\d\s]{3,12}) ?(\d\d)$/;

function isInOrder(positions: readonly number[], longestStep: number): boolean {
  const steps = positions
    .slice(1)
    .map((each, index) => each - (positions[index] ?? 0))
    .filter(Boolean);
  const goes = (sign: number): boolean =>
    steps.every((step) => step * sign > 0 && step * sign <= longestStep);
  return steps.length > 0 && (goes(1) || goes(-1));
}

/** `Jan 24` could as well be a day, unless such months follow each other. */
function fromShortMonths(texts: readonly string[]): ((text: string) => string) | undefined {
  const read = (text: string): [year: number, month: number] | undefined => {
    const [, name = '', year] = SHORT_MONTH.exec(text) ?? [];
    return monthNamed(name) ? [2000 + Number(year), monthNamed(name)] : undefined;
  };
  const positions = [...new Set(texts)].map(read).flatMap((date) => (date ? date[0] * 12 + date[1] : []));
  return isInOrder(positions, 12) ? (text) => read(text)?.join('-') ?? text : undefined;
}

function fromSerial(text: string): string {
  const [, days, fraction] = SERIAL.exec(text) ?? [];
  if (days === undefined) return text;
  const minutes = Math.floor(Number(`0.${fraction ?? 0}`) * 1440);
  const time = minutes > 0 ? ` ${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}` : '';
  return shiftDays('1899-12-30', Number(days)) + time;
}

const fromYear = (text: string): string => (YEAR.test(text) ? wholeYear(text) : text);

/** Under a header with a date or a year column. */
function spellOutDown(header: Line, body: readonly Line[]): void {
  const year = header.cells.findIndex(namesYear);
  const [first, second] = header.cells.flatMap((text, index) =>
    headingRole(text) === 'date' ? [index] : [],
  );
  const column = first ?? year;
  const texts = body.map(({ cells }) => cells[column] ?? '');
  if (texts.slice(0, SAMPLE_LINES).some((text) => isDate(text))) return;
  const single = fromShortMonths(texts) ?? ((text: string) => fromSerial(fromYear(text)));
  let lastYear = '';
  for (const { cells } of body) {
    const text = cells[column] ?? '';
    const month = monthNamed(text) || (/^\d\d?$/.test(text) ? Number(text) : 0);
    // A year may stand only beside its first month.
    if (YEAR.test(cells[year] ?? '')) lastYear = cells[year] ?? '';
    if (text === '') continue;
    cells[column] =
      month && lastYear ? [lastYear, month, cells[second ?? -1] || []].flat().join('-') : single(text);
  }
}

/** In a header of years or short months. */
function spellOutAcross(header: Line): boolean {
  const years = header.cells.filter((text) => YEAR.test(text));
  const isYears = years.length === header.cells.filter(isNumber).length && isInOrder(years.map(Number), 5);
  const spell = isYears ? fromYear : fromShortMonths(header.cells);
  if (spell) header.cells = header.cells.map(spell);
  return spell !== undefined;
}

export function spellOutDates(lines: readonly Line[]): void {
  for (const [index, line] of lines.slice(0, SAMPLE_LINES).entries()) {
    const { cells } = line;
    if (cells.filter(Boolean).length < 2) continue;
    if (spellOutAcross(line)) return;
    const hasDates = cells.some((text) => isDate(text));
    if (!hasDates && cells.some((text) => headingRole(text) === 'date' || namesYear(text)))
      return spellOutDown(line, lines.slice(index + 1));
    // The data has begun.
    if (hasNumber(cells)) return;
  }
}

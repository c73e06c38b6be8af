import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { isDay, yearOf, type Day } from '@/domain/day';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as written. When `swappable`, month and day are a guess of month first, to be settled per file. */
export interface WrittenDate {
  year: number;
  /** Absent for a whole year. */
  month?: number;
  day?: number;
  swappable?: boolean;
}

/** English, German, French, Spanish, Italian, Portuguese and Dutch, without accents. */
const MONTHS = [
  'jan(?:uary?|uari|v|vier|eiro|ner)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:r|ruary?|ruari|rero|braio)?|fev(?:r|rier|ereiro)?',
  'mar(?:ch|z|s|zo|co)?|mrz|mrt|maart',
  'apr(?:il|ile)?|avr(?:il)?|abr(?:il)?',
  'ma[yi]o?|mag(?:gio)?|mei',
  'jun(?:e|i|io|ho)?|juin|giu(?:gno)?',
  'jul(?:y|i|io|ho)?|juil(?:let)?|lug(?:lio)?',
  'aug(?:ust|ustus)?|aout|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|set(?:tembre|embro)?',
  'o[ck]t(?:ober|obre|ubre)?|ott(?:obre)?|out(?:ubro)?',
  'nov(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:iembre|embre)?',
].map((names) => new RegExp(`^(?:${names})$`));

const TIME = /(?:t|,? )\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|die|mit|don|fre|sam|son)[a-z]*\.?,? /;

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|^'/g, '');

/** From 1, or 0 if the text is no month's name. */
export function monthNamed(text: string): number {
  const name = text.length > 12 ? '' : folded(text).replace(/\.$/, '');
  return MONTHS.findIndex((pattern) => pattern.test(name)) + 1;
}

/** A year, spelled so that it cannot be taken for an amount. */
export const wholeYear = (year: string): string => `year ${year}`;

const CLOCK = /(\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)?\s?(?:([ap])\.?m\.?)?/i;

export const isTime = (text: string): boolean => text.length < 20 && CLOCK.exec(text)?.index === 0;

/** Since midnight, by the time beside the date or within it. */
export function secondsIn({ text, time }: { text: string; time: string }): number {
  const [, hour = 0, minute = 0, second = 0, half] = CLOCK.exec(time || text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return (hours * 60 + Number(minute)) * 60 + Number(second);
}

function withMonthName(text: string): WrittenDate | null {
  const [name = '', ...otherWords] = text.match(/[a-z]+/g) ?? [];
  const month = monthNamed(name);
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (month === 0 || first === undefined || otherWords.length + otherNumbers.length > 0) return null;
  // "Oct-24" is how spreadsheets write a month; "Oct 24" could as well be a day.
  if (second === undefined)
    return first.length === 4 || /[-'’/]\d\d$/.test(text) ? { year: Number(first), month } : null;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return { year: Number(year), month, day: Number(day) };
}

const NUMERIC: [RegExp, (a: number, b: number, c: number) => WrittenDate][] = [
  [/^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/, (year, month, day) => ({ year, month, day })],
  [/^((?:19|20)\d\d)(0[1-9]|1[0-2])([0-3]\d)$/, (year, month, day) => ({ year, month, day })],
  [
    /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/,
    (month, day, year) => ({ year, month, day, swappable: true }),
  ],
  [/^(\d{4})[-/年](\d\d?)月?$/, (year, month) => ({ year, month })],
  [/^(\d\d?)[-/.]((?:19|20)\d\d)$/, (month, year) => ({ year, month })],
  [/^year (\d{4})$/, (year) => ({ year })],
  [/^q([1-4])[-/ ]?(\d{4})$/, (quarter, year) => ({ year, month: quarter * 3 })],
  [/^(\d{4})[-/ ]?q([1-4])$/, (year, quarter) => ({ year, month: quarter * 3 })],
];

/** Null if the text is not shaped like a date. Whether that day exists is for `toDay`. */
export function writtenDate(cell: string): WrittenDate | null {
  if (cell.length < 6 || cell.length > 50) return null;
  const text = folded(cell)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
    .replace(/ (?:of|de) /g, ' ');
  for (const [pattern, build] of NUMERIC) {
    const parts = pattern.exec(text);
    if (parts) return build(Number(parts[1]), Number(parts[2]), Number(parts[3]));
  }
  return withMonthName(text);
}

export const isDate = (cell = ''): boolean => writtenDate(cell) !== null;

/** The order that most of the file's dates prove; undefined when it matters and none does. */
export function provenOrder(dates: readonly WrittenDate[]): DateOrder | undefined {
  const unsure = dates.filter((date) => date.swappable && date.month !== date.day);
  const dayFirst = unsure.filter(({ month = 0 }) => month > 12).length;
  const monthFirst = unsure.filter(({ day = 0 }) => day > 12).length;
  if (unsure.length > 0 && dayFirst + monthFirst === 0) return undefined;
  return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
}

const twoDigits = (number: number): string => String(number).padStart(2, '0');

/** A month or a year alone means its last day, or today for this one. Null if there is no such day. */
export function toDay(date: WrittenDate, order: DateOrder, today: Day): Day | null {
  const isLastCentury = 2000 + date.year > Number(yearOf(today)) + 20;
  const year = date.year >= 100 ? date.year : date.year + (isLastCentury ? 1900 : 2000);
  if (date.month === undefined) return today.startsWith(String(year)) ? today : `${year}-12-31`;
  const [month = 0, day] =
    date.swappable && order === 'dayFirst' ? [date.day, date.month] : [date.month, date.day];
  const prefix = `${year}-${twoDigits(month)}-`;
  if (day === undefined && today.startsWith(prefix)) return today;
  const text = prefix + twoDigits(day ?? getDaysInMonth(new Date(year, month - 1)));
  return isDay(text) ? text : null;
}

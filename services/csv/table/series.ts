import { cleanName } from '@/domain/text';

import { currencyInHeading } from './numbers';
import type { Cell, Heading } from '../types';
import { roleOf, untagged, type Role } from '../words';

/** A date as written, and the time of day beside it, if any. */
export interface DateCell extends Cell {
  time: string;
}

/** One column's filled cells. They are three lists side by side, since there may be half a million. */
export interface Series extends Heading {
  texts: string[];
  dates: DateCell[];
  rows: number[];
  /** Its cells' heading. Without one they stand under their dates. */
  column?: string;
}

/** What the layouts have in common. Nothing in it has been read as a date or a number yet. */
export interface Layout {
  series: Series[];
  currencies: Set<string>;
  /** The headings of what it passed over. */
  unread: string[];
  droppedNotes: string[];
  undatedRows?: number[];
  isUndated?: boolean;
}

export const cellOf = ({ texts, dates, rows, column }: Series, index: number): Cell => ({
  text: texts[index] ?? '',
  row: rows[index] ?? 0,
  column: column ?? dates[index]?.text ?? '',
});

export const headingRole = (heading: string): Role | undefined => roleOf(currencyInHeading(heading).rest);

/** Takes off the apostrophe that keeps a text such as `=SUM(A1)` from being a formula. */
export const unescaped = (text: string): string => text.replace(/^'(?='*[=+\-@])/, '');

export function newSeries(heading: string, currencies: Set<string>, details: Partial<Series> = {}): Series {
  const { name, kind: tag } = untagged(cleanName(unescaped(heading)));
  const empty = { name, texts: [], dates: [], rows: [], ...details };
  if (tag) return { ...empty, tag };
  currencies.add(currencyInHeading(name).currency);
  const role = details.role ?? headingRole(name);
  // An account may well be called "Account" or "Balance".
  return { ...empty, role: role === 'name' || role === 'amount' ? undefined : role };
}

/** A column without a heading goes by its letter, as in a spreadsheet. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

import type { Kind } from '@/domain/kind';
import { cleanName } from '@/domain/text';

import { currencyInHeading } from './numbers';
import { roleOf, untagged, type Role } from './words';

/** A cell with its place, so that an error can name it. */
export interface Cell {
  text: string;
  row: number;
  /** The heading of its column. */
  column: string;
}

/** One account or total: its filled cells, each with the cell that dates it. */
export interface Series {
  name: string;
  /** Set when it is no account. */
  role?: Role;
  /** The kind that our own export names. */
  kind?: Kind;
  /** The text of a type column or a section heading. */
  hint: string;
  cells: { date: Cell; value: Cell }[];
}

/** What the three layouts have in common. Nothing in it has been read as a date or a number yet. */
export interface Sheet {
  layout: 'table' | 'rowPerBalance';
  series: Series[];
  currencies: Set<string>;
}

export const headingRole = (heading: string): Role | undefined => roleOf(currencyInHeading(heading).rest);

/** Takes off the apostrophe that keeps a text such as `=SUM(A1)` from being a formula. */
export const unescaped = (text: string): string => text.replace(/^'(?=[=+\-@])/, '');

export function newSeries(heading: string, hint: string, currencies: Set<string>): Series {
  const { name, kind } = untagged(cleanName(unescaped(heading)));
  if (kind) return { name, kind, hint, cells: [] };
  currencies.add(currencyInHeading(name).currency);
  const role = headingRole(name);
  // An account may well be called "Account" or "Balance".
  return { name, role: role === 'name' || role === 'amount' ? undefined : role, hint, cells: [] };
}

/** A column without a heading goes by its letter, as in a spreadsheet. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

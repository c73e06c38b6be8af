import type { Day } from '@/domain/day';
import type { Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';

import type { DateOrder } from './dates';
import type { DecimalMark } from './numbers';
import type { Role } from './words';

/** What the user says about how to read the file, where it cannot. */
export interface Spelling {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** The index of the column that holds the balances, in a file with a line for each account. */
  amountColumn?: number;
}

/** A cell that can be read two ways, with what each would make of it, or the columns that may hold the balances. */
export type SpellingQuestion =
  | { about: 'dateOrder'; example: string; readings: Record<DateOrder, Day | null> }
  | { about: 'decimalMark'; example: string; readings: Record<DecimalMark, Money> }
  | { about: 'amountColumn'; columns: { index: number; name: string }[] };

/** What a file says about a column besides its numbers. */
export interface Heading {
  name: string;
  /** Set when the heading does not sound like an account. */
  role?: Role;
  /** The kind that our own export names. */
  tag?: Kind;
  /** The text of its cell in a type column. */
  type?: string;
  /** The headings that it stands under, innermost first. */
  sections?: string[];
}

/** A column, a row or a name of the file: whatever has one number per date. */
export interface Column extends Heading {
  /** By date, signed as the file has them. */
  values: (Money | undefined)[];
  /** The index of its last value. */
  last: number;
  /** How many of its values had more than two decimals. */
  roundedCount: number;
  /** It holds something larger than any balance, so it can only be a total. */
  isTooLarge: boolean;
}

/** A spreadsheet, read into dates and numbers. Nothing is decided about it yet. */
export interface ImportFile {
  /** Oldest first. */
  dates: Day[];
  columns: Column[];
  notes: Map<Day, string>;
  isOwnExport: boolean;
  /** It names no date, and is taken as today's. */
  isUndated: boolean;
  futureCount: number;
  /** The dates that are skipped because they hold a total and no balances. */
  totalOnlyCount: number;
  /** The headings of what holds no amounts, such as percentages or text. */
  unread: string[];
  /** The headings of notes that have no place in a snapshot. */
  droppedNotes: string[];
  shortenedNoteCount: number;
  /** The codes that the file's currency marks could mean; every code if it has none. */
  currencies: string[];
}

/** Why a column starts as it does. `formula` and `of` name other columns. */
export type Reason =
  | { by: 'tag' | 'type' | 'section' | 'match' | 'name' | 'negative' | 'inTotal' | 'standIn' | 'user' }
  | { by: 'total' | 'notInTotal' | 'label' | 'unknown' | 'unprovenTotal' | 'view' }
  | { by: 'equals' | 'nearly'; formula: string }
  | { by: 'change' | 'factor'; of: string };

/** What a column will become. */
export interface Choice {
  /** Undefined until the user has answered. */
  use: 'account' | 'leaveOut' | undefined;
  reason: Reason;
  kind: Kind;
  /** What its values are multiplied by to give their effect on net worth. */
  sign: 1n | -1n;
  /** The user's account that it continues. */
  accountId?: string;
  /** It stops counting after its last value. Undefined until the user has answered. */
  isClosed: boolean | undefined;
  isArchived: boolean;
}

export interface ImportPlan {
  file: ImportFile;
  /** One for each column. */
  choices: readonly Choice[];
  /** Whether dates that already have a snapshot take the file's. */
  replace: boolean;
}

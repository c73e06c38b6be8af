import type { Day } from '@/domain/day';
import type { Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';

import type { DateOrder } from './table/dates';
import type { DecimalMark } from './table/numbers';
import type { Role } from './words';

/** What the user says about a file that can be read in more than one way. */
export interface FormatAnswers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** The index of the column that holds the balances, in a file with a line for each account. */
  amountColumn?: number;
  rows?: 'balances' | 'transactions';
}

export type FormatQuestion =
  | { about: 'dateOrder'; example: string; meanings: Record<DateOrder, Day | null> }
  | { about: 'decimalMark'; example: string; meanings: Record<DecimalMark, Money> }
  | { about: 'amountColumn'; columns: { index: number; name: string }[] }
  | { about: 'rows' };

/** Stops the reading of a file until the user has answered. */
export class NeedsAnswer extends Error {
  constructor(readonly question: FormatQuestion) {
    super(question.about);
  }
}

/** A cell with its place, so that a message can name it. */
export interface Cell {
  text: string;
  row: number;
  /** The heading of its column. */
  column: string;
}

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
  /** The index of its latest value, or -1 if none can be read. */
  last: number;
  /** The index of the value that stands last in the file, where a cut would fall. */
  lastWritten: number;
  counts: { positive: number; negative: number; rounded: number };
  unreadable?: { first: Cell; count: number; earliest: number };
}

/** A spreadsheet, read into dates and numbers. Nothing is decided about it yet. */
export interface ImportFile {
  /** Oldest first. */
  dates: Day[];
  columns: Column[];
  notes: Map<Day, string>;
  /** It names no date, and is taken as today's. */
  isUndated: boolean;
  /** The codes that the file's currency marks could mean; every code if it has none. */
  currencies: string[];
  /** How many dates were skipped for each reason, and how many notes were cut. */
  counts: Record<'future' | 'unfilled' | 'totalOnly' | 'shortenedNotes', number>;
  /** The headings of what holds no amounts or has no place in a snapshot, and the numbers of rows without a date. */
  passedOver: Record<'unread' | 'droppedNotes' | 'undatedRows', string[]>;
}

/** What a column will become. */
export interface Choice {
  /** Undefined until the user has answered. */
  use: 'account' | 'leaveOut' | undefined;
  kind: Kind;
  /** The user's account that it continues. */
  accountId?: string;
  /** Its values are the whole, of which that account is a share. */
  isWhole?: boolean;
  /** It is a total that counts in place of the accounts that the file lacks. */
  isStandIn: boolean;
  stopsEarly: boolean;
  /** Whether it stops counting after its last value. */
  isClosed?: boolean;
  takesUnreadableAsEmpty?: boolean;
  /** The user's word, which overrides `arrivesArchived`. */
  isArchived?: boolean;
}

export interface ImportPlan {
  file: ImportFile;
  /** One for each column. */
  choices: readonly Choice[];
  /** Whether dates that already have a snapshot take the file's. */
  replace: boolean;
}

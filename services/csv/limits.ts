import { FileError } from '../files/fileError';

export const CSV_LIMIT_MB = 10;
export const ACCOUNT_LIMIT = 1000;
export const BALANCE_LIMIT = 500_000;
/** Each time of day counts as another date. */
export const DATE_LIMIT = 200_000;

/** Counted while parsing. There is room for a date and a name beside each balance, and for headings. */
export const FILLED_CELL_LIMIT = 3 * BALANCE_LIMIT + 10_000;
export const FILLED_LINE_LIMIT = BALANCE_LIMIT + 10_000;
/** As many as a spreadsheet has. */
export const COLUMN_LIMIT = 16_384;
export const CELL_LENGTH_LIMIT = 5000;
export const LINE_LENGTH_LIMIT = 500_000;

/** No heading, date or number is longer, so no pattern is tried on more. */
export const PATTERN_LENGTH = 120;

export function refuseIfTooLarge(accounts: number, balances: number): void {
  if (accounts > ACCOUNT_LIMIT) throw new FileError('tooManyAccounts', { limit: ACCOUNT_LIMIT });
  if (balances > BALANCE_LIMIT) throw new FileError('tooManyBalances', { limit: BALANCE_LIMIT });
}

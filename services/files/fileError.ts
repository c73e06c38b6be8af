import type { PickedFile } from './types';

/** Each has a message under `fileErrors` in the strings. */
export type FileProblem =
  | 'tooBig'
  | 'unreadable'
  | 'notBackup'
  | 'backupCutOff'
  | 'backupNewer'
  | 'backupDamaged'
  | 'backupBadSettings'
  | 'backupBadAccount'
  | 'backupBadSnapshot'
  | 'backupBadSum'
  | 'backupTooBig'
  | 'isBackup'
  | 'isJson'
  | 'empty'
  | 'undatedColumns'
  | 'transactions'
  | 'cutOff'
  | 'cellTooLong'
  | 'lineTooLong'
  | 'notUtf8'
  | 'badQuotes'
  | 'noDates'
  | 'noHeader'
  | 'noBalances'
  | 'noAmountColumn'
  | 'sideBySide'
  | 'extraCells'
  | 'unnamed'
  | 'badDate'
  | 'futureDate'
  | 'twoBalances'
  | 'mixedCurrencies'
  | 'tooManyAccounts'
  | 'tooManyBalances'
  | 'tooManyColumns'
  | 'tooManyDates';

/** Why a file was refused, with what its message needs in order to point at the place. */
export class FileError extends Error {
  readonly problem: FileProblem;
  readonly details: Record<string, string | number>;

  constructor(problem: FileProblem, details: Record<string, string | number> = {}) {
    super(`${problem} ${JSON.stringify(details)}`);
    this.problem = problem;
    this.details = details;
  }
}

export async function textWithin(file: PickedFile, megabytes: number): Promise<string> {
  if (file.bytes > megabytes * 2 ** 20) throw new FileError('tooBig', { megabytes });
  return (await file.text()).replace(/^\ufeff/, '');
}

// An import runs one way. In `table/`, `readFile` turns text into dated columns. In `plan/`, `propose` gives each column
// a choice for the user to change, `outcomeOf` previews the choices, and `importChange` makes accounts and snapshots.
export { BALANCE_LIMIT, CSV_LIMIT_MB } from './limits';
export {
  asAccount,
  asNew,
  isAnswered,
  kindOn,
  likeliestAccounts,
  questionsOf,
  withChoice,
} from './plan/choices';
export { isSumOrFlow } from './plan/evidence';
export { arrivesArchived, importChange } from './plan/importChange';
export { outcomeOf, type ImportOutcome } from './plan/outcome';
export { propose } from './plan/propose';
export { totalColumns } from './plan/sums';
export { readFile } from './table/readFile';
export type { Choice, Column, FormatAnswers, FormatQuestion, ImportFile, ImportPlan } from './types';
export { writeCsv } from './writeCsv';

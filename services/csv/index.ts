// Reading goes text → `readFile` → `propose` → the user's choices → `outcomeOf` and `importChange`.
export { answerClosed, answerUse, asAccount, asKind, isAnswered } from './choices';
export { importChange } from './importChange';
export { BALANCE_LIMIT, CSV_LIMIT_MB } from './limits';
export { outcomeOf, type ImportOutcome } from './outcome';
export { propose } from './propose';
export { readFile } from './readFile';
export type { Choice, Column, ImportFile, ImportPlan, Reason, Spelling, SpellingQuestion } from './types';
export { writeCsv } from './writeCsv';

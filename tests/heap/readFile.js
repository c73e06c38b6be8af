// Takes a CSV file or a backup on standard input as far as the change that would be written, and prints how that ended.
require('sucrase/register/ts');
const { readFileSync } = require('node:fs');
const Module = require('node:module');
const { join } = require('node:path');

const resolve = Module._resolveFilename;
Module._resolveFilename = (name, ...rest) =>
  resolve(name.replace(/^@\//, join(__dirname, '../../')), ...rest);

const { readBackup } = require('@/services/backup');
const { BALANCE_LIMIT, importChange, outcomeOf, propose, readFile } = require('@/services/csv');
const { NOTHING_STORED } = require('@/services/repository/applyChange');

async function readCsv(text) {
  const file = await readFile(text, {}, { today: '2027-01-06', taken: [] });
  const household = { ...NOTHING_STORED, now: new Date() };
  const choices = propose(file, household).map((choice) => ({ ...choice, use: choice.use ?? 'account' }));
  const plan = { file, choices, replace: false };
  if (outcomeOf(plan, household).counts.balances > BALANCE_LIMIT) throw new Error('tooManyBalances');
  return importChange(plan, household, () => crypto.randomUUID());
}

({ csv: readCsv, backup: readBackup })[process.argv[2]](readFileSync(0, 'utf8')).then(
  ({ snapshots }) =>
    console.log(`${snapshots.reduce((count, { lines }) => count + lines.length, 0)} balances`),
  (error) => console.log(error.message),
);

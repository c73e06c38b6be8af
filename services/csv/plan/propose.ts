// How each column starts. It is answered only on evidence, and is otherwise a question for the user.
import { activeAccounts } from '@/domain/account';
import { onSameSide } from '@/domain/kind';

import { asAccount } from './choices';
import { evidenceFor, isSumOrFlow } from './evidence';
import { companionId } from './importChange';
import { namesakesFor, rememberedFor } from './matches';
import { compareTotals, countedColumns, netWorthsOf, totalColumns } from './sums';
import type { Stored } from '../../repository/types';
import type { Choice, Column, ImportFile } from '../types';
import { isTotal, namesLabel, saysTotal } from '../words';

/** Each step changes the choices that it has a word on. */
type Step = (choice: Choice, column: Column, index: number) => Partial<Choice> | false | undefined;

const revised = ({ columns }: ImportFile, choices: readonly Choice[], step: Step): Choice[] =>
  choices.map((choice, index) => ({ ...choice, ...step(choice, columns[index] as Column, index) }));

function byOwnEvidence(column: Column): Choice {
  const { kind, isSure } = evidenceFor(column);
  const use = column.role && namesLabel(column.name) ? 'leaveOut' : undefined;
  return { use: isSure ? 'account' : use, kind, isStandIn: false, stopsEarly: false };
}

/** A total counts only where the file has nothing that it could be the total of. */
function byTotalHeadings({ columns }: ImportFile, choices: readonly Choice[]): Step {
  const ordinary = choices.filter((_, index) => !columns[index]?.role);
  return (choice, column) => {
    if (!isTotal(column.role)) return false;
    const rivals = columns.filter((other) => other !== column && isTotal(other.role));
    if (column.role === 'net')
      return ordinary.length + rivals.length === 0
        ? { use: 'account', isStandIn: true }
        : { use: 'leaveOut' };
    const members = ordinary.filter((other) => !other.use || onSameSide(other, choice));
    if (members.length === 0 && rivals.every(({ role }) => role !== column.role))
      return { use: 'account', isStandIn: ordinary.length === 0 || saysTotal(column.name) };
    return saysTotal(column.name) && members.some(({ use }) => use) && { use: 'leaveOut' };
  };
}

function byUsersAccounts(
  { columns }: ImportFile,
  choices: readonly Choice[],
  { accounts, settings }: Stored,
): Step {
  const byId = new Map(accounts.map((account) => [account.id, account]));
  const answers = rememberedFor(columns, settings.importMatches).map((match, index): ReturnType<Step> => {
    if (!match || columns[index]?.tag || choices[index]?.isStandIn) return false;
    if (match.accountId === null) return { use: 'leaveOut' };
    const account = byId.get(match.accountId);
    if (!account || (match.isWhole && account.factor?.mode !== 'share')) return false;
    byId.delete(account.id);
    return asAccount(account, match.isWhole);
  });
  // An account called "Net worth" once stood in for others, and is no reason to count a total beside them.
  const unmatched = columns.filter(
    (column, index) => !answers[index] && (!isTotal(column.role) || choices[index]?.use === 'account'),
  );
  const namesakes = namesakesFor(unmatched, [...byId.values()]);
  return (_, column, index) => {
    const account = namesakes.get(column);
    const answer = answers[index] || (account && asAccount(account));
    // Beside units or a share, the numbers may be a count, a price or the whole.
    return account?.factor && !column.tag ? { ...answer, use: undefined } : answer;
  };
}

/** Tries the open columns as they are suggested, without the sums and flows and then with them. */
function settledByTotal(file: ImportFile, choices: Choice[], stored: Stored): Choice[] {
  const isOpen = ({ use, accountId }: Choice, { last }: Column): boolean => !use && !accountId && last >= 0;
  if (choices.every(({ use }) => use)) return choices;
  const withoutSums: Step = (choice, column) =>
    isOpen(choice, column) &&
    (isTotal(column.role) ? { use: 'leaveOut' } : !isSumOrFlow(column) && { use: 'account' });
  const withAll: Step = (choice, column) => isOpen(choice, column) && { use: 'account' };
  function addsUp(tried: Choice[]): boolean {
    const plan = { file, choices: tried };
    if (totalColumns(plan).length === 0) return false;
    const netWorths = netWorthsOf(plan, countedColumns(plan, stored));
    return compareTotals(plan, netWorths).filter(({ differs }) => !differs).length === file.dates.length;
  }
  return [withoutSums, withAll].map((step) => revised(file, choices, step)).find(addsUp) ?? choices;
}

/** While an active account has no column, any column may be that account under another name. */
function byAccountsWithoutColumn(choices: readonly Choice[], { accounts }: Stored): Step {
  const continued = new Set(
    choices.flatMap(({ accountId }) => (accountId ? [accountId, companionId(accountId)] : [])),
  );
  const isAnyMissing = activeAccounts(accounts).some(({ id }) => !continued.has(id));
  return ({ use, accountId }) => isAnyMissing && use === 'account' && !accountId && { use: undefined };
}

function byLastValues({ columns }: ImportFile, choices: readonly Choice[], { accounts }: Stored): Step {
  const lastDate = Math.max(
    ...columns.map(({ last }, index) => (choices[index]?.use === 'leaveOut' ? -1 : last)),
  );
  const archived = new Set(accounts.flatMap(({ id, archived }) => (archived ? id : [])));
  return ({ use, accountId = '' }, { tag, values, last, unreadable }) => {
    if (last < 0) return use === 'account' && { use: undefined };
    const hasPlainlyClosed = archived.has(accountId) || (!unreadable && (tag || values[last] === 0n));
    return last < lastDate && { stopsEarly: true, isClosed: hasPlainlyClosed ? true : undefined };
  };
}

export function propose(file: ImportFile, stored: Stored): Choice[] {
  let choices = file.columns.map(byOwnEvidence);
  choices = revised(file, choices, byTotalHeadings(file, choices));
  choices = revised(file, choices, byUsersAccounts(file, choices, stored));
  choices = revised(file, choices, byLastValues(file, choices, stored));
  choices = settledByTotal(file, choices, stored);
  return revised(file, choices, byAccountsWithoutColumn(choices, stored));
}

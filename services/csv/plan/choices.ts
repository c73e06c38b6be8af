// What the user is asked about a column, and can answer.
import type { Account } from '@/domain/account';
import { sideOf, type Kind, type Side } from '@/domain/kind';
import { abs } from '@/domain/money';

import type { Choice, Column } from '../types';
import { kindIn, nameKey } from '../words';

/** A kind on this side: the one that the name suggests, if it can be. */
export function kindOn(side: Side, { name }: Column): Kind {
  const named = kindIn(name);
  if (named && sideOf(named) === side) return named;
  return side === 'asset' ? 'other_asset' : 'other_debt';
}

export const asNew = (kind: Kind): Partial<Choice> => ({
  use: 'account',
  kind,
  accountId: undefined,
  isWhole: false,
});

export const asAccount = ({ id, kind }: Account, isWhole = false): Partial<Choice> => ({
  use: 'account',
  kind,
  accountId: id,
  isWhole,
});

/** An account continues one column, so a column that had it becomes a question again. */
export const withChoice = (choices: readonly Choice[], index: number, answer: Partial<Choice>): Choice[] =>
  choices.map((choice, at) => {
    if (at === index) return { ...choice, ...answer };
    const losesAccount =
      choice.use === 'account' && answer.accountId && choice.accountId === answer.accountId;
    return losesAccount ? { ...choice, use: undefined, accountId: undefined } : choice;
  });

/** What is still open. Cells that cannot be read after a column has stopped are part of the question about its end. */
export function questionsOf(
  { unreadable, last }: Column,
  choice: Choice,
): Record<'use' | 'cells' | 'end', boolean> {
  const mayCount = choice.use !== 'leaveOut' && last >= 0;
  const hasBadCells = unreadable !== undefined && !(choice.stopsEarly && unreadable.earliest > last);
  return {
    use: !choice.use,
    cells: mayCount && hasBadCells && !choice.takesUnreadableAsEmpty,
    end: mayCount && choice.stopsEarly && choice.isClosed === undefined,
  };
}

export const isAnswered = (column: Column, choice: Choice): boolean =>
  !Object.values(questionsOf(column, choice)).includes(true);

const wordsOf = (name: string): string[] =>
  nameKey(name)
    .split(/[ \-()/,.]+/)
    .filter((word) => word.length > 1);

const LIKENESSES = ['name', 'balance', 'word', 'kind', 'none'] as const;

export function likeliestAccounts(
  { name, values, last }: Column,
  kind: Kind,
  accounts: readonly Account[],
): { account: Account; likeness: (typeof LIKENESSES)[number] }[] {
  const [words, balance] = [wordsOf(name), abs(values[last] ?? 0n)];
  const rated = accounts.map((account) => {
    const own = wordsOf(account.name);
    const isAlike = [
      own.join() === words.join(),
      account.balance === balance,
      own.some((word) => words.includes(word)),
      account.kind === kind,
    ];
    return {
      account,
      likeness: LIKENESSES.at(isAlike.indexOf(true)) ?? 'none',
      rating: isAlike.reduce((rating, is) => rating * 2 + Number(is), 0),
    };
  });
  return rated.sort((a, b) => b.rating - a.rating);
}

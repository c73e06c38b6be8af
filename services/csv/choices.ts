// What the user can do with a column.
import type { Account } from '@/domain/account';
import { sideOf, type Kind, type Side } from '@/domain/kind';

import { kindOn } from './evidence';
import type { Choice, Column } from './types';

export const usualSign = ({ values }: Column): 1n | -1n =>
  values.reduce<bigint>((total, value = 0n) => total + value, 0n) < 0n ? -1n : 1n;

/** A debt's usual values are what is owed, whatever their sign. */
export const signFor = (column: Column, kind: Kind): 1n | -1n =>
  sideOf(kind) === 'asset' || usualSign(column) < 0n ? 1n : -1n;

/** As a new account. */
export function asKind(choice: Choice, column: Column, kind: Kind): Choice {
  const isSameSide = sideOf(kind) === sideOf(choice.kind);
  const sign = isSameSide ? choice.sign : signFor(column, kind);
  return { ...choice, use: 'account', reason: { by: 'user' }, kind, sign, accountId: undefined };
}

/** As the history of one of the user's accounts, which keeps its state. */
export const asAccount = (choice: Choice, column: Column, account: Account): Choice => ({
  ...asKind(choice, column, account.kind),
  accountId: account.id,
  isClosed: choice.isClosed ?? account.archived,
  isArchived: account.archived,
});

export function answerUse(choice: Choice, column: Column, answer: Side | 'leaveOut'): Choice {
  if (answer === 'leaveOut') return { ...choice, use: answer, reason: { by: 'user' } };
  return asKind(choice, column, sideOf(choice.kind) === answer ? choice.kind : kindOn(answer, column));
}

export const answerClosed = (choice: Choice, isClosed: boolean): Choice => ({
  ...choice,
  isClosed,
  isArchived: isClosed,
});

export const isAnswered = ({ use, isClosed }: Choice): boolean =>
  use === 'leaveOut' || (use === 'account' && isClosed !== undefined);

import type { TFunction } from 'i18next';

import { parseAmount, type AmountError, type AmountRules } from '@/domain/amountText';
import { KINDS, type Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { nameError } from '@/domain/text';

/** Owned and then owed, in the order of their kinds. */
const COMMON_ACCOUNTS = {
  checking: 'cash',
  savings: 'cash',
  brokerage: 'investment',
  pension: 'investment',
  home: 'real_estate',
  car: 'vehicle',
  crypto: 'crypto',
  mortgage: 'mortgage',
  'car-loan': 'loan',
  'student-loan': 'loan',
  'credit-card': 'credit_card',
} as const;

export interface SeveralRow {
  id: string;
  kind: Kind;
  name: string;
  text: string;
}

export const commonRows = (t: TFunction): SeveralRow[] =>
  (Object.keys(COMMON_ACCOUNTS) as (keyof typeof COMMON_ACCOUNTS)[]).map((id) => ({
    id,
    kind: COMMON_ACCOUNTS[id],
    name: t(`several.names.${id}`),
    text: '',
  }));

/** Named after its kind, with a number once that name is taken. */
export function anotherRow(rows: readonly SeveralRow[], kind: Kind, t: TFunction): SeveralRow {
  const plain = t(`kind.${kind}`);
  let name: string = plain;
  for (let number = 2; rows.some((row) => row.name === name); number += 1) name = `${plain} ${number}`;
  return { id: `row-${rows.length + 1}`, kind, name, text: '' };
}

export const byKind = (a: SeveralRow, b: SeveralRow): number => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind);

/** An empty row has neither an amount nor an error, and is skipped. */
export function readRow(
  { name, text }: SeveralRow,
  rules: AmountRules,
): { amount?: Money; error?: AmountError; nameFault?: ReturnType<typeof nameError> } {
  return text.trim() === '' ? {} : { ...parseAmount(text, rules), nameFault: nameError(name) };
}

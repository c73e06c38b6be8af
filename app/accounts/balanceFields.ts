// The Account Editor's amount fields. Each way of keeping a balance has its own, so switching loses nothing.
import type { Account, AccountFields } from '@/domain/account';
import { currentFactor } from '@/domain/account';
import { parseAmount, type AmountError, type AmountRules } from '@/domain/amountText';
import { type FactorMode, type Figure } from '@/domain/factor';
import { fieldText, figureRules, readProduct, type FieldText } from '@/domain/figures';

export type Mode = 'amount' | FactorMode;
export type BalanceField = 'amount' | `${FactorMode}.${Figure}`;
export type Typed = Partial<Record<BalanceField, string>>;

export const modeOf = (account?: Account): Mode => (account && currentFactor(account)?.mode) ?? 'amount';

export const fieldsOf = (mode: Mode): [BalanceField, ...BalanceField[]] =>
  mode === 'amount' ? [mode] : [`${mode}.value`, `${mode}.price`];

/** An untouched field holds what is stored. A new share is one of the amount so far. */
export function balanceField(
  id: BalanceField,
  typed: Typed,
  account: Account | undefined,
  rules: AmountRules,
): FieldText {
  if (id === 'amount') return fieldText(typed[id], account?.balance, rules);
  const [mode, figure] = id.split('.') as [FactorMode, Figure];
  const stored = account?.factor?.mode === mode ? currentFactor(account) : null;
  if (id === 'share.price' && !stored) return fieldText(typed[id] ?? typed.amount, account?.balance, rules);
  return fieldText(typed[id], stored?.[figure], figureRules(rules, mode, figure));
}

export interface ParsedBalance {
  /** What to save. Without a `balance`, the stored one stays, and keeps its age. */
  edit: Partial<Pick<AccountFields, 'balance' | 'factor'>>;
  errors: Partial<Record<BalanceField, AmountError>>;
}

export function readBalance(
  mode: Mode,
  typed: Typed,
  account: Account | undefined,
  rules: AmountRules,
): ParsedBalance {
  const isTyped = fieldsOf(mode).some((id) => id in typed);
  if (account && !isTyped && mode === modeOf(account)) return { edit: {}, errors: {} };
  if (account && !isTyped && mode === 'amount') return { edit: { factor: null }, errors: {} };
  const field = (id: BalanceField): FieldText => balanceField(id, typed, account, rules);
  if (mode === 'amount') {
    const { amount, error } = parseAmount(field(mode).text, rules);
    return error
      ? { edit: {}, errors: { amount: error } }
      : { edit: { balance: amount, factor: null }, errors: {} };
  }
  const { amount, factor, errors } = readProduct(mode, field(`${mode}.value`), field(`${mode}.price`));
  return {
    edit: factor ? { balance: amount, factor } : {},
    errors: { [`${mode}.value`]: errors.value, [`${mode}.price`]: errors.price },
  };
}

// The Account Editor's amount fields. Each way of keeping a balance has its own, so switching loses nothing.
import type { Account, AccountFields } from '@/domain/account';
import { parseAmount, type AmountError, type AmountRules } from '@/domain/amountText';
import { factorAt, type FactorMode } from '@/domain/factor';
import { figureRules, figureText, readProduct, type Figure } from '@/domain/figures';

export type Mode = 'amount' | FactorMode;
export type BalanceField = 'amount' | `${FactorMode}.${Figure}`;
export type Typed = Partial<Record<BalanceField, string>>;

export const modeOf = (account?: Account): Mode => account?.factor?.mode ?? 'amount';

export const fieldsOf = (mode: Mode): [BalanceField, ...BalanceField[]] =>
  mode === 'amount' ? [mode] : [`${mode}.value`, `${mode}.price`];

/** An untouched field holds what is stored. */
export function fieldOf(
  id: BalanceField,
  typed: Typed,
  account: Account | undefined,
  rules: AmountRules,
): { text: string; rules: AmountRules } {
  if (id === 'amount') return { rules, text: figureText(typed[id], account?.balance, rules) };
  const [mode, figure] = id.split('.') as [FactorMode, Figure];
  const stored = account?.factor?.mode === mode ? factorAt(account.factor, account.balance) : undefined;
  const own = figureRules(rules, mode, figure);
  return { rules: own, text: figureText(typed[id], stored?.[figure], own) };
}

export interface BalanceReading {
  /** What to save. Without a `balance`, the stored one stays, and keeps its age. */
  edit: Partial<Pick<AccountFields, 'balance' | 'factor'>>;
  errors: Partial<Record<BalanceField, AmountError>>;
}

export function readBalance(
  mode: Mode,
  typed: Typed,
  account: Account | undefined,
  rules: AmountRules,
): BalanceReading {
  const isTyped = fieldsOf(mode).some((id) => id in typed);
  if (account && !isTyped && mode === modeOf(account)) return { edit: {}, errors: {} };
  if (account && !isTyped && mode === 'amount') return { edit: { factor: null }, errors: {} };
  const textOf = (id: BalanceField): string => fieldOf(id, typed, account, rules).text;
  if (mode === 'amount') {
    const { amount, error } = parseAmount(textOf(mode), rules);
    return error
      ? { edit: {}, errors: { amount: error } }
      : { edit: { balance: amount, factor: null }, errors: {} };
  }
  const { amount, factor, errors } = readProduct(
    mode,
    { value: textOf(`${mode}.value`), price: textOf(`${mode}.price`) },
    rules,
  );
  return {
    edit: factor ? { balance: amount, factor } : {},
    errors: { [`${mode}.value`]: errors.value, [`${mode}.price`]: errors.price },
  };
}

// The fields that a balance is typed in. The Account Editor and Snapshot Confirm both use them.
import { parseAmount, plainText, type AmountError, type AmountRules } from './amountText';
import { isShareInRange, productOf, QUANTITIES, type Factor, type FactorMode, type Figure } from './factor';
import { MAX_BALANCE, type Money } from './money';

/** What a field holds, and what that is read against. */
export interface FieldText {
  text: string;
  rules: AmountRules;
}

export const figureRules = (rules: AmountRules, mode: FactorMode, figure: Figure): AmountRules => ({
  ...rules,
  quantity: QUANTITIES[mode][figure],
});

/** A field holds the typed text, or else the figure that it starts from. */
export const fieldText = (
  typed: string | undefined,
  start: bigint | undefined,
  rules: AmountRules,
): FieldText => ({ rules, text: typed ?? (start === undefined ? '' : plainText(start, rules)) });

export interface Product {
  /** Both are absent if either figure has an error. */
  factor?: Factor;
  amount?: Money;
  errors: Partial<Record<Figure, AmountError>>;
}

export function readProduct(mode: FactorMode, valueField: FieldText, priceField: FieldText): Product {
  const value = parseAmount(valueField.text, valueField.rules);
  const price = parseAmount(priceField.text, priceField.rules);
  const isOutOfRange = mode === 'share' && value.amount !== undefined && !isShareInRange(value.amount);
  if (value.error || price.error || isOutOfRange)
    return { errors: { value: isOutOfRange ? 'notAShare' : value.error, price: price.error } };
  const factor = { mode, value: value.amount, price: price.amount };
  const amount = productOf(factor, priceField.rules.currency);
  return amount > MAX_BALANCE ? { errors: { price: 'tooLarge' } } : { factor, amount, errors: {} };
}

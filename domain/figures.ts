// Reading a balance that is typed as two figures. The Account Editor and Snapshot Confirm both use this.
import { parseAmount, plainText, type AmountError, type AmountRules } from './amountText';
import {
  isShareInRange,
  PRICE_PLACES,
  productOf,
  VALUE_PLACES,
  type Factor,
  type FactorMode,
} from './factor';
import { MAX_BALANCE, type Money } from './money';

export type Figure = 'value' | 'price';

export const figureRules = (rules: AmountRules, mode: FactorMode, figure: Figure): AmountRules => ({
  ...rules,
  places: figure === 'value' ? VALUE_PLACES : PRICE_PLACES[mode],
  isPercent: figure === 'value' && mode === 'share',
});

/** What a figure's field holds: the typed text, or else the figure that it starts from. */
export const figureText = (
  typed: string | undefined,
  start: bigint | undefined,
  rules: AmountRules,
): string => typed ?? (start === undefined ? '' : plainText(start, rules));

export interface Product {
  /** Both are absent if either figure has an error. */
  factor?: Factor;
  amount?: Money;
  errors: Partial<Record<Figure, AmountError>>;
}

export function readProduct(mode: FactorMode, texts: Record<Figure, string>, rules: AmountRules): Product {
  const value = parseAmount(texts.value, figureRules(rules, mode, 'value'));
  const price = parseAmount(texts.price, figureRules(rules, mode, 'price'));
  const isOutOfRange = mode === 'share' && value.amount !== undefined && !isShareInRange(value.amount);
  if (value.error || price.error || isOutOfRange)
    return { errors: { value: isOutOfRange ? 'notAShare' : value.error, price: price.error } };
  const factor = { mode, value: value.amount, price: price.amount };
  const amount = productOf(factor);
  return amount > MAX_BALANCE ? { errors: { price: 'tooLarge' } } : { factor, amount, errors: {} };
}

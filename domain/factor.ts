// An account kept as units × price, or as a share of a whole.
import { PLACES, type Quantity } from './amountText';
import { smallestAmount } from './currency';
import type { Kind } from './kind';
import { divideRounded, fromDecimal, MAX_BALANCE, tenTo, toDecimal, type Money } from './money';

export type FactorMode = 'units' | 'share';

export interface Factor {
  mode: FactorMode;
  /** The number of units, or the share in percent, with eight decimals. */
  value: bigint;
  /** The price of one unit with eight decimals, or the whole with two. */
  price: bigint;
}

export type Figure = 'value' | 'price';

export const QUANTITIES: Record<FactorMode, Record<Figure, Quantity>> = {
  units: { value: 'units', price: 'price' },
  share: { value: 'percent', price: 'money' },
};

/** What `value × price` is divided by to give hundredths. */
const DIVISORS = { units: tenTo(14), share: tenTo(10) };

export const ONE_UNIT = tenTo(PLACES.units);
const ALL_OF_IT = 100n * tenTo(PLACES.percent);

export const allowsUnits = (kind: Kind): boolean => ['crypto', 'investment', 'other_asset'].includes(kind);

const roundedProduct = ({ mode, value, price }: Factor, step: Money): Money =>
  divideRounded(value * price, DIVISORS[mode], step);

/** The balance: the product, rounded once. */
export const productOf = (factor: Factor, currency: string): Money =>
  roundedProduct(factor, smallestAmount(currency));

/** Either rounding will do, because the base currency may have changed since the product was stored. */
export const givesBalance = (factor: Factor, balance: Money): boolean =>
  [1n, 100n].some((step) => roundedProduct(factor, step) === balance);

export const isShareInRange = (value: bigint): boolean => value > 0n && value <= ALL_OF_IT;

export const isValidFactor = (factor: Factor): boolean =>
  factor.value >= 0n &&
  factor.price >= 0n &&
  (factor.mode === 'units' || isShareInRange(factor.value)) &&
  roundedProduct(factor, 1n) <= MAX_BALANCE;

/**
 * An account's factor as it stands for a balance that may have arrived as a plain amount, as from an import.
 * The balance stays exact, and the price is worked back from it. No price would do for zero units, so then they are.
 */
export function factorAt(factor: Factor, balance: Money): Factor {
  if (givesBalance(factor, balance)) return factor;
  const over = (figure: bigint): bigint => divideRounded(balance * DIVISORS[factor.mode], figure);
  if (factor.value > 0n) return { ...factor, price: over(factor.value) };
  return factorAt({ ...factor, value: (factor.price && over(factor.price)) || ONE_UNIT }, balance);
}

/** A factor as JSON holds it, which has no `bigint`. */
export type FactorJson = Pick<Factor, 'mode'> & Record<Figure, string>;

export const factorToJson = ({ mode, value, price }: Factor): FactorJson => ({
  mode,
  value: toDecimal(value, PLACES[QUANTITIES[mode].value]),
  price: toDecimal(price, PLACES[QUANTITIES[mode].price]),
});

export const factorFromJson = ({ mode, value, price }: FactorJson): Factor => ({
  mode,
  value: fromDecimal(value),
  price: fromDecimal(price),
});

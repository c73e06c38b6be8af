// An account kept as units × price, or as a share of a whole.
import type { Kind } from './kind';
import { divideRounded, MAX_BALANCE, tenTo, type Money } from './money';

export const FACTOR_MODES = ['units', 'share'] as const;
export type FactorMode = (typeof FACTOR_MODES)[number];

export interface Factor {
  mode: FactorMode;
  /** The number of units, or the share in percent, with eight decimals. */
  value: bigint;
  /** The price of one unit with eight decimals, or the whole with two, as last typed. */
  price: bigint;
}

export const VALUE_PLACES = 8;
export const PRICE_PLACES = { units: 8, share: 2 } as const;

/** What `value × price` is divided by to give hundredths. */
const DIVISORS = { units: tenTo(14), share: tenTo(10) };

const ALL_OF_IT = tenTo(10);

export const allowsUnits = (kind: Kind): boolean => ['crypto', 'investment', 'other_asset'].includes(kind);

/** The balance: the product, rounded once. */
export const productOf = ({ mode, value, price }: Factor): Money =>
  divideRounded(value * price, DIVISORS[mode]);

export const isShareInRange = (value: bigint): boolean => value > 0n && value <= ALL_OF_IT;

export const isValidFactor = (factor: Factor): boolean =>
  factor.value >= 0n &&
  factor.price >= 0n &&
  (factor.mode === 'units' || isShareInRange(factor.value)) &&
  productOf(factor) <= MAX_BALANCE;

/**
 * The factor as it stands for a balance that may have arrived another way, such as a correction or an import.
 * The balance stays exact, and the price is worked back from it. No price would do for zero units, so then they are.
 */
export function factorAt(factor: Factor, balance: Money): Factor {
  if (productOf(factor) === balance) return factor;
  const over = (figure: bigint): bigint => divideRounded(balance * DIVISORS[factor.mode], figure);
  if (factor.value > 0n) return { ...factor, price: over(factor.value) };
  return factorAt({ ...factor, value: (factor.price && over(factor.price)) || tenTo(VALUE_PLACES) }, balance);
}

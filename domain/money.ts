/** A whole number of hundredths, in every currency, so relabelling never moves the point. */
export type Money = bigint;

/** 999,999,999,999.99. One balance fits in a double; a total may not. */
export const MAX_BALANCE: Money = 99_999_999_999_999n;

export const abs = (amount: Money): Money => (amount < 0n ? -amount : amount);

export const sum = (amounts: readonly Money[]): Money => amounts.reduce((total, each) => total + each, 0n);

export const tenTo = (power: number): bigint => BigInt(`1${'0'.repeat(power)}`);

/** Divides, rounding to a multiple of `step`, with halves away from zero. The divisor is positive. */
export function divideRounded(dividend: bigint, divisor: bigint, step = 1n): bigint {
  const magnitude = ((abs(dividend) * 2n + divisor * step) / (divisor * step * 2n)) * step;
  return dividend < 0n ? -magnitude : magnitude;
}

/** The spelling that files use: `-1234.50`. */
export function toDecimal(amount: bigint, places = 2): string {
  const digits = abs(amount)
    .toString()
    .padStart(places + 1, '0');
  return `${amount < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The inverse of `toDecimal`. */
export const fromDecimal = (text: string): bigint => BigInt(text.replace('.', ''));

/** The change in tenths of a percent of the absolute base, or null when the base is 0. */
export const permilleChange = (from: Money, to: Money): bigint | null =>
  from === 0n ? null : divideRounded((to - from) * 1000n, abs(from));

/** Splits a whole number by weights into parts that add up to it (by largest remainder), or zeros without any weight. */
export function apportion(whole: bigint, weights: readonly bigint[]): bigint[] {
  const total = sum(weights);
  if (total === 0n) return weights.map(() => 0n);
  const parts = weights.map((weight) => ({
    size: (weight * whole) / total,
    remainder: (weight * whole) % total,
  }));
  const missing = whole - sum(parts.map(({ size }) => size));
  const byRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of byRemainder.slice(0, Number(missing))) part.size += 1n;
  return parts.map(({ size }) => size);
}

/** Whole percentages that add up to 100. */
export const shares = (amounts: readonly Money[]): number[] => apportion(100n, amounts).map(Number);

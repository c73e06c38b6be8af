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

/** Whole percentages that add up to 100 (by largest remainder), or zeros when there is nothing to share. */
export function shares(amounts: readonly Money[]): number[] {
  const total = sum(amounts);
  if (total === 0n) return amounts.map(() => 0);
  const parts = amounts.map((amount) => ({
    percent: Number((amount * 100n) / total),
    remainder: (amount * 100n) % total,
  }));
  const missing = 100 - parts.reduce((given, part) => given + part.percent, 0);
  const byRemainder = [...parts].sort((a, b) => Number(b.remainder - a.remainder));
  for (const part of byRemainder.slice(0, missing)) part.percent += 1;
  return parts.map((part) => part.percent);
}

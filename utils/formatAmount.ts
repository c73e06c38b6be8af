import { abs, divideRounded, tenTo, type Money } from '@/domain/money';

import type { DeviceLocale } from './deviceLocale';
import { i18n } from './i18n';

/** Prints from the digit string: Hermes' `Intl` throws on a bigint and would round a string through a double. */
export interface AmountFormat {
  /** `−1,234.50` */
  amount(value: Money): string;
  /** Without a zero fraction: `500,000`. */
  round(value: Money): string;
  /** Units, a share or a price, kept with eight decimals: `0.21`, or with `asMoney` `82,500.00`. */
  fine(value: bigint, asMoney?: boolean): string;
  /** Three digits, as in `1.97M`, for where the exact figure is a tap away. */
  compact(value: Money): string;
  /** `+1.3%`, from tenths of a percent. */
  percent(permille: bigint): string;
  /** A whole percentage of a total, which reads `<1%` when an amount rounds to nothing. */
  share(percent: number, amount: Money): string;
  count(value: number): string;
}

const MINUS = '−';
const PERMILLE_CAP = 99_990n;
const THOUSAND = { name: 'thousand', zeros: 3 } as const;
const WESTERN_UNITS = [
  { name: 'trillion', zeros: 12 },
  { name: 'billion', zeros: 9 },
  { name: 'million', zeros: 6 },
  THOUSAND,
] as const;
const INDIAN_UNITS = [
  { name: 'lakhCrore', zeros: 12 },
  { name: 'crore', zeros: 7 },
  { name: 'lakh', zeros: 5 },
  THOUSAND,
] as const;

export const withPlus = (value: bigint, text: string): string => (value > 0n ? `+${text}` : text);

/** The same length for every amount, so that its size does not show either. */
export const MASK = '••••';

/** Keeps signs, percentages and counts. */
export function masked(format: AmountFormat): AmountFormat {
  const mask = (value: bigint): string => (value < 0n ? MINUS : '') + MASK;
  return { ...format, amount: mask, round: mask, fine: mask, compact: mask };
}

export function amountFormat(
  { separators, groupsInLakhs }: DeviceLocale,
  hasMinorUnits: boolean,
): AmountFormat {
  const boundary = groupsInLakhs ? /\B(?=(?:\d\d)*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g;
  const grouped = (whole: string | number): string => String(whole).replace(boundary, separators.group);

  /** Prints `scaled / 10^places`, with its trailing zeros dropped down to `kept` decimals. */
  function decimal(scaled: bigint, places: number, kept = 0): string {
    const digits = String(abs(scaled)).padStart(places + 1, '0');
    const point = digits.length - places;
    const fraction = digits.slice(point).replace(/0+$/, '').padEnd(kept, '0');
    return (
      (scaled < 0n ? MINUS : '') +
      grouped(digits.slice(0, point)) +
      (fraction && separators.decimal + fraction)
    );
  }

  const centsIn = (scaled: bigint, unit: bigint): number => (hasMinorUnits || scaled % unit !== 0n ? 2 : 0);

  return {
    amount: (value) => decimal(value, 2, centsIn(value, 100n)),
    round: (value) => decimal(value, 2, value % 100n === 0n ? 0 : 2),
    fine: (value, asMoney) => decimal(value, 8, asMoney ? centsIn(value, 100_000_000n) : 0),

    compact(value) {
      if (abs(value) < 1000n) return decimal(value, 2, value % 100n === 0n ? 0 : 2);
      const step = tenTo(Math.max(2, String(abs(value)).length - 3));
      const rounded = divideRounded(value, step) * step;
      const unit = (groupsInLakhs ? INDIAN_UNITS : WESTERN_UNITS).find(
        ({ zeros }) => abs(rounded) >= tenTo(2 + zeros),
      );
      const text = decimal(rounded, 2 + (unit?.zeros ?? 0));
      return unit ? i18n.t(`compact.${unit.name}`, { value: text }) : text;
    },

    percent(permille) {
      if (permille > PERMILLE_CAP) return `>${decimal(PERMILLE_CAP, 1)}%`;
      if (permille < -PERMILLE_CAP) return `<${decimal(-PERMILLE_CAP, 1)}%`;
      return withPlus(permille, `${decimal(permille, 1)}%`);
    },

    share: (percent, amount) => (percent === 0 && amount > 0n ? '<1%' : `${percent}%`),
    count: grouped,
  };
}

import { abs, divideRounded, type Money } from '@/domain/money';

import type { DeviceLocale } from './deviceLocale';
import { i18n } from './i18n';

/** Prints from the digit string: Hermes' `Intl` throws on a bigint and would round a string through a double. */
export interface AmountFormat {
  /** `−1,234.50` */
  amount(value: Money): string;
  /** `1.2K`, for where the exact figure is a tap away. */
  compact(value: Money): string;
  /** `+1.3%`, from tenths of a percent. */
  percent(permille: bigint): string;
  count(value: number): string;
}

const MINUS = '−';
const PERMILLE_CAP = 99_990n;
const COMPACT_UNITS = [
  [100_000n, 'thousand'],
  [100_000_000n, 'million'],
  [100_000_000_000n, 'billion'],
  [100_000_000_000_000n, 'trillion'],
] as const;

export const withPlus = (value: bigint, text: string): string => (value > 0n ? `+${text}` : text);

export function amountFormat({ marks, groupsInLakhs }: DeviceLocale, hasMinorUnits: boolean): AmountFormat {
  const boundary = groupsInLakhs ? /\B(?=(?:\d\d)*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g;
  const grouped = (whole: bigint | number): string => String(whole).replace(boundary, marks.group);

  /** Prints `scaled / 10^places`. */
  function decimal(scaled: bigint, places: 1 | 2, keepZeros: boolean): string {
    const unit = places === 1 ? 10n : 100n;
    const rest = abs(scaled) % unit;
    const fraction = rest > 0n || keepZeros ? marks.decimal + String(rest).padStart(places, '0') : '';
    return (scaled < 0n ? MINUS : '') + grouped(abs(scaled) / unit) + fraction;
  }

  return {
    amount: (value) => decimal(value, 2, hasMinorUnits),

    compact(value) {
      if (abs(value) < 1000n) return decimal(value, 2, false);
      const whole = divideRounded(value, 100n);
      if (abs(whole) < 1000n) return decimal(whole * 10n, 1, false);
      const [unit, name] =
        COMPACT_UNITS.find(([size]) => abs(divideRounded(value * 10n, size)) < 10_000n) ?? COMPACT_UNITS[3];
      return i18n.t(`compact.${name}`, { value: decimal(divideRounded(value * 10n, unit), 1, false) });
    },

    percent(permille) {
      if (permille > PERMILLE_CAP) return `>${decimal(PERMILLE_CAP, 1, false)}%`;
      if (permille < -PERMILLE_CAP) return `<${decimal(-PERMILLE_CAP, 1, false)}%`;
      return withPlus(permille, `${decimal(permille, 1, false)}%`);
    },

    count: grouped,
  };
}

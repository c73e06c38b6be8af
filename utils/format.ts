import { LONGEST_SUM, parseAmount, type AmountError, type AmountRules } from '@/domain/amountText';
import { hasMinorUnits } from '@/domain/currency';
import { ONE_UNIT, type Factor } from '@/domain/factor';
import type { FieldText } from '@/domain/figures';
import { MAX_BALANCE, permilleChange, type Money } from '@/domain/money';

import type { DeviceLocale } from './deviceLocale';
import { amountFormat, MASK, masked, withPlus, type AmountFormat } from './formatAmount';
import { dateFormat, type DateFormat } from './formatDate';
import { i18n } from './i18n';

export interface Format extends AmountFormat, DateFormat {
  locale: DeviceLocale;
  currency: string;
  /** With amounts showing, even while they are hidden: for what is being typed, and for examples. */
  revealed(): Format;
  inCurrency(code: string): Format;
  /** What a typed balance is read against. */
  rules: AmountRules;
  /** `1,234.50 EUR` */
  money(value: Money): string;
  /** `+350.00` */
  signed(value: Money): string;
  /** `+350.00 (+9.1%)`, without the percentage when the base is 0. */
  change(from: Money, to: Money): string;
  /** A field's text as it reads, or as it is if it does not. */
  field(field: FieldText): string;
  /** `0.21 × 82,500.00`, or `50% of 616,000.00` */
  factor(factor: Factor): string;
  /** `0.21 units`, or `50% share` */
  factorValue(factor: Factor): string;
  amountError(error: AmountError): string;
  /** `Cash, Visa and 3 more` */
  names(names: readonly string[]): string;
  /** `1,200 snapshots` */
  counted(what: 'accounts' | 'snapshots', count: number): string;
  /** `25 accounts and 96 snapshots` */
  contents(data: { accounts: readonly unknown[]; snapshots: readonly unknown[] }): string;
}

const MOST_NAMES = 8;

export function createFormat(locale: DeviceLocale, currency: string, isHidden = false): Format {
  const plain = amountFormat(locale, hasMinorUnits(currency));
  const amounts = isHidden ? masked(plain) : plain;
  const valueOf = ({ mode, value }: Factor): string => (mode === 'share' ? plain : amounts).fine(value);
  const signed = (value: Money): string => withPlus(value, amounts.amount(value));
  const counted: Format['counted'] = (what, count) =>
    i18n.t(`counts.${what}`, { count, total: amounts.count(count) });
  const format: Format = {
    ...amounts,
    ...dateFormat(locale),
    locale,
    currency,
    rules: { separators: locale.separators, currency, quantity: 'money' },
    revealed: () => (isHidden ? createFormat(locale, currency) : format),
    inCurrency: (code) => createFormat(locale, code, isHidden),
    signed,
    factorValue: (factor) =>
      i18n.t(`factor.${factor.mode}.counted`, {
        value: valueOf(factor),
        count: factor.value === ONE_UNIT && !isHidden ? 1 : 0,
      }),
    money: (value) => `${amounts.amount(value)} ${currency}`,
    change(from, to) {
      const permille = permilleChange(from, to);
      return permille === null ? signed(to - from) : `${signed(to - from)} (${amounts.percent(permille)})`;
    },
    field({ text, rules }) {
      const { amount } = parseAmount(text, rules);
      if (amount === undefined) return isHidden && text !== '' ? MASK : text;
      const { quantity } = rules;
      if (quantity === 'money') return amounts.amount(amount);
      return quantity === 'percent' ? `${plain.fine(amount)}%` : amounts.fine(amount, quantity === 'price');
    },
    factor: (factor) =>
      i18n.t(`factor.${factor.mode}.product`, {
        value: valueOf(factor),
        price: factor.mode === 'units' ? amounts.fine(factor.price, true) : amounts.amount(factor.price),
      }),
    amountError: (error) =>
      i18n.t(`amountErrors.${error}`, {
        example: plain.amount(123_456n),
        currency,
        limit: LONGEST_SUM,
        maximum: plain.amount(MAX_BALANCE),
      }),
    names: (names) =>
      names.length > MOST_NAMES + 1
        ? i18n.t('andMore', {
            names: names.slice(0, MOST_NAMES).join(', '),
            count: names.length - MOST_NAMES,
          })
        : names.join(', '),
    counted,
    contents: ({ accounts, snapshots }) =>
      i18n.t('counts.both', {
        accounts: counted('accounts', accounts.length),
        snapshots: counted('snapshots', snapshots.length),
      }),
  };
  return format;
}

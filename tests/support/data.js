import { lineOf, newAccount } from '@/domain/account';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { makeSnapshot } from '@/domain/snapshot';

/** Wednesday morning. */
export const NOW = new Date('2027-01-06T10:00:00Z');

export const cents = (amount) => (typeof amount === 'bigint' ? amount : BigInt(Math.round(amount * 100)));

let sortOrder = 0;

/** An account whose id is its name. */
export const account = (name, kind, balance, details = {}) => ({
  ...newAccount(name, { name, kind, balance: cents(balance), note: '' }, (sortOrder += 1), NOW),
  balanceAsOf: '2026-12-01',
  valuedOn: details.balanceAsOf ?? '2026-12-01',
  factorSince: details.valuedOn ?? details.balanceAsOf ?? '2026-12-01',
  ...details,
});

export const snapshot = (date, accounts, details = {}) =>
  makeSnapshot(
    { id: date, date, currency: 'EUR', note: '', createdAt: `${date}T09:00:00.000Z`, ...details },
    accounts.map((each) => ({ ...lineOf(each), ...(each.factor && { factor: each.factor }) })),
  );

export const settings = (details = {}) => ({
  ...DEFAULT_SETTINGS,
  baseCurrency: 'EUR',
  onboarded: true,
  ...details,
});

/** Worth 15,500. */
export const HOUSEHOLD = [
  account('Cash', 'cash', 5000),
  account('Car', 'vehicle', 12_000),
  account('Visa', 'credit_card', 1500),
];

/** On the first of August to December 2026, one account worth 1,111 to 5,555. */
export const FIVE_MONTHS = ['08', '09', '10', '11', '12'].map((month, index) =>
  snapshot(`2026-${month}-01`, [account('Cash', 'cash', 1111 * (index + 1))]),
);

/** Worth 79,600. */
export const FOUR_ACCOUNTS = [
  account('Chase Checking', 'cash', 4200),
  account('Ally Savings', 'cash', 15_300),
  account('Vanguard Brokerage', 'investment', 61_000),
  account('Sapphire Visa', 'credit_card', 900),
];

export const RULES = { separators: { decimal: '.', group: ',' }, currency: 'EUR', quantity: 'money' };

const withEightDecimals = (number) => BigInt(Math.round(number * 1e8));

export const units = (count, price) => ({
  mode: 'units',
  value: withEightDecimals(count),
  price: withEightDecimals(price),
});

export const share = (percent, whole) => ({
  mode: 'share',
  value: withEightDecimals(percent),
  price: cents(whole),
});

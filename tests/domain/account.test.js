import { accessFor, allowsActiveAccounts } from '@/domain/access';
import {
  currentFactor,
  editedAccount,
  isValidEdit,
  moveWithinKind,
  nextSortOrder,
  balanceVersionOf,
  withSoundOrder,
} from '@/domain/account';
import { hasEnded, isPaidOff, shownKinds } from '@/domain/kind';
import { MAX_BALANCE } from '@/domain/money';

import { account, NOW, share, units } from '../support/data';

test.each([
  [false, 4, 5, true],
  [false, 5, 6, false],
  [false, 8, 8, true],
  [false, 8, 9, false],
  [true, 8, 900, true],
])('with Full Access %s, going from %i accounts to %i is allowed: %s', (isFull, before, after, is) =>
  expect(allowsActiveAccounts(accessFor(isFull), before, after)).toBe(is),
);

test.each([
  ['the largest balance', { balance: MAX_BALANCE }, true],
  ['a cent more', { balance: MAX_BALANCE + 1n }, false],
  ['a negative balance', { balance: -1n }, false],
  ['a blank name', { name: ' ' }, false],
  ['a long note', { note: 'x'.repeat(201) }, false],
  ['units and their product', { kind: 'crypto', balance: 600n, factor: units(2, 3) }, true],
  ['units and another balance', { kind: 'crypto', balance: 601n, factor: units(2, 3) }, false],
  ['units of a debt', { kind: 'loan', balance: 600n, factor: units(2, 3) }, false],
  ['a share of a debt', { kind: 'loan', balance: 600n, factor: share(50, 12) }, true],
])('an edit to %s', (_, edit, isValid) => expect(isValidEdit(edit)).toBe(isValid));

test('a typed balance is true for today even if it is the same, and renaming moves no date', () => {
  const cash = account('Cash', 'cash', 5);
  const [retyped, renamed] = [{ balance: 500n }, { name: ' Purse ' }].map((edit) =>
    editedAccount(cash, edit, NOW),
  );
  expect(retyped).toMatchObject({
    balanceAsOf: '2027-01-06',
    valuedOn: '2027-01-06',
    factorSince: '2026-12-01',
  });
  expect(renamed).toMatchObject({ name: 'Purse', balanceAsOf: '2026-12-01', valuedOn: '2026-12-01' });
  expect([retyped, renamed].map((each) => balanceVersionOf(each) === balanceVersionOf(cash))).toEqual([
    false,
    true,
  ]);
});

test('new units get a date of their own, and a new price does not', () => {
  const coins = account('Coins', 'crypto', 6, { factor: units(2, 3) });
  const since = (factor) => editedAccount(coins, { balance: 1200n, factor }, NOW).factorSince;
  expect([since(units(4, 3)), since(units(2, 6))]).toEqual(['2027-01-06', '2026-12-01']);
});

test('a stored factor gives way to a newer balance or kind', () => {
  expect(currentFactor(account('Coins', 'crypto', 10, { factor: units(2, 3) }))).toEqual(units(2, 5));
  expect(currentFactor(account('Coins', 'cash', 6, { factor: units(2, 3) }))).toBeNull();
});

test('an account trades places with the next active one of its kind', () => {
  const accounts = [
    ['A', 'cash'],
    ['B', 'loan'],
    ['C', 'cash', true],
    ['D', 'cash'],
  ].map(([name, kind, archived = false], sortOrder) => account(name, kind, 1, { sortOrder, archived }));
  expect(moveWithinKind(accounts, 'A', 1)).toMatchObject([
    { id: 'A', sortOrder: 3 },
    { id: 'D', sortOrder: 0 },
  ]);
  expect([moveWithinKind(accounts, 'A', -1), nextSortOrder(accounts)]).toEqual([[], 4]);
});

test('places that cannot be counted on from are numbered afresh', () => {
  const accounts = [1e300, 0.5].map((sortOrder, index) => account(`A${index}`, 'cash', 1, { sortOrder }));
  expect(withSoundOrder(accounts)).toMatchObject([
    { id: 'A1', sortOrder: 0 },
    { id: 'A0', sortOrder: 1 },
  ]);
});

test.each([
  ['loan', true, true],
  ['mortgage', true, true],
  ['vehicle', false, true],
  ['real_estate', false, true],
  ['credit_card', false, false],
  ['cash', false, false],
])('at zero, %s is paid off: %s, and has ended: %s', (kind, ...expected) => {
  expect([isPaidOff, hasEnded].map((is) => is({ kind, balance: 0n }))).toEqual(expected);
  expect(hasEnded({ kind, balance: 1n })).toBe(false);
});

test('the five kinds of asset always show, and any other only if it matters', () => {
  expect(shownKinds('asset', () => false)).toEqual([
    'cash',
    'investment',
    'real_estate',
    'vehicle',
    'crypto',
  ]);
  expect(shownKinds('liability', (kind) => kind === 'loan')).toEqual(['loan']);
});

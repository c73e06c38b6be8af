import { lineOf } from '@/domain/account';
import { compareKinds, kindMoves, lineChanges, pairOf } from '@/domain/comparison';
import { movementBetween } from '@/domain/movement';
import { newlyListedIn } from '@/domain/newlyListed';

import { account, snapshot } from '../support/data';

const CASH = account('Cash', 'cash', 10);
const CAR = account('Car', 'vehicle', 7);

function groupOfCar({ isIn, live = [], span, alreadyHad = [] }) {
  const [before, after] = ['2026-10-31', '2026-11-30'].map((date) =>
    snapshot(date, date === isIn ? [CASH, CAR] : [CASH]),
  );
  const movement = movementBetween(
    before,
    after,
    live,
    new Map([['Car', { first: isIn, last: isIn, ...span }]]),
    alreadyHad,
  );
  return Object.keys(movement).filter((name) => movement[name].named?.length);
}

test.each([
  ['closed', 'has been deleted', {}],
  ['closed', 'was archived by then', { live: [{ ...CAR, archived: true, balanceAsOf: '2026-11-30' }] }],
  ['leftOut', 'is still active', { live: [{ ...CAR, balanceAsOf: '2026-10-31' }] }],
  ['leftOut', 'was archived with a later balance', { live: [{ ...CAR, archived: true }] }],
  ['leftOut', 'is in a later snapshot', { span: { last: '2026-12-31' } }],
])('an account that has gone is %s if it %s', (group, _, facts) =>
  expect(groupOfCar({ isIn: '2026-10-31', ...facts })).toEqual([group]),
);

test.each([
  ['added', {}],
  ['newlyListed', { alreadyHad: ['Car'] }],
  ['backIn', { alreadyHad: ['Car'], span: { first: '2026-09-30' } }],
])('an account that has come is %s with %j', (group, facts) =>
  expect(groupOfCar({ isIn: '2026-11-30', ...facts })).toEqual([group]),
);

test.each([
  [{ from: '2026-10-31', to: '2026-11-30' }, ['Car']],
  [{ from: '2026-09-30', to: '2026-10-31' }, []],
  [{ from: '2026-10-31' }, ['Car', 'Cash']],
  [{ from: '2026-11-30' }, ['Cash']],
])('the first balances in %j are those of %j', (stretch, ids) => {
  const spans = new Map([['Car', { first: '2026-11-30', firstLine: lineOf(CAR) }]]);
  expect(
    newlyListedIn(stretch, ['Car', 'Cash'], spans, [CAR, CASH].map(lineOf)).map(({ accountId }) => accountId),
  ).toEqual(ids);
});

test('an account that changed side is compared in signed values', () =>
  expect(pairOf(CASH, { kind: 'loan', balance: 300n })).toEqual({
    side: 'asset',
    a: 1000n,
    b: -300n,
    changedSide: true,
  }));

test('a line counts under the kind of its own date, and a change of kind is named', () => {
  const [a, b] = [[lineOf(CASH)], [{ ...lineOf(CASH), kind: 'crypto', balance: 1200n }]];
  expect(compareKinds(a, b)).toMatchObject([
    { kind: 'cash', a: 1000n, b: 0n },
    { kind: 'crypto', a: 0n, b: 1200n },
  ]);
  expect(kindMoves(a, b)).toMatchObject([{ from: 'cash', to: 'crypto', balance: 1000n }]);
});

test('replacing a snapshot names the lines that change, go and come', () => {
  const [same, added] = ['Same', 'New'].map((name) => account(name, 'cash', 1));
  expect(
    lineChanges([CASH, CAR, same].map(lineOf), [{ ...CASH, balance: 1n }, same, added].map(lineOf)),
  ).toEqual({ changed: ['Cash'], removed: ['Car'], added: ['New'] });
});

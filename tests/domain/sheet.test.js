import { accessFor } from '@/domain/access';
import { BLANK_DRAFT, holdsInput, isUsableId, needsAsking, NEW_SNAPSHOT, withDate } from '@/domain/draft';
import { resumeDraft, withAdded, withNote, withTyped } from '@/domain/sheetDraft';
import { allowedRows, isWorthChecking, linesOf, readEntry } from '@/domain/sheetEntries';
import { planSheet } from '@/domain/sheetPlan';
import { isHeldBack, liveUpdates } from '@/domain/sheetReach';
import { startingRows } from '@/domain/sheetRows';
import { timelineOf } from '@/domain/timeline';

import { account, RULES, snapshot, units } from '../support/data';

const TODAY = '2027-01-06';
const cash = (balance, balanceAsOf = '2026-12-01', kind = 'cash') =>
  account('Cash', kind, balance, { balanceAsOf });
const SNAPSHOTS = [
  snapshot('2026-12-01', [cash(12)]),
  snapshot('2026-11-01', [cash(11)]),
  snapshot('2026-10-01', [cash(10)]),
  snapshot('2026-09-01', [cash(9)]),
];

/** The sheet for a date, with `text` typed in its first row. */
function sheet(
  date,
  {
    accounts = [cash(50)],
    snapshots = SNAPSHOTS,
    isFull = true,
    source = null,
    kept = BLANK_DRAFT,
    text,
    ...saving
  } = {},
) {
  const plan = planSheet(
    timelineOf(snapshots, TODAY, accessFor(isFull)),
    NEW_SNAPSHOT,
    { date, source },
    TODAY,
  );
  const lines = new Map(snapshots.map((each) => [each.id, each.lines]));
  const resumed = resumeDraft(kept, plan, startingRows(accounts, plan, lines, 'EUR'));
  const draft =
    text === undefined ? resumed.draft : withTyped(resumed.draft, plan, resumed.rows[0], { text });
  const entries = allowedRows(resumed.rows, plan).map((row) =>
    readEntry(row, draft.rows[row.accountId], RULES, plan),
  );
  const balances = linesOf(entries).map(({ balance }) => Number(balance) / 100);
  return {
    ...resumed,
    plan,
    draft,
    entries,
    balances,
    updates: liveUpdates(entries, plan, 'EUR', { sendsHeldBack: false, ...saving }),
  };
}

test.each([
  ['today', TODAY, {}, [50]],
  ['a date after the last snapshot', '2026-12-31', {}, [50]],
  ['a date that has one', '2026-11-01', {}, [11]],
  ['a date between two', '2026-10-15', {}, [10]],
  ['a date before the first', '2026-01-01', {}, [50]],
  ['a date after a locked one', '2026-09-15', { isFull: false }, [50]],
  ['"Start from" the live balances', '2026-10-15', { source: 'live' }, [50]],
  ['"Start from" nothing', '2026-10-15', { source: 'empty' }, []],
  ['today, with an archived account', TODAY, { accounts: [{ ...cash(50), archived: true }] }, []],
])('untouched rows for %s', (_, date, options, balances) =>
  expect(sheet(date, options).balances).toEqual(balances),
);

test.each([
  ['today', TODAY, cash(50), true],
  ['the end of last month', '2026-12-31', cash(50), true],
  ['the day of the live balance', '2026-12-31', cash(50, '2026-12-31'), true],
  ['a day before the live balance', '2026-12-31', cash(50, '2027-01-02'), false],
  ['a day before a wrong clock’s balance', '2026-12-31', cash(50, '2030-01-01'), true],
  ['a correction of the newest snapshot', '2026-12-01', cash(12), true],
  ['a correction of an amount that has changed since', '2026-12-01', cash(50), false],
  ['a correction of an older snapshot', '2026-11-01', cash(11, '2026-11-01'), false],
])('whether an amount typed for %s becomes the live balance', (_, date, live, does) =>
  expect(sheet(date, { accounts: [live], text: '7' }).updates).toMatchObject(
    does ? [{ balance: 700n, balanceAsOf: date, valuedOn: date }] : [],
  ),
);

test('only the newest snapshot can send a held-back amount to the Dashboard', () => {
  const options = { accounts: [cash(50, '2027-01-02')], text: '7', sendsHeldBack: true };
  const sheets = ['2026-12-31', '2026-11-15'].map((date) => sheet(date, options));
  expect(sheets.map(({ entries, plan, updates }) => [isHeldBack(entries[0], plan), updates.length])).toEqual([
    [true, 1],
    [false, 0],
  ]);
});

test.each([
  ['cash', [], '2026-12-01'],
  ['cash', ['Cash'], TODAY],
  ['credit_card', ['Cash'], TODAY],
  ['investment', ['Cash'], '2026-12-01'],
])(
  'an untouched row of %s, with %j passed, is confirmed and counts as typed on %s',
  (kind, passed, valuedOn) =>
    expect(sheet(TODAY, { accounts: [cash(50, undefined, kind)], passed }).updates).toMatchObject([
      { balanceAsOf: TODAY, valuedOn },
    ]),
);

test('units that changed after the date give way to the last snapshot’s, at the live price', () => {
  const accounts = [account('Coins', 'crypto', 30, { factor: units(3, 10), balanceAsOf: '2027-01-03' })];
  const snapshots = [snapshot('2026-12-01', [account('Coins', 'crypto', 16, { factor: units(2, 8) })])];
  expect(['2026-12-31', TODAY].map((date) => sheet(date, { accounts, snapshots }).balances)).toEqual([
    [20],
    [30],
  ]);
  expect(sheet('2026-12-31', { accounts, snapshots, text: '11', sendsHeldBack: true }).updates).toMatchObject(
    [{ factor: units(3, 11), balance: 3300n }],
  );
});

test('a cleared field leaves its account out of a past date, and is an error today', () => {
  expect(sheet('2026-12-31', { text: '' }).balances).toEqual([]);
  expect(sheet(TODAY, { text: '' })).toMatchObject({ entries: [{ error: 'empty' }], balances: [50] });
});

test('an account added from the sheet is in it, whatever the rows start from', () => {
  const added = account('Tin', 'cash', 4, { balanceAsOf: '2026-10-15' });
  const kept = withAdded(BLANK_DRAFT, sheet('2026-10-15').plan, added, RULES);
  expect(sheet('2026-10-15', { accounts: [cash(50), added], kept }).balances).toEqual([10, 4]);
});

test('a snapshot dated after today is not the newest', () =>
  expect(sheet('2027-01-07').plan.isNewest).toBe(false));

test.each([
  ['has changed side', { kind: 'loan' }],
  ['is archived', { archived: true }],
])('no corrected amount is sent to an account that %s', (_, change) =>
  expect(
    sheet('2026-12-01', { accounts: [{ ...cash(50), ...change }], text: '7', sendsHeldBack: true }).updates,
  ).toEqual([]),
);

test('a correction keeps its frozen names, and a new snapshot takes today’s', () => {
  const accounts = [{ ...cash(50), name: 'Purse' }];
  expect(['2026-11-01', '2026-11-15'].map((date) => sheet(date, { accounts }).rows[0].accountName)).toEqual([
    'Cash',
    'Purse',
  ]);
});

test('confirming a balance brings back the dates that a wrong clock gave it', () =>
  expect(sheet(TODAY, { accounts: [cash(50, '2030-01-01')] }).updates).toMatchObject([
    { balanceAsOf: TODAY, valuedOn: TODAY, factorSince: TODAY },
  ]));

describe('a draft', () => {
  const { draft: kept, plan } = sheet('2026-12-31', { text: '7' });

  test('keeps its amount, but never replaces a balance that was typed since', () =>
    expect(sheet('2026-12-31', { kept, accounts: [cash(60, '2026-12-20')] })).toMatchObject({
      balances: [7],
      updates: [],
    }));

  test('drops its amount once the account has another for the same date', () =>
    expect(sheet('2026-12-31', { kept, accounts: [cash(60, '2026-12-31')] })).toMatchObject({
      balances: [60],
      droppedRows: [{ typed: { text: '7' } }],
    }));

  test('drops its note once the snapshot has another', () => {
    const noted = withNote(BLANK_DRAFT, sheet('2026-12-01').plan, 'Bonus');
    const snapshots = [{ ...SNAPSHOTS[0], note: 'Gift' }];
    expect(sheet('2026-12-01', { kept: noted, snapshots })).toMatchObject({
      droppedNote: 'Bonus',
      draft: { note: null },
    });
  });

  test('from another day is asked about, unless it was in use within four hours', () => {
    const asks = (day, hours) => needsAsking({ ...kept, day }, TODAY, hours * 3_600_000);
    expect([asks(TODAY, 9), asks('2027-01-05', 4), asks('2027-01-05', 4.1)]).toEqual([false, false, true]);
  });

  test('is worth keeping with an amount, a note or another date', () => {
    const drafts = [
      withDate(BLANK_DRAFT, TODAY),
      withDate(BLANK_DRAFT, plan.date),
      withNote(BLANK_DRAFT, plan, 'Bonus'),
      kept,
    ];
    expect(drafts.map((draft) => holdsInput(draft, TODAY))).toEqual([false, true, true, true]);
  });

  test('forgets "Start from" when the date changes', () =>
    expect(withDate({ ...BLANK_DRAFT, source: 'empty' }, TODAY).source).toBeNull());

  test('cannot be keyed by an id that means something else there', () =>
    expect(['new', '__proto__', 'a/factor', '', 'a'].filter(isUsableId)).toEqual(['a']));
});

test.each([
  [5000, 6000, false],
  [5000, 6001, true],
  [100, 499, false],
  [100, 500, true],
  [100, 20, true],
  [2, 12, false],
  [0, 900, false],
  [900, 0, false],
])('in a household of 10,000, going from %i to %i is worth checking: %s', (before, amount, is) =>
  expect(isWorthChecking(BigInt(before), BigInt(amount), 10_000n)).toBe(is),
);

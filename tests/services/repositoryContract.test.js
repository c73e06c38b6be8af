import { EARLIEST_DAY } from '@/domain/day';
import { NEVER_VERIFIED } from '@/domain/entitlement';
import { MAX_BALANCE, toDecimal } from '@/domain/money';
import { withoutLines } from '@/domain/snapshot';
import { NOTHING_STORED } from '@/services/repository/applyChange';
import { createSqliteRepository } from '@/services/repository/sqliteRepository';

import { account, HOUSEHOLD, settings, snapshot } from '../support/data';
import { createMemoryRepository } from '../support/memory/repository';
import { sqlite } from '../support/native/sqlite';

const [CASH, CAR, VISA] = HOUSEHOLD;
const JANUARY = snapshot('2026-01-31', [VISA, CASH], { note: 'Ünï "code"\n\\ 👨‍👩‍👧' });
const MARCH = snapshot('2026-03-31', [{ ...CASH, kind: 'loan', balance: 0n }, CAR]);
const FILLED = {
  accounts: [VISA, { ...CAR, archived: true }, CASH],
  snapshots: [JANUARY, MARCH],
  settings: settings(),
  entitlement: { ...NEVER_VERIFIED, fullAccess: true, productId: 'lifetime' },
  drafts: { new: { date: null, note: '', typed: { Cash: '1,2' } } },
};

describe.each([
  ['SQLite', () => ({ ...createSqliteRepository(), failNextWrite: () => sqlite.failOnce(/COMMIT/) })],
  ['memory', createMemoryRepository],
])('%s', (_, create) => {
  let repository;
  const everything = async () => [await repository.load(), await repository.fullSnapshots(EARLIEST_DAY)];

  beforeEach(async () => {
    repository = create();
    expect(await everything()).toEqual([NOTHING_STORED, []]);
    await repository.commit(FILLED);
  });

  test('loads accounts in order, snapshots newest first, and the newest lines', async () => {
    expect(await repository.load()).toEqual({
      ...FILLED,
      accounts: [...FILLED.accounts].reverse(),
      snapshots: [MARCH, JANUARY].map(withoutLines),
      recentLines: new Map([MARCH, JANUARY].map(({ id, lines }) => [id, lines])),
    });
  });

  test('reads lines in their order, and history from a day on', async () => {
    expect(await repository.lines(JANUARY.id)).toEqual(JANUARY.lines);
    expect(await repository.lines('unknown')).toEqual([]);
    expect(await repository.fullSnapshots('2026-01-31')).toEqual([MARCH, JANUARY]);
    expect(await repository.fullSnapshots('2026-02-01')).toEqual([MARCH]);
    expect(await repository.kindHistory(['2026-03-31'])).toEqual([
      { date: '2026-03-31', byKind: { loan: 0n, vehicle: 1_200_000n } },
    ]);
    expect(await repository.accountHistory('Cash', EARLIEST_DAY)).toEqual([
      { date: '2026-03-31', kind: 'loan', balance: 0n },
      { date: '2026-01-31', kind: 'cash', balance: 500_000n },
    ]);
    expect(await repository.accountHistory('Visa', '2026-02-01')).toEqual([]);
  });

  test('finds the first and the last snapshot of each account, up to a day', async () => {
    expect([...(await repository.accountSpans(['Cash', 'Visa', 'unknown'], '2026-03-31'))]).toMatchObject([
      ['Cash', { first: '2026-01-31', last: '2026-03-31', firstLine: { kind: 'cash' } }],
      ['Visa', { first: '2026-01-31', last: '2026-01-31' }],
    ]);
    expect((await repository.accountSpans(['Car'], '2026-03-30')).size).toBe(0);
  });

  test('measures the lines of the snapshots that stay', async () => {
    expect((await repository.measureLines([])).count).toBe(4);
    expect(await repository.measureLines([MARCH.id])).toEqual({
      count: 2,
      bytes: '"Visa""Visa""Cash""Cash"'.length,
    });
  });

  test('editing and deleting accounts leaves snapshots alone', async () => {
    const renamed = { ...CASH, name: '123', balance: 1n };
    await repository.commit({ accounts: [renamed], deleteAccountId: 'Visa' });
    const [{ accounts }, history] = await everything();
    expect(accounts).toEqual([renamed, { ...CAR, archived: true }]);
    expect(history).toEqual([MARCH, JANUARY]);
  });

  test('a replaced snapshot keeps none of its old lines', async () => {
    const replacement = snapshot('2026-03-31', [VISA]);
    await repository.commit({ snapshots: [replacement] });
    expect(await repository.fullSnapshots(EARLIEST_DAY)).toEqual([replacement, JANUARY]);
  });

  test('moving or deleting a snapshot changes which is newest', async () => {
    const label = { id: JANUARY.id, date: '2026-04-30', note: 'Moved' };
    await repository.commit({ relabelSnapshot: label });
    expect(await repository.fullSnapshots(EARLIEST_DAY)).toEqual([{ ...JANUARY, ...label }, MARCH]);
    await repository.commit({ deleteSnapshotId: JANUARY.id });
    expect(await repository.lines(JANUARY.id)).toEqual([]);
    expect((await repository.load()).recentLines).toEqual(new Map([[MARCH.id, MARCH.lines]]));
  });

  test.each([
    ['added', { snapshots: [{ ...MARCH, id: 'other' }] }],
    ['moved', { relabelSnapshot: { id: JANUARY.id, date: MARCH.date, note: '' } }],
  ])('a snapshot %s onto a taken date is refused with the rest of its change', async (_, change) => {
    const before = await everything();
    await expect(repository.commit({ ...change, deleteAccountId: 'Cash' })).rejects.toThrow();
    expect(await everything()).toEqual(before);
  });

  test('clearing keeps only the entitlement', async () => {
    await repository.commit({ clear: true });
    expect(await everything()).toEqual([{ ...NOTHING_STORED, entitlement: FILLED.entitlement }, []]);
  });

  test('a failed write changes nothing, and does not take the next one with it', async () => {
    repository.failNextWrite();
    const writes = [repository.commit({ clear: true }), repository.commit({ deleteAccountId: 'Car' })];
    expect((await Promise.allSettled(writes)).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    const [{ accounts }, history] = await everything();
    expect(accounts).toEqual([CASH, VISA]);
    expect(history).toEqual([MARCH, JANUARY]);
  });

  test('100 accounts at the maximum balance add up exactly', async () => {
    const accounts = Array.from({ length: 100 }, (_, n) => account(`Pot ${n}`, 'cash', MAX_BALANCE));
    const odd = snapshot('2026-04-30', [...accounts, account('Cent', 'cash', 1n)]);
    await repository.commit({ clear: true, accounts, snapshots: [snapshot('2026-05-31', accounts), odd] });
    const stored = await repository.load();
    expect(stored.accounts).toEqual(accounts);
    expect(stored.snapshots.map(({ netWorth }) => toDecimal(netWorth))).toEqual([
      '99999999999999.00',
      '99999999999999.01',
    ]);
    expect((await repository.kindHistory(['2026-04-30']))[0].byKind).toEqual({
      cash: 9_999_999_999_999_901n,
    });
  });
});

import { openDatabaseAsync } from 'expo-sqlite';

import { shiftDays } from '@/domain/day';
import { BLANK_DRAFT } from '@/domain/draft';
import { migrate } from '@/services/repository/connection';
import { MIGRATIONS } from '@/services/repository/migrations';
import { DATABASE_NAME } from '@/services/repository/types';

import { account, FIVE_MONTHS, HOUSEHOLD, snapshot } from '../support/data';
import { databaseBytes, install, launch, putDatabase } from '../support/headless';
import { device } from '../support/native/device';
import { sqlite } from '../support/native/sqlite';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Enough for a snapshot to need new pages, and for 70 of them to be written in two pieces. */
const POTS = times(60, (n) => account(`A pot with a long name, number ${n}`, 'cash', n));
const DAYS = times(70, (n) => shiftDays('2026-10-01', n));
const CSV = [
  `Date,${times(60, (n) => `P${n} [cash]`)}`,
  ...DAYS.map((day) => `${day},${times(60, String)}`),
].join('\n');

let start;
let backup;

const typed = Object.fromEntries([...HOUSEHOLD, ...POTS].map(({ name }) => [name, '1.23']));
const save = (request) => (app) => app.saveSnapshot({ ...request, note: 'Saved', typed });

const GROWING = {
  snapshot: save({ date: '2027-01-06' }),
  replace: save({ date: '2026-12-01', replace: true }),
  correction: save({ key: '2026-09-01' }),
  import: (app) => app.importCsv(CSV, { replace: true, answers: { '*': 'new' } }),
  restore: (app) => app.restore(backup),
};
const WRITES = {
  ...GROWING,
  erase: (app) => app.actions.eraseAll(),
  'deleting a snapshot': (app) => app.actions.deleteSnapshot('2026-12-01'),
  'moving a snapshot': (app) =>
    app.actions.relabelSnapshot('2026-08-01', { date: '2027-01-01', note: 'Moved' }),
};

beforeAll(async () => {
  backup = await (
    await install({ accounts: POTS, snapshots: DAYS.map((day) => snapshot(day, POTS)) })
  ).backUp();
  await install({
    accounts: [...HOUSEHOLD, ...POTS],
    snapshots: FIVE_MONTHS,
    drafts: { new: { ...BLANK_DRAFT, note: 'Typed' } },
  });
  start = databaseBytes();
});

function launchFromStart() {
  putDatabase(start);
  return launch();
}

/** Comparable between runs, which give new accounts and snapshots different ids. */
const contents = async (app) =>
  JSON.stringify(await app.everything(), (_, value) =>
    typeof value === 'bigint' ? String(value) : value,
  ).replace(/id-\d+/g, 'id');

/** Fails the nth statement from now, and says whether there was one. */
function failStatement(nth) {
  let count = 0;
  sqlite.beforeStatement = () => {
    count += 1;
    if (count === nth) throw new Error('disk I/O error');
  };
  return () => {
    sqlite.beforeStatement = null;
    return count >= nth;
  };
}

async function expectHolds(app, expected) {
  expect(app.remembered()).toEqual(await app.repository.load());
  expect(await contents(app)).toBe(expected);
}

async function beforeAndAfter(write) {
  const app = await launchFromStart();
  const before = await contents(app);
  expect(await write(app)).toBe('saved');
  const after = await contents(app);
  expect(after).not.toBe(before);
  return { before, after };
}

test.each(Object.entries(WRITES))('%s is all or nothing, whichever statement fails', async (_, write) => {
  const { before, after } = await beforeAndAfter(write);
  const app = await launchFromStart();
  let nth = 1;
  for (; ; nth += 1) {
    const wasReached = failStatement(nth);
    const outcome = await write(app);
    if (!wasReached()) break;
    expect(outcome).toMatch(/failed|noCopy/);
    await expectHolds(app, before);
  }
  expect(nth).toBeGreaterThan(4);
  await expectHolds(app, after);
  await expectHolds(await launch(), after);
});

test.each(Object.entries(GROWING))('%s on a full disk changes nothing, and works later', async (_, write) => {
  const { before, after } = await beforeAndAfter(write);
  const app = await launchFromStart();
  // SQLite takes no limit below the file's present size.
  sqlite.query('PRAGMA max_page_count = 1');
  expect(await write(app)).toBe('failed');
  await expectHolds(app, before);
  expect(sqlite.query('PRAGMA integrity_check')).toEqual([['ok']]);

  sqlite.query('PRAGMA max_page_count = 100000');
  expect(await write(app)).toBe('saved');
  await expectHolds(app, after);
});

test('erasing works on a full disk', async () => {
  const app = await launchFromStart();
  sqlite.query('PRAGMA max_page_count = 1');
  expect(await app.actions.eraseAll()).toBe('saved');
  expect(await app.everything()).toMatchObject({ accounts: [], history: [], drafts: {} });
});

describe('migration', () => {
  const schema = () => [sqlite.query('PRAGMA user_version'), sqlite.query('SELECT sql FROM sqlite_schema')];

  test('a first launch that fails at any statement can be tried again', async () => {
    await launchFromStart();
    const expected = schema();
    let nth = 1;
    for (; ; nth += 1) {
      putDatabase(null);
      const wasReached = failStatement(nth);
      const app = await launch();
      if (!wasReached()) break;
      expect(app.state().status).toBe('unavailable');
      await app.actions.open();
      expect([app.state().status, schema()]).toEqual(['ready', expected]);
    }
    expect(nth).toBeGreaterThan(10);
  });

  const LATER = [
    ...MIGRATIONS,
    'UPDATE accounts SET balance = balance + 1; CREATE TABLE later AS SELECT * FROM accounts',
  ];
  const state = () => [schema(), sqlite.query("SELECT balance FROM accounts WHERE id = 'Cash'")];

  function openStart() {
    putDatabase(start);
    return openDatabaseAsync(DATABASE_NAME);
  }

  test('a later one and its version are all or nothing, and it runs once', async () => {
    const db = await openStart();
    const before = state();
    for (let nth = 1; ; nth += 1) {
      const wasReached = failStatement(nth);
      const error = await migrate(db, LATER).catch((thrown) => thrown);
      if (!wasReached()) break;
      expect([error.message, state()]).toEqual(['disk I/O error', before]);
    }
    await migrate(db, LATER);
    expect(sqlite.query('PRAGMA user_version')).toEqual([[LATER.length]]);
    expect(sqlite.query("SELECT balance FROM accounts WHERE id = 'Cash'")).toEqual([[500_001]]);
  });

  test('a later one on a full disk changes nothing', async () => {
    const db = await openStart();
    const before = state();
    sqlite.query('PRAGMA max_page_count = 1');
    await expect(migrate(db, LATER)).rejects.toThrow('disk is full');
    expect(state()).toEqual(before);
  });
});

describe('what a later release adds', () => {
  test('a setting that the stored document lacks takes its default', async () => {
    const app = await launchFromStart();
    sqlite.query(`UPDATE documents SET value = json_remove(value, '$.reminderTime', '$.willRenew')`);
    expect(await app.repository.load()).toMatchObject({
      settings: { baseCurrency: 'EUR', reminderTime: '09:00' },
      entitlement: { fullAccess: true, willRenew: false },
    });
  });

  test('a new column does not get in the way of saving', async () => {
    const app = await launchFromStart();
    for (const table of ['accounts', 'snapshots', 'snapshot_lines', 'documents'])
      sqlite.query(`ALTER TABLE ${table} ADD COLUMN later TEXT`);
    expect(await GROWING.snapshot(app)).toBe('saved');
  });
});

test('a write that fails is logged with its cause', async () => {
  const app = await launchFromStart();
  sqlite.failOnce(/COMMIT/);
  expect(await GROWING.snapshot(app)).toBe('failed');
  expect(await app.actions.addAccounts([null])).toBe('failed');
  expect(device.log.map((error) => error.name)).toEqual(['Error', 'TypeError']);
});

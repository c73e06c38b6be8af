import { Directory } from 'expo-file-system';

import { MAX_BALANCE } from '@/domain/money';
import { deviceFiles } from '@/services/files/deviceFiles';
import { MIGRATIONS } from '@/services/repository/migrations';

import { account, HOUSEHOLD, snapshot } from '../support/data';
import { databaseBytes, install, launch, putDatabase } from '../support/headless';
import { sqlite } from '../support/native/sqlite';

const [CASH] = HOUSEHOLD;
const DATA = { accounts: HOUSEHOLD, snapshots: [snapshot('2026-12-01', HOUSEHOLD)] };
const PAGE = 4096;

function filesUnder(path) {
  const walk = (entry) => (entry instanceof Directory ? entry.list().flatMap(walk) : [entry]);
  const folder = new Directory(`file:///mock/${path}`);
  return folder.exists ? walk(folder).map((file) => Buffer.from(file.bytesSync())) : [];
}
const setAside = () => filesUnder('document/SQLite/set-aside');

describe('the schema', () => {
  const withLine = (line) => ({ snapshots: [snapshot('2026-01-31', [{ ...CASH, ...line }])] });

  test.each([
    ['a negative balance', { accounts: [{ ...CASH, balance: -1n }] }],
    ['a balance over the maximum', { accounts: [{ ...CASH, balance: MAX_BALANCE + 1n }] }],
    ['a fraction of a hundredth', { accounts: [{ ...CASH, balance: 1.5 }] }],
    ['an empty name', { accounts: [{ ...CASH, name: '' }] }],
    ['an unknown kind', { accounts: [{ ...CASH, kind: 'gold' }] }],
    ['an instant for a day', { accounts: [{ ...CASH, balanceAsOf: '2026-01-31T00:00:00Z' }] }],
    ['a day that does not exist', { snapshots: [snapshot('2026-02-30', [CASH])] }],
    ['a currency that is no code', { snapshots: [snapshot('2026-01-31', [CASH], { currency: '€' })] }],
    ['a snapshot without lines', { snapshots: [snapshot('2026-01-31', [])] }],
    ['two lines for one account', { snapshots: [snapshot('2026-01-31', [CASH, CASH])] }],
    ['a line over the maximum', withLine({ balance: MAX_BALANCE + 1n })],
    ['a line of an unknown kind', withLine({ kind: 'gold' })],
  ])('refuses %s', async (_, change) => {
    const app = await install(DATA);
    const before = await app.everything();
    await expect(app.repository.commit(change)).rejects.toThrow(/constraint failed|cannot store/);
    expect(await app.everything()).toEqual(before);
  });

  test('drops a snapshot’s lines with it', async () => {
    await (await install(DATA)).actions.deleteSnapshot('2026-12-01');
    expect(sqlite.query('SELECT count(*) FROM snapshot_lines')).toEqual([[0]]);
  });
});

test('a newer version’s database is refused and left as it is', async () => {
  await install(DATA);
  sqlite.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = databaseBytes();
  const app = await launch();
  expect(app.state().status).toBe('newer');
  expect(await app.actions.eraseAll()).toBe('failed');
  expect(databaseBytes().equals(bytes)).toBe(true);
});

function after(sql) {
  sqlite.query(`PRAGMA ignore_check_constraints = ON; ${sql}`);
  return databaseBytes();
}

describe.each([
  ['another kind of file', () => Buffer.from('Not a database. '.repeat(500))],
  ['a file cut short', () => databaseBytes().subarray(0, 2 * PAGE)],
  ['overwritten pages', () => databaseBytes().fill(0xff, 2 * PAGE)],
  ['a missing table', () => after('DROP TABLE accounts')],
  ['a missing column', () => after('ALTER TABLE accounts DROP COLUMN note')],
  ['a lost version', () => after('PRAGMA user_version = 0')],
  ['garbled settings', () => after(`UPDATE documents SET value = '{"base' WHERE name = 'settings'`)],
  ['a garbled total', () => after(`UPDATE snapshots SET total_assets = '17x0'`)],
])('a database damaged by %s', (_, damage) => {
  let backup;
  let bytes;

  beforeEach(async () => {
    backup = await (await install(DATA)).backUp();
    bytes = damage();
    putDatabase(bytes);
  });

  test('is refused and left as it is', async () => {
    expect((await launch()).state().status).toBe('damaged');
    expect(databaseBytes().equals(bytes)).toBe(true);
  });

  test('is set aside by a restore, until all data is erased', async () => {
    const app = await launch();
    expect(await app.restore(backup)).toBe('saved');
    expect(app.state().status).toBe('ready');
    expect(setAside().map((file) => file.equals(bytes))).toEqual([true]);

    const next = await launch();
    expect(await next.everything()).toMatchObject({ accounts: HOUSEHOLD, history: DATA.snapshots });
    expect(await next.actions.eraseAll()).toBe('saved');
    expect(setAside()).toEqual([]);
  });
});

test('a passing failure at launch is not called damage, and opening can be tried again', async () => {
  await install(DATA);
  sqlite.failOnce(/FROM accounts/);
  const app = await launch();
  expect(app.state().status).toBe('unavailable');
  await app.actions.open();
  expect(app.state()).toMatchObject({ status: 'ready', accounts: HOUSEHOLD });
});

test('erasing leaves no name or note in any file, even one deleted earlier', async () => {
  const accounts = Array.from({ length: 60 }, (_, n) =>
    account(`Secret ${n}`, 'cash', n, { note: 'Secret note' }),
  );
  const snapshots = ['01', '02', '03'].map((day) => snapshot(`2026-12-${day}`, accounts, { note: 'Secret' }));
  const holdingSecrets = () => {
    sqlite.kill();
    return [...filesUnder('document'), ...filesUnder('cache')].filter((bytes) => bytes.includes('Secret'));
  };
  await (await install({ accounts, snapshots, files: deviceFiles })).actions.exportCsv('share');
  expect(holdingSecrets()).toHaveLength(2);

  const { actions } = await launch({ files: deviceFiles });
  await actions.keepDraft('new', { date: null, note: 'Secret draft', typed: {} });
  await actions.deleteAccount('Secret 1');
  await actions.deleteSnapshot('2026-12-02');
  expect(await actions.eraseAll()).toBe('saved');
  expect(holdingSecrets()).toHaveLength(0);
});

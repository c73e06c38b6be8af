import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';

import { BACKUP_VERSION } from '@/services/backup/format';
import { MIGRATIONS } from '@/services/repository/migrations';

import { account, snapshot } from '../support/data';
import { install, launch, SEPARATORS, putDatabase } from '../support/headless';
import { sqlite } from '../support/native/sqlite';

const FOLDER = `${__dirname}/../fixtures/released`;
const RELEASES = readdirSync(FOLDER).filter((name) => !name.startsWith('.'));
const read = (release, name) => readFileSync(`${FOLDER}/${release}/${name}`);

const line = (accountName, kind, balance) => ({ accountName, kind, balance });

/** Every release's files hold this household. */
const HOUSEHOLD = {
  accounts: [
    {
      name: 'Girokonto',
      kind: 'cash',
      balance: 720_010n,
      note: 'Shared with Zoë',
      archived: false,
      valuedOn: '2027-01-06',
    },
    { name: 'Home 🏠', kind: 'real_estate', balance: 25_000_000n, archived: false, valuedOn: '2026-11-30' },
    { name: 'Old car', kind: 'vehicle', balance: 400_000n, archived: true },
    { name: 'Mortgage', kind: 'mortgage', balance: 17_950_000n, balanceAsOf: '2027-01-06' },
  ],
  history: [
    {
      date: '2027-01-06',
      currency: 'EUR',
      netWorth: 7_770_010n,
      lines: [
        line('Girokonto', 'cash', 720_010n),
        line('Home 🏠', 'real_estate', 25_000_000n),
        line('Mortgage', 'mortgage', 17_950_000n),
      ],
    },
    {
      date: '2026-11-30',
      currency: 'USD',
      note: 'First',
      totalAssets: 25_900_025n,
      totalLiabilities: 18_150_050n,
      netWorth: 7_749_975n,
      lines: [
        line('Girokonto', 'cash', 500_025n),
        line('Home 🏠', 'real_estate', 25_000_000n),
        line('Old car', 'vehicle', 400_000n),
        line('Mortgage', 'mortgage', 18_000_000n),
        line('Visa', 'credit_card', 150_050n),
      ],
    },
  ],
  settings: {
    baseCurrency: 'EUR',
    onboarded: true,
    reminderEnabled: true,
    reminderFrequency: 'quarterly',
    reminderDay: 15,
    reminderTime: '18:30',
  },
};

describe.each(RELEASES)('release %s', (release) => {
  test('its database opens, and takes a new snapshot', async () => {
    putDatabase(read(release, 'net-worth.db'));
    const app = await launch();
    expect(await app.everything()).toMatchObject({
      ...HOUSEHOLD,
      entitlement: { fullAccess: true, productId: 'lifetime' },
      drafts: { new: { note: 'Half typed' } },
    });
    expect(await app.saveSnapshot({ date: '2026-12-31' })).toBe('saved');
  });

  test('its backup restores', async () => {
    const app = await install();
    expect(await app.restore(read(release, 'backup.json').toString())).toBe('saved');
    expect(await app.everything()).toMatchObject(HOUSEHOLD);
  });
});

async function open(release, name) {
  putDatabase(name.endsWith('.db') ? read(release, name) : null);
  const app = await launch();
  if (name.endsWith('.json')) await app.restore(read(release, name).toString());
  return app;
}

test.each(['net-worth.db', 'backup.json'])('release 3 keeps what it added in its %s', async (name) => {
  const app = await open('3', name);
  const share = { mode: 'share', value: 5_000_000_000n, price: 50_000_000n };
  expect((await app.history()).map(({ lines }) => lines[1].factor)).toEqual([share, undefined]);
  expect(app.state().settings).toMatchObject({
    targetMix: { cash: 10, real_estate: 90 },
    liquidOverrides: { 'id-000001': false },
    alreadyHad: ['id-000002'],
    importMatches: [
      { heading: 'flat', accountId: 'id-000002', isWhole: true },
      { heading: 'interest', accountId: null, isWhole: false },
    ],
  });
});

test.each(['net-worth.db', 'backup.json'])('release 2 keeps factors and the goal in its %s', async (name) => {
  const app = await open('2', name);
  expect(app.named('Home 🏠').factor).toEqual({ mode: 'share', value: 5_000_000_000n, price: 50_000_000n });
  expect(app.state().settings.goal).toMatchObject({ type: 'netWorth', target: '100000.00' });
});

test('a database and a backup of version 1 give their accounts the same ages', async () => {
  const anyBalance = fc.bigInt(1n, 2n);
  const anyAccount = fc.record({
    balance: anyBalance,
    month: fc.integer({ min: 1, max: 9 }),
    past: fc.array(fc.option(anyBalance), { minLength: 8, maxLength: 8 }),
  });
  const drawn = fc.sample(anyAccount, 60);
  const accounts = drawn.map(({ balance, month }, n) =>
    account(`A${n}`, 'cash', balance, { balanceAsOf: `2026-0${month}-15` }),
  );
  const snapshots = drawn[0].past.map((_, at) =>
    snapshot(
      `2026-0${at + 1}-15`,
      drawn.flatMap(({ past }, n) => (past[at] ? { ...accounts[n], balance: past[at] } : [])),
    ),
  );
  const backup = JSON.parse(await (await install({ accounts, snapshots })).backUp());
  for (const column of ['factor_since', 'factor_price', 'factor_value', 'factor_mode', 'valued_on'])
    sqlite.query(`ALTER TABLE accounts DROP COLUMN ${column}`);
  sqlite.query('ALTER TABLE snapshot_lines DROP COLUMN factor');
  sqlite.query('PRAGMA user_version = 1');
  const app = await launch();
  const ages = () => app.state().accounts.map(({ valuedOn }) => valuedOn);
  const migrated = ages();
  const older = backup.accounts.map(({ valuedOn: _valuedOn, factor: _factor, ...rest }) => rest);
  await app.restore(JSON.stringify({ ...backup, version: 1, accounts: older }));
  expect(ages()).toEqual(migrated);
  expect(migrated.filter((day, n) => day < accounts[n].balanceAsOf).length).toBeGreaterThan(10);
});

async function openWithDrafts(release, drafts) {
  const old = new globalThis.sqlJs.Database(read(release, 'net-worth.db'));
  old.run(`UPDATE documents SET value = ? WHERE name = 'drafts'`, [JSON.stringify(drafts)]);
  putDatabase(old.export());
  const app = await launch();
  const finish = async (key) => {
    const request = { key, draft: app.state().drafts[key], separators: SEPARATORS, replace: true };
    const { note, lines } = await app.actions.previewSnapshot(request);
    await app.actions.saveSnapshot(request);
    return { note, ...Object.fromEntries(lines.map(({ accountName, balance }) => [accountName, balance])) };
  };
  return { ...app, finish };
}

test('drafts of version 1 can be finished', async () => {
  const app = await openWithDrafts('1', {
    new: { date: '2027-01-06', note: '', typed: { 'id-000001': '7,300', gone: '5' } },
    'id-000006': { date: null, note: 'First', typed: { 'id-000005': '1', 'id-000003': '' } },
  });
  expect(await app.finish('id-000006')).toEqual({
    note: 'First',
    Girokonto: 500_025n,
    'Home 🏠': 25_000_000n,
    Mortgage: 18_000_000n,
    Visa: 100n,
  });
  expect([(await app.finish('new')).Girokonto, app.named('Girokonto').balance]).toEqual([730_000n, 730_000n]);
});

test('a draft of version 2 keeps its meaning, and replaces no balance that was typed since', async () => {
  const typed = { 'id-000001': '20', 'id-000002': '600000', 'id-000002/factor': '25', 'id-000004': '179000' };
  const stamps = {
    'id-000001': 'asset 500 2026-12-01 0 share 5000000000',
    'id-000002': 'asset 25000000 2027-01-06 0 share 5000000000',
    'id-000004': 'liability 17950000 2027-01-06 0',
  };
  const app = await openWithDrafts('2', {
    new: { day: '2027-01-06', date: '2027-01-06', base: 'live', typed, stamps, note: 'Half', noteFrom: '' },
  });
  expect(await app.finish('new')).toEqual({
    note: 'Half',
    Girokonto: 1000n,
    'Home 🏠': 15_000_000n,
    Mortgage: 17_900_000n,
  });
  expect(app.state().position.active.map(({ balance }) => balance)).toEqual([
    720_010n,
    15_000_000n,
    17_900_000n,
  ]);
});

test('the present database and backup versions have a fixture', () => {
  // SQLite's header holds `user_version` at byte 60.
  expect(RELEASES.map((release) => read(release, 'net-worth.db').readUInt32BE(60))).toContain(
    MIGRATIONS.length,
  );
  expect(RELEASES.map((release) => JSON.parse(read(release, 'backup.json')).version)).toContain(
    BACKUP_VERSION,
  );
});

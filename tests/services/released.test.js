import { readdirSync, readFileSync } from 'node:fs';

import { BACKUP_VERSION } from '@/services/backup/format';
import { MIGRATIONS } from '@/services/repository/migrations';

import { install, launch, putDatabase } from '../support/headless';

const FOLDER = `${__dirname}/../fixtures/released`;
const RELEASES = readdirSync(FOLDER).filter((name) => !name.startsWith('.'));
const read = (release, name) => readFileSync(`${FOLDER}/${release}/${name}`);

const line = (accountName, kind, balance) => ({ accountName, kind, balance });

/** Every release's files hold this household. */
const HOUSEHOLD = {
  accounts: [
    { name: 'Girokonto', kind: 'cash', balance: 720_010n, note: 'Shared with Zoë', archived: false },
    { name: 'Home 🏠', kind: 'real_estate', balance: 25_000_000n, archived: false },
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
    const request = { date: '2026-12-31', note: '', lines: app.lines(), mode: 'add' };
    expect(await app.actions.saveSnapshot(request)).toBe('saved');
  });

  test('its backup restores', async () => {
    const app = await install();
    expect(await app.restore(read(release, 'backup.json').toString())).toBe('saved');
    expect(await app.everything()).toMatchObject(HOUSEHOLD);
  });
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

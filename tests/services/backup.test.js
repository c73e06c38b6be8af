import * as fc from 'fast-check';

import { shiftMonths } from '@/domain/day';
import { KINDS } from '@/domain/kind';
import { FREQUENCIES } from '@/domain/reminder';
import { BACKUP_VERSION } from '@/services/backup/format';
import { readBackup } from '@/services/backup/readBackup';
import { deviceFiles } from '@/services/files/deviceFiles';

import { account, FIVE_MONTHS, HOUSEHOLD, NOW, settings, snapshot } from '../support/data';
import { install, launch } from '../support/headless';
import { anyHousehold } from '../support/households';
import { device } from '../support/native/device';

const DATA = { accounts: HOUSEHOLD, snapshots: FIVE_MONTHS };

async function expectRoundTrip(data) {
  const app = await install(data);
  const text = await app.backUp();
  const before = await app.everything();
  expect(before).toMatchObject({ accounts: data.accounts, history: data.snapshots });

  expect(await app.actions.eraseAll()).toBe('saved');
  expect(await app.everything()).toMatchObject({ accounts: [], history: [], settings: { onboarded: false } });

  expect(await app.restore(text)).toBe('saved');
  expect(app.remembered()).toEqual(await app.repository.load());
  expect(await (await launch()).everything()).toEqual(before);
}

const anySettings = fc
  .record({
    baseCurrency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    goal: fc.constantFrom(null, { type: 'debtFree', start: '-12.50', target: '0.00', wasAnnounced: true }),
    reminderOffered: fc.boolean(),
    reminderFrequency: fc.constantFrom(...FREQUENCIES),
    reminderWeekday: fc.integer({ min: 1, max: 7 }),
    reminderDay: fc.oneof(fc.integer({ min: 1, max: 28 }), fc.constant('last')),
    reminderBefore: fc.constantFrom(null, { day: '2026-12-01', answeredFrom: '2026-11-24', isSkipped: true }),
    reminderFirstMonth: fc.integer({ min: 1, max: 3 }),
    reminderTime: fc.constantFrom('00:00', '09:05', '23:59'),
  })
  .map(settings);

test('backup, erase and restore gives back any household', async () => {
  await fc.assert(
    fc.asyncProperty(anyHousehold, anySettings, (household, chosen) =>
      expectRoundTrip({ ...household, settings: chosen }),
    ),
    { numRuns: 50 },
  );
});

test('and 25 accounts with 96 snapshots, whole on the free tier', async () => {
  const accounts = (month) =>
    Array.from({ length: 25 }, (_, n) => account(`Pot ${n}`, KINDS[n % KINDS.length], n * 1000.01 + month));
  const snapshots = Array.from({ length: 96 }, (_, n) =>
    snapshot(shiftMonths('2026-12-31', -n), accounts(n)),
  );
  await expectRoundTrip({ full: false, accounts: accounts(0), snapshots });
});

test('a restore replaces what was there, through the share sheet and the picker', async () => {
  await (await install({ ...DATA, files: deviceFiles })).actions.shareBackup();
  expect(device.shared[0].uri).toMatch(/net-worth-backup-2027-01-06\.json$/);
  device.chooses = `\ufeff${device.shared[0].text}`;

  const other = [account('Other', 'loan', 1)];
  const app = await install({
    accounts: other,
    snapshots: [snapshot('2026-12-01', other, { id: 'other' })],
    drafts: { other: { date: null, note: '', typed: {} } },
    files: deviceFiles,
  });
  expect(await app.actions.restoreBackup(await app.actions.pickBackup())).toBe('saved');
  const { accounts, history, drafts } = await app.everything();
  expect([accounts, history, drafts]).toEqual([HOUSEHOLD, [...FIVE_MONTHS].reverse(), {}]);
});

test('reminders that were on are scheduled after a restore', async () => {
  const source = await install(DATA);
  await source.actions.switchReminders(true);
  const text = await source.backUp();
  const app = await install();
  await app.restore(text);
  expect(await app.actions.syncReminders()).toBe('active');
});

test('only a backup that was shared counts as the last one', async () => {
  const app = await install(DATA);
  jest.spyOn(app.files, 'share').mockRejectedValueOnce(new Error('No space'));
  await expect(app.backUp()).rejects.toThrow('No space');
  expect(app.state().settings.lastBackupAt).toBeNull();
  await app.backUp();
  expect(app.state().settings.lastBackupAt).toBe(NOW.toISOString());
});

test('the file never holds Full Access, and cannot grant it', async () => {
  const paid = await install(DATA);
  const { entitlement } = paid.state();
  const text = await paid.backUp();
  const free = await install({ ...DATA, full: false });
  expect(entitlement.fullAccess).toBe(true);
  expect(text).toBe(await free.backUp());

  const json = JSON.parse(text);
  await free.restore(JSON.stringify({ ...json, entitlement, settings: { ...json.settings, entitlement } }));
  expect(JSON.stringify(free.state().settings)).not.toContain('fullAccess');
  expect([free.state().access.full, (await launch()).state().access.full]).toEqual([false, false]);
});

describe('a refused file changes nothing', () => {
  async function expectRefused(spoil, expected) {
    const app = await install(DATA);
    const text = await app.backUp();
    const before = await app.everything();
    await expect(app.restore(spoil(text))).rejects.toMatchObject(expected);
    expect(await app.everything()).toEqual(before);
  }

  const edited = (edit) => (text) => {
    const json = JSON.parse(text);
    edit(json);
    return JSON.stringify(json);
  };

  test.each([
    ['cut off', (text) => text.slice(0, -200), 'backupCutOff'],
    ['empty', () => '', 'notBackup'],
    ['a spreadsheet', () => 'Date,Cash\n2025-01-31,1', 'notBackup'],
    ['another app’s', () => '{"version":1,"accounts":[]}', 'notBackup'],
    ['null', () => 'null', 'notBackup'],
    ['newer', edited((json) => (json.version = BACKUP_VERSION + 1)), 'backupNewer'],
  ])('%s', (_, spoil, problem) => expectRefused(spoil, { problem }));

  test.each([
    ['accounts.0.balance', ({ accounts }) => (accounts[0].balance = '-1.00')],
    ['accounts.0.balance', ({ accounts }) => (accounts[0].balance = '1000000000000.00')],
    ['accounts.1.kind', ({ accounts }) => (accounts[1].kind = 'gold')],
    ['accounts.1.name', ({ accounts }) => (accounts[1].name = ' ')],
    [
      'accounts.0.factor',
      ({ accounts }) => (accounts[0].factor = { mode: 'share', value: '101.00000000', price: '1.00' }),
    ],
    [
      'accounts.0.factor.price',
      ({ accounts }) => (accounts[0].factor = { mode: 'units', value: '1.00000000', price: '1.00' }),
    ],
    [
      'settings.goal',
      (json) =>
        (json.settings.goal = { type: 'netWorth', start: '5.00', target: '5.00', wasAnnounced: false }),
    ],
    ['accounts', ({ accounts }) => accounts.push(accounts[0])],
    ['settings.reminderDay', (json) => (json.settings.reminderDay = 31)],
    ['snapshots', (json) => delete json.snapshots],
    ['snapshots', ({ snapshots }) => (snapshots[1].date = snapshots[0].date)],
    ['snapshots.2.date', ({ snapshots }) => (snapshots[2].date = '2026-02-30')],
    ['snapshots.2.lines', ({ snapshots }) => (snapshots[2].lines = [])],
    ['snapshots.2.lines', ({ snapshots }) => snapshots[2].lines.push(snapshots[2].lines[0])],
    ['snapshots.3.netWorth', ({ snapshots }) => (snapshots[3].lines[0][3] = '1.00')],
  ])('tampered at %s', (place, edit) =>
    expectRefused(edited(edit), { problem: 'backupDamaged', details: { place } }),
  );

  test('cut off at any point', async () => {
    const text = (await (await install(DATA)).backUp()).trimEnd();
    for (let length = text.indexOf(','); length < text.length; length += 1) {
      await expect(readBackup(text.slice(0, length))).rejects.toMatchObject({ problem: 'backupCutOff' });
    }
  });

  test('over 100 MB, unread', async () => {
    const text = jest.fn();
    const app = await install({ files: { pick: (read) => read({ bytes: 100 * 2 ** 20 + 1, text }) } });
    await expect(app.actions.pickBackup()).rejects.toMatchObject({
      problem: 'tooBig',
      details: { megabytes: 100 },
    });
    expect(text).not.toHaveBeenCalled();
  });
});

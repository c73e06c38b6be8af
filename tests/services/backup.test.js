import * as fc from 'fast-check';

import { shiftDays, shiftMonths } from '@/domain/day';
import { KINDS } from '@/domain/kind';
import { FREQUENCIES } from '@/domain/reminder';
import { outgrowsBackup, readBackup } from '@/services/backup';
import { BACKUP_VERSION } from '@/services/backup/format';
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
  await (await install({ ...DATA, files: deviceFiles })).actions.exportBackup('share');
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

test('only a backup that was saved counts as the last one', async () => {
  const app = await install(DATA);
  jest.spyOn(app.files, 'save').mockRejectedValueOnce(new Error('No space'));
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

describe('what we write reads back', () => {
  test('half an emoji is cleaned on entry, and repaired where an earlier release kept it', async () => {
    const app = await install();
    const name = `${'x'.repeat(39)}\ud83d`;
    await app.actions.addAccounts([{ name, kind: 'cash', balance: 1n, note: '\ufffdhi', factor: null }]);
    expect(app.state().accounts).toMatchObject([{ name: 'x'.repeat(39), note: 'hi' }]);

    await app.saveSnapshot();
    const stored = (await app.backUp()).replaceAll('x'.repeat(39), `${'x'.repeat(39)}\ufffd\ufffd\ufffd`);
    expect(await app.restore(stored)).toBe('saved');
    expect(await app.history()).toMatchObject([{ lines: [{ accountName: 'x'.repeat(39) }] }]);
  });

  test('an order that is no whole number is renumbered', async () => {
    const app = await install(DATA);
    const json = JSON.parse(await app.backUp());
    [1e300, -0.5, 2 ** 53].forEach((sortOrder, index) => Object.assign(json.accounts[index], { sortOrder }));
    await app.restore(JSON.stringify(json));
    await app.actions.addAccounts([{ name: 'New', kind: 'cash', balance: 1n, note: '', factor: null }]);
    expect(await app.restore(await app.backUp())).toBe('saved');
    expect(app.state().accounts.map(({ name }) => name)).toEqual(['Car', 'Visa', 'Cash', 'New']);
  });

  test('an import that would outgrow a backup is refused', async () => {
    const app = await install(DATA);
    const before = await app.everything();
    const names = Array.from({ length: 150 }, (_, n) => `${'👨‍👩‍👧‍👦'.repeat(30)}${n} [cash]`);
    const rows = Array.from({ length: 900 }, (_, n) => `${shiftDays('2020-01-01', n)}${',1'.repeat(150)}`);
    expect(await app.importCsv([`Date,${names}`, ...rows].join('\n'), { answers: { '*': 'new' } })).toBe(
      'tooLarge',
    );
    expect(await app.everything()).toEqual(before);
  });

  test('the size of a backup is never underestimated', async () => {
    await fc.assert(
      fc.asyncProperty(anyHousehold, async (household) => {
        const app = await install(household);
        const snapshotBytes = Buffer.byteLength((await app.backUp()).split('"snapshots"').at(-1));
        const kept = await app.repository.measureLines([]);
        const room = 90 * 2 ** 20 - snapshotBytes;
        expect(outgrowsBackup(household, [], { ...kept, bytes: kept.bytes + room })).toBe(true);
      }),
      { numRuns: 20 },
    );
  });

  test('a history past the limit is not recorded as backed up', async () => {
    const app = await install(DATA);
    const long = snapshot('2026-12-31', [account('x'.repeat(2 ** 20), 'cash', 1, { id: 'a' })]);
    jest.spyOn(app.repository, 'fullSnapshots').mockResolvedValue(Array(101).fill(long));
    await expect(app.backUp()).rejects.toMatchObject({ problem: 'backupTooBig' });
    expect([app.files.saved, app.state().settings.lastBackupAt]).toEqual([[], null]);
  });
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

  const [firstAccount, secondAccount] = [1, 2].map((place) => ({
    problem: 'backupBadAccount',
    details: { place },
  }));
  const thirdSnapshot = { problem: 'backupBadSnapshot', details: { place: 3 } };
  const [inSettings, somewhere] = [{ problem: 'backupBadSettings' }, { problem: 'backupDamaged' }];

  test.each([
    [firstAccount, ({ accounts }) => (accounts[0].balance = '-1.00')],
    [firstAccount, ({ accounts }) => (accounts[0].balance = '1000000000000.00')],
    [firstAccount, ({ accounts }) => (accounts[0].id = 'constructor')],
    [secondAccount, ({ accounts }) => (accounts[1].kind = 'gold')],
    [secondAccount, ({ accounts }) => (accounts[1].name = ' ')],
    [
      firstAccount,
      ({ accounts }) => (accounts[0].factor = { mode: 'share', value: '101.00000000', price: '1.00' }),
    ],
    [
      firstAccount,
      ({ accounts }) => (accounts[0].factor = { mode: 'units', value: '1.00000000', price: '1.00' }),
    ],
    [
      inSettings,
      (json) =>
        (json.settings.goal = { type: 'netWorth', start: '5.00', target: '5.00', wasAnnounced: false }),
    ],
    [inSettings, (json) => (json.settings.reminderDay = 31)],
    [somewhere, ({ accounts }) => accounts.push(accounts[0])],
    [somewhere, (json) => delete json.snapshots],
    [somewhere, ({ snapshots }) => (snapshots[1].date = snapshots[0].date)],
    [thirdSnapshot, ({ snapshots }) => (snapshots[2].id = '__proto__')],
    [thirdSnapshot, ({ snapshots }) => (snapshots[2].lines[0][0] = 'toString')],
    [thirdSnapshot, ({ snapshots }) => (snapshots[2].date = '2026-02-30')],
    [thirdSnapshot, ({ snapshots }) => (snapshots[2].lines = [])],
    [thirdSnapshot, ({ snapshots }) => snapshots[2].lines.push(snapshots[2].lines[0])],
    [
      { problem: 'backupBadSum', details: { date: '2026-09-01' } },
      ({ snapshots }) => (snapshots[3].lines[0][3] = '1.00'),
    ],
  ])('tampered, %#: %j', (expected, edit) => expectRefused(edited(edit), expected));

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

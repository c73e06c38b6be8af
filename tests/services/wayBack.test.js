import { Directory } from 'expo-file-system';
import * as fc from 'fast-check';

import { shiftDays } from '@/domain/day';
import { BLANK_DRAFT } from '@/domain/draft';

import { account, FIVE_MONTHS, HOUSEHOLD, NOW, settings, snapshot } from '../support/data';
import { install, launch } from '../support/headless';

const DATA = {
  accounts: HOUSEHOLD,
  snapshots: [...FIVE_MONTHS.slice(0, -1), snapshot('2026-12-01', HOUSEHOLD, { note: 'December' })],
};
const CSV = 'Date,Cash [cash],Boat [vehicle]\n2026-12-01,1,2\n2027-01-05,3,4';

const copyFiles = () =>
  new Directory('file:///mock/document/SQLite')
    .list()
    .filter((entry) => entry.uri.includes('copy-'))
    .map((folder) => folder.list().map((file) => file.textSync()));

async function contents(app) {
  const stored = await app.everything();
  return { ...stored, settings: { ...stored.settings, keptCopy: null } };
}

const goBack = async ({ actions, state }) =>
  actions.restoreBackup(await actions.readKeptCopy(state().settings.keptCopy));

test('any change, taken back, leaves the data as it was', async () => {
  const other = await (
    await install({
      accounts: [account('Other', 'loan', 7)],
      snapshots: FIVE_MONTHS,
      settings: settings({ baseCurrency: 'GBP' }),
    })
  ).backUp();
  const at = (items, index) => items[index % items.length];
  const undo = (app) => app.actions.undo();
  const typed = (app, n) => Object.fromEntries(app.state().accounts.map(({ name }) => [name, String(n)]));
  const CHANGES = {
    archive: [(app, n) => app.actions.editAccount(at(app.state().accounts, n), { archived: true }), undo],
    deleteAccount: [(app, n) => app.actions.deleteAccount(at(app.state().accounts, n).id), undo],
    deleteSnapshot: [(app, n) => app.actions.deleteSnapshot(at(app.state().snapshots, n).id), undo],
    correct: [
      (app, n) => {
        const { id, date } = at(app.state().snapshots, n % 2);
        return app.saveSnapshot({ key: id, date, typed: typed(app, n), note: `${n}` });
      },
      undo,
    ],
    import: [(app) => app.importCsv(CSV, { replace: true, answers: { '*': 'new' } }), goBack],
    restore: [(app) => app.restore(other), goBack],
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(999), fc.boolean());
  const tried = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), async (steps) => {
      let minutes = 0;
      const app = await install({
        ...DATA,
        clock: () => new Date(+NOW + minutes * 60_000),
        drafts: { '2026-08-01': { ...BLANK_DRAFT, note: 'Typed' } },
        settings: settings({
          goal: { type: 'netWorth', start: '0.00', target: '15000.00', wasAnnounced: true },
          lastBackupAt: '2026-01-01T00:00:00.000Z',
          alreadyHad: ['Car'],
        }),
      });
      for (const [name, n, isKept] of steps) {
        if (app.state().accounts.length === 0 || app.state().snapshots.length < 3) break;
        minutes += 1;
        const [change, takeBack] = CHANGES[name];
        const before = await contents(app);
        expect(await change(app, n)).toBe('saved');
        expect(await takeBack(app)).toBe('saved');
        expect(await contents(app)).toEqual(before);
        expect(app.remembered()).toEqual(await app.repository.load());
        tried.add(name);
        if (isKept) await change(app, n);
      }
    }),
    { numRuns: 30 },
  );
  expect(tried.size).toBe(6);
});

test('Undo overwrites nothing that came after the change, and works once', async () => {
  const app = await install(DATA);
  await app.actions.deleteSnapshot('2026-11-01');
  await app.actions.relabelSnapshot('2026-10-01', { date: '2026-11-01' });
  expect(await app.actions.undo()).toBe('stale');

  await app.saveSnapshot({ key: '2026-12-01', date: '2026-12-01', typed: { Cash: '1' } });
  await app.actions.editAccount(app.named('Cash'), { balance: 2n });
  expect([await app.actions.undo(), app.named('Cash').balance]).toEqual(['stale', 2n]);

  await app.actions.deleteAccount('Car');
  expect([await app.actions.undo(), await app.actions.undo()]).toEqual(['saved', 'stale']);
});

test('Undo is no way past the free limit', async () => {
  const app = await install({ full: false, accounts: [...'ABCDE'].map((name) => account(name, 'cash', 1)) });
  await app.actions.deleteAccount('A');
  await app.actions.addAccounts([account('F', 'cash', 1)]);
  expect(await app.actions.undo()).toBe('locked');
});

test('a long history is copied in parts, and going back keeps a copy in turn', async () => {
  const accounts = Array.from({ length: 100 }, (_, n) => account(`Pot ${n}`, 'cash', n));
  const snapshots = Array.from({ length: 250 }, (_, n) => snapshot(shiftDays('2026-01-01', n), accounts));
  const small = await (await install(DATA)).backUp();
  const app = await install({ accounts, snapshots });
  const before = await contents(app);
  await app.restore(small);
  expect(app.state().settings.keptCopy.partCount).toBe(3);

  const next = await launch();
  await goBack(next);
  expect(await contents(next)).toEqual(before);
  await goBack(next);
  expect([next.state().accounts, copyFiles().length]).toEqual([HOUSEHOLD, 1]);
});

test.each([
  ['cannot be written', () => Promise.reject(new Error('No space'))],
  ['is written only in part', (write, folder, name, text) => write(folder, name, text.slice(0, 300))],
])('nothing starts if the copy %s, and the earlier copy stays', async (_, failingWrite) => {
  const app = await install(DATA);
  const [backup, first] = [await app.backUp(), await contents(app)];
  await app.importCsv(CSV, { answers: { '*': 'new' } });
  const before = await app.everything();
  const { sideFiles } = app.repository;
  const { write } = sideFiles;
  const spy = jest.spyOn(sideFiles, 'write').mockImplementation((...file) => failingWrite(write, ...file));
  expect([
    await app.restore(backup),
    await app.importCsv(CSV, { replace: true, answers: { '*': 'new' } }),
  ]).toEqual(['noCopy', 'noCopy']);
  spy.mockRestore();
  expect([await app.everything(), app.state().status]).toEqual([before, 'ready']);
  await goBack(app);
  expect(await contents(app)).toEqual(first);
});

test('the copy holds no entitlement, goes after 30 days, and goes with Erase all data', async () => {
  await (await install(DATA)).importCsv(CSV, { answers: { '*': 'new' } });
  expect(copyFiles().join()).toMatch(/December/);
  expect(copyFiles().join()).not.toMatch(/fullAccess|lifetime/);
  for (const [day, count] of [
    ['2027-02-05', 1],
    ['2027-02-06', 0],
  ]) {
    await (await launch({ clock: () => new Date(`${day}T12:00`) })).actions.resume();
    expect(copyFiles()).toHaveLength(count);
  }
  const app = await launch();
  await app.importCsv(CSV, { replace: true, answers: { '*': 'new' } });
  await app.actions.eraseAll();
  expect([copyFiles(), app.state().settings.keptCopy]).toEqual([[], null]);
});

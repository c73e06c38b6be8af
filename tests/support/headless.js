/** The whole app but its screens: the real store on real SQL. */
import { EARLIEST_DAY } from '@/domain/day';
import { BLANK_DRAFT, NEW_SNAPSHOT, withNote, withTyped } from '@/domain/draft';
import { toDecimal } from '@/domain/money';
import { sheetRows } from '@/domain/sheetRows';
import { createSandboxBilling } from '@/services/billing/sandboxBilling';
import { propose } from '@/services/csv/proposal';
import { readHistory } from '@/services/csv/readHistory';
import { createMemoryFiles } from '@/services/files/memoryFiles';
import { createSqliteRepository } from '@/services/repository/sqliteRepository';
import { createMemoryScheduler } from '@/services/scheduler/memoryScheduler';
import { createApp } from '@/store/createApp';

import { NOW, settings } from './data';
import { sqlite } from './native/sqlite';

export const MARKS = { decimal: '.', group: ',' };

let lastId = 0;

const storedPart = ({ accounts, snapshots, recentLines, settings, entitlement, drafts }) => ({
  accounts,
  snapshots,
  recentLines,
  settings,
  entitlement,
  drafts,
});

/** Starts the app on whatever the database file holds, as after the death of the process. */
export async function launch({ files = createMemoryFiles(), clock = () => NOW, ...services } = {}) {
  sqlite.kill();
  const saved = new Map();
  const storage = {
    getItem: (key) => saved.get(key) ?? null,
    setItem: (key, value) => saved.set(key, value),
  };
  const repository = createSqliteRepository();
  const { store, actions } = createApp({
    repository,
    billing: createSandboxBilling(storage, clock),
    scheduler: createMemoryScheduler(),
    files,
    isOnline: async () => true,
    clock,
    newId: () => `id-${String((lastId += 1)).padStart(6, '0')}`,
    ...services,
  });
  await actions.open();

  const history = () => repository.fullSnapshots(EARLIEST_DAY);

  async function preview(text, answers = {}) {
    files.chosen = text;
    const history = await readHistory(await actions.pickCsv(), answers, store.getState().today);
    return { history, candidates: propose(history, store.getState().accounts), replace: false };
  }

  return {
    actions,
    repository,
    files,
    history,
    preview,
    state: store.getState,
    /** What the store holds in memory, in the shape that `repository.load` returns. */
    remembered: () => storedPart(store.getState()),
    everything: async () => ({ ...(await repository.load()), history: await history() }),
    netWorths: () =>
      Object.fromEntries(store.getState().snapshots.map(({ date, netWorth }) => [date, toDecimal(netWorth)])),
    named: (name) => store.getState().accounts.find((account) => account.name === name),
    /** Saves the sheet, with balances typed by account name. */
    async saveSnapshot({
      date = null,
      key = NEW_SNAPSHOT,
      note,
      typed = {},
      replace = key !== NEW_SNAPSHOT,
    } = {}) {
      const { accounts, snapshots } = store.getState();
      const base = await actions.loadSheetBase(key, BLANK_DRAFT.base).catch(() => null);
      if (!base) return 'failed';
      const draft = sheetRows(accounts, base)
        .filter((row) => row.accountName in typed)
        .reduce((now, row) => withTyped(now, row, typed[row.accountName]), { ...BLANK_DRAFT, date });
      const savedNote = snapshots.find(({ id }) => id === key)?.note ?? '';
      return actions.saveSnapshot({
        key,
        draft: withNote(draft, note ?? savedNote, savedNote),
        marks: MARKS,
        replace,
      });
    },
    importCsv: async (text, { answers, ...plan } = {}) =>
      actions.importHistory({ ...(await preview(text, answers)), ...plan }),
    async backUp() {
      await actions.shareBackup();
      return files.shared.at(-1).text;
    },
    async restore(text) {
      files.chosen = text;
      return actions.restoreBackup(await actions.pickBackup());
    },
  };
}

/** Replaces the database file, or removes it. */
export function putDatabase(bytes) {
  sqlite.kill();
  const file = sqlite.file();
  if (file.exists) file.delete();
  if (!bytes) return;
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
}

/** Ends the app, whose connection holds the latest bytes. */
export function databaseBytes() {
  sqlite.kill();
  return Buffer.from(sqlite.file().bytesSync());
}

/** A new install that holds this data, with Full Access unless `full` is false. */
export async function install({ full = true, files, clock, ...data } = {}) {
  putDatabase(null);
  const app = await launch({ files, clock });
  await app.repository.commit({ settings: settings(), ...data });
  await app.actions.open();
  if (full) await app.actions.buy('lifetime');
  return app;
}

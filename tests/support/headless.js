/** The whole app but its screens: the real store on real SQL. */
import { EARLIEST_DAY } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';
import { sideOf } from '@/domain/kind';
import { toDecimal } from '@/domain/money';
import { createSandboxBilling } from '@/services/billing/sandboxBilling';
import { asAccount, asNew, kindOn, outcomeOf, propose, questionsOf } from '@/services/csv';
import { createSqliteRepository } from '@/services/repository/sqliteRepository';
import { createApp } from '@/store/createApp';

import { NOW, settings } from './data';
import { createMemoryFiles } from './memory/files';
import { createMemoryScheduler } from './memory/scheduler';
import { sqlite } from './native/sqlite';
import { openSheet } from './sheet';

export const SEPARATORS = { decimal: '.', group: ',' };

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
    lock: null,
    network: { isOnline: async () => true, onReconnect: () => () => undefined },
    clock,
    timeZone: () => null,
    newId: () => `id-${String((lastId += 1)).padStart(6, '0')}`,
    ...services,
  });
  await actions.open();

  const history = () => repository.fullSnapshots(EARLIEST_DAY);

  /** `answers` has words for each column: asset, liability, leaveOut, an account's name, whole, empty, open or closed. */
  async function preview(text, { format = {}, answers = {}, replace = false } = {}) {
    files.chosen = text;
    await actions.pickCsv();
    const file = await actions.readCsv(format);
    if (!file.dates) return { question: file };
    const asked = [];
    const choices = propose(file, store.getState()).map((proposed, index) => {
      const column = file.columns[index];
      const words = [answers[column.name] ?? answers['*']].flat();
      const choice = { ...proposed };
      if (!choice.use) {
        asked.push(column.name);
        const account = store.getState().accounts.find(({ name }) => words.includes(name));
        const side = words.includes('new')
          ? sideOf(choice.kind)
          : ['asset', 'liability'].find((each) => words.includes(each));
        if (account) Object.assign(choice, asAccount(account, words.includes('whole')));
        if (side)
          Object.assign(choice, asNew(sideOf(choice.kind) === side ? choice.kind : kindOn(side, column)));
        if (words.includes('leaveOut')) choice.use = 'leaveOut';
      }
      const { cells, end } = questionsOf(column, choice);
      if (cells) asked.push(`${column.name} cells`);
      if (cells && words.includes('empty')) choice.takesUnreadableAsEmpty = true;
      if (end) asked.push(`${column.name} ends`);
      if (end && (words.includes('open') || words.includes('closed')))
        choice.isClosed = words.includes('closed');
      return choice;
    });
    const plan = { file, choices, replace };
    return { ...plan, asked, outcome: outcomeOf(plan, store.getState()) };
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
      const sheet = await openSheet({ actions, state: store.getState }, { key, date }).catch(() => null);
      if (!sheet) return 'failed';
      return actions.saveSnapshot({ key, draft: sheet.type(typed, note), separators: SEPARATORS, replace });
    },
    importCsv: async (text, options) => actions.importHistory(await preview(text, options)),
    async backUp() {
      await actions.exportBackup('save');
      return files.saved.at(-1).text;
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

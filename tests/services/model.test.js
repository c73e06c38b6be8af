import * as fc from 'fast-check';

import { dayOf } from '@/domain/day';
import { BLANK_DRAFT, overtakenIn, withoutOvertaken, withTyped } from '@/domain/draft';
import { KINDS } from '@/domain/kind';
import { toDecimal } from '@/domain/money';
import { sheetRows } from '@/domain/sheetRows';

import { NOW } from '../support/data';
import { install, launch, MARKS } from '../support/headless';
import { anyBalance, anyKind, anyName } from '../support/households';
import { sqlite } from '../support/native/sqlite';

const DAY_MS = 86_400_000;
const isDebt = (kind) => ['mortgage', 'loan', 'credit_card', 'other_debt'].includes(kind);
const pick = (items, index) => items[index % items.length];
const sumOf = (lines) => lines.reduce((total, line) => total + line.balance, 0n);

const lineOf = ({ id, name, kind, balance }) => ({ accountId: id, accountName: name, kind, balance });
const newest = (model) => Object.keys(model.frozen).sort().at(-1);

/** The rules again, as plainly as they can be put: `live` is a list, and `frozen` has lines by date. */
function record(model, { date, today, lines, typed, isCorrection }) {
  const reachesLive = !isCorrection || date === newest(model);
  model.frozen[date] = lines.map((line) => ({ ...line, balance: typed[line.accountId] ?? line.balance }));
  for (const line of reachesLive ? lines : []) {
    const account = model.live.find(({ id }) => id === line.accountId);
    if (!account || isDebt(account.kind) !== isDebt(line.kind) || line.balance !== account.balance) continue;
    if (account.balanceAsOf > date && date !== today) continue;
    Object.assign(account, { balance: typed[account.id] ?? account.balance, balanceAsOf: date });
  }
}

/** What a row of the sheet starts from. A typed amount stands only while this stays the same. */
function origin(model, saved, id) {
  const source = saved
    ? model.frozen[saved.date].find(({ accountId }) => accountId === id)
    : model.live.find((account) => account.id === id);
  return source && [isDebt(source.kind), source.balance, source.balanceAsOf, source.archived].join();
}

/** The sheet, on a saved snapshot or a new one, as the app and the model each have it. */
async function openSheet(app, model, saved) {
  const key = saved?.id ?? 'new';
  const rows = sheetRows(app.state().accounts, await app.actions.loadSheetBase(key, 'live'));
  const lines = saved ? model.frozen[saved.date] : model.live.filter(({ archived }) => !archived).map(lineOf);
  const draft = app.state().drafts[key] ?? BLANK_DRAFT;
  const overtaken = overtakenIn(draft, rows, '');
  const kept = Object.entries(model.drafts[key] ?? {}).filter(
    ([id, { from }]) => from === origin(model, saved, id),
  );
  expect(overtaken !== null).toBe(kept.length < Object.keys(model.drafts[key] ?? {}).length);
  return { key, rows, lines, draft, kept, fresh: overtaken ? withoutOvertaken(draft, overtaken) : draft };
}

async function type(app, model, { index, fields, today, beforeWrite }, saved) {
  const { key, rows, lines, fresh, kept } = await openSheet(app, model, saved);
  const id = pick(lines, index)?.accountId;
  if (!id) return undefined;
  const draft = withTyped(
    { ...fresh, day: today },
    rows.find((row) => row.accountId === id),
    toDecimal(fields.balance),
  );
  const entry = [id, { amount: fields.balance, from: origin(model, saved, id) }];
  beforeWrite();
  return [
    app.actions.keepDraft(key, draft),
    () => (model.drafts[key] = Object.fromEntries([...kept, entry])),
  ];
}

async function submit(app, model, { index, date, today, beforeWrite }, saved) {
  const { key, lines, draft, fresh, kept } = await openSheet(app, model, saved);
  if (lines.length === 0) return undefined;
  const sent = index % 3 ? fresh : draft;
  const replace = saved !== undefined || index % 2 === 0;
  const typed = Object.fromEntries(kept.map(([id, { amount }]) => [id, amount]));
  beforeWrite();
  const write = app.actions.saveSnapshot({ key, draft: { ...sent, date }, marks: MARKS, replace });
  if (sent !== fresh) return [write, 'stale'];
  if (!replace && model.frozen[date]) return [write, 'dateTaken'];
  const inKindOrder = [...lines].sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
  return [
    write,
    () => {
      record(model, { date: saved?.date ?? date, today, lines: inKindOrder, typed, isCorrection: !!saved });
      delete model.drafts[key];
    },
  ];
}

/** Each gives the app's write, and what it does to the model if saved. Nothing if it cannot apply. */
const SHEET_STEPS = {
  type: (app, model, step) => type(app, model, step),
  snapshot: (app, model, step) => submit(app, model, step),
  typeCorrection: (app, model, step) => step.saved && type(app, model, step, step.saved),
  correct: (app, model, step) => step.saved && submit(app, model, step, step.saved),
};
const STEPS = {
  ...SHEET_STEPS,
  add: (app, model, { fields, today }) => [
    app.actions.addAccount(fields),
    () =>
      model.live.push({ ...fields, id: app.state().accounts.at(-1).id, archived: false, balanceAsOf: today }),
  ],
  edit: (app, model, { account, fields: { balance, ...others }, today, index }) => {
    const edit = index % 2 ? { ...others, balance } : others;
    return (
      account && [
        app.actions.editAccount(account, edit),
        () => Object.assign(account, edit, index % 2 && { balanceAsOf: today }),
      ]
    );
  },
  archive: (app, model, { account }) =>
    account && [
      app.actions.editAccount(account, { archived: !account.archived }),
      () => (account.archived = !account.archived),
    ],
  remove: (app, model, { account }) =>
    account && [
      app.actions.deleteAccount(account.id),
      () => model.live.splice(model.live.indexOf(account), 1),
    ],
  move: (app, model, { saved, date }) =>
    saved &&
    saved.date !== date && [
      app.actions.relabelSnapshot(saved.id, { date }),
      model.frozen[date]
        ? 'dateTaken'
        : () => {
            model.frozen[date] = model.frozen[saved.date];
            delete model.frozen[saved.date];
          },
    ],
  forget: (app, model, { saved }) =>
    saved && [
      app.actions.deleteSnapshot(saved.id),
      () => delete model.frozen[saved.date] && delete model.drafts[saved.id],
    ],
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), ...Object.keys(SHEET_STEPS), 'add', 'add', 'edit', 'type'),
  index: fc.oneof(fc.nat(50), fc.constant(0)),
  fields: fc.record({ name: anyName, kind: anyKind, balance: anyBalance, note: fc.constant('') }),
  daysAgo: fc.nat(3),
  daysPassed: fc.constantFrom(0, 0, 1, 1, 30),
  restarts: fc.constantFrom(false, false, false, false, true),
  fault: fc.constantFrom(null, null, null, null, null, /BEGIN/, /INSERT|REPLACE|DELETE|UPDATE/, /COMMIT/),
});

async function expectAgreement(app, model) {
  const { history, ...stored } = await app.everything();
  expect(app.remembered()).toEqual(stored);
  expect(stored.accounts).toMatchObject(model.live);
  expect(Object.keys(stored.drafts).sort()).toEqual(Object.keys(model.drafts).sort());
  expect(history).toMatchObject(
    Object.keys(model.frozen)
      .sort()
      .reverse()
      .map((date) => {
        const lines = model.frozen[date];
        const totalLiabilities = sumOf(lines.filter(({ kind }) => isDebt(kind)));
        const totalAssets = sumOf(lines) - totalLiabilities;
        return { date, lines, totalAssets, totalLiabilities, netWorth: totalAssets - totalLiabilities };
      }),
  );
}

// Account steps never touch `frozen`, so agreement also shows that no account edit changes a snapshot.
test('the store, SQLite and a plain model agree after any steps, drafts, restarts and failed writes', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 100, size: 'max' }), async (steps) => {
      let now = NOW.getTime();
      const clock = () => new Date(now);
      let app = await install({ clock });
      const model = { live: [], frozen: {}, drafts: {} };
      for (const step of steps) {
        now += step.daysPassed * DAY_MS;
        if (step.restarts) app = await launch({ clock });
        const beforeWrite = () => step.fault && sqlite.failOnce(step.fault);
        if (!(step.name in SHEET_STEPS)) beforeWrite();
        const [write, effect] =
          (await STEPS[step.name](app, model, {
            ...step,
            beforeWrite,
            today: dayOf(new Date(now)),
            date: dayOf(new Date(now - step.daysAgo * DAY_MS)),
            account: pick(model.live, step.index),
            saved: pick(app.state().snapshots, step.index),
          })) || [];
        const outcome = await write;
        sqlite.beforeStatement = null;
        if (!write) continue;
        expect(outcome).toBe(typeof effect === 'string' ? effect : step.fault ? 'failed' : 'saved');
        if (outcome === 'saved') effect();
        seen.add(`${step.name} ${outcome}`);
        await expectAgreement(app, model);
      }
      await expectAgreement(await launch(), model);
    }),
    { numRuns: 40 },
  );
  const wanted = Object.keys(STEPS).flatMap((name) => [`${name} saved`, `${name} failed`]);
  expect([...seen]).toEqual(expect.arrayContaining([...wanted, 'snapshot stale', 'snapshot dateTaken']));
});

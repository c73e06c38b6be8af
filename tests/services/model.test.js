import * as fc from 'fast-check';

import { dayOf } from '@/domain/day';

import { NOW } from '../support/data';
import { install, launch } from '../support/headless';
import { anyBalance, anyKind, anyName } from '../support/households';
import { sqlite } from '../support/native/sqlite';

const DAY_MS = 86_400_000;
const isDebt = (kind) => ['mortgage', 'loan', 'credit_card', 'other_debt'].includes(kind);
const pick = (items, index) => items[index % items.length];
const sumOf = (lines) => lines.reduce((total, line) => total + line.balance, 0n);

/** The rules again, as plainly as they can be put: `live` is a list, and `frozen` has lines by date. */
function record(model, date, lines, today) {
  model.frozen[date] = lines.map(({ edited: _edited, ...line }) => line);
  for (const line of lines) {
    const account = model.live.find(({ id }) => id === line.accountId);
    if (!account || isDebt(account.kind) !== isDebt(line.kind)) continue;
    if (account.balanceAsOf > date && date !== today) continue;
    if (!line.edited && line.balance !== account.balance) continue;
    Object.assign(account, { balance: line.balance, balanceAsOf: date });
  }
}

const typedInto = (lines, { index, fields }) =>
  lines.map((line, at) =>
    at === index % lines.length && fields.balance !== line.balance
      ? { ...line, balance: fields.balance, edited: true }
      : { ...line, edited: false },
  );

/** Each gives the app's write, and what it does to the model if saved. Nothing if it cannot apply. */
const STEPS = {
  add: (app, model, { fields, today }) => [
    app.actions.addAccount(fields),
    () =>
      model.live.push({ ...fields, id: app.state().accounts.at(-1).id, archived: false, balanceAsOf: today }),
  ],
  edit: (app, model, { account, fields, today, index }) => {
    if (!account) return undefined;
    const balance = index % 2 ? fields.balance : account.balance;
    const balanceAsOf = balance === account.balance ? account.balanceAsOf : today;
    return [
      app.actions.editAccount(account.id, { ...fields, balance }),
      () => Object.assign(account, fields, { balance, balanceAsOf }),
    ];
  },
  archive: (app, model, { account }) =>
    account && [
      app.actions[account.archived ? 'unarchiveAccount' : 'archiveAccount'](account.id),
      () => (account.archived = !account.archived),
    ],
  remove: (app, model, { account }) =>
    account && [
      app.actions.deleteAccount(account.id),
      () => model.live.splice(model.live.indexOf(account), 1),
    ],
  snapshot: (app, model, step) => {
    const { date, today, index } = step;
    const active = model.live.filter(({ archived }) => !archived);
    if (active.length === 0) return undefined;
    const lines = typedInto(
      active.map(({ id, name, kind, balance }) => ({ accountId: id, accountName: name, kind, balance })),
      step,
    );
    const mode = index % 2 ? 'add' : 'replace';
    const write = app.actions.saveSnapshot({ date, note: '', lines, mode });
    return [
      write,
      mode === 'add' && model.frozen[date] ? 'dateTaken' : () => record(model, date, lines, today),
    ];
  },
  correct: (app, model, step) => {
    if (!step.saved) return undefined;
    const { date } = step.saved;
    const lines = typedInto(model.frozen[date], step);
    return [
      app.actions.saveSnapshot({ date, note: '', lines, mode: 'correct' }),
      () => record(model, date, lines, step.today),
    ];
  },
  move: (app, model, { saved, date }) =>
    saved &&
    saved.date !== date && [
      app.actions.relabelSnapshot(saved.id, date, ''),
      model.frozen[date]
        ? 'dateTaken'
        : () => {
            model.frozen[date] = model.frozen[saved.date];
            delete model.frozen[saved.date];
          },
    ],
  forget: (app, model, { saved }) =>
    saved && [app.actions.deleteSnapshot(saved.id), () => delete model.frozen[saved.date]],
};

const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'add', 'add', 'edit', 'snapshot', 'snapshot'),
  index: fc.nat(50),
  fields: fc.record({ name: anyName, kind: anyKind, balance: anyBalance, note: fc.constant('') }),
  daysAgo: fc.nat(3),
  daysPassed: fc.nat(1),
  fault: fc.option(fc.constantFrom(/BEGIN/, /INSERT|REPLACE|DELETE|UPDATE/, /COMMIT/), { freq: 2 }),
});

async function expectAgreement(app, model) {
  const { history, ...stored } = await app.everything();
  expect(app.remembered()).toEqual(stored);
  expect(stored.accounts).toMatchObject(model.live);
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
test('the store, SQLite and a plain model agree after any steps and failed writes', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 80, size: 'max' }), async (steps) => {
      let now = NOW.getTime();
      const app = await install({ clock: () => new Date(now) });
      const model = { live: [], frozen: {} };
      for (const step of steps) {
        now += step.daysPassed * DAY_MS;
        if (step.fault) sqlite.failOnce(step.fault);
        const [write, effect] =
          STEPS[step.name](app, model, {
            ...step,
            today: dayOf(new Date(now)),
            date: dayOf(new Date(now - step.daysAgo * DAY_MS)),
            account: pick(model.live, step.index),
            saved: pick(app.state().snapshots, step.index),
          }) || [];
        const outcome = await write;
        sqlite.beforeStatement = null;
        if (!write) continue;
        expect(outcome).toBe(effect === 'dateTaken' ? effect : step.fault ? 'failed' : 'saved');
        if (outcome === 'saved') effect();
        seen.add(`${step.name} ${outcome}`);
        await expectAgreement(app, model);
      }
      await expectAgreement(await launch(), model);
    }),
    { numRuns: 25 },
  );
  for (const name of Object.keys(STEPS)) {
    expect([...seen]).toEqual(expect.arrayContaining([`${name} saved`, `${name} failed`]));
  }
});

test('writes started together build on each other', async () => {
  const app = await install({ full: false });
  const add = (name) => app.actions.addAccount({ name, kind: 'cash', balance: 1n, note: '' });
  expect(await Promise.all([...'ABCDEF'].map(add))).toEqual([...Array(5).fill('saved'), 'locked']);

  const save = () =>
    app.actions.saveSnapshot({ date: '2027-01-06', note: '', lines: app.lines(), mode: 'add' });
  expect(await Promise.all([save(), save()])).toEqual(['saved', 'dateTaken']);
  expect(app.remembered()).toEqual(await app.repository.load());
});

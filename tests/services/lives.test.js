import * as fc from 'fast-check';

import { historyItems } from '@/app/history/historyItems';
import { compareAccounts, compareKinds } from '@/domain/comparison';
import { shiftDays } from '@/domain/day';
import { effectOf } from '@/domain/kind';
import { sum, toDecimal } from '@/domain/money';
import { movementBetween } from '@/domain/movement';
import { lastMonths } from '@/domain/period';
import { withTyped } from '@/domain/sheetDraft';
import { reachesAccount } from '@/domain/sheetReach';

import { install, launch, SEPARATORS } from '../support/headless';
import { anyBalance, anyKind, anyName } from '../support/households';
import { sqlite } from '../support/native/sqlite';
import { createLife, worth } from '../support/referenceLife';
import { openSheet } from '../support/sheet';

const pick = (items, index) => items[index % items.length];
const byAccount = (lines) => Object.fromEntries(lines.map((line) => [line.accountId, line]));

/** Types one amount and saves. In between, the draft may be left while that account's live balance is edited. */
async function submit(app, life, { index, fields, isInterrupted, sends, beforeWrite }, date, key = 'new') {
  const isCorrection = key !== 'new' || (date < life.today && date in life.frozen);
  const id = pick(life.startingLines(date, isCorrection), index)?.accountId;
  if (!id) return undefined;
  const rowIn = ({ rows }) => rows.find(({ accountId }) => accountId === id);
  const opened = await openSheet(app, { key, date });
  await app.actions.keepDraft(
    key,
    withTyped(opened.draft, opened.plan, rowIn(opened), { text: toDecimal(fields.balance) }),
  );

  const account = life.live.find((each) => each.id === id);
  const isRetyped = isInterrupted && account !== undefined;
  if (isRetyped) {
    const balance = 123_456_789n + (account.balance % 1000n) + 1n;
    await app.actions.editAccount(account, { balance });
    Object.assign(account, { balance, balanceAsOf: life.today, valuedOn: life.today });
  }
  const sheet = await openSheet(app, { key, draft: app.state().drafts[key] });
  const isDropped = isRetyped && date === life.today;
  expect(sheet.droppedRows).toHaveLength(Number(isDropped));
  const saysItReaches =
    !isDropped && reachesAccount({ row: rowIn(sheet), typed: sheet.draft.rows[id] }, sheet.plan, sends);
  const promised = saysItReaches ? fields.balance : account?.balance;

  beforeWrite();
  return [
    app.actions.saveSnapshot({
      key,
      draft: sheet.draft,
      separators: SEPARATORS,
      replace: true,
      sendsHeldBack: sends,
    }),
    () => {
      life.save({
        date,
        isCorrection,
        sends,
        typed: isDropped ? {} : { [id]: fields.balance },
        retyped: isRetyped && id,
      });
      expect(app.state().accounts.find((each) => each.id === id)?.balance).toBe(promised);
    },
  ];
}

/** Each gives the app's write, and what it does to the reference if saved. Nothing if it cannot apply. */
const SHEET_STEPS = {
  save: (app, life, step) => submit(app, life, step, step.date),
  saveOver: (app, life, step) => step.saved?.date <= life.today && submit(app, life, step, step.saved.date),
  correct: (app, life, step) => step.saved && submit(app, life, step, step.saved.date, step.saved.id),
};
const STEPS = {
  ...SHEET_STEPS,
  add: (app, { live, today }, { fields }) => [
    app.actions.addAccounts([fields]),
    () =>
      live.push({
        ...fields,
        id: app.state().accounts.at(-1).id,
        archived: false,
        balanceAsOf: today,
        valuedOn: today,
      }),
  ],
  edit(app, { today }, { account, fields: { balance, ...others }, index }) {
    const edit = index % 2 ? { balance } : others;
    return (
      account && [
        app.actions.editAccount(account, edit),
        () => Object.assign(account, edit, index % 2 && { balanceAsOf: today, valuedOn: today }),
      ]
    );
  },
  archive: (app, life, { account }) =>
    account && [
      app.actions.editAccount(account, { archived: !account.archived }),
      () => (account.archived = !account.archived),
    ],
  remove: (app, { live }, { account }) =>
    account && [app.actions.deleteAccount(account.id), () => live.splice(live.indexOf(account), 1)],
  move: (app, life, { saved, date }) =>
    saved &&
    saved.date !== date && [
      app.actions.relabelSnapshot(saved.id, { date }),
      life.frozen[date] ? 'dateTaken' : () => life.move(saved.date, date),
    ],
  forget: (app, life, { saved }) =>
    saved && [app.actions.deleteSnapshot(saved.id), () => delete life.frozen[saved.date]],
};

const seldom = fc.constantFrom(false, false, false, false, true);
const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'save', 'save', 'save', 'add', 'edit'),
  index: fc.oneof(fc.nat(50), fc.constant(0)),
  fields: fc.record({ name: anyName, kind: anyKind, balance: anyBalance, note: fc.constant('') }),
  daysAgo: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(500)),
  daysPassed: fc.constantFrom(0, 0, 1, 2, 25, 30, 70),
  clockError: fc.constantFrom(...Array(12).fill(0), 365, 20, -365),
  isInterrupted: seldom,
  sends: seldom,
  restarts: seldom,
  fault: fc.constantFrom(...Array(9).fill(null), /BEGIN/, /INSERT|REPLACE|DELETE|UPDATE/, /COMMIT/),
});

async function expectSameData(app, life) {
  const { history, ...stored } = await app.everything();
  expect(app.remembered()).toEqual({ ...stored, recentLines: expect.any(Map) });
  expect(stored.accounts).toMatchObject(life.live);
  expect(
    Object.fromEntries(history.map(({ date, netWorth, lines }) => [date, [netWorth, byAccount(lines)]])),
  ).toEqual(
    Object.fromEntries(
      Object.entries(life.frozen).map(([date, lines]) => [date, [worth(lines), byAccount(lines)]]),
    ),
  );
  return history;
}

/** Gives the number of years that have a result. */
async function expectSameFigures(app, life, history) {
  const dates = life.dates();
  if (dates.length < 2) return 0;
  const { timeline, position, accounts } = app.state();
  const items = historyItems(timeline);
  const years = items.filter(({ period }) => period?.length > 1).reverse();
  expect(years.map(({ key, period }) => [key, period[0].date, period.at(-1).date])).toEqual(life.years());
  const changeOver = (period) => period.at(-1).netWorth - period[0].netWorth;
  expect(sum(years.map(({ period }) => changeOver(period)))).toBe(
    worth(life.frozen[dates.at(-1)]) - worth(life.frozen[dates[0]]),
  );

  const charts = [3, 12].map((months) => lastMonths(timeline.visible, months));
  expect(charts.map(([first]) => first.date)).toEqual([3, 12].map(life.periodStart));
  const kinds = await app.actions.loadKindHistory(dates);
  const kindsOn = (day) =>
    Object.entries(kinds.find(({ date }) => date === day).byKind).map(([kind, balance]) => ({
      kind,
      balance,
    }));
  for (const period of [...charts, ...years.map((year) => year.period)]) {
    const [a, b] = [period[0], period.at(-1)].map(({ id }) => history.find((each) => each.id === id));
    const rows = items.filter(({ row, key }) => row && key > a.date && key <= b.date);
    const inSum = (pairs) => sum(pairs.map((pair) => effectOf(pair.side, pair.b - pair.a)));
    const figures = [
      changeOver(period),
      sum(rows.map(({ row }) => changeOver([row.before, row.snapshot]))),
      inSum(compareAccounts(a.lines, b.lines, 'b')),
      inSum(compareKinds(a.lines, b.lines)),
      sum(Object.values(movementBetween(a, b, accounts, new Map(), [])).map(({ effect = 0n }) => effect)),
      worth(kindsOn(b.date)) - worth(kindsOn(a.date)),
    ];
    expect(new Set(figures)).toEqual(new Set([worth(life.frozen[b.date]) - worth(life.frozen[a.date])]));
  }
  const from = dates.at(position.isAtRest ? -2 : -1);
  expect([position.baseline.date, byAccount(position.baseline.lines)]).toEqual([
    from,
    byAccount(life.frozen[from]),
  ]);
  return years.length;
}

// Account steps never touch `frozen`, so agreement also shows that no account edit changes a snapshot.
test('any life of late and early saves, corrections, moves, wrong clocks and failed writes agrees with the reference', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 90, size: 'max' }), async (steps) => {
      const life = createLife();
      let trueDay = (life.today = '2026-12-20');
      const clock = () => new Date(`${life.today}T10:00Z`);
      let app = await install({ clock });
      for (const step of steps) {
        trueDay = shiftDays(trueDay, step.daysPassed);
        life.today = shiftDays(trueDay, step.clockError);
        if (step.restarts) app = await launch({ clock });
        else await app.actions.syncReminders();
        const beforeWrite = () => step.fault && sqlite.failOnce(step.fault);
        if (!(step.name in SHEET_STEPS)) beforeWrite();
        const [write, effect] =
          (await STEPS[step.name](app, life, {
            ...step,
            beforeWrite,
            date: shiftDays(life.today, -step.daysAgo),
            account: pick(life.live, step.index),
            saved: pick(app.state().snapshots, step.index),
          })) || [];
        const outcome = await write;
        sqlite.beforeStatement = null;
        if (!write) continue;
        expect(outcome).toBe(typeof effect === 'string' ? effect : step.fault ? 'failed' : 'saved');
        if (outcome === 'saved') effect();
        const yearCount = await expectSameFigures(app, life, await expectSameData(app, life));
        seen
          .add(`${step.name} ${outcome}`)
          .add(`${yearCount} years`)
          .add(`${app.state().timeline.future.length} in the future`);
      }
    }),
    { numRuns: 40 },
  );
  const wanted = Object.keys(STEPS).flatMap((name) => [`${name} saved`, `${name} failed`]);
  expect([...seen]).toEqual(expect.arrayContaining([...wanted, '4 years', '2 in the future']));
});

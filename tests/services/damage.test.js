import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { readBackup } from '@/services/backup';

import { household, toBackup } from '../../browser/household';
import { NOW } from '../support/data';
import { databaseBytes, install, launch, putDatabase } from '../support/headless';

const PAGE = 4096;
let sound;
let original;

beforeAll(async () => {
  putDatabase(null);
  const app = await launch();
  await app.restore(toBackup(household({ accounts: 25, snapshots: 120, today: NOW })));
  original = await app.everything();
  sound = databaseBytes();
});

/** Opens the file as a user would, backs up, carries on, and holds every message to what is left. */
async function survive(bytes) {
  putDatabase(bytes);
  const app = await launch();
  if (app.state().status === 'newer') await app.actions.lookForDamage(true);
  if (app.state().status === 'ready') await app.actions.checkIntegrity();
  const wasNoticedAtLaunch = app.state().status === 'damaged';
  const text = await app.backUp().catch(() => app.backUp());
  const { salvage } = app.state();
  const { snapshots, accounts } = await readBackup(text);

  const totals = new Map(snapshots.map(({ date, netWorth }) => [date, netWorth]));
  const gone = original.history
    .filter(({ date, netWorth }) => totals.get(date) !== netWorth)
    .map(({ date }) => date);
  const { lost = { snapshotDates: [], accountCount: 0 }, toCheck } = salvage ?? {};
  expect(gone).toEqual(expect.arrayContaining(lost.snapshotDates));
  if (!lost.perhapsMore) {
    expect(gone.length).toBeLessThanOrEqual(lost.snapshotDates.length + (toCheck?.snapshotDates.length ?? 0));
    expect(accounts.length + lost.accountCount).toBe(25);
  }
  if (salvage) {
    expect(await app.actions.carryOn()).toBe('saved');
    expect([app.state().snapshots.length, await app.repository.isIntact()]).toEqual([snapshots.length, true]);
  }
  return { wasNoticedAtLaunch, goneCount: gone.length };
}

const named = (what) => (error) =>
  Promise.reject(Object.assign(error, { message: `${what}: ${error.message}` }));

test.each([0, 1, 2, 3])('every page is zeroed in turn, part %i', async (part) => {
  const losses = [];
  for (let page = part; page < sound.length / PAGE; page += 4) {
    const bytes = Buffer.from(sound).fill(0, page * PAGE, (page + 1) * PAGE);
    const { wasNoticedAtLaunch, goneCount } = await survive(bytes).catch(named(`Page ${page}`));
    expect([page, wasNoticedAtLaunch]).toEqual([page, true]);
    losses.push(goneCount);
  }
  // Only the schema and the few pages that lead to all the others cost more than three snapshots.
  expect(losses.filter((count) => count <= 3).length / losses.length).toBeGreaterThan(0.85);
});

// The first pages hold the header, the schema, the accounts and the settings.
test.each([100, PAGE, 3 * PAGE, 12 * PAGE, 13 * PAGE, 14 * PAGE, 90 * PAGE, Infinity])(
  'bits are flipped in the first %d bytes',
  async (reach) => {
    const bits = fc.noBias(fc.nat(Math.min(reach, sound.length) * 8 - 1));
    for (const bit of fc.sample(bits, Number(process.env.FLIPS ?? 40))) {
      const bytes = Buffer.from(sound);
      bytes[bit >> 3] ^= 1 << (bit & 7);
      await survive(bytes).catch(named(`Bit ${bit}`));
    }
  },
);

test.each([
  ['cut to nothing', () => sound.subarray(0, 0)],
  ['cut to one byte', () => sound.subarray(0, 1)],
  ['with a damaged header', () => Buffer.from(sound).fill(0xff, 47, 48)],
])('a file %s is damaged at every launch, until a restore', async (_, bytes) => {
  const backup = await (await install()).backUp();
  putDatabase(bytes());
  expect((await launch()).state().status).toBe('damaged');
  const app = await launch();
  expect([app.state().status, await app.restore(backup)]).toEqual(['damaged', 'saved']);
  expect((await launch()).state().status).toBe('ready');
});

test.each([1, 2])(
  'damage that stops the upgrade from version %i loses only what it touched',
  async (version) => {
    const bytes = readFileSync(`tests/fixtures/released/${version}/net-worth.db`);
    putDatabase(bytes);
    const whole = await launch();
    expect([await whole.repository.isIntact(), await whole.repository.salvage(false)]).toEqual([true, null]);

    const start = bytes.indexOf('drafts{') + 'drafts'.length;
    putDatabase(Buffer.from(bytes).fill('x', start, start + 1));
    const app = await launch();
    expect([app.state().status, await app.actions.carryOn()]).toEqual(['damaged', 'saved']);
    expect([app.netWorths(), app.state().position.totals]).toEqual([
      whole.netWorths(),
      whole.state().position.totals,
    ]);
  },
);

// What the store refuses, whichever screen asks.
import { BLANK_DRAFT } from '@/domain/draft';
import { MAX_BALANCE } from '@/domain/money';

import { account, FIVE_MONTHS, HOUSEHOLD } from '../support/data';
import { install, SEPARATORS } from '../support/headless';
import { openSheet } from '../support/sheet';

const cash = (name) => ({ name, kind: 'cash', balance: 1n, note: '' });

test('writes started together build on each other', async () => {
  const app = await install({ full: false });
  const added = await Promise.all([...'ABCDEF'].map((name) => app.actions.addAccounts([cash(name)])));
  expect(added).toEqual([...Array(5).fill('saved'), 'locked']);
  expect(await Promise.all([app.saveSnapshot(), app.saveSnapshot()])).toEqual(['saved', 'dateTaken']);
  expect(app.remembered()).toEqual(await app.repository.load());
});

test.each([
  ['a snapshot in the future', (app) => app.saveSnapshot({ date: '2099-01-01' })],
  ['a snapshot tomorrow', (app) => app.saveSnapshot({ date: '2027-01-07' })],
  ['a date that does not exist', (app) => app.saveSnapshot({ date: '2026-02-30' })],
  ['a move into the future', (app) => app.actions.relabelSnapshot('2026-12-01', { date: '2027-01-07' })],
  ['an amount that cannot be read', (app) => app.saveSnapshot({ typed: { Cash: '12abc' } })],
  ['leaving an account out today', (app) => app.saveSnapshot({ typed: { Cash: '' } })],
  ['no lines', (app) => app.saveSnapshot({ date: '2025-01-01', typed: { Cash: '', Car: '', Visa: '' } })],
  ['a long note', (app) => app.saveSnapshot({ note: 'x'.repeat(201) })],
  ['a long name', (app) => app.actions.addAccounts([cash('x'.repeat(41))])],
  [
    'a balance past the maximum',
    (app) => app.actions.editAccount(app.named('Cash'), { balance: MAX_BALANCE + 1n }),
  ],
])('%s is invalid, and changes nothing', async (_, write) => {
  const app = await install({ accounts: HOUSEHOLD, snapshots: FIVE_MONTHS });
  const before = await app.everything();
  expect(await write(app)).toBe('invalid');
  expect(await app.everything()).toEqual(before);
});

test('an archived account stays out of today’s snapshot, even if an amount was typed for it', async () => {
  const app = await install({ accounts: [...HOUSEHOLD, account('Old', 'cash', 9, { archived: true })] });
  await app.saveSnapshot({ typed: { Old: '7' } });
  await app.saveSnapshot({ date: '2026-01-31' });
  await app.saveSnapshot({ date: '2025-01-31', typed: { Old: '7' } });
  expect(Object.values(app.netWorths())).toEqual(['15500.00', '15500.00', '15507.00']);
});

test('an amount typed over a balance that has since changed for the same day is stale', async () => {
  const app = await install({ accounts: HOUSEHOLD });
  const [seen] = app.state().accounts;
  const draft = (await openSheet(app)).type({ Cash: '5' });
  await app.actions.editAccount(seen, { balance: 900n });
  expect(await app.actions.editAccount(seen, { balance: 5n })).toBe('stale');
  expect(await app.actions.saveSnapshot({ key: 'new', draft, separators: SEPARATORS, replace: true })).toBe(
    'stale',
  );
  expect(await app.actions.editAccount(seen, { name: 'Giro' })).toBe('saved');
  expect(app.named('Giro').balance).toBe(900n);
});

test('after a lapse an archive can be undone past the limit, but not otherwise reversed', async () => {
  const app = await install({
    full: false,
    accounts: [...'ABCDEFG'].map((name) => account(name, 'cash', 1)),
  });
  await app.actions.editAccount(app.named('A'), { archived: true });
  expect(await app.actions.editAccount(app.named('A'), { archived: false })).toBe('locked');
  expect(await app.actions.undo()).toBe('saved');
  expect(await app.actions.editAccount(app.named('A'), { archived: false })).toBe('saved');
  expect(await app.actions.addAccounts([cash('H')])).toBe('locked');
});

test('the free tier can neither read nor correct a locked snapshot', async () => {
  const app = await install({ full: false, accounts: HOUSEHOLD, snapshots: FIVE_MONTHS });
  expect([...(await app.actions.loadLines(FIVE_MONTHS.slice(1, 3))).keys()]).toEqual(['2026-10-01']);
  const request = { key: '2026-09-01', draft: BLANK_DRAFT, separators: SEPARATORS, replace: true };
  expect(await app.actions.saveSnapshot(request)).toBe('stale');
});

test('on the free tier, a kind’s and an account’s history hold only the visible snapshots', async () => {
  const { actions } = await install({ snapshots: FIVE_MONTHS, full: false });
  const histories = [
    await actions.loadKindHistory(FIVE_MONTHS.map(({ date }) => date)),
    await actions.loadAccountHistory('Cash'),
  ];
  expect(histories.map((points) => points.map(({ date }) => date))).toEqual(
    Array(2).fill(['2026-12-01', '2026-11-01', '2026-10-01']),
  );
});

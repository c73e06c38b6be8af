const { endingUnderHeap, times } = require('./support');
const { settings, createdAt, accounts } = require('../fixtures/released/3/backup.json');

const STAMP = '"format":"net-worth-backup","version":3';

const backup = (parts) =>
  `{${STAMP},${JSON.stringify({ createdAt, settings, accounts: [], snapshots: [], ...parts }).slice(1)}`;
const withSettings = (changed) => backup({ settings: { ...settings, ...changed } });

test.each([
  ['100,000 empty accounts', () => backup({ accounts: times(100_000, () => ({})) }), /^backupCutOff/],
  [
    '4 million accounts that are numbers',
    () => backup({ accounts: Array(4e6).fill(0) }),
    /^backupBadAccount/,
  ],
  ['4 million snapshots that are numbers', () => backup({ snapshots: Array(4e6).fill(0) }), /^backupDamaged/],
  [
    '4 million bad reminders',
    () => withSettings({ reminderRecord: Array(4e6).fill(0) }),
    /^backupBadSettings/,
  ],
  [
    '700,000 bad switches',
    () => withSettings({ liquidOverrides: Object.fromEntries(times(7e5, (n) => [`a${n}`, 1])) }),
    /^backupBadSettings/,
  ],
  [
    'nesting five million deep',
    () => `{${STAMP},"accounts":${'['.repeat(4.75e6)}${']'.repeat(4.75e6)}}`,
    /^backupCutOff/,
  ],
])('%s', (_, text, ending) => expect(endingUnderHeap(192, 'backup', text())).toMatch(ending));

test('the largest backup is read within 512 MB, with text that is not ASCII', () => {
  const lines = times(1000, () => [crypto.randomUUID(), 'Ж', 'cash', '1.00']);
  const snapshots = times(1740, (n) => ({
    id: `s${n}`,
    date: new Date(Date.UTC(2020, 0, n)).toJSON().slice(0, 10),
    currency: 'EUR',
    note: '',
    createdAt,
    netWorth: '1000.00',
    lines,
  }));
  const text = backup({ accounts, snapshots });
  expect(Math.ceil(Buffer.byteLength(text) / 2 ** 20)).toBe(100);
  expect(endingUnderHeap(512, 'backup', text)).toMatch('1740000 balances');
});

/** Invented households, the same for the same seed, as a backup file or a spreadsheet. */

// Name, kind, starting balance, and its drift and noise per month.
const ACCOUNTS = [
  ['Current account', 'cash', 3_200, 0.002, 0.2],
  ['Pension', 'investment', 62_000, 0.009, 0.03],
  ['Flat', 'real_estate', 280_000, 0.002, 0.002],
  ['Mortgage', 'mortgage', 231_000, -0.003, 0],
  ['Visa', 'credit_card', 900, 0, 0.3],
  ['Savings', 'cash', 21_000, 0.008, 0.02],
  ['Index funds', 'investment', 24_000, 0.014, 0.05],
  ['Estate car', 'vehicle', 31_000, -0.009, 0],
  ['Bitcoin', 'crypto', 9_000, 0.012, 0.2],
  ['Student loan', 'loan', 18_000, -0.015, 0],
];

function random(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const decimal = (cents) => `${cents < 0 ? '-' : ''}${(Math.abs(cents) / 100).toFixed(2)}`;
const isDebt = (kind) => ['mortgage', 'loan', 'credit_card', 'other_debt'].includes(kind);
const worth = (lines) => lines.reduce((sum, { kind, cents }) => sum + (isDebt(kind) ? -cents : cents), 0);
const idOf = (prefix, index) => `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** Monthly snapshots up to last month's; weekly when there are more than ten years of months. */
function household({ accounts: accountCount, snapshots: snapshotCount, seed = 7, today = new Date() }) {
  const next = random(seed);
  const isWeekly = snapshotCount > 120;
  const accounts = Array.from({ length: accountCount }, (_, index) => {
    const [name, kind, start, drift, noise] = ACCOUNTS[index % ACCOUNTS.length];
    const round = Math.floor(index / ACCOUNTS.length);
    return {
      id: idOf('acc00000', index),
      name: round ? `${name} ${round + 1}` : name,
      kind,
      cents: start * (100 + 7 * round),
      drift,
      noise,
    };
  });
  const move = () =>
    accounts.map((account) => {
      const change = (account.drift + (next() - 0.5) * account.noise) / (isWeekly ? 8 : 1);
      account.cents = Math.round(account.cents * (1 + change));
      return { ...account };
    });
  const [year, month] = [today.getFullYear(), today.getMonth()];
  const snapshots = Array.from({ length: snapshotCount }, (_, index) => {
    const back = snapshotCount - index - 1;
    const time = isWeekly ? Date.UTC(year, month - 1, 1 - 7 * back) : Date.UTC(year, month - 1 - back, 1);
    return { id: idOf('5a000000', index), date: new Date(time).toJSON().slice(0, 10), lines: move() };
  });
  return { snapshots, live: move(), asOf: new Date(Date.UTC(year, month, 1)).toJSON().slice(0, 10) };
}

/** In the file format of version 1, so every use also takes the upgrade. */
function toBackup({ snapshots, live, asOf }, settings = {}) {
  const createdAt = `${asOf}T00:00:00.000Z`;
  return JSON.stringify({
    format: 'net-worth-backup',
    version: 1,
    createdAt,
    settings: {
      baseCurrency: 'EUR',
      reminderEnabled: false,
      reminderEnabledAt: null,
      reminderOffered: true,
      reminderFrequency: 'monthly',
      reminderWeekday: 7,
      reminderDay: 1,
      reminderFirstMonth: 1,
      reminderTime: '09:00',
      ...settings,
    },
    accounts: live.map(({ id, name, kind, cents }, sortOrder) => {
      const dates = { balanceAsOf: asOf, createdAt, updatedAt: createdAt };
      return { id, name, kind, balance: decimal(cents), note: '', archived: false, sortOrder, ...dates };
    }),
    snapshots: snapshots.map(({ id, date, lines }) => ({
      id,
      date,
      currency: settings.baseCurrency ?? 'EUR',
      note: '',
      createdAt: `${date}T09:00:00.000Z`,
      netWorth: decimal(worth(lines)),
      lines: lines.map((line) => [line.id, line.name, line.kind, decimal(line.cents)]),
    })),
  });
}

function toCsv({ snapshots, live }) {
  const rows = snapshots.map(({ date, lines }) => [date, ...lines.map((line) => decimal(worth([line])))]);
  return [['Date', ...live.map(({ name }) => name)], ...rows].map((row) => row.join()).join('\n');
}

module.exports = { household, toBackup, toCsv };

import { kindTotalsOf } from '@/domain/totals';
import { applyChange, NOTHING_STORED } from '@/services/repository/applyChange';

function createSideFiles() {
  const folders = new Map();
  return {
    has: async (folder, name) => folders.get(folder)?.[name] !== undefined,
    read: async (folder, name) => folders.get(folder)[name],
    write: async (folder, name, text) => void folders.set(folder, { ...folders.get(folder), [name]: text }),
    remove: async (folder) => void folders.delete(folder),
  };
}

/** One contract test holds it and SQLite to the same behaviour. */
export function createMemoryRepository() {
  let stored = NOTHING_STORED;
  let linesById = new Map();
  let failing = false;

  const snapshotsSince = (since) =>
    stored.snapshots
      .filter((snapshot) => snapshot.date >= since)
      .map((snapshot) => ({ ...snapshot, lines: linesById.get(snapshot.id) ?? [] }));

  return {
    failNextWrite() {
      failing = true;
    },

    load: async () => stored,

    async commit(change) {
      if (failing) {
        failing = false;
        throw new Error('The write failed');
      }
      const next = applyChange(stored, change);
      if (new Set(next.snapshots.map(({ date }) => date)).size < next.snapshots.length) {
        throw new Error('Two snapshots share a date');
      }
      const written = new Map(change.snapshots?.map(({ id, lines }) => [id, lines]));
      linesById = new Map(next.snapshots.map(({ id }) => [id, written.get(id) ?? linesById.get(id) ?? []]));
      const recentLines = new Map([...linesById].slice(0, 2));
      stored = { ...next, recentLines };
    },

    lines: async (snapshotId) => linesById.get(snapshotId) ?? [],

    kindHistory: async (dates) =>
      snapshotsSince('')
        .filter(({ date }) => dates.includes(date))
        .map(({ date, lines }) => ({ date, byKind: kindTotalsOf(lines) })),

    accountHistory: async (accountId, since) =>
      snapshotsSince(since).flatMap(({ date, lines }) =>
        lines
          .filter((line) => line.accountId === accountId)
          .map(({ kind, balance }) => ({ date, kind, balance })),
      ),

    accountSpans: async (accountIds, until) =>
      new Map(
        accountIds.flatMap((id) => {
          const held = snapshotsSince('')
            .map(({ date, lines }) => [date, lines.find(({ accountId }) => accountId === id)])
            .filter(([date, line]) => date <= until && line);
          const [first, firstLine] = held.at(-1) ?? [];
          return first ? [[id, { first, firstLine, last: held[0][0] }]] : [];
        }),
      ),

    fullSnapshots: async (since, _onProgress, until = '9999') =>
      snapshotsSince(since).filter(({ date }) => date <= until),
    async measureLines(exceptIds) {
      const lines = [...linesById].flatMap(([id, own]) => (exceptIds.includes(id) ? [] : own));
      const text = lines
        .map((line) => JSON.stringify(line.accountId) + JSON.stringify(line.accountName))
        .join('');
      return { count: lines.length, bytes: new TextEncoder().encode(text).length };
    },
    isIntact: async () => true,
    salvage: async () => null,
    sideFiles: createSideFiles(),
  };
}

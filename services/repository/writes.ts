import type { SQLiteDatabase } from 'expo-sqlite';

import type { Account } from '@/domain/account';
import { factorToJson } from '@/domain/factor';
import type { FullSnapshot, SnapshotLine } from '@/domain/snapshot';
import { kindTotalsOf } from '@/domain/totals';
import { inChunks, stage, type OnProgress } from '@/utils/chunks';

import { run } from './connection';
import { selectJson } from './rows';
import type { Change } from './types';

/** Each column by name, with the way to get it from an item, so their order in the table does not matter. */
type Columns<Item> = Record<string, (item: Item) => string | number | null>;

// Rows travel as one JSON array per statement. That takes one call however many there are, and never binds a
// bigint, which iOS would store as NULL.
async function putRows<Item>(
  db: SQLiteDatabase,
  into: string,
  columns: Columns<Item>,
  items: readonly Item[],
): Promise<void> {
  if (items.length === 0) return;
  const getters = Object.values(columns);
  const values = getters.map((_, index) => `value ->> ${index}`);
  await run(
    db,
    `${into} (${Object.keys(columns).join()}) SELECT ${values.join()} FROM json_each(?)`,
    JSON.stringify(items.map((item) => getters.map((get) => get(item)))),
  );
}

const ACCOUNT_COLUMNS: Columns<Account> = {
  id: (account) => account.id,
  name: (account) => account.name,
  kind: (account) => account.kind,
  balance: (account) => Number(account.balance),
  note: (account) => account.note,
  archived: (account) => Number(account.archived),
  sort_order: (account) => account.sortOrder,
  balance_as_of: (account) => account.balanceAsOf,
  valued_on: (account) => account.valuedOn,
  factor_since: (account) => account.factorSince,
  factor_mode: ({ factor }) => factor && factor.mode,
  factor_value: ({ factor }) => factor && String(factor.value),
  factor_price: ({ factor }) => factor && String(factor.price),
  created_at: (account) => account.createdAt,
  updated_at: (account) => account.updatedAt,
};

const SNAPSHOT_COLUMNS: Columns<FullSnapshot> = {
  id: (snapshot) => snapshot.id,
  date: (snapshot) => snapshot.date,
  currency: (snapshot) => snapshot.currency,
  note: (snapshot) => snapshot.note,
  created_at: (snapshot) => snapshot.createdAt,
  total_assets: (snapshot) => String(snapshot.totalAssets),
  total_liabilities: (snapshot) => String(snapshot.totalLiabilities),
  kind_totals: ({ lines }) =>
    JSON.stringify(kindTotalsOf(lines), (_, value) => (typeof value === 'bigint' ? String(value) : value)),
};

const LINE_COLUMNS: Columns<{ snapshotId: string; position: number; line: SnapshotLine }> = {
  snapshot_id: ({ snapshotId }) => snapshotId,
  account_id: ({ line }) => line.accountId,
  position: ({ position }) => position,
  account_name: ({ line }) => line.accountName,
  kind: ({ line }) => line.kind,
  balance: ({ line }) => Number(line.balance),
  factor: ({ line }) => (line.factor ? JSON.stringify(factorToJson(line.factor)) : null),
};

async function putSnapshots(db: SQLiteDatabase, snapshots: FullSnapshot[]): Promise<void> {
  await deleteSnapshots(
    db,
    snapshots.map(({ id }) => id),
  );
  await putRows(db, 'INSERT INTO snapshots', SNAPSHOT_COLUMNS, snapshots);
  const lines = snapshots.flatMap((snapshot) =>
    snapshot.lines.map((line, position) => ({ snapshotId: snapshot.id, position, line })),
  );
  await putRows(db, 'INSERT INTO snapshot_lines', LINE_COLUMNS, lines);
}

const deleteSnapshots = (db: SQLiteDatabase, ids: string[]): Promise<unknown> =>
  run(db, 'DELETE FROM snapshots WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));

/** Zeroing a long history takes about as long as writing it, so it too goes in pieces. */
async function clear(db: SQLiteDatabase, onProgress: OnProgress): Promise<void> {
  const sizes = await selectJson<[id: string, lineCount: number][]>(
    db,
    `SELECT json_group_array(json_array(snapshot_id, size))
     FROM (SELECT snapshot_id, count(*) AS size FROM snapshot_lines GROUP BY snapshot_id)`,
  );
  await inChunks(
    sizes,
    ([, lineCount]) => lineCount,
    async (chunk) =>
      void (await deleteSnapshots(
        db,
        chunk.map(([id]) => id),
      )),
    onProgress,
  );
  await db.execAsync(`
    DELETE FROM snapshot_lines;
    DELETE FROM snapshots;
    DELETE FROM accounts;
    DELETE FROM documents WHERE name <> 'entitlement';`);
}

/** The caller holds the transaction. */
export async function writeChange(
  db: SQLiteDatabase,
  change: Change,
  onProgress?: OnProgress,
): Promise<void> {
  const clearedAt = change.clear ? 0.3 : 0;
  if (change.clear) await clear(db, stage(onProgress, 0, clearedAt));
  if (change.deleteAccountId) await run(db, 'DELETE FROM accounts WHERE id = ?', change.deleteAccountId);
  if (change.deleteSnapshotId) await run(db, 'DELETE FROM snapshots WHERE id = ?', change.deleteSnapshotId);
  await putRows(db, 'REPLACE INTO accounts', ACCOUNT_COLUMNS, change.accounts ?? []);
  await inChunks(
    change.snapshots ?? [],
    (snapshot) => snapshot.lines.length,
    (chunk) => putSnapshots(db, chunk),
    stage(onProgress, clearedAt, 1),
  );
  if (change.relabelSnapshot) {
    const { id, date, note } = change.relabelSnapshot;
    await run(db, 'UPDATE snapshots SET date = ?, note = ? WHERE id = ?', date, note, id);
  }
  const documents = (['settings', 'entitlement', 'drafts'] as const).filter((name) => change[name]);
  await putRows(
    db,
    'REPLACE INTO documents',
    { name: (name) => name, value: (name) => JSON.stringify(change[name]) },
    documents,
  );
}

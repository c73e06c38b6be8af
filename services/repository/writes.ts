import type { SQLiteDatabase } from 'expo-sqlite';

import type { Account } from '@/domain/account';
import type { FullSnapshot } from '@/domain/snapshot';
import { kindTotalsOf } from '@/domain/totals';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { run } from './connection';
import type { Change } from './types';

// Rows travel as one JSON array per statement. That takes one call however many there are, and never binds a
// bigint, which iOS would store as NULL.
async function putRows(db: SQLiteDatabase, into: string, rows: (string | number)[][]): Promise<void> {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`);
  if (columns) await run(db, `${into} SELECT ${columns.join()} FROM json_each(?)`, JSON.stringify(rows));
}

const accountRow = (account: Account): (string | number)[] => [
  account.id,
  account.name,
  account.kind,
  Number(account.balance),
  account.note,
  Number(account.archived),
  account.sortOrder,
  account.balanceAsOf,
  account.createdAt,
  account.updatedAt,
];

const snapshotRow = (snapshot: FullSnapshot): string[] => [
  snapshot.id,
  snapshot.date,
  snapshot.currency,
  snapshot.note,
  snapshot.createdAt,
  String(snapshot.totalAssets),
  String(snapshot.totalLiabilities),
  JSON.stringify(kindTotalsOf(snapshot.lines), (_, value) =>
    typeof value === 'bigint' ? String(value) : value,
  ),
];

const lineRows = ({ id, lines }: FullSnapshot): (string | number)[][] =>
  lines.map((line, position) => [
    id,
    line.accountId,
    position,
    line.accountName,
    line.kind,
    Number(line.balance),
  ]);

async function putSnapshots(db: SQLiteDatabase, snapshots: FullSnapshot[]): Promise<void> {
  const ids = JSON.stringify(snapshots.map((snapshot) => snapshot.id));
  await run(db, 'DELETE FROM snapshots WHERE id IN (SELECT value FROM json_each(?))', ids);
  await putRows(db, 'INSERT INTO snapshots', snapshots.map(snapshotRow));
  await putRows(db, 'INSERT INTO snapshot_lines', snapshots.flatMap(lineRows));
}

const CLEAR = `
  DELETE FROM snapshot_lines;
  DELETE FROM snapshots;
  DELETE FROM accounts;
  DELETE FROM documents WHERE name <> 'entitlement';`;

/** The caller holds the transaction. */
export async function writeChange(
  db: SQLiteDatabase,
  change: Change,
  onProgress?: OnProgress,
): Promise<void> {
  if (change.clear) await db.execAsync(CLEAR);
  if (change.deleteAccountId) await run(db, 'DELETE FROM accounts WHERE id = ?', change.deleteAccountId);
  if (change.deleteSnapshotId) await run(db, 'DELETE FROM snapshots WHERE id = ?', change.deleteSnapshotId);
  await putRows(db, 'REPLACE INTO accounts', change.accounts?.map(accountRow) ?? []);
  await inChunks(
    change.snapshots ?? [],
    (snapshot) => snapshot.lines.length,
    (chunk) => putSnapshots(db, chunk),
    onProgress,
  );
  if (change.relabelSnapshot) {
    const { id, date, note } = change.relabelSnapshot;
    await run(db, 'UPDATE snapshots SET date = ?, note = ? WHERE id = ?', date, note, id);
  }
  const documents = (['settings', 'entitlement', 'drafts'] as const).filter((name) => change[name]);
  await putRows(
    db,
    'REPLACE INTO documents',
    documents.map((name) => [name, JSON.stringify(change[name])]),
  );
}

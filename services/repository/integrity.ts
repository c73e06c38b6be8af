import type { SQLiteDatabase } from 'expo-sqlite';

import { isDamage, selectRow } from './connection';

/** Undefined where damage stops the read. Any other failure may pass, and is thrown. */
export const unlessDamaged = <Value>(read: Promise<Value>): Promise<Value | undefined> =>
  read.catch((error: unknown) => (isDamage(error) ? undefined : Promise.reject(error)));

const NEXT_TOTALS = `
  SELECT max(rowid) AS lastRowid, min(addsUp IS 1) AS addUp FROM (
    SELECT rowid, (
      SELECT min(coalesce(kind_totals ->> kind, '0') = CAST(total AS TEXT))
        AND total_assets = CAST(sum(iif(side = 'asset', total, 0)) AS TEXT)
        AND total_liabilities = CAST(sum(iif(side = 'asset', 0, total)) AS TEXT)
      FROM (SELECT kind, sum(balance) AS total FROM snapshot_lines WHERE snapshot_id = snapshots.id GROUP BY kind)
      JOIN kinds USING (kind)
    ) AS addsUp FROM snapshots WHERE rowid > ? ORDER BY rowid LIMIT 20
  )`;

const STRUCTURE_FAULT = `
  SELECT 1 FROM pragma_integrity_check WHERE integrity_check <> 'ok'
  UNION ALL SELECT 1 FROM pragma_foreign_key_check LIMIT 1`;

/** It changes nothing, but fails if the file's header no longer allows writing. */
const EMPTY_WRITE = 'DELETE FROM documents WHERE 0';

/** Goes in short turns, so that a screen's read never waits long. The last finds the file already in the cache. */
export async function isIntact(
  takeTurn: <Result>(job: (db: SQLiteDatabase) => Promise<Result>) => Promise<Result>,
): Promise<boolean> {
  for (let after = 0; ;) {
    const totals = await takeTurn((db) =>
      selectRow<{ lastRowid: number | null; addUp: number }>(db, NEXT_TOTALS, String(after)),
    );
    if (!totals?.lastRowid) break;
    if (!totals.addUp || totals.lastRowid <= after) return false;
    after = totals.lastRowid;
  }
  return !(await takeTurn((db) => db.execAsync(EMPTY_WRITE).then(() => selectRow(db, STRUCTURE_FAULT))));
}

import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { databaseFile } from './databaseFile';
import { MIGRATIONS } from './migrations';
import { DATABASE_NAME, OpenError } from './types';

/** `secure_delete` zeroes removed rows. There is no write-ahead log, which would keep them readable. */
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

/** expo-sqlite's own shortcuts hide a statement's failure behind that of their clean-up. */
async function withStatement<Result>(
  db: SQLiteDatabase,
  sql: string,
  work: (statement: SQLiteStatement) => Promise<Result>,
): Promise<Result> {
  const statement = await db.prepareAsync(sql);
  try {
    return await work(statement);
  } finally {
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export const run = (db: SQLiteDatabase, sql: string, ...params: string[]): Promise<unknown> =>
  withStatement(db, sql, (statement) => statement.executeAsync(params));

/** Only for reads: asking a finished write for a row would run it again. */
export const selectRow = <Row>(db: SQLiteDatabase, sql: string, ...params: string[]): Promise<Row | null> =>
  withStatement(db, sql, async (statement) => (await statement.executeAsync<Row>(params)).getFirstAsync());

/** Only one may run at a time on a connection; the repository's queue sees to that. */
export async function inTransaction<Result>(
  db: SQLiteDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second ROLLBACK would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function migrate(db: SQLiteDatabase, migrations: readonly string[]): Promise<void> {
  const row = await selectRow<{ user_version: number }>(db, 'PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new OpenError('newer');
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(db, () => db.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}

const DAMAGE = /malformed|not a database|corrupt|no such (table|column)|already exists/i;

/** Goes by SQLite's messages, because its error codes arrive garbled on Android. */
export function asOpenError(error: unknown): OpenError {
  if (error instanceof OpenError) return error;
  // A `SyntaxError` comes from a stored value that does not parse.
  const isDamage = error instanceof SyntaxError || DAMAGE.test(String(error));
  return new OpenError(isDamage ? 'damaged' : 'unavailable', error);
}

export async function openConnection(): Promise<SQLiteDatabase> {
  await databaseFile.claim();
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    await db.execAsync(PRAGMAS);
    await migrate(db, MIGRATIONS);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

import { type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { databaseFolder } from './databaseFolder';
import { MIGRATIONS } from './migrations';
import { OpenError } from './types';

/**
 * `secure_delete` zeroes removed rows. There is no write-ahead log or temporary file, which would keep them readable.
 * The cache may grow to 32 MB, so that a job on the whole history reads and writes each page once.
 */
const PRAGMAS = `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;`;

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

export const versionOf = async (db: SQLiteDatabase): Promise<number> =>
  (await selectRow<{ user_version: number }>(db, 'PRAGMA user_version'))?.user_version ?? 0;

export async function migrate(db: SQLiteDatabase, migrations: readonly string[]): Promise<void> {
  const version = await versionOf(db);
  if (version > migrations.length) throw new OpenError('newer');
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(db, () => db.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}

const DAMAGE =
  /malformed|not a database|corrupt|unsupported file format|readonly database|no such|unknown function|already exists|duplicate column|mismatch|JSON|integer overflow|too big/i;

/** Goes by SQLite's messages, because its error codes arrive garbled on Android. */
export const isDamage = (error: unknown): boolean =>
  error instanceof OpenError ? error.reason === 'damaged' : DAMAGE.test(String(error));

/** While opening, only a migration writes, and only a damaged row makes it break a constraint. */
export const asOpenError = (error: unknown): OpenError =>
  error instanceof OpenError
    ? error
    : new OpenError(
        isDamage(error) || /constraint failed/.test(String(error)) ? 'damaged' : 'unavailable',
        error,
      );

/** To SQLite an empty file is a new database. This mark tells one that is being made from one that was cut to nothing. */
const BEING_MADE = 'being-made';

const markAsBeingMade = (): Promise<void> => databaseFolder.write(BEING_MADE, BEING_MADE, '');

export async function openConnection(): Promise<SQLiteDatabase> {
  await databaseFolder.claim();
  const [exists, isMarked] = await Promise.all([
    databaseFolder.hasDatabase(),
    databaseFolder.has(BEING_MADE, BEING_MADE),
  ]);
  if (!exists) await markAsBeingMade();
  const isBeingMade = isMarked || !exists;
  const db = await databaseFolder.openDatabase();
  try {
    await db.execAsync(PRAGMAS);
    if (!isBeingMade && (await versionOf(db)) === 0) throw new OpenError('damaged');
    await migrate(db, MIGRATIONS);
    if (isBeingMade) await databaseFolder.remove(BEING_MADE);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** The database must be closed. */
export async function setDatabaseAside(): Promise<void> {
  await databaseFolder.setDatabaseAside();
  await markAsBeingMade();
}

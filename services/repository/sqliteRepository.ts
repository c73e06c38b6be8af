import type { SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from '@/utils/queue';

import { asOpenError, inTransaction, isDamage, openConnection, setDatabaseAside } from './connection';
import { databaseFolder } from './databaseFolder';
import { isIntact, unlessDamaged } from './integrity';
import {
  measureLines,
  readAccountHistory,
  readAccountSpans,
  readFullSnapshots,
  readKindHistory,
  readLines,
  readStored,
} from './reads';
import { isWhole, salvage } from './salvage';
import { OpenError, type Repository } from './types';
import { writeChange } from './writes';

/** One connection behind one queue, so transactions never overlap and a read never sees half a write. */
export function createSqliteRepository(): Repository {
  const queue = createQueue();
  let open: SQLiteDatabase | null = null;
  /** A write may well succeed on a damaged file, and would destroy what is left in it. */
  let isDamaged = false;

  const connection = async (): Promise<SQLiteDatabase> => (open ??= await openConnection());

  const read = <Result>(job: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> =>
    queue(async () => job(await connection()));

  async function close(): Promise<void> {
    await open?.closeAsync();
    open = null;
  }

  async function startAfresh(): Promise<void> {
    await close();
    await setDatabaseAside();
    isDamaged = false;
  }

  const write: Repository['commit'] = async (change, onProgress) => {
    if (isDamaged) throw new OpenError('damaged');
    const db = await connection();
    return inTransaction(db, () => writeChange(db, change, onProgress));
  };

  return {
    load: () =>
      queue(async () => {
        try {
          const stored = await readStored(await connection());
          isDamaged = false;
          return stored;
        } catch (error) {
          throw asOpenError(error);
        }
      }),

    commit: (change, onProgress) =>
      queue(async () => {
        try {
          return await write(change, onProgress);
        } catch (error) {
          if (!change.clear || !isDamage(error)) throw error;
          await startAfresh();
          return write(change, onProgress);
        }
      }),

    isIntact: async () => (await unlessDamaged(isIntact(read))) ?? false,

    salvage: (isKnownDamaged) =>
      queue(async () => {
        await close();
        const db = await databaseFolder.openDatabase();
        const found = await salvage(db).finally(() => db.closeAsync());
        isDamaged ||= isKnownDamaged || !isWhole(found);
        return isDamaged ? found : null;
      }),

    lines: (snapshotId) => read((db) => readLines(db, snapshotId)),
    kindHistory: (dates) => read((db) => readKindHistory(db, dates)),
    accountHistory: (accountId, since) => read((db) => readAccountHistory(db, accountId, since)),
    accountSpans: (accountIds, until) => read((db) => readAccountSpans(db, accountIds, until)),
    fullSnapshots: (...range) => read((db) => readFullSnapshots(db, ...range)),
    measureLines: (exceptIds) => read((db) => measureLines(db, exceptIds)),
    sideFiles: databaseFolder,
  };
}

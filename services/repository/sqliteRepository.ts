import type { SQLiteDatabase } from 'expo-sqlite';

import { createQueue } from '@/utils/queue';

import { asOpenError, inTransaction, openConnection } from './connection';
import { databaseFile } from './databaseFile';
import {
  measureLines,
  readAccountHistory,
  readAccountSpans,
  readFullSnapshots,
  readKindHistory,
  readLines,
  readStored,
} from './reads';
import type { Repository } from './types';
import { writeChange } from './writes';

/** One connection behind one queue, so transactions never overlap and a read never sees half a write. */
export function createSqliteRepository(): Repository {
  const queue = createQueue();
  let open: SQLiteDatabase | null = null;
  /** A write may well succeed on a file that cannot be loaded, and would destroy what is left in it. */
  let loadFoundDamage = false;

  const connection = async (): Promise<SQLiteDatabase> => (open ??= await openConnection());

  const read = <Result>(job: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> =>
    queue(async () => job(await connection()));

  async function startAfresh(): Promise<void> {
    await open?.closeAsync();
    open = null;
    await databaseFile.setAside();
    loadFoundDamage = false;
  }

  const write: Repository['commit'] = async (change, onProgress) => {
    const db = await connection();
    return inTransaction(db, () => writeChange(db, change, onProgress));
  };

  return {
    load: () =>
      queue(async () => {
        try {
          const stored = await readStored(await connection());
          loadFoundDamage = false;
          return stored;
        } catch (error) {
          const failure = asOpenError(error);
          loadFoundDamage ||= failure.reason === 'damaged';
          throw failure;
        }
      }),

    commit: (change, onProgress) =>
      queue(async () => {
        if (change.clear && loadFoundDamage) await startAfresh();
        try {
          return await write(change, onProgress);
        } catch (error) {
          if (!change.clear || asOpenError(error).reason !== 'damaged') throw error;
          await startAfresh();
          return write(change, onProgress);
        }
      }),

    lines: (snapshotId) => read((db) => readLines(db, snapshotId)),
    kindHistory: (dates) => read((db) => readKindHistory(db, dates)),
    accountHistory: (accountId, since) => read((db) => readAccountHistory(db, accountId, since)),
    accountSpans: (accountIds, until) => read((db) => readAccountSpans(db, accountIds, until)),
    fullSnapshots: (since, onProgress) => read((db) => readFullSnapshots(db, since, onProgress)),
    measureLines: (exceptIds) => read((db) => measureLines(db, exceptIds)),
    discardSetAside: () => databaseFile.discardSetAside(),
  };
}

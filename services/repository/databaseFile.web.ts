import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, OpenError, type DatabaseFile } from './types';

/** expo-sqlite keeps a pool of files with random names in this folder of the origin's file system. */
const POOL = 'expo-sqlite';
const SHELF = 'set-aside';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;

let claimed = false;

/** Only one tab can open the database, and SQLite's worker never recovers from being second. */
const holdLockForGood = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((cause) => reject(new OpenError('busy', cause)));
  });

export const databaseFile: DatabaseFile = {
  async claim() {
    if (claimed) return;
    await holdLockForGood();
    claimed = true;
  },

  async setAside() {
    const root = await navigator.storage.getDirectory();
    const shelf = await root.getDirectoryHandle(SHELF, { create: true });
    const destination = await shelf.getDirectoryHandle(String(Date.now()), { create: true });
    for await (const entry of (await root.getDirectoryHandle(POOL)).values()) {
      if (entry.kind !== 'file') continue;
      const copy = await destination.getFileHandle(entry.name, { create: true });
      await (await entry.getFile()).stream().pipeTo(await copy.createWritable());
    }
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  async discardSetAside() {
    const root = await navigator.storage.getDirectory();
    await root.getDirectoryHandle(SHELF, { create: true });
    await root.removeEntry(SHELF, { recursive: true });
  },
};

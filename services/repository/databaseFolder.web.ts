import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, OpenError, SET_ASIDE, type DatabaseFolder } from './types';

/** expo-sqlite keeps a pool of files with random names in this folder of the origin's file system. */
const POOL = 'expo-sqlite';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 1500;
/** That page's worker lives on while it is in the middle of a statement. */
const WORKER_WAIT_MS = 10_000;
const WORKER_POLL_MS = 100;

let holdsLock = false;
let hasWorkerStarted = false;
let hasWorkerFailed = false;

const subfolderHandle = async (name: string, create = false): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create });

const fileHandle = async (subfolder: string, name: string, create = false): Promise<FileSystemFileHandle> =>
  (await subfolderHandle(subfolder, create)).getFileHandle(name, { create });

/** Whether the request succeeds, where the named error means no. */
const succeeds = (request: Promise<unknown>, refusal = 'NotFoundError'): Promise<boolean> =>
  request.then(
    () => true,
    (error: Error) => error.name !== refusal && Promise.reject(error),
  );

async function poolFiles(): Promise<FileSystemFileHandle[]> {
  const files = [];
  for await (const entry of (await subfolderHandle(POOL, true)).values())
    if (entry.kind === 'file') files.push(entry);
  return files;
}

const holdLockForGood = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch((cause) => reject(new OpenError('busy', cause)));
  });

async function waitForEarlierWorker(): Promise<void> {
  const [file] = await poolFiles();
  const tryWriting = async (): Promise<void> => (await file?.createWritable())?.abort();
  for (
    let waited = 0;
    !(await succeeds(tryWriting(), 'NoModificationAllowedError'));
    waited += WORKER_POLL_MS
  ) {
    if (waited > WORKER_WAIT_MS) throw new OpenError('busy');
    await new Promise((resolve) => setTimeout(resolve, WORKER_POLL_MS));
  }
}

// SQLite's worker never recovers from finding its files in use. So it starts only once they are free, and
// a second try needs a new page.
export const databaseFolder: DatabaseFolder = {
  async claim() {
    if (!holdsLock) await holdLockForGood();
    holdsLock = true;
  },

  hasDatabase: async () => (await poolFiles()).length > 0,

  async openDatabase() {
    if (hasWorkerFailed) location.reload();
    if (!hasWorkerStarted) await waitForEarlierWorker();
    hasWorkerStarted = true;
    return openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
      hasWorkerFailed = true;
      throw error;
    });
  },

  async setDatabaseAside() {
    const shelf = await subfolderHandle(SET_ASIDE, true);
    const destination = await shelf.getDirectoryHandle(String(Date.now()), { create: true });
    for (const entry of await poolFiles()) {
      const copy = await destination.getFileHandle(entry.name, { create: true });
      await (await entry.getFile()).stream().pipeTo(await copy.createWritable());
    }
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  has: (subfolder, name) => succeeds(fileHandle(subfolder, name)),
  read: async (subfolder, name) => (await (await fileHandle(subfolder, name)).getFile()).text(),

  async write(subfolder, name, text) {
    const file = await (await fileHandle(subfolder, name, true)).createWritable();
    await file.write(text);
    await file.close();
  },

  async remove(subfolder) {
    await succeeds((await navigator.storage.getDirectory()).removeEntry(subfolder, { recursive: true }));
  },
};

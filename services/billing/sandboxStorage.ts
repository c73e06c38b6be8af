import { File, Paths } from 'expo-file-system';

import type { SandboxStorage } from './sandboxBilling';

const fileFor = (key: string): File => new File(Paths.document, `${key}.json`);

/** Apart from the database, as a real store's records are, so that erasing data leaves them. */
export const sandboxStorage: SandboxStorage = {
  getItem: (key) => (fileFor(key).exists ? fileFor(key).textSync() : null),
  setItem: (key, value) => fileFor(key).write(value),
};

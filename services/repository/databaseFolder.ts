import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { privacy } from '@/modules/device-privacy';

import { DATABASE_NAME, SET_ASIDE, type DatabaseFolder } from './types';

/** expo-sqlite's folder on both systems, and the one that is kept out of cloud backups. */
const folder = (...inside: string[]): Directory => new Directory(Paths.document, 'SQLite', ...inside);

export const databaseFolder: DatabaseFolder = {
  async claim() {
    folder().create({ idempotent: true });
    await privacy?.excludeFromBackup(folder().uri);
  },

  hasDatabase: async () => new File(folder(), DATABASE_NAME).exists,
  openDatabase: () => openDatabaseAsync(DATABASE_NAME),

  async setDatabaseAside() {
    const destination = folder(SET_ASIDE, String(Date.now()));
    destination.create({ intermediates: true });
    // A journal left behind would be played back into the new database.
    for (const name of [`${DATABASE_NAME}-journal`, DATABASE_NAME]) {
      const file = new File(folder(), name);
      if (file.exists) await file.move(destination);
    }
  },

  has: async (subfolder, name) => new File(folder(subfolder), name).exists,
  read: (subfolder, name) => new File(folder(subfolder), name).text(),

  async write(subfolder, name, text) {
    const file = new File(folder(subfolder), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },

  async remove(subfolder) {
    if (folder(subfolder).exists) folder(subfolder).delete();
  },
};

import { Directory, File, Paths } from 'expo-file-system';

import { privacy } from '@/modules/device-privacy';

import { DATABASE_NAME, type DatabaseFile } from './types';

/** expo-sqlite's folder on both systems, and the one that is kept out of cloud backups. */
const folder = (): Directory => new Directory(Paths.document, 'SQLite');
const shelf = (): Directory => new Directory(folder(), 'set-aside');

export const databaseFile: DatabaseFile = {
  async claim() {
    folder().create({ idempotent: true });
    await privacy?.excludeFromBackup(folder().uri);
  },

  async setAside() {
    const destination = new Directory(shelf(), String(Date.now()));
    destination.create({ intermediates: true });
    // A journal left behind would be played back into the new database.
    for (const name of [`${DATABASE_NAME}-journal`, DATABASE_NAME]) {
      const file = new File(folder(), name);
      if (file.exists) await file.move(destination);
    }
  },

  async discardSetAside() {
    if (shelf().exists) shelf().delete();
  },
};

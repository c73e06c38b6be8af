import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

const OUTGOING = 'outgoing';
/** Where expo-document-picker puts its copies. */
const PICKED = 'DocumentPicker';

const APPLE_TYPES = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

function removeFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** The codes with which iOS and Android reject when the user picks no folder. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** iOS refuses a name that is taken, and an earlier backup must never be written over. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let free = name;
  for (let number = 2; taken.has(free); number += 1) free = name.replace(/\.\w+$/, `-${number}$&`);
  return free;
}

export const deviceFiles: Files = {
  async pick(read) {
    // Any type: cloud drives and mail apps label CSV and JSON in many ways.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    try {
      const file = new File(assets[0].uri);
      return await read({ bytes: file.size, text: () => file.text() });
    } finally {
      removeFromCache(PICKED);
    }
  },

  async save({ name, mimeType, text }) {
    const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) =>
      CANCELLED.includes(error.code) ? null : Promise.reject(error),
    );
    if (!folder) return false;
    const file = folder.createFile(freeName(folder, name), mimeType);
    try {
      file.write(text);
    } catch (error) {
      // Half a file would pass for a backup.
      file.delete();
      throw error;
    }
    return true;
  },

  async share({ name, mimeType, text }) {
    // The receiving app may read after the sheet closes, so a file stays until the next one replaces it.
    removeFromCache(OUTGOING);
    const file = new File(Paths.cache, OUTGOING, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  },

  clearCache: async () => [OUTGOING, PICKED].forEach(removeFromCache),
  keepStorage: async () => undefined,
};

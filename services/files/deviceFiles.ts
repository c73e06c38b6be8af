import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Files, OutgoingFile } from './types';

const OUTGOING = 'outgoing';
/** Where expo-document-picker puts its copies. */
const PICKED = 'DocumentPicker';

const APPLE_TYPES = { 'application/json': 'public.json', 'text/csv': 'public.comma-separated-values-text' };

/** In points. Android takes its margins from the page's own style. */
const APPLE_MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

function removeFromCache(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

function putInCache({ name, text }: OutgoingFile): string {
  removeFromCache(OUTGOING);
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  file.write(text);
  return file.uri;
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

  async save(file) {
    try {
      const options = {
        sourceUris: [putInCache(file)],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      };
      const [{ error }] = await saveDocuments(options);
      if (error) throw new Error(error);
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
      throw error;
    } finally {
      removeFromCache(OUTGOING);
    }
  },

  // The receiving app may read after the sheet closes, so the file stays until the next one replaces it.
  share: async (file) =>
    shareAsync(putInCache(file), { mimeType: file.mimeType, UTI: APPLE_TYPES[file.mimeType] }),

  // Given HTML, neither system writes a file. iOS rejects when the user cancels.
  print: (html) =>
    printAsync({ html, margins: APPLE_MARGINS }).catch((error: unknown) => {
      if (!isErrorWithCode(error) || error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),

  clearCache: async () => [OUTGOING, PICKED].forEach(removeFromCache),
  keepStorage: async () => undefined,
};

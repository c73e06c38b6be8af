import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

/** Time for the browser to start the download. */
const LINK_LIFE_MS = 60_000;

export const deviceFiles: Files = {
  async pick(read) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? read({ bytes: file.size, text: () => file.text() }) : null;
  },

  async save({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
    return true;
  },

  clearCache: async () => undefined,
  keepStorage: async () => void (await navigator.storage.persist()),
};

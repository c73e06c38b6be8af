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

  // expo-print would print the app's own page.
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },

  clearCache: async () => undefined,
  keepStorage: async () => void (await navigator.storage.persist()),
};

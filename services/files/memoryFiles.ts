import type { Files, OutgoingFile } from './types';

export interface MemoryFiles extends Files {
  /** The text of the file that the user will choose next. */
  chosen: string | null;
  shared: OutgoingFile[];
}

/** The stand-in for tests. */
export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    chosen: null,
    shared: [],
    async pick(read) {
      const { chosen } = files;
      return chosen === null ? null : read({ bytes: chosen.length, text: async () => chosen });
    },
    share: async (file) => void files.shared.push(file),
    clearCache: async () => void (files.shared = []),
    keepStorage: async () => undefined,
  };
  return files;
}

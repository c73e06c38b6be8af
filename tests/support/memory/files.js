export function createMemoryFiles() {
  const files = {
    chosen: null,
    saved: [],
    async pick(read) {
      const { chosen } = files;
      return chosen === null ? null : read({ bytes: chosen.length, text: async () => chosen });
    },
    save: async (file) => files.saved.push(file) > 0,
    clearCache: async () => undefined,
    keepStorage: async () => undefined,
  };
  return files;
}

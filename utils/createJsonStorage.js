/** JSON values over a store of texts. A missing key reads as null; `setMany` is one transaction. */
export function createJsonStorage(texts) {
  const storage = {
    async keys(prefix = '') {
      return (await texts.keys()).filter((key) => key.startsWith(prefix));
    },
    async getMany(keys) {
      if (keys.length === 0) return [];
      return (await texts.getMany(keys)).map((text) => JSON.parse(text ?? 'null'));
    },
    async setMany(entries) {
      if (entries.length === 0) return;
      await texts.setMany(entries.map(([key, value]) => [key, JSON.stringify(value ?? null)]));
    },
    async removeMany(keys) {
      if (keys.length > 0) await texts.removeMany(keys);
    },
    get: async (key) => (await storage.getMany([key]))[0],
    set: (key, value) => storage.setMany([[key, value]]),
    remove: (key) => storage.removeMany([key]),
  };
  return storage;
}

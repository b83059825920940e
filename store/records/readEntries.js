/** Stored values by key, with null for one that cannot be read: it must not take the others along. */
export const readEntries = (storage, keys) =>
  storage
    .getMany(keys)
    .catch(() => Promise.all(keys.map((key) => storage.get(key).catch(() => null))));

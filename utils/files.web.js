import { createStore, del, get, keys, set } from 'idb-keyval';
import { ApiError } from './ApiError.js';

const table = createStore('garage-files', 'files');
const objectUrls = new Map();
// Long enough for the browser to have begun the download.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function readPicked({ uri }) {
  try {
    return await (await fetch(uri)).arrayBuffer();
  } catch {
    throw new ApiError({ reason: 'file_lost' });
  }
}

export const pickedFormPart = async (picked) =>
  new File([await readPicked(picked)], picked.name ?? 'file', { type: picked.type ?? '' });

/** One account's files in IndexedDB. */
export function openFileStore(accountId) {
  const prefix = `${accountId}/`;
  const read = (name) => get(prefix + name, table);
  const write = (name, bytes, type) => set(prefix + name, new Blob([bytes], { type }), table);

  return {
    names: async () =>
      (await keys(table))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    has: async (name) => Boolean(await read(name)),
    async uri(name) {
      const key = prefix + name;
      const blob = await read(name);
      if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
      return objectUrls.get(key);
    },
    async keep(name, picked) {
      await write(name, await readPicked(picked), picked.type);
      // Asks the browser not to clear this origin's storage when the disk runs low.
      navigator.storage?.persist?.();
    },
    write,
    copy: async (from, to, fromAccountId = accountId) =>
      set(prefix + to, await get(`${fromAccountId}/${from}`, table), table),
    async remove(name) {
      await del(prefix + name, table);
      URL.revokeObjectURL(objectUrls.get(prefix + name));
      objectUrls.delete(prefix + name);
    },
    formPart: async (name, type) => new File([await read(name)], name, { type }),
    clearCopies: async () => {},
  };
}

/** Downloads `bytes`, or the local file at `uri`, under the given name. */
export async function offerFile({ bytes, uri, name, type }) {
  const href = bytes ? URL.createObjectURL(new Blob([bytes], { type })) : uri;
  Object.assign(document.createElement('a'), { href, download: name }).click();
  if (bytes) setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { createJsonStorage } from './createJsonStorage.js';

const table = createStore('garage-data', 'entries');

export const storage = createJsonStorage({
  keys: () => keys(table),
  getMany: (names) => getMany(names, table),
  setMany: (entries) => setMany(entries, table),
  removeMany: (names) => delMany(names, table),
});

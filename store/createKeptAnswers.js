import { experimental_createQueryPersister as createPersister } from '@tanstack/query-persist-client-core';
import { hashKey } from '@tanstack/react-query';
import { DAY } from '../domain/time.js';
import { accountPrefix } from './accountKeys.js';

export const KEPT_FOR = 90 * DAY;
export const MOST_KEPT = 100;
// Making room for several at once keeps a full store from being read at every write.
const KEPT_AFTER_EVICTION = 80;

export const asFirstPage = (answer) => ({ pages: [answer], pageParams: [null] });

export const isList = ([, , kind]) => kind === 'pages';

/** An entry holds the answer alone, and of a list only its first page. */
function serialize({ state: { data, dataUpdatedAt }, ...query }) {
  const kept = isList(query.queryKey) ? asFirstPage(data.pages[0]) : data;
  return { ...query, state: { data: kept, dataUpdatedAt } };
}

/**
 * One account's answers to `keepOffline` queries, whose keys are `[path, params, kind, accountId]`.
 * Nothing is written once `isSignedIn()` is false, since the account may have been erased.
 */
export function createKeptAnswers({ storage, accountId, isSignedIn }) {
  const prefix = `${accountPrefix(accountId)}answer`;
  const storedKeys = new Set();

  async function readAll(keyPrefix) {
    const keys = await storage.keys(keyPrefix);
    return (await storage.getMany(keys)).map((value, index) => [keys[index], value]);
  }

  const persister = createPersister({
    prefix,
    maxAge: KEPT_FOR,
    serialize,
    deserialize: (entry) => entry,
    storage: {
      getItem: storage.get,
      entries: () => readAll(prefix),
      async setItem(key, entry) {
        if (!isSignedIn()) return;
        await storage.set(key, entry);
        storedKeys.add(key);
      },
      removeItem: storage.remove,
    },
  });

  const write = (queryKey, state) =>
    persister.persistQuery({ queryKey, queryHash: hashKey(queryKey), state });

  /** Release 0.1.0 stored `{ answer, at }` under the text of the query's key. */
  async function carryOver() {
    const oldPrefix = `${accountPrefix(accountId)}query/`;
    for (const [key, { answer, at }] of await readAll(oldPrefix)) {
      const queryKey = JSON.parse(key.slice(oldPrefix.length));
      const state = { data: isList(queryKey) ? asFirstPage(answer) : answer, dataUpdatedAt: at };
      await write(queryKey, state);
      await storage.remove(key);
    }
  }

  async function evict() {
    await persister.persisterGc();
    const newestFirst = (await readAll(prefix))
      .sort(([, a], [, b]) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .map(([key]) => key);
    if (newestFirst.length > MOST_KEPT) {
      await storage.removeMany(newestFirst.splice(KEPT_AFTER_EVICTION));
    }
    storedKeys.clear();
    newestFirst.forEach((key) => storedKeys.add(key));
  }

  const carriedOver = carryOver().catch(console.warn);
  // Tidying waits for the first write, so that a start with no network reads only what it shows.
  let firstEviction;

  return {
    /** Resolves to `{ data, dataUpdatedAt }`, or to nothing. */
    async read(queryKey) {
      await carriedOver;
      return new Promise((resolve, reject) => {
        persister
          .retrieveQuery(hashKey(queryKey), ({ state }) => resolve(state))
          .then((data) => data === undefined && resolve(), reject);
      });
    },

    /** The keys of the stored queries whose path starts with `path`. */
    async keysUnder(path) {
      await carriedOver;
      const keys = await storage.keys(`${prefix}-["${path}`);
      return keys.map((key) => JSON.parse(key.slice(prefix.length + 1)));
    },

    async forgetUnder(path) {
      await carriedOver;
      const keys = await storage.keys(`${prefix}-["${path}`);
      await storage.removeMany(keys);
      keys.forEach((key) => storedKeys.delete(key));
    },

    async keep({ queryKey, state }) {
      await carriedOver;
      await (firstEviction ??= evict().catch(console.warn));
      await write(queryKey, state);
      if (storedKeys.size > MOST_KEPT) await evict();
    },
  };
}

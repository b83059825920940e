import { storage } from '../utils/storage';
import { createKeptAnswers } from './createKeptAnswers.js';
import { queryClient, underPaths } from './queryClient';
import { currentAccountId } from './session';

let open = null;

function answersOf(accountId) {
  if (open?.accountId !== accountId) {
    const isSignedIn = () => accountId === currentAccountId();
    open = { accountId, ...createKeptAnswers({ storage, accountId, isSignedIn }) };
  }
  return open;
}

/** The stored `{ data, dataUpdatedAt }` of a `keepOffline` query, if there is one. */
export const readKeptAnswer = (queryKey) => answersOf(queryKey[3]).read(queryKey);

export const keepAnswer = (query) => answersOf(query.queryKey[3]).keep(query);

export const keptKeysUnder = (path, accountId) => answersOf(accountId).keysUnder(path);

/** Drops every copy, stored or in memory, of the answers under `path`. */
export async function forgetAnswersUnder(path, accountId) {
  await answersOf(accountId).forgetUnder(path);
  await queryClient.resetQueries(underPaths([path]));
}

// The persister's own `persisterFn` is not used: it would pass a stored answer off as a fresh one.
queryClient.getQueryCache().subscribe(({ query, action }) => {
  const wasFetched = action?.type === 'success' && !action.manual;
  if (wasFetched && query.meta?.keepOffline) keepAnswer(query).catch(console.warn);
});

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { accountPrefix } from '../store/accountKeys.js';
import { deviceMillis } from '../store/clock';
import { requireConnection } from '../store/connection';
import { queryClient, refreshQueries } from '../store/queryClient';
import { currentAccountId, useAccountId } from '../store/session';
import { api } from '../utils/api';
import { isUnanswered } from '../utils/ApiError.js';
import { storage } from '../utils/storage';
import { useRealtimeEvent } from './useRealtimeEvent';

const keyTextOf = (kind, path, params, accountId) =>
  JSON.stringify([path, params ?? {}, kind, accountId]);
const storageKeyOf = (accountId, keyText) => `${accountPrefix(accountId)}query/${keyText}`;

/** The part that single and paged queries share. `toData` turns a stored answer into query data. */
function useServerSource(kind, path, options, toData) {
  const { params, refreshOn = [], keepOffline, keepPrevious, enabled = true, ...rest } = options;
  const accountId = useAccountId();
  const keyText = keyTextOf(kind, path, params, accountId);
  const queryKey = useMemo(() => JSON.parse(keyText), [keyText]);
  const storageKey = storageKeyOf(accountId, keyText);
  const active = Boolean(enabled && path && accountId);

  useRealtimeEvent(active ? refreshOn : [], () => refreshQueries({ queryKey, exact: true }));

  useEffect(() => {
    if (!keepOffline || !active) return;
    storage.get(storageKey).then((kept) => {
      const state = queryClient.getQueryState(queryKey);
      const refused = state?.error && !isUnanswered(state.error);
      if (!kept || !state || state.data !== undefined || refused) return;
      queryClient.setQueryData(queryKey, toData(kept.answer), { updatedAt: kept.at });
    }, console.warn);
  }, [keepOffline, active, storageKey, queryKey, toData]);

  async function queryFn({ pageParam: cursor, signal }) {
    requireConnection();
    const request = { params: cursor ? { ...params, cursor } : params, signal, accountId };
    const { data: answer } = await api.get(path, request);
    if (keepOffline && !cursor && accountId === currentAccountId()) {
      storage.set(storageKey, { answer, at: deviceMillis() }).catch(console.warn);
    }
    return answer;
  }

  return {
    queryKey,
    queryFn,
    enabled: active,
    meta: { live: refreshOn.length > 0 },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...rest,
  };
}

/** A refetch that finds no network is no error while there is something to show. */
function describe(query) {
  const isOffline = isUnanswered(query.error);
  const showsOldData = isOffline && query.data !== undefined;
  const error = showsOldData ? null : query.error;
  return { ...query, error, isError: Boolean(error), isOffline };
}

const asIs = (answer) => answer;
const asFirstPage = (answer) => ({ pages: [answer], pageParams: [null] });

/** `GET path`. Options: `params`, `refreshOn`, `keepOffline`, `keepPrevious`, and react-query's. */
export function useServerQuery(path, options = {}) {
  return describe(useQuery(useServerSource('one', path, options, asIs)));
}

/** The pages of `{ items, nextCursor }` as one list of `items`, with `loadMore`. */
export function useServerList(path, options = {}) {
  const query = useInfiniteQuery({
    ...useServerSource('pages', path, options, asFirstPage),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor ?? null,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    ...describe(query),
    items,
    firstPage: query.data?.pages[0],
    loadMore() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}

/** Adds a record just made to a `keepOffline` list, in case the network goes before the next fetch. */
export async function keepInList(path, params, record) {
  const accountId = currentAccountId();
  if (!accountId) return;
  const keyText = keyTextOf('pages', path, params, accountId);
  const storageKey = storageKeyOf(accountId, keyText);
  const kept = (await storage.get(storageKey))?.answer.items ?? [];
  const items = [...kept.filter(({ id }) => id !== record.id), record];
  const answer = { items, nextCursor: null };
  queryClient.setQueryData(JSON.parse(keyText), asFirstPage(answer));
  await storage.set(storageKey, { answer, at: deviceMillis() });
}

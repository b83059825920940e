import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { requireConnection } from '../store/connection';
import { readStandIn } from '../store/keptJobs';
import { queryClient, refreshQueries } from '../store/queryClient';
import { useAccountId } from '../store/session';
import { api } from '../utils/api';
import { isUnanswered } from '../utils/ApiError.js';
import { useRealtimeEvent } from './useRealtimeEvent';

/** The part that single and paged queries share. */
function useServerSource(kind, path, options) {
  const { params, refreshOn = [], keepOffline, keepPrevious, enabled = true, ...rest } = options;
  const accountId = useAccountId();
  const keyText = JSON.stringify([path, params ?? {}, kind, accountId]);
  const queryKey = useMemo(() => JSON.parse(keyText), [keyText]);
  const active = Boolean(enabled && path && accountId);

  useRealtimeEvent(active ? refreshOn : [], () => refreshQueries({ queryKey, exact: true }));

  useEffect(() => {
    if (!keepOffline || !active) return;
    readStandIn(queryKey).then((kept) => {
      const query = queryClient.getQueryCache().find({ queryKey });
      const state = query?.state;
      const refused = state?.error && !isUnanswered(state.error);
      if (!kept || !state || state.data !== undefined || refused) return;
      queryClient.setQueryData(queryKey, kept.data, { updatedAt: kept.dataUpdatedAt });
      // A fetch that has failed stays failed, so that the screen says how old its copy is.
      if (state.error) query.setState({ status: 'error', error: state.error });
    }, console.warn);
  }, [keepOffline, active, queryKey]);

  async function queryFn({ pageParam: cursor, signal }) {
    requireConnection();
    const request = { params: cursor ? { ...params, cursor } : params, signal, accountId };
    return (await api.get(path, request)).data;
  }

  return {
    queryKey,
    queryFn,
    enabled: active,
    meta: { live: refreshOn.length > 0, keepOffline },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...rest,
  };
}

/** A refetch that finds no network is no error while there is something to show. */
function toleratingOffline(query) {
  const isOffline = isUnanswered(query.error);
  const showsOldData = isOffline && query.data !== undefined;
  const error = showsOldData ? null : query.error;
  return { ...query, error, isError: Boolean(error), isOffline };
}

/** `GET path`. Options: `params`, `refreshOn`, `keepOffline`, `keepPrevious`, and react-query's. */
export function useServerQuery(path, options = {}) {
  return toleratingOffline(useQuery(useServerSource('one', path, options)));
}

/** The pages of `{ items, nextCursor }` as one list of `items`, with `loadMore`. */
export function useServerList(path, options = {}) {
  const query = useInfiniteQuery({
    ...useServerSource('pages', path, options),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor ?? null,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    ...toleratingOffline(query),
    items,
    firstPage: query.data?.pages[0],
    loadMore() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}

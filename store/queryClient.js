import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline, a request fails at once and says why; by default it would wait unseen.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export async function refreshQueries(filters) {
  // An answer already on its way may be older than the change that brought us here.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** A filter for the queries under these paths. One that waits for its path has none. */
export const underPaths = (prefixes) => ({
  predicate: ({ queryKey: [path] }) => prefixes.some((prefix) => path?.startsWith?.(prefix)),
});

/** Refetches what is on screen under these paths, and marks the rest as old. */
export const refreshPaths = (prefixes) => refreshQueries(underPaths(prefixes));

/** Refetches the queries that follow events, and those whose last fetch failed. */
export const refreshLiveQueries = () =>
  refreshQueries({ predicate: ({ meta, state }) => meta?.live || state.status === 'error' });

export const refreshFailedQueries = () =>
  queryClient.invalidateQueries(
    { predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  );

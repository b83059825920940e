import { useState } from 'react';
import { QueryState } from './QueryState';
import { Screen } from './Screen';

/** Mounts a form only once `query` has been fetched anew: saving an old copy would undo later changes. */
export function FreshRecord({ query, title, children }) {
  const [wasFresh, setWasFresh] = useState(false);
  if (!wasFresh && query.isFetchedAfterMount && query.status === 'success') setWasFresh(true);
  if (wasFresh && query.data) return children;
  return (
    <Screen title={title}>
      <QueryState query={{ ...query, data: undefined, error: query.failureReason }} />
    </Screen>
  );
}

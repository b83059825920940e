import { QueryState } from './QueryState';
import { Screen } from './Screen';

/** Mounts a form only once `query` has been fetched anew: saving an old copy would undo later changes. */
export function FreshRecord({ query, title, children }) {
  if (query.data && query.isFetchedAfterMount) return children;
  return (
    <Screen title={title}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}

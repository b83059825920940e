import { useEffect, useState } from 'react';
import { SECOND } from '../domain/time.js';
import { useConnection } from '../store/connection';

// A line that works answers sooner, so nothing flashes while a list is refreshed.
const SLOW_AFTER = 4 * SECOND;

/** Whether a query shows an earlier answer because the server is out of reach, or slow to reply. */
export function useIsOldCopy(query) {
  const online = useConnection((state) => state.online);
  const [isSlow, setIsSlow] = useState(false);
  const isFetching = Boolean(query?.isFetching);
  useEffect(() => {
    if (!isFetching) return undefined;
    const timer = setTimeout(setIsSlow, SLOW_AFTER, true);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return query?.dataUpdatedAt > 0 && Boolean(!online || query.isOffline || query.error || isSlow);
}

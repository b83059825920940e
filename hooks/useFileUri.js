import { useEffect, useState } from 'react';
import { useConnection } from '../store/connection';
import { localUriOf } from '../store/fileTransfers';
import { isUnanswered } from '../utils/ApiError.js';

/**
 * A local `uri` for a queued, stored or remote file, which is downloaded once.
 * `status` is `none` (no url), `loading`, `ready`, `offline` or `failed`.
 */
export function useFileUri(url) {
  const online = useConnection((connection) => connection.online);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    if (!url) return undefined;
    let isWanted = true;
    localUriOf(url)
      .then(
        (uri) => ({ uri, status: 'ready' }),
        (error) => ({ error, status: isUnanswered(error) ? 'offline' : 'failed' }),
      )
      .then((result) => isWanted && setOutcome({ url, attempt, ...result }));
    return () => {
      isWanted = false;
    };
  }, [url, online, attempt]);

  const isCurrent = outcome.url === url && outcome.attempt === attempt;
  const { uri = null, error = null, status = url ? 'loading' : 'none' } = isCurrent ? outcome : {};
  return { uri, status, error, retry: () => setAttempt(attempt + 1) };
}

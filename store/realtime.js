import { NEWS_WAIT_MS, SERVER_TIME_HEADER } from '../domain/time.js';
import { api } from '../utils/api';
import { createEmitter } from '../utils/createEmitter.js';
import { TIMEOUT_MS } from '../utils/inTime.js';
import { useConnection } from './connection';
import { refreshFailedQueries } from './queryClient';
import { refreshUser } from './session';

const POLL_INTERVAL_MS = 15_000;

/** Raised on the device when events may have been missed: after a reconnect, and when a poll finds news. */
export const RESYNC = 'resync';

const events = createEmitter();
let link = null;

export const onRealtime = events.on;

/** Returns false when the socket is down. The message is then dropped, not sent later. */
export function sendRealtime(type, data) {
  if (!link || !useConnection.getState().socketOpen) return false;
  return link.send({ type, data }) !== false;
}

/**
 * Delivers events until the returned function is called, and polls while the transport is down.
 * A transport is `({ onOpen, onClose, onEvent }) => ({ send, close })`.
 */
export function startRealtime(openTransport) {
  // By the server's clock: everything was fetched after this time.
  let since = 0;
  let openedAt = null;
  let asking = null;

  // The sync that follows each opening of the socket tells when that was for the server.
  const listener = api.interceptors.response.use((response) => {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTime && openedAt !== null) {
      since = Math.floor(serverTime - (performance.now() - openedAt));
      openedAt = null;
    }
    return response;
  });

  /** The server holds the question until it has news, so a quiet minute costs one request. */
  async function askForNews() {
    asking = new AbortController();
    const { signal } = asking;
    const request = { params: { since }, signal, timeout: NEWS_WAIT_MS + TIMEOUT_MS };
    const answer = await api.get('/me/news', request).catch(() => null);
    asking = null;
    if (signal.aborted) return;
    since = answer?.data.at ?? since;
    if (answer?.data.hasNews === false) return;
    events.emit(RESYNC);
    refreshUser();
  }

  const poll = setInterval(() => {
    if (useConnection.getState().socketOpen) return;
    refreshFailedQueries();
    if (!asking) askForNews();
  }, POLL_INTERVAL_MS);

  link = openTransport({
    onOpen() {
      asking?.abort();
      openedAt = performance.now();
      useConnection.setState({ socketOpen: true });
      events.emit(RESYNC);
    },
    onClose: () => useConnection.setState({ socketOpen: false }),
    onEvent: ({ type, data }) => events.emit(type, data),
  });

  return () => {
    clearInterval(poll);
    api.interceptors.response.eject(listener);
    asking?.abort();
    link?.close();
    link = null;
    useConnection.setState({ socketOpen: false });
  };
}

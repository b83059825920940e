import { createEmitter } from '../utils/createEmitter.js';
import { useConnection } from './connection';

const POLL_INTERVAL_MS = 15_000;

/** Raised on the device when events may have been missed: after a reconnect, and at each poll. */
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
  const poll = setInterval(() => {
    if (!useConnection.getState().socketOpen) events.emit(RESYNC);
  }, POLL_INTERVAL_MS);

  link = openTransport({
    onOpen() {
      useConnection.setState({ socketOpen: true });
      events.emit(RESYNC);
    },
    onClose: () => useConnection.setState({ socketOpen: false }),
    onEvent: ({ type, data }) => events.emit(type, data),
  });

  return () => {
    clearInterval(poll);
    link?.close();
    link = null;
    useConnection.setState({ socketOpen: false });
  };
}

import ReconnectingWebSocket from 'partysocket/ws';
import { API_URL } from '../constants/config';
import { credentials } from '../utils/api';
import { SLOW_LINE_TIMEOUT_MS } from '../utils/inTime.js';
import { refreshUser } from './session';

// partysocket copies each message into a MessageEvent, which React Native does not make global.
globalThis.MessageEvent ??= class extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};

/** The realtime transport over the server's WebSocket. It reconnects until it is closed. */
export function openSocket({ onOpen, onClose, onEvent }) {
  let attempts = 0;

  // A refused handshake does not say why. Fetching the user first renews an expired token, and finds
  // out that the session has ended. On later attempts the poll does both.
  async function address() {
    attempts += 1;
    if (attempts === 1) await refreshUser();
    return `${API_URL.replace(/^http/, 'ws')}/ws?token=${credentials.get()?.accessToken}`;
  }

  const socket = new ReconnectingWebSocket(address, null, {
    // Spread out, so that a restarted server is not met by every phone in the same instant.
    minReconnectionDelay: 1_000 + Math.random() * 1_000,
    // Each attempt costs data, and the poll keeps screens fresh meanwhile.
    maxReconnectionDelay: 180_000,
    reconnectionDelayGrowFactor: 4,
    connectionTimeout: SLOW_LINE_TIMEOUT_MS,
    // A position or an answer to an offer is wrong if it is delivered late.
    maxEnqueuedMessages: 0,
  });
  socket.onopen = () => {
    if (attempts > 1) refreshUser();
    attempts = 0;
    onOpen();
  };
  socket.onclose = onClose;
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data));

  return {
    send: (event) => socket.send(JSON.stringify(event)),
    close() {
      socket.onopen = socket.onclose = socket.onmessage = null;
      socket.close();
    },
  };
}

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

// A refused handshake does not say why. Fetching the user first renews an expired token, and finds
// out that the session has ended.
async function address() {
  await refreshUser();
  return `${API_URL.replace(/^http/, 'ws')}/ws?token=${credentials.get()?.accessToken}`;
}

/** The realtime transport over the server's WebSocket. It reconnects until it is closed. */
export function openSocket({ onOpen, onClose, onEvent }) {
  const socket = new ReconnectingWebSocket(address, null, {
    // Spread out, so that a restarted server is not met by every phone in the same instant.
    minReconnectionDelay: 1_000 + Math.random() * 1_000,
    maxReconnectionDelay: 30_000,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: SLOW_LINE_TIMEOUT_MS,
    // A position or an answer to an offer is wrong if it is delivered late.
    maxEnqueuedMessages: 0,
  });
  socket.onopen = onOpen;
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

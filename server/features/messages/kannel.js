import http from 'node:http';
import https from 'node:https';
import { NOT_TAKEN, REFUSED, SENT, UNCONFIRMED } from './outcomes.js';

function outcomeOf(status) {
  if (status >= 200 && status < 300) return SENT;
  if (status === 400) return REFUSED;
  // A proxy in front of Kannel that lost or never got the answer.
  if (status === 502 || status === 504) return UNCONFIRMED;
  // 403 is a wrong password or no route: both are the operator's to mend, so the message waits.
  return NOT_TAKEN;
}

/** Sends through Kannel's `GET /cgi-bin/sendsms`, and resolves to `{ outcome, detail }`. */
export const kannelSender = (address) => (message, timeoutMs) =>
  new Promise((resolve) => {
    const url = new URL(address);
    const query = { to: message.to, text: message.text, charset: 'UTF-8', coding: '0' };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    const isSecure = url.protocol === 'https:';
    let connected = false;

    // A connection of its own: on a reused one, a failure does not tell whether anything arrived.
    const options = { agent: false, signal: AbortSignal.timeout(timeoutMs) };
    (isSecure ? https : http)
      .get(url, options, (response) => {
        response.resume();
        resolve({ outcome: outcomeOf(response.statusCode), detail: `HTTP ${response.statusCode}` });
      })
      .on('socket', (socket) =>
        socket.once(isSecure ? 'secureConnect' : 'connect', () => (connected = true)),
      )
      .on('error', ({ code }) =>
        resolve({ outcome: connected ? UNCONFIRMED : NOT_TAKEN, detail: code }),
      );
  });

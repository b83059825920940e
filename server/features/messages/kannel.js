import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { MINUTE } from '../../../domain/time.js';
import { HELD, NOT_TAKEN, REFUSED, SENT, UNCONFIRMED } from './outcomes.js';

// Only words that are known go into the detail: a proxy's answer may quote the address, password and all.
function resultOf(status, body) {
  const result = (outcome, words = '') => ({ outcome, detail: `HTTP ${status} ${words}`.trim() });
  if (body.startsWith('3: Queued')) return result(HELD, 'Queued for later delivery');
  if (status >= 200 && status < 300) return result(SENT);
  if (status === 400 && body.startsWith('Number')) return result(REFUSED, 'Number denied');
  if (body.startsWith('Sender missing')) return result(NOT_TAKEN, 'Sender missing');
  // A proxy in front of Kannel that lost or never got the answer.
  if (status === 502 || status === 504) return result(UNCONFIRMED);
  // A wrong password, setting or route is the operator's to mend, so the message waits.
  return result(NOT_TAKEN);
}

/**
 * Sends through Kannel's `GET /cgi-bin/sendsms`, and resolves to `{ outcome, detail }`. Kannel and the
 * network drop a message that they could not deliver within its `lifeMs`.
 */
export const kannelSender = (address) => (message, timeoutMs) =>
  new Promise((resolve) => {
    const url = new URL(address);
    const validity = Math.floor(message.lifeMs / MINUTE);
    const query = { to: message.to, text: message.text, charset: 'UTF-8', coding: '0', validity };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    const isSecure = url.protocol === 'https:';
    let connected = false;

    // A connection of its own: on a reused one, a failure does not tell whether anything arrived.
    const options = { agent: false, signal: AbortSignal.timeout(timeoutMs) };
    (isSecure ? https : http)
      .get(url, options, async (response) => {
        resolve(resultOf(response.statusCode, await text(response).catch(() => '')));
      })
      .on('socket', (socket) =>
        socket.once(isSecure ? 'secureConnect' : 'connect', () => (connected = true)),
      )
      .on('error', ({ code }) =>
        resolve({ outcome: connected ? UNCONFIRMED : NOT_TAKEN, detail: code }),
      );
  });

import axios from 'axios';
import { ApiError } from './ApiError.js';
import { createEmitter } from './createEmitter.js';
import { inTime, SLOW_LINE_TIMEOUT_MS, TIMEOUT_MS } from './inTime.js';

/** Enough for a 10 MB file at 150 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 600_000;

// The first renewal may only adopt another tab's token, which can have expired as well.
const MAX_RENEWALS = 2;
const CREDENTIALS_KEY = 'session';
const ENDING_KEY = 'ending';
const OPEN_PATH = /^\/(?:health$|support$|auth\/(?!sign-out-everywhere))/;
// A proxy in front of the server answers without a reason of ours.
const REASON_BY_STATUS = { 413: 'file_too_large', 429: 'rate_limited' };

const signedOut = () => new ApiError({ status: 401, reason: 'signed_out' });

function readErrorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function toApiError({ response, code }) {
  if (!response) return new ApiError({ reason: code === 'ETIMEDOUT' ? 'timeout' : 'offline' });
  const { status } = response;
  const body = readErrorBody(response);
  if (typeof body?.reason === 'string') return new ApiError({ ...body, status });
  return new ApiError({ status, reason: REASON_BY_STATUS[status] ?? 'server_unavailable' });
}

/**
 * An axios instance that signs requests and renews the token. A request may name the `accountId`
 * that it is made for, and is then never sent with another account's token.
 * `events` reports `answered`, `unanswered` and `sessionChanged`.
 */
export function createApiClient({ baseURL, secrets, withLock }) {
  const events = createEmitter();
  const api = axios.create({
    baseURL,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  let current = null;
  let renewal = null;

  const credentials = {
    get: () => current,
    async load() {
      current = await secrets.get(CREDENTIALS_KEY);
      return current;
    },
    async save(next) {
      await (next ? secrets.set(CREDENTIALS_KEY, next) : secrets.remove(CREDENTIALS_KEY));
      current = next;
      await secrets.remove(ENDING_KEY);
    },
    /** Drops the tokens. `{ userId, reason, refreshToken }` is stored first, and stays until the next `save`. */
    async end(ending) {
      await secrets.set(ENDING_KEY, ending);
      await secrets.remove(CREDENTIALS_KEY);
      current = null;
    },
    ending: () => secrets.get(ENDING_KEY),
  };

  /** Trades the refresh token for new tokens, unless someone has since replaced `staleToken`. */
  function renew(staleToken) {
    renewal ??= withLock('token-renewal', () => renewOnce(staleToken)).finally(() => {
      renewal = null;
    });
    return renewal;
  }

  async function renewOnce(staleToken) {
    const userId = current?.userId;
    const stored = await secrets.get(CREDENTIALS_KEY);
    if (!stored || stored.userId !== userId) {
      events.emit('sessionChanged');
      throw signedOut();
    }
    current = stored;
    if (stored.accessToken !== staleToken) return;

    const { refreshToken } = stored;
    const patiently = { timeout: SLOW_LINE_TIMEOUT_MS };
    const { data, refusal } = await api
      .post('/auth/refresh', { refreshToken }, patiently)
      .catch((error) => {
        if (error.status !== 401 || error.reason === 'server_unavailable') throw error;
        return { refusal: error };
      });
    // A sign-out or a new sign-in while we waited has the last word.
    if ((await secrets.get(CREDENTIALS_KEY))?.refreshToken !== refreshToken) return;
    if (refusal) {
      await credentials.end({ userId, reason: refusal.reason, refreshToken });
      events.emit('sessionChanged');
      throw signedOut();
    }
    current = { userId, accessToken: data.accessToken, refreshToken: data.refreshToken };
    await secrets.set(CREDENTIALS_KEY, current);
  }

  api.interceptors.request.use((config) => {
    if (OPEN_PATH.test(config.url)) return config;
    config.accountId ??= current?.userId;
    if (!current || config.accountId !== current.userId) throw signedOut();
    config.sentToken = current.accessToken;
    config.headers.set('Authorization', `Bearer ${current.accessToken}`);
    return config;
  });

  api.interceptors.response.use(
    (response) => {
      // A Wi-Fi sign-in page or a carrier's "buy a bundle" page answers 200 to anything.
      if (String(response.headers['content-type']).startsWith('text/html')) {
        events.emit('unanswered');
        throw new ApiError({ reason: 'offline' });
      }
      events.emit('answered');
      return response;
    },
    async (failure) => {
      if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;
      events.emit(failure.response ? 'answered' : 'unanswered');
      const error = toApiError(failure);
      const { config } = failure;
      // A wrong one-time code is a 401 too, and sending it again would use up a guess.
      const tokenRefused = error.status === 401 && config.sentToken && !/code/.test(error.reason);
      const { renewals = 0 } = config;
      if (!tokenRefused || renewals === MAX_RENEWALS) throw error;
      // The request gives up in its own time, and the renewal goes on for the next one.
      await inTime(renew(config.sentToken), config.timeout);
      return api.request({ ...config, renewals: renewals + 1 });
    },
  );

  return { api, credentials, events };
}

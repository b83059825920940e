import { api } from '../utils/api';
import { SLOW_LINE_TIMEOUT_MS } from '../utils/inTime.js';
import { secrets } from '../utils/secrets';
import { tabs } from '../utils/tabs';

const KEY = 'revocations';

const change = (update) =>
  tabs.withLock(KEY, async () => secrets.set(KEY, update((await secrets.get(KEY)) ?? [])));

/** Keeps a signed-out refresh token until the server has been told to revoke it. */
export const queueRevocation = (refreshToken) => change((tokens) => [...tokens, refreshToken]);

export async function sendRevocations() {
  for (const refreshToken of (await secrets.get(KEY)) ?? []) {
    try {
      await api.post('/auth/sign-out', { refreshToken }, { timeout: SLOW_LINE_TIMEOUT_MS });
    } catch (error) {
      if (error.status !== 400 && error.status !== 401) return;
    }
    await change((tokens) => tokens.filter((token) => token !== refreshToken));
  }
}

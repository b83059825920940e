// A sign-in that has ended can leave data on the device. Its dead token is kept beside that data,
// to ask whether the account has since been deleted or signed out everywhere.
import { ENDING, erasesDevice } from '../domain/sessionEndings.js';
import { api, credentials } from '../utils/api';
import { SLOW_LINE_TIMEOUT_MS } from '../utils/inTime.js';
import { secrets } from '../utils/secrets';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { accountPrefix } from './accountKeys.js';
import { forgetAccount } from './forgetAccount';

const KEY = 'endedSignIns';

const list = async () => (await secrets.get(KEY)) ?? [];

const replace = (userId, entries) =>
  tabs.withLock(KEY, async () => {
    const others = (await list()).filter((entry) => entry.userId !== userId);
    await secrets.set(KEY, [...others, ...entries]);
  });

/** `ending` is `{ userId, reason, refreshToken }`. */
export const watchEnding = (ending) => replace(ending.userId, [ending]);
export const stopWatching = (userId) => replace(userId, []);

/** Does what an ending asks of this device. It is safe to repeat. */
export async function eraseAsOrdered({ userId, reason }) {
  if (!erasesDevice(reason)) return;
  const discardUnsent = reason === ENDING.deleted;
  await forgetAccount(userId, { discardUnsent, keepNotifications: Boolean(credentials.get()) });
}

async function askReason({ refreshToken }) {
  const asked = api.post('/auth/refresh', { refreshToken }, { timeout: SLOW_LINE_TIMEOUT_MS });
  return (await asked.catch((error) => error)).reason;
}

/** Asks about each ended sign-in, erases as ordered, and gives the endings that have changed. */
export async function followLaterEndings() {
  const changed = [];
  for (const ending of await list()) {
    const { userId } = ending;
    if ((await storage.keys(accountPrefix(userId))).length === 0) {
      await stopWatching(userId);
      continue;
    }
    const reason = await askReason(ending);
    // It may have signed in again while we waited, here or in another tab.
    const isWatched = (await list()).some((entry) => entry.userId === userId);
    const isBack = !isWatched || credentials.get()?.userId === userId;
    if (isBack || reason === ending.reason || !erasesDevice(reason)) continue;
    const later = { ...ending, reason };
    await eraseAsOrdered(later);
    await watchEnding(later);
    changed.push(later);
  }
  return changed;
}

// From the first sign of a restored server until the comparison with it, any record here may be the only copy.
import { accountPrefix } from '../accountKeys.js';

const markKey = (userId) => `${accountPrefix(userId)}uncompared`;

export const markUncompared = (storage, userId) => storage.set(markKey(userId), true);

export const isUncompared = (storage, userId) => storage.get(markKey(userId));

export async function markCompared(storage, userId) {
  if (await isUncompared(storage, userId)) await storage.removeMany([markKey(userId)]);
}

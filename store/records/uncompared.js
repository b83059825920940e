// Marks an account whose server was restored from a backup. Until the device has compared its
// records with the server's, they may be the only copy, and must not be erased.
import { accountPrefix } from '../accountKeys.js';

const markKey = (userId) => `${accountPrefix(userId)}uncompared`;

export const markUncompared = (storage, userId) => storage.set(markKey(userId), true);

export const isUncompared = (storage, userId) => storage.get(markKey(userId));

export async function markCompared(storage, userId) {
  if (await isUncompared(storage, userId)) await storage.removeMany([markKey(userId)]);
}

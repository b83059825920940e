import { storage } from '../utils/storage';
import { accountPrefix, queuePrefix } from './accountKeys.js';

export async function forgetAccount(userId, { discardUnsent }) {
  const keys = await storage.keys(accountPrefix(userId));
  await storage.removeMany(
    keys.filter((key) => discardUnsent || !key.startsWith(queuePrefix(userId))),
  );
}

import { accountPrefix, queuePrefix } from './accountKeys.js';
import { isQueuedFile } from './records/fileNames.js';
import { isUncompared } from './records/uncompared.js';

/** Erases an account's records and `files`. What the server may lack stays, unless `discardUnsent`. */
export async function eraseAccountData({ storage, files }, userId, { discardUnsent }) {
  if (!discardUnsent && (await isUncompared(storage, userId))) return;
  const keys = await storage.keys(accountPrefix(userId));
  await storage.removeMany(
    keys.filter((key) => discardUnsent || !key.startsWith(queuePrefix(userId))),
  );
  for (const name of await files.names()) {
    if (discardUnsent || !isQueuedFile(name)) await files.remove(name);
  }
}

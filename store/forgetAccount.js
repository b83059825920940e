import { openFileStore } from '../utils/files';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { accountLock, accountPrefix, queuePrefix } from './accountKeys.js';
import { isQueuedFile } from './records/fileNames.js';

export const forgetAccount = (userId, { discardUnsent }) =>
  tabs.withLock(accountLock(userId), async () => {
    const keys = await storage.keys(accountPrefix(userId));
    await storage.removeMany(
      keys.filter((key) => discardUnsent || !key.startsWith(queuePrefix(userId))),
    );
    const files = openFileStore(userId);
    for (const name of await files.names()) {
      if (discardUnsent || !isQueuedFile(name)) await files.remove(name);
    }
    await files.clearCopies();
  });

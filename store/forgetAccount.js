import { openFileStore } from '../utils/files';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { accountLock, accountPrefix, queuePrefix } from './accountKeys.js';
import { systemNotifier } from './notifiers/systemNotifier';
import { isQueuedFile } from './records/fileNames.js';

/**
 * Erases the account's notifications, records and files from this device. It is safe to repeat.
 * `keepNotifications` is for when they are by now another account's.
 */
export function forgetAccount(userId, { discardUnsent, keepNotifications }) {
  if (!keepNotifications) systemNotifier.clear();
  return tabs.withLock(accountLock(userId), async () => {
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
}

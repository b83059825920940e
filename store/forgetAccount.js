import { openFileStore } from '../utils/files';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { accountLock } from './accountKeys.js';
import { eraseAccountData } from './eraseAccountData.js';
import { systemNotifier } from './notifiers/systemNotifier';

/**
 * Erases the account's notifications, records and files from this device. It is safe to repeat.
 * `keepNotifications` is for when they are by now another account's.
 */
export function forgetAccount(userId, { discardUnsent, keepNotifications }) {
  if (!keepNotifications) systemNotifier.clear();
  return tabs.withLock(accountLock(userId), async () => {
    const files = openFileStore(userId);
    await eraseAccountData({ storage, files }, userId, { discardUnsent });
    await files.clearCopies();
  });
}

// An account made after a backup is gone once that is restored, and signing in makes a new one.
// What the device holds of the old one passes only to a sign-in with the same number or e-mail.
import { accountPrefix, profileKey } from '../accountKeys.js';
import { markUncompared } from './uncompared.js';

const markKey = (userId) => `${accountPrefix(userId)}unknownToServer`;

export async function markUnknown(storage, userId) {
  await markUncompared(storage, userId);
  await storage.set(markKey(userId), true);
}

/** The ids of the marked accounts that had a contact of `user`. */
export async function findFormerAccounts(storage, user) {
  const marked = (await storage.keys('account/'))
    .map((key) => [key, key.split('/')[1]])
    .filter(([key, id]) => key === markKey(id))
    .map(([, id]) => id);
  // The account that has just signed in was not lost after all, so its mark is dropped.
  if (marked.includes(user.id)) await storage.removeMany([markKey(user.id)]);
  const found = [];
  for (const id of marked.filter((one) => one !== user.id)) {
    const former = (await storage.get(profileKey(id)))?.user;
    const isShared = (contact) => user[contact] && user[contact] === former?.[contact];
    if (['phone', 'email'].some(isShared)) found.push(id);
  }
  return found;
}

// An account is in use while a device signs in or renews its token, which an open app does every 15 minutes.
import { UNUSED_AFTER_DAYS } from '../../../domain/account.js';
import { DAY, later } from '../../../domain/time.js';

const unusedIfBefore = (now) => later(now, -UNUSED_AFTER_DAYS * DAY);

export const isUnused = (user, now) => (user.lastUsedAt ?? user.createdAt) <= unusedIfBefore(now);

export const noteUse = (db, userId, now) =>
  db
    .updateTable('users')
    .set((eb) => ({
      lastUsedAt: now,
      returnedAt: eb
        .case()
        .when(eb.fn.coalesce('lastUsedAt', 'createdAt'), '<=', unusedIfBefore(now))
        .then(now)
        .else(eb.ref('returnedAt'))
        .end(),
    }))
    .where('id', '=', userId)
    .execute();

import { sql } from 'kysely';
import { DAY, later } from '../../../domain/time.js';
import { countRows } from '../../database/portable.js';

const KEPT_FOR = 365 * DAY;
const CLEARING_BATCH = 500;

export const noticesOfUser = (db, userId) =>
  db
    .selectFrom('notices')
    .select(['id', 'key', 'type', 'params', 'link', 'createdAt', 'readAt', 'settledAt'])
    .where('userId', '=', userId);

export const describeNotice = (row) => ({ ...row, params: JSON.parse(row.params) });

export const countUnread = (db, userId) => countRows(db, 'notices', { userId, readAt: null });

/** Marks the notices with these `ids`, or all those made up to the instant `upTo`. */
export const markRead = (db, { userId, now }, { ids, upTo }) =>
  db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where((eb) => (ids ? eb('id', 'in', ids) : eb('createdAt', '<=', upTo ?? now)))
    .execute();

/** `revision(notice)` gives the new `{ type, params, link }`, or null to settle it. */
export async function reviseNotice(tx, { userId, key, now }, revision) {
  const row = tx.updateTable('notices').where((eb) => eb.and({ userId, key }));
  // Locked first, so that of two processes the second sees what the first has done.
  const notice = await row
    .set({ link: sql.ref('link') })
    .returning(['createdAt', 'readAt'])
    .executeTakeFirst();
  if (!notice) return;
  const revised = await revision(notice);
  const fields = revised
    ? { type: revised.type, params: JSON.stringify(revised.params), link: revised.link }
    : { settledAt: now, readAt: notice.readAt ?? now };
  await row.set(fields).execute();
}

export async function clearOldNotices(db, now) {
  const old = db
    .selectFrom('notices')
    .select(['userId', 'key'])
    .where('createdAt', '<', later(now, -KEPT_FOR))
    .limit(CLEARING_BATCH);
  const { numDeletedRows } = await db
    .deleteFrom('notices')
    .where(sql`(${sql.ref('userId')}, ${sql.ref('key')})`, 'in', old)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows) === CLEARING_BATCH;
}

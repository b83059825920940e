import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { inChunks } from '../../database/portable.js';
import { messagesFor } from './messages.js';
import { loadRecipients } from './recipients.js';

// An event has to stay small. A longer list is read from GET /notices.
const MOST_ITEMS_IN_AN_EVENT = 10;

const RENEWED = ['id', 'type', 'params', 'link', 'createdAt', 'readAt', 'settledAt'];
const FROM_NEW_ROW = Object.fromEntries(RENEWED.map((name) => [name, sql.ref(`excluded.${name}`)]));

const forEvent = (params) =>
  params.items ? { ...params, items: params.items.slice(0, MOST_ITEMS_IN_AN_EVENT) } : params;

/** Gives those of `notices` that their users had not had yet, or that had been settled. */
async function storeNew(tx, notices) {
  if (notices.length === 0) return [];
  const rows = notices.map(({ userId, key, id, type, params, link, fromUserId, createdAt }) => ({
    userId,
    key,
    id,
    type,
    params: JSON.stringify(params),
    link,
    fromUserId: fromUserId ?? null,
    createdAt,
  }));
  const stored = await tx
    .insertInto('notices')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'key'])
        .doUpdateSet(FROM_NEW_ROW)
        .where('notices.settledAt', 'is not', null),
    )
    .returning('id')
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  return notices.filter(({ id }) => storedIds.has(id));
}

export async function sendNotices(app, tx, notices) {
  const createdAt = app.clock.now();
  // PostgreSQL refuses a statement that meets one key twice.
  const addressed = new Map(
    notices
      .filter(({ userId }) => userId)
      .map((notice) => [`${notice.userId} ${notice.key}`, notice]),
  );
  for (const chunk of inChunks([...addressed.values()])) {
    const users = await loadRecipients(tx, chunk);
    const drafts = chunk
      .filter(({ userId }) => users.has(userId))
      .map((notice) => ({ params: {}, link: null, ...notice, id: randomUUID(), createdAt }));
    const fresh = await storeNew(tx, drafts);
    for (const { userId, id, key, type, params, link } of fresh) {
      const shown = {
        id,
        key,
        type,
        params: forEvent(params),
        link,
        createdAt,
        readAt: null,
        settledAt: null,
      };
      app.events.publish(tx, [userId], 'notice.created', shown);
    }
    const messages = fresh.flatMap((notice) => messagesFor(app, notice, users.get(notice.userId)));
    if (messages.length > 0) await app.messages.queue(tx, messages);
  }
}

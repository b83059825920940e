// The record of what was done at the desk, by whom and why.
import { randomUUID } from 'node:crypto';
import { CHANNEL_OF, CONTACT_KINDS } from '../../../domain/account.js';
import { readPage } from '../../database/paging.js';

export const recordAct = (app, tx, act) =>
  tx
    .insertInto('deskActs')
    .values({ id: randomUUID(), ...act, createdAt: app.clock.now() })
    .execute();

export function listActs(db, { userId, ...page }) {
  const acts = db
    .selectFrom('deskActs')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as subject', 'subject.id', 'userId')
    .selectAll('deskActs')
    .select(['actor.displayName as actorName', 'subject.displayName as userName']);
  const order = { by: 'deskActs.createdAt', id: 'deskActs.id' };
  return readPage(userId ? acts.where('userId', '=', userId) : acts, page, order);
}

/** Queues `{ subject, text }` for each contact of the account, whatever its switches say. */
export const tellContacts = (app, tx, user, { key = randomUUID(), ...message }) =>
  app.messages.queue(
    tx,
    CONTACT_KINDS.map((kind) => ({
      ...message,
      key,
      userId: user.id,
      channel: CHANNEL_OF[kind],
      to: user[kind],
    })),
  );

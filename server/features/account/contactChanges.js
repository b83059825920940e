// The recent changes of an account's contacts, kept so that an intruder's can be taken back.
import { randomUUID } from 'node:crypto';
import { UNDO_DAYS } from '../../../domain/account.js';
import { conflict } from '../../../domain/refusal.js';
import { DAY, later } from '../../../domain/time.js';

/** How long a sign-in counts as new, and how long its change can be undone. */
export const WEEK = UNDO_DAYS * DAY;

export const changesOf = (db, userId) =>
  db.selectFrom('contactChanges').selectAll().where('userId', '=', userId).orderBy('serial');

async function isNewDevice(tx, sessionId, now) {
  const session = tx.selectFrom('sessions').select('id').where('id', '=', sessionId);
  return Boolean(await session.where('startedAt', '>', later(now, -WEEK)).executeTakeFirst());
}

/** An owner who is back from a long pause may be removing a number that a stranger now has. */
export const mayBeReissued = (user, now) =>
  user.proofTries !== null || (user.returnedAt ?? '') > later(now, -2 * WEEK);

/** Notes that `user`, who is locked, changes a contact. True if the former one may undo it. */
export async function noteChange(tx, user, { kind, sessionId, now }) {
  const former = user[kind];
  const byNewDevice = await isNewDevice(tx, sessionId, now);
  const mayUndo = Boolean(former) && byNewDevice && !(kind === 'phone' && mayBeReissued(user, now));
  const last = await changesOf(tx, user.id)
    .clearOrderBy()
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirst();
  await tx
    .insertInto('contactChanges')
    .values({
      id: randomUUID(),
      userId: user.id,
      serial: (last?.serial ?? 0) + 1,
      kind,
      former,
      byNewDevice: Number(byNewDevice),
      undoUntil: mayUndo ? later(now, WEEK) : null,
      createdAt: now,
    })
    .execute();
  return mayUndo;
}

/** Deleting the account would leave nothing to take back, so a sign-in that an undo would end must wait. */
export async function assertNoUndoAgainst(tx, { userId, sessionId }, now) {
  const open = await changesOf(tx, userId).where('undoUntil', '>', now).executeTakeFirst();
  if (open && (await isNewDevice(tx, sessionId, open.createdAt))) {
    throw conflict('contact_change_recent');
  }
}

export const findUndo = (db, { value }, now) =>
  db
    .selectFrom('contactChanges')
    .selectAll()
    .where('former', '=', value)
    .where('undoUntil', '>', now)
    .executeTakeFirst();

/** For a contact that its holder has put on an account. */
export const giveUpUndo = (tx, { value }) =>
  tx.updateTable('contactChanges').set({ undoUntil: null }).where('former', '=', value).execute();

export const forgetChanges = (tx, column, operator, value) =>
  tx.deleteFrom('contactChanges').where(column, operator, value).execute();

/** An undo looks a week back from a change that is up to a week old. */
export async function forgetOldChanges(db, now) {
  await forgetChanges(db, 'createdAt', '<', later(now, -2 * WEEK));
}

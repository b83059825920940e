// A message is marked `sending` before its gateway is called, and only an answer that it was not
// taken puts it back. So a crash or a timeout in between can lose one, but never double it.
import { DAY, HOUR, later, SECOND } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { NOT_TAKEN } from './outcomes.js';
import { returnNoticeSms, takeNoticeSms, tomorrowAt } from './smsCaps.js';

const DEFAULT_LIFE = DAY;
const KEYS_KEPT_FOR = 30 * DAY;
const FIRST_RETRY = 30 * SECOND;
const FORGOTTEN_AT_ONCE = 1000;
const WIPED = { recipient: null, subject: null, text: null, dueAt: null };

export const backoff = (failures, first, longest) => Math.min(first * 2 ** (failures - 1), longest);

const change = (tx, ids, fields) => tx.updateTable('messages').set(fields).where('id', 'in', ids);

export async function addMessages(tx, messages, now) {
  const rows = messages.map(({ key, userId, channel, to, subject, text, expiresAt }) => ({
    id: `${channel}/${key}`,
    userId,
    channel,
    recipient: to,
    subject: subject ?? null,
    text,
    status: 'queued',
    dueAt: now,
    expiresAt: expiresAt ?? later(now, DEFAULT_LIFE),
  }));
  for (const chunk of inChunks(rows)) {
    const insert = tx.insertInto('messages').values(chunk);
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

/** Takes up to `limit` due messages. `toSend` leaves out those that expired or met a cap. */
export async function claimDue(tx, config, { channel, limit, now }) {
  const due = tx.selectFrom('messages').select('id').where('channel', '=', channel);
  const claimed = await change(tx, due.where('dueAt', '<=', now).orderBy('dueAt').limit(limit), {
    status: 'sending',
    dueAt: null,
  })
    // PostgreSQL checks this again after waiting for a row that another process has just claimed.
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

  const toSend = [];
  for (const message of claimed) {
    if (message.expiresAt <= now) {
      await change(tx, [message.id], { ...WIPED, status: 'expired' }).execute();
    } else if (channel === 'sms' && !(await takeNoticeSms(tx, config, message, now))) {
      const dueAt = tomorrowAt(now, '08:00');
      await change(tx, [message.id], { status: 'queued', dueAt }).execute();
    } else {
      toSend.push(message);
    }
  }
  return { toSend, claimedAny: claimed.length > 0 };
}

export async function recordOutcome(tx, message, outcome, now) {
  if (outcome !== NOT_TAKEN) {
    return change(tx, [message.id], { ...WIPED, status: outcome }).execute();
  }
  const attempts = message.attempts + 1;
  const dueAt = later(now, backoff(attempts, FIRST_RETRY, HOUR));
  if (message.channel === 'sms') await returnNoticeSms(tx, message);
  return change(tx, [message.id], { status: 'queued', attempts, dueAt }).execute();
}

export const hasDue = async (db, channel, now) =>
  Boolean(
    await db
      .selectFrom('messages')
      .select('id')
      .where('channel', '=', channel)
      .where('dueAt', '<=', now)
      .limit(1)
      .executeTakeFirst(),
  );

/** Drops what has not yet gone to an address that the account has given up. */
export const dropUnsent = (tx, userId, recipient) =>
  tx
    .deleteFrom('messages')
    .where((eb) => eb.and({ userId, recipient }))
    .execute();

export async function forgetOldMessages(db, now) {
  const old = db.selectFrom('messages').select('id').limit(FORGOTTEN_AT_ONCE);
  const { numDeletedRows } = await db
    .deleteFrom('messages')
    .where('id', 'in', old.where('expiresAt', '<', later(now, -KEYS_KEPT_FOR)))
    .executeTakeFirst();
  return Number(numDeletedRows) === FORGOTTEN_AT_ONCE;
}

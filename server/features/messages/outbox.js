// A message is marked `sending` before its gateway is called, and only an answer that it was not
// taken puts it back. So a crash or a timeout in between can lose one, but never double it.
import { groupBy } from '../../../domain/groupBy.js';
import { byDay, NOTICE_TIME } from '../../../domain/noticeHours.js';
import { DAY, HOUR, later, MINUTE, SECOND } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { NOT_TAKEN } from './outcomes.js';
import { returnNoticeSms, takeNoticeSms, tomorrowAt } from './smsCaps.js';

const DEFAULT_LIFE = DAY;
const KEYS_KEPT_FOR = 30 * DAY;
const FIRST_RETRY = 30 * SECOND;
const FORGOTTEN_AT_ONCE = 1000;
const WIPED = { recipient: null, subject: null, text: null, cause: null, dueAt: null };
// By then the new morning's deadlines have been gathered, and have taken a held message along.
const AFTER_GATHERING = 5 * MINUTE;

export const backoff = (failures, first, longest) => Math.min(first * 2 ** (failures - 1), longest);

const change = (tx, ids, fields) => tx.updateTable('messages').set(fields).where('id', 'in', ids);

export async function addMessages(tx, messages, now) {
  const rows = messages.map(
    ({ key, userId, channel, to, subject, text, kind, cause, expiresAt }) => ({
      id: `${channel}/${key}`,
      userId,
      channel,
      recipient: to,
      subject: subject ?? null,
      text: text ?? null,
      kind: kind ?? null,
      cause: kind ? JSON.stringify(cause) : null,
      status: 'queued',
      dueAt: now,
      expiresAt: expiresAt ?? later(now, DEFAULT_LIFE),
    }),
  );
  for (const chunk of inChunks(rows)) {
    const insert = tx.insertInto('messages').values(chunk);
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

const withCause = (row) => ({ ...row, cause: JSON.parse(row.cause) });

/** Removes and gives these users' waiting messages of one kind. */
export async function takeBack(tx, kind, userIds) {
  const waiting = tx
    .deleteFrom('messages')
    .where('userId', 'in', userIds)
    .where((eb) => eb.and({ kind, status: 'queued' }));
  return (await waiting.returningAll().execute()).map(withCause);
}

/** The morning that an SMS has to wait for, or null once it is counted against today's caps. */
async function morningAwaited(tx, config, message, { kinds, now }) {
  if (kinds.get(message.kind)?.byDayOnly && byDay(now) > now) return byDay(now);
  return (await takeNoticeSms(tx, config, message, now)) ? null : tomorrowAt(now, NOTICE_TIME);
}

/** The messages with their words, less those whose cause is gone. */
async function worded(tx, messages, { kinds, now }) {
  const toSend = [];
  for (const [kind, ofKind] of groupBy(messages, (message) => message.kind)) {
    const words = kind ? await kinds.get(kind).word(tx, ofKind.map(withCause), now) : ofKind;
    for (const [index, message] of ofKind.entries()) {
      if (words[index]) {
        toSend.push({ ...message, ...words[index] });
        continue;
      }
      if (message.channel === 'sms') await returnNoticeSms(tx, message);
      await change(tx, [message.id], { ...WIPED, status: 'outdated' }).execute();
    }
  }
  return toSend;
}

/** Takes up to `limit` due messages. `toSend` leaves out those that must wait or are over. */
export async function claimDue(tx, config, { channel, kinds = new Map(), limit, now }) {
  const due = tx.selectFrom('messages').select('id').where('channel', '=', channel);
  const claimed = await change(tx, due.where('dueAt', '<=', now).orderBy('dueAt').limit(limit), {
    status: 'sending',
    dueAt: null,
  })
    // PostgreSQL checks this again after waiting for a row that another process has just claimed.
    .where('dueAt', '<=', now)
    .returningAll()
    .execute();

  const ready = [];
  for (const message of claimed) {
    if (message.expiresAt <= now) {
      await change(tx, [message.id], { ...WIPED, status: 'expired' }).execute();
      continue;
    }
    const morning =
      channel === 'sms' && (await morningAwaited(tx, config, message, { kinds, now }));
    if (morning) {
      const dueAt = later(morning, AFTER_GATHERING);
      await change(tx, [message.id], { status: 'queued', dueAt }).execute();
    } else {
      ready.push(message);
    }
  }
  return { toSend: await worded(tx, ready, { kinds, now }), claimedAny: claimed.length > 0 };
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

import { randomUUID } from 'node:crypto';
import { noticeText } from '../../../domain/noticeText.js';
import { inChunks } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { NOTIFICATION_SWITCHES } from '../sessions/users.js';

const CHANNELS_OF_SWITCH = {
  reminders: { sms: 'remindersBySms', email: 'remindersByEmail' },
  updates: { sms: 'updatesBySms' },
  requests: { sms: 'requestsBySms' },
};
const CONTACT_OF_CHANNEL = { sms: 'phone', email: 'email' };

async function loadRecipients(tx, notices) {
  const users = await tx
    .selectFrom('users')
    .select(['id', 'language', 'phone', 'email', ...NOTIFICATION_SWITCHES])
    .where('id', 'in', [...new Set(notices.map(({ userId }) => userId))])
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

/** Gives those of `notices` that their users had not had yet. */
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
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doNothing())
    .returning('id')
    .execute();
  const storedIds = new Set(stored.map(({ id }) => id));
  return notices.filter(({ id }) => storedIds.has(id));
}

function messagesFor(app, notice, user) {
  const channels = Object.entries(CHANNELS_OF_SWITCH[notice.switch] ?? {})
    .filter(([, setting]) => user[setting])
    .map(([channel]) => ({ channel, to: user[CONTACT_OF_CHANNEL[channel]] }))
    .filter(({ channel, to }) => app.messages.canSend(channel, to));
  if (channels.length === 0) return [];
  const text = noticeText(notice, textsIn(user.language), user.language);
  return channels.map(({ channel, to }) => ({
    key: `${user.id}/notice:${notice.id}`,
    userId: user.id,
    channel,
    to,
    subject: text,
    text,
    expiresAt: notice.expiresAt,
  }));
}

export async function sendNotices(app, tx, notices) {
  const createdAt = app.clock.now();
  const addressed = notices.filter(({ userId }) => userId);
  for (const chunk of inChunks(addressed)) {
    const users = await loadRecipients(tx, chunk);
    const drafts = chunk
      .filter(({ userId }) => users.has(userId))
      .map((notice) => ({ params: {}, link: null, ...notice, id: randomUUID(), createdAt }));
    const fresh = await storeNew(tx, drafts);
    for (const { userId, id, key, type, params, link } of fresh) {
      const shown = { id, key, type, params, link, createdAt, readAt: null };
      app.events.publish(tx, [userId], 'notice.created', shown);
    }
    const messages = fresh.flatMap((notice) => messagesFor(app, notice, users.get(notice.userId)));
    if (messages.length > 0) await app.messages.queue(tx, messages);
  }
}

import fp from 'fastify-plugin';
import { HOUR } from '../../../domain/time.js';
import { openChannels } from './channels.js';
import { dispatcher } from './dispatch.js';
import { addMessages, forgetOldMessages, takeBack } from './outbox.js';
import { sendCode, sendTest } from './sendCode.js';
import { forgetOldTries } from './tries.js';

async function messages(app) {
  const channels = await openChannels(app.config);
  const canSend = (channel, to) => Boolean(to && channels[channel]?.reaches(to));

  const kinds = new Map();

  app.decorate('messages', {
    hasSender: (channel) => channel in channels,
    canSend,
    /**
     * `word(tx, messages, now)` gives `{ subject, text }` for each message of this kind as it is
     * sent, or null if its `cause` is gone. With `byDayOnly`, no SMS of the kind goes at night.
     */
    addKind: (name, kind) => kinds.set(name, kind),
    takeBack,
    /**
     * Queues notices, each `{ key, userId, channel, to, expiresAt }` with a `kind` and a `cause`, or
     * with a `subject` and `text` that stay true. A key is sent once on each channel, and what
     * `canSend` refuses is left out. Codes go through `sendCode`.
     */
    async queue(tx, notices) {
      if (notices.some(({ purpose }) => purpose === 'code')) {
        throw new Error('A code must not be stored: use app.messages.sendCode.');
      }
      const sendable = notices.filter(({ channel, to }) => canSend(channel, to));
      await addMessages(tx, sendable, app.clock.now());
    },
    sendCode: (message) => sendCode(app, channels[message.channel], message),
    sendTest: (message) => sendTest(app, channels[message.channel], message),
  });

  for (const [name, channel] of Object.entries(channels)) {
    app.timedWork.add(`sending ${name}`, dispatcher(app, name, channel, kinds));
  }
  app.timedWork.add('forgetting messages', (now) => forgetOldMessages(app.db, now), {
    everyMs: HOUR,
  });
  app.timedWork.add('forgetting tries', (now) => forgetOldTries(app.db, now), { everyMs: HOUR });
  app.accountData.register('messages', {
    collect: (db, userId) =>
      db
        .selectFrom('messages')
        .select(['channel', 'recipient', 'subject', 'text', 'status'])
        .where('userId', '=', userId)
        .execute(),
    erase: (tx, userId) => tx.deleteFrom('messages').where('userId', '=', userId).execute(),
  });
}

export default fp(messages, { name: 'messages' });

// Telling a person something, from inside the transaction that makes it true:
//
//   await app.notices.send(tx, [{
//     userId,                                  // a missing or deleted user is skipped
//     key: `booking:${id}:accepted`,           // one notice for each (userId, key), however often sent
//     type: 'bookingAccepted',                 // the text `notices.bookingAccepted` in the locales
//     params: { garage, plate, slotStart },
//     link: `bookings/${id}`,                  // the app path that a tap opens
//     fromUserId,                              // whose name or words it holds: it goes with their account
//     switch: 'updates',                       // or 'requests'; without it, in the app only
//     expiresAt,                               // when an unsent SMS stops being useful; a day by default
//     trueWhile: { table, row: { id, status } }, // an unsent SMS is dropped once no such row is left
//   }]);
//
// Give params raw; their names choose the wording (domain/noticeText.js): `…Date` a calendar date,
// `…At`, `…Start`, `…End` an instant, `…Tzs`, `…Km`, `plate`, `phone`, and `…Key` another text's key.
// `count` and `context` choose among i18next's forms. Keep a text within one SMS.
// Deadlines are not sent from here, but gathered: see ../reminders/plugin.js.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id, instant } from '../../../domain/fields.js';
import { HOUR } from '../../../domain/time.js';
import { number, pageOf, string, stringOrNull, textParams } from '../../answers.js';
import { pageQuery, readPage } from '../../database/paging.js';
import { NOTICE, wordNotices } from './messages.js';
import {
  clearOldNotices,
  countUnread,
  describeNotice,
  markRead,
  noticesOfUser,
  reviseNotice,
} from './queries.js';
import { sendNotices } from './send.js';

const notice = z.object({
  id: string,
  key: string,
  type: string,
  params: textParams,
  link: stringOrNull,
  createdAt: string,
  readAt: stringOrNull,
  settledAt: stringOrNull,
});

const listSchema = {
  summary: 'My notices, newest first, and how many are unread',
  querystring: pageQuery,
  response: { 200: pageOf(notice).extend({ unread: number }) },
};
const readSchema = {
  summary: 'Mark as read the notices with these ids, or all up to an instant',
  body: z.object({ ids: z.array(id).min(1).max(200).optional(), upTo: instant.optional() }),
  response: { 200: z.object({ unread: number }) },
};

async function notices(app) {
  app.decorate('notices', {
    send: (tx, list) => sendNotices(app, tx, list),
    /** Rewords a notice, or settles it: it stays in the list, read and marked as dealt with. */
    async revise(tx, { userId, key }, revision) {
      await reviseNotice(tx, { userId, key, now: app.clock.now() }, revision);
      app.events.publish(tx, [userId], 'notice.read');
    },
    /** Takes back a notice that is no longer true. Its key can then be sent again. */
    async retract(tx, userIds, key) {
      if (userIds.length === 0) return;
      await tx
        .deleteFrom('notices')
        .where('userId', 'in', userIds)
        .where('key', '=', key)
        .execute();
      app.events.publish(tx, userIds, 'notice.read');
    },
  });

  app.messages.addKind(NOTICE, { word: wordNotices });

  app.get('/notices', { schema: listSchema }, async ({ userId, query }) => {
    const { items, nextCursor } = await readPage(noticesOfUser(app.db, userId), query);
    const unread = await countUnread(app.db, userId);
    return { items: items.map(describeNotice), nextCursor, unread };
  });

  app.post('/notices/read', { schema: readSchema }, ({ userId, body }) =>
    app.transaction(async (tx) => {
      await markRead(tx, { userId, now: app.clock.now() }, body);
      app.events.publish(tx, [userId], 'notice.read');
      return { unread: await countUnread(tx, userId) };
    }),
  );

  app.accountData.register('notices', {
    collect: async (db, userId) =>
      (await noticesOfUser(db, userId).orderBy('createdAt').execute()).map(describeNotice),
    erase: (tx, userId) =>
      tx
        .deleteFrom('notices')
        .where((eb) => eb.or({ userId, fromUserId: userId }))
        .execute(),
  });
  app.timedWork.add('clearing notices', (now) => clearOldNotices(app.db, now), { everyMs: HOUR });
}

export default fp(notices, { name: 'notices', dependencies: ['messages'] });

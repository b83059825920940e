// Inviting a phone number or an e-mail address to something. A feature registers its kind:
//
//   app.invitations.register('mechanic', {
//     open(tx, { userId, subjectId }) {},             // refuses unless this user may invite, and gives
//                                                     // the params of the text `notices.invited_<kind>`;
//                                                     // asked again just before an acceptance
//     accept(tx, invitation, userId) {},
//     linkOf: (invitation) => 'garage/mechanics',     // where the inviter sees who accepted
//     mayInviteSelf: true,                            // optional
//   });
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { invitationAnswer, invitationSubject, newInvitation } from '../../../domain/invitations.js';
import { notFound } from '../../../domain/refusal.js';
import { HOUR } from '../../../domain/time.js';
import { NO_CONTENT, pageOf, string, textParams } from '../../answers.js';
import { pageQuery, readPage } from '../../database/paging.js';
import { loadUser } from '../sessions/users.js';
import { answer, closeInvitations, closeInvitationsTo } from './answer.js';
import { invite, noticeOf } from './invite.js';
import {
  describeInvitation,
  forgetExpiredInvitations,
  invitationsFrom,
  invitationsTo,
} from './queries.js';

const params = z.object({ id });
const MOST_TOLD_AT_ONCE = 20;
const invitation = z.object({
  id: string,
  kind: string,
  subjectId: string,
  inviterId: string,
  phone: string.optional(),
  email: string.optional(),
  params: textParams,
  createdAt: string,
  expiresAt: string,
});

const schemas = {
  invite: {
    summary: 'Invite a phone number or an e-mail address',
    body: newInvitation,
    response: { 201: invitation },
  },
  received: {
    summary: 'The invitations that wait for my answer',
    querystring: pageQuery,
    response: { 200: pageOf(invitation) },
  },
  sent: {
    summary: 'My invitations to one garage or vehicle that wait for an answer',
    querystring: pageQuery.merge(invitationSubject),
    response: { 200: pageOf(invitation) },
  },
  answer: {
    summary: 'Accept or decline an invitation',
    params,
    body: invitationAnswer,
    response: { 200: invitation.extend({ status: string }) },
  },
  withdraw: { summary: 'Withdraw my invitation', params, response: NO_CONTENT },
};

async function listPage(query, page) {
  const { items, nextCursor } = await readPage(query, page);
  return { items: items.map(describeInvitation), nextCursor };
}

async function invitations(app) {
  const kinds = new Map();
  const sentBy = (db, columns) => invitationsFrom(db, app.clock.now(), columns);
  const sentTo = async (db, userId, use) =>
    use(invitationsTo(db, app.clock.now(), await loadUser(db, userId)));

  app.decorate('invitations', {
    register: (kind, rules) => kinds.set(kind, rules),
    /** For an account that has just gained a contact. */
    async tellWaiting(tx, userId) {
      const rows = await sentTo(tx, userId, (query) => query.limit(MOST_TOLD_AT_ONCE).execute());
      const notices = rows.map((row) => noticeOf(userId, row));
      await app.notices.send(tx, notices);
    },
  });

  app.post('/invitations', { schema: schemas.invite }, async ({ userId, body }, reply) =>
    reply.code(201).send(await invite(app, kinds, userId, body)),
  );
  app.get('/invitations', { schema: schemas.received }, ({ userId, query }) =>
    sentTo(app.db, userId, (received) => listPage(received, query)),
  );
  app.get('/invitations/sent', { schema: schemas.sent }, ({ userId, query }) => {
    const { kind, subjectId } = query;
    return listPage(sentBy(app.db, { kind, subjectId, inviterId: userId }), query);
  });
  app.patch('/invitations/:id', { schema: schemas.answer }, (request) =>
    answer(app, kinds, { userId: request.userId, ...request.params, ...request.body }),
  );
  app.delete('/invitations/:id', { schema: schemas.withdraw }, async (request, reply) => {
    const mine = { id: request.params.id, inviterId: request.userId };
    const [withdrawn] = await app.transaction((tx) => closeInvitations(app, tx, mine));
    if (!withdrawn) throw notFound();
    return reply.code(204).send();
  });

  app.accountData.register('invitations', {
    async collect(db, userId) {
      const sent = await sentBy(db, { inviterId: userId }).execute();
      const received = await sentTo(db, userId, (query) => query.execute());
      return { sent: sent.map(describeInvitation), received: received.map(describeInvitation) };
    },
    async erase(tx, userId, formerUser) {
      await closeInvitations(app, tx, { inviterId: userId });
      await closeInvitationsTo(app, tx, formerUser);
    },
  });
  app.timedWork.add('forgetting invitations', (now) => forgetExpiredInvitations(app.db, now), {
    everyMs: HOUR,
  });
}

export default fp(invitations, { name: 'invitations' });

// Inviting a phone number or an e-mail address to something. A feature registers its kind:
//
//   app.invitations.register('mechanic', {
//     open(tx, { userId, subjectId, asked }) {},      // refuses unless this user may invite, and gives
//                                                     // the params of the text `notices.invited_<kind>`;
//                                                     // called again before an acceptance, with no `asked` body
//     accept(tx, invitation, userId) {},
//     linkOf: (invitation) => 'garage/mechanics',     // where the inviter sees who accepted
//
//     // Optional:
//     mayInviteSelf: true,
//     isAboutInviter: true,                           // the subject is the inviter's account, unless named
//     paramsOfSeveral: (paramsOfEach) => ({ context }),   // lets one invitation have several subjects
//     oversees: async (db, { userId, subjectId }) => …,   // may see and withdraw what others sent
//   });
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { invitationAnswer, invitationSubject, newInvitation } from '../../../domain/invitations.js';
import { notFound } from '../../../domain/refusal.js';
import { HOUR } from '../../../domain/time.js';
import { NO_CONTENT, pageOf, string, strings, textParams } from '../../answers.js';
import { pageQuery, readPage } from '../../database/paging.js';
import { loadUser } from '../sessions/users.js';
import { answer, closeInvitations, closeInvitationsTo, gone } from './answer.js';
import { invite, noticeOf } from './invite.js';
import {
  describeGroups,
  describeInvitation,
  forgetExpiredInvitations,
  invitationsFrom,
  invitationsTo,
  onePerGroup,
} from './queries.js';

const params = z.object({ id });
const MOST_TOLD_AT_ONCE = 20;
const invitation = z.object({
  id: string,
  kind: string,
  subjectId: string,
  subjectIds: strings.optional().describe('Every subject, when there are several'),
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
  one: {
    summary: 'An invitation to one of my contacts, as its link opens it',
    params,
    response: { 200: invitation },
  },
  sent: {
    summary: 'The invitations to my garage, vehicle or fleet that wait for an answer',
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

async function invitations(app) {
  const kinds = new Map();
  const sentBy = (db, columns) => invitationsFrom(db, app.clock.now(), columns);
  const sentTo = async (db, userId, use) =>
    use(invitationsTo(db, app.clock.now(), await loadUser(db, userId)));
  const oversees = (db, userId, { kind, subjectId }) =>
    kinds.get(kind)?.oversees?.(db, { userId, subjectId });

  async function pageOfReceived(query, page) {
    const { items, nextCursor } = await readPage(onePerGroup(query), page);
    return { items: await describeGroups(app.db, kinds, items), nextCursor };
  }

  async function withdraw(tx, userId, id) {
    const row = await sentBy(tx, { id }).executeTakeFirst();
    if (!row || !(row.inviterId === userId || (await oversees(tx, userId, row)))) throw notFound();
    // Another's invitation may also name subjects that are none of this user's.
    const mine = row.inviterId === userId ? { groupId: row.groupId } : { id };
    const [withdrawn] = await closeInvitations(app, tx, mine);
    if (!withdrawn) throw notFound();
  }

  app.decorate('invitations', {
    register: (kind, rules) => kinds.set(kind, rules),
    /** For an account that has just gained a contact. */
    async tellWaiting(tx, userId) {
      const rows = await sentTo(tx, userId, (query) =>
        onePerGroup(query).limit(MOST_TOLD_AT_ONCE).execute(),
      );
      const notices = (await describeGroups(tx, kinds, rows)).map((one) => noticeOf(userId, one));
      await app.notices.send(tx, notices);
    },
  });

  app.post('/invitations', { schema: schemas.invite }, async ({ userId, body }, reply) =>
    reply.code(201).send(await invite(app, kinds, userId, body)),
  );
  app.get('/invitations', { schema: schemas.received }, ({ userId, query }) =>
    sentTo(app.db, userId, (received) => pageOfReceived(received, query)),
  );
  app.get('/invitations/:id', { schema: schemas.one }, async ({ userId, params }) => {
    const rows = await sentTo(app.db, userId, (mine) => mine.where('id', '=', params.id).execute());
    if (rows.length === 0) throw gone(404);
    return (await describeGroups(app.db, kinds, rows))[0];
  });
  app.get('/invitations/sent', { schema: schemas.sent }, async ({ userId, query }) => {
    const { kind, subjectId } = query;
    const seesAll = await oversees(app.db, userId, query);
    const rows = sentBy(app.db, { kind, subjectId, ...(!seesAll && { inviterId: userId }) });
    const { items, nextCursor } = await readPage(rows, query);
    const whole = await describeGroups(app.db, kinds, items);
    const shown = items.map((row, at) =>
      row.inviterId === userId ? whole[at] : describeInvitation(row),
    );
    return { items: shown, nextCursor };
  });
  app.patch('/invitations/:id', { schema: schemas.answer }, (request) =>
    answer(app, kinds, { userId: request.userId, ...request.params, ...request.body }),
  );
  app.delete('/invitations/:id', { schema: schemas.withdraw }, async (request, reply) => {
    await app.transaction((tx) => withdraw(tx, request.userId, request.params.id));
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

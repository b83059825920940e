// The operator's desk: help with accounts, and the state of the service.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { MINUTE } from '../../../domain/time.js';
import { boolean, NO_CONTENT, string, stringOrNull } from '../../answers.js';
import { findRequest } from './accounts.js';
import adminRoutes from './adminRoutes.js';
import { finishRequest, hintOf, objectToContact } from './newContact.js';
import { vitalsOf } from './status.js';
import { refuseApproval } from './suspension.js';

const readyAnswer = z.object({ ready: boolean });
const schemas = {
  ready: {
    summary: 'Whether people can sign in, save and be reminded: 200 or 503',
    response: { 200: readyAnswer, 503: readyAnswer },
  },
  support: {
    summary: 'Whom to ask for help',
    response: { 200: z.object({ contact: stringOrNull }) },
  },
  waiting: {
    summary: 'The contact that an admin is about to give my account',
    response: {
      200: z.object({ newContact: z.object({ hint: string, dueAt: string }).nullable() }),
    },
  },
  object: { summary: 'Object to that contact, which stops it', response: NO_CONTENT },
};

async function desk(app) {
  await app.register(adminRoutes);
  const config = { public: true };

  app.get('/ready', { config, schema: schemas.ready }, async (request, reply) => {
    const { ready } = await vitalsOf(app).catch((error) => {
      request.log.error({ err: error }, 'readiness could not be checked');
      return { ready: false };
    });
    return reply.code(ready ? 200 : 503).send({ ready });
  });
  app.get('/support', { config, schema: schemas.support }, () => ({
    contact: app.config.supportContact ?? null,
  }));

  app.get('/me/new-contact', { schema: schemas.waiting }, async ({ userId }) => {
    const request = await findRequest(app.db, userId);
    return { newContact: request ? { hint: hintOf(request), dueAt: request.dueAt } : null };
  });
  app.delete('/me/new-contact', { schema: schemas.object }, async ({ userId }, reply) => {
    await app.transaction((tx) => objectToContact(app, tx, userId));
    return reply.code(204).send();
  });

  app.timedWork.addForRows('giving new contacts', {
    due: (now) => app.db.selectFrom('contactRequests').select('id').where('dueAt', '<=', now),
    handle: (tx, row, now) => finishRequest(app, tx, row, now),
    everyMs: MINUTE,
  });
  app.providers.onChange(refuseApproval);

  app.accountData.register('desk', {
    collect: (db, userId) =>
      db
        .selectFrom('deskActs')
        .select(['act', 'reason', 'createdAt'])
        .where('userId', '=', userId)
        .execute(),
    // That an admin acted stays on record; the words about the person go.
    async erase(tx, userId) {
      await tx.deleteFrom('contactRequests').where('id', '=', userId).execute();
      const acts = tx.updateTable('deskActs').where('userId', '=', userId);
      await acts.set({ reason: null, detail: null }).execute();
    },
  });
}

export default fp(desk, { name: 'desk', dependencies: ['providers'] });

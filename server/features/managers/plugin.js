// A manager keeps all of an owner's vehicles. What that lets them do is in domain/records/access.js.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id, wholeNumber } from '../../../domain/fields.js';
import { notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, pageOf, string, stringOrNull, textParams } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { appointmentsOf, endAppointment, managerInvitation } from './appointments.js';
import { noteChanges, readChanges } from './changes.js';

const appointment = z.object({
  ownerId: string,
  ownerName: stringOrNull,
  userId: string,
  displayName: stringOrNull,
  createdAt: string,
});

const change = z.object({
  id: string,
  at: string,
  userId: string,
  displayName: stringOrNull.describe("A garage's own name for its work; null once deleted"),
  vehicleId: string,
  plate: string,
  resource: string,
  recordId: string,
  action: z.enum(['create', 'update', 'delete']),
  about: textParams,
});

const schemas = {
  list: {
    summary: 'My managers, and the owners for whom I manage',
    response: { 200: pageOf(appointment) },
  },
  end: {
    summary: "End my manager's access, or stop managing for an owner",
    params: z.object({ ownerId: id, userId: id }),
    response: NO_CONTENT,
  },
  changes: {
    summary: 'Recent changes to my vehicles, latest first, with who made them',
    querystring: z.object({ cursor: wholeNumber(0, 2 ** 31 - 1).optional() }),
    response: { 200: pageOf(change) },
  },
};

async function managers(app) {
  app.invitations.register('manager', managerInvitation(app));
  app.recordFollowers.push(noteChanges);

  app.get('/managers', { schema: schemas.list }, async ({ userId }) =>
    wholeList(await appointmentsOf(app.db, userId)),
  );
  app.delete('/managers/:ownerId/:userId', { schema: schemas.end }, async (request, reply) => {
    const { params, userId } = request;
    if (userId !== params.ownerId && userId !== params.userId) throw notFound();
    await app.transaction((tx) => endAppointment(app, tx, params, userId));
    return reply.code(204).send();
  });
  app.get('/me/changes', { schema: schemas.changes }, ({ userId, query }) =>
    readChanges(app.db, userId, query.cursor),
  );

  app.accountData.register('managers', {
    collect: appointmentsOf,
    async erase(tx, userId) {
      for (const one of await appointmentsOf(tx, userId))
        await endAppointment(app, tx, one, userId);
      await tx.deleteFrom('recordChanges').where('ownerId', '=', userId).execute();
    },
  });
}

export default fp(managers, {
  name: 'managers',
  dependencies: ['invitations', 'records', 'notices'],
});

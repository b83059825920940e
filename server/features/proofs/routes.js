import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { notFound } from '../../../domain/refusal.js';
import { boolean, NO_CONTENT, pageOf, string } from '../../answers.js';
import { lockRow } from '../../database/portable.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { requireVehicle } from '../records/access.js';
import { addLink, linksOf } from './links.js';

const params = z.object({ id });
const link = z.object({
  id: string,
  vehicleId: string,
  url: string,
  costs: boolean,
  createdAt: string,
  expiresAt: string,
});

export default async function proofRoutes(app) {
  const requireOwn = (db, userId, vehicleId) =>
    requireVehicle(db, { userId, now: app.clock.now() }, vehicleId, 'dispose');

  const making = {
    summary: 'Make a link to the vehicle’s page for a buyer',
    params,
    body: z.object({ id: id.optional(), costs: z.boolean().default(false) }).default({}),
    response: { 201: link },
  };
  app.post('/vehicles/:id/proofs', { schema: making }, async (request, reply) => {
    const { userId } = request;
    const fields = { ...request.body, vehicleId: request.params.id };
    const made = await app.transaction(async (tx) => {
      await lockRow(tx, 'users', userId);
      await requireOwn(tx, userId, fields.vehicleId);
      await refuseChangedCreate(tx, userId, 'proofs', fields);
      return addLink(tx, fields, app.clock.now());
    });
    return reply.code(201).send(made);
  });

  const listing = { summary: 'The vehicle’s live links', params, response: { 200: pageOf(link) } };
  app.get('/vehicles/:id/proofs', { schema: listing }, async (request) => {
    const vehicle = await requireOwn(app.db, request.userId, request.params.id);
    return { items: await linksOf(app.db, vehicle.id, app.clock.now()), nextCursor: null };
  });

  const withdrawing = { summary: 'Withdraw a link', params, response: NO_CONTENT };
  app.delete('/proofs/:id', { schema: withdrawing }, async (request, reply) => {
    await app.transaction(async (tx) => {
      const own = tx.selectFrom('vehicles').select('id').where('ownerId', '=', request.userId);
      const gone = await tx
        .deleteFrom('proofs')
        .where('id', '=', request.params.id)
        .where('vehicleId', 'in', own)
        .returning('id')
        .executeTakeFirst();
      if (!gone) throw notFound();
    });
    return reply.code(204).send();
  });
}

// An owner marks a vehicle as sold, and may pass its record on by an invitation of the kind `sale`.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { conflict } from '../../../domain/refusal.js';
import { newSale } from '../../../domain/sales.js';
import { lockRow } from '../../database/portable.js';
import { closeInvitations } from '../invitations/answer.js';
import { requireReadableVehicle } from '../records/access.js';
import { recordAnswer } from '../records/answers.js';
import { describeVehicles } from '../records/derived.js';
import { loadVehicleEntry } from '../records/queries.js';
import { withRowWriter } from '../records/rowWriter.js';
import { handOver } from './handOver.js';
import { hasOpenJobs, markSold, undoSale } from './markSold.js';

const shared = { params: z.object({ id }), response: { 200: recordAnswer('vehicles') } };
const schemas = {
  sell: { summary: 'Mark my vehicle as sold', body: newSale, ...shared },
  undo: { summary: 'Take back a sale whose record nobody has taken over', ...shared },
};

async function sales(app) {
  /** The lock makes two buyers, or a buyer and an undo, take turns. */
  async function lockOwnVehicle(tx, userId, vehicleId) {
    await lockRow(tx, 'users', userId);
    const viewer = { userId, now: app.clock.now() };
    const row = await requireReadableVehicle(tx, viewer, vehicleId, 'dispose');
    return { row, vehicle: await loadVehicleEntry(tx, vehicleId) };
  }

  async function change({ userId, params }, work) {
    const row = await app.transaction(async (tx) => {
      const found = await lockOwnVehicle(tx, userId, params.id);
      await withRowWriter(app, tx, (writer) => work(writer, found.vehicle));
      return found.row;
    });
    return (await describeVehicles(app.db, [row]))[0];
  }

  app.post('/vehicles/:id/sale', { schema: schemas.sell }, (request) =>
    change(request, (writer, vehicle) => {
      if (!vehicle.soldOn) return markSold(writer, vehicle, request.body.date);
      // A repeat changes nothing.
      if ((request.body.date ?? vehicle.soldOn) !== vehicle.soldOn) throw conflict('vehicle_sold');
    }),
  );
  app.delete('/vehicles/:id/sale', { schema: schemas.undo }, (request) =>
    change(request, (writer, vehicle) => vehicle.soldOn && undoSale(writer, vehicle)),
  );

  app.invitations.register('sale', {
    async open(tx, { userId, subjectId, asked }) {
      const { vehicle } = await lockOwnVehicle(tx, userId, subjectId);
      if (vehicle.handedOver) throw conflict('sale_taken_over');
      if (asked && (await hasOpenJobs(tx, subjectId))) throw conflict('sale_has_open_jobs');
      const ticked = (name) => Number(Boolean(asked?.[name]));
      // The buyer keeps the notice, so it does not name the seller.
      const about = { inviter: null, plate: vehicle.plate };
      return { ...about, costs: ticked('costs'), receipts: ticked('receipts') };
    },
    async accept(tx, { subjectId, inviterId, params }, userId) {
      const { vehicle } = await lockOwnVehicle(tx, inviterId, subjectId);
      // The contact may have become the seller's own since, or the plate another than was offered.
      if (userId === inviterId || vehicle.plate !== params.plate) throw conflict('invitation_gone');
      if (await hasOpenJobs(tx, subjectId)) throw conflict('sale_waits_for_seller');
      await closeInvitations(app, tx, { kind: 'sale', subjectId });
      await withRowWriter(app, tx, async (writer) => {
        const sold = vehicle.soldOn ? vehicle : await markSold(writer, vehicle);
        await handOver(writer, sold, userId, params);
      });
    },
    linkOf: ({ subjectId }) => `sold/${subjectId}`,
  });
}

export default fp(sales, { name: 'sales', dependencies: ['invitations', 'records'] });

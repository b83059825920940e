import fp from 'fastify-plugin';
import { z } from 'zod';
import { choice, id, instant, money, optional, text } from '../../../domain/fields.js';
import { reservationCode } from '../../../domain/parking/code.js';
import { NO_SHOW_AFTER, reservationStatuses } from '../../../domain/parking/reservations.js';
import { windowFields } from '../../../domain/parking/window.js';
import { paymentMethod } from '../../../domain/providers/payments.js';
import { forbidden, Refusal } from '../../../domain/refusal.js';
import { later } from '../../../domain/time.js';
import { pageOf } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { nearbyQuery } from '../providers/nearest.js';
import { findOwnProvider, requireServingProvider } from '../providers/queries.js';
import { insideAnswer, yardAnswer } from './answers.js';
import { hadSpaceAllAlong, vehiclesInside } from './availability.js';
import { correctCheckOut } from './corrections.js';
import { parkingKind } from './kind.js';
import { moveReservation } from './moves.js';
import { findByCode, reserve } from './reserve.js';
import spaceRoutes from './spaceRoutes.js';
import { describeSpace, eraseSpaces, spacesOf } from './spaces.js';
import { describeYard, searchYards } from './yards.js';

const params = z.object({ id });
const schemas = {
  search: {
    summary: 'Approved yards, nearest first, with their free spaces and price for a window',
    querystring: nearbyQuery.merge(windowFields.partial()),
    response: { 200: pageOf(yardAnswer) },
  },
  yard: {
    summary: "A yard's free spaces and price for a window",
    params,
    querystring: windowFields.partial(),
    response: { 200: yardAnswer },
  },
  reserve: {
    summary: 'Reserve a named space, or the cheapest free one of a yard',
    body: windowFields
      .extend({
        id: id.optional(),
        yardId: id.optional(),
        spaceId: id.optional(),
        vehicleId: id,
        hourlyRateTzs: optional(money),
      })
      .refine((body) => body.yardId ?? body.spaceId, { path: ['yardId'], message: 'required' }),
  },
  move: {
    summary: 'Cancel, check in, or check out and record the payment with its method',
    body: z.object({
      status: choice(reservationStatuses.statuses),
      code: optional(reservationCode),
      reason: optional(text(300)),
      method: optional(paymentMethod),
      amountTzs: optional(money),
    }),
  },
  checkOut: {
    summary: 'Correct the time that a vehicle left, and so its payment',
    body: z.object({ checkedOutAt: instant }),
  },
  byCode: {
    summary: "My yard's reservation with this code",
    querystring: z.object({ code: reservationCode }),
  },
  inside: {
    summary: 'The vehicles inside my yard, also after its approval has ended',
    response: { 200: pageOf(insideAnswer) },
  },
};

async function parking(app) {
  const jobs = serveJobs(app, parkingKind(app));
  const context = { app, jobs };

  await app.register(spaceRoutes);
  app.get('/yards', { schema: schemas.search }, ({ query }) =>
    searchYards(app.db, query, app.clock.now()),
  );
  app.get('/yards/:id', { schema: schemas.yard }, (request) =>
    describeYard(app.db, request.params.id, request.query, app.clock.now()),
  );

  jobs.serveCreate(schemas.reserve, (tx, { userId, body }) => reserve(context, tx, userId, body));
  jobs.serveChange(schemas.move, (...change) => moveReservation(context, ...change));
  jobs.serveChange(schemas.checkOut, (...change) => correctCheckOut(context, ...change), {
    path: '/check-out',
  });
  const byCode = { ...schemas.byCode, response: { 200: jobs.answer } };
  app.get('/reservations/by-code', { schema: byCode }, async ({ userId, query }) => {
    const yard = await requireServingProvider(app.db, userId, 'yard');
    const found = await findByCode(app.db, yard.id, query.code);
    const unknown = 'parking_code_unknown';
    if (!found) throw new Refusal(404, unknown, { fields: { code: unknown } });
    return jobs.load(userId, found.id);
  });
  app.get('/reservations/inside', { schema: schemas.inside }, async ({ userId }) => {
    const yard = await findOwnProvider(app.db, userId, 'yard');
    if (!yard) throw forbidden('provider_not_approved');
    return wholeList(await vehiclesInside(app.db, yard.id));
  });

  jobs.whenDue('parking no-shows', {
    due: (all, now) =>
      all.where('status', '=', 'reserved').where('start', '<=', later(now, -NO_SHOW_AFTER)),
    async handle(tx, found, now) {
      if (found.job.status !== 'reserved') return;
      // An owner who may have been turned away is no no-show.
      if (await hadSpaceAllAlong(tx, found.job, now)) await jobs.move(tx, found, 'no_show');
      else await jobs.force(tx, found.job, 'cancelled');
    },
  });

  // With the yard's account gone, nobody is left to check its vehicles out.
  app.providers.onChange(async (tx, yard) => {
    if (yard.role !== 'yard' || !yard.deletedAt) return;
    for (const inside of await vehiclesInside(tx, yard.id)) {
      const job = await lockRow(tx, 'reservations', inside.id);
      await jobs.force(tx, job, 'cancelled', {}, 'provider_gone');
    }
    await eraseSpaces(tx, yard.id);
  });
  app.accountData.register('parkingSpaces', {
    async collect(db, userId) {
      const yard = await findOwnProvider(db, userId, 'yard');
      return yard ? (await spacesOf(db, yard.id).execute()).map(describeSpace) : [];
    },
  });
}

export default fp(parking, { name: 'parking', dependencies: ['providers', 'payments'] });

import fp from 'fastify-plugin';
import { hasLapsed } from '../../../domain/bookings/statuses.js';
import { jobReads } from '../jobs/reads.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { findOwnProvider } from '../providers/queries.js';
import { eraseBlocks, listBlocks, openBookingsOf } from './bays.js';
import bookingRoutes from './bookingRoutes.js';
import garageRoutes from './garageRoutes.js';
import { bookingKind } from './kind.js';

const LAPSE_BATCH = 50;

async function lapseUnanswered(app, jobs, now) {
  const due = await app.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'requested')
    .where('slotStart', '<=', now)
    .limit(LAPSE_BATCH)
    .execute();
  for (const { id } of due) {
    await app.transaction(async (tx) => {
      const found = await jobs.lockAsSystem(tx, id);
      if (hasLapsed(found.job, now)) await jobs.move(tx, found, 'declined');
    });
  }
  return due.length === LAPSE_BATCH;
}

async function bookings(app) {
  const kind = bookingKind(app);
  const jobs = serveJobs(app, kind);
  await app.register(bookingRoutes, { jobs });
  await app.register(garageRoutes, { listBookings: jobReads(kind).list });

  app.timedWork.add('lapsing bookings', (now) => lapseUnanswered(app, jobs, now));

  app.mechanics.onRemove(async (tx, { id, garageId, userId }) => {
    const assigned = openBookingsOf(tx, garageId).selectAll().where('mechanicId', '=', id);
    for (const job of await assigned.execute()) await jobs.update(tx, job, { mechanicId: null });
    app.events.publish(tx, [userId], 'booking.updated');
  });

  app.accountData.register('bayBlocks', {
    async collect(db, userId) {
      const garage = await findOwnProvider(db, userId, 'garage');
      return garage ? listBlocks(db, garage.id, app.clock.now()) : [];
    },
    async erase(tx, userId) {
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (garage) await eraseBlocks(tx, garage.id);
    },
  });
}

export default fp(bookings, {
  name: 'bookings',
  dependencies: ['providers', 'reviews', 'mechanics'],
});

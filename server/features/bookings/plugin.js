import fp from 'fastify-plugin';
import { hasLapsed } from '../../../domain/bookings/statuses.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { findOwnProvider } from '../providers/queries.js';
import { eraseBlocks, listBlocks, openBookingsOf } from './bays.js';
import bookingRoutes from './bookingRoutes.js';
import dashboardRoutes from './dashboardRoutes.js';
import { bookingKind } from './kind.js';

async function bookings(app) {
  const jobs = serveJobs(app, bookingKind(app));
  await app.register(bookingRoutes, { jobs });
  await app.register(dashboardRoutes, { jobs });

  jobs.whenDue('lapsing bookings', {
    due: (all, now) => all.where('status', '=', 'requested').where('slotStart', '<=', now),
    handle: (tx, found, now) => hasLapsed(found.job, now) && jobs.move(tx, found, 'declined'),
  });

  app.mechanics.onRemove(async (tx, { id, garageId, userId }) => {
    const assigned = openBookingsOf(tx, garageId).selectAll().where('mechanicId', '=', id);
    for (const booking of await assigned.execute()) {
      await jobs.update(tx, booking, { mechanicId: null });
    }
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

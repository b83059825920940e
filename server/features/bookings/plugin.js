import fp from 'fastify-plugin';
import { hasLapsed, isMissed, MISSED_AFTER } from '../../../domain/bookings/statuses.js';
import { later } from '../../../domain/time.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { findOwnProvider } from '../providers/queries.js';
import { eraseBlocks, listBlocks, openBookingsOf } from './bays.js';
import bookingRoutes from './bookingRoutes.js';
import { bookingClashes } from './clashes.js';
import dashboardRoutes from './dashboardRoutes.js';
import { bookingKind } from './kind.js';

async function bookings(app) {
  const moved = (tx, booking, before) => before && clashes.relieve(tx, booking.garageId);
  const jobs = serveJobs(app, bookingKind(app, moved));
  const clashes = bookingClashes(app, jobs);
  app.garages.onSchedule(clashes.follow);
  await app.register(bookingRoutes, { jobs, clashes });
  await app.register(dashboardRoutes, { jobs, clashes });

  jobs.whenDue('lapsing bookings', {
    due: (all, now) => all.where('status', '=', 'requested').where('slotStart', '<=', now),
    handle: (tx, found, now) => hasLapsed(found.job, now) && jobs.move(tx, found, 'declined'),
  });

  jobs.whenDue('ending missed bookings', {
    due(all, now) {
      const since = later(now, -MISSED_AFTER);
      return all
        .where('status', '=', 'accepted')
        .where('slotStart', '<', since)
        .where('slotEnd', '<=', since)
        .where('updatedAt', '<=', since)
        .where((eb) => eb('proposedStart', 'is', null).or('proposedStart', '<=', now));
    },
    handle: (tx, found, now) => isMissed(found.job, now) && jobs.move(tx, found, 'cancelled'),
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
  dependencies: ['providers', 'reviews', 'garages', 'mechanics'],
});

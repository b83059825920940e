// Work at a garage. Other features (plugin dependency: 'bookings') reach it as `app.bookings`:
// `jobs` is what ../jobs/serveJobs.js gives, and `changes` is changes.js.
// `onSaved(async (tx, booking, before) => …)` follows each write, under the garage's lock.
import fp from 'fastify-plugin';
import { hasLapsed, isMissed, MISSED_AFTER } from '../../../domain/bookings/statuses.js';
import { later } from '../../../domain/time.js';
import { ensureLink } from '../bills/queries.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { findOwnProvider } from '../providers/queries.js';
import { eraseBlocks, listBlocks, openBookingsOf } from './bays.js';
import bookingRoutes from './bookingRoutes.js';
import { bookingChanges } from './changes.js';
import { bookingClashes } from './clashes.js';
import dashboardRoutes from './dashboardRoutes.js';
import jobCardRoutes from './jobCardRoutes.js';
import { eraseCustomersOf } from './jobCards.js';
import { bookingKind } from './kind.js';
import { bookingsWithPhoto } from './photos.js';
import { bookingTimes } from './times.js';

async function bookings(app) {
  async function moved(tx, booking, before) {
    await ensureLink(tx, booking.id);
    if (before) await clashes.relieve(tx, booking.garageId);
  }
  const followers = [];
  async function saved(tx, booking, before) {
    for (const follow of followers) await follow(tx, booking, before);
  }
  const jobs = serveJobs(app, { ...bookingKind(app, moved), saved });
  const clashes = bookingClashes(app, jobs);
  app.garages.onSchedule(clashes.follow);
  const times = bookingTimes(app, jobs, clashes);
  const changes = bookingChanges(app, jobs, times, clashes);
  app.decorate('bookings', { jobs, changes, onSaved: (follow) => followers.push(follow) });
  await app.register(bookingRoutes, { jobs, clashes, times, changes });
  await app.register(jobCardRoutes, { jobs, changes });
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
        .where('origin', '!=', 'walk_in')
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

  app.files.heldBy({
    table: 'arrivalPhotos',
    column: 'fileId',
    async mayRead(viewerId, fileId) {
      const views = await jobs.describe(app.db, await bookingsWithPhoto(app.db, fileId), viewerId);
      return views.some(({ parties }) => parties.length > 0);
    },
  });

  app.accountData.register('bayBlocks', {
    async collect(db, userId) {
      const garage = await findOwnProvider(db, userId, 'garage');
      return garage ? listBlocks(db, garage.id, app.clock.now()) : [];
    },
    async erase(tx, userId) {
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (!garage) return;
      await eraseBlocks(tx, garage.id);
      await eraseCustomersOf(tx, garage.id);
    },
  });
}

export default fp(bookings, {
  name: 'bookings',
  dependencies: ['providers', 'reviews', 'files', 'garages', 'mechanics'],
});

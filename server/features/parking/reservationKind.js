import { chargeFor } from '../../../domain/parking/charge.js';
import {
  MAX_OPEN_RESERVATIONS,
  reservationStatuses,
} from '../../../domain/parking/reservations.js';
import { publishOccupancy } from './availability.js';

const NOTICES = {
  reserved: 'reservationMade',
  cancelled: 'reservationCancelled',
  no_show: 'reservationMissed',
  completed: 'reservationPaid',
};

/** The whole stay once checked out, and the stay so far while inside. */
function chargeOf({ status, checkedInAt, checkedOutAt, hourlyRateTzs }, now) {
  const until = status === 'checked_in' ? now : checkedOutAt;
  return until ? chargeFor(checkedInAt, until, hourlyRateTzs) : null;
}

/** Tells the party that did not make the move. */
function noticeOf(job, yard, party) {
  const { id, status, plate, start, reason } = job;
  const amountTzs = chargeOf(job)?.amountTzs ?? null;
  const recipient = ['owner', 'owner_gone'].includes(party)
    ? { userId: yard.userId, link: `yard/reservations/${id}` }
    : { userId: job.ownerId, link: `reservations/${id}`, switch: 'updates' };
  return {
    type: NOTICES[status],
    ...recipient,
    key: `reservation:${id}:${status}`,
    params: { plate, start, reason, amountTzs, space: job.spaceLabel },
  };
}

export const reservationKind = (app) => ({
  type: 'reservation',
  table: 'reservations',
  role: 'yard',
  providerColumn: 'yardId',
  statuses: reservationStatuses,
  maxOpen: MAX_OPEN_RESERVATIONS,
  openOrder: 'start',
  isPaid: true,
  // A vehicle that is inside has to leave and pay, whatever became of either party.
  abandonedStatus: ({ status }) => (status === 'reserved' ? 'cancelled' : undefined),
  outlivesApproval: ({ checkedInAt }) => Boolean(checkedInAt),
  describe: (db, views) =>
    views.map((view) => ({ ...view, charge: chargeOf(view, app.clock.now()) })),
  async moved(tx, job, before, party) {
    const providers = tx.selectFrom('providers').select(['id', 'userId']);
    const yard = await providers.where('id', '=', job.yardId).executeTakeFirst();
    if (job.checkedInAt) await publishOccupancy(app, tx, yard);
    if (NOTICES[job.status]) await app.notices.send(tx, [noticeOf(job, yard, party)]);
  },
});

// Reservations as a kind of job: see ../jobs/serveJobs.js.
import { chargeFor } from '../../../domain/parking/charge.js';
import {
  MAX_OPEN_RESERVATIONS,
  reservationStatuses,
} from '../../../domain/parking/reservations.js';
import { otherParty } from '../jobs/notices.js';
import { findProvider } from '../providers/queries.js';
import { reservationAnswerFields } from './answers.js';
import { publishOccupancy } from './availability.js';
import { undoGateStep } from './corrections.js';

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

function noticesOfMove(job, { by }) {
  const { status, plate, start, reason, spaceLabel: space } = job;
  if (!NOTICES[status]) return [];
  const party = otherParty(by);
  const type = status === 'cancelled' && by === 'system' ? 'reservationNoSpace' : NOTICES[status];
  const params = { plate, start, reason, space, amountTzs: chargeOf(job)?.amountTzs ?? null };
  // A yard has nothing to answer, so it gets no SMS.
  return [{ to: [party], type, params, switch: party === 'owner' && 'updates' }];
}

export const parkingKind = (app) => ({
  type: 'reservation',
  table: 'reservations',
  role: 'yard',
  providerColumn: 'yardId',
  statuses: reservationStatuses,
  fields: reservationAnswerFields,
  maxOpen: MAX_OPEN_RESERVATIONS,
  openOrder: 'start',
  noticesOfMove,
  texts: 'parking',
  undo: (tx, step) => undoGateStep(app, tx, step),
  paths: { provider: 'yard/reservations' },
  // Check-out records the payment, so POST /payments can only repeat it.
  bill: (job) => ({ amountTzs: chargeOf(job)?.amountTzs, payable: job.status === 'completed' }),
  // A vehicle that is inside has to leave and pay, whatever became of either party.
  abandonedStatus: ({ status }) => (status === 'reserved' ? 'cancelled' : undefined),
  outlivesApproval: ({ checkedInAt }) => Boolean(checkedInAt),
  finishViews: (db, views) =>
    views.map((view) => ({ ...view, charge: chargeOf(view, app.clock.now()) })),
  async moved(tx, { checkedInAt, yardId }, before) {
    if (checkedInAt ?? before?.checkedInAt)
      await publishOccupancy(app, tx, await findProvider(tx, yardId));
  },
});

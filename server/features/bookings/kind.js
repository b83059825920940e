// Bookings as a kind of job: see ../jobs/serveJobs.js.
import { MAX_OPEN_BOOKINGS } from '../../../domain/bookings/fields.js';
import { closePending } from '../../../domain/bookings/quotes.js';
import {
  awaitsWork,
  bookingStatuses,
  moveObstacle,
  proposalOf,
} from '../../../domain/bookings/statuses.js';
import { choice } from '../../../domain/fields.js';
import { bookingAnswerFields } from './answers.js';
import { inView, VIEWS } from './dashboard.js';
import { noticesOfMove } from './notices.js';
import { mechanicsOf, mechanicStaff, ownerWorksAtGarage } from './staff.js';
import { undoBookingStep } from './undo.js';

async function describeBookings(db, views, now) {
  const mechanics = await mechanicsOf(db, views);
  return views.map(({ proposedStart, proposedBy, keptClash, ...booking }) => {
    const quotes = JSON.parse(booking.quotes);
    return {
      ...booking,
      quotes: booking.endedAt ? closePending(quotes, 'withdrawn') : quotes,
      mechanic: mechanics.get(booking.mechanicId) ?? null,
      proposal: proposalOf({ ...booking, proposedStart, proposedBy }, now),
      clash: awaitsWork(booking) ? booking.clash : null,
      moves: booking.moves.filter((status) => !moveObstacle(booking, status, now)),
      ownBusiness: Boolean(booking.ownBusiness),
    };
  });
}

export const bookingKind = (app, moved) => ({
  type: 'booking',
  table: 'bookings',
  role: 'garage',
  providerColumn: 'garageId',
  statuses: bookingStatuses,
  managersAct: true,
  fields: bookingAnswerFields,
  abandonedStatus: () => 'cancelled',
  maxOpen: MAX_OPEN_BOOKINGS,
  openOrder: 'slotStart',
  personalColumns: ['notes', 'cancelAskReason'],
  reviewedAt: 'completed',
  staff: mechanicStaff,
  isOwnBusiness: async (db, booking) =>
    Boolean(booking.ownBusiness) || ownerWorksAtGarage(db, booking),
  moved,
  noticesOfMove,
  undo: (tx, step) => undoBookingStep(app, tx, step),
  noticeParams: ({ plate, slotStart }) => ({ plate, slotStart }),
  paths: { provider: 'garage/bookings', mechanic: 'mechanic/jobs' },
  finishViews: (db, views) => describeBookings(db, views, app.clock.now()),
  listFilter: {
    shape: { view: choice(VIEWS).optional() },
    where: (eb, { view }) => inView(eb, view, app.clock.now()),
  },
});

// Bookings as a kind of job: see ../jobs/serveJobs.js.
import { MAX_OPEN_BOOKINGS } from '../../../domain/bookings/fields.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { closePending } from '../../../domain/bookings/quotes.js';
import {
  awaitsWork,
  bookingStatuses,
  moveObstacle,
  proposalOf,
} from '../../../domain/bookings/statuses.js';
import { choice } from '../../../domain/fields.js';
import { billFieldsOfJob } from '../bills/answers.js';
import { withBills } from '../bills/queries.js';
import { bookingAnswerFields } from './answers.js';
import { inView, VIEWS } from './dashboard.js';
import { noticesOfMove } from './notices.js';
import { photosOf } from './photos.js';
import { mechanicsOf, mechanicStaff, ownerWorksAtGarage } from './staff.js';
import { undoBookingStep } from './undo.js';

/** A job card names its customer as the garage wrote them, and never says whose account keeps it. */
function customerOf({ customerName, customerPhone, parties }) {
  const owner = { displayName: customerName, phone: customerPhone };
  if (parties.includes('owner')) return { owner };
  return { owner, ownerId: null, vehicleId: null, recordId: null };
}

/** The booking is its owner's record too, so the garage that erased them is only shown less. */
function withoutErasedOwner({ parties }, isErased) {
  if (!isErased || parties.includes('owner')) return {};
  return { owner: { displayName: null, phone: null }, notes: null, cancelAskReason: null };
}

async function describeBookings(db, views, now) {
  const mechanics = await mechanicsOf(db, views);
  const photoUrlsOf = await photosOf(db, views.filter(isJobCard));
  return views.map(({ proposedStart, proposedBy, keptClash, ...view }) => {
    const { customerId, customerErased, dueBackOn, ...booking } = view;
    const quotes = JSON.parse(booking.quotes);
    return {
      ...booking,
      ...(isJobCard(booking) ? customerOf(booking) : withoutErasedOwner(booking, customerErased)),
      photoUrls: photoUrlsOf(booking),
      outOfBay: Boolean(booking.outOfBay),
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
  fields: { ...bookingAnswerFields, ...billFieldsOfJob },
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
  finishViews: async (db, views) =>
    describeBookings(db, await withBills(db, views), app.clock.now()),
  listFilter: {
    shape: { view: choice(VIEWS).optional() },
    where: (eb, { view, onlyJobCards }) =>
      onlyJobCards ? eb('origin', '!=', 'app') : inView(eb, view, app.clock.now()),
  },
});

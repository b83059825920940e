import { statusTable } from '../statusTable.js';
import { DAY, HOUR, later, millisOf } from '../time.js';
import { isJobCard, isQueued } from './jobCards.js';

const GARAGE = ['provider'];
const GARAGE_OR_MECHANIC = ['provider', 'mechanic'];
// The system ends a booking that was missed, whose garage is withdrawn, or one of whose parties has left.
const GARAGE_OR_SYSTEM = ['provider', 'system'];

export const bookingStatuses = statusTable({
  requested: { accepted: GARAGE, declined: GARAGE_OR_SYSTEM, cancelled: ['owner', 'system'] },
  accepted: { in_progress: GARAGE_OR_MECHANIC, cancelled: GARAGE_OR_SYSTEM },
  in_progress: {
    awaiting_parts: GARAGE_OR_MECHANIC,
    completed: GARAGE_OR_MECHANIC,
    cancelled: GARAGE_OR_SYSTEM,
  },
  awaiting_parts: { in_progress: GARAGE_OR_MECHANIC, cancelled: GARAGE_OR_SYSTEM },
});

export const STARTED_STATUSES = ['in_progress', 'awaiting_parts'];

export const isStarted = ({ status }) => STARTED_STATUSES.includes(status);

const CANCEL_NOTICE = 2 * HOUR;
const ANSWER_WAIT = HOUR;
// Long enough for a garage that has the vehicle to press Start after a closed day.
export const MISSED_AFTER = 2 * DAY;

export const isOpen = ({ status }) => bookingStatuses.isOpen(status);

/** Unanswered at its slot's start. */
export const hasLapsed = ({ status, slotStart }, now) =>
  status === 'requested' && millisOf(slotStart) <= millisOf(now);

export const ownerMayCancel = ({ status, slotStart }, now) =>
  status === 'requested' && millisOf(slotStart) - millisOf(now) >= CANCEL_NOTICE;

export const ownerMayAskToCancel = (booking, now) =>
  isOpen(booking) && !ownerMayCancel(booking, now);

/** Moving one's request gives up a slot as cancelling does, so it has the same deadline. */
export const mayChangeSlot = ownerMayCancel;

/** Until work begins, either side may propose another time. */
export const awaitsWork = ({ status }) => status === 'requested' || status === 'accepted';

/** `{ slotStart, by }` while a proposed time can still be agreed, or null. */
export const proposalOf = ({ proposedStart, proposedBy, ...booking }, now) =>
  awaitsWork(booking) && proposedStart > now ? { slotStart: proposedStart, by: proposedBy } : null;

/** Accepted, and not begun by the end of its slot. */
export const isOverdue = (booking, now) =>
  booking.status === 'accepted' && !isQueued(booking) && booking.slotEnd <= now;

/** An overdue booking ends once neither side has touched it for a while. */
export const isMissed = (booking, now) =>
  isOverdue(booking, later(now, -MISSED_AFTER)) &&
  later(booking.updatedAt, MISSED_AFTER) <= now &&
  !proposalOf(booking, now);

export const hasWaitedTooLong = ({ status, createdAt }, now) =>
  status === 'requested' && millisOf(now) - millisOf(createdAt) >= ANSWER_WAIT;

/** The garage says why it turns work away, unless the owner asked it to or the job is a card of its own. */
export const needsReason = ({ status, cancelAskedAt, origin }, to) =>
  !cancelAskedAt &&
  !isJobCard({ origin }) &&
  (to === 'declined' || (to === 'cancelled' && status !== 'requested'));

/** Why the clock forbids a move that the table allows, or null. */
export function moveObstacle(booking, to, now) {
  if (booking.status !== 'requested') return null;
  if (to === 'accepted' && hasLapsed(booking, now)) return 'booking_lapsed';
  return to === 'cancelled' && !ownerMayCancel(booking, now) ? 'too_late_to_cancel' : null;
}

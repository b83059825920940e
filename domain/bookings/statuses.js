import { statusTable } from '../statusTable.js';
import { HOUR, millisOf } from '../time.js';

const GARAGE = ['provider'];
const GARAGE_OR_MECHANIC = ['provider', 'mechanic'];
// The system ends a booking whose garage is withdrawn, or one of whose parties has left.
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

const CANCEL_NOTICE = 2 * HOUR;
const ANSWER_WAIT = HOUR;

/** An open booking holds a bay for its slot. */
export const isOpen = ({ status }) => bookingStatuses.isOpen(status);

/** Unanswered at its slot's start. */
export const hasLapsed = ({ status, slotStart }, now) =>
  status === 'requested' && millisOf(slotStart) <= millisOf(now);

export const ownerMayCancel = ({ status, slotStart }, now) =>
  status === 'requested' && millisOf(slotStart) - millisOf(now) >= CANCEL_NOTICE;

export const ownerMayAskToCancel = (booking, now) =>
  isOpen(booking) && !ownerMayCancel(booking, now);

/** Moving gives up a slot as cancelling does, so it has the same deadline. */
export const mayChangeSlot = ownerMayCancel;

export const hasWaitedTooLong = ({ status, createdAt }, now) =>
  status === 'requested' && millisOf(now) - millisOf(createdAt) >= ANSWER_WAIT;

/** The garage says why it turns work away; an owner need not. */
export const needsReason = (from, to) =>
  to === 'declined' || (to === 'cancelled' && from !== 'requested');

/** Why the clock forbids a move that the table allows, or null. */
export function moveObstacle(booking, to, now) {
  if (booking.status !== 'requested') return null;
  if (to === 'accepted' && hasLapsed(booking, now)) return 'booking_lapsed';
  return to === 'cancelled' && !ownerMayCancel(booking, now) ? 'too_late_to_cancel' : null;
}

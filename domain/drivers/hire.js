import { z } from 'zod';
import * as field from '../fields.js';
import { statusTable } from '../statusTable.js';
import { dateInTanzania, DAY, HOUR, later, millisOf, MINUTE } from '../time.js';

export const hireStatuses = statusTable({
  requested: { accepted: ['provider'], declined: ['provider', 'system'], cancelled: ['owner'] },
  accepted: { active: ['provider'], cancelled: ['owner', 'provider', 'system'] },
  // The owner too, so that a driver cannot hold off a review by never finishing.
  active: { completed: ['provider', 'owner', 'system'] },
});

/** While a hire has one of these, its time is taken and the two can call each other. */
export const AGREED = ['accepted', 'active'];

export const isPayable = ({ status }) => status === 'active' || status === 'completed';

export const hireFields = z.object({
  vehicleId: field.id,
  start: field.instant,
  end: field.instant,
  pickup: field.text(200),
  contactPhone: field.optional(field.phone),
  sharePapers: z.boolean().default(false),
});

const lengthOf = ({ start, end }) => millisOf(end) - millisOf(start);

/** Each 24 hours that the hire begins cost one day's rate. */
export function hirePrice(period, dailyRateTzs) {
  const days = Math.ceil(lengthOf(period) / DAY);
  return { days, priceTzs: days * dailyRateTzs };
}

// A hire "from now" is some minutes old by the time that its form is sent.
const TYPING_TIME = 15 * MINUTE;

/** What is wrong with a period, by field, or null. */
export function periodProblems(period, now) {
  if (period.start < later(now, -TYPING_TIME)) return { start: 'hire_in_past' };
  if (period.start > later(now, 365 * DAY)) return { start: 'hire_too_far' };
  if (lengthOf(period) < HOUR) return { end: 'hire_too_short' };
  return lengthOf(period) > 90 * DAY ? { end: 'hire_too_long' } : null;
}

/** A driver may come a little early; starting any earlier does not bring the papers sooner. */
export const earliestPickupAt = ({ start }) => later(start, -HOUR);

/** A hire can be started on its first day, or at a pickup just before that day's midnight. */
export const mayStart = (hire, now) =>
  now >= earliestPickupAt(hire) || dateInTanzania(now) === dateInTanzania(hire.start);

export const givesPapers = (hire, now) =>
  hire.status === 'active' &&
  Boolean(hire.sharePapers) &&
  earliestPickupAt(hire) <= now &&
  now < hire.end;

/** Why a driver's phone does not hold the papers of an open hire. */
export function whyNoPapers(hire, now) {
  if (now >= hire.end) return 'ended';
  if (!hire.sharePapers) return 'notShared';
  if (hire.status !== 'active') return 'notStarted';
  return givesPapers(hire, now) ? 'notFetched' : 'early';
}

/** What time does to a hire that nobody moves: `{ at, status }`, with no status for the papers. */
export function nextDeadline(hire, now) {
  if (hire.status === 'requested') return { at: later(hire.start, HOUR), status: 'declined' };
  if (hire.status === 'accepted') return { at: hire.end, status: 'cancelled' };
  if (hire.status !== 'active') return null;
  if (now < earliestPickupAt(hire)) return { at: earliestPickupAt(hire) };
  return { at: later(hire.end, DAY), status: 'completed' };
}

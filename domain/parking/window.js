// A window is `{ start, end }`, half open: 10:00–12:00 and 12:00–13:00 do not overlap.
import { z } from 'zod';
import { instant, wholeNumber } from '../fields.js';
import { DAY, HOUR, later, millisOf, MINUTE, toInstant } from '../time.js';

const MIN_HOURS = 1;
const MAX_HOURS = 72;
const USUAL_HOURS = 2;
const MAX_AHEAD = 30 * DAY;
// "Now" grows old while a form is open, and a phone's clock may be slow.
const MAX_BEHIND = 15 * MINUTE;
const START_STEP = 5 * MINUTE;

export const windowFields = z.object({ start: instant, end: instant });

/** A stay is a window as a form asks for it. */
export const stayFields = z.object({
  start: instant,
  hours: wholeNumber(MIN_HOURS, MAX_HOURS, 'parking_hours_range'),
});

export const windowOf = ({ start, hours }) => ({ start, end: later(start, hours * HOUR) });

export const usualStay = (now) => ({
  start: toInstant(Math.ceil(millisOf(now) / START_STEP) * START_STEP),
  hours: USUAL_HOURS,
});

/** Why this window cannot be reserved now, as `{ field: code }`; null if it can. */
export function windowProblem({ start, end }, now) {
  if (start < later(now, -MAX_BEHIND)) return { start: 'parking_start_past' };
  if (start > later(now, MAX_AHEAD)) return { start: 'parking_start_far' };
  const hours = (millisOf(end) - millisOf(start)) / HOUR;
  return hours < MIN_HOURS || hours > MAX_HOURS ? { end: 'parking_hours_range' } : null;
}

/** A form's schema: a stay that can be reserved at `now`, and the fields of `shape`. */
export const reservableStay = (now, shape = {}) =>
  stayFields.extend(shape).superRefine((stay, context) => {
    const message = stayFields.safeParse(stay).success && windowProblem(windowOf(stay), now)?.start;
    if (message) context.addIssue({ code: 'custom', path: ['start'], message });
  });

/** The stay that was asked for, which starts now once its start has gone by; else the usual one. */
export function stayFrom(asked, now) {
  const usual = usualStay(now);
  const { data: stay = usual } = stayFields.safeParse(asked);
  return stay.start < now ? { ...stay, start: usual.start } : stay;
}

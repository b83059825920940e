// A hold, `{ start, end }`, takes one bay: an open booking's slot, or a block. Holds are counted by
// overlap, so those made before a change of hours or slot length still count after it.
import { addDays } from '../dates.js';
import { slotStartsOn } from '../garages/hours.js';
import { dateInTanzania, later, MINUTE } from '../time.js';

const DAYS_AHEAD = 60;

const lastBookableDate = (now) => addDays(dateInTanzania(now), DAYS_AHEAD);

export const slotAt = ({ slotMinutes }, start) => ({
  start,
  end: later(start, slotMinutes * MINUTE),
});

/** The most bays that are held at any one moment of the window. */
export function peakUse(holds, { start, end }) {
  const changes = holds
    .filter((hold) => hold.start < end && hold.end > start)
    .flatMap((hold) => [
      { at: hold.start, by: 1 },
      { at: hold.end, by: -1 },
    ])
    .sort((a, b) => (a.at === b.at ? a.by - b.by : a.at < b.at ? -1 : 1));
  let [used, peak] = [0, 0];
  for (const { by } of changes) peak = Math.max(peak, (used += by));
  return peak;
}

export const freeBays = ({ bays }, holds, window) => Math.max(0, bays - peakUse(holds, window));

/** Why this start cannot be booked however many bays are free, or null. */
export function slotObstacle(schedule, start, now) {
  const date = dateInTanzania(start);
  if (start <= now) return 'slot_past';
  if (date > lastBookableDate(now)) return 'slot_too_far';
  return slotStartsOn(schedule, date).includes(start) ? null : 'slot_closed';
}

/** The date's slots that have not begun, each with its free bays. */
export function slotsOn(schedule, holds, date, now) {
  if (date > lastBookableDate(now)) return [];
  return slotStartsOn(schedule, date)
    .filter((start) => start > now)
    .map((start) => ({ start, free: freeBays(schedule, holds, slotAt(schedule, start)) }));
}

/** Each date from today on that bookings reach, with whether any of its slots is still to come. */
export const daysAhead = (schedule, now) =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => {
    const date = addDays(dateInTanzania(now), days);
    return { date, isBookable: slotStartsOn(schedule, date).at(-1) > now };
  });

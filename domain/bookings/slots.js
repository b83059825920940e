// A hold, `{ start, end, vehicle? }`, takes one bay: an open booking's, or a block. Holds are counted
// by overlap, so those made before a change of hours or slot length still count after it.
import { addDays } from '../dates.js';
import { slotStartsOn } from '../garages/hours.js';
import { dateInTanzania, later, MINUTE } from '../time.js';

const DAYS_AHEAD = 60;

const lastBookableDate = (now) => addDays(dateInTanzania(now), DAYS_AHEAD);

/**
 * The time that work of this many slots takes from `start`. From a slot's start it runs across the
 * break, and work that is longer than the day ends with the day's last slot.
 */
export function slotAt(schedule, start, slots = 1) {
  const length = schedule.slotMinutes * MINUTE;
  const starts = slotStartsOn(schedule, dateInTanzania(start));
  const first = starts.indexOf(start);
  if (first < 0) return { start, end: later(start, slots * length) };
  return { start, end: later(starts[first + slots - 1] ?? starts.at(-1), length) };
}

/** The date's starts that leave room for this many slots. Work longer than the day starts at opening. */
function startsWithRoom(schedule, date, slots) {
  const starts = slotStartsOn(schedule, date);
  return starts.slice(0, Math.max(1, starts.length - slots + 1));
}

export const overlaps = (one, other) => one.start < other.end && one.end > other.start;

/** The most bays that are held at any one moment of the window. Jobs on one vehicle share a bay. */
export function peakUse(holds, window) {
  const changes = holds
    .filter((hold) => overlaps(hold, window))
    .flatMap((hold, index) => [
      { at: hold.start, by: 1, holder: hold.vehicle ?? index },
      { at: hold.end, by: -1, holder: hold.vehicle ?? index },
    ])
    .sort((a, b) => (a.at === b.at ? a.by - b.by : a.at < b.at ? -1 : 1));
  const held = new Map();
  let peak = 0;
  for (const { by, holder } of changes) {
    held.set(holder, (held.get(holder) ?? 0) + by);
    if (held.get(holder) === 0) held.delete(holder);
    peak = Math.max(peak, held.size);
  }
  return peak;
}

export const freeBays = ({ bays }, holds, window) => Math.max(0, bays - peakUse(holds, window));

/** Why this start cannot be booked however many bays are free, or null. */
export function slotObstacle(schedule, start, now, slots = 1) {
  const date = dateInTanzania(start);
  if (start <= now) return 'slot_past';
  if (date > lastBookableDate(now)) return 'slot_too_far';
  return startsWithRoom(schedule, date, slots).includes(start) ? null : 'slot_closed';
}

/** The date's slots that have not begun, each with its free bays. */
export function slotsOn(schedule, holds, date, now, slots = 1) {
  if (date > lastBookableDate(now)) return [];
  return startsWithRoom(schedule, date, slots)
    .filter((start) => start > now)
    .map((start) => ({ start, free: freeBays(schedule, holds, slotAt(schedule, start, slots)) }));
}

/** Each date from today on that bookings reach, with whether any of its slots is still to come. */
export const daysAhead = (schedule, now) =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => {
    const date = addDays(dateInTanzania(now), days);
    return { date, isBookable: slotStartsOn(schedule, date).at(-1) > now };
  });

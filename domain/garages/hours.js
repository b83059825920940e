// A garage's schedule: `{ hours, closedDays, slotMinutes, bays }`, all in East Africa Time.
// `hours` has seven entries from Monday, each `{ opens, closes }` or null. Closing at 00:00 is midnight.
import { z } from 'zod';
import { weekdayOf } from '../dates.js';
import * as field from '../fields.js';
import { readTime } from '../readTime.js';
import { dateInTanzania, instantInTanzania, later, MINUTE, timeInTanzania } from '../time.js';

export const SLOT_LENGTHS = [30, 45, 60, 90, 120, 180, 240];
export const MAX_BAYS = 50;
const MAX_CLOSED_DAYS = 120;
const MINUTES_IN_A_DAY = 24 * 60;

export const USUAL_DAY = { opens: '08:00', closes: '17:00' };
export const DEFAULT_SCHEDULE = {
  hours: [...Array(6).fill(USUAL_DAY), null],
  closedDays: [],
  slotMinutes: 60,
  bays: 2,
};

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
const closingMinute = ({ closes }) => minutesOf(closes) || MINUTES_IN_A_DAY;
const minutesOpen = (day) => closingMinute(day) - minutesOf(day.opens);

/** `{ opens, closes }` on this date, or null when closed. */
const hoursOn = ({ hours, closedDays }, date) =>
  closedDays.includes(date) ? null : hours[weekdayOf(date) - 1];

/** A test of whether a schedule is open at this instant. */
export function openAt(instant) {
  const date = dateInTanzania(instant);
  const minute = minutesOf(timeInTanzania(instant));
  const weekday = weekdayOf(date);
  return ({ hours, closedDays }) => {
    const day = closedDays.includes(date) ? null : hours[weekday - 1];
    return day !== null && minute >= minutesOf(day.opens) && minute < closingMinute(day);
  };
}

/** The instants at which this date's slots start. Each ends by closing time. */
export function slotStartsOn(schedule, date) {
  const day = hoursOn(schedule, date);
  if (!day) return [];
  const opening = instantInTanzania(date, day.opens);
  const length = Math.floor(minutesOpen(day) / schedule.slotMinutes);
  return Array.from({ length }, (_, index) =>
    later(opening, index * schedule.slotMinutes * MINUTE),
  );
}

/** Whether the garage is open from `start` to `end`, within one day. */
export function isOpenThrough(schedule, { start, end }) {
  const date = dateInTanzania(start);
  const day = hoursOn(schedule, date);
  if (!day) return false;
  const opening = instantInTanzania(date, day.opens);
  return start >= opening && end <= later(opening, minutesOpen(day) * MINUTE);
}

/** Whether some open day is too short to hold one slot. */
export const hasDayWithoutSlot = ({ hours, slotMinutes }) =>
  hours.some((day) => day !== null && minutesOpen(day) < slotMinutes);

const timeOfDay = field.typed(
  (input) => readTime(String(input).replace(/^\s*24[:.]?00\s*$/, '00:00')),
  'A time of day, HH:mm',
);

const openDay = z
  .object({ opens: timeOfDay, closes: timeOfDay })
  .refine((day) => minutesOpen(day) > 0, { path: ['closes'], message: 'closes_before_opens' });

export const scheduleFields = z.object({
  hours: z.array(openDay.nullable()).length(7, 'not_valid'),
  closedDays: z
    .array(field.date)
    .max(MAX_CLOSED_DAYS)
    .transform((dates) => [...new Set(dates)].sort()),
  slotMinutes: field.wholeNumber(15, 480),
  bays: field.wholeNumber(1, MAX_BAYS),
});

/** Neighbouring weekdays with the same hours, as `{ first, last, day }`; 1 is Monday. */
export function runsOfDays(hours) {
  const runs = [];
  for (const [index, day] of hours.entries()) {
    const run = runs.at(-1);
    if (run && run.day?.opens === day?.opens && run.day?.closes === day?.closes)
      run.last = index + 1;
    else runs.push({ first: index + 1, last: index + 1, day });
  }
  return runs;
}

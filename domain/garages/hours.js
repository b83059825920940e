// A garage's schedule: `{ hours, closedDays, slotMinutes, bays }`, all in East Africa Time.
// `hours` has seven entries from Monday, each `{ opens, closes }` or null. Closing at 00:00 is midnight.
// A day may also have `breakStarts` and `breakEnds`.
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

/** The day's open stretches, as minutes `[from, to]`. */
function stretchesOf(day) {
  const [from, to] = [minutesOf(day.opens), closingMinute(day)];
  if (!day.breakStarts) return [[from, to]];
  return [
    [from, minutesOf(day.breakStarts)],
    [minutesOf(day.breakEnds), to],
  ];
}

/** The minutes at which the day's slots start. Each ends by the break, or by closing time. */
const slotMinutesOf = (day, slotMinutes) =>
  stretchesOf(day).flatMap(([from, to]) =>
    Array.from(
      { length: Math.floor((to - from) / slotMinutes) },
      (_, index) => from + index * slotMinutes,
    ),
  );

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
    return day !== null && stretchesOf(day).some(([from, to]) => minute >= from && minute < to);
  };
}

/** The instants at which this date's slots start. */
export function slotStartsOn(schedule, date) {
  const day = hoursOn(schedule, date);
  if (!day) return [];
  const midnight = instantInTanzania(date, '00:00');
  return slotMinutesOf(day, schedule.slotMinutes).map((minute) => later(midnight, minute * MINUTE));
}

/** Whether work can begin at `start` and be over by `end` that day. It may run across the break. */
export function isOpenThrough(schedule, { start, end }) {
  if (!openAt(start)(schedule)) return false;
  const date = dateInTanzania(start);
  const closing = closingMinute(hoursOn(schedule, date)) * MINUTE;
  return end <= later(instantInTanzania(date, '00:00'), closing);
}

/** Whether some open day is too short to hold one slot. */
export const hasDayWithoutSlot = ({ hours, slotMinutes }) =>
  hours.some((day) => day !== null && slotMinutesOf(day, slotMinutes).length === 0);

const timeOfDay = field.typed(
  (input) => readTime(String(input).replace(/^\s*24[:.]?00\s*$/, '00:00')),
  'A time of day, HH:mm',
);

function checkBreak(day, context) {
  const { breakStarts, breakEnds } = day;
  if (!breakStarts && !breakEnds) return;
  const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  if (!breakStarts || !breakEnds)
    return refuse(breakStarts ? 'breakEnds' : 'breakStarts', 'required');
  const isWithin = breakStarts < breakEnds && stretchesOf(day).every(([from, to]) => from < to);
  if (!isWithin) refuse('breakEnds', 'break_outside_hours');
}

const openDay = z
  .object({
    opens: timeOfDay,
    closes: timeOfDay,
    breakStarts: field.optional(timeOfDay),
    breakEnds: field.optional(timeOfDay),
  })
  .refine((day) => minutesOpen(day) > 0, { path: ['closes'], message: 'closes_before_opens' })
  .superRefine(checkBreak)
  .transform((day) => (day.breakStarts ? day : { opens: day.opens, closes: day.closes }));

export const scheduleFields = z.object({
  hours: z.array(openDay.nullable()).length(7, 'not_valid'),
  closedDays: z
    .array(field.date)
    .max(MAX_CLOSED_DAYS)
    .transform((dates) => [...new Set(dates)].sort()),
  slotMinutes: field.wholeNumber(15, 480),
  bays: field.wholeNumber(1, MAX_BAYS),
});

const TIMES_OF_A_DAY = ['opens', 'closes', 'breakStarts', 'breakEnds'];

/** Neighbouring weekdays with the same hours, as `{ first, last, day }`; 1 is Monday. */
export function runsOfDays(hours) {
  const runs = [];
  for (const [index, day] of hours.entries()) {
    const run = runs.at(-1);
    if (run && TIMES_OF_A_DAY.every((name) => run.day?.[name] === day?.[name]))
      run.last = index + 1;
    else runs.push({ first: index + 1, last: index + 1, day });
  }
  return runs;
}

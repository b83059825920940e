// The times of a reminder that repeats. Each counts from the first, so one set for the 31st returns
// to the 31st. The stored `closedFor` says how far they are done.
import { addDays, addMonths } from '../dates.js';

const PAST_THE_LAST_YEAR = '2101';

const dateOf = ({ firstDate, repeatMonths }, occurrence) =>
  addMonths(firstDate, occurrence * repeatMonths);

/** The first occurrence, from `from` on, whose date is not `isBehind`. */
function firstNot(series, isBehind, from = 0) {
  const isPassedOver = (date) => isBehind(date) && date < PAST_THE_LAST_YEAR;
  let occurrence = from;
  while (isPassedOver(dateOf(series, occurrence))) occurrence += 1;
  return occurrence;
}

/** The earliest time that is not done, however late, and how many more have come `since`. */
function currentTime(series, { status, closedFor }, today) {
  if (series.repeatMonths === null) return { occurrence: 0, since: 0 };
  const isStopped = status === 'dismissed';
  // Stopping a series finishes none of its times, so it can go on from where it was.
  const isDone = (date) =>
    closedFor !== null && (date < closedFor || (date === closedFor && !isStopped));
  const owed = firstNot(series, isDone);
  const latest = firstNot(series, (date) => date <= today, owed + 1) - 1;
  // Occurrences that passed while the reminder was stopped are not overdue.
  return isStopped ? { occurrence: latest, since: 0 } : { occurrence: owed, since: latest - owed };
}

/** The deadline of a reminder that its owner made, whether it repeats or not. */
export function customDeadline(stored, today) {
  const { id, kind, title, repeatMonths, dueDate: firstDate } = stored;
  const series = { firstDate, repeatMonths };
  const current = currentTime(series, stored, today);
  const dueDate = dateOf(series, current.occurrence);
  return { id, source: 'custom', kind, title, ...series, ...current, dueDate, cycle: dueDate };
}

/** The due date and, if it repeats, those that have come since and `more` that are still ahead. */
export function dueDatesOf(reminder, more) {
  const { dueDate, occurrence, since, repeatMonths } = reminder;
  // An occurrence that was never marked done must not hold back the notices of later ones.
  const length = repeatMonths ? since + more : 0;
  return [dueDate, ...Array.from({ length }, (_, at) => dateOf(reminder, occurrence + at + 1))];
}

/** What else changes in a stored reminder when its owner gives it the date of `after`. */
export function fieldsForNewDate(before, after) {
  const { dueDate: firstDate, repeatMonths, closedFor } = before;
  const isSetBack = repeatMonths && closedFor !== null && after.dueDate <= closedFor;
  const anew = { status: 'scheduled', closedFor: null };
  if (!isSetBack) return after.dueDate === firstDate ? {} : anew;
  const series = { firstDate, repeatMonths };
  const occurrence = firstNot(series, (date) => date < after.dueDate);
  const isOwnTime =
    after.repeatMonths === repeatMonths && dateOf(series, occurrence) === after.dueDate;
  // Set back to 28 February, one for the 31st is still for the 31st.
  return isOwnTime ? { ...anew, dueDate: firstDate, closedFor: addDays(after.dueDate, -1) } : anew;
}

/** The `closedFor` that takes back the last Done or Stop of a repeating reminder, and no more. */
export function reopenedFrom(reminder, stored) {
  const occurrence = reminder.occurrence - (stored.status === 'done' ? 1 : 0);
  return addDays(dateOf(reminder, occurrence), -1);
}

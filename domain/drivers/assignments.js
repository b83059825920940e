// Who drives a vehicle when, and which assignments are one person's.
import { addDays } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { searchTextOf } from '../searchWords.js';

const ascending = (keyOf) => (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
const byStart = ascending(({ since, createdAt, id }) => `${since} ${createdAt} ${id}`);

/** A vehicle's assignments, oldest first, each with its `lastDay`: the next driver ends it too. */
export function turnsOf({ assignments = [], access }) {
  return [...assignments].sort(byStart).map((assignment, index, all) => {
    const next = (access?.role === 'driver' && assignment.nextSince) || all[index + 1]?.since;
    const handover = next && addDays(next, -1);
    const [lastDay = null] = [assignment.until, handover].filter(Boolean).sort();
    return { ...assignment, lastDay };
  });
}

export const isOver = ({ lastDay, since }, date) =>
  lastDay !== null && (lastDay < date || lastDay < since);

/** The assignment that covers a date, or undefined. */
export function driverOn(vehicleRecord, date) {
  const turn = turnsOf(vehicleRecord).find((one) => one.since <= date && !isOver(one, date));
  return turn && vehicleRecord.assignments.find(({ id }) => id === turn.id);
}

/** The edit, if any, that ends the present driver's time on the day before a new one's `since`. */
export function handoverEdits(vehicleRecord, since) {
  const present = driverOn(vehicleRecord, since);
  if (!present || present.since === since) return [];
  const fields = { until: addDays(since, -1) };
  return [{ resource: 'assignments', action: 'update', recordId: present.id, fields }];
}

/**
 * Assignments in groups, one for each person. People share names and pass phones on, so it takes
 * the same account, or the same name and number; with neither, the same name and licence date.
 */
export function peopleAmong(assignments) {
  const contactOf = ({ id, name, phone, licenceExpiryDate }) =>
    `${searchTextOf(name)}/${phone ?? licenceExpiryDate ?? id}`;
  const linked = assignments.filter(({ driverUserId }) => driverUserId);
  const accounts = new Map(linked.map((one) => [contactOf(one), one.driverUserId]));
  const personOf = (one) => one.driverUserId ?? accounts.get(contactOf(one)) ?? contactOf(one);
  return [...groupBy(assignments, personOf).values()];
}

const licenceTimeOf = ({ licenceChangedAt, licenceExpiryDate, fileUrl, createdAt }) =>
  licenceChangedAt ?? (licenceExpiryDate || fileUrl ? createdAt : '');

/** Among one person's assignments, the one that holds their licence as it was last entered. */
export function licenceHolder(assignments) {
  const sorted = [...assignments].sort(ascending(licenceTimeOf));
  const last = sorted.at(-1);
  if (last.licenceChangedAt || last.fileUrl) return last;
  // Typing the same date for a further vehicle does not throw the photo away.
  const isSameWithPhoto = (one) => one.fileUrl && one.licenceExpiryDate === last.licenceExpiryDate;
  return sorted.findLast(isSameWithPhoto) ?? last;
}

/** Among one person's turns, the one that is reminded of: one that they see, and that lasts. */
export const reminderHolder = (turns) =>
  [...turns]
    .sort(ascending((one) => `${one.lastDay ?? '9'} ${Number(Boolean(one.driverUserId))}`))
    .at(-1);

/** The viewer's own present or coming time with a vehicle, or undefined. */
export const ownTurn = (vehicleRecord, today) =>
  turnsOf(vehicleRecord).find(
    (turn) => turn.driverUserId === vehicleRecord.access.userId && !isOver(turn, today),
  );

/** An assignment's licence in the shape of a document, for all that shows papers. */
export const licenceAsPaper = (assignment) => ({
  ...assignment,
  type: 'licence',
  preset: 'driving_licence',
  expiryDate: assignment.licenceExpiryDate,
});

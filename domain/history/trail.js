// Which changes to a vehicle's record a buyer is told of. The server notes them, and forms say so first.
import { usualSpelling } from '../makes.js';
import { DAY, later, toInstant } from '../time.js';

export const LINK_DAYS = 30;
const DAYS_TO_MEND = 7;
const IDENTITY = ['plate', 'make', 'chassisNumber'];

/** A typo may be mended for a week from when it was entered, however often it is edited meanwhile. */
export const isSettled = (enteredAt, now) =>
  !enteredAt || later(enteredAt, DAYS_TO_MEND * DAY) < toInstant(now);

const isBlank = (value) => value === null || value === undefined || value === '';
const spelling = (text) => usualSpelling(text).toUpperCase();

function identityChange(was, is) {
  if (isBlank(was)) return isBlank(is) ? null : 'filled';
  if (isBlank(is)) return 'removed';
  return spelling(was) === spelling(is) ? null : 'changed';
}

function readingChange(before, after) {
  if (isBlank(before.odometerKm)) return isBlank(after?.odometerKm) ? null : 'filled';
  if (isBlank(after?.odometerKm)) return 'removed';
  const lowers = (name) => (after[name] ?? -1) < (before[name] ?? -1);
  if (lowers('odometerKm') || lowers('oldOdometerKm')) return 'lowered';
  return after.date === before.date ? null : 'redated';
}

/**
 * Each `{ field, kind, was }` by which `after` (null when deleted) differs from a vehicle, or from an
 * entry that can carry a reading. The kind 'filled' is no change: it starts that field's week.
 */
export function changesBetween(before, after) {
  if ('plate' in before) {
    return IDENTITY.map((field) => ({
      field,
      kind: after && identityChange(before[field], after[field]),
      was: before[field] ?? null,
    })).filter(({ kind }) => kind);
  }
  const kind = readingChange(before, after);
  const { date, odometerKm, oldOdometerKm = null } = before;
  return kind ? [{ field: 'odometerKm', kind, was: { date, odometerKm, oldOdometerKm } }] : [];
}

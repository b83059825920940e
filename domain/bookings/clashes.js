// A clash is why a booking no longer fits its garage's schedule: `closed` or `no_bay`.
import { isOpenThrough } from '../garages/hours.js';
import { freeBays } from './slots.js';

/**
 * The clash of each of `waiting`, `{ hold, keptClash }`, or null. Those that come first keep their
 * bays, after `fixedHolds`. One that the garage chose to keep is not raised again for that cause.
 */
export function findClashes(schedule, fixedHolds, waiting) {
  const placed = [...fixedHolds];
  return waiting.map(({ hold, keptClash }) => {
    if (!isOpenThrough(schedule, hold)) return keptClash === 'closed' ? null : 'closed';
    if (freeBays(schedule, placed, hold) === 0) return keptClash === 'no_bay' ? null : 'no_bay';
    placed.push(hold);
    return null;
  });
}

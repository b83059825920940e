import { HOUR, millisOf } from '../time.js';

/** Each hour begun is a whole hour, and the shortest stay is one. */
export function chargeFor(from, until, hourlyRateTzs) {
  const hours = Math.max(1, Math.ceil((millisOf(until) - millisOf(from)) / HOUR));
  return { hours, amountTzs: hours * hourlyRateTzs };
}

export const occupancyOf = ({ checkedIn, activeSpaces }) =>
  activeSpaces === 0 ? 0 : checkedIn / activeSpaces;

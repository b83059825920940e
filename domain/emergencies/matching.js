import { distanceKm } from '../geo.js';
import { MINUTE, SECOND } from '../time.js';

export const OFFER_LASTS = 30 * SECOND;
export const SEARCH_LASTS = 10 * MINUTE;
export const SEEN_WITHIN = 5 * MINUTE;
export const MAX_DECLINES = 5;

const ascending = (valueOf) => (a, b) =>
  Number(valueOf(a) > valueOf(b)) - (valueOf(a) < valueOf(b));

/**
 * Whose turn it is, nearest first by straight line, each with `distanceKm`. Someone who let an offer
 * time out waits until the others have had as many. With no `target`, the latest seen is first.
 */
export function nextInLine(responders, { target, missedBy }) {
  const missesOf = ({ id }) => missedBy.filter((other) => other === id).length;
  const fewest = responders.reduce((least, one) => Math.min(least, missesOf(one)), Infinity);
  const line = responders.filter((responder) => missesOf(responder) === fewest);
  if (!target) return line.sort(ascending(({ lastSeenAt }) => -Date.parse(lastSeenAt)));
  return line
    .map((responder) => ({ ...responder, distanceKm: distanceKm(responder, target) }))
    .sort(ascending((responder) => responder.distanceKm));
}

/** `seconds` are the driving times of the first of `line`. Those with none follow, in their order. */
export const byDrivingTime = (line, seconds) =>
  line
    .map((responder, index) => ({ responder, time: seconds[index] ?? Infinity }))
    .sort(ascending(({ time }) => time))
    .map(({ responder }) => responder);

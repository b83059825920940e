import { addMonths } from '../dates.js';

/** The fewest vehicles that are shown as a fleet. */
export const FLEET_FROM = 3;
const MONTHS_AHEAD = 12;

const FILTER_OF_STATE = { expired: 'expired', missing: 'missing', undated: 'missing' };

/** A filter is `all`, `expired`, `missing` or a month, as `YYYY-MM`. */
export const passes = ({ cells }, filter) =>
  filter === 'all' ||
  cells.some(({ state, month }) => month === filter || FILTER_OF_STATE[state] === filter);

/** `[{ value, count }]`, counting vehicles. Only those that find any, and the one that is `chosen`. */
export function filtersOf(rows, today, chosen) {
  const months = Array.from({ length: MONTHS_AHEAD }, (_, ahead) =>
    addMonths(today, ahead).slice(0, 7),
  );
  return ['all', 'expired', ...months.slice(0, 2), 'missing', ...months.slice(2)]
    .map((value) => ({ value, count: rows.filter((row) => passes(row, value)).length }))
    .filter(({ value, count }) => count > 0 || value === chosen);
}

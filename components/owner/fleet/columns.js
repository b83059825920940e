import { DEADLINE_COLUMNS } from '../../../domain/fleet/rows.js';

const ONLY_WHEN_USED = ['latra', 'other'];

/**
 * The columns after the vehicle and its driver. The table, a phone's cards and the printed page
 * all draw these, each from a row's `cells` of that `column`.
 */
export const columnsOf = (rows) =>
  DEADLINE_COLUMNS.filter(
    (name) =>
      !ONLY_WHEN_USED.includes(name) ||
      rows.some(({ cells }) => cells.some(({ column }) => column === name)),
  );

export const cellsIn = ({ cells }, name) => cells.filter(({ column }) => column === name);

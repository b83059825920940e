import { HAND_IN, SERVICE } from '../../../../../domain/money/ledger.js';
import { digestOf } from '../../digest.js';
import { planEntries } from '../planEntries.js';

const kindOf = (resource, { kind }) =>
  ({ 'hand-ins': HAND_IN, 'service-records': SERVICE })[resource] ?? kind;
const amountOf = ({ amountTzs, costTzs }) => amountTzs ?? costTzs;

// Not the note: what was typed in the app and is in the sheet too is seldom worded alike.
const keyOf = (resource, entry) => digestOf([entry.date, kindOf(resource, entry), amountOf(entry)]);

function shownOf({ resource, fields }) {
  const { date, litres, fuelUnit, odometerKm, note, description } = fields;
  const sum = { kind: kindOf(resource, fields), amountTzs: amountOf(fields) };
  return { date, ...sum, litres, fuelUnit, odometerKm, note: note ?? description };
}

export function planMoney(rows, context) {
  const { vehicle, byPlate } = context;
  const only = byPlate.size === 1 ? [...byPlate.values()][0] : undefined;
  // A line can hold several amounts, each of which can be left out.
  const firsts = new Map(rows.map(({ line }, at) => [line, at]).reverse());
  const placed = rows.map((row, at) => ({
    ...row,
    place: `${row.line}.${at - firsts.get(row.line)}`,
  }));
  return planEntries(placed, { ...context, vehicle: vehicle ?? only }, { keyOf, shownOf });
}

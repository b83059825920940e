import { addDays, addMonths } from '../dates.js';
import { linesOf } from '../money/ledger.js';
import { distanceTravelled, readingsOf, withDistances } from '../records/odometer.js';

// Over a shorter distance one bill decides the figure.
const MIN_KM_FOR_A_RATE = 100;

export const totalCost = (records) => records.reduce((sum, { costTzs }) => sum + (costTzs ?? 0), 0);

function addUp(amounts) {
  const totals = new Map();
  for (const [key, amount] of amounts) totals.set(key, (totals.get(key) ?? 0) + (amount ?? 0));
  return totals;
}

const asRows = (totals) => [...totals].map(([key, totalTzs]) => ({ key, totalTzs }));
const dearestFirst = (totals) => asRows(totals).sort((a, b) => b.totalTzs - a.totalTzs);

/** The first day of the twelve calendar months that end with today's. */
export const startOfLastTwelveMonths = (today) => addMonths(`${today.slice(0, 7)}-01`, -11);

/** Twelve `{ key: 'YYYY-MM', totalTzs }`, oldest first. */
export function costsByMonth(records, today) {
  const totals = addUp(records.map(({ date, costTzs }) => [date.slice(0, 7), costTzs]));
  const start = startOfLastTwelveMonths(today);
  return Array.from({ length: 12 }, (_, index) => {
    const key = addMonths(start, index).slice(0, 7);
    return { key, totalTzs: totals.get(key) ?? 0 };
  });
}

export function costsByYear(records) {
  const totals = addUp(records.map(({ date, costTzs }) => [date.slice(0, 4), costTzs]));
  return asRows(totals).sort((a, b) => b.key - a.key);
}

export const costsByVehicle = (records) =>
  dearestFirst(addUp(records.map(({ vehicleId, costTzs }) => [vehicleId, costTzs])));

function sharesOfKinds({ kinds, costTzs }) {
  if (kinds.length === 0) return [[null, costTzs]];
  const cost = costTzs ?? 0;
  const share = Math.floor(cost / kinds.length);
  return kinds.map((kind, index) => [kind, share + Number(index < cost % kinds.length)]);
}

/** A bill for several kinds is shared equally, so the kinds add up to the total. No kind is `null`. */
export const costsByKind = (records) => dearestFirst(addUp(records.flatMap(sharesOfKinds)));

/** `withDistances`, from the purchase on. */
function distancesSincePurchase(vehicleRecord) {
  const { purchaseDate: date, purchaseOdometerKm: odometerKm } = vehicleRecord.vehicle ?? {};
  const readings = readingsOf(vehicleRecord);
  const distances = withDistances(readings).filter((one) => one.date >= (date ?? ''));
  if (!date || odometerKm === null) return distances;
  const travelledKm = distanceTravelled(readings)({ date, odometerKm });
  const after = distances.filter((one) => one.date > date || one.travelledKm > travelledKm);
  return [{ date, travelledKm }, ...after];
}

/**
 * Shillings a kilometre, of all costs, from the first reading since `since` to the last, or null when the readings
 * cannot tell. What was spent on the first reading's day paid for earlier driving, and is left out.
 */
export function costPerKm(vehicleRecord, since = '') {
  const readings = distancesSincePurchase(vehicleRecord).filter(({ date }) => date >= since);
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || last.travelledKm - first.travelledKm < MIN_KM_FOR_A_RATE) return null;
  const isOutside = ({ travelledKm }) =>
    travelledKm < first.travelledKm || travelledKm > last.travelledKm;
  if (readings.some(isOutside)) return null;
  const spent = totalCost(linesOf(vehicleRecord, { from: addDays(first.date, 1), to: last.date }));
  return spent > 0 ? spent / (last.travelledKm - first.travelledKm) : null;
}

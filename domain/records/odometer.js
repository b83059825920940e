import { addDays, daysBetween } from '../dates.js';

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Oldest first; within one day the odometer tells the order. */
export const byDate = (a, b) =>
  compareText(a.date, b.date) ||
  (a.odometerKm ?? 0) - (b.odometerKm ?? 0) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

/** Every known reading of a VehicleRecord, from services and from the odometer alone, oldest first. */
export const readingsOf = ({ serviceRecords, odometerReadings }) =>
  [...serviceRecords, ...odometerReadings]
    .filter(({ odometerKm }) => odometerKm !== null)
    .sort(byDate);

export const currentOdometerKm = (vehicleRecord) =>
  readingsOf(vehicleRecord).at(-1)?.odometerKm ?? null;

/** The reading that a new or edited one would run backwards against, for the form to question. */
export function contradictedReading(readings, { id, date, odometerKm }) {
  const others = readings.filter((reading) => reading.id !== id);
  const before = others.findLast((reading) => reading.date <= date);
  if (before && before.odometerKm > odometerKm) return before;
  const after = others.find((reading) => reading.date > date);
  return after && after.odometerKm < odometerKm ? after : null;
}

// A few days say little about how a vehicle is driven.
const MIN_DAYS_FOR_A_PACE = 7;

/** Kilometres a day over about the last year of readings, or null when they cannot tell. */
export function dailyKm(readings) {
  const last = readings.at(-1);
  if (!last) return null;
  const yearBefore = addDays(last.date, -365);
  const usable = readings.filter(
    ({ date, odometerKm }) =>
      odometerKm < last.odometerKm && daysBetween(date, last.date) >= MIN_DAYS_FOR_A_PACE,
  );
  const first = usable.find(({ date }) => date >= yearBefore) ?? usable.at(-1);
  return first ? (last.odometerKm - first.odometerKm) / daysBetween(first.date, last.date) : null;
}

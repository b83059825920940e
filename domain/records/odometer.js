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
function contradictedReading(readings, { id, date, odometerKm }) {
  const others = readings.filter((reading) => reading.id !== id);
  const before = others.findLast((reading) => reading.date <= date);
  if (before && before.odometerKm > odometerKm) return before;
  const after = others.find((reading) => reading.date > date);
  return after && after.odometerKm < odometerKm ? after : null;
}

// More than a long-haul lorry covers, which is what a slipped digit looks like.
const LEAP = { km: 5000, kmPerDay: 1000 };

/** Why a form should question a reading: `{ doubt: 'lower' | 'higher' | 'leap', other }`, or null. */
export function doubtAbout(readings, reading) {
  const { id, date, odometerKm } = reading;
  const other = contradictedReading(readings, reading);
  if (other) return { doubt: other.odometerKm > odometerKm ? 'lower' : 'higher', other };
  const before = readings.findLast((one) => one.id !== id && one.date <= date);
  const plausibleKm = before && LEAP.km + LEAP.kmPerDay * daysBetween(before.date, date);
  const isLeap = before && odometerKm - before.odometerKm > plausibleKm;
  return isLeap ? { doubt: 'leap', other: before } : null;
}

/** Each two neighbours of sorted `readings` between which the odometer runs backwards. */
export const backwardSteps = (readings) =>
  readings
    .slice(1)
    .map((reading, index) => [readings[index], reading])
    .filter(([earlier, later]) => later.odometerKm < earlier.odometerKm);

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

import { addDays, addMonths, daysBetween } from '../dates.js';
import { kindsOf } from '../history/guessKinds.js';
import { isRoutineKind } from '../workKinds.js';
import * as odometer from './odometer.js';

/** The day the vehicle had travelled `dueAt`, or is expected to have, if that is before `limit`. */
function dateAtDistance(distances, { start, dueAt }, limit) {
  const latest = distances.at(-1);
  // A service with no reading may be newer than every reading.
  const last = latest.date < start.date ? start : latest;
  if (last.travelledKm >= dueAt) {
    const reached = distances.find((one) => one.date >= start.date && one.travelledKm >= dueAt);
    return reached.date < limit ? reached.date : null;
  }
  const pace = odometer.dailyKm(distances);
  const days = pace ? Math.ceil((dueAt - last.travelledKm) / pace) : Infinity;
  return days < daysBetween(last.date, limit) ? addDays(last.date, days) : null;
}

/**
 * What an entry is to the next service, beyond its reading: `routine`, `unknown` work, a
 * `replacement` of the odometer, or null. The server stores this, so a change to it, or to the kinds
 * guessed from words, needs a migration that sets `records.landmark` to `unread`.
 */
export function landmarkOf(resource, entry) {
  if (resource !== 'service-records') return odometer.isReplacement(entry) ? 'replacement' : null;
  const kinds = kindsOf(entry);
  if (kinds.length === 0) return 'unknown';
  return kinds.some(isRoutineKind) ? 'routine' : null;
}

/**
 * The record that the wait for the next service counts from, or null: the last routine service.
 * Until there is one, the first work of no known kind stands in, so that no later work postpones it.
 */
export function startOfServiceWait(serviceRecords) {
  const records = [...serviceRecords].sort(odometer.byDate);
  const is = (landmark) => (record) => landmarkOf('service-records', record) === landmark;
  return records.findLast(is('routine')) ?? records.find(is('unknown')) ?? null;
}

/** The reading closest in time to `date`, the earlier of two as close; undefined with none. */
function nearestReading(readings, date) {
  const before = readings.findLast((reading) => reading.date <= date);
  const after = readings.find((reading) => reading.date > date);
  if (!before || !after) return before ?? after;
  return daysBetween(date, after.date) < daysBetween(before.date, date) ? after : before;
}

/** The kilometre limit that follows `service`, in distance travelled, or null when there is none. */
function distanceLimit(vehicleRecord, service) {
  const { serviceEveryKm } = vehicleRecord.vehicle;
  if (serviceEveryKm === null) return null;
  const readings = odometer.recentReadingsOf(vehicleRecord);
  const reading = service.odometerKm === null ? nearestReading(readings, service.date) : service;
  if (!reading) return null;
  const travelledKm = odometer.distanceTravelled(readings)(reading);
  const dueAt = travelledKm + serviceEveryKm;
  return {
    start: { date: service.date, travelledKm },
    dueAt,
    dueKm: odometer.odometerKmAt(readings, dueAt),
    distances: odometer.withDistances(readings),
  };
}

/**
 * When the next routine service is due, by months or by kilometres, whichever comes first; null with
 * no service on record. Today's date plays no part, so only an edit can move it.
 */
export function nextService(vehicleRecord) {
  const last = startOfServiceWait(vehicleRecord.serviceRecords);
  if (!last) return null;

  const { serviceEveryMonths } = vehicleRecord.vehicle;
  const byMonths = addMonths(last.date, serviceEveryMonths);
  const limit = distanceLimit(vehicleRecord, last);
  const byKm = limit && dateAtDistance(limit.distances, limit, byMonths);
  const exactLimit = last.odometerKm === null ? null : limit;
  return {
    dueDate: byKm ?? byMonths,
    dueKm: limit?.dueKm ?? null,
    dueByKm: byKm !== null,
    // Leaves out the estimated date, so that a new reading does not reopen a dismissed reminder.
    cycle: `${last.date}/${serviceEveryMonths}/${exactLimit?.dueAt ?? ''}`,
  };
}

/** The date of the latest reading after which the service was still more than `days` away, or null. */
export function lastReadingWellBefore(vehicleRecord, days) {
  const last = startOfServiceWait(vehicleRecord.serviceRecords);
  const byMonths = addMonths(last.date, vehicleRecord.vehicle.serviceEveryMonths);
  const limit = distanceLimit(vehicleRecord, last);
  const found = limit?.distances.findLast(({ date, travelledKm }, index, distances) => {
    if (date <= last.date || travelledKm >= limit.dueAt || daysBetween(date, byMonths) <= days)
      return false;
    const byKm = dateAtDistance(distances.slice(0, index + 1), limit, byMonths);
    return byKm === null || daysBetween(date, byKm) > days;
  });
  return found?.date ?? null;
}

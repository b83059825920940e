import { addDays, addMonths, daysBetween } from '../dates.js';
import { isRoutine } from '../workKinds.js';
import { byDate, dailyKm, readingsOf } from './odometer.js';

/** The day the odometer reached `dueKm`, or is expected to, if that is before `limit`. */
function dateAtKm(readings, since, dueKm, limit) {
  const last = readings.at(-1);
  if (last.odometerKm >= dueKm) {
    const reached = readings.find(({ date, odometerKm }) => date >= since && odometerKm >= dueKm);
    return reached.date < limit ? reached.date : null;
  }
  const pace = dailyKm(readings);
  const days = pace ? Math.ceil((dueKm - last.odometerKm) / pace) : Infinity;
  return days < daysBetween(last.date, limit) ? addDays(last.date, days) : null;
}

export const lastRoutineService = (serviceRecords) =>
  serviceRecords
    .filter(({ kinds }) => isRoutine(kinds))
    .reduce((latest, record) => (latest && byDate(latest, record) > 0 ? latest : record), null);

/**
 * When the next routine service is due, by months or by kilometres, whichever comes first; null with
 * no service on record. Today's date plays no part, so only an edit can move it.
 */
export function nextService(vehicleRecord) {
  const { vehicle, serviceRecords } = vehicleRecord;
  const last = lastRoutineService(serviceRecords);
  if (!last) return null;

  const { serviceEveryMonths, serviceEveryKm } = vehicle;
  const byMonths = addMonths(last.date, serviceEveryMonths);
  const hasKmLimit = serviceEveryKm !== null && last.odometerKm !== null;
  const dueKm = hasKmLimit ? last.odometerKm + serviceEveryKm : null;
  const byKm = hasKmLimit ? dateAtKm(readingsOf(vehicleRecord), last.date, dueKm, byMonths) : null;
  return {
    dueDate: byKm ?? byMonths,
    dueKm,
    dueByKm: byKm !== null,
    // An estimated date drifts with each reading; the wait that it belongs to does not.
    cycle: `${last.date}/${serviceEveryMonths}/${dueKm ?? ''}`,
  };
}

/** The date of the latest reading after which the service was still more than `days` away, or null. */
export function lastReadingWellBefore(vehicleRecord, days) {
  const { vehicle, serviceRecords } = vehicleRecord;
  const last = lastRoutineService(serviceRecords);
  const byMonths = addMonths(last.date, vehicle.serviceEveryMonths);
  const dueKm = last.odometerKm + vehicle.serviceEveryKm;
  const found = readingsOf(vehicleRecord).findLast(({ date, odometerKm }, index, readings) => {
    if (date <= last.date || odometerKm >= dueKm || daysBetween(date, byMonths) <= days)
      return false;
    const byKm = dateAtKm(readings.slice(0, index + 1), last.date, dueKm, byMonths);
    return byKm === null || daysBetween(date, byKm) > days;
  });
  return found?.date ?? null;
}

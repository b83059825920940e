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

/**
 * When the next routine service is due, by months or by kilometres, whichever comes first; null with
 * no service on record. Today's date plays no part, so only an edit can move it.
 */
export function nextService(vehicleRecord) {
  const { vehicle, serviceRecords } = vehicleRecord;
  const last = serviceRecords
    .filter(({ kinds }) => isRoutine(kinds))
    .reduce((latest, record) => (latest && byDate(latest, record) > 0 ? latest : record), null);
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

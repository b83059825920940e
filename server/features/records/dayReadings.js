import { readingsOf } from '../../../domain/records/odometer.js';
import { later, toInstant } from '../../../domain/time.js';
import { livingRecords, ODOMETER_SOURCES } from './queries.js';

/** A vehicle's readings of one date, those of its services among them. */
export async function readingsOnDay(db, vehicleId, date) {
  const rows = await livingRecords(db)
    .select('body')
    .where((eb) => eb.and({ vehicleId, sortKey: date }))
    .where('resource', 'in', ODOMETER_SOURCES)
    .execute();
  const records = rows.map(({ body }) => JSON.parse(body));
  return readingsOf({ serviceRecords: [], odometerReadings: records });
}

/**
 * A new reading's `createdAt`. A day's last entry stands, but the edits of one sync share an instant,
 * in which the higher reading would: so one that corrects it downwards is dated just after it.
 */
export async function entryTimeOf(db, { vehicleId, date, odometerKm }, now) {
  const instant = toInstant(now);
  const rivals = (await readingsOnDay(db, vehicleId, date)).filter(
    (one) => one.createdAt > instant || (one.createdAt === instant && one.odometerKm > odometerKm),
  );
  const latest = rivals
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  return latest ? later(latest, 1) : instant;
}

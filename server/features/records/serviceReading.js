// Service records are hidden from drivers, yet one may hold the newest odometer reading.
import { readingsOf } from '../../../domain/records/odometer.js';
import { readingForDrivers } from './access.js';
import { livingRecords } from './queries.js';

/** The latest reading in a vehicle's service history as its drivers see it, or null. */
export async function latestServiceReading(db, vehicleId) {
  const withReading = livingRecords(db)
    .where((eb) => eb.and({ vehicleId, resource: 'service-records' }))
    .where('body', 'not like', '%"odometerKm":null%');
  const lastDay = withReading.select('sortKey').orderBy('sortKey', 'desc').limit(1);
  const rows = await withReading.select('body').where('sortKey', '=', lastDay).execute();
  const serviceRecords = rows.map(({ body }) => JSON.parse(body));
  const latest = readingsOf({ serviceRecords, odometerReadings: [] }).at(-1);
  return latest ? readingForDrivers(latest) : null;
}

/** For a pull, as JSON texts: that reading of each shared vehicle whose history has changed. */
export async function changedServiceReadings(db, { ownerId, shared }, after, upTo) {
  const vehicleIds = shared.map(({ vehicleId }) => vehicleId);
  const changed = await db
    .selectFrom('records')
    .select('vehicleId')
    .distinct()
    .where((eb) => eb.and({ ownerId, resource: 'service-records' }))
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .where('vehicleId', 'in', vehicleIds)
    .execute();
  const changes = [];
  for (const { vehicleId } of changed) {
    const record = await latestServiceReading(db, vehicleId);
    changes.push(
      JSON.stringify({ resource: 'odometer-readings', id: vehicleId, vehicleId, record }),
    );
  }
  return changes;
}

// Drivers do not see the history, yet an entry in it may hold the newest odometer reading. They get
// that reading and its date alone, under the vehicle's id, so that odometers agree.
import { readingsOf, RECENT } from '../../../domain/records/odometer.js';
import { READING_RESOURCES, withDefaults } from '../../../domain/records/resources.js';
import { vehicleRecordOf } from './queries.js';
import { BODY } from './rows.js';

const resource = 'odometer-readings';
const CARRIERS = READING_RESOURCES.filter((name) => name !== resource);

/** The latest reading that another kind of entry carries, as a vehicle's drivers see it, or null. */
export async function latestHiddenReading(db, vehicleId) {
  const rows = [];
  for (const carrier of CARRIERS) {
    const withReading = db
      .selectFrom('records')
      .where((eb) => eb.and({ vehicleId, resource: carrier }))
      .where('odometerKm', 'is not', null);
    const lastDay = withReading.select('sortKey').orderBy('sortKey', 'desc').limit(1);
    const ofThatDay = withReading.select(BODY).where('sortKey', '=', lastDay);
    const newest = ofThatDay.orderBy('createdAt', 'desc').orderBy('id', 'desc');
    rows.push(...(await newest.limit(RECENT.readings).execute()));
  }
  const latest = readingsOf(vehicleRecordOf(rows)).at(-1);
  if (!latest) return null;
  const { date, odometerKm, createdAt } = latest;
  return withDefaults(resource, { id: vehicleId, vehicleId, date, odometerKm, createdAt });
}

/** For a pull, as JSON texts: that reading of each driven vehicle whose history has changed. */
export async function changedHiddenReadings(db, { ownerId, vehicleIds }, after, upTo) {
  const changed = await db
    .selectFrom('records')
    .select('vehicleId')
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('resource', 'in', CARRIERS)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .where('vehicleId', 'in', vehicleIds)
    .execute();
  const changes = [];
  for (const { vehicleId } of changed) {
    const record = await latestHiddenReading(db, vehicleId);
    changes.push(JSON.stringify({ resource, id: vehicleId, vehicleId, record }));
  }
  return changes;
}

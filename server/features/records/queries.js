import { emptyVehicleRecord, RESOURCES } from '../../../domain/records/resources.js';
import { precompiled } from '../../database/precompiled.js';
import { seenBy } from './access.js';

export const livingRecords = (db) => db.selectFrom('records').where('body', 'is not', null);

const readRows = precompiled((db, { id }) =>
  db.selectFrom('records').selectAll().where('id', '=', id),
);

/** Rows under these ids, of any resource, deleted ones too. */
export async function findRows(db, ids) {
  const rows = [];
  for (const id of new Set(ids)) rows.push(...(await readRows(db, { id })));
  return rows;
}

const visibleIn = (vehicles) => (eb) =>
  eb.or(
    [true, false].flatMap((isOwner) => {
      const ids = vehicles.filter((vehicle) => vehicle.isOwner === isOwner).map(({ id }) => id);
      return ids.length > 0 ? [eb('vehicleId', 'in', ids).and(seenBy(Number(isOwner)))] : [];
    }),
  );

/**
 * A VehicleRecord for each of `vehicles` (rows from access.js), in order, holding what its viewer
 * may see of `resources`.
 */
export async function loadVehicleRecords(db, vehicles, resources) {
  const records = new Map(vehicles.map(({ id }) => [id, emptyVehicleRecord(null)]));
  const rows = await livingRecords(db)
    .select(['vehicleId', 'resource', 'body'])
    .where(visibleIn(vehicles))
    .where('resource', 'in', ['vehicles', ...resources])
    .execute();
  for (const { vehicleId, resource, body } of rows) {
    const record = records.get(vehicleId);
    if (resource === 'vehicles') record.vehicle = JSON.parse(body);
    else record[RESOURCES[resource].list].push(JSON.parse(body));
  }
  return [...records.values()].filter(({ vehicle }) => vehicle);
}

export const ODOMETER_SOURCES = ['service-records', 'odometer-readings'];
export const REMINDER_SOURCES = ['documents', 'reminders', ...ODOMETER_SOURCES];

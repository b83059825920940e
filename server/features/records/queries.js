import { groupBy } from '../../../domain/groupBy.js';
import { emptyVehicleRecord, withChanges } from '../../../domain/records/vehicleRecord.js';
import { precompiled } from '../../database/precompiled.js';
import { seenBy, sightOf } from './access.js';
import { BODY, recordIn } from './rows.js';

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

export const rowsByVehicle = (rows) => groupBy(rows, ({ vehicleId }) => vehicleId);

/** The VehicleRecord that these rows of one vehicle make. */
export function vehicleRecordOf(rows) {
  const changes = rows.map((row) => {
    const record = recordIn(row);
    return { resource: row.resource, id: record.id, record };
  });
  return withChanges(emptyVehicleRecord(), changes);
}

const visibleIn = (vehicles) => (eb) =>
  eb.or(
    [...groupBy(vehicles, ({ access }) => access.role).values()].map((alike) =>
      eb(
        'vehicleId',
        'in',
        alike.map(({ id }) => id),
      ).and(seenBy(sightOf(alike[0].access))),
    ),
  );

/**
 * A VehicleRecord for each of one viewer's `vehicles` (rows from access.js), in order, holding what
 * they may see of `resources`.
 */
export async function loadVehicleRecords(db, vehicles, resources) {
  const rows = await livingRecords(db)
    .select(['vehicleId', ...BODY])
    .where(visibleIn(vehicles))
    .where('resource', 'in', ['vehicles', ...resources])
    .execute();
  const byVehicle = rowsByVehicle(rows);
  return vehicles
    .map(({ id }) => vehicleRecordOf(byVehicle.get(id) ?? []))
    .filter(({ vehicle }) => vehicle);
}

import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { emptyVehicleRecord, withChanges } from '../../../domain/records/vehicleRecord.js';
import { precompiled } from '../../database/precompiled.js';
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

/** The VehicleRecord that these rows of one vehicle make. */
export function vehicleRecordOf(rows) {
  const changes = rows.map((row) => {
    const record = recordIn(row);
    return { resource: row.resource, id: record.id, record };
  });
  return withChanges(emptyVehicleRecord(), changes);
}

const readVehicleEntry = precompiled((db, { id }) =>
  livingRecords(db)
    .select(BODY)
    .where((eb) => eb.and({ id, resource: 'vehicles' })),
);

/** The vehicle's own entry, or undefined. */
export const loadVehicleEntry = async (db, id) =>
  (await readVehicleEntry(db, { id })).map(recordIn)[0];

const PAGE = 250;

// Deleted rows count towards a page, so that no query has to pass over any number of them.
const readAfter = precompiled((db, { vehicleId, resource, sortKey, id }) =>
  db
    .selectFrom('records')
    .select(['sortKey', 'id', ...BODY])
    .where((eb) => eb.and({ vehicleId, resource }))
    .where(sql`("sortKey", "id") > (${sortKey}, ${id})`)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(PAGE),
);

/** A vehicle's living rows of one resource, a page at a time, with others served between pages. */
export async function* pagesOf(db, vehicleId, resource, fromDate = '') {
  let after = { sortKey: fromDate, id: '' };
  while (after) {
    const rows = await readAfter(db, { ...after, vehicleId, resource });
    yield rows.filter(({ body }) => body);
    after = rows[PAGE - 1];
    await letOthersRun();
  }
}

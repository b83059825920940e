import { RECENT } from '../../../domain/records/odometer.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { emptyVehicleRecord } from '../../../domain/records/vehicleRecord.js';
import { loadVehicleEntry, pagesOf } from '../records/queries.js';
import { BODY, recordIn } from '../records/rows.js';

// Notes and receipts are most of an entry's bytes, and no sum needs them.
const forSums = ({ note, fileUrl, previews, ...entry }) => entry;

/** A VehicleRecord with all the entries of these resources, each passed through `keep`. */
export async function loadEntries(db, vehicleId, resources, keep) {
  const record = emptyVehicleRecord(await loadVehicleEntry(db, vehicleId));
  for (const resource of resources) {
    for await (const rows of pagesOf(db, vehicleId, resource)) {
      record[RESOURCES[resource].list].push(...rows.map(recordIn).map(keep));
    }
  }
  return record;
}

/** A VehicleRecord that serves `linesOf` and the measured `economyOf` for a period. */
export async function loadForSums(db, vehicleId, { from, to }) {
  const rows = db.selectFrom('records').where('vehicleId', '=', vehicleId);
  const serviceRecords = await rows
    .select(['sortKey as date', 'amountTzs as costTzs'])
    .where('resource', '=', 'service-records')
    .where('amountTzs', '>', 0)
    .$if(Boolean(from), (query) => query.where('sortKey', '>=', from))
    .$if(Boolean(to), (query) => query.where('sortKey', '<=', to))
    .execute();
  const replacements = await rows
    .select(BODY)
    .where('landmark', '=', 'replacement')
    .orderBy('sortKey', 'desc')
    .limit(RECENT.replacements)
    .execute();
  const record = await loadEntries(db, vehicleId, ['expenses', 'hand-ins', 'assignments'], forSums);
  return { ...record, serviceRecords, odometerReadings: replacements.map(recordIn) };
}

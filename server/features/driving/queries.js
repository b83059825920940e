import { precompiled } from '../../database/precompiled.js';
import { livingRecords } from '../records/queries.js';
import { recordIn, rowFor } from '../records/rows.js';

const entryRows = (db, resource, vehicleIds) =>
  livingRecords(db)
    .selectAll()
    .where('vehicleId', 'in', vehicleIds)
    .where('resource', '=', resource);
// Asked after every service record.
const readOfOne = precompiled((db, { resource, id }) => entryRows(db, resource, [id]));

/** `{ row, record }` for each entry of a kind, of the vehicles in a list or a query of ids. */
export async function entriesOf(db, resource, vehicleIds) {
  const rows = await (vehicleIds.length === 1
    ? readOfOne(db, { resource, id: vehicleIds[0] })
    : entryRows(db, resource, vehicleIds).execute());
  return rows.map((row) => ({ row, record: recordIn(row) }));
}

/** The row of an entry with these fields set by the server, in a list; none if it has them already. */
export function rowsWith({ row, record }, fields) {
  if (Object.keys(fields).every((name) => record[name] === fields[name])) return [];
  return [rowFor(row.resource, { ...record, ...fields }, { previousRow: row })];
}

// How a VehicleRecord is cut into storage entries. Android reads at most 2 MB an entry, so
// history is spread over several entries, and field names are written once for each of them.
import { RESOURCES, RESOURCE_NAMES, withDefaults } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';

export const PAPERS_BUCKET = 'papers';

/** History goes by the last digit of its id, which gives sixteen entries of about one size. */
export const bucketOf = (resource, id) =>
  RESOURCES[resource].tier === 'history' ? `history-${id.at(-1)}` : PAPERS_BUCKET;

/** `[resource, columns, rows]` for each shape of record in the bucket. */
export function packBucket(vehicleRecord, bucket) {
  const tables = new Map();
  for (const resource of RESOURCE_NAMES) {
    for (const record of recordsOf(vehicleRecord, resource)) {
      if (bucketOf(resource, record.id) !== bucket) continue;
      const columns = Object.keys(record).filter((name) => name !== 'vehicleId');
      const shape = `${resource} ${columns}`;
      if (!tables.has(shape)) tables.set(shape, [resource, columns, []]);
      tables.get(shape)[2].push(columns.map((name) => record[name]));
    }
  }
  return [...tables.values()];
}

/** A bucket's records, in the form of the changes that a pull brings. */
export function unpackBucket(vehicleId, tables) {
  return tables.flatMap(([resource, columns, rows]) => {
    // Only what an earlier release stored lacks a field.
    const isOld = Object.keys(RESOURCES[resource].defaults).some((name) => !columns.includes(name));
    return rows.map((row) => {
      const stored = resource === 'vehicles' ? {} : { vehicleId };
      columns.forEach((name, index) => (stored[name] = row[index]));
      const record = isOld ? withDefaults(resource, stored) : stored;
      return { resource, id: record.id, vehicleId, record };
    });
  });
}

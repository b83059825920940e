// How a VehicleRecord is cut into storage entries. Android reads at most 2 MB an entry, so
// history is spread over several entries, and each name and value is written once in each.
import { groupBy } from '../../domain/groupBy.js';
import { RESOURCES, RESOURCE_NAMES, withDefaults } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';

export const PAPERS_BUCKET = 'papers';

/** History goes by the last digit of its id, which gives sixteen entries of about one size. */
export const bucketOf = (resource, id) =>
  RESOURCES[resource].tier === 'history' ? `history-${id.at(-1)}` : PAPERS_BUCKET;

/** Rows of records that all have these columns, and the `values` that their cells point into. */
function packRows(records, columns) {
  const [plain, nested] = [new Map(), new Map()];
  const values = [];
  function placeOf(value) {
    const [places, key] =
      value instanceof Object ? [nested, JSON.stringify(value)] : [plain, value];
    if (!places.has(key)) places.set(key, values.push(value) - 1);
    return places.get(key);
  }
  return [records.map((record) => columns.map((name) => placeOf(record[name]))), values];
}

/** `[resource, columns, rows, values]` for each shape of record in the bucket. */
export function packBucket(vehicleRecord, bucket) {
  return RESOURCE_NAMES.flatMap((resource) => {
    const records = recordsOf(vehicleRecord, resource).filter(
      ({ id }) => bucketOf(resource, id) === bucket,
    );
    return [...groupBy(records, (record) => Object.keys(record).join()).values()].map((alike) => {
      const columns = Object.keys(alike[0]).filter((name) => name !== 'vehicleId');
      return [resource, columns, ...packRows(alike, columns)];
    });
  });
}

/** A bucket's records, in the form of the changes that a pull brings. */
export function unpackBucket(vehicleId, tables) {
  return tables.flatMap(([resource, columns, rows, values]) => {
    // Only what an earlier release stored lacks a field, or has its values in the rows themselves.
    const isOld = Object.keys(RESOURCES[resource].defaults).some((name) => !columns.includes(name));
    // Copies of one object share their layout, which takes far less memory than adding field by field.
    const blank = Object.fromEntries([
      ...(resource === 'vehicles' ? [] : [['vehicleId', vehicleId]]),
      ...columns.map((name) => [name, null]),
    ]);
    return rows.map((row) => {
      const stored = { ...blank };
      columns.forEach((name, index) => (stored[name] = values ? values[row[index]] : row[index]));
      const record = isOld ? withDefaults(resource, stored) : stored;
      return { resource, id: record.id, vehicleId, record };
    });
  });
}

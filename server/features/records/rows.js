// A row of `records` holds its record as the JSON that the API sends, and beside it what queries need.
import { createHash } from 'node:crypto';
import { readersOf, widerOf } from '../../../domain/records/access.js';
import { landmarkOf } from '../../../domain/records/nextService.js';
import { RESOURCES, vehicleIdOf, withDefaults } from '../../../domain/records/resources.js';
import { fileIdOf } from '../files/files.js';

// A body whose `shape` is its kind's present one has every field, and can go out without being parsed.
const SHAPES = Object.fromEntries(
  Object.entries(RESOURCES).map(([resource, { defaults }]) => [
    resource,
    createHash('sha1').update(Object.keys(defaults).sort().join()).digest('base64url').slice(0, 6),
  ]),
);

/** The columns that `recordIn` and `jsonIn` read. */
export const BODY = ['resource', 'shape', 'body'];

export function recordIn({ resource, shape, body }) {
  const stored = JSON.parse(body);
  return stored && shape !== SHAPES[resource] ? withDefaults(resource, stored) : stored;
}

export const jsonIn = (row) =>
  row.shape === SHAPES[row.resource] ? row.body : JSON.stringify(recordIn(row));

export const sortKeyOf = (record) => record.date ?? record.createdAt ?? '';

/** `widestAudience` takes in all who ever saw the record, since their phones must be told to drop it. */
function readerColumns(resource, record, { parentRow, previousRow }) {
  const readers = readersOf(resource, record, parentRow);
  const { widestAudience = readers.audience, driverId } = previousRow ?? {};
  const hasLeftDriver = driverId && driverId !== readers.driverId;
  const seenBefore = hasLeftDriver ? 'drivers' : widestAudience;
  return { ...readers, widestAudience: widerOf(readers.audience, seenBefore) };
}

/** What the rules look records up by, so that none has to read a whole history. */
export function ruleColumns(resource, record) {
  if (!record) return { createdAt: '', odometerKm: null, amountTzs: null, landmark: null };
  const { hasReading, amount } = RESOURCES[resource];
  return {
    createdAt: record.createdAt ?? '',
    odometerKm: hasReading ? record.odometerKm : null,
    amountTzs: amount && !record.inherited ? record[amount] : null,
    landmark: landmarkOf(resource, record),
  };
}

export const rowFor = (resource, record, related = {}) => ({
  vehicleId: vehicleIdOf(resource, record),
  resource,
  sortKey: sortKeyOf(record),
  id: record.id,
  ...readerColumns(resource, record, related),
  ...ruleColumns(resource, record),
  fileId: fileIdOf(record.fileUrl),
  shape: SHAPES[resource],
  body: JSON.stringify(record),
});

/**
 * A deleted record keeps its row, so that other phones hear of it and no late edit revives it.
 * With `userId`, the deletion shows among the owner's recent changes.
 */
export const tombstoneFor = (row, userId) => ({
  ...row,
  deletion: { userId, body: row.body },
  ...ruleColumns(row.resource, null),
  fileId: null,
  body: null,
});

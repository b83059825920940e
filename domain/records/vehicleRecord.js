// A VehicleRecord is `{ vehicle }` and, under its `list`, the entries of each other resource.
import { childResourcesOf, parentIdOf, RESOURCES } from './resources.js';

export function emptyVehicleRecord(vehicle = null) {
  const lists = Object.values(RESOURCES).flatMap(({ list }) => (list ? [[list, []]] : []));
  return { vehicle, ...Object.fromEntries(lists) };
}

export function recordsOf(vehicleRecord, resource) {
  if (resource !== 'vehicles') return vehicleRecord[RESOURCES[resource].list] ?? [];
  return vehicleRecord.vehicle ? [vehicleRecord.vehicle] : [];
}

export const findRecord = (vehicleRecord, resource, id) =>
  recordsOf(vehicleRecord, resource).find((record) => record.id === id);

export function withRecords(vehicleRecord, resource, records) {
  if (resource === 'vehicles') return { ...vehicleRecord, vehicle: records[0] ?? null };
  return { ...vehicleRecord, [RESOURCES[resource].list]: records };
}

/** `{ resource, record }` for each entry whose parent is this one, so that it goes or hides with it. */
export const childrenOf = (vehicleRecord, parentResource, parentId) =>
  childResourcesOf(parentResource).flatMap((resource) =>
    recordsOf(vehicleRecord, resource)
      .filter((record) => parentIdOf(resource, record) === parentId)
      .map((record) => ({ resource, record })),
  );

/** The VehicleRecord with `changes` made: each `{ resource, id, record }`, a null record deleting. */
export function withChanges(vehicleRecord, changes) {
  const lists = new Map();
  for (const { resource, id, record } of changes) {
    if (!lists.has(resource)) {
      lists.set(resource, new Map(recordsOf(vehicleRecord, resource).map((one) => [one.id, one])));
    }
    if (record) lists.get(resource).set(id, record);
    else lists.get(resource).delete(id);
  }
  return [...lists].reduce(
    (result, [resource, byId]) => withRecords(result, resource, [...byId.values()]),
    vehicleRecord,
  );
}

import { RESOURCE_NAMES } from '../../domain/records/resources.js';
import { emptyVehicleRecord, recordsOf, withRecords } from '../../domain/records/vehicleRecord.js';

const isSame = (a, b) =>
  a && b && Object.keys({ ...a, ...b }).every((name) => isSameValue(a[name], b[name]));

export const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** The server's records in memory. What a change does not touch keeps its identity. */
export function createReplica() {
  const byVehicle = new Map();

  /** Every record, or those of one vehicle, as the change that would delete it. */
  function removals(vehicleIds = [...byVehicle.keys()]) {
    return vehicleIds.flatMap((vehicleId) =>
      RESOURCE_NAMES.flatMap((resource) =>
        recordsOf(byVehicle.get(vehicleId) ?? emptyVehicleRecord(), resource).map(({ id }) => ({
          resource,
          id,
          vehicleId,
          record: null,
        })),
      ),
    );
  }

  /** Returns the changes that made a difference. */
  function apply(changes) {
    const groups = new Map();
    for (const change of changes) {
      const name = `${change.vehicleId} ${change.resource}`;
      if (!groups.has(name)) groups.set(name, []);
      groups.get(name).push(change);
    }
    return [...groups.values()].flatMap(applyToOneList);
  }

  function applyToOneList(changes) {
    const { vehicleId, resource } = changes[0];
    const before = byVehicle.get(vehicleId) ?? emptyVehicleRecord();
    const byId = new Map(recordsOf(before, resource).map((record) => [record.id, record]));
    const effective = changes.filter(({ id, record }) => {
      if (!record) return byId.delete(id);
      return !isSame(byId.get(id), record) && byId.set(id, record);
    });
    if (effective.length === 0) return [];

    const after = withRecords(before, resource, [...byId.values()]);
    const isEmpty = RESOURCE_NAMES.every((name) => recordsOf(after, name).length === 0);
    if (isEmpty) byVehicle.delete(vehicleId);
    else byVehicle.set(vehicleId, after);
    return effective;
  }

  const size = () =>
    [...byVehicle.values()]
      .flatMap((one) => RESOURCE_NAMES.map((resource) => recordsOf(one, resource).length))
      .reduce((sum, count) => sum + count, 0);

  return { byVehicle, apply, removals, size };
}

// What imports have done. For each vehicle, an import keeps the `entries` that it wrote, to undo them,
// and what its sheet `said`, so that the same words never overrule a later correction or deletion.
import { RESOURCES } from '../../../domain/records/resources.js';
import { digestOf } from './digest.js';

const REMEMBERED_SHEETS = 30;

/** Tells whether these fields of a record, by default all that a user can set, have changed since. */
export function stateOf(resource, record, names = Object.keys(RESOURCES[resource].fields.shape)) {
  const values = [...names].sort().map((name) => [name, record[name] ?? null]);
  return digestOf(values.filter(([, value]) => value !== null));
}

export const importsOf = (db, ownerId, target) =>
  db.selectFrom('imports').where((eb) => eb.and({ ownerId, target }));

/** The choices made for the owner's latest sheets, newest first. An undone import's were perhaps wrong. */
export async function loadMemories(db, ownerId, target) {
  const latest = importsOf(db, ownerId, target).where('undone', 'is', null);
  const rows = await latest
    .select('memory')
    .orderBy('version', 'desc')
    .limit(REMEMBERED_SHEETS)
    .execute();
  return rows.map(({ memory }) => JSON.parse(memory));
}

/** By vehicle id, the last thing that a sheet said under each key. */
export async function loadSaid(db, ownerId, target) {
  const rows = await importsOf(db, ownerId, target)
    .innerJoin('importedVehicles', 'importId', 'imports.id')
    .select(['importedVehicles.vehicleId', 'said'])
    .orderBy('version')
    .execute();
  const byVehicle = new Map();
  for (const { vehicleId, said } of rows) {
    byVehicle.set(vehicleId, Object.assign(byVehicle.get(vehicleId) ?? {}, JSON.parse(said)));
  }
  return byVehicle;
}

export async function eraseImports(tx, ownerId) {
  const own = tx.selectFrom('imports').select('id').where('ownerId', '=', ownerId);
  await tx.deleteFrom('importedVehicles').where('importId', 'in', own).execute();
  await tx.deleteFrom('imports').where('ownerId', '=', ownerId).execute();
}

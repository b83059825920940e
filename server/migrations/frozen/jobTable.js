import { addIndex, key, mayReferTo, refersTo, required } from './columns.js';

/**
 * A table that features/jobs can serve. The vehicle is copied, since the provider's
 * record outlives it. `steps` is JSON of `{ status, at }`, and `endedAt` is null while a job is open.
 */
export async function createJobTable(db, name, providerColumn, addOwnColumns) {
  const table = db.schema
    .createTable(name)
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn(providerColumn, 'text', mayReferTo('providers.id'))
    .addColumn('status', 'text', required)
    .addColumn('steps', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('vehicleId', 'text')
    .addColumn('plate', 'text')
    .addColumn('make', 'text')
    .addColumn('model', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('endedAt', 'text');
  await addOwnColumns(table).execute();
  for (const party of ['ownerId', providerColumn]) {
    await addIndex(db, name, [party, 'endedAt', 'id']).execute();
    await addIndex(db, name, [party, 'createdAt', 'id']).execute();
  }
}

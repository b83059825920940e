import { addIndex, key, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  // `version` is the owner's record counter just after the import. `undone` is null until it is.
  await db.schema
    .createTable('imports')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('target', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('memory', 'text', required)
    .addColumn('undone', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'imports', ['ownerId', 'target', 'version']).execute();

  // It outlives its vehicle, so that next month's sheet does not bring a deleted one back.
  await db.schema
    .createTable('importedVehicles')
    .addColumn('importId', 'text', refersTo('imports.id'))
    .addColumn('vehicleId', 'text', required)
    .addColumn('said', 'text', required)
    .addColumn('entries', 'text', required)
    .addPrimaryKeyConstraint('importedVehicles_key', ['importId', 'vehicleId'])
    .execute();
}

import { addIndex, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  // An invitation to several vehicles is a row for each, in one group.
  await db.schema.alterTable('invitations').addColumn('groupId', 'text').execute();
  await db
    .updateTable('invitations')
    .set((eb) => ({ groupId: eb.ref('id') }))
    .execute();
  await addIndex(db, 'invitations', ['groupId']).execute();

  // Who did what to an owner's vehicles. `about` names the entry, also once it is deleted.
  await db.schema
    .createTable('recordChanges')
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn('serial', 'integer', required)
    .addColumn('userId', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('vehicleId', 'text', (column) => refersTo('vehicles.id')(column).onDelete('cascade'))
    .addColumn('resource', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('about', 'text', required)
    .addPrimaryKeyConstraint('recordChanges_key', ['ownerId', 'serial'])
    .execute();
  await addIndex(db, 'recordChanges', ['vehicleId', 'recordId', 'resource', 'action', 'at'])
    .unique()
    .execute();
}

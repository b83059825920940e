import { sql } from 'kysely';
import { addIndex, key, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db, { dialect }) {
  // What the server itself asks of a vehicle. Its fields are in `records`, like all the rest.
  await db.schema
    .createTable('vehicles')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn('plate', 'text', required)
    .addColumn('deletedAt', 'text')
    .addColumn('noticeAt', 'text')
    .execute();
  await addIndex(db, 'vehicles', ['ownerId']).execute();
  await addIndex(db, 'vehicles', ['noticeAt', 'ownerId']).execute();
  await addIndex(db, 'vehicles', ['deletedAt']).where('deletedAt', 'is not', null).execute();
  await addIndex(db, 'vehicles', ['ownerId', 'plate'])
    .unique()
    .where(sql.ref('deletedAt'), 'is', null)
    .execute();

  // `body` is the record as the API sends it, or null once deleted. The key keeps a vehicle's
  // history side by side on disk, so that a list is one short scan.
  await db.schema
    .createTable('records')
    .addColumn('vehicleId', 'text', required)
    .addColumn('resource', 'text', required)
    .addColumn('sortKey', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('audience', 'text', required)
    .addColumn('fileId', 'text', mayReferTo('files.id'))
    .addColumn('body', 'text')
    .addPrimaryKeyConstraint('records_key', ['vehicleId', 'resource', 'sortKey', 'id'])
    .$call((table) => (dialect === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
  await addIndex(db, 'records', ['id', 'resource']).unique().execute();
  await addIndex(db, 'records', ['ownerId', 'version']).execute();
  await addIndex(db, 'records', ['fileId']).where('fileId', 'is not', null).execute();

  // Who else may see a vehicle. `id` is that of the share or hire that grants it.
  await db.schema
    .createTable('vehicleGrants')
    .addColumn('id', 'text', key)
    .addColumn('vehicleId', 'text', (column) => refersTo('vehicles.id')(column).onDelete('cascade'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('until', 'text')
    // The phone or e-mail that the owner invited, since a display name is anyone's to choose.
    .addColumn('contact', 'text')
    .execute();
  await addIndex(db, 'vehicleGrants', ['userId']).execute();
  await addIndex(db, 'vehicleGrants', ['vehicleId']).execute();

  await db.schema
    .createTable('editResults')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('id', 'text', required)
    .addColumn('refusal', 'text')
    // Counts an account's edits, so that the oldest results can be forgotten.
    .addColumn('serial', 'bigint', withDefault(0))
    .addPrimaryKeyConstraint('editResults_key', ['userId', 'id'])
    .execute();
  await addIndex(db, 'editResults', ['userId', 'serial']).execute();
}

import { addIndex, key, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';

const OWNER_INDEXES = [
  ['ownerId', 'endedAt', 'id'],
  ['ownerId', 'createdAt', 'id'],
];

/** SQLite cannot drop a NOT NULL, so the column is copied into one that has none. */
async function makeOwnerOptional(db) {
  const bookings = db.schema.alterTable('bookings');
  await bookings.addColumn('optionalOwnerId', 'text', mayReferTo('users.id')).execute();
  await db
    .updateTable('bookings')
    .set((eb) => ({ optionalOwnerId: eb.ref('ownerId') }))
    .execute();
  for (const columns of OWNER_INDEXES) {
    await db.schema.dropIndex(`bookings_${columns.join('_')}`).execute();
  }
  await bookings.dropColumn('ownerId').execute();
  await bookings.renameColumn('optionalOwnerId', 'ownerId').execute();
  for (const columns of OWNER_INDEXES) await addIndex(db, 'bookings', columns).execute();
}

export async function up(db) {
  await makeOwnerOptional(db);
  const bookings = db.schema.alterTable('bookings');
  await bookings.addColumn('origin', 'text', withDefault('app')).execute();
  await bookings.addColumn('outOfBay', 'integer', withDefault(0)).execute();
  for (const name of ['customerName', 'customerPhone', 'bayUntil']) {
    await bookings.addColumn(name, 'text').execute();
  }
  await addIndex(db, 'bookings', ['garageId', 'plate', 'createdAt']).execute();

  await db.schema
    .createTable('arrivalPhotos')
    .addColumn('id', 'text', key)
    .addColumn('bookingId', 'text', refersTo('bookings.id'))
    .addColumn('fileId', 'text', refersTo('files.id'))
    .addColumn('position', 'integer', required)
    .execute();
  for (const name of ['bookingId', 'fileId']) await addIndex(db, 'arrivalPhotos', [name]).execute();

  await db.schema
    .alterTable('garageServices')
    .addColumn('slots', 'integer', withDefault(1))
    .execute();
}

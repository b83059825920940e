import { addIndex, key, refersTo, required, withDefault } from './frozen/columns.js';
import { createJobTable } from './frozen/jobTable.js';

export async function up(db) {
  await createJobTable(db, 'bookings', 'garageId', (table) =>
    table
      .addColumn('serviceName', 'text', required)
      .addColumn('slotStart', 'text', required)
      .addColumn('slotEnd', 'text', required)
      .addColumn('notes', 'text')
      .addColumn('year', 'integer')
      .addColumn('fuel', 'text')
      .addColumn('lastOdometerKm', 'integer')
      // No reference: a removed mechanic's row is deleted, and their finished jobs stay.
      .addColumn('mechanicId', 'text')
      .addColumn('quotes', 'text', withDefault('[]'))
      .addColumn('cancelAskedAt', 'text')
      .addColumn('cancelAskReason', 'text')
      .addColumn('costTzs', 'integer')
      .addColumn('odometerKm', 'integer')
      .addColumn('description', 'text')
      .addColumn('recordId', 'text')
      .addColumn('ownBusiness', 'integer', withDefault(0)),
  );
  for (const columns of [
    ['garageId', 'endedAt', 'slotStart'],
    ['garageId', 'vehicleId'],
    ['mechanicId', 'endedAt'],
    ['status', 'slotStart'],
  ]) {
    await addIndex(db, 'bookings', columns).execute();
  }

  await db.schema
    .createTable('bayBlocks')
    .addColumn('id', 'text', key)
    .addColumn('garageId', 'text', refersTo('providers.id'))
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('note', 'text')
    .execute();
  await addIndex(db, 'bayBlocks', ['garageId', 'end']).execute();
}

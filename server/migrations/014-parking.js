import { sql } from 'kysely';
import { addIndex, key, refersTo, required } from './frozen/columns.js';
import { createJobTable } from './frozen/jobTable.js';

export async function up(db) {
  await db.schema
    .createTable('parkingSpaces')
    .addColumn('id', 'text', key)
    .addColumn('yardId', 'text', refersTo('providers.id'))
    .addColumn('label', 'text', required)
    .addColumn('labelKey', 'text', required)
    .addColumn('hourlyRateTzs', 'integer', required)
    .addColumn('active', 'integer', required)
    .addUniqueConstraint('parkingSpaces_label', ['yardId', 'labelKey'])
    .execute();

  // A reservation outlives its space, so it has no foreign key and copies the label and the rate.
  await createJobTable(db, 'reservations', 'yardId', (table) =>
    table
      .addColumn('spaceId', 'text', required)
      .addColumn('spaceLabel', 'text', required)
      .addColumn('hourlyRateTzs', 'integer', required)
      .addColumn('start', 'text', required)
      .addColumn('end', 'text', required)
      .addColumn('code', 'text', required)
      .addColumn('checkedInAt', 'text')
      .addColumn('checkedOutAt', 'text')
      .addUniqueConstraint('reservations_code', ['yardId', 'code']),
  );
  await addIndex(db, 'reservations', ['spaceId', 'status']).execute();
  await addIndex(db, 'reservations', ['yardId', 'status']).execute();
  await addIndex(db, 'reservations', ['status', 'start']).execute();
  await addIndex(db, 'reservations', ['spaceId'])
    .unique()
    .where(sql.ref('status'), '=', 'checked_in')
    .execute();
}

import { addIndex, key, required } from './frozen/columns.js';
import { createJobTable } from './frozen/jobTable.js';

export async function up(db) {
  // The profile's columns are null until it is published. `noticeAt` is the next word on the licence.
  await db.schema
    .createTable('drivers')
    .addColumn('driverId', 'text', (column) => key(column).references('providers.id'))
    .addColumn('area', 'text')
    .addColumn('languages', 'text')
    .addColumn('experienceYears', 'integer')
    .addColumn('dailyRateTzs', 'integer')
    .addColumn('noticeAt', 'text')
    .execute();
  await addIndex(db, 'drivers', ['noticeAt']).execute();

  await createJobTable(db, 'hires', 'driverId', (table) =>
    table
      .addColumn('start', 'text', required)
      .addColumn('end', 'text', required)
      .addColumn('pickup', 'text')
      .addColumn('contactPhone', 'text')
      .addColumn('sharePapers', 'integer', required)
      .addColumn('dailyRateTzs', 'integer', required)
      .addColumn('priceTzs', 'integer', required)
      .addColumn('dueAt', 'text'),
  );
  await addIndex(db, 'hires', ['dueAt']).where('dueAt', 'is not', null).execute();
}

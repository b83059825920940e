import { addIndex, key, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('garages')
    .addColumn('garageId', 'text', (column) => key(column).references('providers.id'))
    .addColumn('hours', 'text', required)
    .addColumn('closedDays', 'text', required)
    .addColumn('slotMinutes', 'integer', required)
    .addColumn('bays', 'integer', required)
    // Both follow from garageServices, so that a search is one query.
    .addColumn('serviceSummary', 'text', required)
    .addColumn('serviceText', 'text', required)
    .execute();

  await db.schema
    .createTable('garageServices')
    .addColumn('id', 'text', key)
    .addColumn('garageId', 'text', refersTo('providers.id'))
    .addColumn('name', 'text', required)
    .addColumn('nameKey', 'text', required)
    .addColumn('priceFromTzs', 'integer')
    .execute();
  await addIndex(db, 'garageServices', ['garageId', 'nameKey']).unique().execute();
}

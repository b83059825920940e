import { sql } from 'kysely';
import { addIndex, key, mayReferTo, refersTo, required } from './frozen/columns.js';
import { createJobTable } from './frozen/jobTable.js';

const SEARCHED = ['createdAt', 'id', 'category', 'makeKeys', 'searchText', 'listed'];

export async function up(db) {
  // `listed` repeats whether the supplier is approved, so that a search reads one index and no join.
  await db.schema
    .createTable('parts')
    .addColumn('id', 'text', key)
    .addColumn('supplierId', 'text', refersTo('providers.id'))
    .addColumn('listed', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('compatibleMakes', 'text', required)
    .addColumn('makeKeys', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('priceTzs', 'integer', required)
    .addColumn('stock', 'integer', (column) => column.notNull().check(sql`stock >= 0`))
    .addColumn('photoFileId', 'text', mayReferTo('files.id'))
    .addColumn('thumbnailFileId', 'text', mayReferTo('files.id'))
    .addColumn('createdAt', 'text', required)
    .execute();
  // Were `listed` its first column, SQLite would also walk this index to find a cart's few parts.
  await db.schema
    .createIndex('parts_search')
    .on('parts')
    .columns(SEARCHED)
    .where(sql.ref('listed'), '=', 1)
    .execute();
  await addIndex(db, 'parts', ['supplierId', 'createdAt', 'id']).execute();
  await addIndex(db, 'parts', ['photoFileId']).execute();
  await addIndex(db, 'parts', ['thumbnailFileId']).execute();

  // `items` is JSON of `{ partId, name, qty, priceTzs }`, copied when the order is placed.
  await createJobTable(db, 'orders', 'supplierId', (table) =>
    table
      .addColumn('items', 'text', required)
      .addColumn('totalTzs', 'integer', required)
      .addColumn('delivery', 'text', required)
      .addColumn('address', 'text')
      .addColumn('phone', 'text'),
  );
}

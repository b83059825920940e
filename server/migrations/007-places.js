import { required } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('places')
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('district', 'text')
    .addColumn('region', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('population', 'integer')
    .addPrimaryKeyConstraint('places_key', ['name', 'kind', 'lat', 'lng'])
    .execute();
  // Changes with any place or approved address, so that each process knows when to index them again.
  await db.insertInto('settings').values({ id: 'placesVersion', value: '' }).execute();
}

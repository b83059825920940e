import { sql } from 'kysely';
import { addIndex } from './frozen/columns.js';

export async function up(db) {
  await db.schema.alterTable('vehicles').addColumn('soldOn', 'text').execute();
  // A sold vehicle frees its plate.
  await db.schema.dropIndex('vehicles_ownerId_plate').execute();
  await addIndex(db, 'vehicles', ['ownerId', 'plate'])
    .unique()
    .where(sql.ref('deletedAt'), 'is', null)
    .where(sql.ref('soldOn'), 'is', null)
    .execute();
}

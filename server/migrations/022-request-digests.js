import { key, required } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('requestDigests')
    .addColumn('id', 'text', key)
    .addColumn('digest', 'text', required)
    .execute();
}

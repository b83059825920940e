import { withDefault } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .alterTable('payments')
    .addColumn('corrections', 'text', withDefault('[]'))
    .execute();
}

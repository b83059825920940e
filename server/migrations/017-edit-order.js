import { addIndex, withDefault } from '../database/columns.js';

export async function up(db) {
  // Counts an account's edits, so that the oldest results can be forgotten.
  await db.schema.alterTable('editResults').addColumn('serial', 'bigint', withDefault(0)).execute();
  await addIndex(db, 'editResults', ['userId', 'serial']).execute();
}

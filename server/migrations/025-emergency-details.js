import { withDefault } from './frozen/columns.js';

export async function up(db) {
  await db.schema.alterTable('emergencies').addColumn('callbackPhone', 'text').execute();
  await db.schema
    .alterTable('emergencies')
    .addColumn('allDeclined', 'integer', withDefault(0))
    .execute();
  // The sign-in that last gave a responder's position.
  await db.schema.alterTable('providers').addColumn('dutySessionId', 'text').execute();
}

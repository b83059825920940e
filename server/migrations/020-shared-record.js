import { sql } from 'kysely';
import { addIndex, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  // Who keeps all of an owner's vehicles for them.
  await db.schema
    .createTable('managers')
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('managers_key', ['ownerId', 'userId'])
    .execute();
  await addIndex(db, 'managers', ['userId']).execute();

  await db.schema.alterTable('users').addColumn('lastEditAt', 'text').execute();
  const records = db.schema.alterTable('records');
  await records.addColumn('widestAudience', 'text', withDefault('owner')).execute();
  await records.addColumn('driverId', 'text').execute();
  await records.addColumn('shape', 'text', withDefault('')).execute();

  // `owner` stood for all that drivers did not see, and `withdrawn` for what they once saw. Managers
  // now see the first, but for personal papers, their pages and their reminders.
  const personalPapers = sql`select id from records where resource = 'documents' and audience != 'drivers'`;
  const isForManagers = sql`audience = 'owner' and (resource in ('service-records', 'receipts')
    or (resource = 'reminders' and id not in (${personalPapers})))`;
  await db
    .updateTable('records')
    .set({ audience: 'managers', widestAudience: 'managers' })
    .where(isForManagers)
    .execute();
  await db
    .updateTable('records')
    .set({
      audience: sql`case audience when 'withdrawn' then 'owner' else audience end`,
      widestAudience: 'drivers',
    })
    .where('audience', 'in', ['drivers', 'withdrawn'])
    .execute();
}

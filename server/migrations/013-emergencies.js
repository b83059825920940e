import { sql } from 'kysely';
import { addIndex, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';
import { createJobTable } from './frozen/jobTable.js';

export async function up(db) {
  // `offeredId` holds the offer until `dueAt`. `offeredTo` is everyone who ever had one; `missedBy`
  // and `refusedBy` belong to the current search. All three are JSON lists of responders.
  await createJobTable(db, 'emergencies', 'responderId', (table) =>
    table
      .addColumn('type', 'text', required)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('landmark', 'text')
      .addColumn('placeName', 'text')
      .addColumn('offeredId', 'text', mayReferTo('providers.id'))
      .addColumn('offeredTo', 'text', withDefault('[]'))
      .addColumn('missedBy', 'text', withDefault('[]'))
      .addColumn('refusedBy', 'text', withDefault('[]'))
      .addColumn('declines', 'integer', withDefault(0))
      .addColumn('searchEndsAt', 'text')
      .addColumn('dueAt', 'text'),
  );
  for (const column of ['ownerId', 'responderId', 'offeredId']) {
    await addIndex(db, 'emergencies', [column])
      .unique()
      .where(sql.ref('endedAt'), 'is', null)
      .execute();
  }
  await addIndex(db, 'emergencies', ['status', 'dueAt']).execute();

  // Each person's latest only: nothing needs the trail.
  await db.schema
    .createTable('locationPings')
    .addColumn('requestId', 'text', refersTo('emergencies.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('locationPings_key', ['requestId', 'userId'])
    .execute();
}

import { sql } from 'kysely';
import { addIndex, key, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  // The server fills these in as it starts, for each row whose `landmark` is `unread`.
  const records = db.schema.alterTable('records');
  await records.addColumn('createdAt', 'text', withDefault('')).execute();
  await records.addColumn('odometerKm', 'bigint').execute();
  await records.addColumn('amountTzs', 'bigint').execute();
  await records.addColumn('landmark', 'text', (column) => column.defaultTo('unread')).execute();
  await sql`create index records_readings on records
    ("vehicleId", "sortKey", "createdAt", id, audience, "driverId")
    where "odometerKm" is not null`.execute(db);
  await sql`create index records_landmarks on records
    (landmark, "vehicleId", "sortKey", coalesce("odometerKm", 0), "createdAt", id)
    where landmark is not null`.execute(db);

  // The versions up to which deletions have been looked for, and of the last one purged.
  const users = db.schema.alterTable('users');
  await users.addColumn('sweptUpTo', 'bigint', withDefault(0)).execute();
  await users.addColumn('purgedUpTo', 'bigint', withDefault(0)).execute();
  await db.schema
    .createTable('purgedIds')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', required)
    .addColumn('version', 'bigint', required)
    .execute();
  await addIndex(db, 'purgedIds', ['ownerId', 'version']).execute();
}

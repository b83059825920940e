import { sql } from 'kysely';

/** A garage looks a plate up by its last three letters. */
export async function up(db) {
  await db.schema
    .createIndex('bookings_garageId_lastLetters_createdAt')
    .on('bookings')
    .expression(sql`"garageId", substr(plate, length(plate) - 2), "createdAt"`)
    .execute();
}

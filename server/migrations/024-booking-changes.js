const BOOKING_COLUMNS = ['proposedStart', 'proposedBy', 'cancelRefusal', 'clash', 'keptClash'];

export async function up(db) {
  for (const name of BOOKING_COLUMNS) {
    await db.schema.alterTable('bookings').addColumn(name, 'text').execute();
  }
  // A removed mechanic's row now stays, to name who did past jobs.
  await db.schema.alterTable('mechanics').addColumn('endedAt', 'text').execute();
}

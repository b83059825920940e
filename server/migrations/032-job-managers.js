export async function up(db) {
  // The manager who asked for the job, if it was not the owner.
  for (const table of ['bookings', 'hires']) {
    await db.schema.alterTable(table).addColumn('managerId', 'text').execute();
  }
}

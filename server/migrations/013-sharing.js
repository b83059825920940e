export async function up(db) {
  // The phone or e-mail that the owner invited, since a display name is anyone's to choose.
  await db.schema.alterTable('vehicleGrants').addColumn('contact', 'text').execute();
}

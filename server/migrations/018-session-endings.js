export async function up(db) {
  await db.schema.alterTable('sessions').addColumn('endReason', 'text').execute();
  // A device that signed itself out has dropped its token, so whoever still asks was signed out by another.
  const ended = db.updateTable('sessions').where('revokedAt', 'is not', null);
  await ended.set({ endReason: 'signed_out_everywhere' }).execute();
  const deletedUsers = db.selectFrom('users').select('id').where('deletedAt', 'is not', null);
  await ended.set({ endReason: 'account_deleted' }).where('userId', 'in', deletedUsers).execute();
}

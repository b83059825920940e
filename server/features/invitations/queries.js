const waitingInvitations = (db, now) =>
  db.selectFrom('invitations').selectAll().where('expiresAt', '>', now);

export const invitationsFrom = (db, now, columns) =>
  waitingInvitations(db, now).where((eb) => eb.and(columns));

/** An invitation names a contact, not an account, so it follows whoever holds that contact. */
export const invitationsTo = (db, now, { phone, email }) =>
  waitingInvitations(db, now).where('contact', 'in', [phone ?? '', email ?? '']);

export const holds = ({ phone, email }, contact) => contact === phone || contact === email;

const contactFields = (contact) => ({
  [contact.includes('@') ? 'email' : 'phone']: contact,
});

export async function findHolderId(db, contact) {
  const holder = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(contactFields(contact)))
    .executeTakeFirst();
  return holder?.id;
}

/** Inviting the same contact again renews the invitation that waits. */
export const saveInvitation = (tx, row) =>
  tx
    .insertInto('invitations')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['subjectId', 'kind', 'contact'])
        .doUpdateSet({ params: row.params, expiresAt: row.expiresAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export const deleteInvitations = (tx, columns) =>
  tx
    .deleteFrom('invitations')
    .where((eb) => eb.and(columns))
    .returningAll()
    .execute();

export const forgetExpiredInvitations = (db, now) =>
  db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();

export const describeInvitation = ({ contact, params, ...row }) => ({
  ...row,
  ...contactFields(contact),
  params: JSON.parse(params),
});

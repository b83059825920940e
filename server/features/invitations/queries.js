import { groupBy } from '../../../domain/groupBy.js';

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
export function saveInvitation(tx, row) {
  const { inviterId, groupId, params, expiresAt } = row;
  return tx
    .insertInto('invitations')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['subjectId', 'kind', 'contact'])
        .doUpdateSet({ inviterId, groupId, params, expiresAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const deleteInvitations = (tx, columns) =>
  tx
    .deleteFrom('invitations')
    .where((eb) => eb.and(columns))
    .returningAll()
    .execute();

export const forgetExpiredInvitations = (db, now) =>
  db.deleteFrom('invitations').where('expiresAt', '<=', now).execute();

/** An invitation to several subjects is a row for each, and goes by the lowest of their ids. */
export const onePerGroup = (query) =>
  query.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('invitations as other')
          .select('other.id')
          .whereRef('other.groupId', '=', 'invitations.groupId')
          .whereRef('other.id', '<', 'invitations.id'),
      ),
    ),
  );

export const rowsOfGroups = (db, rows) =>
  db
    .selectFrom('invitations')
    .selectAll()
    .where('groupId', 'in', ['', ...rows.map(({ groupId }) => groupId)])
    .orderBy('id')
    .execute();

/** Each of `rows` as its whole invitation. */
export async function describeGroups(db, kinds, rows) {
  const groups = groupBy(await rowsOfGroups(db, rows), ({ groupId }) => groupId);
  return rows.map((row) => {
    const members = (groups.get(row.groupId) ?? [row]).map(describeInvitation);
    const invitation = describeInvitation(row);
    if (members.length === 1) return invitation;
    const together = kinds.get(row.kind).paramsOfSeveral(members.map(({ params }) => params));
    return {
      ...invitation,
      subjectIds: members.map(({ subjectId }) => subjectId),
      params: { ...invitation.params, ...together },
    };
  });
}

export const describeInvitation = ({ contact, params, groupId: _groupId, ...row }) => ({
  ...row,
  ...contactFields(contact),
  params: JSON.parse(params),
});

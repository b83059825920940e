import { conflict, Refusal } from '../../../domain/refusal.js';
import { lockLivingUser } from '../sessions/users.js';
import { deleteInvitations, describeInvitation, findHolderId, invitationsTo } from './queries.js';

const gone = (status) => new Refusal(status, 'invitation_gone');

/** Removes the invitations with these columns, and gives them. */
export async function closeInvitations(app, tx, columns) {
  const rows = await deleteInvitations(tx, columns);
  for (const { id, inviterId, contact } of rows) {
    const concerned = [inviterId, await findHolderId(tx, contact)];
    app.events.publish(tx, concerned, 'invitation.updated', { id });
  }
  return rows;
}

/** The same for those sent to either of a person's contacts. */
export async function closeInvitationsTo(app, tx, { phone, email }, columns) {
  for (const contact of [phone, email].filter(Boolean)) {
    await closeInvitations(app, tx, { ...columns, contact });
  }
}

/** The inviter may have lost the right to offer it since. */
async function assertStillOffered(tx, rules, { inviterId, subjectId }) {
  try {
    await rules.open(tx, { userId: inviterId, subjectId });
  } catch (error) {
    throw error instanceof Refusal ? conflict('invitation_gone') : error;
  }
}

export const answer = (app, kinds, { userId, id, status }) =>
  app.transaction(async (tx) => {
    const invitee = await lockLivingUser(tx, userId);
    const mine = invitationsTo(tx, app.clock.now(), invitee);
    const found = await mine.where('id', '=', id).executeTakeFirst();
    if (!found) throw gone(404);
    const rules = kinds.get(found.kind);
    if (status === 'accepted') await assertStillOffered(tx, rules, found);

    // Whoever deletes the row wins a race between two answers, or with a withdrawal.
    const [row] = await closeInvitations(app, tx, { id });
    if (!row) throw gone(404);
    const invitation = describeInvitation(row);
    if (status === 'accepted') {
      await rules.accept(tx, invitation, userId);
      // A refusal is silent, so that it does not tell a stranger who holds the contact.
      await app.notices.send(tx, [
        {
          userId: row.inviterId === userId ? null : row.inviterId,
          key: `invitation:${id}:accepted`,
          type: 'invitationAccepted',
          fromUserId: userId,
          params: { name: invitee.displayName },
          link: rules.linkOf(invitation),
        },
      ]);
    }
    return { ...invitation, status };
  });

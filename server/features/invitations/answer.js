import { conflict, Refusal } from '../../../domain/refusal.js';
import { lockLivingUser } from '../sessions/users.js';
import {
  deleteInvitations,
  describeGroups,
  describeInvitation,
  findHolderId,
  invitationsTo,
  rowsOfGroups,
} from './queries.js';

export const gone = (status) => new Refusal(status, 'invitation_gone');

/** Removes the invitations with these columns, and gives them. */
export async function closeInvitations(app, tx, columns) {
  const rows = await deleteInvitations(tx, columns);
  const groups = new Map(rows.map((row) => [row.groupId, row]));
  for (const { id, inviterId, contact } of groups.values()) {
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

/** The rows that the inviter has not since lost the right to offer. */
async function stillOffered(tx, rules, rows) {
  const offered = [];
  for (const row of rows.toSorted((a, b) => (a.subjectId < b.subjectId ? -1 : 1))) {
    try {
      await rules.open(tx, { userId: row.inviterId, subjectId: row.subjectId });
      offered.push(row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  if (offered.length === 0) throw conflict('invitation_gone');
  return offered;
}

export const answer = (app, kinds, { userId, id, status }) =>
  app.transaction(async (tx) => {
    const invitee = await lockLivingUser(tx, userId);
    const mine = invitationsTo(tx, app.clock.now(), invitee);
    const found = await mine.where('id', '=', id).executeTakeFirst();
    if (!found) throw gone(404);
    const rules = kinds.get(found.kind);
    const [invitation] = await describeGroups(tx, kinds, [found]);
    const offered =
      status === 'accepted' ? await stillOffered(tx, rules, await rowsOfGroups(tx, [found])) : [];

    // Whoever deletes the row wins a race between two answers, or with a withdrawal.
    const [row] = await closeInvitations(app, tx, { groupId: found.groupId });
    if (!row) throw gone(404);
    if (status === 'accepted') {
      for (const one of offered) await rules.accept(tx, describeInvitation(one), userId);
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

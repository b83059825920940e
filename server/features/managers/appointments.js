import { conflict, notFound } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { closeInvitations, closeInvitationsTo } from '../invitations/answer.js';
import { managerIdsOf, ownerIdsManagedBy } from './queries.js';

const MAX_MANAGERS = 10;
const MAX_FLEETS = 20;

/** Those in which this account is the owner or the manager. */
export const appointmentsOf = (db, userId) =>
  db
    .selectFrom('managers')
    .innerJoin('users as owner', 'owner.id', 'managers.ownerId')
    .innerJoin('users as manager', 'manager.id', 'managers.userId')
    .select(['ownerId', 'userId', 'managers.createdAt'])
    .select(['owner.displayName as ownerName', 'manager.displayName as displayName'])
    .where((eb) => eb('ownerId', '=', userId).or('userId', '=', userId))
    .orderBy('managers.createdAt')
    .orderBy('userId')
    .execute();

function announce(app, tx, { ownerId, userId }) {
  app.events.publish(tx, [ownerId, userId], 'manager.updated');
  for (const type of ['record.changed', 'booking.updated', 'hire.updated']) {
    app.events.publish(tx, [userId], type);
  }
}

export const managerInvitation = (app) => ({
  isAboutInviter: true,
  async open(tx, { userId, subjectId }) {
    if (subjectId !== userId || (await lockRow(tx, 'users', userId)).deletedAt) throw notFound();
    if ((await managerIdsOf(tx, userId)).length >= MAX_MANAGERS) {
      throw conflict('managers_full', { params: { max: MAX_MANAGERS } });
    }
    return {};
  },
  async accept(tx, { inviterId: ownerId }, userId) {
    // The contact may have become the owner's own since the invitation.
    if (userId === ownerId) throw conflict('invitation_gone');
    if ((await ownerIdsManagedBy(tx, userId)).length >= MAX_FLEETS) {
      throw conflict('fleets_full', { params: { max: MAX_FLEETS } });
    }
    const now = app.clock.now();
    await tx
      .insertInto('managers')
      .values({ ownerId, userId, createdAt: now })
      .onConflict((clash) => clash.doNothing())
      .execute();
    // The newcomer is told of any paper that is already due.
    await tx
      .updateTable('vehicles')
      .set({ noticeAt: now })
      .where('ownerId', '=', ownerId)
      .execute();
    announce(app, tx, { ownerId, userId });
  },
  linkOf: () => 'managers',
});

/** What the manager offered in the owner's name, and what would let the manager back in. */
async function closeWaitingInvitations(app, tx, ownerId, manager) {
  await closeInvitationsTo(app, tx, manager, { kind: 'manager', subjectId: ownerId });
  const offers = await tx
    .selectFrom('invitations')
    .innerJoin('vehicles', 'vehicles.id', 'invitations.subjectId')
    .select('invitations.id')
    .where((eb) => eb.and({ inviterId: manager.id, ownerId }))
    .execute();
  for (const { id } of offers) await closeInvitations(app, tx, { id });
}

/** Ends it if it stands, and tells the other of the two. */
export async function endAppointment(app, tx, { ownerId, userId }, endedBy) {
  // Every write to the fleet takes this lock.
  const owner = await lockRow(tx, 'users', ownerId);
  const ended = await tx
    .deleteFrom('managers')
    .where((eb) => eb.and({ ownerId, userId }))
    .returning('createdAt')
    .executeTakeFirst();
  if (!ended) return;
  const manager = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  await closeWaitingInvitations(app, tx, ownerId, manager);
  announce(app, tx, { ownerId, userId });

  const [to, type, { displayName: name }] =
    endedBy === userId ? [ownerId, 'managerLeft', manager] : [userId, 'managerRemoved', owner];
  const params = name ? { name } : { context: 'unnamed' };
  const key = `manager:${ownerId}:${userId}:${app.clock.now()}`;
  await app.notices.send(tx, [{ userId: to, type, params, key }]);
}

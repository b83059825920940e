// What follows from a hire's state: the driver's access to the papers, its next deadline, and notices.
import { givesPapers, nextDeadline } from '../../../domain/drivers/hire.js';
import { addGrant, endGrants } from '../sharing/grants.js';

export const driverOf = (tx, { driverId }) =>
  tx
    .selectFrom('providers')
    .select(['userId', 'businessName'])
    .where('id', '=', driverId)
    .executeTakeFirstOrThrow();

export async function settle(app, tx, hire) {
  const now = app.clock.now();
  const { id, vehicleId, ownerId, end } = hire;
  if (givesPapers(hire, now)) {
    const { userId } = await driverOf(tx, hire);
    await addGrant(app, tx, { id, vehicleId, userId, until: end });
  } else {
    // A hire's id is its owner's to choose, so it alone must not reach someone else's grant.
    await endGrants(app, tx, { id, vehicleId, until: end }, ownerId);
  }
  const dueAt = nextDeadline(hire, now)?.at ?? null;
  await tx.updateTable('hires').set({ dueAt }).where('id', '=', id).execute();
}

/** Tells whoever did not make the move. */
export async function tellOfMove(app, tx, hire, by) {
  const { id, status, plate, start, ownerId } = hire;
  const driver = await driverOf(tx, hire);
  const lapsed = by === 'system' && status !== 'completed';
  const notice = {
    key: `hire:${id}:${status}`,
    type: 'hire',
    params: { context: lapsed ? 'lapsed' : status, driver: driver.businessName, plate, start },
    link: `hires/${id}`,
  };
  const toOwner = { ...notice, userId: ownerId, switch: 'updates' };
  const toDriver = { ...notice, userId: driver.userId, switch: 'requests' };
  const told = [by !== 'owner' && toOwner, !by.startsWith('provider') && toDriver];
  await app.notices.send(tx, told.filter(Boolean));
}

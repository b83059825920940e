// What follows from a hire's state: the driver's access to the papers, and its next deadline.
import { givesPapers, nextDeadline } from '../../../domain/drivers/hire.js';
import { findProvider } from '../providers/queries.js';
import { addGrant, endGrants } from '../sharing/grants.js';

export async function updateGrantAndDeadline(app, tx, hire) {
  const now = app.clock.now();
  const { id, vehicleId, ownerId, end } = hire;
  if (givesPapers(hire, now)) {
    const { userId } = await findProvider(tx, hire.driverId);
    await addGrant(app, tx, { id, vehicleId, userId, until: end });
  } else {
    // A hire's id is its owner's to choose, so it alone must not reach someone else's grant.
    await endGrants(app, tx, { id, vehicleId, until: end }, ownerId);
  }
  const dueAt = nextDeadline(hire, now)?.at ?? null;
  await tx.updateTable('hires').set({ dueAt }).where('id', '=', id).execute();
}

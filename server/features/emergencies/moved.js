import { endOffer } from './offers.js';
import { deletePings, userIdOfResponder } from './queries.js';

/** What a move tells the owner, unless they made it. Only news that changes what to do goes by SMS. */
const SWITCH_OF_STATUS = {
  assigned: 'updates',
  searching: 'updates',
  unassigned: 'updates',
  on_site: undefined,
  resolved: undefined,
};

/** What follows each change of status, whoever made it. */
export async function afterMove(app, tx, job, before, party) {
  if (!before) return;
  if (job.offeredId) await endOffer(app, tx, job);

  const responderUserId = await userIdOfResponder(tx, before.responderId);
  if (responderUserId && !job.responderId) {
    await deletePings(tx, (eb) => eb.and({ requestId: job.id, userId: responderUserId }));
  }

  const notice = {
    key: `emergency:${job.id}:${job.status}:${job.updatedAt}`,
    type: 'emergencyMoved',
    params: { context: job.status },
    link: `emergencies/${job.id}`,
  };
  if (job.status === 'cancelled') {
    await app.notices.send(tx, [{ ...notice, userId: responderUserId, switch: 'requests' }]);
  } else if (party !== 'owner' && job.status in SWITCH_OF_STATUS) {
    const toOwner = { userId: job.ownerId, switch: SWITCH_OF_STATUS[job.status] };
    await app.notices.send(tx, [{ ...notice, ...toOwner }]);
  }
}

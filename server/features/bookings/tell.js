import { mechanicUserIds } from './staff.js';

const PATHS = { owner: 'bookings', provider: 'garage/bookings', mechanic: 'mechanic/jobs' };

/**
 * Sends one notice to each of these parties. `about` tells it from others of its type, and
 * `isRequest` sends it by the garage's switch for requests, which is on by default.
 */
export async function tell(app, tx, booking, parties, notice) {
  const { type, about = '', params, isRequest, expiresAt } = notice;
  const { id, ownerId, garageId, plate, slotStart } = booking;
  const garage = await tx
    .selectFrom('providers')
    .select(['userId', 'businessName'])
    .where('id', '=', garageId)
    .executeTakeFirst();
  const [mechanic] = parties.includes('mechanic') ? await mechanicUserIds(tx, booking) : [];
  const userIds = { owner: ownerId, provider: garage.userId, mechanic };
  const notices = parties.map((party) => ({
    userId: userIds[party],
    key: `booking:${id}:${type}:${about}`,
    type,
    params: { garage: garage.businessName, plate, slotStart, ...params },
    link: `${PATHS[party]}/${id}`,
    switch: isRequest && party === 'provider' ? 'requests' : 'updates',
    expiresAt,
  }));
  await app.notices.send(tx, notices);
}

const TYPE_FOR_OWNER = {
  accepted: 'bookingAccepted',
  declined: 'bookingDeclined',
  in_progress: 'bookingStarted',
  awaiting_parts: 'bookingAwaitingParts',
  completed: 'bookingCompleted',
  cancelled: 'bookingCancelled',
};

/** Who hears of a change of status, and in which words. */
function noticesOfMove({ status, slotStart, reason, costTzs }, before, by) {
  if (!before) {
    return [[['provider'], { type: 'bookingRequested', isRequest: true, expiresAt: slotStart }]];
  }
  if (by === 'owner' || by === 'owner_gone') {
    return [[['provider', 'mechanic'], { type: 'bookingWithdrawn', isRequest: true }]];
  }
  if (by === 'provider_gone') return [[['owner'], { type: 'bookingGarageGone' }]];
  if (by === 'system') {
    return [
      [['owner'], { type: 'bookingLapsed' }],
      [['provider'], { type: 'bookingMissed' }],
    ];
  }
  const type = before.status === 'awaiting_parts' && status === 'in_progress' && 'bookingResumed';
  const toOwner = [
    ['owner'],
    { type: type || TYPE_FOR_OWNER[status], params: { reason, costTzs } },
  ];
  return status === 'cancelled'
    ? [toOwner, [['mechanic'], { type: 'bookingCalledOff' }]]
    : [toOwner];
}

export async function tellOfMove(app, tx, booking, before, by) {
  const about = `${JSON.parse(booking.steps).length}:${booking.updatedAt}`;
  for (const [parties, notice] of noticesOfMove(booking, before, by)) {
    await tell(app, tx, booking, parties, { ...notice, about });
  }
}

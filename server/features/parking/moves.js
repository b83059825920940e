import { chargeFor } from '../../../domain/parking/charge.js';
import { arrivalWindow } from '../../../domain/parking/reservations.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { recordPayment } from '../payments/payments.js';
import { findFreeSpace, isVehicleInside } from './availability.js';

/** An early vehicle, or one whose space is still taken, goes to another space at its own rate. */
async function checkIn({ tx, job, now }) {
  const { from, until } = arrivalWindow(job);
  if (now < from) throw conflict('parking_too_early');
  if (now >= until) throw conflict('parking_too_late');
  if (await isVehicleInside(tx, job)) throw conflict('parking_vehicle_inside');
  const stay = { yardId: job.yardId, exceptId: job.id, start: now, end: job.end };
  const space =
    (await findFreeSpace(tx, { ...stay, spaceId: job.spaceId }, now)) ??
    (await findFreeSpace(tx, stay, now));
  if (!space) throw conflict('parking_yard_full');
  return { spaceId: space.id, spaceLabel: space.label, checkedInAt: now };
}

/** `body.amountTzs` is the total that the yard saw, and so collected. */
async function checkOut({ app, tx, job, now, userId, body }) {
  if (!body.method) throw invalid({ method: 'required' });
  const { amountTzs } = chargeFor(job.checkedInAt, now, job.hourlyRateTzs);
  if ((body.amountTzs ?? amountTzs) !== amountTzs) throw conflict('parking_amount_changed');
  await recordPayment(app, tx, {
    subjectType: 'reservation',
    subjectId: job.id,
    payerId: job.ownerId,
    providerId: job.yardId,
    amountTzs,
    method: body.method,
    recordedBy: userId,
  });
  return { checkedOutAt: now };
}

const COLUMNS_AFTER = {
  checked_in: checkIn,
  completed: checkOut,
  cancelled: ({ body }) => ({ reason: body.reason ?? null }),
};

export async function moveReservation({ app, jobs }, tx, locked, { userId, body }) {
  const { job } = locked;
  if (body.code && body.code !== job.code) throw invalid({ code: 'not_valid' });
  const move = { app, tx, job, now: app.clock.now(), userId, body };
  await jobs.move(tx, locked, body.status, () => COLUMNS_AFTER[body.status](move));
}

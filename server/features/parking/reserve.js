import { randomInt } from 'node:crypto';
import { makeCode } from '../../../domain/parking/code.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { findFreeSpace, isVehicleParked } from './availability.js';
import { findSpace } from './spaces.js';
import { checkedWindow } from './yards.js';

const taken = (reason) => conflict(reason, { fields: { start: reason } });

export const findByCode = (db, yardId, code) =>
  db
    .selectFrom('reservations')
    .select('id')
    .where((eb) => eb.and({ yardId, code }))
    .executeTakeFirst();

async function unusedCode(tx, yardId) {
  const code = makeCode(randomInt);
  return (await findByCode(tx, yardId, code)) ? unusedCode(tx, yardId) : code;
}

/** `body.hourlyRateTzs` is the rate that the owner saw: a space at any other is not taken unasked. */
export async function reserve({ app, jobs }, tx, userId, body) {
  const yardId = body.yardId ?? (await findSpace(tx, body.spaceId))?.yardId;
  if (!yardId) throw notFound();
  return jobs.create(tx, userId, { ...body, yardId }, async () => {
    const now = app.clock.now();
    const window = checkedWindow(body, now);
    const space = await findFreeSpace(tx, { yardId, spaceId: body.spaceId, ...window }, now);
    if (!space) throw taken('parking_not_available');
    if (await isVehicleParked(tx, body.vehicleId, window)) throw taken('parking_vehicle_taken');
    const { id: spaceId, label: spaceLabel, hourlyRateTzs } = space;
    if ((body.hourlyRateTzs ?? hourlyRateTzs) !== hourlyRateTzs) {
      throw conflict('parking_rate_changed');
    }
    const code = await unusedCode(tx, yardId);
    return { status: 'reserved', spaceId, spaceLabel, hourlyRateTzs, ...window, code };
  });
}

// The only writer of `vehicleGrants`. What a grant lets its holder do is decided in records/access.js.
import { linkDriver } from '../driving/linkDriver.js';

function announce(app, tx, { vehicleId, userId }, ownerId) {
  app.events.publish(tx, [userId], 'record.changed');
  app.events.publish(tx, [userId, ownerId], 'access.changed', { vehicleId });
}

/** `grant` is `{ id, vehicleId, userId, until?, contact? }`. A repeat, or a purged vehicle, adds none. */
export async function addGrant(app, tx, grant) {
  // First, since a writer locks the owner before the vehicle.
  if (!grant.until) await linkDriver(app, tx, grant);
  // The newcomer is told of any paper that is already due.
  const vehicle = await tx
    .updateTable('vehicles')
    .set({ noticeAt: app.clock.now() })
    .where('id', '=', grant.vehicleId)
    .returning('ownerId')
    .executeTakeFirst();
  if (!vehicle) return;
  await tx
    .insertInto('vehicleGrants')
    .values(grant)
    .onConflict((clash) => clash.column('id').doNothing())
    .execute();
  announce(app, tx, grant, vehicle.ownerId);
}

/** Removes the grants whose columns equal `match`. */
export async function endGrants(app, tx, match, ownerId) {
  const ended = await tx
    .deleteFrom('vehicleGrants')
    .where((eb) => eb.and(match))
    .returningAll()
    .execute();
  for (const grant of ended) announce(app, tx, grant, ownerId);
}

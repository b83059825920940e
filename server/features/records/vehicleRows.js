import { RESTORE_DAYS } from '../../../domain/records/resources/vehicles.js';
import { conflict, Refusal } from '../../../domain/refusal.js';
import { DAY, HOUR, later } from '../../../domain/time.js';
import { findRows } from './queries.js';
import { tombstoneFor } from './rows.js';
import { withRowWriter } from './rowWriter.js';

const MAX_VEHICLES = 500;

/** Call under the owner's lock. */
export async function assertVehicleFits(tx, { id, ownerId, plate, deletedAt }) {
  if (deletedAt) return;
  const others = await tx
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where('id', '!=', id)
    .execute();
  const twin = others.find((other) => other.plate === plate);
  if (twin) {
    throw conflict('plate_taken', { fields: { plate: 'plate_taken' }, params: { id: twin.id } });
  }
  if (others.length >= MAX_VEHICLES) throw new Refusal(413, 'too_many_vehicles');
}

export const saveVehicleRow = (tx, { id, ownerId, plate, deletedAt }) =>
  tx
    .insertInto('vehicles')
    .values({ id, ownerId, plate, deletedAt })
    .onConflict((clash) =>
      clash.column('id').doUpdateSet({ plate, deletedAt }).where('vehicles.ownerId', '=', ownerId),
    )
    .execute();

async function purge({ tx, lockOwner, write }, { id, ownerId }, cutoff) {
  await lockOwner(ownerId);
  const stillDeleted = tx
    .deleteFrom('vehicles')
    .where('id', '=', id)
    .where('deletedAt', '<=', cutoff);
  if (!(await stillDeleted.returning('id').executeTakeFirst())) return;
  const removed = await tx
    .deleteFrom('records')
    .where('vehicleId', '=', id)
    .where('resource', '!=', 'vehicles')
    .returning((eb) => eb('body', 'is not', null).as('wasLiving'))
    .execute();
  const [row] = await findRows(tx, [id]);
  await write(ownerId, [tombstoneFor(row)], -1 - removed.filter((r) => r.wasLiving).length);
}

const purgeCutoff = (now) => later(now, -RESTORE_DAYS * DAY);

/** Timed work that removes for good the vehicles whose time to be restored has passed. */
export const purgingVehicles = (app) => ({
  everyMs: HOUR,
  due: (now) =>
    app.db
      .selectFrom('vehicles')
      .select(['id', 'ownerId'])
      .where('deletedAt', '<=', purgeCutoff(now)),
  handle: (tx, vehicle, now) =>
    withRowWriter(app, tx, (writer) => purge(writer, vehicle, purgeCutoff(now))),
});

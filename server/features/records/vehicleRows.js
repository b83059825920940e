import { isInUse, RESTORE_DAYS } from '../../../domain/records/resources/vehicles.js';
import { conflict, Refusal } from '../../../domain/refusal.js';
import { DAY, HOUR, later } from '../../../domain/time.js';
import { countOf } from '../../database/portable.js';
import { findRows, livingRecords } from './queries.js';
import { removeSomeRows } from './removal.js';
import { tombstoneFor } from './rows.js';
import { withRowWriter } from './rowWriter.js';

export const MAX_VEHICLES = 500;

/** Call under the owner's lock. */
export async function assertVehicleFits(tx, vehicle) {
  if (!isInUse(vehicle)) return;
  const { id, ownerId, plate } = vehicle;
  const others = await tx
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where('soldOn', 'is', null)
    .where('id', '!=', id)
    .execute();
  const twin = others.find((other) => other.plate === plate);
  if (twin) {
    throw conflict('plate_taken', { fields: { plate: 'plate_taken' }, params: { id: twin.id } });
  }
  if (others.length >= MAX_VEHICLES) throw new Refusal(413, 'too_many_vehicles');
}

// Reminders are worked out from all of these at once.
export const MAX_OF_A_VEHICLE = { documents: 1000, reminders: 1000, assignments: 1000 };

/** Call under the owner's lock, before adding an entry. */
export async function assertEntryFits(tx, vehicleId, resource) {
  const most = MAX_OF_A_VEHICLE[resource];
  const alike = most && livingRecords(tx).where((eb) => eb.and({ vehicleId, resource }));
  if (most && (await countOf(alike)) >= most) throw new Refusal(413, 'too_many_papers');
}

export const saveVehicleRow = (tx, { id, ownerId, plate, deletedAt, soldOn }) =>
  tx
    .insertInto('vehicles')
    .values({ id, ownerId, plate, deletedAt, soldOn })
    .onConflict((clash) =>
      clash
        .column('id')
        .doUpdateSet({ plate, deletedAt, soldOn })
        .where('vehicles.ownerId', '=', ownerId),
    )
    .execute();

/** True while there is more of it to remove. */
async function purge({ tx, lockOwner, write }, { id, ownerId }, cutoff) {
  await lockOwner(ownerId);
  const stillDeleted = (query) => query.where('id', '=', id).where('deletedAt', '<=', cutoff);
  if (!(await countOf(stillDeleted(tx.selectFrom('vehicles'))))) return false;
  const { living, isAll } = await removeSomeRows(tx, (eb) =>
    eb('vehicleId', '=', id).and('resource', '!=', 'vehicles'),
  );
  if (isAll) {
    await stillDeleted(tx.deleteFrom('vehicles')).execute();
    const [row] = await findRows(tx, [id]);
    await write(ownerId, [tombstoneFor(row)], -1 - living);
    return false;
  }
  const owner = tx.updateTable('users').where('id', '=', ownerId);
  await owner.set((eb) => ({ recordCount: eb('recordCount', '-', living) })).execute();
  return true;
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

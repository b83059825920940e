// `attestations` holds a job's versions: 'attested', then any 'amended', or 'withdrawn' and 'attested' anew.
// `attestedVehicles` joins a job to an owner's vehicle and to the owner's copy, a service record.

const versionIn = (row) => ({ ...row, kinds: JSON.parse(row.kinds) });

/** Oldest first. */
export async function versionsOf(db, bookingId) {
  const rows = db.selectFrom('attestations').selectAll().where('bookingId', '=', bookingId);
  return (await rows.orderBy('version').execute()).map(versionIn);
}

/** The only write to the table. Call under the job's lock, with its last version if it has any. */
export async function addVersion(tx, last, columns) {
  const next = { ...last, reason: null, ...columns, version: (last?.version ?? 0) + 1 };
  await tx
    .insertInto('attestations')
    .values({ ...next, kinds: JSON.stringify(next.kinds) })
    .execute();
  return next;
}

export const findJoin = (db, bookingId) =>
  db
    .selectFrom('attestedVehicles')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .selectAll('attestedVehicles')
    .select('ownerId')
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();

/**
 * What garages vouch for on a vehicle, oldest first, whatever became of the owner's copies. Each is
 * its latest version, with the vehicle as it was, `recordId`, and the versions before it as `earlier`.
 */
export async function attestationsOfVehicle(db, vehicleId) {
  const rows = await db
    .selectFrom('attestedVehicles as joined')
    .innerJoin('attestations', 'attestations.bookingId', 'joined.bookingId')
    .select(['joined.bookingId', 'recordId', 'joined.make', 'joined.model', 'chassisNumber'])
    .select(['version', 'action', 'at', 'reason', 'garageId', 'garageName', 'plate'])
    .select(['date', 'odometerKm', 'description', 'kinds'])
    .where((eb) => eb.and({ vehicleId, ownBusiness: 0 }))
    .orderBy('version')
    .execute();
  const byJob = new Map();
  for (const row of rows) {
    if (!byJob.has(row.bookingId)) byJob.set(row.bookingId, []);
    byJob.get(row.bookingId).push(versionIn(row));
  }
  return [...byJob.values()]
    .map((versions) => ({ ...versions.at(-1), earlier: versions.slice(0, -1) }))
    .sort((a, b) => (a.date + a.at < b.date + b.at ? -1 : 1));
}

/** For a sale. `recordIds` maps the id of each service record that went along to that of its copy. */
export async function moveAttestations(tx, { fromVehicleId, toVehicleId, recordIds }) {
  const joins = tx.selectFrom('attestedVehicles').select(['bookingId', 'recordId']);
  for (const { bookingId, recordId } of await joins
    .where('vehicleId', '=', fromVehicleId)
    .execute()) {
    await tx
      .updateTable('attestedVehicles')
      .set({ vehicleId: toVehicleId, recordId: recordIds.get(recordId) ?? null })
      .where('bookingId', '=', bookingId)
      .execute();
  }
}

export async function attestationsOfGarage(db, garageId) {
  const rows = db.selectFrom('attestations').selectAll().where('garageId', '=', garageId);
  return (await rows.orderBy('at').orderBy('version').execute()).map(versionIn);
}

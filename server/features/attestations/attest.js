// What a garage attests of a finished job, a booking or a walk-in. Each function takes `found`, the
// `{ job, provider }` of `jobs.lock`, and leaves the job's own columns to its caller.
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { conflict } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { managerIdsOf } from '../managers/queries.js';
import { loadVehicleEntry } from '../records/queries.js';
import { withRowWriter } from '../records/rowWriter.js';
import { addCopy, correctCopy, FACTS, isSame, removeCopy } from './ownersCopy.js';
import { addVersion, findJoin, versionsOf } from './queries.js';

const MAX_VERSIONS = 50;

async function standingVersions(tx, job) {
  const versions = await versionsOf(tx, job.id);
  if (versions.length === 0 || versions.at(-1).action === 'withdrawn')
    throw conflict('not_attested');
  return versions;
}

/** On finishing. It is no vehicle's until `joinToVehicle`. */
export async function attest(app, tx, { job, provider }, { odometerKm, description, kinds }) {
  const at = app.clock.now();
  await addVersion(tx, (await versionsOf(tx, job.id)).at(-1), {
    ...{ bookingId: job.id, action: 'attested', at },
    ...{ garageId: provider.id, garageName: provider.businessName },
    ...{ plate: job.plate, make: job.make, model: job.model },
    ...{ date: dateInTanzania(at), odometerKm: odometerKm ?? null, description, kinds },
  });
}

/** Whether the owner or a manager runs the garage, or has worked there since the job was finished. */
async function isOwnBusiness(tx, provider, ownerId, finishedAt) {
  const keepers = [ownerId, ...(await managerIdsOf(tx, ownerId))];
  const posts = tx
    .selectFrom('mechanics')
    .select('id')
    .where('garageId', '=', provider.id)
    .where('userId', 'in', keepers)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', finishedAt));
  return keepers.includes(provider.userId) || Boolean(await posts.executeTakeFirst());
}

/**
 * Gives a finished job its vehicle, once, and writes the service record, with `job.costTzs` as its cost.
 * The caller has checked who may. Gives `{ recordId, ownBusiness }`, for the job's columns of those
 * names, or null when the vehicle is gone for good. One in the bin gets its record.
 */
export const joinToVehicle = (app, tx, found, vehicleId) =>
  withRowWriter(app, tx, async (writer) => {
    const versions = await standingVersions(tx, found.job);
    if (await findJoin(tx, found.job.id)) throw conflict('already_in_a_record');
    const owned = tx.selectFrom('vehicles').select('ownerId').where('id', '=', vehicleId);
    const { ownerId } = (await owned.executeTakeFirst()) ?? {};
    if (ownerId) await writer.lockOwner(ownerId);
    // Asked again under the lock, which a purge also takes.
    if (!ownerId || !(await owned.executeTakeFirst())) return null;

    const vehicle = await loadVehicleEntry(tx, vehicleId);
    const { bookingId, make, model, at } = versions.findLast(({ action }) => action === 'attested');
    const ownBusiness = Number(await isOwnBusiness(tx, found.provider, ownerId, at));
    const join = {
      ...{ bookingId, vehicleId, ownBusiness, chassisNumber: vehicle.chassisNumber },
      ...{ make: make ?? vehicle.make, model: model ?? vehicle.model },
    };
    const recordId = await addCopy(writer, found, versions, { ...join, ownerId });
    await tx
      .insertInto('attestedVehicles')
      .values({ ...join, recordId })
      .execute();
    return { recordId, ownBusiness };
  });

async function tellOfCorrection(app, tx, join, latest, hasCopy) {
  const notice = {
    key: `attestation:${latest.bookingId}:${latest.version}`,
    type: 'attestationAmended',
    params: { garage: latest.garageName, plate: latest.plate, workDate: latest.date },
    link: hasCopy ? `service-records/${join.recordId}` : `vehicles/${join.vehicleId}`,
    switch: 'updates',
  };
  const userIds = [join.ownerId, ...(await managerIdsOf(tx, join.ownerId))];
  await app.notices.send(
    tx,
    userIds.map((userId) => ({ ...notice, userId })),
  );
}

/**
 * Corrects any of `date`, `odometerKm`, `description` and `kinds` by a new version, with a `reason` if
 * given, and tells the owner. `costTzs` is not attested, and only passes to the owner's copy. Call it
 * with the job as it was before the correction. Gives false when nothing differs.
 */
export async function amendAttestation(app, tx, { job, provider }, { reason = null, ...given }) {
  const versions = await standingVersions(tx, job);
  const before = { ...versions.at(-1), costTzs: job.costTzs };
  const isNew = (name) => given[name] !== undefined && !isSame(given[name], before[name]);
  const facts = Object.fromEntries(FACTS.filter(isNew).map((name) => [name, given[name]]));
  const isAmended = FACTS.some(isNew);
  if (!isAmended && !isNew('costTzs')) return false;
  if (isAmended) {
    if (versions.length >= MAX_VERSIONS) throw conflict('too_many_amendments');
    const amended = { ...facts, action: 'amended', at: app.clock.now(), reason };
    versions.push(await addVersion(tx, versions.at(-1), amended));
  }

  const join = await findJoin(tx, job.id);
  if (!join) return true;
  const after = { ...before, ...facts, costTzs: given.costTzs ?? job.costTzs };
  const hasCopy = await withRowWriter(app, tx, (writer) =>
    correctCopy(writer, join, { versions, before, after, userId: provider.userId }),
  );
  if (isAmended) await tellOfCorrection(app, tx, join, versions.at(-1), hasCopy);
  return true;
}

/** On taking a finish back: the vehicle loses the attestation and its record, and the versions stay. */
export async function withdrawAttestation(app, tx, { job }) {
  const versions = await standingVersions(tx, job);
  await addVersion(tx, versions.at(-1), { action: 'withdrawn', at: app.clock.now() });
  const join = await findJoin(tx, job.id);
  if (!join) return;
  await withRowWriter(app, tx, (writer) => removeCopy(writer, join, { isSecret: isJobCard(job) }));
  await tx.deleteFrom('attestedVehicles').where('bookingId', '=', job.id).execute();
}

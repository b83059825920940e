// Keeping a finished job card in a vehicle's record. The job's own row is left as it is and no event
// is sent about it, so its garage learns nothing.
import { randomUUID } from 'node:crypto';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { may } from '../../../domain/records/access.js';
import { conflict, notFound, Refusal } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { joinToVehicle } from '../attestations/attest.js';
import { findJoin, versionsOf } from '../attestations/queries.js';
import { ownerWorksAtGarage } from '../bookings/staff.js';
import { findVehicleFor, listVehiclesFor } from '../records/access.js';
import { withRowWriter } from '../records/rowWriter.js';
import { storeEdit } from '../records/storeEdit.js';
import { lockLivingUser } from '../sessions/users.js';

export const findJob = (db, id) =>
  db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst();

/** The viewer's own comes before one that they manage, and that before one that they drive. */
export const vehicleWithPlate = async (db, viewer, plate) =>
  (await listVehiclesFor(db, viewer)).find((vehicle) => vehicle.plate === plate);

export const worksAt = async (db, userId, provider) =>
  provider.userId === userId || ownerWorksAtGarage(db, { ownerId: userId, garageId: provider.id });

/** Where the job is, if that is a vehicle which the viewer keeps. */
async function keptBy(db, viewer, job) {
  const join = await findJoin(db, job.id);
  const vehicle = join && (await findVehicleFor(db, viewer, join.vehicleId));
  return vehicle && may(vehicle.access, 'keep') ? join : undefined;
}

/**
 * `{ vehicleId, recordId }`, each null until there is one, or a refusal. The garage's own people hold the
 * link too: they are turned away first, so that they neither use the claim up nor see if it is used.
 */
async function standingOf(db, viewer, { job, provider }) {
  if (!isJobCard(job)) throw notFound();
  if (await worksAt(db, viewer.userId, provider)) throw new Refusal(403, 'own_garages_job');
  if (job.status !== 'completed') throw conflict('job_not_finished');
  const kept = await keptBy(db, viewer, job);
  if (kept) return { vehicleId: kept.vehicleId, recordId: kept.recordId, isKept: true };
  const vehicle = await vehicleWithPlate(db, viewer, job.plate);
  if (vehicle && !may(vehicle.access, 'keep')) throw new Refusal(403, 'only_its_driver');
  return { vehicleId: vehicle?.id ?? null, recordId: null, isKept: false };
}

/** What would be kept, and where. It does not say whether someone else has kept it. */
export async function previewClaim(db, viewer, found) {
  const standing = await standingOf(db, viewer, found);
  const { garageName, date, ...work } = (await versionsOf(db, found.job.id)).at(-1);
  const { plate, odometerKm, description } = work;
  const { costTzs } = found.job;
  return { garageName, date, work: { plate, odometerKm, description, costTzs }, ...standing };
}

/** Accounts are locked before the garage, as for any job. */
export async function lockForClaim(app, tx, viewer, jobId) {
  await lockLivingUser(tx, viewer.userId);
  const vehicle = await vehicleWithPlate(tx, viewer, (await findJob(tx, jobId)).plate);
  if (vehicle) await lockRow(tx, 'users', vehicle.ownerId);
  return app.bookings.jobs.lockAsSystem(tx, jobId);
}

async function addVehicle(app, tx, viewer, plate) {
  const edit = {
    resource: 'vehicles',
    action: 'create',
    recordId: randomUUID(),
    fields: { plate },
  };
  await withRowWriter(app, tx, (writer) => storeEdit(writer, viewer, edit));
  return edit.recordId;
}

/** Gives `{ vehicleId, recordId }`, also for a repeat. The claim outlives the vehicle and the account. */
export async function claimJob(app, tx, viewer, found) {
  const standing = await standingOf(tx, viewer, found);
  if (standing.isKept) return { vehicleId: standing.vehicleId, recordId: standing.recordId };
  const isFirst = await tx
    .insertInto('jobClaims')
    .values({ id: found.job.id, userId: viewer.userId, createdAt: viewer.now })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isFirst) throw conflict('already_in_a_record');
  const vehicleId = standing.vehicleId ?? (await addVehicle(app, tx, viewer, found.job.plate));
  const { recordId } = await joinToVehicle(app, tx, found, vehicleId);
  return { vehicleId, recordId };
}

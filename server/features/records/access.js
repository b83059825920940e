// Who may see and change which part of a vehicle's record. Every route and the sync ask here.
import { sql } from 'kysely';
import { isReplacement } from '../../../domain/records/odometer.js';
import { isPersonal } from '../../../domain/records/paperPresets.js';
import { forbidden, notFound } from '../../../domain/refusal.js';
import { precompiled } from '../../database/precompiled.js';

/** `withdrawn` marks a row that drivers could once see, so that their phones are told to drop it. */
export const AUDIENCE = { owner: 'owner', drivers: 'drivers', withdrawn: 'withdrawn' };

/** Drivers get the vehicle, its readings, and the papers that are not personal. */
export function audienceOf(resource, record, { parentRow, previousRow } = {}) {
  const isForDrivers =
    record !== null &&
    (resource === 'vehicles' ||
      resource === 'odometer-readings' ||
      (resource === 'documents' && !isPersonal(record)) ||
      (resource === 'document-pages' && parentRow.audience === AUDIENCE.drivers));
  if (isForDrivers) return AUDIENCE.drivers;
  const wasForDrivers = previousRow && previousRow.audience !== AUDIENCE.owner;
  return wasForDrivers ? AUDIENCE.withdrawn : AUDIENCE.owner;
}

/** Of the service history, drivers learn the latest reading and its date, so that odometers agree. */
export const readingForDrivers = ({ vehicleId, date, odometerKm, createdAt }) => ({
  id: vehicleId,
  vehicleId,
  date,
  odometerKm,
  createdAt,
});

export const concernsDrivers = ({ resource, audience }) =>
  audience !== AUDIENCE.owner || resource === 'service-records';

/** The grants in force, each joined to its vehicle. A deleted vehicle is its owner's alone. */
export const currentGrants = (db, now) =>
  db
    .selectFrom('vehicleGrants')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleGrants.vehicleId')
    .where('vehicles.deletedAt', 'is', null)
    .where((eb) => eb.or([eb('until', 'is', null), eb('until', '>', now)]));

const VEHICLE = ['vehicles.id', 'ownerId', 'plate', 'deletedAt'];

const readVehicle = precompiled((db, { vehicleId }) =>
  db.selectFrom('vehicles').select(VEHICLE).where('id', '=', vehicleId),
);

/** The vehicle's row with `isOwner`, deleted or not, or undefined when this viewer may not know of it. */
export async function findVehicleFor(db, { userId, now }, vehicleId) {
  const [vehicle] = await readVehicle(db, { vehicleId });
  if (!vehicle || vehicle.ownerId === userId) return vehicle && { ...vehicle, isOwner: true };
  const grant = await currentGrants(db, now)
    .select('vehicleId')
    .where((eb) => eb.and({ vehicleId, userId }))
    .executeTakeFirst();
  return grant && { ...vehicle, isOwner: false };
}

/** A living vehicle that the viewer owns or drives, or a 404. */
export async function requireVehicle(db, viewer, vehicleId) {
  const vehicle = await findVehicleFor(db, viewer, vehicleId);
  if (!vehicle || vehicle.deletedAt) throw notFound();
  return vehicle;
}

export async function requireOwnVehicle(db, viewer, vehicleId) {
  const vehicle = await requireVehicle(db, viewer, vehicleId);
  if (!vehicle.isOwner) throw notFound();
  return vehicle;
}

/** The living vehicles that the viewer owns, then those that they drive. */
export async function listVehiclesFor(db, { userId, now }, { deleted = false } = {}) {
  const own = await db
    .selectFrom('vehicles')
    .select(VEHICLE)
    .where('ownerId', '=', userId)
    .where('deletedAt', deleted ? 'is not' : 'is', null)
    .orderBy('plate')
    .execute();
  const granted = currentGrants(db, now).select(VEHICLE).distinct().where('userId', '=', userId);
  const driven = deleted ? [] : await granted.orderBy('plate').execute();
  return [...own, ...driven].map((row) => ({ ...row, isOwner: row.ownerId === userId }));
}

export const maySee = (vehicle, row) => vehicle.isOwner || row.audience === AUDIENCE.drivers;

/** `maySee` as a condition on one vehicle's rows; `isOwner` is 0 or 1. */
export const seenBy = (isOwner) => sql`(${isOwner} = 1 or audience = ${AUDIENCE.drivers})`;

/** A driver may add a reading and correct their own, and nothing else: not even replace the odometer. */
export function assertMayEdit(vehicle, userId, { resource, action, fields }, row) {
  if (vehicle.isOwner) return;
  if (action !== 'create' && !(row && maySee(vehicle, row))) throw notFound();
  const isOwnReading = action === 'create' || JSON.parse(row.body).enteredBy === userId;
  if (resource !== 'odometer-readings' || !isOwnReading || isReplacement(fields)) throw forbidden();
}

/** Whether a file belongs to a paper that this viewer sees as a driver. */
export async function mayReadAsDriver(db, { userId, now }, fileId) {
  const row = await currentGrants(db, now)
    .innerJoin('records', 'records.vehicleId', 'vehicles.id')
    .select('records.id')
    .where((eb) => eb.and({ userId, fileId, audience: AUDIENCE.drivers }))
    .executeTakeFirst();
  return Boolean(row);
}

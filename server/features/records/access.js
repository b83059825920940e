// Finds a viewer's role on a vehicle. What a role may do is in domain/records/access.js.
import { sql } from 'kysely';
import { AUDIENCE_OF_ROLE, isAmong, may } from '../../../domain/records/access.js';
import { isInUse } from '../../../domain/records/resources/vehicles.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { precompiled } from '../../database/precompiled.js';

/** The grants in force, each joined to its vehicle. A deleted vehicle is its owner's alone. */
export const currentGrants = (db, now) =>
  db
    .selectFrom('vehicleGrants')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleGrants.vehicleId')
    .where('vehicles.deletedAt', 'is', null)
    .where((eb) => eb.or([eb('until', 'is', null), eb('until', '>', now)]));

/** Each living vehicle, joined to each of its owner's managers. */
export const managedVehicles = (db) =>
  db
    .selectFrom('managers')
    .innerJoin('vehicles', 'vehicles.ownerId', 'managers.ownerId')
    .where('vehicles.deletedAt', 'is', null);

const VEHICLE = ['vehicles.id', 'vehicles.ownerId', 'plate', 'deletedAt', 'soldOn'];

const readVehicle = precompiled((db, { vehicleId }) =>
  db.selectFrom('vehicles').select(VEHICLE).where('id', '=', vehicleId),
);

const withAccess = (row, userId, role) => ({ ...row, access: { userId, role } });

/** The viewer's access to all of an owner's vehicles, present and future, or undefined. */
export async function accessToFleet(db, userId, ownerId) {
  if (ownerId === userId) return { userId, role: 'owner' };
  const managers = db.selectFrom('managers').select('userId');
  const found = await managers.where((eb) => eb.and({ ownerId, userId })).executeTakeFirst();
  return found && { userId, role: 'manager' };
}

/** The vehicle's row with the viewer's `access`, or undefined when they may not know of it. */
export async function findVehicleFor(db, { userId, now }, vehicleId) {
  const [vehicle] = await readVehicle(db, { vehicleId });
  if (!vehicle) return undefined;
  const access = await accessToFleet(db, userId, vehicle.ownerId);
  if (access)
    return isInUse(vehicle) || may(access, 'dispose') ? { ...vehicle, access } : undefined;
  const grant = await currentGrants(db, now)
    .select('vehicleId')
    .where((eb) => eb.and({ vehicleId, userId }))
    .executeTakeFirst();
  return grant && withAccess(vehicle, userId, 'driver');
}

/** A vehicle, sold or not, that the viewer sees and, if `act` is given, may do that with; or a 404. */
export async function requireReadableVehicle(db, viewer, vehicleId, act) {
  const vehicle = await findVehicleFor(db, viewer, vehicleId);
  if (!vehicle || vehicle.deletedAt || (act && !may(vehicle.access, act))) throw notFound();
  return vehicle;
}

/** The same for anything but reading, which a sold vehicle refuses. */
export async function requireVehicle(db, viewer, vehicleId, act) {
  const vehicle = await requireReadableVehicle(db, viewer, vehicleId, act);
  if (vehicle.soldOn) throw conflict('vehicle_sold');
  return vehicle;
}

/** The vehicles in use that the viewer owns, then those that they manage, then those that they drive. */
export async function listVehiclesFor(db, { userId, now }, { deleted = false, sold = false } = {}) {
  const own = db
    .selectFrom('vehicles')
    .where('ownerId', '=', userId)
    .where('deletedAt', deleted ? 'is not' : 'is', null)
    .$if(!deleted, (query) => query.where('soldOn', sold ? 'is not' : 'is', null));
  const others = {
    manager: managedVehicles(db).where('userId', '=', userId).where('soldOn', 'is', null),
    driver: currentGrants(db, now).where('userId', '=', userId),
  };
  const found = new Map();
  for (const [role, query] of Object.entries({ owner: own, ...(!deleted && !sold && others) })) {
    for (const row of await query.select(VEHICLE).orderBy('plate').execute()) {
      if (!found.has(row.id)) found.set(row.id, withAccess(row, userId, role));
    }
  }
  return [...found.values()];
}

/** A query of `{ vehicleId, userId, role }` for everyone but the owner who sees one of these vehicles. */
export const othersWithAccess = (db, vehicleIds, now) => {
  const asRole = (query, role) =>
    query
      .select(['vehicles.id as vehicleId', 'userId', sql.lit(role).as('role')])
      .where('vehicles.id', 'in', vehicleIds);
  return asRole(managedVehicles(db), 'manager').union(asRole(currentGrants(db, now), 'driver'));
};

/** The values that `seenBy` takes for an access. */
export const sightOf = ({ userId, role }) => ({ userId, audience: AUDIENCE_OF_ROLE[role] });

/** The domain's `isAmong`, as a condition on rows. */
export const seenBy = ({ userId, audience }, column = 'audience') =>
  sql`(${sql.ref(column)} <= ${audience} or "driverId" = ${userId})`;

/** Whether the viewer sees a record that names this file; with `ownerId`, one of that owner. */
export async function seesFile(db, viewer, fileId, ownerId) {
  const rows = await db
    .selectFrom('records')
    .select(['vehicleId', 'audience', 'driverId'])
    .distinct()
    .where((eb) => eb.and({ fileId, ...(ownerId && { ownerId }) }))
    .execute();
  for (const row of rows) {
    const vehicle = await findVehicleFor(db, viewer, row.vehicleId);
    if (vehicle && isAmong(vehicle.access, row)) return true;
  }
  return false;
}

import { sql } from 'kysely';
import { lastRoutineService } from '../../../domain/records/nextService.js';
import { emptyVehicleRecord, RESOURCES } from '../../../domain/records/resources.js';
import { currentGrants, maySee } from '../records/access.js';
import { livingRecords, ODOMETER_SOURCES } from '../records/queries.js';

/** By owner within one instant, so that a batch writes its notices to a few pages and not hundreds. */
export const dueVehicles = (db, now) =>
  db
    .selectFrom('vehicles')
    .select('id')
    .where('noticeAt', '<=', now)
    .orderBy('noticeAt')
    .orderBy('ownerId');

/**
 * Locks only vehicles and waits for none, so it cannot deadlock with a writer, who locks the owner
 * first. A writer that comes later waits for the row, and then makes the vehicle due again.
 */
export const claimDueVehicles = (tx, { now, limit, isPostgres }) =>
  dueVehicles(tx, now)
    .limit(limit)
    .$if(isPostgres, (query) => query.forNoKeyUpdate().skipLocked())
    .execute();

const rowsOf = (tx, ids, resources) =>
  livingRecords(tx)
    .select(['vehicleId', 'resource', 'audience', 'body'])
    .where('vehicleId', 'in', ids)
    .where('resource', 'in', resources)
    .execute();

function lastDayOfServices(tx, ids) {
  const lastDay = tx
    .selectFrom('records as latest')
    .select('latest.sortKey')
    .whereRef('latest.vehicleId', '=', 'vehicles.id')
    .where('latest.resource', '=', 'service-records')
    .where('latest.body', 'is not', null)
    .orderBy('latest.sortKey', 'desc')
    .limit(1);
  const days = tx
    .selectFrom('vehicles')
    .select(['vehicles.id', sql.lit('service-records').as('resource'), lastDay.as('day')])
    .where('vehicles.id', 'in', ids);
  const key = sql`(${sql.ref('vehicleId')}, resource, ${sql.ref('sortKey')})`;
  return livingRecords(tx)
    .select(['vehicleId', 'resource', 'body'])
    .where(key, 'in', days)
    .execute();
}

function addRows(records, rows) {
  for (const { vehicleId, resource, body } of rows) {
    const record = records.get(vehicleId);
    if (resource === 'vehicles') record.vehicle = JSON.parse(body);
    else record[RESOURCES[resource].list].push(JSON.parse(body));
  }
}

const emptyRecords = (ids) => new Map(ids.map((id) => [id, emptyVehicleRecord(null)]));

/**
 * By vehicle id, as much of each VehicleRecord as its reminders need, for its owner and its drivers.
 * This follows every write, so a history is read whole only if its last day does not settle it.
 */
export async function loadForReminders(tx, ids) {
  const [ofOwner, ofDriver] = [emptyRecords(ids), emptyRecords(ids)];
  const papers = await rowsOf(tx, ids, ['vehicles', 'documents', 'reminders']);
  addRows(ofOwner, [...papers, ...(await lastDayOfServices(tx, ids))]);
  addRows(
    ofDriver,
    papers.filter((row) => maySee({ isOwner: false }, row)),
  );

  const unsettled = ids.filter((id) => {
    const { vehicle, serviceRecords } = ofOwner.get(id);
    if (serviceRecords.length === 0) return false;
    return vehicle.serviceEveryKm !== null || !lastRoutineService(serviceRecords);
  });
  for (const id of unsettled) ofOwner.get(id).serviceRecords = [];
  if (unsettled.length > 0) addRows(ofOwner, await rowsOf(tx, unsettled, ODOMETER_SOURCES));
  return { ofOwner, ofDriver };
}

/** `{ vehicleId, userId, leadDays, isOwner }` for each owner and current driver. */
export async function loadViewers(tx, ids, now) {
  const columns = [
    'vehicles.id as vehicleId',
    'users.id as userId',
    'reminderLeadDays as leadDays',
  ];
  const owners = await tx
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'vehicles.ownerId')
    .select(columns)
    .where('vehicles.id', 'in', ids)
    .execute();
  const drivers = await currentGrants(tx, now)
    .innerJoin('users', 'users.id', 'vehicleGrants.userId')
    .select(columns)
    .where('vehicleGrants.vehicleId', 'in', ids)
    .execute();
  return [...owners.map((owner) => ({ ...owner, isOwner: true })), ...drivers];
}

/** The first notices that these users have had of any reminder since an instant. */
export const leadNoticesSince = (tx, userIds, since) =>
  tx
    .selectFrom('notices')
    .select(['userId', 'key'])
    .where('userId', 'in', userIds)
    .where('createdAt', '>=', since)
    .where('key', 'like', 'reminder/%/lead-%')
    .execute();

/** `times` maps a vehicle's id to the instant of its next notice, or null. */
export function storeNextNotices(tx, times) {
  const cases = [...times].map(([id, at]) => sql`when ${id} then ${at}`);
  return tx
    .updateTable('vehicles')
    .set({ noticeAt: sql`case id ${sql.join(cases, sql` `)} end` })
    .where('id', 'in', [...times.keys()])
    .execute();
}

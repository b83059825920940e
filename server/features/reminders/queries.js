import { sql } from 'kysely';
import { isRoutine } from '../../../domain/history/guessKinds.js';
import { emptyVehicleRecord, RESOURCES } from '../../../domain/records/resources.js';
import { currentGrants, maySee } from '../records/access.js';
import { livingRecords, ODOMETER_SOURCES } from '../records/queries.js';

export const dueSubjects = (db, { table, idColumn, orderColumn }, now) =>
  db
    .selectFrom(table)
    .select([`${idColumn} as id`, 'noticeAt'])
    .where('noticeAt', '<=', now)
    .orderBy('noticeAt')
    .orderBy(orderColumn);

/**
 * Locks only these rows and waits for none, so it cannot deadlock with a writer, who locks the owner
 * first. A writer that comes later waits for the row, and then makes it due again.
 */
export const claimDueSubjects = (tx, source, { now, limit, isPostgres }) =>
  dueSubjects(tx, source, now)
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
    return vehicle.serviceEveryKm !== null || !serviceRecords.some(isRoutine);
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

export function storeNextNotices(tx, { table, idColumn }, subjects) {
  const cases = subjects.map(({ id, nextAt }) => sql`when ${id} then ${nextAt}`);
  return tx
    .updateTable(table)
    .set({ noticeAt: sql`case ${sql.ref(idColumn)} ${sql.join(cases, sql` `)} end` })
    .where(
      idColumn,
      'in',
      subjects.map(({ id }) => id),
    )
    .execute();
}

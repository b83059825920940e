import { sql } from 'kysely';
import { isRoutine } from '../../../domain/history/guessKinds.js';
import { isAmong } from '../../../domain/records/access.js';
import { READING_RESOURCES } from '../../../domain/records/resources.js';
import { othersWithAccess } from '../records/access.js';
import { livingRecords, rowsByVehicle, vehicleRecordOf } from '../records/queries.js';
import { BODY } from '../records/rows.js';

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

const REMINDER_PAPERS = ['vehicles', 'documents', 'reminders'];
const COLUMNS = ['vehicleId', 'audience', 'driverId', ...BODY];

const rowsOf = (tx, ids, resources) =>
  livingRecords(tx)
    .select(COLUMNS)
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
    .select(COLUMNS)
    .where(key, 'in', days)
    .execute();
}

function needsWholeHistory(rows) {
  const { vehicle, serviceRecords } = vehicleRecordOf(rows);
  if (serviceRecords.length === 0) return false;
  return vehicle.serviceEveryKm !== null || !serviceRecords.some(isRoutine);
}

/**
 * Gives `(vehicleId, access)`: as much of that person's VehicleRecord as its reminders need.
 * This follows every write, so a history is read whole only if its last day does not settle it.
 */
export async function loadForReminders(tx, ids) {
  const papers = await rowsOf(tx, ids, REMINDER_PAPERS);
  const rows = rowsByVehicle([...papers, ...(await lastDayOfServices(tx, ids))]);
  const unsettled = [...rows.keys()].filter((id) => needsWholeHistory(rows.get(id)));
  for (const row of unsettled.length > 0 ? await rowsOf(tx, unsettled, READING_RESOURCES) : []) {
    rows.get(row.vehicleId).push(row);
  }
  return (vehicleId, access) =>
    vehicleRecordOf(rows.get(vehicleId).filter((row) => isAmong(access, row)));
}

/** `{ vehicleId, userId, role, leadDays }` for each owner, then each manager and current driver. */
export async function loadViewers(tx, ids, now) {
  const owners = await tx
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'vehicles.ownerId')
    .select(['vehicles.id as vehicleId', 'users.id as userId', 'reminderLeadDays as leadDays'])
    .where('vehicles.id', 'in', ids)
    .execute();
  const others = await tx
    .selectFrom(othersWithAccess(tx, ids, now).as('others'))
    .innerJoin('users', 'users.id', 'others.userId')
    .select(['vehicleId', 'userId', 'role', 'reminderLeadDays as leadDays'])
    .orderBy('role', 'desc')
    .execute();
  return [...owners.map((owner) => ({ ...owner, role: 'owner' })), ...others];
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

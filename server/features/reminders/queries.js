import { sql } from 'kysely';
import { othersWithAccess } from '../records/access.js';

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

// What an admin may know of an account: who it is and how to reach it, and nothing of its record.
import { conflict, forbidden, notFound } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { hasRole, loadUser } from '../sessions/users.js';

export const findRequest = (db, userId) =>
  db.selectFrom('contactRequests').selectAll().where('id', '=', userId).executeTakeFirst();

export async function loadAccount(db, id) {
  const user = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'phone', 'email', 'formerPhone'])
    .select(['createdAt', 'lastUsedAt', 'suspendedAt'])
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) throw notFound();
  const request = await findRequest(db, id);
  return {
    ...user,
    roles: (await loadUser(db, id)).roles,
    newContact: request ? { value: request.value, dueAt: request.dueAt } : null,
  };
}

/** Those that have this contact, or had this number before someone else did. */
export const accountsWith = (db, { kind, value }) =>
  db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or({ [kind]: value, formerPhone: value }))
    .orderBy('createdAt', 'desc')
    .limit(20)
    .execute();

/** An admin's account is the operator's to change, so that no admin can take over or shut out another. */
export async function lockAccount(tx, id) {
  const user = await lockRow(tx, 'users', id);
  if (!user || user.deletedAt) throw notFound();
  if (await hasRole(tx, id, 'admin')) throw forbidden('admin_account');
  return user;
}

export function assertNotSuspended(user) {
  if (user.suspendedAt) throw conflict('suspended_first');
}

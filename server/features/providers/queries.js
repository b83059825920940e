// For other features. Each gives the whole `providers` row: pass it through views.js before replying.
//
//   const garage = await requireApprovedProvider(tx, userId, 'garage'); // mine, or 403
//   const garage = await findListedProvider(tx, body.garageId, 'garage'); // anyone's, or 404
import { mayServeJobs } from '../../../domain/providers/profile.js';
import { forbidden, notFound } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { hasRole } from '../sessions/users.js';

const findWhere = (db, columns) =>
  db
    .selectFrom('providers')
    .selectAll()
    .where((eb) => eb.and(columns))
    .executeTakeFirst();

export const findProvider = (db, id) => findWhere(db, { id });

/** This user's profile for a role, whatever its verification; undefined if there is none. */
export const findOwnProvider = (db, userId, role) => findWhere(db, { userId, role });

export function assertApproved(provider) {
  if (provider?.verification !== 'approved') throw forbidden('provider_not_approved');
  return provider;
}

export const requireApprovedProvider = async (db, userId, role) =>
  assertApproved(await findOwnProvider(db, userId, role));

export function assertMayServeJobs(provider) {
  if (!mayServeJobs(provider)) throw forbidden('provider_not_approved');
  return provider;
}

/** For work on the jobs in hand: see `mayServeJobs`. */
export const requireServingProvider = async (db, userId, role) =>
  assertMayServeJobs(await findOwnProvider(db, userId, role));

export async function findListedProvider(db, id, role) {
  const provider = await findWhere(db, { id, verification: 'approved', ...(role && { role }) });
  if (!provider) throw notFound();
  return provider;
}

export async function lockOwnProvider(tx, userId, id) {
  const provider = await lockRow(tx, 'providers', id);
  if (provider?.userId !== userId) throw notFound();
  return provider;
}

/** This user's own profile of this role, locked; 403 unless it is approved. */
export async function lockApprovedProvider(tx, userId, id, role) {
  const provider = await lockOwnProvider(tx, userId, id);
  if (provider.role !== role) throw notFound();
  return assertApproved(provider);
}

export const providersOfUser = (db, userId) =>
  db.selectFrom('providers').selectAll().where('userId', '=', userId).orderBy('role').execute();

export const updateProvider = (tx, id, columns) =>
  tx
    .updateTable('providers')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function requireAdmin(db, userId) {
  if (!(await hasRole(db, userId, 'admin'))) throw forbidden();
}

export async function adminIds(db) {
  const admins = db.selectFrom('userRoles').select('userId').where('role', '=', 'admin');
  return (await admins.execute()).map(({ userId }) => userId);
}

export async function mayReadLicence(db, column, viewerId, fileId) {
  const holder = await findWhere(db, { [column]: fileId });
  return Boolean(holder) && hasRole(db, viewerId, 'admin');
}

import { precompiled } from '../../database/precompiled.js';

const readManagers = precompiled((db, { ownerId }) =>
  db.selectFrom('managers').select('userId').where('ownerId', '=', ownerId),
);

export const managerIdsOf = async (db, ownerId) =>
  (await readManagers(db, { ownerId })).map(({ userId }) => userId);

export async function ownerIdsManagedBy(db, userId) {
  const rows = db.selectFrom('managers').select('ownerId').where('userId', '=', userId);
  return (await rows.execute()).map(({ ownerId }) => ownerId);
}

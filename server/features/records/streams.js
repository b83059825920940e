// A pull follows one stream for the viewer's own records, and one for each owner whose vehicles they
// manage or drive. A stream's key names exactly what it covers, so a change of access starts it afresh.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { precompiled } from '../../database/precompiled.js';
import { currentGrants } from './access.js';

const keyOf = (...parts) =>
  createHash('sha1').update(JSON.stringify(parts)).digest('base64url').slice(0, 8);

/** One entry for each vehicle, with the latest end among its grants; null never ends. */
function sharedVehicles(grants) {
  const ends = new Map();
  for (const { vehicleId, until } of grants) {
    const known = ends.has(vehicleId) ? ends.get(vehicleId) : '';
    ends.set(vehicleId, known === null || until === null ? null : [known, until].sort()[1]);
  }
  return [...ends].map(([vehicleId, until]) => ({ vehicleId, until }));
}

// One query, since most syncs end with it: a row for each owner's counter, and for each grant.
const readCounters = precompiled((db, { userId, now }) => {
  const as = (
    role,
    vehicleColumns = [sql`''`.as('vehicleId'), sql`cast(null as text)`.as('until')],
  ) => [
    ...vehicleColumns,
    sql.lit(role).as('role'),
    'users.id as ownerId',
    'recordVersion as latest',
  ];
  const managed = db.selectFrom('managers').innerJoin('users', 'users.id', 'managers.ownerId');
  const driven = currentGrants(db, now).innerJoin('users', 'users.id', 'vehicles.ownerId');
  return db
    .selectFrom('users')
    .select(as('owner'))
    .where('id', '=', userId)
    .unionAll(managed.select(as('manager')).where('userId', '=', userId))
    .unionAll(driven.select(as('driver', ['vehicleId', 'until'])).where('userId', '=', userId))
    .orderBy('vehicleId')
    .orderBy('role', 'desc');
});

/** Each is `{ key, ownerId, latest, access }`, and a driver's also has `shared` and `vehicleIds`. */
export async function streamsFor(app, viewer) {
  const { syncEpoch } = app.settings;
  const rows = await readCounters(app.db, viewer);
  // The rows come widest role first, and a manager who also drives needs no second stream.
  const firsts = rows.filter((row) => rows.find(({ ownerId }) => ownerId === row.ownerId) === row);
  return firsts.map(({ role, ownerId, latest }) => {
    const stream = { ownerId, latest, access: { userId: viewer.userId, role } };
    if (role === 'owner') return { ...stream, key: syncEpoch + ownerId.slice(0, 8) };
    if (role === 'manager') return { ...stream, key: keyOf(syncEpoch, ownerId) };
    const shared = sharedVehicles(rows.filter((row) => row.ownerId === ownerId));
    const vehicleIds = shared.map(({ vehicleId }) => vehicleId);
    return { ...stream, key: keyOf(syncEpoch, ownerId, shared), shared, vehicleIds };
  });
}

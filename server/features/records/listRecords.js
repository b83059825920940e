import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { compare } from '../../../domain/records/cover.js';
import { encodeCursor, readPosition } from '../../database/paging.js';
import { precompiled } from '../../database/precompiled.js';
import { seenBy, sightOf } from './access.js';
import { livingRecords } from './queries.js';
import { jsonIn } from './rows.js';

const NEWEST = ['9999', ''];

const readBodies = precompiled(
  (db, { vehicleId, resource, userId, audience, sortKey, id, limit }) =>
    livingRecords(db)
      .select(['sortKey', 'id', 'shape', 'body'])
      .where((eb) => eb.and({ vehicleId, resource }))
      .where(seenBy({ userId, audience }))
      .where(sql`("sortKey", "id") < (${sortKey}, ${id})`)
      .orderBy('sortKey', 'desc')
      .orderBy('id', 'desc')
      .limit(limit),
);

const positionOf = ({ sortKey, id }) => [sortKey, id];
const newestFirst = (a, b) => compare(b.sortKey, a.sortKey) || compare(b.id, a.id);

/** A page of one resource across `vehicles`, as JSON text made of the stored bodies. */
export async function listRecordsJson(db, vehicles, resource, { limit, cursor }) {
  const [sortKey, id] = cursor ? readPosition(cursor) : NEWEST;
  let rows = [];
  for (const vehicle of vehicles) {
    if (vehicle !== vehicles[0]) await letOthersRun();
    const values = { vehicleId: vehicle.id, ...sightOf(vehicle.access), limit: limit + 1 };
    const own = await readBodies(db, { ...values, resource, sortKey, id });
    rows = rows.length === 0 ? own : [...rows, ...own].sort(newestFirst).slice(0, limit + 1);
  }
  const nextCursor = rows.length > limit ? encodeCursor(positionOf(rows[limit - 1])) : null;
  const bodies = rows.slice(0, limit).map(({ shape, body }) => jsonIn({ resource, shape, body }));
  return `{"items":[${bodies}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

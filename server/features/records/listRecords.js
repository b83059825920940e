import { sql } from 'kysely';
import { encodeCursor, readPosition } from '../../database/paging.js';
import { precompiled } from '../../database/precompiled.js';
import { seenBy, sightOf } from './access.js';
import { livingRecords } from './queries.js';
import { jsonIn, sortKeyOf } from './rows.js';

const NEWEST = ['9999', ''];

const readBodies = precompiled(
  (db, { vehicleId, resource, userId, audience, sortKey, id, limit }) =>
    livingRecords(db)
      .select(['shape', 'body'])
      .where((eb) => eb.and({ vehicleId, resource }))
      .where(seenBy({ userId, audience }))
      .where(sql`("sortKey", "id") < (${sortKey}, ${id})`)
      .orderBy('sortKey', 'desc')
      .orderBy('id', 'desc')
      .limit(limit),
);

function positionOf(body) {
  const record = JSON.parse(body);
  return [sortKeyOf(record), record.id];
}

function newestFirst(bodies) {
  const keyed = bodies.map((body) => ({ body, key: positionOf(body).join(' ') }));
  return keyed.sort((a, b) => (a.key < b.key ? 1 : -1)).map(({ body }) => body);
}

/** A page of one resource across `vehicles`, as JSON text made of the stored bodies. */
export async function listRecordsJson(db, vehicles, resource, { limit, cursor }) {
  const [sortKey, id] = cursor ? readPosition(cursor) : NEWEST;
  let bodies = [];
  for (const vehicle of vehicles) {
    const values = { vehicleId: vehicle.id, ...sightOf(vehicle.access), limit: limit + 1 };
    const rows = await readBodies(db, { ...values, resource, sortKey, id });
    for (const { shape, body } of rows) bodies.push(jsonIn({ resource, shape, body }));
  }
  if (vehicles.length > 1) bodies = newestFirst(bodies);
  const nextCursor = bodies.length > limit ? encodeCursor(positionOf(bodies[limit - 1])) : null;
  return `{"items":[${bodies.slice(0, limit)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

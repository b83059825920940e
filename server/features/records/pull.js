// A pull follows one stream for the viewer's own records, and one for each owner who shares with them.
// A stream's key names exactly which vehicles it covers, so a change of access starts it afresh.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../../../domain/refusal.js';
import { decodeCursor, encodeCursor } from '../../database/paging.js';
import { precompiled } from '../../database/precompiled.js';
import { AUDIENCE, currentGrants } from './access.js';
import { changedServiceReadings } from './serviceReading.js';

const PAGE_SIZE = 500;
const positions = z.record(z.number().int().min(0).max(Number.MAX_SAFE_INTEGER));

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

// One query, since most syncs end with it: the viewer's own counter, then a row for each grant.
const readCounters = precompiled((db, { userId, now }) =>
  db
    .selectFrom('users')
    .select([sql`''`.as('vehicleId'), sql`null`.as('until'), 'id as ownerId', 'recordVersion'])
    .where('id', '=', userId)
    .unionAll(
      currentGrants(db, now)
        .innerJoin('users', 'users.id', 'vehicles.ownerId')
        .select(['vehicleId', 'until', 'ownerId', 'recordVersion'])
        .where('userId', '=', userId),
    )
    .orderBy('vehicleId'),
);

async function streamsFor(app, viewer) {
  const { syncEpoch } = app.settings;
  const [own, ...grants] = await readCounters(app.db, viewer);
  const owners = new Map(grants.map((grant) => [grant.ownerId, grant.recordVersion]));
  return [
    { key: syncEpoch + own.ownerId.slice(0, 8), ownerId: own.ownerId, latest: own.recordVersion },
    ...[...owners].map(([ownerId, latest]) => {
      const shared = sharedVehicles(grants.filter((grant) => grant.ownerId === ownerId));
      return { key: keyOf(syncEpoch, ownerId, shared), ownerId, latest, shared };
    }),
  ];
}

function readStream(db, { ownerId, latest, shared }, after, limit) {
  const query = db
    .selectFrom('records')
    .select(['resource', 'id', 'vehicleId', 'version', 'audience', 'body'])
    .where('ownerId', '=', ownerId)
    .where('version', '>', after)
    .where('version', '<=', latest)
    .orderBy('version')
    .limit(limit);
  if (!shared) return query.execute();
  const vehicleIds = shared.map(({ vehicleId }) => vehicleId);
  return query
    .where('vehicleId', 'in', vehicleIds)
    .where('audience', '!=', AUDIENCE.owner)
    .execute();
}

function changeJson({ resource, id, vehicleId, audience, body }, { shared }) {
  const record = shared && audience !== AUDIENCE.drivers ? null : body;
  return `{"resource":"${resource}","id":"${id}","vehicleId":"${vehicleId}","record":${record}}`;
}

/** A cursor from before a restore is refused, so that the phone drops what the server no longer has. */
export function readSyncCursor(app, cursor) {
  if (!cursor) return {};
  const seen = decodeCursor(cursor, positions);
  if (Object.keys(seen).some((key) => key.startsWith(app.settings.syncEpoch))) return seen;
  throw new Refusal(400, 'bad_cursor');
}

/** What changed since `seen`. `changes` are JSON texts: stored bodies go out without being parsed. */
export async function pull(app, viewer, seen) {
  const streams = await streamsFor(app, viewer);
  const reached = {};
  const changes = [];
  for (const stream of streams) {
    const after = seen[stream.key] <= stream.latest ? seen[stream.key] : 0;
    const room = PAGE_SIZE - changes.length;
    const hasNews = after < stream.latest && room > 0;
    const rows = hasNews ? await readStream(app.db, stream, after, room) : [];
    changes.push(...rows.map((row) => changeJson(row, stream)));
    reached[stream.key] = rows.length < room ? stream.latest : (rows.at(-1)?.version ?? after);
    if (stream.shared && hasNews) {
      changes.push(...(await changedServiceReadings(app.db, stream, after, reached[stream.key])));
    }
  }
  const hasSameStreams =
    Object.keys(seen).length === streams.length && streams.every(({ key }) => key in seen);
  return {
    changes,
    cursor: encodeCursor(reached),
    more: streams.some(({ key, latest }) => reached[key] < latest),
    shared: hasSameStreams ? undefined : streams.flatMap(({ shared = [] }) => shared),
  };
}

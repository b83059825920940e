import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isAmong } from '../../../domain/records/access.js';
import { resourcesWhere, TIERS } from '../../../domain/records/resources.js';
import { seenBy, sightOf } from './access.js';
import { peopleIn } from './authors.js';
import { changedHiddenReadings } from './hiddenReading.js';
import { BODY, jsonIn } from './rows.js';
import { streamsFor } from './streams.js';
import { startOf, writeSyncCursor } from './syncCursor.js';
import { assertNothingMissed } from './tombstones.js';

const PAGE_SIZE = 500;
// One query looks through no more versions than this, however few of them it finds to send.
const MOST_SEARCHED = 2000;
const RESOURCES_OF_TIER = Object.fromEntries(
  TIERS.map((name) => [name, resourcesWhere(({ tier }) => tier === name)]),
);

/** The rows that the viewer sees, and those that their phone may hold and must now drop. */
function readStream(db, { ownerId, latest, access, vehicleIds }, tier, at, limit) {
  const sight = sightOf(access);
  return db
    .selectFrom('records')
    .select(['id', 'vehicleId', 'version', 'audience', 'driverId', ...BODY])
    .where('ownerId', '=', ownerId)
    .where('version', '>', at[tier])
    .where('version', '<=', latest)
    .where('resource', 'in', RESOURCES_OF_TIER[tier])
    .$if(Boolean(vehicleIds), (query) => query.where('vehicleId', 'in', vehicleIds))
    .where(seenBy(sight, 'widestAudience'))
    .where((eb) =>
      eb('version', '>', at.heldAfter).or(eb('body', 'is not', null).and(seenBy(sight))),
    )
    .orderBy('version')
    .limit(limit)
    .execute();
}

function changeJson(row, access) {
  const { resource, id, vehicleId } = row;
  const record = isAmong(access, row) ? jsonIn(row) : null;
  return `{"resource":"${resource}","id":"${id}","vehicleId":"${vehicleId}","record":${record}}`;
}

/** Up to `room` changes of one tier of a stream, and the version that they reach. */
async function pullTier(db, stream, tier, at, room) {
  const rows = await readStream(db, stream, tier, at, room);
  const reached = rows.length < room ? stream.latest : rows.at(-1).version;
  const changes = rows.map((row) => changeJson(row, stream.access));
  if (stream.shared && tier === 'history') {
    changes.push(...(await changedHiddenReadings(db, stream, at[tier], reached)));
  }
  return { changes, reached };
}

function accessLists(streams) {
  return {
    shared: streams.flatMap(({ shared = [] }) => shared),
    managed: streams
      .filter(({ access }) => access.role === 'manager')
      .map(({ ownerId }) => ownerId),
  };
}

/**
 * What changed since `seen`, every stream's papers before any history. `changes` are JSON texts:
 * stored bodies go out without being parsed.
 */
export async function pull(app, viewer, seen, { fromStart }) {
  const streams = await streamsFor(app, viewer);
  const positions = new Map(streams.map((one) => [one.key, startOf(one, seen, fromStart)]));
  const starts = new Map([...positions].map(([key, at]) => [key, { ...at }]));
  const isBehind = (tier) => (stream) => positions.get(stream.key)[tier] < stream.latest;
  const changes = [];
  for (const tier of TIERS) {
    for (const stream of streams.filter(isBehind(tier))) {
      const at = positions.get(stream.key);
      while (changes.length < PAGE_SIZE && at[tier] < stream.latest) {
        const latest = Math.min(stream.latest, at[tier] + MOST_SEARCHED);
        const page = await pullTier(
          app.db,
          { ...stream, latest },
          tier,
          at,
          PAGE_SIZE - changes.length,
        );
        changes.push(...page.changes);
        at[tier] = page.reached;
        if (latest < stream.latest) await letOthersRun();
      }
    }
  }
  for (const stream of streams) await assertNothingMissed(app.db, stream, starts.get(stream.key));
  const hasSameStreams =
    seen && Object.keys(seen).length === streams.length && streams.every(({ key }) => key in seen);
  const lists = hasSameStreams ? undefined : accessLists(streams);
  return {
    changes,
    cursor: writeSyncCursor(positions),
    more: TIERS.some((tier) => streams.some(isBehind(tier))),
    ...(streams.some(isBehind('papers')) && { morePapers: true }),
    ...lists,
    ...(await peopleIn(app.db, viewer.userId, changes, lists?.managed)),
  };
}

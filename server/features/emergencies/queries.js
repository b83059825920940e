import { sql } from 'kysely';
import { SEEN_WITHIN } from '../../../domain/emergencies/matching.js';
import { hasPosition } from '../../../domain/emergencies/emergency.js';
import { later } from '../../../domain/time.js';
import { findProvider } from '../providers/queries.js';

const openEmergencies = (db) => db.selectFrom('emergencies').where('endedAt', 'is', null);

/** The one open request whose `ownerId`, `responderId` or `offeredId` this is. */
export const findOpen = (db, column, id) =>
  openEmergencies(db).selectAll().where(column, '=', id).executeTakeFirst();

export const findEmergency = (db, id) =>
  db.selectFrom('emergencies').selectAll().where('id', '=', id).executeTakeFirst();

export const dueEmergencies = (db, now) =>
  db
    .selectFrom('emergencies')
    .select('id')
    .where('status', 'in', ['searching', 'unassigned'])
    .where('dueAt', '<=', now)
    .orderBy('createdAt')
    .execute();

/** Writes columns that only the search reads, and so tells nobody. */
export const saveSearch = (tx, { id }, columns) =>
  tx.updateTable('emergencies').set(columns).where('id', '=', id).returningAll().executeTakeFirst();

const candidates = (db, ownerId, now) =>
  db
    .selectFrom('providers')
    .select(['id', 'userId', 'lastLat as lat', 'lastLng as lng', 'lastSeenAt'])
    .where('onDuty', '=', sql.lit(1))
    .where('lastSeenAt', '>=', later(now, -SEEN_WITHIN))
    .where((eb) => eb.and({ role: 'responder', verification: 'approved' }))
    .where('userId', '!=', ownerId);

/** Duty lasts as long as the sign-in that last gave a position or, where that is unknown, any. */
export const signedOutResponders = (db) =>
  db
    .selectFrom('providers')
    .select('id')
    .where('onDuty', '=', sql.lit(1))
    .where((eb) => {
      const holding = eb
        .selectFrom('sessions')
        .select('sessions.id')
        .whereRef('sessions.userId', '=', 'providers.userId')
        .where('sessions.id', '=', sql`coalesce(${sql.ref('dutySessionId')}, sessions.id)`)
        .where('revokedAt', 'is', null);
      return eb.not(eb.exists(holding));
    });

/** A busy one counts, since they may soon be free. */
export const hasCandidates = async (db, ownerId, now) =>
  Boolean(await candidates(db, ownerId, now).limit(1).executeTakeFirst());

/** Whether everyone on duty has declined this search, which stays open for newcomers. */
export async function haveAllDeclined(db, job, now) {
  const refusedBy = JSON.parse(job.refusedBy);
  if (job.status !== 'searching' || job.offeredId || refusedBy.length === 0) return false;
  const others = candidates(db, job.ownerId, now).where('id', 'not in', refusedBy);
  return !(await others.limit(1).executeTakeFirst());
}

/** The candidates with no job and no offer who have not refused this request; or `only` that one. */
export async function freeCandidates(db, job, now, only) {
  const isFreeOf = (column) => (eb) =>
    eb.not(eb.exists(openEmergencies(eb).select(column).whereRef(column, '=', 'providers.id')));
  const free = await candidates(db, job.ownerId, now)
    .where(isFreeOf('responderId'))
    .where(isFreeOf('offeredId'))
    .$if(Boolean(only), (query) => query.where('id', '=', only))
    .execute();
  const refusedBy = JSON.parse(job.refusedBy);
  return free.filter(({ id }) => !refusedBy.includes(id));
}

export const userIdOfResponder = async (db, id) => (await findProvider(db, id)).userId;

export const savePing = (tx, { requestId, userId, ...reading }) =>
  tx
    .insertInto('locationPings')
    .values({ requestId, userId, ...reading })
    .onConflict((conflict) => conflict.columns(['requestId', 'userId']).doUpdateSet(reading))
    .execute();

export const deletePings = (db, condition) =>
  db.deleteFrom('locationPings').where(condition).execute();

export const pingsOfUser = (db, userId) =>
  db.selectFrom('locationPings').selectAll().where('userId', '=', userId).execute();

/** Where the two are, each `{ lat, lng, at }` or null. Until the owner pings, it is the request's place. */
export async function positionsOf(db, job) {
  const pings = db.selectFrom('locationPings').selectAll().where('requestId', '=', job.id);
  const positions = {
    ownerPosition: hasPosition(job) ? { lat: job.lat, lng: job.lng, at: null } : null,
    responderPosition: null,
  };
  for (const { userId, lat, lng, at } of await pings.execute()) {
    positions[userId === job.ownerId ? 'ownerPosition' : 'responderPosition'] = { lat, lng, at };
  }
  return positions;
}

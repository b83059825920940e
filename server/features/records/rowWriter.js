import { sql } from 'kysely';
import { AUDIENCE_OF_ROLE, widerOf } from '../../../domain/records/access.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { Refusal } from '../../../domain/refusal.js';
import { later, MINUTE, toInstant } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { precompiled } from '../../database/precompiled.js';
import { othersWithAccess } from './access.js';
import { livingRecords } from './queries.js';
import { BODY } from './rows.js';

const MAX_RECORDS_PER_ACCOUNT = 500_000;
const REWRITTEN = [
  'sortKey',
  'version',
  'audience',
  'widestAudience',
  'driverId',
  'fileId',
  'createdAt',
  'odometerKm',
  'amountTzs',
  'landmark',
  'shape',
  'body',
];
const fromNewRow = Object.fromEntries(REWRITTEN.map((name) => [name, sql.ref(`excluded.${name}`)]));

const COLUMNS = ['vehicleId', 'resource', 'id', 'ownerId', ...REWRITTEN];

const upsert = (db, rows) =>
  db
    .insertInto('records')
    .values(rows.map((row) => Object.fromEntries(COLUMNS.map((name) => [name, row[name]]))))
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'resource'])
        .doUpdateSet(fromNewRow)
        .whereRef('records.ownerId', '=', 'excluded.ownerId'),
    );
const upsertOne = precompiled((db, row) => upsert(db, [row]));

const lockCounters = precompiled((db, { ownerId }) =>
  db
    .updateTable('users')
    .set({ recordVersion: sql.ref('recordVersion') })
    .where('id', '=', ownerId)
    .returning(['id', 'recordVersion', 'recordCount', 'lastEditAt', 'purgedUpTo', 'deletedAt']),
);
const saveCounters = precompiled((db, { id, recordVersion, recordCount, lastEditAt }) =>
  db.updateTable('users').set({ recordVersion, recordCount, lastEditAt }).where('id', '=', id),
);

// The reminder task then works out the vehicle's next notice again.
const markForNotices = precompiled((db, { id, now }) =>
  db.updateTable('vehicles').set({ noticeAt: now }).where('id', '=', id),
);

// Most writes touch one vehicle.
const readOthersOfOne = precompiled((db, { id, now }) => othersWithAccess(db, [id], now));
const readOthers = (db, ids, now) =>
  ids.length === 1
    ? readOthersOfOne(db, { id: ids[0], now })
    : othersWithAccess(db, ids, now).execute();

// Drivers also hear of the latest reading, whichever entry carries it.
const concerned = ({ resource, driverId, widestAudience }) =>
  driverId || RESOURCES[resource].hasReading ? 'drivers' : widestAudience;

/** What these rows are about to replace. Only vehicles and readings, and not those just entered. */
async function rowsReplacedBy(tx, rows, now) {
  const justNow = later(now, -MINUTE);
  const ids = rows
    .filter(({ resource }) => resource === 'vehicles' || RESOURCES[resource].hasReading)
    .filter(({ createdAt }) => !(createdAt > justNow))
    .map(({ id }) => id);
  if (ids.length === 0) return new Map();
  const stored = livingRecords(tx)
    .select(['id', ...BODY])
    .where('id', 'in', ids);
  return new Map((await stored.execute()).map((row) => [`${row.resource} ${row.id}`, row]));
}

/**
 * Runs `work(writer)` inside `tx`, and is the only way that rows reach `records`. Each row takes the
 * next number of its owner's counter under a lock, so a cursor can never pass an uncommitted change.
 */
export async function withRowWriter(app, tx, work) {
  let owners = new Map();
  // For each changed vehicle, the widest audience that can see one of its changes.
  const audiences = new Map();
  const written = new Map();

  /** Call before reading anything that the write depends on. */
  async function lockOwner(ownerId) {
    if (!owners.has(ownerId)) owners.set(ownerId, (await lockCounters(tx, { ownerId }))[0]);
    return owners.get(ownerId);
  }

  /**
   * The stamp for an owner's next edit. Cover and the odometer depend on which entry came last, so the
   * edits of one sync are a millisecond apart. A clock that was once far ahead is not followed.
   */
  async function nextInstant(ownerId, now) {
    const owner = await lockOwner(ownerId);
    const { lastEditAt } = owner;
    const isTaken = lastEditAt >= toInstant(now) && lastEditAt < later(now, MINUTE);
    owner.lastEditAt = isTaken ? later(lastEditAt, 1) : toInstant(now);
    return owner.lastEditAt;
  }

  /** `added` is by how many these rows change the owner's count of living records. */
  async function write(ownerId, rows, added = 0) {
    const owner = await lockOwner(ownerId);
    if (owner.deletedAt) throw new Refusal(401, 'session_ended');
    if (added > 0 && owner.recordCount + added > MAX_RECORDS_PER_ACCOUNT) {
      throw new Refusal(413, 'too_many_records');
    }
    owner.recordCount += added;
    owner.hasChanged = true;
    if (!written.has(ownerId)) written.set(ownerId, []);
    for (const chunk of inChunks(rows)) {
      const replaced = await rowsReplacedBy(tx, chunk, app.clock.now());
      const numbered = chunk.map((row) => ({ ...row, ownerId, version: ++owner.recordVersion }));
      await (numbered.length === 1 ? upsertOne(tx, numbered[0]) : upsert(tx, numbered).execute());
      for (const row of chunk) {
        written.get(ownerId).push({ ...row, replaced: replaced.get(`${row.resource} ${row.id}`) });
      }
    }
    for (const row of rows) {
      audiences.set(
        row.vehicleId,
        widerOf(audiences.get(row.vehicleId) ?? 'owner', concerned(row)),
      );
    }
  }

  /** Undoes what `steps` wrote if it throws, and lets the transaction go on. */
  async function together(steps) {
    const before = structuredClone(owners);
    const counts = new Map([...written].map(([ownerId, rows]) => [ownerId, rows.length]));
    await sql`savepoint together`.execute(tx);
    try {
      await steps();
    } catch (error) {
      await sql`rollback to together`.execute(tx).catch(() => Promise.reject(error));
      owners = before;
      for (const [ownerId, rows] of written) rows.length = counts.get(ownerId) ?? 0;
      throw error;
    }
    await sql`release together`.execute(tx);
  }

  const writer = { app, tx, lockOwner, nextInstant, write, together };
  const result = await work(writer);
  for (const [ownerId, rows] of written) {
    for (const follow of app.recordFollowers) await follow(writer, ownerId, [...rows]);
  }
  if (audiences.size === 0) return result;

  const now = app.clock.now();
  const changedOwners = [...owners.values()].filter(({ hasChanged }) => hasChanged);
  for (const owner of changedOwners) await saveCounters(tx, owner);
  for (const id of audiences.keys()) await markForNotices(tx, { id, now });
  const others = (await readOthers(tx, [...audiences.keys()], now))
    .filter(({ vehicleId, role }) => audiences.get(vehicleId) <= AUDIENCE_OF_ROLE[role])
    .map(({ userId }) => userId);
  app.events.publish(tx, [...changedOwners.map(({ id }) => id), ...others], 'record.changed');
  return result;
}

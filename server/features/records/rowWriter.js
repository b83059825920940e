import { sql } from 'kysely';
import { vehicleIdOf } from '../../../domain/records/resources.js';
import { Refusal } from '../../../domain/refusal.js';
import { inChunks } from '../../database/portable.js';
import { precompiled } from '../../database/precompiled.js';
import { fileIdOf } from '../files/files.js';
import { audienceOf, concernsDrivers, currentGrants } from './access.js';
import { sortKeyOf } from './listRecords.js';

const MAX_RECORDS_PER_ACCOUNT = 200_000;
const REWRITTEN = ['sortKey', 'version', 'audience', 'fileId', 'body'];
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
    .returning(['id', 'recordVersion', 'recordCount', 'deletedAt']),
);
const saveCounters = precompiled((db, { id, recordVersion, recordCount }) =>
  db.updateTable('users').set({ recordVersion, recordCount }).where('id', '=', id),
);

// The reminder task then works out the vehicle's next notice again.
const markForNotices = precompiled((db, { id, now }) =>
  db.updateTable('vehicles').set({ noticeAt: now }).where('id', '=', id),
);

export function rowFor(resource, record, { parentRow, previousRow } = {}) {
  return {
    vehicleId: vehicleIdOf(resource, record),
    resource,
    sortKey: sortKeyOf(record),
    id: record.id,
    audience: audienceOf(resource, record, { parentRow, previousRow }),
    fileId: fileIdOf(record.fileUrl),
    body: JSON.stringify(record),
  };
}

/** A deleted record keeps its row, so that other phones hear of it and no late edit revives it. */
export const tombstoneFor = (row) => ({
  ...row,
  audience: audienceOf(row.resource, null, { previousRow: row }),
  fileId: null,
  body: null,
});

/**
 * Runs `work(writer)` inside `tx`, and is the only way that rows reach `records`. Each row takes the
 * next number of its owner's counter under a lock, so a cursor can never pass an uncommitted change.
 */
export async function withRowWriter(app, tx, work) {
  let owners = new Map();
  const changedVehicleIds = new Set();
  const sharedVehicleIds = new Set();

  /** Call before reading anything that the write depends on. */
  async function lockOwner(ownerId) {
    if (!owners.has(ownerId)) owners.set(ownerId, (await lockCounters(tx, { ownerId }))[0]);
    return owners.get(ownerId);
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
    for (const chunk of inChunks(rows)) {
      const numbered = chunk.map((row) => ({ ...row, ownerId, version: ++owner.recordVersion }));
      await (numbered.length === 1 ? upsertOne(tx, numbered[0]) : upsert(tx, numbered).execute());
    }
    for (const row of rows) {
      changedVehicleIds.add(row.vehicleId);
      if (concernsDrivers(row)) sharedVehicleIds.add(row.vehicleId);
    }
  }

  /** Undoes what `steps` wrote if it throws, and lets the transaction go on. */
  async function together(steps) {
    const before = structuredClone(owners);
    await sql`savepoint together`.execute(tx);
    try {
      await steps();
    } catch (error) {
      await sql`rollback to together`.execute(tx).catch(() => Promise.reject(error));
      owners = before;
      throw error;
    }
    await sql`release together`.execute(tx);
  }

  const result = await work({ tx, lockOwner, write, together });
  if (changedVehicleIds.size === 0) return result;

  const now = app.clock.now();
  const changedOwners = [...owners.values()].filter(({ hasChanged }) => hasChanged);
  for (const owner of changedOwners) await saveCounters(tx, owner);
  for (const id of changedVehicleIds) await markForNotices(tx, { id, now });
  const drivers = await driversOf(tx, [...sharedVehicleIds], now);
  app.events.publish(tx, [...changedOwners.map(({ id }) => id), ...drivers], 'record.changed');
  return result;
}

async function driversOf(tx, vehicleIds, now) {
  if (vehicleIds.length === 0) return [];
  const grants = currentGrants(tx, now).select('userId').where('vehicleId', 'in', vehicleIds);
  return (await grants.execute()).map(({ userId }) => userId);
}

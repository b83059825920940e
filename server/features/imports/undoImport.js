import { setImmediate as letOthersRun } from 'node:timers/promises';
import { conflict, Refusal } from '../../../domain/refusal.js';
import { DAY, later, toInstant } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { livingRecords } from '../records/queries.js';
import { recordIn, rowFor, tombstoneFor } from '../records/rows.js';
import { stateOf } from './ledger.js';
import { writePrepared } from './writePrepared.js';

const UNDO_DAYS = 30;
const PAGE = 500;
const ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const USES_OF_A_VEHICLE = ['vehicleGrants', 'bookings', 'hires', 'reservations', 'emergencies'];

export const undoableSince = (now) => later(now, -UNDO_DAYS * DAY);

const nameOf = ({ resource, id }) => `${resource}/${id}`;
const isNewVehicle = ({ resource, before }) => resource === 'vehicles' && !before;

async function loadRows(db, ownerId, entries) {
  const rows = new Map();
  for (const some of inChunks(entries.map(({ id }) => id))) {
    const found = await livingRecords(db).selectAll().where('id', 'in', some).execute();
    for (const row of found) if (row.ownerId === ownerId) rows.set(nameOf(row), row);
    await letOthersRun();
  }
  return rows;
}

/** The ids that later work rests on: a receipt names its service, and every entry its vehicle. */
async function idsInUse(db, { ownerId, version }, leaving, vehicleIds) {
  const used = new Set();
  for (let after = version; after !== undefined;) {
    const page = await livingRecords(db)
      .select(['resource', 'id', 'version', 'body'])
      .where('ownerId', '=', ownerId)
      .where('version', '>', after)
      .orderBy('version')
      .limit(PAGE)
      .execute();
    for (const row of page.filter((one) => !leaving.has(nameOf(one)))) {
      for (const id of row.body.match(ID) ?? []) used.add(id);
    }
    after = page[PAGE - 1]?.version;
    await letOthersRun();
  }
  for (const table of vehicleIds.length > 0 ? USES_OF_A_VEHICLE : []) {
    const uses = db.selectFrom(table).select('vehicleId').where('vehicleId', 'in', vehicleIds);
    for (const { vehicleId } of await uses.distinct().execute()) used.add(vehicleId);
  }
  return used;
}

function undoneRow({ resource, before }, previousRow, { userId, now }) {
  if (!before && resource !== 'vehicles') return tombstoneFor(previousRow, userId);
  const updatedAt = toInstant(now);
  const fields = { ...(before ?? { deletedAt: updatedAt }), updatedBy: userId, updatedAt };
  return rowFor(resource, { ...recordIn(previousRow), ...fields }, { previousRow });
}

/** The entries that can go: unchanged since, and with nothing resting on them. */
async function findUndoable(db, done, living, rows) {
  const isUnchanged = ({ resource, id, before, state }) =>
    state ===
    stateOf(resource, recordIn(rows.get(nameOf({ resource, id }))), before && Object.keys(before));
  const unchanged = living.filter(isUnchanged);
  const made = unchanged.filter(isNewVehicle);
  const used = await idsInUse(
    db,
    done,
    new Set(unchanged.map(nameOf)),
    made.map(({ id }) => id),
  );
  const free = new Set(unchanged.filter(({ id, before }) => before || !used.has(id)));
  // Entries that follow from one cell go together: a driver's end, and the next one's start.
  const keysOf = ({ vehicleId, resource, keys }) =>
    keys.map((key) => [vehicleId, resource, key].join());
  const staying = living.filter((entry) => !free.has(entry));
  const heldKeys = new Set(staying.filter(({ before }) => !before).flatMap(keysOf));
  const holding = new Set(staying.map(({ vehicleId }) => vehicleId));
  const isHeld = (entry) =>
    entry.before ? keysOf(entry).some((key) => heldKeys.has(key)) : holding.has(entry.id);
  return new Set([...free].filter((entry) => !isHeld(entry)));
}

/** Takes back what an import wrote, and gives how many entries were `undone` and how many `kept`. */
export const undoImport = (app, viewer, done) =>
  writePrepared(app, { ...viewer, ownerId: done.ownerId }, async (db) => {
    const ledger = await db
      .selectFrom('importedVehicles')
      .selectAll()
      .where('importId', '=', done.id)
      .execute();
    const entries = ledger.flatMap(({ vehicleId, entries: text }) =>
      JSON.parse(text).map((entry) => ({ ...entry, vehicleId })),
    );
    const rows = await loadRows(db, done.ownerId, entries);
    const sold = db.selectFrom('vehicles').select('id').where('soldOn', 'is not', null);
    const soldIds = (await sold.where('ownerId', '=', done.ownerId).execute()).map(({ id }) => id);
    const isLiving = (entry) =>
      rows.has(nameOf(entry)) && !recordIn(rows.get(nameOf(entry))).deletedAt;
    const living = entries.filter(isLiving);
    const open = living.filter(({ vehicleId }) => !soldIds.includes(vehicleId));
    const undoable = await findUndoable(db, done, open, rows);
    if (viewer.userId !== done.ownerId && [...undoable].some(isNewVehicle)) {
      throw new Refusal(403, 'import_owner_undoes');
    }
    const kept = living.filter((entry) => !undoable.has(entry));
    const undone = [...undoable].map((entry) => undoneRow(entry, rows.get(nameOf(entry)), viewer));

    // What the sheet said of a kept entry is remembered, so that importing again does not double it.
    const keptKeys = new Set(
      kept.flatMap(({ vehicleId, keys }) => keys.map((key) => vehicleId + key)),
    );
    const remembered = ledger.flatMap((row) => {
      const said = Object.entries(JSON.parse(row.said));
      const left = said.filter(([key]) => keptKeys.has(row.vehicleId + key));
      const text = JSON.stringify(Object.fromEntries(left));
      return left.length > 0 ? [{ ...row, said: text, entries: '[]' }] : [];
    });

    async function finish(tx) {
      const own = tx.selectFrom('imports').select('undone').where('id', '=', done.id);
      const earlier = (await own.executeTakeFirstOrThrow()).undone;
      if (earlier) return JSON.parse(earlier);
      if (done.createdAt < undoableSince(viewer.now)) throw conflict('import_too_old');
      const result = { undone: undone.length, kept: kept.length };
      const change = tx.updateTable('imports').where('id', '=', done.id);
      await change.set({ undone: JSON.stringify(result) }).execute();
      await tx.deleteFrom('importedVehicles').where('importId', '=', done.id).execute();
      for (const some of inChunks(remembered)) {
        await tx.insertInto('importedVehicles').values(some).execute();
      }
      return result;
    }
    return { rows: undone, added: -undone.filter(({ body }) => !body).length, finish };
  });

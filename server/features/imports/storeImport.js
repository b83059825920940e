import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { groupBy } from '../../../domain/groupBy.js';
import { applyEdit } from '../../../domain/records/applyEdit.js';
import { notFound } from '../../../domain/refusal.js';
import { dateInTanzania, toInstant } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { accountOfDriver } from '../records/driverLink.js';
import { recordIn, rowFor } from '../records/rows.js';
import { loadSaid, stateOf } from './ledger.js';
import { writePrepared } from './writePrepared.js';

/**
 * Asks the target's `plan` what the sheet's rows would change. It gives `problems`, and `items` of
 * `{ line, vehicleId, shown, said, edits }`, with a `place` where a line makes several.
 * An edit's fields are already parsed; it names the `keys`
 * of `said` that it follows from, and an update brings its `previousRow`.
 */
export async function planImport(db, job, rows) {
  const { ownerId, target, skip, now } = job;
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where('soldOn', 'is', null)
    .execute();
  const byPlate = new Map(vehicles.map((vehicle) => [vehicle.plate, vehicle]));
  const vehicle = vehicles.find(({ id }) => id === job.vehicleId);
  if (job.vehicleId && !vehicle) throw notFound();
  const said = await loadSaid(db, ownerId, target.name);
  const { items, problems } = await target.plan(rows, {
    ...job,
    db,
    byPlate,
    vehicle,
    said,
    saidOf: (vehicleId) => said.get(vehicleId) ?? {},
    today: dateInTanzania(now),
  });
  const taken = items
    .filter(({ line, place }) => !skip.has(String(line)) && !skip.has(place))
    .sort((a, b) => a.line - b.line);
  const changing = taken.filter(({ edits }) => edits.length > 0);
  return { taken, changing, problems, alreadyStored: taken.length - changing.length };
}

async function draftOf(db, { keys, previousRow, ...edit }, vehicleId, { access, now }) {
  const { resource, recordId: id, fields } = edit;
  const previous = previousRow && recordIn(previousRow);
  const find = (name, wanted) => {
    if (wanted === id) return previous;
    return name === 'vehicles' ? { id: vehicleId } : undefined;
  };
  const record = applyEdit(edit, { access, now, find });
  if (resource === 'assignments') record.driverUserId = await accountOfDriver(db, previous, record);
  const isRelinked = previous?.driverUserId !== record.driverUserId;
  const names = previous && [...Object.keys(fields), ...(isRelinked ? ['driverUserId'] : [])];
  const before = names && Object.fromEntries(names.map((name) => [name, previous[name]]));
  const entry = { resource, id, keys, before, state: stateOf(resource, record, names) };
  return { record, entry, row: rowFor(resource, record, { previousRow }) };
}

function ledgerRows(importId, items) {
  return [...groupBy(items, ({ vehicleId }) => vehicleId)].map(([vehicleId, own]) => ({
    importId,
    vehicleId,
    said: JSON.stringify(Object.assign({}, ...own.map(({ said }) => said))),
    entries: JSON.stringify(own.flatMap(({ drafts = [] }) => drafts.map(({ entry }) => entry))),
  }));
}

/** Stores what is new in `rows`. Gives the plan, with the `importId` if anything was. */
export const storeImport = (app, job, { rows, memory }) =>
  writePrepared(app, job, async (db) => {
    const plan = await planImport(db, job, rows);
    for (const some of inChunks(plan.changing, 100)) {
      for (const item of some) {
        item.drafts = [];
        for (const edit of item.edits)
          item.drafts.push(await draftOf(db, edit, item.vehicleId, job));
        const main = item.drafts.find(({ entry }) => entry.resource === job.target.resource);
        Object.assign(item.shown, main?.record);
      }
      await letOthersRun();
    }
    const drafts = plan.changing.flatMap((item) => item.drafts);
    const id = randomUUID();
    const ledger = ledgerRows(id, plan.taken);

    async function finish(tx, version) {
      if (drafts.length === 0) return plan;
      const { ownerId, userId, fileName } = job;
      const made = { id, ownerId, userId, fileName, version, target: job.target.name };
      const details = { count: plan.changing.length, memory: JSON.stringify(memory) };
      await tx
        .insertInto('imports')
        .values({ ...made, ...details, createdAt: toInstant(job.now) })
        .execute();
      for (const some of inChunks(ledger)) {
        await tx.insertInto('importedVehicles').values(some).execute();
      }
      return { ...plan, importId: id };
    }
    const added = drafts.filter(({ entry }) => !entry.before).length;
    return { rows: drafts.map(({ row }) => row), added, finish };
  });

import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { tidy } from '../../../../domain/numbers.js';
import { applyEdit } from '../../../../domain/records/applyEdit.js';
import { inChunks } from '../../../database/portable.js';
import { requireVehicle } from '../../records/access.js';
import { pagesOf } from '../../records/queries.js';
import { rowFor } from '../../records/rows.js';
import { withRowWriter } from '../../records/rowWriter.js';

const resource = 'service-records';

const factsOf = ({ date, odometerKm, costTzs, description }) =>
  [date, odometerKm, costTzs, tidy(description)].join('/');

/** By id, the facts of each stored record that equals one of `records`. */
async function findEqual(db, vehicleId, records) {
  const wanted = new Set(records.map(factsOf));
  const dates = records.map(({ date }) => date).sort();
  const equal = new Map();
  for await (const rows of dates.length > 0 ? pagesOf(db, vehicleId, resource, dates[0]) : []) {
    if (rows[0]?.sortKey > dates.at(-1)) break;
    for (const { id, body } of rows) {
      const facts = factsOf(JSON.parse(body));
      if (wanted.has(facts)) equal.set(id, facts);
    }
  }
  return equal;
}

/** Each stored record accounts for one equal row, so two equal rows in a file are both kept, once. */
function withoutEqual(records, equal) {
  const unmatched = new Map();
  const count = (facts, change) => unmatched.set(facts, (unmatched.get(facts) ?? 0) + change);
  for (const facts of equal.values()) count(facts, 1);
  return records.filter((record) => {
    const facts = factsOf(record);
    return count(facts, -1).get(facts) < 0;
  });
}

export const findNewRecords = async (db, vehicleId, records) =>
  withoutEqual(records, await findEqual(db, vehicleId, records));

/** Searches outside any transaction, and gives the function that catches up under the owner's lock. */
async function searchAhead(db, { id: vehicleId, ownerId }, records) {
  const owner = db.selectFrom('users').select('recordVersion').where('id', '=', ownerId);
  const { recordVersion } = await owner.executeTakeFirstOrThrow();
  const equal = await findEqual(db, vehicleId, records);
  return async (tx) => {
    const since = tx
      .selectFrom('records')
      .where('ownerId', '=', ownerId)
      .where('version', '>', recordVersion);
    for (const row of await since.select(['vehicleId', 'resource', 'id', 'body']).execute()) {
      if (row.vehicleId !== vehicleId || row.resource !== resource) continue;
      if (row.body) equal.set(row.id, factsOf(JSON.parse(row.body)));
      else equal.delete(row.id);
    }
    return withoutEqual(records, equal);
  };
}

/** Stores those of `records` that are new, together or not at all, and gives them. */
export async function storeImport(app, viewer, vehicle, records) {
  const { id: vehicleId, ownerId, access } = vehicle;
  const find = (name) => (name === 'vehicles' ? { id: vehicleId } : undefined);
  // Made before the transaction, during which SQLite's one connection answers nobody else.
  const drafts = [];
  for (const chunk of inChunks(records)) {
    for (const { line, ...fields } of chunk) {
      const edit = { resource, action: 'create', recordId: randomUUID() };
      const record = applyEdit(
        { ...edit, fields: { ...fields, vehicleId } },
        { ...viewer, access, find },
      );
      drafts.push({ ...record, line, row: rowFor(resource, record) });
    }
    await letOthersRun();
  }

  const findFresh = await searchAhead(app.db, vehicle, drafts);
  const added = await app.transaction((tx) =>
    withRowWriter(app, tx, async ({ lockOwner, write }) => {
      await lockOwner(ownerId);
      await requireVehicle(tx, viewer, vehicleId, 'keep');
      const fresh = await findFresh(tx);
      for (const rows of inChunks(fresh.map(({ row }) => row))) {
        await write(ownerId, rows, rows.length);
        await letOthersRun();
      }
      return fresh;
    }),
  );
  return added.map((draft) => ({ ...draft, row: undefined }));
}

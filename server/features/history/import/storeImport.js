import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { tidy } from '../../../../domain/numbers.js';
import { applyEdit } from '../../../../domain/records/applyEdit.js';
import { inChunks } from '../../../database/portable.js';
import { requireVehicle } from '../../records/access.js';
import { livingRecords } from '../../records/queries.js';
import { rowFor } from '../../records/rows.js';
import { withRowWriter } from '../../records/rowWriter.js';

const resource = 'service-records';

const factsOf = ({ date, odometerKm, costTzs, description }) =>
  [date, odometerKm, costTzs, tidy(description)].join('/');

/** Each stored record accounts for one equal row, so two equal rows in a file are both kept, once. */
export async function findNewRecords(db, vehicleId, records) {
  if (records.length === 0) return [];
  const dates = records.map(({ date }) => date).sort();
  const stored = await livingRecords(db)
    .select('body')
    .where((eb) => eb.and({ vehicleId, resource }))
    .where((eb) => eb.between('sortKey', dates[0], dates.at(-1)))
    .execute();
  const unmatched = new Map();
  const count = (facts, change) => unmatched.set(facts, (unmatched.get(facts) ?? 0) + change);
  for (const { body } of stored) count(factsOf(JSON.parse(body)), 1);
  return records.filter((record) => {
    const facts = factsOf(record);
    return count(facts, -1).get(facts) < 0;
  });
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

  const added = await app.transaction((tx) =>
    withRowWriter(app, tx, async ({ lockOwner, write }) => {
      await lockOwner(ownerId);
      await requireVehicle(tx, viewer, vehicleId, 'keep');
      const fresh = await findNewRecords(tx, vehicleId, drafts);
      for (const rows of inChunks(fresh.map(({ row }) => row))) {
        await write(ownerId, rows, rows.length);
        await letOthersRun();
      }
      return fresh;
    }),
  );
  return added.map((draft) => ({ ...draft, row: undefined }));
}

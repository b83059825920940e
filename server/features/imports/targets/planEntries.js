import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../domain/groupBy.js';
import { pagesOf } from '../../records/queries.js';

const countOne = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key);

/** How many stored entries have each key, over the days that `rows` span. */
async function countStored(db, vehicleId, rows, keyOf) {
  const counts = new Map();
  for (const [resource, own] of groupBy(rows, (row) => row.resource)) {
    const dates = own.map(({ fields }) => fields.date).sort();
    for await (const page of pagesOf(db, vehicleId, resource, dates[0])) {
      if (page[0]?.sortKey > dates.at(-1)) break;
      for (const { body } of page) countOne(counts, keyOf(resource, JSON.parse(body)));
    }
  }
  return counts;
}

/**
 * Plans rows that each add one dated entry, which `keyOf(resource, entry)` knows again. Each stored or
 * once imported entry accounts for one equal row, so two equal rows are both kept, once.
 */
export async function planEntries(rows, context, { keyOf, shownOf }) {
  const { db, vehicle: opened, byPlate, saidOf } = context;
  const hasOthers = rows.some(({ plate }) => plate && plate !== opened?.plate);
  const vehicleOf = ({ plate }) => (plate || hasOthers ? byPlate.get(plate) : opened);
  const byVehicle = groupBy(rows, vehicleOf);
  const unnamed = hasOthers ? 'import_which_vehicle' : 'import_no_plate';
  const problems = (byVehicle.get(undefined) ?? []).map(({ plate, plateAt }) => ({
    ...plateAt,
    reason: plate ? 'import_other_vehicle' : unnamed,
  }));
  byVehicle.delete(undefined);

  const items = [];
  for (const [{ id: vehicleId, plate }, own] of byVehicle) {
    const stored = await countStored(db, vehicleId, own, keyOf);
    const seen = new Map();
    for (const row of own) {
      const { line, place, resource, fields } = row;
      const key = keyOf(resource, fields);
      const nth = countOne(seen, key);
      const wasSaid = nth <= (saidOf(vehicleId)[key] ?? 0);
      const isNew = !wasSaid && nth > (stored.get(key) ?? 0);
      const create = { resource, action: 'create', recordId: randomUUID(), keys: [key] };
      items.push({
        line,
        place,
        vehicleId,
        shown: { line, place, vehicleId, plate, ...shownOf(row) },
        said: wasSaid ? {} : { [key]: nth },
        edits: isNew ? [{ ...create, fields: { ...fields, vehicleId } }] : [],
      });
    }
  }
  return { items, problems };
}

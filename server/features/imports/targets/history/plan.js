import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../../domain/groupBy.js';
import { tidy } from '../../../../../domain/numbers.js';
import { pagesOf } from '../../../records/queries.js';
import { digestOf } from '../../digest.js';

const resource = 'service-records';

const keyOf = ({ date, odometerKm, costTzs, description }) =>
  digestOf([date, odometerKm, costTzs, tidy(description)]);

const countOne = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1).get(key);

/** How many stored records have each key, over the days that `rows` span. */
async function countStored(db, vehicleId, rows) {
  const dates = rows.map(({ fields }) => fields.date).sort();
  const counts = new Map();
  for await (const page of pagesOf(db, vehicleId, resource, dates[0])) {
    if (page[0]?.sortKey > dates.at(-1)) break;
    for (const { body } of page) countOne(counts, keyOf(JSON.parse(body)));
  }
  return counts;
}

/** Each stored or once imported record accounts for one equal row, so two equal rows are both kept, once. */
export async function planHistory(rows, { db, vehicle: opened, byPlate, saidOf }) {
  const hasOthers = rows.some(({ plate }) => plate && plate !== opened.plate);
  const vehicleOf = ({ plate }) => (plate || hasOthers ? byPlate.get(plate) : opened);
  const byVehicle = groupBy(rows, vehicleOf);
  const problems = (byVehicle.get(undefined) ?? []).map(({ plate, plateAt }) => ({
    ...plateAt,
    reason: plate ? 'import_other_vehicle' : 'import_which_vehicle',
  }));
  byVehicle.delete(undefined);

  const items = [];
  for (const [{ id: vehicleId, plate }, own] of byVehicle) {
    const stored = await countStored(db, vehicleId, own);
    const seen = new Map();
    for (const { line, fields } of own) {
      const key = keyOf(fields);
      const nth = countOne(seen, key);
      const wasSaid = nth <= (saidOf(vehicleId)[key] ?? 0);
      const isNew = !wasSaid && nth > (stored.get(key) ?? 0);
      const create = { resource, action: 'create', recordId: randomUUID(), keys: [key] };
      items.push({
        line,
        vehicleId,
        shown: { line, vehicleId, plate, ...fields },
        said: wasSaid ? {} : { [key]: nth },
        edits: isNew ? [{ ...create, fields: { ...fields, vehicleId } }] : [],
      });
    }
  }
  return { items, problems };
}

import { randomUUID } from 'node:crypto';
import { addDays } from '../../domain/dates.js';
import { MAX_EDITS_PER_SYNC } from '../../domain/records/applyEdit.js';
import { addVehicle } from '../../server/samples/vehicles.js';

const serviceEdit = (vehicleId, index) => ({
  id: randomUUID(),
  resource: 'service-records',
  action: 'create',
  recordId: randomUUID(),
  fields: {
    vehicleId,
    date: addDays('2012-01-01', index),
    odometerKm: 20_000 + index * 40,
    description: 'Oil and filter changed, front brake pads replaced, tyres rotated and balanced',
    costTzs: 185_000,
    kinds: ['oil_change', 'brakes'],
    garageName: 'Sample Garage Mikocheni',
  },
});

/** Gives an account `vehicles` vehicles with `records` service records each, through the API, and gives their ids. */
export async function addFleet(account, { vehicles, records }) {
  const ids = [];
  let cursor;
  for (let number = 0; number < vehicles; number += 1) {
    const { id } = await addVehicle(account, { plate: `T${100 + number}FLT` });
    const edits = Array.from({ length: records }, (_, index) => serviceEdit(id, index));
    ids.push(id);
    while (edits.length > 0) {
      const batch = edits.splice(0, MAX_EDITS_PER_SYNC);
      ({ cursor } = await account.create('/me/sync', { cursor, edits: batch }));
    }
  }
  return ids;
}

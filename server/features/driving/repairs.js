import { findRows } from '../records/queries.js';
import { recordIn } from '../records/rows.js';
import { entriesOf, rowsWith } from './queries.js';

/** A booking's service record closes the fault that was booked, and a deleted repair opens it again. */
export async function followRepairs({ tx, write }, ownerId, serviceRows) {
  const vehicleIds = [...new Set(serviceRows.map(({ vehicleId }) => vehicleId))];
  const changed = new Set(serviceRows.map(({ id }) => id));
  const rows = [];
  for (const fault of await entriesOf(tx, 'faults', vehicleIds)) {
    const { vehicleId, bookingId, serviceRecordId, closedOn } = fault.record;
    const isBooked = (row) => row.vehicleId === vehicleId && recordIn(row)?.bookingId === bookingId;
    const repairId = (bookingId && !closedOn && serviceRows.find(isBooked)?.id) || serviceRecordId;
    if (!changed.has(repairId)) continue;
    // As it is stored now, since the write may have been rolled back with its group.
    const [stored] = await findRows(tx, [repairId]);
    const repair = stored && recordIn(stored);
    const fields = { serviceRecordId: repair?.id ?? null, closedOn: repair?.date ?? null };
    rows.push(...rowsWith(fault, fields));
  }
  if (rows.length > 0) await write(ownerId, rows);
}

// Call these under the seller's lock, with the vehicle's entry as it was read under it.
import { isOver, turnsOf } from '../../../domain/drivers/assignments.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { countOf } from '../../database/portable.js';
import { entriesOf, rowsWith } from '../driving/queries.js';
import { closeInvitations } from '../invitations/answer.js';
import { endLinks } from '../proofs/links.js';
import { rowFor } from '../records/rows.js';
import { assertVehicleFits, saveVehicleRow } from '../records/vehicleRows.js';
import { endGrants } from '../sharing/grants.js';

const JOBS = ['bookings', 'hires', 'reservations', 'emergencies'];

export async function hasOpenJobs(tx, vehicleId) {
  for (const table of JOBS) {
    const jobs = tx.selectFrom(table).where('vehicleId', '=', vehicleId);
    if (await countOf(jobs.where('endedAt', 'is', null))) return true;
  }
  return false;
}

/** Stores a vehicle's entry as its owner's change, and gives it. */
export async function saveVehicle({ app, tx, nextInstant, write }, fields, { isNew = false } = {}) {
  const { ownerId } = fields;
  const updatedAt = await nextInstant(ownerId, app.clock.now());
  const vehicle = { ...fields, updatedBy: ownerId, updatedAt };
  await assertVehicleFits(tx, vehicle);
  await write(ownerId, [rowFor('vehicles', vehicle)], Number(isNew));
  await saveVehicleRow(tx, vehicle);
  return vehicle;
}

async function endTurns({ tx, write }, { id, ownerId }, until) {
  const entries = await entriesOf(tx, 'assignments', [id]);
  const turns = turnsOf({ assignments: entries.map(({ record }) => record) });
  const going = new Set(turns.filter((turn) => !isOver(turn, until)).map((turn) => turn.id));
  const rows = entries
    .filter(({ record }) => going.has(record.id))
    .flatMap((entry) => rowsWith(entry, { until }));
  if (rows.length > 0) await write(ownerId, rows);
}

export async function markSold(writer, vehicle, date) {
  const { app, tx } = writer;
  const { id: vehicleId, ownerId } = vehicle;
  const today = dateInTanzania(app.clock.now());
  const soldOn = date ?? today;
  if (soldOn > today) throw invalid({ date: 'date_in_future' });
  if (soldOn < vehicle.purchaseDate) throw invalid({ date: 'sold_before_purchase' });
  if (await hasOpenJobs(tx, vehicleId)) throw conflict('sale_has_open_jobs');

  await endTurns(writer, vehicle, soldOn);
  await endGrants(app, tx, { vehicleId }, ownerId);
  await closeInvitations(app, tx, { kind: 'vehicle', subjectId: vehicleId });
  await endLinks(tx, vehicleId);
  return saveVehicle(writer, { ...vehicle, soldOn });
}

/** Shares, drivers' turns and links stay ended. */
export async function undoSale(writer, vehicle) {
  if (vehicle.handedOver) throw conflict('sale_taken_over');
  await closeInvitations(writer.app, writer.tx, { kind: 'sale', subjectId: vehicle.id });
  return saveVehicle(writer, { ...vehicle, soldOn: null });
}

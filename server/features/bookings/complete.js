import { randomUUID } from 'node:crypto';
import { completionFieldsFor } from '../../../domain/bookings/fields.js';
import { completionObstacle } from '../../../domain/bookings/quotes.js';
import { guessKinds, kindsBooked, kindsIfRoutine } from '../../../domain/history/guessKinds.js';
import { newRecord } from '../../../domain/records/applyEdit.js';
import { conflict, parseOrRefuse } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { managerIdsOf } from '../managers/queries.js';
import { rowFor } from '../records/rows.js';
import { withRowWriter } from '../records/rowWriter.js';
import { ownerWorksAtGarage } from './staff.js';

const resource = 'service-records';

/** A garage that sends an empty list has unticked the routine service, whatever its words say. */
function kindsOfWork(ticked, serviceName, description) {
  if (ticked?.length === 0) return kindsIfRoutine({ kinds: [], description }, false);
  return [...new Set(ticked ?? [...kindsBooked(serviceName), ...guessKinds(description)])];
}

/** Gives the record's id, or null when the vehicle is gone for good. One in the bin gets its record. */
const addRecord = (app, tx, userId, fields) =>
  withRowWriter(app, tx, async ({ lockOwner, nextInstant, write }) => {
    const vehicle = tx.selectFrom('vehicles').select('ownerId').where('id', '=', fields.vehicleId);
    const { ownerId } = (await vehicle.executeTakeFirst()) ?? {};
    if (ownerId) await lockOwner(ownerId);
    // Asked again under the lock, which a purge also takes.
    if (!ownerId || !(await vehicle.executeTakeFirst())) return null;
    const now = await nextInstant(ownerId, app.clock.now());
    const record = newRecord(resource, fields, { access: { userId }, now });
    await write(ownerId, [rowFor(resource, record)], 1);
    return record.id;
  });

/** Holds the bill to the quotes, writes the service record, and gives the booking's new columns. */
export async function completeWork(app, tx, { job, provider }, body) {
  const quotes = JSON.parse(job.quotes);
  const obstacle = completionObstacle(quotes);
  if (obstacle) throw conflict(obstacle);
  const { kinds, ...facts } = parseOrRefuse(completionFieldsFor(quotes), body);

  const now = app.clock.now();
  // A manager's own garage vouches for the record no more than the owner's would.
  const keepers = [job.ownerId, ...(await managerIdsOf(tx, job.ownerId))];
  const ownBusiness = keepers.includes(provider.userId) || (await ownerWorksAtGarage(tx, job));
  const garage = { garageId: provider.id, garageName: provider.businessName };
  const fields = {
    ...facts,
    ...garage,
    id: randomUUID(),
    vehicleId: job.vehicleId,
    date: dateInTanzania(now),
    kinds: kindsOfWork(kinds, job.serviceName, facts.description),
    bookingId: job.id,
    confirmation: ownBusiness ? null : { ...garage, plate: job.plate },
  };
  const recordId = await addRecord(app, tx, provider.userId, fields);
  return { ...facts, recordId, ownBusiness: Number(ownBusiness) };
}

// What only a job card needs: being written, and corrected. All its steps are a booking's.
import { randomUUID } from 'node:crypto';
import { isJobCard, MAX_OPEN_JOB_CARDS } from '../../../domain/bookings/jobCards.js';
import { slotAt } from '../../../domain/bookings/slots.js';
import { awaitsWork } from '../../../domain/bookings/statuses.js';
import { conflict, notFound } from '../../../domain/refusal.js';
import { countOf, lockRow } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { loadSchedule } from '../garages/schedule.js';
import { findService, slotsOfService } from '../garages/services.js';
import { assertMayServeJobs, requireServingProvider } from '../providers/queries.js';
import { openBookingsOf, takeSlot } from './bays.js';
import { assertOpen, assertParty } from './checks.js';
import { replacePhotos } from './photos.js';

export function assertJobCard(job) {
  if (!isJobCard(job)) throw notFound();
  return job;
}

const definedOf = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** Work that names one of the garage's services goes by that service's name. */
const serviceNameOf = async (tx, garageId, description) =>
  (await findService(tx, garageId, description))?.name ?? description;

export function jobCards(app, jobs) {
  async function timeOf(tx, card, slotStart) {
    const now = app.clock.now();
    if (slotStart) return { origin: 'call', ...(await takeSlot(tx, card, slotStart, now)) };
    const slots = await slotsOfService(tx, card.garageId, card.serviceName);
    const { end } = slotAt(await loadSchedule(tx, card.garageId), now, slots);
    return { origin: 'walk_in', slotStart: now, slotEnd: end };
  }

  /** The plate is only the garage's note: no account or vehicle is looked up by it. */
  async function write(tx, userId, body) {
    const { id: garageId } = await requireServingProvider(tx, userId, 'garage');
    assertMayServeJobs(await lockRow(tx, 'providers', garageId));
    await refuseChangedCreate(tx, userId, 'bookings', body);
    const repeated = await findRepeatedCreate(tx, 'bookings', body.id, ['garageId', garageId]);
    if (repeated && !isJobCard(repeated)) throw conflict('id_taken');
    if (repeated) return repeated;
    const open = openBookingsOf(tx, garageId).where('origin', '!=', 'app');
    if ((await countOf(open)) >= MAX_OPEN_JOB_CARDS) {
      throw conflict('too_many_open_jobs', { params: { limit: MAX_OPEN_JOB_CARDS } });
    }

    const { id = randomUUID(), plate, description, customerName, customerPhone } = body;
    const serviceName = await serviceNameOf(tx, garageId, description);
    const card = { id, garageId, plate, serviceName, description, customerName, customerPhone };
    const time = await timeOf(tx, card, body.slotStart);
    const columns = { ...card, ...time, status: 'accepted', lastOdometerKm: body.odometerKm };
    const job = await jobs.insert(tx, columns, 'provider');
    if (body.photoUrls) await replacePhotos(tx, id, userId, body.photoUrls);
    return job;
  }

  /** Other work may take more slots or fewer. A time that is still to come must have room for them. */
  async function workColumns(tx, job, description) {
    if (!description || description === job.description) return {};
    const serviceName = await serviceNameOf(tx, job.garageId, description);
    const slots = await slotsOfService(tx, job.garageId, serviceName);
    const { end } = slotAt(await loadSchedule(tx, job.garageId), job.slotStart, slots);
    const now = app.clock.now();
    if (end > job.slotEnd && awaitsWork(job) && job.slotStart > now) {
      await takeSlot(tx, { ...job, serviceName }, job.slotStart, now);
    }
    return { description, serviceName, slotEnd: end };
  }

  /** The customer can be corrected at any time; the vehicle and the work until the job ends. */
  async function correct(tx, found, { customerName, customerPhone, ...facts }) {
    const { job, provider } = found;
    const { plate, description, odometerKm, photoUrls } = facts;
    const customer = definedOf({ customerName, customerPhone });
    const hasFacts = Object.keys(definedOf(facts)).length > 0;
    if (!hasFacts && Object.keys(customer).length === 0) return job;
    assertParty(found, 'provider');
    if (hasFacts) assertOpen(job);
    if (photoUrls) await replacePhotos(tx, job.id, provider.userId, photoUrls);
    const vehicle = definedOf({ plate, lastOdometerKm: odometerKm });
    const work = await workColumns(tx, job, description);
    return jobs.update(tx, job, { ...customer, ...vehicle, ...work });
  }

  return { write, correct };
}

/** A garage that closes its account leaves nothing of its customers. */
export async function eraseCustomersOf(tx, garageId) {
  const theirs = tx.selectFrom('bookings').select('id').where('garageId', '=', garageId);
  await tx.deleteFrom('arrivalPhotos').where('bookingId', 'in', theirs).execute();
  await tx
    .updateTable('bookings')
    .set({ customerName: null, customerPhone: null })
    .where('garageId', '=', garageId)
    .execute();
}

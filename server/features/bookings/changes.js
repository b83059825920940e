// Each change takes `found`, the `{ job, provider, parties }` of `jobs.lock`.
import { randomUUID } from 'node:crypto';
import { MAX_BLOCK_DAYS } from '../../../domain/bookings/fields.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { addQuote, answerQuote, mayQuote } from '../../../domain/bookings/quotes.js';
import * as rules from '../../../domain/bookings/statuses.js';
import { addDays } from '../../../domain/dates.js';
import { conflict, forbidden, invalid } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { SERVING_PARTIES } from '../../../domain/undo.js';
import { findService } from '../garages/services.js';
import { findMechanic } from '../mechanics/queries.js';
import { odometerKmOf } from '../records/derived.js';
import { hasBayFor, takeSlot } from './bays.js';
import { assertOpen, assertParty } from './checks.js';
import { completeWork } from './complete.js';

const WHILE_QUOTED = ['quotes', 'endedAt'];

/** A job card need not say again on finishing what it said on arrival. */
function workOn(job, work) {
  if (!isJobCard(job)) return work;
  const { description = job.description, odometerKm = job.lastOdometerKm } = work;
  return { ...work, description, odometerKm };
}

export function bookingChanges(app, jobs, times, clashes) {
  const now = () => app.clock.now();

  const request = (tx, userId, body) =>
    jobs.create(tx, userId, body, async ({ id, provider, vehicle }) => {
      const service = await findService(tx, provider.id, body.serviceName);
      if (!service) throw invalid({ serviceName: 'service_not_offered' });
      const wanted = { id, garageId: provider.id, ownerId: vehicle.ownerId, vehicleId: vehicle.id };
      const slot = await takeSlot(
        tx,
        { ...wanted, serviceName: service.name },
        body.slotStart,
        now(),
      );
      return {
        ...slot,
        status: 'requested',
        serviceName: service.name,
        notes: body.notes,
        year: vehicle.year,
        fuel: vehicle.fuel,
        lastOdometerKm: await odometerKmOf(tx, vehicle),
      };
    });

  /** The column for a job that goes into a bay, or is worked on outside them. */
  async function place(tx, job, outOfBay = false) {
    const isInBay = rules.isStarted(job) && !job.outOfBay;
    if (!outOfBay && !isInBay && !(await hasBayFor(tx, job, now()))) throw conflict('bays_full');
    return { outOfBay: Number(outOfBay) };
  }

  const move = (tx, found, { status, reason, outOfBay, ...work }) =>
    jobs.move(tx, found, status, () => {
      const obstacle = rules.moveObstacle(found.job, status, now());
      if (obstacle) throw conflict(obstacle);
      if (status === 'completed') return completeWork(app, tx, found, workOn(found.job, work));
      if (status === 'in_progress') return place(tx, found.job, outOfBay);
      if (!reason && rules.needsReason(found.job, status)) {
        throw invalid({ reason: 'required' });
      }
      const { clash } = found.job;
      // To accept a request that no longer fits is to keep it.
      if (status === 'accepted' && clash) return { clash: null, keptClash: clash };
      return rules.isOpen({ status }) ? {} : { reason };
    });

  async function assign(tx, found, mechanicId) {
    assertParty(found, 'provider');
    assertOpen(found.job);
    if (mechanicId === found.job.mechanicId) return found.job;
    if (mechanicId && !(await findMechanic(tx, found.job.garageId, mechanicId))) {
      throw invalid({ mechanicId: 'mechanic_not_yours' });
    }
    const booking = await jobs.update(tx, found.job, { mechanicId });
    // The job is no longer theirs to open, so the notice leads to their list.
    const takenOff = { type: 'bookingUnassigned', about: now(), link: 'mechanic', restsOn: [] };
    await jobs.tell(tx, found.job, [{ to: ['mechanic'], ...takenOff }]);
    await jobs.tell(tx, booking, [
      {
        to: ['mechanic'],
        type: 'bookingAssigned',
        about: now(),
        restsOn: ['mechanicId', 'endedAt'],
      },
    ]);
    return booking;
  }

  /** Takes a started job out of its bay or back in, or keeps the bay for it through a date. */
  async function changeBay(tx, { job, parties }, { outOfBay, bayUntil = job.bayUntil }) {
    const isMoved = outOfBay !== undefined && outOfBay !== Boolean(job.outOfBay);
    if (!isMoved && bayUntil === job.bayUntil) return job;
    if (!parties.some((party) => SERVING_PARTIES.includes(party))) throw forbidden();
    if (!rules.isStarted(job)) throw conflict('move_not_allowed');
    if (bayUntil > addDays(dateInTanzania(now()), MAX_BLOCK_DAYS)) {
      throw invalid({ bayUntil: 'block_too_long' });
    }
    const placed = isMoved && (await place(tx, job, outOfBay));
    const booking = await jobs.update(tx, job, { ...placed, bayUntil });
    await (outOfBay ? clashes.relieve : clashes.follow)(tx, job.garageId);
    return booking;
  }

  /** A PATCH: any of a new slot, a move, a change of bay and a mechanic, all or none. */
  async function change(tx, found, { slotStart, mechanicId, bayUntil, ...asked }) {
    let booking = found.job;
    // With a status, the slot is the one that the garage saw: it must not accept another unawares.
    if (slotStart && asked.status && slotStart !== booking.slotStart)
      throw conflict('slot_changed');
    if (slotStart && !asked.status) booking = await times.changeSlot(tx, found, slotStart);
    if (asked.status) booking = await move(tx, { ...found, job: booking }, asked);
    booking = await changeBay(tx, { ...found, job: booking }, { ...asked, bayUntil });
    if (mechanicId !== undefined) await assign(tx, { ...found, job: booking }, mechanicId);
  }

  const saveQuotes = (tx, booking, quotes) =>
    jobs.update(tx, booking, { quotes: JSON.stringify(quotes) });

  async function sendQuote(tx, found, { id = randomUUID(), inPerson, ...quote }) {
    assertParty(found, 'provider');
    const earlier = JSON.parse(found.job.quotes);
    if (earlier.some((sent) => sent.id === id)) return;
    if (!mayQuote(found.job.status)) throw conflict('move_not_allowed');
    const quotes = addQuote(earlier, { id, ...quote }, now());
    const booking = await saveQuotes(tx, found.job, quotes);
    if (inPerson)
      return answer(tx, { ...found, job: booking }, { id, status: 'approved', inPerson });
    const type = earlier.length > 0 ? 'quoteRevised' : 'quoteSent';
    const params = { totalTzs: quotes.at(-1).totalTzs };
    await jobs.tell(tx, booking, [
      { to: ['owner'], type, about: id, params, restsOn: WHILE_QUOTED },
    ]);
  }

  /** An owner who booked in the app answers there: only on a job card can the garage note the answer. */
  async function answer(tx, found, { id, status, inPerson }) {
    assertParty(found, inPerson && isJobCard(found.job) ? 'provider' : 'owner');
    const earlier = JSON.parse(found.job.quotes);
    const quote = earlier.find((sent) => sent.id === id);
    if (quote?.status === status) return;
    assertOpen(found.job);
    const booking = await saveQuotes(
      tx,
      found.job,
      answerQuote(earlier, { id, status, inPerson }, now()),
    );
    const type = status === 'approved' ? 'quoteApproved' : 'quoteDeclined';
    const params = { totalTzs: quote.totalTzs };
    const to = inPerson ? ['mechanic'] : ['provider', 'mechanic'];
    await jobs.tell(tx, booking, [{ to, type, about: id, params, restsOn: WHILE_QUOTED }]);
  }

  return { request, change, sendQuote, answer };
}

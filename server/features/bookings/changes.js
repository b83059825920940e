// Each change takes `found`, the `{ job, provider, parties }` of `jobs.lock`.
import { randomUUID } from 'node:crypto';
import { addQuote, answerQuote, mayQuote } from '../../../domain/bookings/quotes.js';
import * as rules from '../../../domain/bookings/statuses.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { findService } from '../garages/services.js';
import { findMechanic } from '../mechanics/queries.js';
import { odometerKmOf } from '../records/derived.js';
import { takeSlot } from './bays.js';
import { assertOpen, assertParty } from './checks.js';
import { completeWork } from './complete.js';

const WHILE_QUOTED = ['quotes', 'endedAt'];

export function bookingChanges(app, jobs, times) {
  const now = () => app.clock.now();

  const request = (tx, userId, body) =>
    jobs.create(tx, userId, body, async ({ id, provider, vehicle }) => {
      const service = await findService(tx, provider.id, body.serviceName);
      if (!service) throw invalid({ serviceName: 'service_not_offered' });
      const wanted = { id, garageId: provider.id, ownerId: vehicle.ownerId, vehicleId: vehicle.id };
      const slot = await takeSlot(tx, wanted, body.slotStart, now());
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

  const move = (tx, found, { status, reason, ...work }) =>
    jobs.move(tx, found, status, () => {
      const obstacle = rules.moveObstacle(found.job, status, now());
      if (obstacle) throw conflict(obstacle);
      if (status === 'completed') return completeWork(app, tx, found, work);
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

  /** A PATCH: any of a new slot, a move and a mechanic, all or none. */
  async function change(tx, found, { slotStart, mechanicId, ...asked }) {
    let booking = found.job;
    // With a status, the slot is the one that the garage saw: it must not accept another unawares.
    if (slotStart && asked.status && slotStart !== booking.slotStart)
      throw conflict('slot_changed');
    if (slotStart && !asked.status) booking = await times.changeSlot(tx, found, slotStart);
    if (asked.status) booking = await move(tx, { ...found, job: booking }, asked);
    if (mechanicId !== undefined) await assign(tx, { ...found, job: booking }, mechanicId);
  }

  const saveQuotes = (tx, booking, quotes) =>
    jobs.update(tx, booking, { quotes: JSON.stringify(quotes) });

  async function sendQuote(tx, found, { id = randomUUID(), ...quote }) {
    assertParty(found, 'provider');
    const earlier = JSON.parse(found.job.quotes);
    if (earlier.some((sent) => sent.id === id)) return;
    if (!mayQuote(found.job.status)) throw conflict('move_not_allowed');
    const quotes = addQuote(earlier, { id, ...quote }, now());
    const booking = await saveQuotes(tx, found.job, quotes);
    const type = earlier.length > 0 ? 'quoteRevised' : 'quoteSent';
    const params = { totalTzs: quotes.at(-1).totalTzs };
    await jobs.tell(tx, booking, [
      { to: ['owner'], type, about: id, params, restsOn: WHILE_QUOTED },
    ]);
  }

  async function answer(tx, found, { id, status }) {
    assertParty(found, 'owner');
    const earlier = JSON.parse(found.job.quotes);
    const quote = earlier.find((sent) => sent.id === id);
    if (quote?.status === status) return;
    assertOpen(found.job);
    const booking = await saveQuotes(tx, found.job, answerQuote(earlier, { id, status }, now()));
    const type = status === 'approved' ? 'quoteApproved' : 'quoteDeclined';
    const params = { totalTzs: quote.totalTzs };
    await jobs.tell(tx, booking, [
      { to: ['provider', 'mechanic'], type, about: id, params, restsOn: WHILE_QUOTED },
    ]);
  }

  return { request, change, sendQuote, answer };
}

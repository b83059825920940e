// For tests and the demo. Accounts are clients from `server.signUp()` or the demo's `as(…)`.
import { addDays } from '../../domain/dates.js';
import { dateInTanzania } from '../../domain/time.js';
import { addProvider } from './providers.js';
import { addVehicle } from './vehicles.js';

export const SAMPLE_WORK = { costTzs: 95_000, odometerKm: 128_500, description: 'Oil and filter' };
export const SAMPLE_WALK_IN = { plate: 'T907CBA', description: 'Noise in front wheel' };

/** The start of the first free slot from this many days ahead. */
export async function firstFreeSlot(app, account, garageId, daysAhead = 1) {
  const date = addDays(dateInTanzania(app.clock.now()), daysAhead);
  const { items } = await account.must('GET', `/garages/${garageId}/slots?date=${date}`);
  const slot = items.find(({ free }) => free > 0);
  return slot ? slot.start : firstFreeSlot(app, account, garageId, daysAhead + 1);
}

/** Moves a booking through these statuses, and gives it. */
export async function moveBooking(account, booking, ...statuses) {
  let moved = booking;
  for (const status of statuses) {
    const body = status === 'completed' ? { status, ...SAMPLE_WORK } : { status };
    moved = await account.must('PATCH', `/bookings/${booking.id}`, body);
  }
  return moved;
}

/** An approved garage with the usual hours and two bays, and an owner with a vehicle. */
export async function createBookingWorld(server, { ownerFields, operatorFields } = {}) {
  const owner = await server.signUp(ownerFields);
  const operator = await server.signUp(operatorFields);
  const garage = await addProvider(server.app, operator, 'garage');
  const vehicle = await addVehicle(owner, { odometerKm: 128_000 });
  const slotStart = await firstFreeSlot(server.app, owner, garage.id);
  const request = { garageId: garage.id, vehicleId: vehicle.id, serviceName: 'service', slotStart };

  let spares = 0;
  const addSpare = () =>
    addVehicle(owner, { plate: `T${(spares += 1) + 100}SPR`, odometerKm: 128_000 });

  /** A booking that the garage has then moved through `statuses`; of another vehicle if this one is busy. */
  async function book(fields, ...statuses) {
    const { status, body } = await owner.post('/bookings', { ...request, ...fields });
    if (body.reason === 'vehicle_booked') {
      return book({ ...fields, vehicleId: (await addSpare()).id }, ...statuses);
    }
    if (status !== 201) throw new Error(`A sample booking was refused: ${JSON.stringify(body)}`);
    return moveBooking(operator, body, ...statuses);
  }

  /** A job card that the garage has then moved through `statuses`. */
  async function walkIn(fields, ...statuses) {
    const card = await operator.create('/job-cards', { ...SAMPLE_WALK_IN, ...fields });
    return moveBooking(operator, card, ...statuses);
  }
  return { server, owner, operator, garage, vehicle, request, book, walkIn, addSpare };
}

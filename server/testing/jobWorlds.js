// A fresh job of each kind, as `{ owner, provider, url, bodies }`. `bodies` holds what a move needs
// besides its status, and `effects()` reads whatever a move may change outside the job itself.
import { bookingStatuses } from '../../domain/bookings/statuses.js';
import { hireStatuses } from '../../domain/drivers/hire.js';
import { emergencyStatuses } from '../../domain/emergencies/emergency.js';
import { reservationStatuses } from '../../domain/parking/reservations.js';
import { orderStatuses } from '../../domain/parts/orders.js';
import { HOUR, later } from '../../domain/time.js';
import { createBookingWorld, SAMPLE_WORK } from '../samples/bookings.js';
import { addDriver } from '../samples/drivers.js';
import { addResponder, askForHelp } from '../samples/emergencies.js';
import { sampleHire } from '../samples/hires.js';
import { addSampleYard } from '../samples/parking.js';
import { addSupplier, orderOf } from '../samples/parts.js';
import { addVehicle } from '../samples/vehicles.js';

const itemsAt = async (account, url) => (await account.must('GET', url)).items;

async function booking(server) {
  const world = await createBookingWorld(server);
  const { owner, operator: provider, vehicle } = world;
  const url = `/bookings/${(await world.book()).id}`;
  const effects = () => itemsAt(owner, `/service-records?vehicleId=${vehicle.id}`);
  return { ...world, provider, url, effects, bodies: { completed: SAMPLE_WORK } };
}

async function hire(server) {
  const [owner, provider] = [await server.signUp(), await server.signUp()];
  const driver = await addDriver(server.app, provider);
  const fields = { from: 0, sharePapers: true };
  const request = sampleHire(server.app, driver, await addVehicle(owner), fields);
  const url = `/hires/${(await owner.create('/hires', request)).id}`;
  return { owner, provider, url, request, effects: () => itemsAt(provider, '/vehicles') };
}

async function reservation(server) {
  const [owner, provider] = [await server.signUp(), await server.signUp()];
  const yard = await addSampleYard(server.app, provider);
  const start = server.clock.now();
  const vehicleId = (await addVehicle(owner)).id;
  const request = { yardId: yard.id, vehicleId, start, end: later(start, 4 * HOUR) };
  const url = `/reservations/${(await owner.create('/reservations', request)).id}`;
  const effects = async () => [
    await itemsAt(owner, '/payments'),
    await provider.must('GET', '/occupancy'),
  ];
  return { owner, provider, url, request, effects, bodies: { completed: { method: 'cash' } } };
}

async function order(server) {
  const owner = await server.signUp();
  const provider = await addSupplier(server.app, await server.signUp());
  const part = await provider.addPart();
  const request = orderOf([part, part.stock]);
  const url = `/orders/${(await owner.create('/orders', request)).id}`;
  const effects = async () => (await provider.must('GET', `/parts/${part.id}`)).stock;
  return { owner, provider, url, request, effects };
}

async function emergency(server) {
  const provider = await addResponder(server, 1);
  const { owner, url } = await askForHelp(server);
  await provider.must('PATCH', url, { status: 'assigned' });
  return { owner, provider, url, effects: async () => (await provider.offer()) ?? null };
}

/** `first` is the status in which `make(server)` leaves its job. */
export const JOB_WORLDS = {
  booking: { statuses: bookingStatuses, first: 'requested', make: booking },
  hire: { statuses: hireStatuses, first: 'requested', make: hire },
  reservation: { statuses: reservationStatuses, first: 'reserved', make: reservation },
  order: { statuses: orderStatuses, first: 'placed', make: order },
  emergency: { statuses: emergencyStatuses, first: 'assigned', make: emergency },
};

/** Has the provider move the job through these statuses, and gives it. */
export async function moveJob({ provider, url, bodies }, ...statuses) {
  for (const status of statuses) {
    await provider.must('PATCH', url, { status, reason: 'A slip', ...bodies?.[status] });
  }
  return (await provider.get(url)).body;
}

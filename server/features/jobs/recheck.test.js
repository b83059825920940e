import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later } from '../../../domain/time.js';
import { createBookingWorld, moveBooking } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { addSampleYard } from '../../samples/parking.js';
import { addSupplier, orderOf } from '../../samples/parts.js';
import { addApplication, decideAsAdmin } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

const rename = (account, { id }) =>
  account.must('PATCH', `/providers/${id}`, { businessName: 'Sample new name' });

test('a garage being rechecked and its mechanic finish their jobs, and get no new ones', async (t) => {
  const world = await createBookingWorld(await serverFor(t));
  const { server, owner, operator, garage } = world;
  const mechanic = await server.signUp();
  await addMechanic(operator, garage.id, mechanic);
  const booking = await world.book({}, 'accepted');
  await rename(operator, garage);

  assert.equal((await owner.post('/bookings', world.request)).status, 404);
  const [post] = (await operator.must('GET', '/mechanics?as=garage')).items;
  await operator.must('PATCH', `/bookings/${booking.id}`, { mechanicId: post.id });
  assert.equal((await mechanic.must('GET', '/bookings?as=mechanic')).items.length, 1);
  const done = await moveBooking(mechanic, booking, 'in_progress', 'completed');
  assert.equal(done.status, 'completed');
});

test('a yard being rechecked checks a reserved vehicle in', async (t) => {
  const server = await serverFor(t);
  const [owner, operator] = [await server.signUp(), await server.signUp()];
  const yard = await addSampleYard(server.app, operator);
  const start = server.clock.now();
  const stay = { yardId: yard.id, start, end: later(start, HOUR) };
  const vehicleId = (await addVehicle(owner)).id;
  const { code } = await owner.create('/reservations', { ...stay, vehicleId });
  await rename(operator, yard);

  const { id } = await operator.must('GET', `/reservations/by-code?code=${code}`);
  await operator.must('PATCH', `/reservations/${id}`, { status: 'checked_in' });
  await server.clock.advance(HOUR);
  assert.equal((await owner.must('GET', `/reservations/${id}`)).status, 'checked_in');
});

test('a failed recheck cancels the open orders, and applying again opens nothing', async (t) => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const supplier = await addSupplier(server.app, await server.signUp());
  const { id } = await owner.create('/orders', orderOf([await supplier.addPart(), 1]));
  await rename(supplier, supplier.profile);
  await supplier.must('PATCH', `/orders/${id}`, { status: 'confirmed' });
  await supplier.create('/payments', { subjectType: 'order', subjectId: id, method: 'cash' });

  await decideAsAdmin(server.app, supplier.profile, 'The name does not match');
  assert.equal((await owner.must('GET', `/orders/${id}`)).status, 'cancelled');
  await addApplication(server.app, supplier, 'supplier');
  assert.equal((await supplier.get('/orders?as=supplier')).status, 403);
});

// The API as a program calls it that knows only the data model's names, and nothing of the app.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, later } from '../domain/time.js';
import { addDriver } from './samples/drivers.js';
import { addResponder } from './samples/emergencies.js';
import { addSupplier } from './samples/parts.js';
import { addProvider, decideAsAdmin, SINZA } from './samples/providers.js';
import { addVehicle, uploadPhoto } from './samples/vehicles.js';
import { serverFor } from './testing/server.js';
import { openSocket } from './testing/socket.js';

async function setUp(t, options) {
  const server = await serverFor(t, options);
  const [owner, operator] = [await server.signUp(), await server.signUp()];
  const start = server.clock.now();
  const stay = { vehicleId: (await addVehicle(owner)).id, start, end: later(start, 2 * HOUR) };
  return { server, app: server.app, owner, operator, stay };
}

const statusOf = async (reply) => (await reply).status;

test('a yard applies, lists a space, and is paid for its reservation', async (t) => {
  const { app, owner, operator, stay } = await setUp(t);
  const licencePhotoUrl = await uploadPhoto(operator);
  const profile = { role: 'yard', businessName: 'Sample yard', address: 'Sinza', licencePhotoUrl };
  const { id: yardId } = await operator.create('/providers', { ...profile, ...SINZA });
  const space = { yardId, label: 'A1', hourlyRateTzs: 1000, active: true };
  assert.equal(await statusOf(operator.post('/parking-spaces', space)), 403);
  assert.equal(await statusOf(owner.get(`/parking-spaces?yardId=${yardId}`)), 404);
  await decideAsAdmin(app, { id: yardId });
  const { id: spaceId } = await operator.create('/parking-spaces', space);
  await operator.create('/parking-spaces', { ...space, label: 'A2', active: false });
  const elsewhere = { ...space, label: 'A3', yardId: randomUUID() };
  assert.equal(await statusOf(operator.post('/parking-spaces', elsewhere)), 404);

  const { id: reservationId } = await owner.create('/reservations', { spaceId, ...stay });
  assert.equal(await statusOf(owner.post('/reservations', { spaceId, ...stay })), 409);
  const url = `/reservations/${reservationId}`;
  await operator.must('PATCH', url, { status: 'checked_in' });
  const listed = await owner.must('GET', `/parking-spaces?yardId=${yardId}`);
  assert.deepEqual(listed.items, [{ id: spaceId, ...space }]);

  const payment = { reservationId, amountTzs: 1000, method: 'cash' };
  assert.equal((await operator.post('/payments', payment)).body.reason, 'payment_not_due');
  await operator.must('PATCH', url, { status: 'completed', method: 'cash' });
  const { id } = await operator.create('/payments', payment);
  const paidFor = async (query) => (await owner.must('GET', `/payments?${query}`)).items;
  const [paid, ...others] = await paidFor(`reservationId=${reservationId}`);
  assert.deepEqual([paid.id, others], [id, []]);
  assert.deepEqual(await paidFor(`orderId=${randomUUID()}`), []);
});

test('an order and a hire are paid by their own ids, at their own price', async (t) => {
  const { app, owner, operator, stay } = await setUp(t);
  const { profile, addPart } = await addSupplier(app, operator);
  const items = [{ partId: (await addPart({ priceTzs: 5000 })).id, qty: 2 }];
  const order = { supplierId: profile.id, items, delivery: 'pickup' };
  const { id: orderId } = await owner.create('/orders', order);
  await operator.must('PATCH', `/orders/${orderId}`, { status: 'confirmed' });
  assert.equal(await statusOf(owner.post('/orders', order)), 409);
  const payment = { id: randomUUID(), orderId, method: 'card' };
  assert.equal(await statusOf(operator.post('/payments', { ...payment, amountTzs: 9000 })), 409);
  assert.equal(await statusOf(operator.post('/payments', { method: 'card' })), 400);
  const { id, amountTzs } = await operator.create('/payments', payment);
  assert.deepEqual([id, amountTzs], [payment.id, 10_000]);

  const { id: driverId } = await addDriver(app, operator);
  const { id: hireId } = await owner.create('/hires', { driverId, ...stay, pickup: 'Sinza' });
  for (const status of ['accepted', 'active', 'completed']) {
    await operator.must('PATCH', `/hires/${hireId}`, { status });
  }
  assert.equal((await operator.create('/payments', { hireId, method: 'cash' })).hireId, hireId);
  const review = { providerId: driverId, subjectType: 'hire', subjectId: hireId, stars: 4 };
  assert.equal(await statusOf(owner.post('/reviews', review)), 201);
  assert.equal(await statusOf(owner.post('/reviews', review)), 409);
});

test('a responder goes on duty by their profile, and a message needs no `data`', async (t) => {
  const { server, app, owner, operator } = await setUp(t, { listen: true });
  const responder = await addResponder(server);
  const duty = { onDuty: true, lastLat: SINZA.lat, lastLng: SINZA.lng };
  const url = `/providers/${responder.profile.id}`;
  assert.equal(await statusOf(responder.patch(url, { onDuty: true })), 400);
  assert.equal((await responder.must('PATCH', url, duty)).onDuty, true);
  const garage = await addProvider(app, operator, 'garage');
  assert.equal(await statusOf(operator.patch(`/providers/${garage.id}`, duty)), 403);

  const [theirs, mine] = [await openSocket(server, responder), await openSocket(server, owner)];
  await owner.create('/emergencies', SINZA);
  const { requestId } = await theirs.next('emergency.offer');
  assert.equal((await mine.next('emergency.updated')).status, 'searching');
  theirs.socket.send(JSON.stringify({ type: 'offer.accept', requestId }));
  assert.deepEqual(await mine.next('emergency.updated'), { id: requestId, status: 'assigned' });
});

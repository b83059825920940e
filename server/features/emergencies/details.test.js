import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addResponder, askForHelp, kmNorth } from '../../samples/emergencies.js';
import { SINZA } from '../../samples/providers.js';
import { shareVehicle } from '../../samples/sharing.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

test('a driver names the vehicle shared with them, and can correct or clear it', async (t) => {
  const server = await serverFor(t);
  const [boss, driver] = [await server.signUp(), await server.signUp()];
  const shared = await addVehicle(boss, { plate: 'T111AAA' });
  const other = await addVehicle(boss, { plate: 'T222BBB' });
  const own = await addVehicle(driver, { plate: 'T333CCC' });
  await shareVehicle(boss, driver, shared);
  const { id, plate } = await driver.create('/emergencies', { ...SINZA, vehicleId: shared.id });
  assert.equal(plate, 'T111AAA');

  const name = (vehicleId) => driver.patch(`/emergencies/${id}/details`, { vehicleId });
  assert.equal((await name(own.id)).body.plate, 'T333CCC');
  assert.equal((await name(other.id)).status, 404);
  assert.equal((await name(shared.id)).body.plate, 'T111AAA');
  const { body } = await name(null);
  assert.deepEqual([body.vehicleId, body.plate, body.make], [null, null, null]);
});

test("a place goes with its landmark, and never replaces the phone's position", async (t) => {
  const server = await serverFor(t);
  const responder = await addResponder(server, 0);
  const place = { name: 'Kawe', ...kmNorth(5) };
  const { owner, url } = await askForHelp(server, { landmark: 'Bus stand' });
  const correct = (body) => owner.patch(`${url}/details`, body);
  await correct({ landmark: 'Kawe bus stand', place });
  await correct({ vehicleId: null });
  assert.equal((await responder.offer()).distanceKm, 5);
  assert.deepEqual((await correct({ landmark: '' })).body.fields, { landmark: 'required' });
  await correct({ landmark: 'The market' });
  const { distanceKm, landmark } = await responder.offer();
  assert.deepEqual([distanceKm, landmark], [null, 'The market']);

  const located = await askForHelp(server);
  const { body } = await located.owner.patch(`${located.url}/details`, { landmark: 'Kawe', place });
  assert.deepEqual([body.landmark, body.lat, body.placeName], ['Kawe', SINZA.lat, null]);
});

test('an owner with no number gives one, which is shown only while the request is open', async (t) => {
  const server = await serverFor(t);
  const responder = await addResponder(server, 1);
  const { owner, url, move, read } = await askForHelp(server);
  await move(responder, 'assigned');
  const give = (account) => account.patch(`${url}/details`, { callbackPhone: '0754 123 456' });
  const phone = async () => (await read(responder)).owner.phone;
  assert.equal((await give(responder)).status, 404);
  assert.equal(await phone(), null);
  await give(owner);
  assert.equal(await phone(), '+255754123456');
  await move(owner, 'cancelled');
  assert.equal(await phone(), null);
  assert.equal((await give(owner)).body.reason, 'emergency_ended');
});

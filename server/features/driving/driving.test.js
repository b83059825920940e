import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../domain/time.js';
import { createBookingWorld, moveBooking } from '../../samples/bookings.js';
import { makeManager, shareVehicle } from '../../samples/sharing.js';
import { addVehicle, uploadPhoto } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

const JUMA = { name: 'Juma', phone: '0754 123 456', since: '2026-06-01' };
const listOf = async (account, url) => (await account.must('GET', url)).items;
const noticesOf = async (account, start) =>
  (await listOf(account, '/notices')).filter(({ type }) => type.startsWith(start));

async function setUp(t) {
  const server = await serverFor(t);
  const world = await createBookingWorld(server, { ownerFields: { phone: '+255713000111' } });
  const { owner, vehicle } = world;
  const driver = await server.signUp({ displayName: 'Juma', phone: '+255754123456' });
  const manager = await server.signUp();
  await makeManager(server.app, owner.user.id, manager);
  const assign = (fields) =>
    owner.create('/assignments', { vehicleId: vehicle.id, ...JUMA, ...fields });
  return { ...world, server, driver, manager, assign, vehicleId: vehicle.id };
}

test('a number gives no access, and an accepted share links that one driver', async (t) => {
  const { server, owner, driver, vehicle, assign } = await setUp(t);
  const fileUrl = await uploadPhoto(owner);
  const { id, driverUserId } = await assign({ fileUrl, driverUserId: driver.user.id });
  assert.equal(driverUserId, null);
  assert.deepEqual(await listOf(driver, '/assignments'), []);
  assert.deepEqual(await listOf(driver, '/me/owners'), []);

  const relative = await server.signUp();
  await shareVehicle(owner, relative, vehicle);
  await shareVehicle(owner, driver, vehicle);
  assert.equal((await listOf(driver, '/assignments'))[0].fileUrl, fileUrl);
  assert.equal((await listOf(driver, '/me/owners'))[0].phone, '+255713000111');
  assert.deepEqual(await listOf(relative, '/assignments'), []);
  await assert.rejects(relative.must('GET', fileUrl));
  await assert.rejects(driver.must('PATCH', `/assignments/${id}`, { name: 'Changed' }));

  await owner.must('PATCH', `/assignments/${id}`, { name: 'Ali', phone: '0754 999 999' });
  assert.deepEqual(await listOf(driver, '/assignments'), []);
});

test('one person on two vehicles has one licence, and everyone one reminder', async (t) => {
  const { server, owner, driver, manager, vehicle, assign } = await setUp(t);
  const second = await addVehicle(owner, { plate: 'T456DEF' });
  await shareVehicle(owner, driver, vehicle);
  const past = await assign({ since: '2025-01-01', until: '2025-12-31' });
  const first = await assign({ licenceExpiryDate: '2027-01-25' });
  const other = await assign({ vehicleId: second.id });
  const read = ({ id }) => owner.must('GET', `/assignments/${id}`);
  assert.equal((await read(other)).licenceExpiryDate, '2027-01-25');

  await server.clock.advance(7 * DAY);
  for (const account of [owner, manager, driver]) {
    const notices = await noticesOf(await server.signIn(account), 'reminder.');
    assert.deepEqual(
      notices.map(({ type, params, link }) => [type, params.name, link]),
      [['reminder.licence.ahead', 'Juma', `assignments/${first.id}`]],
    );
  }

  const again = await server.signIn(owner);
  await again.must('PATCH', `/assignments/${other.id}`, { licenceExpiryDate: '2032-01-25' });
  await server.clock.advance(MINUTE);
  assert((await noticesOf(again, 'reminder.'))[0].settledAt);
  const due = async () => (await listOf(again, '/reminders')).map((one) => [one.id, one.dueDate]);
  assert.deepEqual(await due(), [[first.id, '2032-01-25']]);
  assert.deepEqual(await again.must('GET', `/assignments/${past.id}`), past);
  await again.must('DELETE', `/vehicles/${vehicle.id}`);
  assert.deepEqual(await due(), [[other.id, '2032-01-25']]);
});

test('a fault tells owner and manager once, and is closed by its booking', async (t) => {
  const { owner, operator, driver, manager, vehicle, vehicleId, request } = await setUp(t);
  await shareVehicle(owner, driver, vehicle);
  const report = { vehicleId, date: '2027-01-01', description: 'Brakes' };
  const url = `/faults/${(await driver.create('/faults', report)).id}`;
  await driver.must('PATCH', url, { description: 'Front brakes' });
  await assert.rejects(driver.must('PATCH', url, { closedOn: '2027-01-02' }));
  for (const account of [owner, manager]) {
    assert.equal((await noticesOf(account, 'faultReported')).length, 1);
  }

  const booking = await owner.create('/bookings', request);
  await owner.must('PATCH', url, { bookingId: booking.id });
  await owner.create('/service-records', { ...report, description: 'Wash' });
  assert.equal((await driver.must('GET', url)).closedOn, null);
  await moveBooking(operator, booking, 'accepted', 'in_progress', 'completed');
  const { closedOn, serviceRecordId } = await driver.must('GET', url);
  assert.equal(closedOn, (await owner.must('GET', `/service-records/${serviceRecordId}`)).date);

  await owner.must('DELETE', `/service-records/${serviceRecordId}`);
  assert.equal((await driver.must('GET', url)).closedOn, null);
});

test('a paper that a driver sends is no cover, and not theirs to accept', async (t) => {
  const { owner, driver, manager, vehicle, vehicleId } = await setUp(t);
  await shareVehicle(owner, driver, vehicle);
  const paper = { vehicleId, fileUrl: await uploadPhoto(driver), expiryDate: '2028-01-01' };
  await assert.rejects(driver.create('/offered-papers', { ...paper, status: 'accepted' }));
  const url = `/offered-papers/${(await driver.create('/offered-papers', paper)).id}`;
  assert.deepEqual(await listOf(owner, '/reminders'), []);
  assert.equal((await noticesOf(owner, 'paperOffered')).length, 1);

  await manager.must('PATCH', url, { status: 'declined' });
  assert.equal((await noticesOf(driver, 'paperAnswered'))[0].params.context, 'declined');
});

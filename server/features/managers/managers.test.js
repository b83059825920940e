import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBookingWorld, moveBooking } from '../../samples/bookings.js';
import { inviteAccount, inviteAndAccept } from '../../samples/invitations.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

const itemsOf = async (account, url) => (await account.must('GET', url)).items;
const noticesOf = async (account) => (await itemsOf(account, '/notices')).map(({ type }) => type);

async function withManager(t) {
  const server = await serverFor(t);
  const world = await createBookingWorld(server, { ownerFields: { displayName: 'Mmiliki' } });
  const manager = await server.signUp({ displayName: 'Karani' });
  await inviteAndAccept(world.owner, manager, { kind: 'manager' });
  return { ...world, manager, url: `/managers/${world.owner.user.id}/${manager.user.id}` };
}

test('one invitation covers present and future vehicles, until either of the two ends it', async (t) => {
  const { owner, manager, url, addSpare } = await withManager(t);
  await addSpare();
  assert.equal((await itemsOf(manager, '/vehicles')).length, 2);
  for (const account of [owner, manager]) {
    const [{ ownerName, displayName }] = await itemsOf(account, '/managers');
    assert.deepEqual([ownerName, displayName], ['Mmiliki', 'Karani']);
  }

  const waiting = await inviteAccount(owner, manager, { kind: 'manager' });
  await owner.must('DELETE', url);
  // Again, as after a lost reply.
  await owner.must('DELETE', url);
  assert.deepEqual(await itemsOf(manager, '/vehicles'), []);
  assert.equal((await manager.get(`/invitations/${waiting.id}`)).status, 404);
  assert.equal((await noticesOf(manager)).filter((type) => type === 'managerRemoved').length, 1);

  await inviteAndAccept(owner, manager, { kind: 'manager' });
  await manager.must('DELETE', url);
  assert.ok((await noticesOf(owner)).includes('managerLeft'));
});

test('a new manager is told of a paper that is already due', async (t) => {
  const server = await serverFor(t);
  const [owner, manager] = [await server.signUp(), await server.signUp()];
  const vehicleId = (await addVehicle(owner)).id;
  await owner.create('/documents', { vehicleId, type: 'insurance', expiryDate: '2027-01-12' });
  await server.clock.advance(3_600_000);
  const [told] = await noticesOf(owner);
  await inviteAndAccept(owner, manager, { kind: 'manager' });
  await server.clock.advance(3_600_000);
  assert.ok((await noticesOf(manager)).includes(told));
});

test("a manager's booking is the owner's, and does not go with the manager", async (t) => {
  const { owner, manager, operator, request, url } = await withManager(t);
  const body = { ...request, id: crypto.randomUUID() };
  const booking = await manager.create('/bookings', body);
  assert.equal(booking.ownerId, owner.user.id);
  assert.equal((await manager.create('/bookings', body)).id, booking.id);
  assert.equal((await owner.post('/bookings', request)).body.reason, 'vehicle_booked');
  await moveBooking(operator, booking, 'accepted');
  for (const account of [owner, manager]) {
    assert.equal((await itemsOf(account, '/bookings?as=owner&state=open'))[0].id, booking.id);
    assert.ok((await noticesOf(account)).includes('bookingAccepted'));
  }

  await manager.must('DELETE', url);
  assert.deepEqual(await itemsOf(manager, '/bookings'), []);
  assert.equal((await manager.get(`/bookings/${booking.id}`)).status, 404);
  await manager.must('DELETE', '/me');
  assert.equal((await owner.must('GET', `/bookings/${booking.id}`)).status, 'accepted');
});

test('a garage calls the manager who booked, for as long as they manage', async (t) => {
  const { server, owner, manager, operator, request, url } = await withManager(t);
  const phone = '+255754000007';
  await server.app.db
    .updateTable('users')
    .set({ phone })
    .where('id', '=', manager.user.id)
    .execute();
  const { id } = await manager.create('/bookings', request);
  const seenBy = async (account) => (await account.must('GET', `/bookings/${id}`)).owner;
  assert.deepEqual(await seenBy(operator), { displayName: 'Karani', phone });
  assert.equal((await seenBy(owner)).displayName, 'Mmiliki');
  await owner.must('DELETE', url);
  assert.deepEqual(await seenBy(operator), { displayName: 'Mmiliki', phone: owner.user.phone });
});

test("a manager's own garage confirms nothing", async (t) => {
  const { owner, operator, book } = await withManager(t);
  await inviteAndAccept(owner, operator, { kind: 'manager' });
  const { recordId } = await book({}, 'accepted', 'in_progress', 'completed');
  assert.equal((await owner.must('GET', `/service-records/${recordId}`)).confirmation, null);
});

test('recent changes name who added, changed and deleted what', async (t) => {
  const { server, owner, manager, vehicle, garage, book, url } = await withManager(t);
  const fields = { vehicleId: vehicle.id, date: '2027-01-01', description: 'Tyres' };
  const path = `/service-records/${(await manager.create('/service-records', fields)).id}`;
  await owner.must('PATCH', path, { costTzs: 5000 });
  await manager.must('DELETE', path);
  await book({}, 'accepted', 'in_progress', 'completed');
  const edit = (id, more) => ({
    ...{ id, group: 'refused', resource: 'service-records', action: 'create' },
    ...{ recordId: crypto.randomUUID(), fields: { ...fields, ...more } },
  });
  await manager.create('/me/sync', { edits: [edit('a'), edit('b', { date: '2099-01-01' })] });
  await owner.must('DELETE', url);

  const changes = await itemsOf(owner, '/me/changes');
  assert.deepEqual(
    changes.map(({ action, displayName, about }) => [action, displayName, about.name]),
    [
      ['create', garage.businessName, 'Oil and filter'],
      ['delete', 'Karani', 'Tyres'],
      ['update', 'Mmiliki', 'Tyres'],
      ['create', 'Karani', 'Tyres'],
    ],
  );
  assert.deepEqual(await itemsOf(owner, `/me/changes?cursor=${changes[1].id}`), changes.slice(2));
  assert.deepEqual(await itemsOf(manager, '/me/changes'), []);

  const { people } = await owner.create('/me/sync', {});
  assert.equal(people, undefined, "a garage's operator is not named");
  await owner.must('DELETE', '/me');
  assert.deepEqual(await server.app.db.selectFrom('recordChanges').selectAll().execute(), []);
});

test("the owner sees a manager's invitation to a driver, which ends with the manager", async (t) => {
  const { server, owner, manager, vehicle, url } = await withManager(t);
  const driver = await server.signUp();
  const subject = { kind: 'vehicle', subjectId: vehicle.id };
  await inviteAccount(manager, driver, subject);
  const sent = `/invitations/sent?${new URLSearchParams(subject)}`;
  assert.equal((await itemsOf(owner, sent)).length, 1);
  await owner.must('DELETE', url);
  assert.deepEqual(await itemsOf(driver, '/invitations'), []);
});

test('several vehicles go in one invitation, which opens only for its contact', async (t) => {
  const { server, owner, manager, vehicle, addSpare } = await withManager(t);
  const driver = await server.signUp();
  const subjectIds = [vehicle.id];
  while (subjectIds.length < 6) subjectIds.push((await addSpare()).id);
  const { id } = await inviteAccount(owner, driver, { kind: 'vehicle', subjectIds });
  const [received, ...others] = await itemsOf(driver, '/invitations');
  assert.deepEqual([received.id, received.subjectIds.length, others], [id, 6, []]);
  assert.match(received.params.plates, /^T 101 SPR, .*T 123 ABC$/);
  assert.deepEqual(await noticesOf(driver), ['invited']);
  assert.deepEqual(await driver.must('GET', `/invitations/${id}`), received);
  assert.equal((await manager.get(`/invitations/${id}`)).status, 404);

  await owner.must('DELETE', `/vehicles/${received.subjectId}`);
  await driver.must('PATCH', `/invitations/${id}`, { status: 'accepted' });
  assert.equal((await itemsOf(driver, '/vehicles')).length, 5);
  assert.deepEqual(await itemsOf(driver, '/invitations'), []);

  const strangers = [(await addVehicle(driver)).id, (await addSpare()).id];
  const mixed = { kind: 'vehicle', subjectIds: strangers, phone: '0700 000 009' };
  assert.equal((await owner.post('/invitations', mixed)).status, 404);
  assert.deepEqual(await server.app.db.selectFrom('invitations').selectAll().execute(), []);
});

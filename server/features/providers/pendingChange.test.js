import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up } from '../../migrations/023-profile-changes.js';
import { moveBooking } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { addProvider, decideAsAdmin } from '../../samples/providers.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { idsAt, worldFor } from '../../testing/bookings.js';
import { addAdmin } from './addAdmin.js';
import { NO_CHANGE } from './pendingChange.js';

const NEW_NAME = 'Sample Official Dealer';

async function setUp(t) {
  const world = await worldFor(t);
  const admin = await world.server.signUp();
  await addAdmin(world.server.app, admin.user.email);
  const edit = (body) => world.operator.must('PATCH', `/providers/${world.garage.id}`, body);
  const listedName = async () =>
    (await world.owner.must('GET', `/garages/${world.garage.id}`)).businessName;
  return { ...world, admin, edit, listedName };
}

test('the approved name and licence stand until an admin approves the new ones', async (t) => {
  const { server, owner, operator, garage, admin, book, edit, listedName } = await setUp(t);
  const photo = await uploadPhoto(operator);
  await edit({ businessName: NEW_NAME, licencePhotoUrl: photo });
  const own = await edit({ address: 'Mwenge' });
  assert.deepEqual(
    [own.licencePhotoUrl, own.pendingChange.licencePhotoUrl],
    [garage.licencePhotoUrl, photo],
  );
  assert.deepEqual(await idsAt(admin, '/admin/providers'), [garage.id]);
  assert.deepEqual([(await admin.get(photo)).status, (await owner.get(photo)).status], [200, 404]);

  await book({}, 'accepted', 'in_progress', 'completed');
  for (const url of ['/service-records', '/bookings', '/notices', `/garages/${garage.id}`]) {
    assert.doesNotMatch(JSON.stringify(await owner.must('GET', url)), /Official/, url);
  }
  const found = () => idsAt(owner, '/garages?lat=-6.8&lng=39.2&q=official');
  assert.deepEqual(await found(), []);

  const approved = await decideAsAdmin(server.app, garage);
  assert.deepEqual([approved.licencePhotoUrl, approved.pendingChange], [photo, null]);
  assert.deepEqual([await listedName(), await found()], [NEW_NAME, [garage.id]]);
});

test('a rejected change cancels nothing, even when the rejection is sent twice', async (t) => {
  const { server, owner, garage, book, edit, listedName } = await setUp(t);
  const booking = await book({}, 'accepted');
  await edit({ businessName: NEW_NAME });
  await decideAsAdmin(server.app, garage, 'The name does not match');
  const after = await decideAsAdmin(server.app, garage, 'The name does not match');
  assert.deepEqual([after.verification, after.pendingChange], ['approved', null]);
  assert.equal(await listedName(), 'Sample garage');
  assert.deepEqual(await idsAt(owner, '/bookings?state=open'), [booking.id]);

  await decideAsAdmin(server.app, garage, 'Closed down');
  assert.deepEqual(await idsAt(owner, '/bookings?state=open'), []);
});

test('sending the approved name again takes the change out of the queue', async (t) => {
  const { admin, edit } = await setUp(t);
  await edit({ businessName: NEW_NAME });
  assert.equal((await edit({ businessName: 'Sample garage' })).pendingChange, null);
  assert.deepEqual(
    [await idsAt(admin, '/admin/providers'), await idsAt(admin, '/notices')],
    [[], []],
  );
});

test('a rename that 0.1.0 left waiting gets its approved name back, and keeps its jobs', async (t) => {
  const { server, owner, operator, garage, request, book, listedName } = await setUp(t);
  const { db } = server.app;
  const mechanic = await server.signUp();
  const { id: mechanicId } = await addMechanic(operator, garage.id, mechanic);
  const booking = await book({}, 'accepted');
  const driver = await addProvider(server.app, await server.signUp(), 'driver');
  await db.schema.dropIndex('providers_nextLicenceFileId').execute();
  for (const column of Object.keys(NO_CHANGE))
    await db.schema.alterTable('providers').dropColumn(column).execute();
  await db
    .updateTable('providers')
    .set({ businessName: NEW_NAME, verification: 'pending' })
    .execute();

  await up(db);
  await server.restart();

  const [own] = (await operator.must('GET', '/providers')).items;
  assert.deepEqual([own.businessName, own.pendingChange.businessName], ['Sample garage', NEW_NAME]);
  assert.equal((await owner.post('/bookings', request)).status, 404);
  await operator.must('PATCH', `/bookings/${booking.id}`, { mechanicId });
  await moveBooking(mechanic, booking, 'in_progress');
  await decideAsAdmin(server.app, garage, 'The name does not match');
  assert.equal(await listedName(), 'Sample garage');
  assert.deepEqual(await idsAt(mechanic, '/bookings?as=mechanic&state=open'), [booking.id]);
  // The classes and expiry date that were approved are lost, so nothing can stand.
  assert.equal((await decideAsAdmin(server.app, driver, 'Unreadable')).verification, 'rejected');
});

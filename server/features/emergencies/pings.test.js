import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { addResponder, askForHelp, kmNorth } from '../../samples/emergencies.js';
import { serverFor } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';

const storedPings = ({ app }) => app.db.selectFrom('locationPings').selectAll().execute();

test('pings reach only the two, are refused after the end, and go after an hour', async (t) => {
  const server = await serverFor(t, { listen: true });
  const [decliner, responder] = [await addResponder(server, 1), await addResponder(server, 4)];
  const ofDecliner = await openSocket(server, decliner);
  const ofResponder = await openSocket(server, responder);
  const request = await askForHelp(server);
  const ofOwner = await openSocket(server, request.owner);
  const requestId = request.id;

  const offer = await ofDecliner.next('emergency.offer');
  assert.ok(!JSON.stringify(offer).includes(String(request.lng)), 'an offer holds no position');
  assert.equal((await decliner.get(request.url)).status, 404);
  ofDecliner.send('offer.decline', { requestId });
  await ofResponder.next('emergency.offer');
  ofResponder.send('offer.accept', { requestId });
  assert.equal((await ofOwner.next('emergency.updated')).status, 'assigned');
  assert.equal((await request.read()).distanceKm, 4);

  ofOwner.send('location.ping', { requestId, ...kmNorth(1) });
  assert.equal((await ofResponder.next('location.ping')).lat, kmNorth(1).lat);
  await request.ping(responder, 3);
  assert.equal((await ofOwner.next('location.ping')).lat, kmNorth(3).lat);
  assert.equal((await request.read(responder)).distanceKm, 2);
  ofDecliner.send('location.ping', { requestId, ...kmNorth(9) });
  assert.equal((await ofDecliner.next('error')).reason, 'not_found');
  assert.ok(!ofDecliner.received.some(({ type }) => type === 'location.ping'));

  const review = { subjectType: 'emergency', subjectId: requestId, stars: 5 };
  assert.equal((await request.owner.post('/reviews', review)).status, 409);
  assert.equal((await request.move(request.owner, 'en_route')).status, 403);
  for (const status of ['en_route', 'on_site', 'resolved']) await request.move(responder, status);
  await request.owner.create('/reviews', review);

  ofOwner.send('location.ping', { requestId, ...kmNorth(2) });
  assert.equal((await ofOwner.next('error')).reason, 'emergency_ended');
  assert.equal((await request.ping(responder, 0)).status, 409);
  const { lat, ownerPosition } = await request.read(responder);
  assert.deepEqual([lat, ownerPosition], [null, null]);
  assert.equal((await request.read()).responderPosition, null);

  await server.clock.advance(HOUR - MINUTE);
  assert.equal((await storedPings(server)).length, 2);
  await server.clock.advance(MINUTE);
  assert.deepEqual(await storedPings(server), []);
});

test('deleting an account cancels its request and forgets where it was', async (t) => {
  const server = await serverFor(t);
  const responder = await addResponder(server, 1);
  const request = await askForHelp(server, { ...kmNorth(0), landmark: 'My gate' });
  await request.move(responder, 'assigned');
  await request.ping(request.owner, 0);
  await request.owner.must('DELETE', '/me');
  const row = await server.app.db.selectFrom('emergencies').selectAll().executeTakeFirst();
  assert.deepEqual([row.status, row.lat, row.landmark], ['cancelled', null, null]);
  const kept = await storedPings(server);
  assert.ok(kept.every(({ userId }) => userId === responder.user.id));
});

test("the demo's responder starts off duty, and once on sees a request through", async (t) => {
  const server = await serverFor(t, { demo: true });
  const request = await askForHelp(server);
  assert.equal(request.status, 'unassigned');
  await request.owner.must('PATCH', '/demo/responder', { onDuty: true });
  await request.move(request.owner, 'searching');
  for (let step = 0; step < 5; step++) await server.clock.advance(20_000);
  const statuses = (await request.read()).steps.map(({ status }) => status);
  assert.equal(statuses.join(), 'unassigned,searching,assigned,en_route,on_site,resolved');
});

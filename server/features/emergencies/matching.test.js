import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../../domain/time.js';
import { addResponder, askForHelp } from '../../samples/emergencies.js';
import { clientFor } from '../../samples/localClient.js';
import { decideAsAdmin, SINZA } from '../../samples/providers.js';
import { serverFor } from '../../testing/server.js';

const refusalOf = ({ status, body }) => `${status} ${body.reason}`;
const statusOf = async (request) => (await request.read()).status;

async function addResponders(server, ...distances) {
  const responders = [];
  for (const km of distances) responders.push(await addResponder(server, km));
  return responders;
}

/** The places in `responders` of those who hold an offer. */
async function holders(responders) {
  const offers = await Promise.all(responders.map(({ offer }) => offer()));
  return offers.flatMap((offer, index) => (offer ? [index] : []));
}

test('with no candidate a request is unassigned at once, and a retry finds a newcomer', async (t) => {
  const server = await serverFor(t);
  await addResponder(server, 1);
  await server.clock.advance(5 * MINUTE + SECOND);
  await decideAsAdmin(server.app, (await addResponder(server, 1)).profile, 'Withdrawn');
  const offDuty = await addResponder(server);
  await offDuty.must('PATCH', '/responder', SINZA);

  const request = await askForHelp(server);
  assert.deepEqual([request.status, request.type], ['unassigned', 'other']);
  assert.equal((await request.move(request.owner, 'searching')).body.status, 'unassigned');
  await offDuty.goOnDuty(2);
  assert.equal(
    (await offDuty.create('/emergencies', SINZA)).status,
    'unassigned',
    'not to oneself',
  );
  assert.equal((await request.move(request.owner, 'searching')).body.status, 'searching');
  assert.equal((await offDuty.offer()).distanceKm, 2);
});

test('offers go nearest first, one at a time, and five declines end the search', async (t) => {
  const server = await serverFor(t);
  const responders = await addResponders(server, 6, 5, 4, 3, 2, 1);
  const request = await askForHelp(server);
  for (const index of [5, 4, 3, 2, 1]) {
    assert.deepEqual(await holders(responders), [index]);
    assert.equal((await request.decline(responders[index])).status, 204);
    assert.equal((await request.decline(responders[index])).status, 204, 'a repeat counts once');
  }
  assert.equal(await statusOf(request), 'unassigned');
  assert.deepEqual(await holders(responders), []);
  await request.move(request.owner, 'searching');
  assert.deepEqual(await holders(responders), [5]);
});

test('a missed offer comes round again, newcomers join, and ten minutes end it', async (t) => {
  const server = await serverFor(t);
  const responders = await addResponders(server, 1, 2, undefined);
  const request = await askForHelp(server);
  const turns = [];
  for (let turn = 0; turn < 20; turn++) {
    turns.push(...(await holders(responders)));
    if (turn === 3) await responders[2].goOnDuty(3);
    await Promise.all(responders.slice(0, 2).map((responder) => responder.goOnDuty()));
    assert.equal(await statusOf(request), 'searching');
    await server.clock.advance(30 * SECOND);
    if (turn > 0) continue;
    assert.equal(refusalOf(await request.move(responders[0], 'assigned')), '409 offer_ended');
  }
  assert.deepEqual(turns.slice(0, 9), [0, 1, 0, 1, 2, 2, 0, 1, 2]);
  assert.equal(await statusOf(request), 'unassigned');
  assert.deepEqual(await holders(responders), []);
  await server.clock.advance(HOUR);
  assert.equal(await statusOf(request), 'cancelled');
});

test('the owner hears when all on duty have declined, and the search stays open', async (t) => {
  const server = await serverFor(t);
  const [first, second, late] = await addResponders(server, 1, 2, undefined);
  const request = await askForHelp(server);
  const state = async () => {
    const { status, allDeclined } = await request.read();
    return [status, allDeclined];
  };
  await request.decline(first);
  assert.deepEqual(await state(), ['searching', false]);
  await request.decline(second);
  assert.deepEqual(await state(), ['searching', true]);
  await late.goOnDuty(3);
  await server.clock.advance(SECOND);
  assert.deepEqual(await state(), ['searching', false]);
  assert.equal((await late.offer()).requestId, request.id);
});

test('duty outlives a sign-out on another device, and says when it is stale', async (t) => {
  const server = await serverFor(t);
  const responder = await addResponder(server, 1);
  const getsOffers = async () => (await responder.must('GET', '/responder')).getsOffers;
  const { refreshToken } = await clientFor(server.app, responder.user);
  await responder.must('POST', '/auth/sign-out', { refreshToken });
  await server.clock.advance(5 * MINUTE);
  assert.equal(await getsOffers(), true);
  await server.clock.advance(SECOND);
  assert.equal(await getsOffers(), false);
  await responder.must('PATCH', '/responder', SINZA);
  assert.equal(await getsOffers(), true);
});

test('a busy responder gets no second offer until free', async (t) => {
  const server = await serverFor(t);
  const responder = await addResponder(server, 1);
  const both = await Promise.all([askForHelp(server), askForHelp(server)]);
  const { requestId } = await responder.offer();
  const [first, second] = both[0].id === requestId ? both : both.reverse();
  assert.equal((await second.move(responder, 'assigned')).status, 404);
  await first.move(responder, 'assigned');
  await server.clock.advance(MINUTE);
  assert.equal(await responder.offer(), null);
  await first.move(first.owner, 'cancelled');
  await server.clock.advance(SECOND);
  assert.equal((await responder.offer()).requestId, second.id);
  await second.move(second.owner, 'cancelled');
  assert.equal(await responder.offer(), null);
  assert.equal(refusalOf(await second.move(responder, 'assigned')), '409 offer_ended');
});

test('of two racing accepts one wins', async (t) => {
  const server = await serverFor(t);
  const responders = await addResponders(server, 1, 2);
  for (let round = 0; round < 5; round++) {
    const request = await askForHelp(server);
    await server.clock.advance(30 * SECOND);
    const racers = [...responders, ...responders];
    const answers = await Promise.all(racers.map((racer) => request.move(racer, 'assigned')));
    assert.deepEqual(
      answers.map(({ status }) => status),
      [409, 200, 409, 200],
    );
    const { responderId, steps } = await request.read();
    assert.deepEqual([responderId, steps.length], [responders[1].profile.id, 2]);
    await request.move(request.owner, 'cancelled');
  }
});

test('an offer survives a restart, and one that ran out meanwhile moves on', async (t) => {
  const server = await serverFor(t);
  const responders = await addResponders(server, 1, 2);
  const request = await askForHelp(server);
  const startedAt = Date.parse(server.clock.now());
  await server.restart({ at: startedAt + 10 * SECOND });
  assert.equal((await responders[0].offer()).msLeft, 20 * SECOND);
  await server.restart({ at: startedAt + MINUTE });
  assert.equal(refusalOf(await request.move(responders[0], 'assigned')), '409 offer_ended');
  await server.clock.advance(0);
  assert.equal((await request.move(responders[1], 'assigned')).body.status, 'assigned');
});

for (const [how, leave] of Object.entries({
  'hands it back': (responder, request) => request.move(responder, 'searching'),
  'goes off duty': (responder) => responder.patch('/responder', { onDuty: false }),
  'signs out': (responder) =>
    responder.post('/auth/sign-out', { refreshToken: responder.refreshToken }),
  'signs out everywhere': (responder) => responder.post('/auth/sign-out-everywhere'),
  'is withdrawn': ({ profile }, _, server) => decideAsAdmin(server.app, profile, 'Withdrawn'),
  'deletes their account': (responder) => responder.delete('/me'),
})) {
  test(`the search starts again when the responder ${how}`, async (t) => {
    const server = await serverFor(t);
    const [first, second] = await addResponders(server, 1, 2);
    const request = await askForHelp(server);
    await request.move(first, 'assigned');
    await request.move(first, 'en_route');
    assert.ok(!((await leave(first, request, server)).status >= 400));
    await server.clock.advance(SECOND);
    const { status, provider, responderPosition } = await request.read();
    assert.deepEqual([status, provider, responderPosition], ['searching', null, null]);
    assert.equal((await second.offer()).requestId, request.id);
    assert.ok((await first.get(request.url)).status > 400);
  });
}

test('a landmark counts as a place once confirmed; until then the latest seen is first', async (t) => {
  const server = await serverFor(t);
  const responders = await addResponders(server, 1, 380);
  await server.clock.advance(SECOND);
  responders.push(await addResponder(server, -50));
  const known = await askForHelp(server, {
    landmark: 'Fuel station in Moshi',
    place: { name: 'Moshi', lat: -3.35, lng: 37.33 },
  });
  assert.equal(known.placeName, 'Moshi');
  assert.deepEqual(await holders(responders), [1]);
  const unknown = await askForHelp(server, { landmark: 'Morogoro Road near Ubungo' });
  const { requestId, distanceKm, landmark } = await responders[2].offer();
  assert.deepEqual(
    [requestId, distanceKm, landmark],
    [unknown.id, null, 'Morogoro Road near Ubungo'],
  );
  const fieldsOf = async (body) => (await known.owner.post('/emergencies', body)).body.fields;
  assert.deepEqual(await fieldsOf({ landmark: ' ' }), { landmark: 'required' });
  assert.deepEqual(await fieldsOf({ lat: -6 }), { lng: 'required' });
});

test('an owner has one open request, however often they tap', async (t) => {
  const server = await serverFor(t);
  const { owner, read } = await askForHelp(server);
  await addResponder(server, 1);
  const bodies = [randomUUID(), randomUUID()].map((id) => ({ id, ...SINZA }));
  const answers = await Promise.all(
    [...bodies, ...bodies].map((body) => owner.post('/emergencies', body)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 409, 409]);
  assert.equal((await owner.must('GET', '/emergencies?state=open')).items.length, 1);
  assert.equal((await read()).status, 'cancelled', 'the one that found nobody gave way');
});

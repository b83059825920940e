import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { moveBooking, SAMPLE_WALK_IN } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { assertRefused, idsAt, noticeTypes, worldFor } from '../../testing/bookings.js';

const CUSTOMER = { customerName: 'Sample customer', customerPhone: '+255700000301' };
const QUOTE = { items: [{ description: 'Bearing', amountTzs: 50_000 }] };

test('a walk-in needs a plate and the work, and finishes on what it said', async (t) => {
  const { operator, book } = await worldFor(t);
  const body = { id: randomUUID(), plate: 't 907-cba', description: 'Horn', odometerKm: '90,000' };
  const [card] = await Promise.all([1, 2].map(() => operator.create('/job-cards', body)));
  assert.deepEqual(
    [card.plate, card.status, card.origin, card.ownerId, card.vehicleId],
    ['T907CBA', 'accepted', 'walk_in', null, null],
  );
  const booking = await book();
  assert.deepEqual(await idsAt(operator, '/job-cards'), [card.id]);
  await assertRefused(operator.get(`/job-cards/${booking.id}`), 404, 'not_found');

  const url = `/job-cards/${card.id}`;
  await operator.must('PATCH', url, { status: 'in_progress', customerPhone: '0700 000 301' });
  const done = await operator.must('PATCH', url, { status: 'completed', costTzs: 30_000 });
  assert.deepEqual(
    [done.description, done.odometerKm, done.customerPhone],
    ['Horn', 90_000, CUSTOMER.customerPhone],
  );
  await assertRefused(operator.patch(url, { plate: 'T1AAA' }), 409, 'move_not_allowed');
  const undone = await operator.must('POST', `/bookings/${card.id}/undo`, { status: 'completed' });
  assert.deepEqual([undone.status, undone.costTzs], ['in_progress', null]);
});

test('a plate alone links a walk-in to nobody, and tells nobody', async (t) => {
  const { owner, operator, vehicle, walkIn, book } = await worldFor(t);
  const card = await walkIn({ plate: vehicle.plate }, 'in_progress', 'completed');
  assert.deepEqual(await noticeTypes(owner), []);
  assert.deepEqual(await noticeTypes(operator), ['providerDecided']);
  assert.deepEqual(
    [await idsAt(owner, '/bookings'), await idsAt(owner, '/service-records')],
    [[], []],
  );
  const pastWork = `/bookings/${(await book()).id}/past-work`;
  assert.deepEqual(
    [await idsAt(owner, pastWork), await idsAt(operator, pastWork)],
    [[], [card.id]],
  );
});

test('a returning plate brings its last customer, and is found by its digits or last letters', async (t) => {
  const { server, operator, garage, walkIn } = await worldFor(t);
  const first = await walkIn(CUSTOMER, 'in_progress', 'completed');
  await server.clock.advance(1000);
  const second = await walkIn();
  await walkIn({ plate: 'T908CBA' });
  const site = `/garages/${garage.id}`;
  const { pastWork, ...known } = await operator.must('GET', `${site}/known-plate?plate=t907+cba`);
  assert.deepEqual(known, { ...CUSTOMER, plate: 'T907CBA', openJobId: second.id });
  assert.deepEqual(
    pastWork.map(({ id }) => id),
    [first.id],
  );
  for (const typed of ['907', 't907', 'T907CBA', '907 cba']) {
    const found = await idsAt(operator, `${site}/bookings/search?plate=${typed}`);
    assert.deepEqual(found, [second.id, first.id]);
  }
  const { id } = await walkIn({ plate: 'MC318DWA' });
  for (const typed of ['dwa', 'DW']) {
    assert.deepEqual(await idsAt(operator, `${site}/bookings/search?plate=${typed}`), [id]);
  }
});

test('its mechanic sees a walk-in and its photos, and cannot correct it', async (t) => {
  const { server, operator, garage, walkIn } = await worldFor(t);
  const mechanic = await server.signUp();
  const { id: mechanicId } = await addMechanic(operator, garage.id, mechanic);
  const photoUrls = [await uploadPhoto(operator)];
  const card = await walkIn({ photoUrls });
  const url = `/job-cards/${card.id}`;
  assert.equal((await mechanic.get(photoUrls[0])).status, 404);
  await operator.must('PATCH', url, { mechanicId });
  assert.deepEqual(await idsAt(mechanic, '/bookings?as=mechanic'), [card.id]);
  assert.equal((await mechanic.get(photoUrls[0])).status, 200);
  assert.equal((await mechanic.patch(url, CUSTOMER)).status, 403);
  assert.deepEqual((await moveBooking(mechanic, card, 'in_progress')).photoUrls, photoUrls);
  const anothers = { ...SAMPLE_WALK_IN, photoUrls: [await uploadPhoto(mechanic)] };
  await assertRefused(operator.post('/job-cards', anothers), 400, 'file_missing');
});

test('a quote is agreed in person on a job card, and never for an owner who booked', async (t) => {
  const { operator, walkIn, book } = await worldFor(t);
  const card = await walkIn({ odometerKm: 1000 }, 'in_progress');
  const url = `/bookings/${card.id}`;
  const { quotes } = await operator.create(`${url}/quotes`, QUOTE);
  const finish = (costTzs) => operator.patch(url, { status: 'completed', costTzs });
  await assertRefused(finish(50_000), 409, 'quote_unanswered');
  const answer = { status: 'approved', inPerson: true };
  const agreed = await operator.must('PATCH', `${url}/quotes/${quotes[0].id}`, answer);
  assert.equal(agreed.quotes[0].inPerson, true);
  await assertRefused(finish(50_001), 400, 'over_approved_quote');

  const booking = await book({}, 'accepted');
  const forced = await operator.post(`/bookings/${booking.id}/quotes`, {
    ...QUOTE,
    inPerson: true,
  });
  assert.equal(forced.status, 403);
});

test('a walk-in waits for days, while a call that never came ends', async (t) => {
  const { server, operator, request, walkIn } = await worldFor(t);
  const waiting = await walkIn();
  await walkIn({ plate: 'T1AAA', slotStart: request.slotStart });
  await server.clock.advance(4 * DAY);
  assert.deepEqual(await idsAt(operator, '/job-cards?state=open'), [waiting.id]);
});

test('a complaint is not taken for work done, and a service is', async (t) => {
  const { operator, walkIn } = await worldFor(t);
  async function kindsOf(description) {
    const { id } = await walkIn({ description }, 'in_progress', 'completed');
    return (await operator.must('GET', `/bookings/${id}/attestation`)).items.at(-1).kinds;
  }
  assert.deepEqual(await kindsOf('Noise in front wheel'), ['oil_change']);
  assert.deepEqual(await kindsOf('service'), ['service', 'oil_change']);
});

test('a dead odometer does not keep a job from its bill', async (t) => {
  const { operator, walkIn, book } = await worldFor(t);
  const jobs = [
    [await walkIn({}, 'in_progress'), undefined],
    [await book({}, 'accepted', 'in_progress'), undefined],
    [await walkIn({ odometerKm: 5 }, 'in_progress'), ''],
  ];
  for (const [{ id }, odometerKm] of jobs) {
    const finish = { status: 'completed', costTzs: 5_000, description: 'Horn', odometerKm };
    const done = await operator.must('PATCH', `/bookings/${id}`, finish);
    assert.deepEqual([done.odometerKm, done.balanceTzs], [null, 5_000]);
  }
});

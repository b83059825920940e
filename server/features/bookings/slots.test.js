import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_OPEN_BOOKINGS } from '../../../domain/bookings/fields.js';
import { instantInTanzania } from '../../../domain/time.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { assertRefused, idsAt, noticeTypes, worldFor } from '../../testing/bookings.js';

const thursday = (time) => instantInTanzania('2027-01-07', time);

async function freeOn({ owner, garage }, date = '2027-01-07') {
  const { items } = await owner.must('GET', `/garages/${garage.id}/slots?date=${date}`);
  return items.map(({ free }) => free).join('');
}

test('50 owners who race for a slot with 2 bays make 2 bookings', async (t) => {
  const world = await worldFor(t);
  const rivals = [];
  while (rivals.length < 50) {
    const owner = await world.server.signUp();
    rivals.push({ owner, vehicleId: (await addVehicle(owner)).id });
  }
  const replies = await Promise.all(
    rivals.map(({ owner, vehicleId }) => owner.post('/bookings', { ...world.request, vehicleId })),
  );
  const outcomes = replies.map(({ status, body }) => `${status} ${body.reason}`).sort();
  assert.deepEqual(outcomes, [...Array(2).fill('201 null'), ...Array(48).fill('409 slot_taken')]);
  assert.equal((await idsAt(world.operator, '/bookings')).length, 2);
  assert.equal(await freeOn(world), '022222222');
});

test('new requests, moves and blocks that race for the last bay have one winner', async (t) => {
  const { owner, operator, garage, request, book, addSpare } = await worldFor(t);
  await book({ vehicleId: (await addSpare()).id });
  const { id: vehicleId } = await addSpare();
  const elsewhere = await book({ slotStart: thursday('12:00') });
  const replies = await Promise.all([
    owner.patch(`/bookings/${elsewhere.id}`, { slotStart: request.slotStart }),
    operator.post(`/garages/${garage.id}/blocks`, {
      start: thursday('08:30'),
      end: thursday('09:00'),
    }),
    owner.post('/bookings', { ...request, vehicleId }),
  ]);
  assert.deepEqual(replies.map(({ status }) => status === 409).sort(), [false, true, true]);
});

test('a repeated request makes one booking and one notice', async (t) => {
  const { owner, operator, request } = await worldFor(t);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => owner.create('/bookings', { ...request, id })));
  assert.deepEqual(await idsAt(owner, '/bookings'), [id]);
  const types = await noticeTypes(operator);
  assert.equal(types.filter((type) => type === 'bookingRequested').length, 1);
});

test('past, closed, off-grid and distant times are neither offered nor taken', async (t) => {
  const world = await worldFor(t);
  const { server, owner, operator, garage, request } = world;
  await operator.must('PATCH', `/garages/${garage.id}`, { closedDays: ['2027-01-12'] });
  for (const [date, time, code, offered] of [
    ['2027-01-05', '09:00', 'slot_past', ''],
    ['2027-01-06', '10:00', 'slot_past', '222222'],
    ['2027-01-07', '08:30', 'slot_closed', '222222222'],
    ['2027-01-07', '17:00', 'slot_closed', '222222222'],
    ['2027-01-10', '09:00', 'slot_closed', ''],
    ['2027-01-12', '09:00', 'slot_closed', ''],
    ['2027-03-08', '09:00', 'slot_too_far', ''],
  ]) {
    const slotStart = `${date}T${time}:00+03:00`;
    await assertRefused(owner.post('/bookings', { ...request, slotStart }), 400, code);
    assert.equal(await freeOn(world, date), offered);
  }
  const painting = { ...request, serviceName: 'bodywork' };
  await assertRefused(owner.post('/bookings', painting), 400, 'service_not_offered');
  await decideAsAdmin(server.app, garage, 'Licence expired');
  await assertRefused(owner.post('/bookings', request), 404, 'not_found');
});

test('a bay comes back when a booking moves or ends, and a block holds one', async (t) => {
  const world = await worldFor(t);
  const { owner, operator, garage, book } = world;
  const [moved, declined] = [await book(), await book()];
  await owner.must('PATCH', `/bookings/${moved.id}`, { slotStart: thursday('10:00') });
  assert.equal(await freeOn(world), '121222222');
  await operator.must('PATCH', `/bookings/${declined.id}`, { status: 'declined', reason: 'Full' });

  const blocks = `/garages/${garage.id}/blocks`;
  const repair = { id: randomUUID(), start: thursday('09:30'), end: thursday('13:00') };
  await Promise.all([operator.create(blocks, repair), operator.create(blocks, repair)]);
  assert.equal(await freeOn(world), '210112222');
  await assertRefused(operator.post(blocks, { end: thursday('10:15') }), 409, 'no_bay_free');
  const backwards = { start: repair.end, end: repair.start };
  await assertRefused(operator.post(blocks, backwards), 400, 'block_ends_too_early');
  await operator.must('DELETE', `${blocks}/${repair.id}`);
  assert.equal(await freeOn(world), '221222222');
});

test('new hours or fewer bays cancel nothing, and held slots still count', async (t) => {
  const world = await worldFor(t);
  const { owner, operator, garage, book } = world;
  const slotStart = thursday('09:00');
  const held = [await book({ slotStart }, 'accepted'), await book({ slotStart })];
  await operator.must('PATCH', `/garages/${garage.id}`, { slotMinutes: 90, bays: 1 });
  assert.equal(await freeOn(world), '001111');
  await operator.must('PATCH', `/garages/${garage.id}`, { closedDays: ['2027-01-07'] });
  assert.equal((await idsAt(owner, '/bookings?state=open')).length, held.length);
});

test('one owner cannot hold every slot', async (t) => {
  const { owner, operator, garage, request, addSpare } = await worldFor(t);
  await operator.must('PATCH', `/garages/${garage.id}`, { bays: 50 });
  const vehicles = await Promise.all(Array.from({ length: 25 }, addSpare));
  const tries = vehicles.map(({ id }) => owner.post('/bookings', { ...request, vehicleId: id }));
  const refused = (await Promise.all(tries)).filter(({ status }) => status !== 201);
  assert.equal(refused.length, 25 - MAX_OPEN_BOOKINGS);
  await assertRefused(refused[0], 409, 'too_many_open_jobs');
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isConfirmed } from '../../../domain/history/attestation.js';
import { DAY } from '../../../domain/time.js';
import { moveBooking, SAMPLE_WORK } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { addProvider } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { assertRefused, idsAt, worldFor } from '../../testing/bookings.js';

const WHOLE_WAY = ['accepted', 'in_progress', 'completed'];

const recordsOf = async (owner, vehicle) =>
  (await owner.must('GET', `/service-records?vehicleId=${vehicle.id}`)).items;

async function startedJob(t) {
  const world = await worldFor(t);
  const booking = await world.book({}, 'accepted', 'in_progress');
  const url = `/bookings/${booking.id}`;
  return {
    ...world,
    booking,
    url,
    complete: (fields) =>
      world.operator.patch(url, { status: 'completed', ...SAMPLE_WORK, ...fields }),
    answer: (id, status, account = world.owner) => account.patch(`${url}/quotes/${id}`, { status }),
    async quote(amountTzs, id = randomUUID()) {
      const items = [{ description: 'Pads', amountTzs }];
      await world.operator.create(`${url}/quotes`, { id, items });
      return id;
    },
  };
}

test('completing many times at once makes one confirmed record', async (t) => {
  const { owner, operator, garage, vehicle, booking, complete } = await startedJob(t);
  await assertRefused(complete({ costTzs: undefined }), 400, 'required');
  assert.deepEqual(await recordsOf(owner, vehicle), []);

  const [{ body }] = await Promise.all([1, 2, 3, 4].map(() => complete({ costTzs: '95,000/=' })));
  const named = { garageId: garage.id, garageName: 'Sample garage' };
  const records = await recordsOf(owner, vehicle);
  const [{ createdAt }] = records;
  assert.equal(createdAt.slice(0, 19), body.endedAt.slice(0, 19));
  assert.deepEqual(records, [
    {
      ...SAMPLE_WORK,
      ...named,
      id: body.recordId,
      vehicleId: vehicle.id,
      bookingId: booking.id,
      date: '2027-01-06',
      kinds: ['service', 'oil_change'],
      confirmation: { ...named, plate: 'T123ABC' },
      attestation: {
        ...{ ...named, plate: 'T123ABC', make: vehicle.make, model: vehicle.model },
        ...{ date: '2027-01-06', odometerKm: SAMPLE_WORK.odometerKm, correction: null },
        ...{ description: SAMPLE_WORK.description, kinds: ['service', 'oil_change'] },
      },
      ...{
        createdBy: operator.user.id,
        createdAt,
        updatedBy: operator.user.id,
        updatedAt: createdAt,
      },
    },
  ]);
});

test('a completion that fails leaves no record', async (t) => {
  const { server, owner, vehicle, url, complete } = await startedJob(t);
  server.app.notices.send = () => Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' }));
  server.app.log.level = 'silent';
  assert.ok((await complete()).status >= 500);
  assert.deepEqual(await recordsOf(owner, vehicle), []);
  assert.equal((await owner.must('GET', url)).status, 'in_progress');
});

test('once quoted, a booking finishes only within the last approved total', async (t) => {
  const { operator, complete, quote, answer } = await startedJob(t);
  const refused = await quote(50_000);
  await assertRefused(complete(), 409, 'quote_unanswered');
  await assertRefused(answer(refused, 'approved', operator), 403, 'forbidden');
  await answer(refused, 'declined');
  await assertRefused(answer(refused, 'approved'), 409, 'quote_closed');
  await assertRefused(complete({ costTzs: 0 }), 409, 'no_approved_quote');

  const [replaced, agreed] = [await quote(60_000), await quote(80_000)];
  await assertRefused(answer(replaced, 'approved'), 409, 'quote_replaced');
  await answer(agreed, 'approved');
  await quote(80_000, agreed);
  assert.equal((await answer(agreed, 'approved')).body.quotes.length, 3);

  const padded = await quote(200_000);
  await assertRefused(complete({ costTzs: 80_000 }), 409, 'quote_unanswered');
  await answer(padded, 'declined');
  await assertRefused(complete({ costTzs: 80_001 }), 400, 'over_approved_quote');
  assert.equal((await complete({ costTzs: 80_000 })).body.status, 'completed');
});

test('the quote of a cancelled booking can no longer be answered', async (t) => {
  const { operator, url, quote, answer } = await startedJob(t);
  const id = await quote(50_000);
  const { quotes } = await operator.must('PATCH', url, { status: 'cancelled', reason: 'No parts' });
  assert.equal(quotes[0].status, 'withdrawn');
  await assertRefused(answer(id, 'approved'), 409, 'move_not_allowed');
});

test('the confirmation is for the booked plate, and waits with a vehicle in the bin', async (t) => {
  const { owner, vehicle, complete } = await startedJob(t);
  const url = `/vehicles/${vehicle.id}`;
  const replated = await owner.must('PATCH', url, { plate: 'T999ZZZ' });
  await owner.must('DELETE', url);
  await complete();
  await owner.must('POST', `${url}/restore`);
  const [record] = await recordsOf(owner, vehicle);
  assert.deepEqual([isConfirmed(record, vehicle), isConfirmed(record, replated)], [true, false]);
});

test('a booking on a vehicle that is gone for good still completes', async (t) => {
  const { server, owner, operator, vehicle, booking } = await startedJob(t);
  await owner.must('DELETE', `/vehicles/${vehicle.id}`);
  await server.clock.advance(31 * DAY);
  const done = await moveBooking(await server.signIn(operator), booking, 'completed');
  assert.deepEqual([done.status, done.recordId], ['completed', null]);
});

test('a garage confirms nothing for its operator or mechanic, who cannot review it', async (t) => {
  const { owner, operator, garage, request } = await worldFor(t);
  const post = await addMechanic(operator, garage.id, owner);
  const done = [];
  for (const account of [operator, owner]) {
    const vehicle = await addVehicle(account, { plate: 'T555OWN' });
    const booking = await account.create('/bookings', { ...request, vehicleId: vehicle.id });
    done.push([account, await moveBooking(operator, booking, ...WHOLE_WAY)]);
    assert.equal((await recordsOf(account, vehicle))[0].confirmation, null);
  }
  await owner.must('DELETE', `/mechanics/${post.id}`);
  for (const [account, { id }] of done) {
    const review = { subjectType: 'booking', subjectId: id, stars: 5 };
    await assertRefused(account.post('/reviews', review), 403, 'own_business_review');
  }
});

test("work of the garage's own naming is of no known kind", async (t) => {
  const { owner, operator, garage, vehicle, book } = await worldFor(t);
  await operator.create(`/garages/${garage.id}/services`, { name: 'Tinting' });
  const { id } = await book({ serviceName: 'tinting' }, 'accepted', 'in_progress');
  const work = { ...SAMPLE_WORK, description: 'Rear windows' };
  await operator.must('PATCH', `/bookings/${id}`, { status: 'completed', ...work });
  assert.deepEqual((await recordsOf(owner, vehicle))[0].kinds, []);
});

test('a garage that unticks the routine service records none, whatever the words say', async (t) => {
  const { owner, operator, vehicle, book } = await worldFor(t);
  const { id } = await book({ serviceName: 'service' }, 'accepted', 'in_progress');
  const work = { ...SAMPLE_WORK, description: 'Routine service', kinds: [] };
  await operator.must('PATCH', `/bookings/${id}`, { status: 'completed', ...work });
  assert.deepEqual((await recordsOf(owner, vehicle))[0].kinds, ['repairs']);
  assert.deepEqual((await owner.must('GET', '/reminders')).items, []);
});

test("a garage sees the vehicle's basics and its own past work, and nothing else", async (t) => {
  const { server, owner, operator, vehicle, request, book } = await worldFor(t);
  const earlier = await book({}, ...WHOLE_WAY);
  const rival = await server.signUp();
  const { id: garageId } = await addProvider(server.app, rival, 'garage');
  await moveBooking(rival, await owner.create('/bookings', { ...request, garageId }), ...WHOLE_WAY);

  const { id, make, year, lastOdometerKm } = await book();
  assert.deepEqual([make, year, lastOdometerKm], ['Toyota', 2012, SAMPLE_WORK.odometerKm]);
  assert.deepEqual(await idsAt(operator, `/bookings/${id}/past-work`), [earlier.id]);
  for (const path of ['documents', 'service-records']) {
    await assertRefused(operator.get(`/${path}?vehicleId=${vehicle.id}`), 404, 'not_found');
  }
});

test('a mechanic is rated by the reviews of their own bookings', async (t) => {
  const { server, owner, operator, garage, book } = await worldFor(t);
  const account = await server.signUp();
  const { id: mechanicId } = await addMechanic(operator, garage.id, account);
  for (const stars of [5, 4, 1]) {
    const booking = await book({}, 'accepted');
    if (stars > 1) await operator.must('PATCH', `/bookings/${booking.id}`, { mechanicId });
    await moveBooking(operator, booking, 'in_progress', 'completed');
    await owner.create('/reviews', { subjectType: 'booking', subjectId: booking.id, stars });
  }
  const [{ ratingAvg, ratingCount }] = (await account.must('GET', '/mechanics?as=mechanic')).items;
  assert.deepEqual({ ratingAvg, ratingCount }, { ratingAvg: 4.5, ratingCount: 2 });
});

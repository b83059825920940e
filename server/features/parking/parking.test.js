import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, later, MINUTE } from '../../../domain/time.js';
import { addSampleYard } from '../../samples/parking.js';
import { decideAsAdmin, SINZA } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor, TEST_START } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';

/** The clock starts at 10:00. */
const at = (hour) => later(TEST_START, (hour - 10) * HOUR);
const outcome = ({ status, body }) => `${status} ${body.reason ?? body.status}`;

async function setUp(t, rates, options) {
  const server = await serverFor(t, options);
  const operator = await server.signUp();
  const yard = await addSampleYard(server.app, operator, { rates });
  async function newOwner() {
    const account = await server.signUp();
    let vehicles = 0;
    /** For another vehicle each time, unless `fields` names one. */
    async function ask(from, to, fields) {
      const plate = `T${100 + vehicles++}ABC`;
      const vehicleId = fields?.vehicleId ?? (await addVehicle(account, { plate })).id;
      return account.post('/reservations', {
        ...{ yardId: yard.id, vehicleId, start: at(from), end: at(to) },
        ...fields,
      });
    }
    async function reserve(...stay) {
      const reply = await ask(...stay);
      assert.equal(outcome(reply), '201 reserved');
      return reply.body;
    }
    const read = ({ id }) => account.must('GET', `/reservations/${id}`);
    const cancel = ({ id }) => account.patch(`/reservations/${id}`, { status: 'cancelled' });
    return { account, ask, reserve, read, cancel };
  }
  const move = ({ id }, body) => operator.patch(`/reservations/${id}`, body);
  return {
    ...{ server, operator, yard, newOwner, move },
    owner: await newOwner(),
    checkIn: (job) => move(job, { status: 'checked_in' }),
    checkOut: (job, fields) => move(job, { status: 'completed', method: 'cash', ...fields }),
    async search(from, to) {
      const query = new URLSearchParams({ ...SINZA, start: at(from), end: at(to) });
      return (await operator.must('GET', `/yards?${query}`)).items;
    },
  };
}

test('a window is granted exactly when none of its half hours is taken', async (t) => {
  const { owner, search } = await setUp(t, [1000]);
  const window = fc.tuple(fc.nat(16), fc.integer({ min: 2, max: 6 }));
  const property = fc.asyncProperty(fc.array(window, { maxLength: 8 }), async (windows) => {
    const [taken, made] = [new Set(), []];
    for (const [first, length] of windows) {
      const halfHours = Array.from({ length }, (_, step) => first + step);
      const isFree = halfHours.every((halfHour) => !taken.has(halfHour));
      const stay = [10 + first / 2, 10 + (first + length) / 2];
      assert.equal((await search(...stay))[0].freeSpaces, Number(isFree));
      const reply = await owner.ask(...stay);
      assert.equal(outcome(reply), isFree ? '201 reserved' : '409 parking_not_available');
      if (!isFree) continue;
      halfHours.forEach((halfHour) => taken.add(halfHour));
      made.push(reply.body);
    }
    for (const job of made) await owner.cancel(job);
  });
  await fc.assert(property, { seed: 7, numRuns: 25, endOnFailure: true });
});

test('the last space has one winner, and a repeated request one reservation', async (t) => {
  const { newOwner, owner } = await setUp(t, [1000]);
  const rivals = await Promise.all(Array.from({ length: 8 }, newOwner));
  const replies = await Promise.all(rivals.map((rival) => rival.ask(10, 12)));
  const refusals = Array(7).fill('409 parking_not_available');
  assert.deepEqual(replies.map(outcome).sort(), ['201 reserved', ...refusals]);

  const same = { id: randomUUID(), vehicleId: (await addVehicle(owner.account)).id };
  const repeats = await Promise.all([1, 2, 3].map(() => owner.reserve(12, 13, same)));
  assert.equal(new Set(repeats.map(({ code }) => code)).size, 1);
});

test('a stay lasts 1 to 72 hours, starts soon enough, and ten may be open', async (t) => {
  const { owner } = await setUp(t, [1000]);
  for (const [from, to, fields] of [
    [10, 10.75, { end: 'parking_hours_range' }],
    [10, 82.25, { end: 'parking_hours_range' }],
    [12, 10, { end: 'parking_hours_range' }],
    [9.5, 12, { start: 'parking_start_past' }],
    [731, 733, { start: 'parking_start_far' }],
  ]) {
    assert.deepEqual((await owner.ask(from, to)).body.fields, fields);
  }
  await owner.reserve(10, 82);
  for (let hour = 82; hour < 91; hour += 1) await owner.reserve(hour, hour + 1);
  assert.equal(outcome(await owner.ask(91, 92)), '409 too_many_open_jobs');
});

test('the cheapest space goes first, and a dearer one is never taken unasked', async (t) => {
  const { owner, yard, search } = await setUp(t, [2000, 1000]);
  const offer = async () => {
    const [{ freeSpaces, hourlyRateTzs, amountTzs }] = await search(10, 12.5);
    return [freeSpaces, hourlyRateTzs, amountTzs];
  };
  assert.deepEqual(await offer(), [2, 1000, 3000]);
  assert.equal((await owner.reserve(10, 12)).spaceLabel, 'A2');
  assert.deepEqual(await offer(), [1, 2000, 6000]);
  const seen = { hourlyRateTzs: 1000 };
  assert.equal(outcome(await owner.ask(10, 12, seen)), '409 parking_rate_changed');
  const named = (index) => ({ yardId: undefined, spaceId: yard.spaces[index].id });
  assert.equal(outcome(await owner.ask(11, 13, named(1))), '409 parking_not_available');
  await owner.reserve(11, 13, named(0));
  assert.deepEqual(await offer(), [0, null, null]);
});

test('many check-outs record one payment, at the rate when reserved', async (t) => {
  const world = await setUp(t, [1000, 1000], { listen: true });
  const { server, operator, owner, checkIn, checkOut } = world;
  const job = await owner.reserve(10, 12);
  await operator.must('PATCH', `/parking-spaces/${job.spaceId}`, { hourlyRateTzs: 5000 });
  const yardSocket = await openSocket(server, operator);
  const ownerSocket = await openSocket(server, owner.account);
  const selfService = owner.account.patch(`/reservations/${job.id}`, { status: 'checked_in' });
  assert.equal(outcome(await selfService), '403 forbidden');
  assert.equal(outcome(await checkOut(job)), '409 move_not_allowed');

  await checkIn(job);
  assert.equal((await ownerSocket.next('reservation.updated')).id, job.id);
  while ((await yardSocket.next('occupancy.changed')).occupancy !== 0.5);
  assert.equal(outcome(await owner.cancel(job)), '409 move_not_allowed');

  await server.clock.advance(2 * HOUR + 10 * MINUTE);
  assert.equal(outcome(await checkOut(job, { amountTzs: 2000 })), '409 parking_amount_changed');
  assert.deepEqual((await checkOut(job, { method: null })).body.fields, { method: 'required' });
  const taps = await Promise.all(Array.from({ length: 8 }, () => checkOut(job)));
  await server.clock.advance(HOUR);
  taps.push(await checkOut(job));
  assert.deepEqual([...new Set(taps.map(outcome))], ['200 completed']);
  const { items } = await owner.account.must('GET', '/payments');
  const facts = items.map(({ reservationId, amountTzs, method }) => [
    reservationId,
    amountTzs,
    method,
  ]);
  assert.deepEqual(facts, [[job.id, 3000, 'cash']]);
  assert.deepEqual((await owner.read(job)).charge, { hours: 3, amountTzs: 3000 });
  assert.equal((await operator.must('GET', '/occupancy')).occupancy, 0);
});

test('a code is read as typed, and only by its own yard', async (t) => {
  const { server, operator, owner, yard } = await setUp(t, [1000]);
  const { id, code } = await owner.reserve(10, 12);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase();
  const url = `/reservations/by-code?code=${encodeURIComponent(typed)}`;
  assert.equal((await operator.must('GET', url)).id, id);
  const rival = await server.signUp();
  await addSampleYard(server.app, rival);
  assert.equal(outcome(await rival.get(url)), '404 parking_code_unknown');
  assert.equal((await rival.patch(`/reservations/${id}`, { status: 'checked_in' })).status, 404);
  assert.equal((await rival.delete(`/parking-spaces/${yard.spaces[0].id}`)).status, 404);
});

test('30 minutes after its start a reservation is a no-show, also across a restart', async (t) => {
  const { server, owner, checkIn } = await setUp(t, [1000, 1000]);
  const [missed, kept] = [await owner.reserve(10, 12), await owner.reserve(10, 12)];
  await server.clock.advance(30 * MINUTE - 1);
  assert.equal(outcome(await checkIn(kept)), '200 checked_in');
  assert.equal((await owner.read(missed)).status, 'reserved');
  await server.restart({ at: at(10.5) });
  assert.equal(outcome(await checkIn(missed)), '409 parking_too_late');
  await server.clock.advance(0);
  assert.equal((await owner.read(missed)).status, 'no_show');
  assert.equal((await owner.read(kept)).status, 'checked_in');
  assert.equal((await owner.reserve(10.5, 12)).spaceId, missed.spaceId);
  const { items } = await owner.account.must('GET', '/notices');
  assert.deepEqual(
    items.map(({ type }) => type),
    ['reservationMissed'],
  );
});

test("an early vehicle takes nobody's time, and pays from its arrival", async (t) => {
  const { server, owner, checkIn, checkOut } = await setUp(t, [1000]);
  const [before, early] = [await owner.reserve(11, 12), await owner.reserve(12, 13)];
  assert.equal(outcome(await checkIn(await owner.reserve(23, 24))), '409 parking_too_early');
  assert.equal(outcome(await checkIn(early)), '409 parking_yard_full');
  await owner.cancel(before);
  assert.equal(outcome(await checkIn(early)), '200 checked_in');
  assert.equal(outcome(await owner.ask(11, 12)), '409 parking_not_available');
  await owner.reserve(13, 14);
  await server.clock.set(at(13));
  assert.equal((await checkOut(early)).body.payment.amountTzs, 3000);
});

test('an overstayed space is not offered, and its next vehicle goes to another', async (t) => {
  const { server, operator, owner, checkIn, checkOut, search } = await setUp(t, [1000]);
  const [late, next] = [await owner.reserve(10, 12), await owner.reserve(12, 13)];
  await checkIn(late);
  await server.clock.set(at(12));
  assert.equal((await search(23.5, 25))[0].freeSpaces, 0);
  assert.equal((await search(24, 25))[0].freeSpaces, 1);
  assert.equal(outcome(await checkIn(next)), '409 parking_yard_full');
  await operator.create('/parking-spaces', { label: 'B1', hourlyRateTzs: 9000 });
  const { spaceLabel, hourlyRateTzs } = (await checkIn(next)).body;
  assert.deepEqual([spaceLabel, hourlyRateTzs], ['B1', 1000]);
  await checkOut(late);
  assert.equal((await search(12, 13))[0].freeSpaces, 1);
});

test('an owner turned away for an overstay is no no-show, even if the space is freed later', async (t) => {
  for (const [rates, leaves, status] of [
    [[1000], false, 'cancelled'],
    [[1000], true, 'cancelled'],
    [[1000, 2000], false, 'no_show'],
  ]) {
    const { server, owner, checkIn, checkOut } = await setUp(t, rates);
    const [late, next] = [await owner.reserve(10, 12), await owner.reserve(12, 13)];
    await checkIn(late);
    await server.clock.set(at(12.25));
    if (leaves) await checkOut(late);
    await server.clock.set(at(12.5));
    assert.equal((await owner.read(next)).status, status);
    const { items } = await owner.account.must('GET', '/notices');
    assert.equal(items[0].type, status === 'no_show' ? 'reservationMissed' : 'reservationNoSpace');
  }
});

test('a vehicle has one space at a time', async (t) => {
  const { server, owner, checkIn, checkOut } = await setUp(t, [1000, 1000]);
  const other = await addSampleYard(server.app, await server.signUp());
  const first = await owner.reserve(10, 12);
  const same = { vehicleId: first.vehicleId };
  for (const fields of [same, { ...same, yardId: other.id }]) {
    assert.equal(outcome(await owner.ask(11, 13, fields)), '409 parking_vehicle_taken');
  }
  const next = await owner.reserve(12, 13, same);
  await checkIn(first);
  assert.equal(outcome(await checkIn(next)), '409 parking_vehicle_inside');
  await checkOut(first);
  assert.equal(outcome(await checkIn(next)), '200 checked_in');
});

test('a reserved space cannot be closed or removed; later its history stays', async (t) => {
  const { operator, owner, checkIn, checkOut, search } = await setUp(t, [1000]);
  const job = await owner.reserve(10, 12);
  const url = `/parking-spaces/${job.spaceId}`;
  assert.equal(outcome(await operator.delete(url)), '409 space_reserved');
  assert.equal(outcome(await operator.patch(url, { active: false })), '409 space_reserved');
  const twin = { label: 'a 1', hourlyRateTzs: '1,000/=' };
  assert.equal(outcome(await operator.post('/parking-spaces', twin)), '409 space_label_taken');
  await operator.must('PATCH', url, { label: 'Gate' });
  await checkIn(job);
  assert.equal((await operator.must('GET', url)).plate, job.plate);
  await checkOut(job);

  await operator.must('PATCH', url, { active: false });
  assert.deepEqual(await search(10, 12), []);
  assert.equal(outcome(await owner.ask(10, 12)), '409 parking_not_available');
  await operator.must('DELETE', url);
  const { spaceLabel, payment } = await owner.read(job);
  assert.deepEqual([spaceLabel, payment.amountTzs], ['Gate', 1000]);
});

test('removing a space and reserving it do not both succeed', async (t) => {
  const { operator, owner } = await setUp(t, []);
  for (const label of 'ABCDEF') {
    const { id } = await operator.create('/parking-spaces', { label, hourlyRateTzs: 500 });
    const race = [owner.ask(10, 12, { spaceId: id }), operator.delete(`/parking-spaces/${id}`)];
    assert.equal((await Promise.all(race)).filter(({ status }) => status < 300).length, 1);
  }
});

test('a withdrawn yard loses its reservations, but checks out what is inside', async (t) => {
  const { server, operator, owner, yard, checkIn, checkOut, search } = await setUp(t, [1000]);
  const [inside, coming] = [await owner.reserve(10, 12), await owner.reserve(14, 15)];
  await checkIn(inside);
  await decideAsAdmin(server.app, yard, 'Licence ended');
  assert.equal((await owner.read(coming)).status, 'cancelled');
  assert.deepEqual(await search(16, 17), []);
  assert.equal((await owner.ask(16, 17)).status, 404);
  assert.equal((await operator.get('/parking-spaces')).status, 403);
  assert.equal((await operator.get(`/reservations/${coming.id}`)).status, 403);
  const [listed] = (await operator.must('GET', '/reservations/inside')).items;
  assert.equal((await checkOut(listed)).body.payment.amountTzs, 1000);
});

test('a deleted account leaves no vehicle stuck inside', async (t) => {
  const { server, operator, owner, newOwner, checkIn, checkOut } = await setUp(t, [1000, 1000]);
  const leaver = await newOwner();
  const [theirs, mine] = [await leaver.reserve(10, 12), await owner.reserve(10, 12)];
  await Promise.all([theirs, mine].map(checkIn));
  await leaver.account.must('DELETE', '/me');
  assert.equal(outcome(await checkOut(theirs)), '200 completed');
  await operator.must('DELETE', '/me');
  await server.clock.advance(DAY);
  const { status, charge } = await owner.read(mine);
  assert.deepEqual([status, charge], ['cancelled', null]);
});

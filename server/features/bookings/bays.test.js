import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { arrangeBoard } from '../../../domain/bookings/board.js';
import { HOUR, instantInTanzania, MINUTE, timeInTanzania } from '../../../domain/time.js';
import { moveBooking, SAMPLE_WALK_IN } from '../../samples/bookings.js';
import { assertRefused, idsAt, worldFor } from '../../testing/bookings.js';

const [TODAY, THURSDAY] = ['2027-01-06', '2027-01-07'];
const thursday = (time) => instantInTanzania(THURSDAY, time);

const slotsOn = async ({ owner, garage }, date, more = '') =>
  (await owner.must('GET', `/garages/${garage.id}/slots?date=${date}${more}`)).items;
const freeOn = async (...where) => (await slotsOn(...where)).map(({ free }) => free).join('');

test('walk-ins and a booking that race for the last bay have one winner', async (t) => {
  const { operator, walkIn, book } = await worldFor(t);
  await walkIn({}, 'in_progress');
  const rivals = [await book({}, 'accepted')];
  while (rivals.length < 10) rivals.push(await walkIn({ plate: `T${rivals.length}AAA` }));
  const replies = await Promise.all(
    rivals.map(({ id }) => operator.patch(`/bookings/${id}`, { status: 'in_progress' })),
  );
  const outcomes = replies.map(({ status, body }) => `${status} ${body.reason}`).sort();
  assert.deepEqual(outcomes, ['200 null', ...Array(9).fill('409 bays_full')]);
});

test('calls and an owner who race for a slot’s last bay have one winner', async (t) => {
  const { owner, operator, request, walkIn } = await worldFor(t);
  const { slotStart } = request;
  await walkIn({ slotStart });
  const call = (plate) => operator.post('/job-cards', { ...SAMPLE_WALK_IN, plate, slotStart });
  const replies = await Promise.all([call('T1A'), owner.post('/bookings', request), call('T2A')]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('a job holds its bay while it runs, and a waiting one holds none', async (t) => {
  const world = await worldFor(t);
  const { server, operator, walkIn } = world;
  const card = await walkIn();
  const change = (body) => operator.must('PATCH', `/job-cards/${card.id}`, body);
  assert.equal(timeInTanzania(server.clock.now()), '10:00');
  await server.clock.advance(30 * MINUTE);
  assert.equal(await freeOn(world, TODAY), '222222');
  await change({ status: 'in_progress' });
  assert.equal(await freeOn(world, TODAY), '122222');
  await server.clock.advance(2 * HOUR);
  assert.equal(await freeOn(world, TODAY), '1222');
  await change({ status: 'awaiting_parts' });
  assert.deepEqual(
    [await freeOn(world, TODAY), await freeOn(world, THURSDAY)],
    ['1111', '222222222'],
  );
  await change({ bayUntil: THURSDAY });
  assert.equal(await freeOn(world, THURSDAY), '111111111');
  await change({ outOfBay: true });
  assert.deepEqual(
    [await freeOn(world, TODAY), await freeOn(world, THURSDAY)],
    ['2222', '222222222'],
  );
});

test('with the bays full, work goes on outside, and a wrong Finish is taken back', async (t) => {
  const { operator, garage, walkIn } = await worldFor(t);
  const finished = await walkIn({ plate: 'T1AAA' }, 'in_progress', 'completed');
  const inBay = await walkIn({ plate: 'T2AAA' }, 'in_progress');
  await walkIn({ plate: 'T3AAA' }, 'in_progress');
  await walkIn({ plate: 'T3AAA', description: 'Lights too' }, 'in_progress');
  const url = `/bookings/${finished.id}`;
  const undone = await operator.must('POST', `${url}/undo`, { status: 'completed' });
  assert.deepEqual([undone.status, undone.outOfBay], ['in_progress', true]);
  await assertRefused(operator.patch(url, { outOfBay: false }), 409, 'bays_full');
  await moveBooking(operator, inBay, 'cancelled');
  assert.equal((await operator.must('PATCH', url, { outOfBay: false })).outOfBay, false);
  const counts = await operator.must('GET', `/garages/${garage.id}/bookings/counts`);
  assert.equal(counts.baysBusy, 2);
});

test('a service of three slots runs across the break, and ends by closing', async (t) => {
  const world = await worldFor(t);
  const { owner, operator, garage, request, book } = world;
  const day = { opens: '8:00', closes: '17:00', breakStarts: '12:30', breakEnds: '13:30' };
  const setDay = (hours) =>
    operator.patch(`/garages/${garage.id}`, { hours: Array(7).fill(hours) });
  await assertRefused(setDay({ ...day, breakEnds: '18:00' }), 400, 'break_outside_hours');
  await assertRefused(setDay({ ...day, breakEnds: '' }), 400, 'required');
  await setDay(day);
  await operator.create(`/garages/${garage.id}/services`, { name: 'repairs', slots: 3 });
  await operator.create(`/garages/${garage.id}/services`, { name: 'repairs', priceFromTzs: 1000 });

  const starts = async (more) =>
    (await slotsOn(world, THURSDAY, more)).map(({ start }) => timeInTanzania(start)).join(' ');
  assert.equal(await starts(), '08:00 09:00 10:00 11:00 13:30 14:30 15:30');
  assert.equal(await starts('&service=repairs'), '08:00 09:00 10:00 11:00 13:30');
  const long = await book({ serviceName: 'repairs', slotStart: thursday('10:00') });
  assert.equal(long.slotEnd, thursday('14:30'));
  assert.equal(await freeOn(world, THURSDAY), '2211122');
  const tooLate = { ...request, serviceName: 'repairs', slotStart: thursday('14:30') };
  await assertRefused(owner.post('/bookings', tooLate), 400, 'slot_closed');
});

test('a call whose work is corrected takes that work’s slots, if they are free', async (t) => {
  const world = await worldFor(t);
  const { operator, garage, walkIn } = world;
  await operator.create(`/garages/${garage.id}/services`, { name: 'Gearbox', slots: 2 });
  const call = (plate, time) => walkIn({ plate, slotStart: thursday(time) });
  const lengthen = ({ id }) => operator.patch(`/job-cards/${id}`, { description: 'gearbox' });
  const [first, second] = [await call('T1A', '08:00'), await call('T2A', '08:00')];
  await call('T3A', '09:00');
  await lengthen(first);
  assert.equal(await freeOn(world, THURSDAY), '002222222');
  await assertRefused(lengthen(second), 409, 'slot_taken');
});

test('the board leaves out no open job, and agrees with the list of what to answer', async (t) => {
  const { owner, operator, garage, walkIn, book } = await worldFor(t);
  const at = (time) => ({ slotStart: thursday(time) });
  const [request, proposed] = [await book(at('08:00')), await book(at('09:00'))];
  await operator.must('POST', `/bookings/${proposed.id}/proposal`, at('15:00'));
  const later = await book(at('10:00'), 'accepted');
  const started = await book(at('11:00'), 'accepted', 'in_progress');
  await owner.must('POST', `/bookings/${started.id}/cancel-request`, {});
  const card = await walkIn();

  const { items } = await operator.must('GET', '/bookings?as=garage&state=open');
  const ids = Object.values(arrangeBoard(items, TODAY)).map((jobs) => jobs.map(({ id }) => id));
  assert.deepEqual(ids, [
    [request.id, started.id],
    [card.id],
    [proposed.id, later.id],
    [started.id],
  ]);
  assert.deepEqual(await idsAt(operator, `/garages/${garage.id}/bookings?view=new`), ids[0]);
});

test('no order of steps puts more vehicles in the bays than there are', async (t) => {
  const { operator, walkIn } = await worldFor(t);
  const BAYS = 2;
  const STEPS = {
    start: { status: 'in_progress' },
    startOutside: { status: 'in_progress', outOfBay: true },
    parts: { status: 'awaiting_parts' },
    out: { outOfBay: true },
    in: { outOfBay: false },
    finish: { status: 'completed', costTzs: 1_000 },
  };
  const names = ['start', 'undo', ...Object.keys(STEPS)];
  const steps = fc.array(fc.tuple(fc.nat(3), fc.constantFrom(...names)), {
    minLength: 15,
    maxLength: 20,
  });
  const open = async () => (await operator.must('GET', '/job-cards?state=open')).items;
  const isInBay = ({ status, outOfBay }) => status !== 'accepted' && !outOfBay;
  const holds = fc.asyncProperty(steps, async (list) => {
    const jobs = [];
    while (jobs.length < 4) jobs.push(await walkIn({ plate: `T${jobs.length}AAA` }));
    for (const [index, name] of [[0, 'start'], [1, 'start'], ...list]) {
      const { id, status } = jobs[index];
      const reply = await (name === 'undo'
        ? operator.post(`/bookings/${id}/undo`, { status })
        : operator.patch(`/job-cards/${id}`, STEPS[name]));
      assert.ok([200, 409].includes(reply.status), `${name}: ${reply.body.reason}`);
      if (reply.status === 200) jobs[index] = reply.body;
      const busy = (await open()).filter(isInBay).length;
      assert.ok(busy <= BAYS);
      if (reply.body.reason === 'bays_full') assert.equal(busy, BAYS);
    }
    for (const { id } of await open()) {
      await operator.must('PATCH', `/job-cards/${id}`, { status: 'cancelled', reason: 'Left' });
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 6 });
});
